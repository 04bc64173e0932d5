import type { JobFacts } from '@tradesman/contract/api/bookings';
import type { BestTime, BestTimes, diaryApi } from '@tradesman/contract/api/diary';
import { USUAL_KMH, type Neighbour } from '@tradesman/contract/rules/added-driving';
import { positionOf } from '@tradesman/contract/rules/job-position';
import { streetName } from '@tradesman/contract/text/street';
import { anyOf } from '../../../db/expressions';
import type { Call } from '../../../http/route';
import type { Visit } from '../../diary/free-starts';
import { rankTimes } from '../../diary/rank-times';
import { toSlot } from '../../diary/to-slot';
import { fold } from '../../places/text/words';
import { selectBookings } from '../bookings/read-bookings';
import { showJob } from '../show-job';
import { readPlan } from './read-plan';

export async function listBestTimes({
  db,
  caller,
  query,
  now,
}: Call<typeof diaryApi.bestTimes>): Promise<BestTimes> {
  const { diary, place } = await readPlan(db, caller, query, now);
  const position = positionOf(place);
  const times = rankTimes(diary, { now: now.getTime(), durationMinutes: query.durationMinutes, position });

  // Active bookings never overlap, so a start names one.
  const neighbourStarts = times
    .flatMap(({ driving }) => [driving?.previous, driving?.next])
    .flatMap((neighbour) => (neighbour ? new Date(neighbour.job.start) : []));
  const bookings = await selectBookings(db)
    .where((is) => is.and({ 'bookings.tradespersonId': caller.id, active: true }))
    .where('slotStart', '=', anyOf(neighbourStarts))
    .execute();
  function show(neighbour: Neighbour<Visit> | undefined): BestTime['next'] {
    const booking = bookings.find(({ slotStart }) => slotStart.getTime() === neighbour?.job.start);
    if (!neighbour || !booking) return null;
    return {
      place: placeName(showJob(booking, [booking], caller.role, now)),
      minutesAway: neighbour.minutesAway,
    };
  }

  return {
    items: times.map(({ start, end, soonest, driving }) => ({
      ...toSlot(diary.zone, start, end),
      soonest,
      addedMinutes: driving?.minutes ?? null,
      previous: show(driving?.previous),
      next: show(driving?.next),
    })),
    assumesHours: !diary.hasHours,
    assumedKmh: position && !diary.travelKmh ? USUAL_KMH : null,
  };
}

/** Its street. A town, which is all that some jobs show, would not tell one job from the next. */
function placeName({ addressLine, area, customer }: JobFacts): string {
  const street = streetName(addressLine ?? '');
  const isOnlyTown = fold(area ?? '').includes(fold(street));
  return isOnlyTown ? customer.displayName : street;
}
