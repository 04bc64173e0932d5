import type { Translated } from '@tradesman/contract/text/language';
import { inBatches } from '../../../background/in-batches';
import type { Context } from '../../../context';
import type { Db, Trx } from '../../../db/schema';
import { notifyOfAccount } from '../../notifications/notify-of-account';
import { loadJobs } from '../load-jobs';
import { nextCheck } from './link-life';

const BATCH = 100;

const ENDED_BY_NEW_PASSWORD: Translated<[title: string, body: string]> = {
  en: [
    'Your links to jobs have ended',
    'Your new password ended the links that you had shared. If someone still needs one, share it again from the job.',
  ],
  fr: [
    'Vos liens de suivi ne fonctionnent plus',
    'Votre nouveau mot de passe a désactivé les liens que vous aviez partagés. Si quelqu’un en a encore besoin, partagez-en un autre depuis l’intervention.',
  ],
};

export async function endLinks(db: Db, jobId: string): Promise<void> {
  await db.deleteFrom('jobLinks').where('jobId', '=', jobId).execute();
}

/** Whoever knew the old password could have copied any of them. */
export async function endLinksForNewPassword(trx: Trx, userId: string, now: Date): Promise<void> {
  const ended = await trx.deleteFrom('jobLinks').where('ownerId', '=', userId).executeTakeFirstOrThrow();
  if (ended.numDeletedRows > 0) await notifyOfAccount(trx, userId, ENDED_BY_NEW_PASSWORD, now);
}

/** Otherwise a visit added long afterwards would bring an ended link back. */
export function endIdleLinks({ db }: Context, now: Date): Promise<void> {
  return inBatches(BATCH, async () => {
    const due = await db
      .selectFrom('jobLinks')
      .select('jobId')
      .where('dueAt', '<=', now)
      .limit(BATCH)
      .execute();
    const jobIds = due.map(({ jobId }) => jobId);
    for (const job of await loadJobs(db, jobIds, now)) {
      const dueAt = nextCheck(job, now);
      if (dueAt <= now) await endLinks(db, job.jobId);
      else await db.updateTable('jobLinks').set({ dueAt }).where('jobId', '=', job.jobId).execute();
    }
    return due.length;
  });
}
