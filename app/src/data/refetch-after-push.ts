import type { QueryClient } from '@tanstack/react-query';
import { notificationsApi, type PushMessage } from '@tradesman/contract/api/notifications';
import { readBookingAgain } from './bookings';
import { refetch } from './cached-lists';
import type { Api } from './client';
import { readNewMessages } from './messages';
import { keyOf } from './use-endpoint';
import { readsAlteredBy } from './what-changed';

/** The screen in front, if it shows the news and so marks it as read. That refetches the counts of what is unread. */
export type ReadIn = 'inbox' | 'chat' | undefined;

export function refetchAfterPush(client: QueryClient, api: Api, { data }: PushMessage, readIn: ReadIn): void {
  const { kind, bookingId: id, jobId, invoiceId, notificationId } = data;
  function recountInbox(): void {
    if (notificationId && !readIn) void refetch(client, { queryKey: keyOf(notificationsApi.countUnread) });
  }

  if (kind === 'message' && jobId) {
    void readNewMessages(client, api, jobId);
    return recountInbox();
  }

  const altered = readsAlteredBy(kind);
  if (!altered || !(id ?? invoiceId)) return void refetch(client);
  if (id) void readBookingAgain(client, api, id);
  recountInbox();
  for (const path of altered) {
    const isOfTheBooking = id && path.startsWith('/bookings/:id');
    void refetch(client, { queryKey: isOfTheBooking ? [path, { params: { id } }] : [path] });
  }
}
