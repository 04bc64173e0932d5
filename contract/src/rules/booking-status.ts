/** A booking in one of these holds its slot, and is listed under Upcoming. */
export const ACTIVE_STATUSES = ['requested', 'confirmed', 'in_progress'] as const;
const CLOSED_STATUSES = ['completed', 'declined', 'cancelled', 'expired'] as const;
export const BOOKING_STATUSES = [...ACTIVE_STATUSES, ...CLOSED_STATUSES] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export function isActive(status: BookingStatus): boolean {
  return ACTIVE_STATUSES.some((active) => active === status);
}
