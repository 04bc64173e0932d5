import { messagesApi } from '@tradesman/contract/api/messages';
import { rowsInPages } from '../../db/in-pages';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { firstBookingOf } from '../jobs/bookings/read-bookings';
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
      export(db, userId) {
        const all = db
          .selectFrom('messages')
          .select(['id', 'senderId', 'text', 'createdAt'])
          .select((eb) => firstBookingOf(eb.ref('messages.jobId')).as('bookingId'));
        return rowsInPages([all.where('senderId', '=', userId), all.where('recipientId', '=', userId)]);
      },
    },
  },
};
