import type { availabilityApi, FreeSlots, WhyNoSlots } from '@tradesman/contract/api/availability';
import { BOOKABLE_DAYS_AHEAD, MIN_NOTICE_MINUTES } from '@tradesman/contract/rules/booking-horizon';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { serves } from '@tradesman/contract/rules/service-area';
import { fitsNoWindow, hasHours } from '@tradesman/contract/rules/working-hours';
import { notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { dateOfDay, dayOfDate, zoneNamed } from '../../time/zone';
import { isBookableBy } from '../people/tradespeople/is-visible';
import { freeStarts } from './free-starts';
import { diaryForSlots, toDiary } from './read-diary';
import { toSlot } from './to-slot';

export async function listSlots({
  db,
  caller,
  params,
  query,
  now,
}: Call<typeof availabilityApi.slots>): Promise<FreeSlots> {
  const { serviceId = null, lat, lon } = query;
  const { timezone, serviceMinutes, bookable, stored, ...area } = await db
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'userId')
    .leftJoin('services', (join) =>
      join.onRef('tradespersonId', '=', 'userId').on('services.id', '=', serviceId),
    )
    .select([
      'timezone',
      'baseLat',
      'baseLon',
      'serviceRadiusKm',
      'durationMinutes as serviceMinutes',
      isBookableBy(params.id, caller?.id).as('bookable'),
      diaryForSlots(params.id, now, dayOfDate(query.to)).as('stored'),
    ])
    .where('userId', '=', params.id)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);
  if (serviceId && !serviceMinutes) throw notFound();

  const zone = zoneNamed(timezone);
  const today = zone.dayOf(now.getTime());
  const calendar = {
    timezone,
    today: dateOfDay(today),
    lastBookableDate: dateOfDay(today + BOOKABLE_DAYS_AHEAD),
  };
  const none = (whyNone: WhyNoSlots): FreeSlots => ({ ...calendar, slots: [], whyNone });

  const position = lat === undefined || lon === undefined ? undefined : { lat, lon };
  if (!bookable) return none('not_bookable');
  if (position && !serves(area, position)) return none('outside_area');
  if (!stored || !hasHours(stored, calendar.today)) return none('no_hours');
  const durationMinutes = serviceMinutes ?? stored.slotMinutes;
  if (fitsNoWindow(durationMinutes, stored, calendar.today)) return none('service_too_long');

  const diary = toDiary(stored);
  const job = { now: now.getTime(), durationMinutes };
  const days = { fromDay: dayOfDate(query.from), toDay: dayOfDate(query.to) };
  const starts = freeStarts(diary, { ...job, position }, { ...days, limit: query.first });
  if (starts.length === 0) {
    const one = { ...days, limit: 1 };
    if (freeStarts(diary, job, one).length > 0) return none('too_far_between_jobs');
    const sooner = freeStarts({ ...diary, noticeMinutes: MIN_NOTICE_MINUTES }, { ...job, position }, one);
    return none(sooner.length > 0 ? 'needs_more_notice' : 'no_free_time');
  }
  return { ...calendar, slots: starts.map((start) => toSlot(zone, start, start + durationMinutes * MINUTE)) };
}
