import type { Job } from '@tradesman/contract/api/jobs';
import type { Db } from '../../db/schema';
import type { Caller } from '../../http/access';
import { notFound } from '../../http/api-error';
import { selectBookings } from './bookings/read-bookings';
import { showBooking } from './bookings/show-booking';
import { PARTY_COLUMN, selectJobs } from './read-jobs';
import { showJob } from './show-job';

/** One of the caller's jobs with all its bookings, as they may see it. */
export async function findWholeJob(
  db: Db,
  jobId: string,
  caller: Caller,
  now: Date,
): Promise<Job | undefined> {
  const job = await selectJobs(db)
    .select('createdAt')
    .where('id', '=', jobId)
    .where(PARTY_COLUMN[caller.role], '=', caller.id)
    .executeTakeFirst();
  if (!job) return undefined;
  const bookings = await selectBookings(db).where('jobs.id', '=', jobId).orderBy('slotStart').execute();
  return {
    ...showJob(job, bookings, caller.role, now),
    id: jobId,
    title: job.serviceName,
    bookings: bookings.map((booking) => showBooking(booking, caller.role, now)),
    createdAt: job.createdAt.toISOString(),
  };
}

export async function readWholeJob(db: Db, jobId: string, caller: Caller, now: Date): Promise<Job> {
  const job = await findWholeJob(db, jobId, caller, now);
  if (!job) throw notFound();
  return job;
}
