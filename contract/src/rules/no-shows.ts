import { HOUR } from './durations';
import type { TimedBooking } from './transitions';

/** A claim that nobody disputes for this long cancels its booking. */
export const TIME_TO_DISPUTE = 48 * HOUR;

export function canClaimNoShow({ status, slotEnd }: TimedBooking, now: Date): boolean {
  // In progress too, since Start can be tapped from anywhere.
  return (status === 'confirmed' || status === 'in_progress') && now >= new Date(slotEnd);
}
