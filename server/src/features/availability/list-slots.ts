import type { availabilityApi, FreeSlots } from '@tradesman/contract/api/availability';
import { BOOKABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import { notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { dateOfDay, dayOfDate, zoneNamed } from '../../time/zone';
import { isBookableBy } from '../tradespeople/is-visible';
import { freeStarts } from './free-starts';
import { storedDiary, toDiary, type StoredDiary } from './read-diary';
import { toSlot } from './to-slot';

interface Found {
  timezone: string;
  serviceMinutes: number | null;
  /** Null when the caller cannot book them, since every start listed must be bookable. */
  diary: StoredDiary | null;
}

export async function listSlots({
  db,
  caller,
  params,
  query,
  now,
}: Call<typeof availabilityApi.slots>): Promise<FreeSlots> {
  const { serviceId = null, lat, lon } = query;
  const { rows } = await sql<Found>`
    select timezone,
      (select duration_minutes from services where id = ${serviceId} and tradesperson_id = user_id) as service_minutes,
      case when ${isBookableBy(params.id, caller.id)} then ${storedDiary(params.id, now)} end as diary
    from profiles join users on users.id = user_id
    where user_id = ${params.id} and deletion_requested_at is null`.execute(db);
  const [found] = rows;
  if (!found || (serviceId && !found.serviceMinutes)) throw notFound();

  const { timezone, serviceMinutes, diary } = found;
  const zone = zoneNamed(timezone);
  const today = zone.dayOf(now.getTime());
  const calendar = {
    timezone,
    today: dateOfDay(today),
    lastBookableDate: dateOfDay(today + BOOKABLE_DAYS_AHEAD),
  };
  if (!diary) return { ...calendar, slots: [] };

  const durationMinutes = serviceMinutes ?? diary.slotMinutes;
  const position = lat === undefined || lon === undefined ? undefined : { lat, lon };
  const starts = freeStarts(
    toDiary(diary),
    { now: now.getTime(), durationMinutes, position },
    { fromDay: dayOfDate(query.from), toDay: dayOfDate(query.to) },
  );
  return { ...calendar, slots: starts.map((start) => toSlot(zone, start, start + durationMinutes * MINUTE)) };
}
