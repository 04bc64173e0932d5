import { inTurn } from '../../db/in-turn';
import type { Db, Trx } from '../../db/schema';
import type { Caller } from '../../http/access';
import { lockDiaries } from '../availability/diary-lock';
import { readOwnBooking, type StoredBooking } from './read-bookings';

/** Runs `change` in a transaction that holds the diary's lock, so the caller's booking stays as it was read. */
export async function changeOwnBooking<T>(
  { db, caller, params }: { db: Db; caller: Caller; params: { id: string } },
  change: (trx: Trx, booking: StoredBooking) => Promise<T>,
): Promise<T> {
  const tradespersonId =
    caller.role === 'tradesperson' ? caller.id : (await readOwnBooking(db, params.id, caller)).tradespersonId;
  return inTurn(tradespersonId, () =>
    db.transaction().execute(async (trx) => {
      await lockDiaries(trx, [tradespersonId]);
      return change(trx, await readOwnBooking(trx, params.id, caller));
    }),
  );
}
