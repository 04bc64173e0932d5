import * as z from 'zod';
import { fault } from '../text/field-faults';
import type { Endpoints } from './endpoint';
import { id, idParam, instantOut, paragraph, uploadedPhoto } from './fields';
import { pageOf, pageQuery } from './paging';

export const MAX_MESSAGE_PHOTOS = 4;

const message = z.object({
  id: z.string(),
  senderId: z.string(),
  text: z.string().describe('Empty for photos alone.'),
  photoUrls: z.array(z.string()),
  read: z.boolean().describe('By its recipient.'),
  createdAt: instantOut,
});
export type Message = z.infer<typeof message>;

const newMessage = z
  .object({
    text: paragraph(0, 2000).nullish(),
    photoUrls: z.array(uploadedPhoto).max(MAX_MESSAGE_PHOTOS).nullish(),
    id: id.nullish().describe('Chosen by the sender, so that sending again after a lost reply adds nothing.'),
  })
  .refine(
    ({ text, photoUrls }) => text?.trim() || photoUrls?.length,
    fault({ en: 'Write something or add a photo.', fr: 'Écrivez un message ou ajoutez une photo.' }, [
      'text',
    ]),
  );

const messagePage = pageOf(message).extend({ canSend: z.boolean() });
const unread = z.object({ unreadMessages: z.int().describe('How many of the job’s you have yet to read.') });

export const messagesApi = {
  list: {
    method: 'GET',
    path: '/jobs/:id/messages',
    summary: 'List a job’s messages, newest first',
    access: 'signed_in',
    params: idParam,
    query: pageQuery,
    response: messagePage.extend(unread.shape),
  },
  send: {
    method: 'POST',
    path: '/jobs/:id/messages',
    summary: 'Send text, photos or both to the other party of a job',
    access: 'signed_in',
    rateLimit: { max: 120, seconds: 600 },
    params: idParam,
    body: newMessage,
    status: 201,
    response: message,
  },
  markRead: {
    method: 'POST',
    path: '/jobs/:id/messages/read',
    summary: 'Mark a message and all earlier ones as read',
    access: 'signed_in',
    openToSuspended: true,
    params: idParam,
    body: z.object({ upTo: id }),
    response: unread,
  },
} satisfies Endpoints;

/** The same conversation, reached through any of the job's bookings. */
export const bookingMessagesApi = {
  list: {
    ...messagesApi.list,
    path: '/bookings/:id/messages',
    summary: 'List the messages of a booking’s job, newest first',
    response: messagePage,
  },
  send: {
    ...messagesApi.send,
    path: '/bookings/:id/messages',
    summary: 'Send text, photos or both to the other party of a booking',
  },
  markRead: { ...messagesApi.markRead, path: '/bookings/:id/messages/read', response: undefined },
} satisfies Endpoints;
