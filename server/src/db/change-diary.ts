import { sql } from 'kysely';
import { inTurn } from './in-turn';
import type { Db, Trx } from './schema';

// Whatever changes a tradesperson's bookings, hours, services or profile holds their lock, and takes it before any
// row lock. So a check against the diary stays true until the change commits. A customer has a lock too, which is
// always taken before any tradesperson's.

/** Keeps something that is derived from these users' diaries up to date, in the transaction that changed them. */
export type AfterDiaryChange = (trx: Trx, userIds: string[], now: Date) => Promise<void>;

export interface DiaryContext {
  db: Db;
  afterDiaryChange: AfterDiaryChange[];
  now: Date;
}

/** Brings more diaries into a change, for when only the first lock reveals which they are. */
export type AlsoChange = (userIds: string[]) => Promise<void>;

/** The one way to change diaries: in a transaction, under their locks, with search brought up to date at the end. */
export function changeDiary<T>(
  { db, afterDiaryChange, now }: DiaryContext,
  whose: string | string[],
  change: (trx: Trx, alsoChange: AlsoChange) => Promise<T>,
): Promise<T> {
  const transact = (): Promise<T> =>
    db.transaction().execute(async (trx) => {
      const changed = new Set<string>();
      const alsoChange: AlsoChange = (userIds) => {
        for (const id of userIds) changed.add(id);
        return lockDiaries(trx, userIds);
      };
      await alsoChange([whose].flat());
      const outcome = await change(trx, alsoChange);
      for (const step of afterDiaryChange) await step(trx, [...changed], now);
      return outcome;
    });
  return whose.length > 0 ? inTurn(String(whose), transact) : transact();
}

/** Keeps diaries still until the transaction ends. Always taking the locks in order of id rules out a deadlock. */
export async function lockDiaries(trx: Trx, userIds: string[]): Promise<void> {
  const inOrder = [...new Set(userIds)].sort();
  await sql`select pg_advisory_xact_lock(hashtextextended(id, 0)) from unnest(${inOrder}::text[]) as id`.execute(
    trx,
  );
}

/** Holds the same locks outside a transaction, for a SERIALIZABLE one, whose snapshot must come after the wait. */
export function withDiaryLock<T>(
  db: Db,
  userIds: [customerId: string, tradespersonId: string],
  work: (connection: Db) => Promise<T>,
): Promise<T> {
  // The caller has the outcome at once, and does not wait for the locks to be given back.
  return new Promise((resolve, reject) => {
    inTurn(userIds[1], () =>
      db.connection().execute(async (connection) => {
        try {
          await sql`select pg_advisory_lock(hashtextextended(id, 0)) from unnest(${userIds}::text[]) as id`.execute(
            connection,
          );
          resolve(await work(connection));
        } finally {
          // If this fails the connection is closed, which frees the locks too.
          await sql`select pg_advisory_unlock_all()`.execute(connection).catch(() => {});
        }
      }),
    ).catch(reject);
  });
}
