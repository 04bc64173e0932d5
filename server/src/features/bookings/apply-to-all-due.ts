import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/schema';
import { lockDiaries } from '../availability/diary-lock';
import { applyTransition, type Change } from './apply-transition';

const BATCH_SIZE = 250;

/**
 * For the minute job, in batches that each hold their diaries briefly. `isDue` must stop being true of a booking
 * once it has changed. Servers that pick the same batch queue for its locks, and the later ones find it done.
 */
export async function applyToAllDue(
  db: Db,
  isDue: RawBuilder<boolean>,
  change: Change,
  now: Date,
): Promise<void> {
  for (;;) {
    const batch = await db
      .selectFrom('bookings')
      .select(['id', 'tradespersonId'])
      .where(isDue)
      .limit(sql.lit(BATCH_SIZE))
      .execute();
    if (batch.length === 0) return;
    const ids = batch.map((booking) => booking.id);
    const tradespersonIds = batch.map((booking) => booking.tradespersonId);

    await db.transaction().execute(async (trx) => {
      await lockDiaries(trx, tradespersonIds);
      // Asked again, since one may have been moved or answered during the wait.
      await applyTransition(trx, sql`id = any(${ids}) and ${isDue}`, change, now);
    });
  }
}
