import type { Job } from '@tradesman/contract/api/jobs';
import type { ownJobsApi } from '@tradesman/contract/api/own-jobs';
import type { Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import { eraseAll } from '../../../db/erase-rows';
import type { Trx } from '../../../db/schema';
import { ApiError } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { rewordAboutJobs } from '../../notifications/personal-data';
import { requireClient } from '../../people/clients/clients';
import { selectBookings } from '../bookings/read-bookings';
import { followJob } from '../bookings/write-bookings';
import { endLinks } from '../links/end-links';
import { readWholeJob } from '../read-whole-job';
import { changeOwnJob, reviseBooking } from './change-own-job';
import { withDetails } from './own-job-details';

const HAS_PAPERS: Translated = {
  en: 'A job with a quote, an invoice or a record of the work stays with its client. Add a new job or, if the two are one person, merge their records.',
  fr: 'Une intervention qui a un devis, une facture ou un compte rendu reste liée à son client. Ajoutez-en une autre ou, s’il s’agit de la même personne, fusionnez ses fiches.',
};

export function editOwnJob(call: Call<typeof ownJobsApi.edit>): Promise<Job> {
  const { caller, params, body, now } = call;
  return changeOwnJob(call, params.id, async (trx, job) => {
    const { jobId } = job;
    const { clientId = job.clientId } = body;
    await requireClient(trx, caller.id, clientId);
    if (clientId !== job.clientId) await leaveClient(trx, jobId);

    const details = withDetails(job, body);
    await trx
      .updateTable('jobs')
      .set({ ...details, clientId })
      .where('id', '=', jobId)
      .execute();
    await followJob(trx, { ...details, jobId });

    const active = await selectBookings(trx)
      .where((is) => is.and({ 'jobs.id': jobId, active: true }))
      .execute();
    for (const booking of active) await reviseBooking(trx, booking, 'edited', {}, now);
    return readWholeJob(trx, jobId, caller, now);
  });
}

/** Nothing of theirs may go along: the next client's link would show it, and forgetting them would not find it. */
async function leaveClient(trx: Trx, jobId: string): Promise<void> {
  if (await hasPapers(trx, jobId)) throw new ApiError('wrong_status', { message: HAS_PAPERS });
  await endLinks(trx, jobId);
  await eraseAll(
    trx,
    jobId,
    rewordAboutJobs((id) => sql`(select ${id}::uuid)`),
  );
}

async function hasPapers(trx: Trx, jobId: string): Promise<boolean> {
  const { rows } = await sql`
    select job_id from quotes where job_id = ${jobId}
    union select job_id from invoices where job_id = ${jobId}
    union select job_id from work_records
      where job_id = ${jobId} and (note is not null or photo_ids <> '{}' or due_on is not null)`.execute(trx);
  return rows.length > 0;
}
