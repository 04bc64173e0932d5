import { minutesBetween } from '@tradesman/contract/rules/durations';
import { positionOf, type JobPlace } from '@tradesman/contract/rules/job-position';
import { ApiError } from '../../../http/api-error';
import { whyNotFree, type JobToFit } from '../../diary/free-starts';
import { toDiary, type StoredDiary } from '../../diary/read-diary';

interface Visit extends JobPlace {
  slotStart: Date;
  slotEnd: Date;
}

export function jobToFit(visit: Visit, now: Date): JobToFit {
  const durationMinutes = minutesBetween(visit.slotStart, visit.slotEnd);
  return { now: now.getTime(), durationMinutes, position: positionOf(visit) };
}

/** Refuses every start that the calendar would not list for a job at this position. */
export function requireFreeSlot(diary: StoredDiary | null, visit: Visit, now: Date): void {
  const refusal = refusalOfSlot(diary, visit, now);
  if (refusal) throw refusal;
}

export function refusalOfSlot(diary: StoredDiary | null, visit: Visit, now: Date): ApiError | undefined {
  if (!diary) return new ApiError('slot_not_offered');
  const code = whyNotFree(toDiary(diary), jobToFit(visit, now), visit.slotStart.getTime());
  return code && new ApiError(code);
}
