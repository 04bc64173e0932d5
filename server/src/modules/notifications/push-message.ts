import type { PushMessage } from '@tradesman/contract/api/notifications';
import { sql } from 'kysely';

/** What devices are sent for notification `n` of user `u`, cut to fit both NOTIFY and Expo's 4,096 bytes. */
export const PUSH_MESSAGE = sql<PushMessage>`json_build_object(
  'title', left(n.title, 160),
  'body', left(n.body, 400),
  'data', json_build_object(
    'bookingId', n.booking_id, 'jobId', n.job_id, 'invoiceId', n.invoice_id, 'notificationId', n.id,
    'kind', n.kind, 'subkind', n.subkind,
    'alertKey', case when u.notifications_on then coalesce(n.once_key, n.id::text) end))`;
