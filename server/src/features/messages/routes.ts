import { messagesApi } from '@tradesman/contract/api/messages';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { listMessages } from './list-messages';
import { markMessagesRead } from './mark-messages-read';
import { sendMessage } from './send-message';

export const messages: Feature = {
  routes: [
    route(messagesApi.list, listMessages),
    route(messagesApi.send, sendMessage),
    route(messagesApi.markRead, markMessagesRead),
  ],
  personalData: {
    // Both sides go: the replies name the person and repeat their address.
    messages: {
      ownedBy: ['senderId', 'recipientId'],
      export: ['id', 'bookingId', 'senderId', 'text', 'createdAt'],
    },
  },
};
