import { randomUUID } from 'node:crypto';
import { withPatientDatabase } from '@tradesman/server/db/database';
import type { Trx } from '@tradesman/server/db/schema';
import type { ApiError } from '@tradesman/server/http/api-error';
import { slowHash } from '@tradesman/server/modules/people/auth/slow-hash';
import { sql } from 'kysely';
import { loadDemoAddresses } from './addresses';
import { loadCrowd } from './crowd';
import { keepOnCall } from './on-call';
import { DEMO_SIGN_INS, loadOperator } from './sign-ins';
import { dayOf } from './stories/stage';
import { tellStories, type Memory } from './stories/tell-stories';

/** Loads the demo, or brings it up to `now`. It gives the steps that the product refused, which are left out. */
export function loadDemo(databaseUrl: string, now: Date): Promise<ApiError[]> {
  return inOneTransaction(databaseUrl, async (trx) => {
    const { rows } = await sql<{
      hasDemo: boolean;
      memory: Memory | null;
    }>`select * from dev_mark for update`.execute(trx);
    const memory = rows[0]?.memory ?? (await loadPeople(trx, !!rows[0]?.hasDemo, now));
    if (!rows[0]?.hasDemo) await loadDemoAddresses(databaseUrl);
    const refusals = memory.day === dayOf(now) ? [] : await tellStories(trx, memory, now);
    await keepOnCall(trx, memory.plumberId, now);
    await sql`update dev_mark set has_demo = true, memory = ${JSON.stringify(memory)}`.execute(trx);
    return refusals;
  });
}

/** The operations' own transactions join this one, so that Ctrl-C leaves no story half told. */
function inOneTransaction<T>(databaseUrl: string, work: (trx: Trx) => Promise<T>): Promise<T> {
  return withPatientDatabase(databaseUrl, (db) =>
    db.transaction().execute((trx) => {
      const joined = { setIsolationLevel: () => joined, execute: (inner: typeof work) => inner(trx) };
      return work(Object.assign(trx, { transaction: () => joined, connection: () => joined }));
    }),
  );
}

/** A database from an earlier release has the crowd already. */
async function loadPeople(trx: Trx, hasCrowd: boolean, now: Date): Promise<Memory> {
  const passwordHash = await slowHash(DEMO_SIGN_INS.password);
  if (!hasCrowd) await loadCrowd(trx, passwordHash, now);

  // From here on they are known by their ids, so someone who signs up with a freed address is left alone.
  const { customer, tradesperson, operator } = DEMO_SIGN_INS;
  const users = await trx
    .selectFrom('users')
    .select(['id', 'email'])
    .where('email', 'in', [customer, tradesperson, operator])
    .execute();
  const idOf = (email: string): string | undefined => users.find((user) => user.email === email)?.id;
  if (!idOf(operator)) await loadOperator(trx, passwordHash, now);
  const nobody = randomUUID();
  return {
    customerId: idOf(customer) ?? nobody,
    plumberId: idOf(tradesperson) ?? nobody,
    chaptersTold: [],
    ownVisits: [],
  };
}
