import type { JobFacts, Party } from '@tradesman/contract/api/bookings';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { closedAt } from '@tradesman/contract/rules/booking-status';
import { blur, haversineKm, roundKm } from '@tradesman/contract/rules/distance';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { positionOf } from '@tradesman/contract/rules/job-position';
import type { Role } from '@tradesman/contract/rules/roles';
import { FORMER_NAME } from '@tradesman/contract/text/account-names';
import { photoUrl } from '../photos/photo-url';
import type { StoredBooking } from './bookings/read-bookings';
import type { StoredJob } from './read-jobs';

export const SHARED_AFTERWARDS = 30 * DAY;

/** Who sees what, given these bookings of the job. Whatever shows a job to one of its parties goes through here. */
export function showJob(job: StoredJob, bookings: StoredBooking[], viewer: Role, now: Date): JobFacts {
  const { customer, tradesperson, base } = job;
  const isCutOff = job.contactEnded || customer.deleted || tradesperson.deleted || job[viewer].suspended;
  const seesPhone = isOwnJob(job) || (!isCutOff && bookings.some((booking) => putsInTouch(booking, now)));
  const seesDoor = seesPhone || viewer === 'customer';
  const door = positionOf(job);
  const position = door && (seesDoor ? door : blur(door));

  function showParty(role: Role): Omit<Party, 'id'> {
    const { displayName, photoId, phone, deleted } = job[role];
    return deleted
      ? { displayName: FORMER_NAME[role][job[viewer].language], photoUrl: null, phone: null, deleted }
      : { displayName, photoUrl: photoId && photoUrl(photoId), phone: seesPhone ? phone : null, deleted };
  }

  return {
    customerId: customer.id,
    tradespersonId: tradesperson.id,
    clientId: job.clientId,
    customer: { id: customer.id, ...showParty('customer') },
    tradesperson: { id: tradesperson.id, ...showParty('tradesperson') },
    serviceId: job.serviceId,
    serviceName: job.serviceName,
    priceFrom: job.priceFrom,
    agreedPrice: job.agreedPrice,
    urgentRates: job.urgentRates,
    currency: job.currency,
    trades: job.trades,
    timezone: job.timezone,
    addressLine: seesDoor ? job.addressLine : null,
    flat: seesDoor ? job.flat : null,
    accessNotes: seesDoor ? job.accessNotes : null,
    contactName: seesDoor ? job.contactName : null,
    contactPhone: seesDoor ? job.contactPhone : null,
    addressLabel: viewer === 'customer' ? job.addressLabel : null,
    area: job.area,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    exactPosition: !!door && seesDoor && job.exactPosition,
    // To the position shown: exact distances from three bases would find the door.
    distanceKm: base && position ? roundKm(haversineKm(base, position)) : null,
    description: customer.deleted ? '' : job.description,
    photoUrls: customer.deleted ? [] : job.photoIds.map((id) => photoUrl(id)),
    frozen: job.frozen,
    reviewed: job.reviewed,
    problemStatus: job.problems.findLast(({ shared }) => shared || viewer === 'customer')?.status,
  };
}

/** Whether it lets the two see each other's phone number, and the tradesperson the door. */
function putsInTouch(booking: StoredBooking, now: Date): boolean {
  if (now >= shift(booking.slotEnd, SHARED_AFTERWARDS)) return false;
  const closed = closedAt(booking);
  if (!closed) return booking.status !== 'requested';
  return booking.status === 'completed' && now <= shift(closed, SHARED_AFTERWARDS);
}
