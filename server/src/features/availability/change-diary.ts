import { inTurn } from '../../db/in-turn';
import type { Db, Trx } from '../../db/schema';
import { refreshListings } from '../search/refresh-listings';
import { lockDiaries } from './diary-lock';

/** Makes a change under the tradesperson's lock, and brings their search listing into line before it commits. */
export function changeDiary<T>(
  db: Db,
  tradespersonId: string,
  now: Date,
  change: (trx: Trx) => Promise<T>,
): Promise<T> {
  return inTurn(tradespersonId, () =>
    db.transaction().execute(async (trx) => {
      await lockDiaries(trx, [tradespersonId]);
      const outcome = await change(trx);
      await refreshListings(trx, [tradespersonId], now);
      return outcome;
    }),
  );
}
