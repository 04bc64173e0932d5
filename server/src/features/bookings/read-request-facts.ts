import type { bookingsApi } from '@tradesman/contract/api/bookings';
import type { ServiceArea } from '@tradesman/contract/rules/service-area';
import type { Trade } from '@tradesman/contract/rules/trades';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';
import { storedDiary, type StoredDiary } from '../availability/read-diary';
import { areaOf } from '../places/nearest';
import { isBookableBy } from '../tradespeople/is-visible';

/** A service that this customer may book, with what a booking needs of its tradesperson. */
export interface Offer extends ServiceArea {
  name: string;
  priceFrom: number | null;
  currency: string;
  durationMinutes: number;
  trades: Trade[];
  timezone: string;
}

interface RequestFacts {
  /** The booking that the same idempotency key has already made. */
  repeatOf: string | null;
  openRequests: number;
  offer: Offer | null;
  diary: StoredDiary | null;
  area: string | null;
}

/** All that decides a request, in one round trip. */
export async function readRequestFacts(
  db: Db,
  { caller, headers, body, now }: Call<typeof bookingsApi.request>,
): Promise<RequestFacts> {
  const { tradespersonId } = body;
  const { rows } = await sql<RequestFacts>`
    select
      (select id from bookings
       where customer_id = customer.id and idempotency_key = ${headers['idempotency-key'] ?? null}) as repeat_of,
      (select count(*) filter (where status = 'requested') from bookings
       where customer_id = customer.id and active and slot_start > ${now}) as open_requests,
      (select json_build_object(
         'name', name, 'priceFrom', price_from, 'currency', services.currency, 'durationMinutes', duration_minutes,
         'trades', trades, 'timezone', timezone, 'serviceRadiusKm', service_radius_km,
         'baseLat', base_lat, 'baseLon', base_lon)
       from services join profiles on profiles.user_id = services.tradesperson_id
       where services.id = ${body.serviceId} and services.tradesperson_id = ${tradespersonId}
         and ${isBookableBy(tradespersonId, caller.id)}) as offer,
      ${storedDiary(tradespersonId, now)} as diary,
      ${areaOf(body)} as area
    from users customer
    where customer.id = ${caller.id}
      and customer.deletion_requested_at is null and customer.suspension_reason is null`.execute(db);
  // The account was deleted or suspended while this request waited for its locks.
  if (!rows[0]) throw new ApiError('forbidden');
  return rows[0];
}
