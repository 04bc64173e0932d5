import { bookingMessagesApi, messagesApi } from '@tradesman/contract/api/messages';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { listMessages } from './list-messages';
import { markMessagesRead } from './mark-messages-read';
import { personalData } from './personal-data';
import { sendMessage } from './send-message';

export const messages: Feature = {
  routes: [
    route(messagesApi.list, (call) => listMessages(call, { jobId: call.params.id })),
    route(messagesApi.send, (call) => sendMessage({ ...call, via: { jobId: call.params.id } })),
    route(messagesApi.markRead, (call) => markMessagesRead(call, { jobId: call.params.id })),
    route(bookingMessagesApi.list, (call) => listMessages(call, { bookingId: call.params.id })),
    route(bookingMessagesApi.send, (call) => sendMessage({ ...call, via: { bookingId: call.params.id } })),
    route(bookingMessagesApi.markRead, async (call) => {
      await markMessagesRead(call, { bookingId: call.params.id });
    }),
  ],
  personalData,
};
