import * as z from 'zod';
import type { Endpoints } from './endpoint';

export const NOTIFICATION_KINDS = [
  'new_request',
  'status_change',
  'reminder_24h',
  'reminder_2h',
  'request_reminder',
  'message',
  'proposal',
  'on_my_way',
  'running_late',
  'no_show',
  'review',
  'qualification',
  'account',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const pushMessage = z.object({
  title: z.string(),
  body: z.string(),
  data: z.object({
    bookingId: z.string().nullable(),
    notificationId: z.string(),
    kind: z.enum(NOTIFICATION_KINDS),
  }),
});
export type PushMessage = z.infer<typeof pushMessage>;

export const notificationsApi = {
  stream: {
    method: 'GET',
    path: '/notifications/stream',
    summary: 'Receive your notifications as they happen',
    access: 'signed_in',
    produces: 'text/event-stream',
  },
} satisfies Endpoints;
