import type { Booking, bookingsApi } from '@tradesman/contract/api/bookings';
import { MINUTE, shift } from '@tradesman/contract/rules/durations';
import { serves } from '@tradesman/contract/rules/service-area';
import { sql } from 'kysely';
import { sqlState } from '../../db/driver';
import type { Db, Trx } from '../../db/schema';
import { ApiError, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { withDiaryLock } from '../availability/diary-lock';
import { firstReminderAt } from '../notifications/reminder-times';
import { claimPhotos } from '../photos/claim-photos';
import { tellParty } from './booking-notice';
import { readBooking, readOwnBooking, type StoredBooking } from './read-bookings';
import { readRequestFacts, type Offer } from './read-request-facts';
import { requireFreeSlot } from './require-free-slot';
import { showBooking } from './show-booking';
import { statusNews } from './status-news';

type Request = Call<typeof bookingsApi.request>;

// Each one blocks a slot for free.
const MAX_OPEN_REQUESTS = 10;
const RETRIES = 3;
const SERIALIZATION_FAILURE = '40001';
const EXCLUSION_VIOLATION = '23P01';

/**
 * The tradesperson's lock keeps the slot free, and the customer's keeps their count of requests and their
 * idempotency key true. All reading comes before BEGIN, where it cannot make SERIALIZABLE refuse a free slot.
 */
export async function requestBooking(request: Request): Promise<Booking> {
  const { db, caller, body, now } = request;
  const booking = await withDiaryLock(db, [caller.id, body.tradespersonId], async (connection) => {
    const { repeatOf, openRequests, offer, diary, area } = await readRequestFacts(connection, request);
    if (repeatOf) return readOwnBooking(connection, repeatOf, caller);
    if (!offer) throw notFound();
    if (!serves(offer, body)) throw new ApiError('outside_area');
    requireFreeSlot(diary, { ...body, durationMinutes: offer.durationMinutes }, now);
    if (openRequests >= MAX_OPEN_REQUESTS) throw new ApiError('too_many_open_requests');

    const photos = {
      ownerId: caller.id,
      urls: body.photoUrls ?? [],
      use: 'job',
      field: 'photoUrls',
    } as const;
    const photoIds = await claimPhotos(connection, photos, now);
    return serializably(connection, (trx) => insertBooking(trx, request, { offer, area, photoIds }));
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

async function insertBooking(
  trx: Trx,
  { caller, headers, body, now }: Request,
  { offer, area, photoIds }: { offer: Offer; area: string | null; photoIds: string[] },
): Promise<StoredBooking> {
  const slotStart = new Date(body.slotStart);
  const booking = await readBooking(
    trx,
    sql`
      insert into bookings (
        idempotency_key, customer_id, tradesperson_id,
        service_id, service_name, price_from, currency, duration_minutes,
        trades, timezone, slot_start, slot_end,
        address_line, flat, access_notes, area, lat, lon,
        exact_position, description, photo_ids, next_reminder_at,
        status, status_history, created_at, updated_at)
      values (
        ${headers['idempotency-key'] ?? null}, ${caller.id}, ${body.tradespersonId},
        ${body.serviceId}, ${offer.name}, ${offer.priceFrom}, ${offer.currency}, ${offer.durationMinutes},
        ${offer.trades}, ${offer.timezone}, ${slotStart}, ${shift(slotStart, offer.durationMinutes * MINUTE)},
        ${body.addressLine}, ${body.flat || null}, ${body.accessNotes || null}, ${area}, ${body.lat}, ${body.lon},
        ${body.exactPosition ?? false}, ${body.description}, ${photoIds},
        ${firstReminderAt({ status: 'requested', slotStart }, now)},
        'requested', ${JSON.stringify([{ status: 'requested', at: now, by: caller.id }])}, ${now}, ${now})
      returning *`,
  );
  await tellParty(trx, booking, 'tradesperson', statusNews(booking), now);
  return booking;
}
