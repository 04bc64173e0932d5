import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/schema';
import { lockDiaries } from '../availability/diary-lock';
import { applyTransition, BOOKINGS_PER_STATEMENT, type Change } from './apply-transition';

const READ_AT_ONCE = 20_000;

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
    // By tradesperson, so that each one's search listing is rewritten once and not for every booking.
    const { rows: due } = await sql<{ id: string; tradespersonId: string }>`
      with due as materialized (select id, tradesperson_id from bookings where ${isDue})
      select * from due order by tradesperson_id limit ${READ_AT_ONCE}`.execute(db);
    if (due.length === 0) return;

    while (due.length > 0) {
      const batch = due.splice(0, BOOKINGS_PER_STATEMENT);
      const ids = batch.map((booking) => booking.id);
      const tradespersonIds = batch.map((booking) => booking.tradespersonId);
      await db.transaction().execute(async (trx) => {
        await lockDiaries(trx, tradespersonIds);
        // Asked again, since one may have been moved or answered meanwhile.
        await applyTransition(trx, sql`id = any(${ids}) and ${isDue}`, change, now);
      });
    }
  }
}
