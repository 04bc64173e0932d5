import { inBatches } from '../../../background/in-batches';
import type { Context } from '../../../context';
import type { Db } from '../../../db/schema';
import { loadJobs } from '../load-jobs';
import { nextCheck } from './link-life';

const BATCH = 100;

export async function endLinks(db: Db, jobId: string): Promise<void> {
  await db.deleteFrom('jobLinks').where('jobId', '=', jobId).execute();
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
