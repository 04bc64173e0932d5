import type { PushMessage } from '@tradesman/contract/api/notifications';

/** The screen that a notification opens. */
export function notificationPath({
  bookingId,
  jobId,
  kind,
}: Pick<PushMessage['data'], 'bookingId' | 'jobId' | 'kind'>): string {
  if (bookingId) return `${kind === 'message' ? '/messages' : '/booking'}/${bookingId}`;
  if (jobId) return `${kind === 'message' ? '/messages' : '/job'}/${jobId}`;
  if (kind === 'calendar') return '/pro/calendars';
  return kind === 'qualification' ? '/pro/qualifications' : '/account';
}
