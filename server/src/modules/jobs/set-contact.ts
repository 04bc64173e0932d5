import type { Job, jobsApi } from '@tradesman/contract/api/jobs';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { isStillToDo } from '@tradesman/contract/rules/job-days';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';
import { notifyParty, type PartyNotification } from './bookings/notify-party';
import { changeJob } from './change-job';
import { storedContact } from './describe-job';
import { readWholeJob } from './read-whole-job';

// It names nobody at the door, since an inbox outlasts the time for which they are shared.
const CONTACT_CHANGED: PartyNotification = {
  kind: 'status_change',
  subkind: 'door_changed',
  topic: 'contact',
  supersedes: ['contact'],
  wording: {
    en: [
      ({ who }) => `${who} changed who opens the door`,
      ({ job, when }) => `See who will let you in ${when} for ${job}.`,
    ],
    fr: [
      ({ who }) => `${who} a changé la personne sur place`,
      ({ job, when }) => `Voyez qui vous ouvrira ${when} pour ${job}.`,
    ],
  },
};

export function setContact(call: Call<typeof jobsApi.setContact>): Promise<Job> {
  const { caller, params, body, now } = call;
  return changeJob(call, { jobId: params.id, partyId: caller.id }, async (trx, job) => {
    if (caller.role === 'tradesperson' && !isOwnJob(job)) throw new ApiError('forbidden');
    const contact = storedContact(body);
    if (contact.contactName !== job.contactName || contact.contactPhone !== job.contactPhone) {
      await trx.updateTable('jobs').set(contact).where('id', '=', job.jobId).execute();
      const next = job.bookings.find((booking) => isStillToDo(booking, now));
      if (next && caller.role === 'customer' && !job.contactEnded)
        await notifyParty(trx, next, 'tradesperson', { ...CONTACT_CHANGED, alertUntil: next.slotEnd }, now);
    }
    return readWholeJob(trx, job.jobId, caller, now);
  });
}
