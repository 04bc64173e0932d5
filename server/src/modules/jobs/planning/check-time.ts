import type { diaryApi, TimeCheck } from '@tradesman/contract/api/diary';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { minuteOfDay } from '@tradesman/contract/rules/working-hours';
import type { Call } from '../../../http/route';
import { dayOfDate, zoneNamed } from '../../../time/zone';
import { causeOfClash, firstReachable } from '../../diary/cause-of-clash';
import { toSlot } from '../../diary/to-slot';
import { refusalOfChosenTime } from '../bookings/chosen-times';
import { readPlan } from './read-plan';

export async function checkTime({
  db,
  caller,
  query,
  language,
  now,
}: Call<typeof diaryApi.checkTime>): Promise<TimeCheck> {
  const { diary, place, moving } = await readPlan(db, caller, query, now);
  const job = moving ?? { customer: { id: null }, tradesperson: caller, timezone: diary.zone.name };
  const zone = zoneNamed(job.timezone);
  const start = zone.instantOf(dayOfDate(query.date), minuteOfDay(query.startTime));
  const end = start + query.durationMinutes * MINUTE;

  const refusal = await refusalOfChosenTime(
    db,
    { ...job, slotStart: new Date(start), slotEnd: new Date(end) },
    now,
  );
  const visit = { start, end, ...place };
  const clash = causeOfClash(diary, visit) ?? null;
  const reachable = clash === 'unreachable' && firstReachable(diary, visit);
  return {
    ...toSlot(zone, start, end),
    refusal: refusal?.details.message?.[language] ?? null,
    clash: clash === 'outside_hours' && !diary.hasHours ? null : clash,
    reachableFrom: reachable ? zone.localTime(reachable) : null,
  };
}
