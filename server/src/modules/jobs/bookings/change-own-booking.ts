import { changeDiary, type DiaryContext } from '../../../db/change-diary';
import type { Trx } from '../../../db/schema';
import type { Caller } from '../../../http/access';
import { notFound } from '../../../http/api-error';
import { hasParty, readOwnBooking, type StoredBooking } from './read-bookings';

/** Changes the diary that holds one of the caller's bookings, which stays as it was read until the change commits. */
export async function changeOwnBooking<T>(
  call: DiaryContext & { caller: Caller },
  bookingId: string,
  change: (trx: Trx, booking: StoredBooking) => Promise<T>,
): Promise<T> {
  const { db, caller } = call;
  const { tradespersonId } = await db
    .selectFrom('bookings')
    .select('tradespersonId')
    .where('id', '=', bookingId)
    .where(hasParty(caller.id))
    .executeTakeFirstOrThrow(notFound);
  return changeDiary(call, tradespersonId, async (trx) =>
    change(trx, await readOwnBooking(trx, bookingId, caller)),
  );
}
