import type { Job } from '@tradesman/contract/api/jobs';
import type { ownJobsApi } from '@tradesman/contract/api/own-jobs';
import { sql } from 'kysely';
import { eraseAll } from '../../../db/erase-rows';
import type { Trx } from '../../../db/schema';
import type { Call } from '../../../http/route';
import { rewordAboutJobs } from '../../notifications/personal-data';
import { requireClient } from '../../people/clients/clients';
import { selectBookings } from '../bookings/read-bookings';
import { followJob } from '../bookings/write-bookings';
import { endLinks } from '../links/end-links';
import { readWholeJob } from '../read-whole-job';
import { changeOwnJob, reviseBooking } from './change-own-job';
import { withDetails } from './own-job-details';

export function editOwnJob(call: Call<typeof ownJobsApi.edit>): Promise<Job> {
  const { caller, params, body, now } = call;
  return changeOwnJob(call, params.id, async (trx, job) => {
    const { jobId } = job;
    const { clientId = job.clientId } = body;
    await requireClient(trx, caller.id, clientId);
    const details = withDetails(job, body);
    await trx
      .updateTable('jobs')
      .set({ ...details, clientId })
      .where('id', '=', jobId)
      .execute();
    await followJob(trx, { ...details, jobId });
    if (clientId !== job.clientId) await leaveEarlierClient(trx, jobId);

    const active = await selectBookings(trx)
      .where((is) => is.and({ 'jobs.id': jobId, active: true }))
      .execute();
    for (const booking of active) await reviseBooking(trx, booking, 'edited', {}, now);
    return readWholeJob(trx, jobId, caller, now);
  });
}

/** They could otherwise answer the new client's quotes, and forgetting them would not find what names them here. */
async function leaveEarlierClient(trx: Trx, jobId: string): Promise<void> {
  await endLinks(trx, jobId);
  await eraseAll(
    trx,
    jobId,
    rewordAboutJobs((id) => sql`(select ${id}::uuid)`),
  );
}
