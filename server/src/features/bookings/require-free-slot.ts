import { ApiError } from '../../http/api-error';
import { whyNotFree } from '../availability/free-starts';
import { toDiary, type StoredDiary } from '../availability/read-diary';

interface Job {
  slotStart: Date | string;
  durationMinutes: number;
  lat: number | null;
  lon: number | null;
}

/** Refuses every start that the calendar would not list for a job at this position. */
export function requireFreeSlot(
  diary: StoredDiary | null,
  { slotStart, durationMinutes, lat, lon }: Job,
  now: Date,
): void {
  if (!diary) throw new ApiError('slot_not_offered');
  const position = lat === null || lon === null ? undefined : { lat, lon };
  const job = { now: now.getTime(), durationMinutes, position };
  const refusal = whyNotFree(toDiary(diary), job, new Date(slotStart).getTime());
  if (refusal) throw new ApiError(refusal);
}
