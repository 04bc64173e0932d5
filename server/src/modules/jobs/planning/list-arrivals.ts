import type { Arrivals, onCallApi } from '@tradesman/contract/api/on-call';
import { DAY, HOUR, MINUTE, shift } from '@tradesman/contract/rules/durations';
import { positionOf } from '@tradesman/contract/rules/job-position';
import type { Db } from '../../../db/schema';
import { notFound } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { causeOfClash } from '../../diary/cause-of-clash';
import type { Visit } from '../../diary/free-starts';
import { planArrivals } from '../../diary/plan-arrivals';
import { readOwnDiary } from '../../diary/read-own-diary';
import { toSlot } from '../../diary/to-slot';

// A job that is still in progress any longer after its end was just never completed.
const LONGEST_OVERRUN = 3 * HOUR;

export async function listArrivals({
  db,
  caller,
  params,
  now,
}: Call<typeof onCallApi.arrivals>): Promise<Arrivals> {
  const door = await db
    .selectFrom('jobs')
    .select(['lat', 'lon'])
    .where((is) => is.and({ id: params.id, tradespersonId: caller.id }))
    .executeTakeFirstOrThrow(notFound);
  const diary = await readOwnDiary(db, caller.id, now);
  const round = { ...diary, base: diary.base ?? undefined, jobs: await readRound(db, caller.id, now) };
  const { choices, suggested } = planArrivals(round, positionOf(door), now.getTime());
  return {
    items: choices.map(({ start, end }) => {
      const clash = causeOfClash(diary, { start, end, ...door });
      return {
        ...toSlot(diary.zone, start, end),
        suggested: start === suggested?.start,
        busy: clash === 'busy_time' || clash === 'blocked_date',
      };
    }),
    travelMinutes: suggested?.travelMinutes ?? 0,
    localFreeFrom: suggested?.after ? diary.zone.localTime(suggested.after.end) : null,
  };
}

/** Each job ends when it is now expected to, which a delay or an overrun makes later than its slot says. */
async function readRound(db: Db, tradespersonId: string, now: Date): Promise<Visit[]> {
  const bookings = await db
    .selectFrom('bookings')
    .select(['slotStart', 'slotEnd', 'delayMinutes', 'status', 'nearLat as lat', 'nearLon as lon'])
    .where((is) => is.and({ tradespersonId, active: true }))
    .where('slotEnd', '>', shift(now, -LONGEST_OVERRUN))
    .where('slotStart', '<', shift(now, DAY))
    .execute();
  return bookings.flatMap(({ slotStart, slotEnd, delayMinutes, status, ...place }) => {
    const end = slotEnd.getTime() + delayMinutes * MINUTE;
    if (end <= now.getTime() && status !== 'in_progress') return [];
    return { ...place, start: slotStart.getTime(), end: Math.max(end, now.getTime()) };
  });
}
