import { DAY, SECOND, shift } from '@tradesman/contract/rules/durations';
import type { Context } from '../../context';
import { lockDiaries } from '../../db/change-diary';
import type { EraseStep } from '../../db/erase-rows';
import type { Db } from '../../db/schema';
import { setStanding } from '../people/account/update-account';

// Long enough to report someone who deleted their account to cover their tracks. It leaves the rest of the
// promised 30 days for backups to age out.
const PURGE_AFTER = 7 * DAY;
const MAX_PER_RUN = 200;
// The next run carries on, so that its reminders are not late.
const MAX_TIME_PER_RUN = 30 * SECOND;

export function purgeTime(deletedAt: Date): Date {
  return shift(deletedAt, PURGE_AFTER);
}

export async function purgeDueAccounts({ db, log }: Context, steps: EraseStep[], now: Date): Promise<void> {
  const timeUp = AbortSignal.timeout(MAX_TIME_PER_RUN);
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
      let stepsLeft = steps;
      while (stepsLeft.length > 0 && !timeUp.aborted) stepsLeft = await purgeSome(db, id, stepsLeft, now);
    } catch (err) {
      // The next run tries again. One account must not hold up those behind it.
      log.error({ err }, 'could not purge an account');
    }
  }
}

/** Commits as soon as a step has filled a batch, and gives the steps that are left. */
function purgeSome(db: Db, userId: string, steps: EraseStep[], now: Date): Promise<EraseStep[]> {
  return db.transaction().execute(async (trx) => {
    await lockDiaries(trx, [userId]);
    const user = await trx.selectFrom('users').select('purgedAt').where('id', '=', userId).executeTakeFirst();
    // Another server has finished it.
    if (user?.purgedAt) return [];

    for (const [index, step] of steps.entries()) {
      if ((await step(trx, userId)) === 'more') return steps.slice(index);
    }
    await setStanding(trx, userId, { purgedAt: now });
    return [];
  });
}
