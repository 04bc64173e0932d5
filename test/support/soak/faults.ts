import type { Db } from '@tradesman/server/db/schema';
import { sql } from 'kysely';
import { startRequest } from '../raw-request';
import type { Cluster, Member } from './cluster';
import type { Town } from './traffic';

interface Target {
  cluster: Cluster;
  /** The server whose turn it is to suffer. */
  victim: Member;
  db: Db;
  town: Town;
}

/** Breaks something, waits for `meanwhile`, and takes the cause away. The servers must do the rest. */
export type Fault = (target: Target, meanwhile: () => Promise<void>) => Promise<unknown>;

/** Callers notice these. */
export const OUTAGES: Record<string, Fault> = {
  'a server is killed': ({ victim }, meanwhile) => Promise.all([meanwhile(), victim.killAndRestart()]),

  async 'the database is cut off'({ cluster }, meanwhile) {
    for (const { proxy } of cluster.members) proxy.cut();
    await meanwhile();
    for (const { proxy } of cluster.members) proxy.restore();
  },

  async 'the database stalls'({ cluster }, meanwhile) {
    for (const { proxy } of cluster.members) proxy.stall();
    await meanwhile();
    for (const { proxy } of cluster.members) proxy.restore();
  },

  'the pools are exhausted': ({ db }, meanwhile) =>
    db.transaction().execute(async (trx) => {
      await sql`lock table bookings`.execute(trx);
      await meanwhile();
    }),
};

/** Each connection must be found dead by a timeout of its own, so this one takes too long for the tests. */
export const deadConnections: Fault = ({ victim }, meanwhile) => {
  victim.proxy.forget();
  return meanwhile();
};

/** Callers should notice none of this: no mail server, streams that nobody reads, and uploads that never finish. */
export const nuisances: Fault = async ({ cluster, town }, meanwhile) => {
  await cluster.smtp.stop();
  const sockets = cluster.members.flatMap(({ server }) =>
    town.tradespeople.flatMap(({ token }) => [
      startRequest(server, 'GET /notifications/stream', { authorization: `Bearer ${token}` }).pause(),
      startRequest(
        server,
        'POST /photos',
        { authorization: `Bearer ${token}`, 'content-type': 'image/jpeg', 'content-length': 1_000_000 },
        'x'.repeat(500_000),
      ),
    ]),
  );
  await meanwhile();
  for (const socket of sockets) socket.destroy();
  await cluster.smtp.start();
};
