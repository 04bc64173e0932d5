import { sql } from 'kysely';
import { inTurn } from '../../db/in-turn';
import type { Db, Trx } from '../../db/schema';

// Whatever changes a tradesperson's bookings, hours, services or profile holds their lock, and takes it before any
// row lock. So a check against the diary stays true until the change commits.

/** Holds the locks until the transaction ends. Always taking them in order of id rules out a deadlock. */
export async function lockDiaries(trx: Trx, tradespersonIds: string[]): Promise<void> {
  const inOrder = [...new Set(tradespersonIds)].sort();
  await sql`select pg_advisory_xact_lock(hashtextextended(id, 0)) from unnest(${inOrder}::text[]) as id`.execute(
    trx,
  );
}

/**
 * Holds the same locks outside a transaction, for a SERIALIZABLE one, whose snapshot must come after the wait.
 * They are taken in the order given: a customer's always comes before any tradesperson's.
 */
export function withDiaryLock<T>(
  db: Db,
  userIds: [...customerIds: string[], tradespersonId: string],
  work: (connection: Db) => Promise<T>,
): Promise<T> {
  return inTurn(String(userIds.at(-1)), () =>
    db.connection().execute(async (connection) => {
      try {
        await sql`select pg_advisory_lock(hashtextextended(id, 0)) from unnest(${userIds}::text[]) as id`.execute(
          connection,
        );
        return await work(connection);
      } finally {
        // If this fails the connection is closed, which frees the lock too, and the work's outcome still stands.
        await sql`select pg_advisory_unlock_all()`.execute(connection).catch(() => {});
      }
    }),
  );
}
