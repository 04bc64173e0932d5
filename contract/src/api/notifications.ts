import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { id, idParam, instantOut } from './fields';
import { pageOf, pageQuery } from './paging';

const NOTIFICATION_KINDS = [
  'new_request',
  'status_change',
  'reminder_24h',
  'reminder_2h',
  'request_reminder',
  'overdue',
  'message',
  'proposal',
  'enquiry',
  'quote',
  'invoice',
  'payment',
  'work_record',
  'due_again',
  'problem',
  'on_my_way',
  'running_late',
  'no_show',
  'review',
  'qualification',
  'calendar',
  'account',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** What happened, for a kind that covers several things. A quote or proposal that is accepted is `confirmed`. */
const NOTIFICATION_SUBKINDS = [
  'confirmed',
  'started',
  'completed',
  'declined',
  'cancelled',
  'expired',
  'withdrawn',
  'disputed',
  'urgent',
  'door_changed',
  'client_left',
] as const;
export type NotificationSubkind = (typeof NOTIFICATION_SUBKINDS)[number];

const subkind = z
  .enum(NOTIFICATION_SUBKINDS)
  .describe('What happened, for a kind that covers several things.');

/** The Android channel that the app creates and the server's pushes name. */
export const ALERT_CHANNEL_ID = 'bookings';

export const pushMessage = z.object({
  title: z.string(),
  body: z.string(),
  data: z.object({
    bookingId: z.string().nullable(),
    jobId: z.string().nullish().describe('Set for what concerns a whole job.'),
    invoiceId: z.string().nullish().describe('Set for what concerns an invoice.'),
    notificationId: z.string().nullable().describe('Null when nothing was added to the inbox.'),
    kind: z.enum(NOTIFICATION_KINDS),
    subkind: subkind.nullish(),
    alertKey: z.string().nullable().describe('A device alerts once for each key. Null asks for no alert.'),
  }),
});
export type PushMessage = z.infer<typeof pushMessage>;

const notification = z.object({
  id: z.string(),
  userId: z.string(),
  bookingId: z.string().nullable(),
  jobId: z.string().nullable().describe('Set for what concerns a whole job.'),
  invoiceId: z.string().nullable().describe('Set for what concerns an invoice.'),
  kind: z.enum(NOTIFICATION_KINDS),
  subkind: subkind.nullable(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: instantOut,
});
export type Notification = z.infer<typeof notification>;

const comingReminder = z.object({ at: instantOut, message: pushMessage });
export type ComingReminder = z.infer<typeof comingReminder>;

export const notificationsApi = {
  list: {
    method: 'GET',
    path: '/notifications',
    summary: 'List your notifications, newest first',
    access: 'signed_in',
    query: pageQuery,
    response: pageOf(notification),
  },
  countUnread: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'Count your unread notifications, up to 100',
    access: 'signed_in',
    response: z.object({ count: z.int() }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark a notification and all earlier ones as read',
    access: 'signed_in',
    openToSuspended: true,
    body: z.object({ upTo: id }),
  },
  stream: {
    method: 'GET',
    path: '/notifications/stream',
    summary: 'Receive your notifications as they happen',
    access: 'signed_in',
    produces: 'text/event-stream',
  },
  acknowledge: {
    method: 'POST',
    path: '/notifications/:id/alerted',
    summary: 'Say that this device raised the alert, so that no push to it or e-mail follows',
    access: 'signed_in',
    openToSuspended: true,
    params: idParam,
  },
  comingReminders: {
    method: 'GET',
    path: '/notifications/reminders',
    summary: 'List the reminders that this device should schedule itself',
    access: 'signed_in',
    response: z.object({ items: z.array(comingReminder) }),
  },
  registerPhone: {
    method: 'PUT',
    path: '/me/push-token',
    summary: 'Register this device for Expo push, or stop with null',
    access: 'signed_in',
    openToSuspended: true,
    body: z.object({
      token: z
        .string()
        .max(200)
        .regex(/^Expo(nent)?PushToken\[[!-~]+\]$/)
        .nullable(),
    }),
  },
} satisfies Endpoints;
