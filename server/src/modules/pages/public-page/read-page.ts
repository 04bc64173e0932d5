import type { FreeSlots } from '@tradesman/contract/api/availability';
import type { publicPagesApi } from '@tradesman/contract/api/public-pages';
import type { Review } from '@tradesman/contract/api/reviews';
import type { Service, Tradesperson } from '@tradesman/contract/api/tradespeople';
import { BOOKABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import { FREE_TIMES_SHOWN, serviceToBook } from '@tradesman/contract/rules/profile';
import { sql } from 'kysely';
import type { Call } from '../../../http/route';
import { dateOfDay, zoneNamed } from '../../../time/zone';
import { listSlots } from '../../diary/list-slots';
import { readPastWork } from '../../people/tradespeople/past-work';
import { nearestTown } from '../../places/nearest';
import { listReviews } from '../../reviews/read-reviews';
import { readTradesperson } from '../read-tradesperson';

// All is read through the API's own handlers, as a guest, so a page can show nothing that they hide.

const REVIEWS_SHOWN = 5;

export type PageCall = Call<typeof publicPagesApi.page>;

export interface Introduced extends Tradesperson {
  /** The nearest to their base, if they travel that far. */
  town?: { city: string; countryCode: string | null };
}

export interface PageFacts {
  tradesperson: Introduced;
  /** Missing while nobody can book them. */
  free?: FreeSlots & { service: Service };
  pastWork: string[];
  reviews: Review[];
}

export async function readIntroduction(call: PageCall, id: string): Promise<Introduced> {
  const tradesperson = await readTradesperson({ ...call, caller: null, params: { id } });
  const { baseLat: lat, baseLon: lon, serviceRadiusKm } = tradesperson;
  const { rows } = await sql<Introduced['town']>`
    select city, country_code from ${nearestTown({ lat, lon })} town where km <= ${serviceRadiusKm}`.execute(
    call.db,
  );
  return { ...tradesperson, town: rows[0] };
}

export async function readPage(call: PageCall, id: string): Promise<PageFacts> {
  const asGuest = { ...call, caller: null, params: { id } };
  const tradesperson = await readIntroduction(call, id);
  const facts = {
    tradesperson,
    pastWork: (await readPastWork(call.db, id, null)).photoUrls,
    reviews: (await listReviews({ ...asGuest, query: { limit: REVIEWS_SHOWN } })).items,
  };
  const service = serviceToBook(tradesperson.services);
  if (!tradesperson.bookable || !service) return facts;

  const today = zoneNamed(tradesperson.timezone).dayOf(call.now.getTime());
  const dates = { from: dateOfDay(today), to: dateOfDay(today + BOOKABLE_DAYS_AHEAD) };
  const free = await listSlots({
    ...asGuest,
    query: { ...dates, serviceId: service.id, first: FREE_TIMES_SHOWN },
  });
  return { ...facts, free: { ...free, service } };
}
