import type { PushMessage } from '@tradesman/contract/api/notifications';

/** The screen that a notification opens. */
export function notificationPath({
  bookingId,
  jobId,
  kind,
}: Pick<PushMessage['data'], 'bookingId' | 'jobId' | 'kind'>): string {
  // An alert from before jobs had ids of their own names only the booking, whose id its job then took.
  if (kind === 'message') return `/messages/${jobId ?? bookingId}`;
  if (bookingId) return `/booking/${bookingId}`;
  if (jobId) return `/job/${jobId}`;
  if (kind === 'calendar') return '/pro/calendars';
  return kind === 'qualification' ? '/pro/qualifications' : '/account';
}
