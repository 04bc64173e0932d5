import { randomUUID } from 'node:crypto';
import type { Booking, bookingsApi } from '@tradesman/contract/api/bookings';
import { MINUTE, shift } from '@tradesman/contract/rules/durations';
import { serves } from '@tradesman/contract/rules/service-area';
import { termsDiffer } from '@tradesman/contract/rules/service-terms';
import type { Translated } from '@tradesman/contract/text/language';
import { withDiaryLock } from '../../../db/change-diary';
import { sqlState } from '../../../db/driver';
import type { Db, Trx } from '../../../db/schema';
import { ApiError } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { addCustomerAsClient } from '../../people/clients/clients';
import { describeJob } from '../describe-job';
import { lapseProposals } from '../proposals/lapse-proposals';
import { addConfirmedRequest, addRequest } from './add-request';
import { readOwnBooking } from './read-bookings';
import { readRequestFacts } from './read-request-facts';
import { requireFreeSlot } from './require-free-slot';
import { showBooking } from './show-booking';

type Request = Call<typeof bookingsApi.request>;

// Each one blocks a slot for free.
const MAX_OPEN_REQUESTS = 10;
const RETRIES = 3;
const SERIALIZATION_FAILURE = '40001';
const EXCLUSION_VIOLATION = '23P01';

// One sentence for a pause, a suspension and a block, so that none can be told from the others.
export const NOT_BOOKABLE: Translated = {
  en: 'This tradesperson is not taking bookings.',
  fr: 'Cet artisan ne prend pas de réservation.',
};
const SERVICE_GONE: Translated = {
  en: 'This service is no longer offered.',
  fr: 'Cette prestation n’est plus proposée.',
};

/**
 * The tradesperson's lock keeps the slot free, and the customer's keeps their count of requests and their
 * idempotency key true. All reading comes before BEGIN, where it cannot make SERIALIZABLE refuse a free slot.
 */
export async function requestBooking(request: Request): Promise<Booking> {
  const { db, caller, headers, body, now } = request;
  const booking = await withDiaryLock(db, [caller.id, body.tradespersonId], async (connection) => {
    const {
      repeatOf,
      openRequests,
      bookable,
      confirmsAtOnce,
      offer,
      diary,
      proposedMove,
      area,
      addressLabel,
      clientId,
      ...parties
    } = await readRequestFacts(connection, request);
    // It may have happened while this request waited for its locks.
    if (parties.customer.deleted || parties.customer.suspended) throw new ApiError('forbidden');
    if (repeatOf) return readOwnBooking(connection, repeatOf, caller);
    if (!bookable) throw new ApiError('not_found', { message: NOT_BOOKABLE });
    if (!offer) throw new ApiError('not_found', { message: SERVICE_GONE });
    // Before the slot, which a longer duration may be all that spoils.
    if (body.seen && termsDiffer(body.seen, offer)) throw new ApiError('offer_changed');
    if (!serves(offer, body)) throw new ApiError('outside_area');
    const slotStart = new Date(body.slotStart);
    const slot = { slotStart, slotEnd: shift(slotStart, offer.durationMinutes * MINUTE) };
    requireFreeSlot(diary, { ...body, ...slot }, now);
    if (openRequests >= MAX_OPEN_REQUESTS) throw new ApiError('too_many_open_requests');

    const { baseLat, baseLon, serviceRadiusKm, durationMinutes, ...service } = offer;
    const details = {
      ...(await describeJob(connection, caller.id, body, now)),
      ...service,
      ...parties,
      jobId: randomUUID(),
      base: { lat: baseLat, lon: baseLon },
      area,
      agreedPrice: null,
      urgentRates: null,
      idempotencyKey: headers['idempotency-key'],
    };

    const requested = await serializably(connection, async (trx) => {
      const client = clientId ?? (await addCustomerAsClient(trx, caller.id, body.tradespersonId, now));
      const add = confirmsAtOnce ? addConfirmedRequest : addRequest;
      return add(trx, { ...details, clientId: client }, slot, now);
    });
    // Apart from the insert, because it reads.
    if (proposedMove)
      await connection.transaction().execute((trx) => lapseProposals(trx, [body.tradespersonId], now));
    return { ...requested, addressLabel };
  });
  return showBooking(booking, 'customer', now);
}

async function serializably<T>(db: Db, work: (trx: Trx) => Promise<T>): Promise<T> {
  for (let attempt = 0; attempt <= RETRIES; attempt++) {
    try {
      return await db.transaction().setIsolationLevel('serializable').execute(work);
    } catch (error) {
      if (sqlState(error) === EXCLUSION_VIOLATION) throw new ApiError('slot_taken');
      if (sqlState(error) !== SERIALIZATION_FAILURE) throw error;
    }
  }
  throw new ApiError('busy');
}
