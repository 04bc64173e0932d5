import type { PlaceInSeries } from '@tradesman/contract/api/series';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { minutesBetween } from '@tradesman/contract/rules/durations';
import { DIARY_STATUSES, isToCome } from '@tradesman/contract/rules/job-days';
import type { Selectable } from 'kysely';
import type { Tables } from '../../../db/schema';
import type { StoredSeries } from '../../../db/stored-series';
import type { Zone } from '../../../time/zone';

export const VISIT_COLUMNS = ['id', 'status', 'slotStart', 'slotEnd', 'bookedAs', 'updatedAt'] as const;
type Visit = Pick<Selectable<Tables['bookings']>, (typeof VISIT_COLUMNS)[number]>;

const NEARBY = 5;
const HALF_A_DAY_MINUTES = 240;

/** How each of one job's visits, given in order, stands among the others. */
export function arrangeSeries(visits: Visit[], zone: Zone, revision: number): [id: string, StoredSeries][] {
  const standing = visits.filter(({ status }) => DIARY_STATUSES.includes(status));
  const work = standing.filter(isForWork);
  const places = placesOf(standing, zone);
  const listed = visits.map(({ id, status, slotStart, slotEnd }) => ({
    id,
    status,
    localStart: zone.localTime(slotStart.getTime()),
    localEnd: zone.localTime(slotEnd.getTime()),
    place: places.get(id) ?? null,
  }));
  const counts = {
    total: visits.length,
    toCome: visits.filter(({ status }) => isToCome(status)).length,
    open: visits.filter(({ status }) => isActive(status)).length,
    completed: work.filter(({ status }) => status === 'completed').length,
  };
  const firstOpen = visits.find(({ status }) => isActive(status));
  const closing = !firstOpen && closingVisit(visits);

  return visits.map((visit, index) => {
    const before = work.findLast(({ slotStart }) => slotStart < visit.slotStart);
    const firstNearby = Math.max(0, Math.min(index - 1, visits.length - NEARBY));
    const series = {
      ...counts,
      revision,
      place: places.get(visit.id) ?? null,
      isLast: standing.every(({ slotStart }) => slotStart <= visit.slotStart),
      nearby: listed.slice(firstNearby, firstNearby + NEARBY),
      followsOn: !!before && dayOf(visit, zone) - zone.dayOf(before.slotEnd.getTime() - 1) <= 1,
      isFirstOpen: visit === firstOpen,
      closesJob: visit === closing,
    };
    return [visit.id, series];
  });
}

const isForWork = ({ bookedAs }: Visit): boolean => bookedAs !== 'look';
const dayOf = ({ slotStart }: Visit, zone: Zone): number => zone.dayOf(slotStart.getTime());
const lengthOf = ({ slotStart, slotEnd }: Visit): number => minutesBetween(slotStart, slotEnd);

/** Visits that were booked together are the job's days. So is any other that lasts as long, or half a day. */
function placesOf(standing: Visit[], zone: Zone): Map<string, PlaceInSeries | null> {
  const work = standing.filter(isForWork);
  const looks = standing.filter((visit) => !isForWork(visit));
  const longestDay = Math.max(0, ...work.filter(({ bookedAs }) => bookedAs === 'day').map(lengthOf));
  const isDay = (visit: Visit): boolean =>
    visit.bookedAs === 'day' || lengthOf(visit) >= Math.min(longestDay || Infinity, HALF_A_DAY_MINUTES);
  const days = [...new Set(work.filter(isDay).map((visit) => dayOf(visit, zone)))];

  function placeOf(visit: Visit): PlaceInSeries | null {
    if (!isForWork(visit)) return { unit: 'look', nth: looks.indexOf(visit) + 1, of: looks.length };
    if (isDay(visit) && days.length > 1)
      return { unit: 'day', nth: days.indexOf(dayOf(visit, zone)) + 1, of: days.length };
    return work.length > 1 ? { unit: 'visit', nth: work.indexOf(visit) + 1, of: work.length } : null;
  }
  return new Map(standing.map((visit) => [visit.id, placeOf(visit)]));
}

/** The one that says how the job ended: the last at which work was done, or else the latest to fall through. */
function closingVisit(visits: Visit[]): Visit | undefined {
  const candidates = visits.some(isForWork) ? visits.filter(isForWork) : visits;
  return (
    candidates.findLast(({ status }) => status === 'completed') ??
    candidates.toSorted((a, b) => b.updatedAt.getTime() - a.updatedAt.getTime())[0]
  );
}
