import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { id, idParam, instantOut, paragraph } from './fields';
import { pageOf, pageQuery } from './paging';

const message = z.object({
  id: z.string(),
  senderId: z.string(),
  text: z.string(),
  read: z.boolean().describe('By its recipient.'),
  createdAt: instantOut,
});
export type Message = z.infer<typeof message>;

export const messagesApi = {
  list: {
    method: 'GET',
    path: '/bookings/:id/messages',
    summary: 'List a booking’s messages, newest first',
    access: 'signed_in',
    params: idParam,
    query: pageQuery,
    response: pageOf(message).extend({ canSend: z.boolean() }),
  },
  send: {
    method: 'POST',
    path: '/bookings/:id/messages',
    summary: 'Write to the other party of a booking',
    access: 'signed_in',
    rateLimit: { max: 120, seconds: 600 },
    params: idParam,
    body: z.object({
      text: paragraph(1, 2000),
      id: id
        .nullish()
        .describe('Chosen by the sender, so that sending again after a lost reply adds nothing.'),
    }),
    status: 201,
    response: message,
  },
  markRead: {
    method: 'POST',
    path: '/bookings/:id/messages/read',
    summary: 'Mark a message and all earlier ones as read',
    access: 'signed_in',
    openToSuspended: true,
    params: idParam,
    body: z.object({ upTo: id }),
  },
} satisfies Endpoints;
