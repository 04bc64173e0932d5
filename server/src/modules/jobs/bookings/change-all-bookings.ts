import type { ExpressionBuilder, Expression, SqlBool } from 'kysely';
import { changeDiary, type DiaryContext } from '../../../db/change-diary';
import { anyOf } from '../../../db/expressions';
import type { Tables, Trx } from '../../../db/schema';
import { BOOKINGS_PER_STATEMENT, selectBookings, type StoredBooking } from './read-bookings';

const FOUND_AT_ONCE = 20_000;

/**
 * For the minute job, in batches that each hold their diaries briefly. `change` must make `condition` untrue.
 * Servers that pick the same batch queue for its locks, and the later ones find it done.
 */
export async function changeAllBookings(
  context: DiaryContext,
  condition: (is: ExpressionBuilder<Tables, 'bookings'>) => Expression<SqlBool>,
  change: (trx: Trx, bookings: StoredBooking[]) => Promise<unknown>,
): Promise<void> {
  for (;;) {
    // By tradesperson, so that each one's diary is changed once and not for every booking.
    const found = await context.db
      .with(
        (name) => name('found').materialized(),
        (db) => db.selectFrom('bookings').select(['id', 'tradespersonId']).where(condition),
      )
      .selectFrom('found')
      .selectAll()
      .orderBy('tradespersonId')
      .limit(FOUND_AT_ONCE)
      .execute();
    if (found.length === 0) return;

    while (found.length > 0) {
      const batch = found.splice(0, BOOKINGS_PER_STATEMENT);
      const diaries = batch.map((booking) => booking.tradespersonId);
      await changeDiary(context, diaries, async (trx) => {
        // Asked again, since one may have been moved or answered meanwhile.
        const bookings = await selectBookings(trx)
          .where('bookings.id', '=', anyOf(batch.map(({ id }) => id)))
          .where(condition)
          .execute();
        await change(trx, bookings);
      });
    }
  }
}
