import { ROLES } from '@tradesman/contract/rules/roles';
import type { Trx } from '../../../db/schema';
import { notify } from '../../notifications/notify';
import { asStored, insertJob, type JobToAdd, type NewJob } from '../add-job';
import { notificationFor, notifyParty } from './notify-party';
import type { StoredBooking } from './read-bookings';
import { confirmedAtOnceNotification, statusNotification } from './status-notifications';
import { addBooking, type Slot, type Step } from './write-bookings';

// Neither reads anything, so they are safe inside a SERIALIZABLE transaction.

const requestedBy = ({ customer }: NewJob): Step => ({
  kind: 'requested',
  status: 'requested',
  by: customer.id,
});

export async function addRequest(trx: Trx, job: NewJob, slot: Slot, now: Date): Promise<StoredBooking> {
  const booking = await addJobWithBooking(trx, job, slot, [requestedBy(job)], now);
  const news = statusNotification(booking, 'requested', 'tradesperson');
  await notifyParty(trx, booking, 'tradesperson', news, now);
  return booking;
}

export async function addConfirmedRequest(
  trx: Trx,
  job: NewJob,
  slot: Slot,
  now: Date,
): Promise<StoredBooking> {
  // It is a promise to keep. But nobody answered, so it has no `answeredAt` to flatter the time to answer.
  const promised: JobToAdd = { ...job, answer: 'confirmed' };
  const confirmed: Step = { kind: 'confirmed_at_once', status: 'confirmed', by: job.tradesperson.id };
  const booking = await addJobWithBooking(trx, promised, slot, [requestedBy(job), confirmed], now);
  const news = ROLES.map((role) =>
    notificationFor(booking, role, confirmedAtOnceNotification(booking, role)),
  );
  await notify(trx, news, now);
  return booking;
}

/** In one statement. */
function addJobWithBooking(
  trx: Trx,
  job: JobToAdd,
  slot: Slot,
  steps: [Step, ...Step[]],
  now: Date,
): Promise<StoredBooking> {
  return addBooking(
    trx.with('job', () => insertJob(trx, job, now)),
    asStored(job),
    slot,
    steps,
    now,
  );
}
