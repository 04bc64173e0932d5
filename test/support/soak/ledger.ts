import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Person } from '../people';
import type { Cluster } from './cluster';

export type Callers = ReturnType<typeof keepLedger>;
export type Ledger = Callers['ledger'];

const TRIES = 4;
const ONE_REPLY_LOST_IN = 5;

/** Sends requests to both servers in turn, and keeps what callers were told. */
export function keepLedger(cluster: Cluster) {
  const ledger = {
    attempts: 0,
    /** How many replies had each status. 0 stands for none. */
    replies: new Map<number, number>(),
    slowestMs: 0,
    /** The id of each thing that was made, until someone asks to remove it. */
    made: new Set<string>(),
    removed: [] as string[],
    repeats: 0,
    unlikeRepeats: 0,
    statuses: [] as { id: string; status: string }[],
    numbers: [] as { id: string; number: string }[],
    recordedJobIds: [] as string[],
    settledProblemIds: [] as string[],
  };
  let turn = 0;
  let creations = 0;

  /** Tries again after an outage, as the app does. */
  async function deliver(person: Person, method: string, path: string, body: unknown, key: string) {
    for (let tries = 0; tries < TRIES; tries++) {
      const { server } = cluster.members[turn++ % 2]!;
      const sentAt = performance.now();
      const reply = await server
        .as(person)
        .send(method, path, body, { 'idempotency-key': key })
        .catch(() => undefined);
      const status = reply?.status ?? 0;
      ledger.slowestMs = Math.max(ledger.slowestMs, performance.now() - sentAt);
      ledger.replies.set(status, (ledger.replies.get(status) ?? 0) + 1);
      if (reply && status !== 503) return reply;
      await sleep(100);
    }
    return undefined;
  }

  /** Gives the answer, if it succeeded. Some of what creates is sent again, as if its reply had been lost. */
  async function send(person: Person, method: string, path: string, body?: unknown) {
    const request = [person, method, path, body, randomUUID()] as const;
    const reply = await deliver(...request);
    if (reply?.status === 201) {
      ledger.made.add(reply.body.id);
      const repeat = ++creations % ONE_REPLY_LOST_IN === 0 && (await deliver(...request));
      if (repeat) ledger.repeats++;
      if (repeat && repeat.body.id !== reply.body.id) ledger.unlikeRepeats++;
    }
    return reply && reply.status < 300 ? reply.body : undefined;
  }

  return { ledger, send };
}
