import { positionOf, type JobPlace } from '@tradesman/contract/rules/job-position';
import { ApiError } from '../../http/api-error';
import { whyNotFree, type JobToFit } from '../availability/free-starts';
import { toDiary, type StoredDiary } from '../availability/read-diary';

interface Job extends JobPlace {
  slotStart: Date | string;
  durationMinutes: number;
}

export function jobToFit(job: Job, now: Date): JobToFit {
  return { now: now.getTime(), durationMinutes: job.durationMinutes, position: positionOf(job) };
}

/** Refuses every start that the calendar would not list for a job at this position. */
export function requireFreeSlot(diary: StoredDiary | null, job: Job, now: Date): void {
  if (!diary) throw new ApiError('slot_not_offered');
  const refusal = whyNotFree(toDiary(diary), jobToFit(job, now), new Date(job.slotStart).getTime());
  if (refusal) throw new ApiError(refusal);
}
