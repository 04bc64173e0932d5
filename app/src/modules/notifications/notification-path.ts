import type { Notification } from '@tradesman/contract/api/notifications';

/** The screen that a notification opens. */
export function notificationPath({ bookingId, kind }: Pick<Notification, 'bookingId' | 'kind'>): string {
  if (bookingId) return `${kind === 'message' ? '/messages' : '/booking'}/${bookingId}`;
  if (kind === 'calendar') return '/pro/calendars';
  return kind === 'qualification' ? '/pro/qualifications' : '/account';
}
