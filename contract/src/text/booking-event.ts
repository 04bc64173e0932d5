import type { Booking } from '../api/bookings';
import type { BookingStatus } from '../rules/booking-status';
import { directionsUrl } from '../rules/directions';
import type { Role } from '../rules/roles';
import { otherParty } from '../rules/transitions';
import type { CalendarEvent } from './icalendar';
import type { Language, Translated } from './language';

const EVENT_STATUS: Record<BookingStatus, CalendarEvent['status']> = {
  requested: 'TENTATIVE',
  confirmed: 'CONFIRMED',
  in_progress: 'CONFIRMED',
  completed: 'CONFIRMED',
  declined: 'CANCELLED',
  cancelled: 'CANCELLED',
  expired: 'CANCELLED',
};

// Some calendars draw every event alike, whatever its status.
const TITLE_PREFIX: Translated<Partial<Record<BookingStatus, string>>> = {
  en: { requested: 'Requested: ', declined: 'Declined: ', cancelled: 'Cancelled: ', expired: 'Expired: ' },
  fr: { requested: 'Demandée : ', declined: 'Refusée : ', cancelled: 'Annulée : ', expired: 'Expirée : ' },
};

const DIRECTIONS: Translated<string> = { en: 'Directions: ', fr: 'Itinéraire : ' };

/** Calendars are shared and kept by other companies, so door codes and phone numbers stay in the app. */
export function bookingEvent(
  booking: Booking,
  viewer: { role: Role; language: Language },
  serverUrl: string,
): CalendarEvent {
  const { id, status, serviceName, flat, addressLine, area, description } = booking;
  const moves = booking.acceptedProposals.filter((proposal) => proposal.slotStart);
  const prefix = TITLE_PREFIX[viewer.language][status] ?? '';
  const url = `${serverUrl}/app/booking/${id}`;
  // A calendar leads to the location's text, which misses a door that only its pin can find.
  const directions =
    viewer.role === 'tradesperson' &&
    booking.exactPosition &&
    DIRECTIONS[viewer.language] + directionsUrl(booking, 'google');
  return {
    uid: id,
    sequence: booking.statusHistory.length - 1 + moves.length,
    status: EVENT_STATUS[status],
    start: booking.slotStart,
    end: booking.slotEnd,
    revisedAt: booking.updatedAt,
    title: `${prefix}${serviceName} · ${booking[otherParty(viewer.role)].displayName}`,
    location: [flat, addressLine ?? area].filter(Boolean).join(', '),
    notes: [description, directions, url].filter(Boolean).join('\n\n'),
    url,
  };
}
