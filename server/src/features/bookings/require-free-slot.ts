import { ApiError } from '../../http/api-error';
import { whyNotFree, type JobToFit } from '../availability/free-starts';
import { toDiary, type StoredDiary } from '../availability/read-diary';

interface Job {
  slotStart: Date | string;
  durationMinutes: number;
  lat: number | null;
  lon: number | null;
}

export function jobToFit({ durationMinutes, lat, lon }: Job, now: Date): JobToFit {
  const position = lat === null || lon === null ? undefined : { lat, lon };
  return { now: now.getTime(), durationMinutes, position };
}

/** Refuses every start that the calendar would not list for a job at this position. */
export function requireFreeSlot(diary: StoredDiary | null, job: Job, now: Date): void {
  if (!diary) throw new ApiError('slot_not_offered');
  const refusal = whyNotFree(toDiary(diary), jobToFit(job, now), new Date(job.slotStart).getTime());
  if (refusal) throw new ApiError(refusal);
}
