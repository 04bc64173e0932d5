import type { PushMessage } from '@tradesman/contract/api/notifications';

type Subject = Pick<PushMessage['data'], 'kind' | 'bookingId' | 'jobId' | 'invoiceId'>;

/** The screen that a notification opens. */
export function notificationPath({ kind, bookingId, jobId, invoiceId }: Subject): string {
  if (invoiceId) return `/invoice/${invoiceId}`;
  // Where a message's alert names only a booking, the job has that same id.
  if (kind === 'message') return `/messages/${jobId ?? bookingId}`;
  if (kind === 'problem') return `/problem/${jobId}`;
  if (kind === 'due_again') return `/again/${bookingId}`;
  if (bookingId) return `/booking/${bookingId}`;
  if (jobId) return `/job/${jobId}`;
  if (kind === 'calendar') return '/pro/calendars';
  return kind === 'qualification' ? '/pro/qualifications' : '/account';
}
