import type { Job, jobsApi } from '@tradesman/contract/api/jobs';
import { notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { selectBookings } from './bookings/read-bookings';
import { showBooking } from './bookings/show-booking';
import { PARTY_COLUMN, selectJobs } from './read-jobs';
import { showJob } from './show-job';

export async function readOwnJob({ db, caller, params, now }: Call<typeof jobsApi.get>): Promise<Job> {
  const job = await selectJobs(db)
    .select('createdAt')
    .where('id', '=', params.id)
    .where(PARTY_COLUMN[caller.role], '=', caller.id)
    .executeTakeFirstOrThrow(notFound);
  const bookings = await selectBookings(db).where('jobs.id', '=', job.jobId).orderBy('slotStart').execute();
  return {
    ...showJob(job, bookings, caller.role, now),
    id: job.jobId,
    bookings: bookings.map((booking) => showBooking(booking, caller.role, now)),
    createdAt: job.createdAt.toISOString(),
  };
}
