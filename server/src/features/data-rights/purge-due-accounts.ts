import { DAY, shift } from '@tradesman/contract/rules/durations';
import type { Context } from '../../context';
import type { Trx } from '../../db/schema';
import type { PersonalData } from '../../feature';
import { lockDiaries } from '../availability/diary-lock';

// Long enough to report someone who deleted their account to cover their tracks. It leaves the rest of the
// promised 30 days for backups to age out.
const PURGE_AFTER = 7 * DAY;
const MAX_PER_RUN = 200;

export async function purgeDueAccounts({ db, log }: Context, held: PersonalData[], now: Date): Promise<void> {
  const due = await db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', shift(now, -PURGE_AFTER))
    .where('purgedAt', 'is', null)
    .orderBy('deletionRequestedAt')
    .limit(MAX_PER_RUN)
    .execute();

  for (const { id } of due) {
    try {
      await db.transaction().execute((trx) => purge(trx, id, held, now));
    } catch (err) {
      // The next run tries again. One account must not hold up those behind it.
      log.error({ err }, 'could not purge an account');
    }
  }
}

async function purge(trx: Trx, userId: string, held: PersonalData[], now: Date): Promise<void> {
  await lockDiaries(trx, [userId]);
  const claimed = await trx
    .updateTable('users')
    .set({ purgedAt: now })
    .where('id', '=', userId)
    .where('purgedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!claimed) return;
  for (const data of held) await data.erase(trx, userId);
}
