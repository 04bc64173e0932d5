import { lockDiaries } from '../../db/change-diary';
import { inTurn } from '../../db/in-turn';
import type { Db, Trx } from '../../db/schema';

interface Parties {
  tradespersonId: string;
  /** The client's account, if they have one. */
  userId?: string | null;
}

/**
 * The one way to change a tradesperson's invoices. It holds the parties' own locks, so no block, deletion or undo can
 * come between a check and its change. Unlike `changeDiary`, it leaves search alone.
 */
export function changeBooks<T>(
  db: Db,
  { tradespersonId, userId }: Parties,
  change: (trx: Trx) => Promise<T>,
): Promise<T> {
  return inTurn(tradespersonId, () =>
    db.transaction().execute(async (trx) => {
      if (userId) await lockDiaries(trx, [userId]);
      await lockDiaries(trx, [tradespersonId]);
      return change(trx);
    }),
  );
}
