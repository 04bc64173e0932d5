import type { Booking } from '@tradesman/contract/api/bookings';
import type { JobEventKind } from '@tradesman/contract/rules/booking-status';

export interface PartEnded {
  ending: 'cancelled' | 'completed';
  part: 'day' | 'visit';
}

/** Given when this event would end only one part of the booking's job, so that its button and question must say so. */
export function partEndedBy(event: JobEventKind, { series }: Booking): PartEnded | undefined {
  if (!series || (event !== 'cancelled' && event !== 'completed')) return undefined;
  const leavesTheRest = series.open > 1 || (event === 'cancelled' && series.completed > 0);
  return leavesTheRest ? { ending: event, part: series.place?.unit === 'day' ? 'day' : 'visit' } : undefined;
}
