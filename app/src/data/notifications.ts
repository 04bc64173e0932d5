import { useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  notificationsApi,
  type ComingReminder,
  type Notification,
  type PushMessage,
} from '@tradesman/contract/api/notifications';
import { editLists } from './cached-lists';
import { useSession, useUser } from './session';
import {
  KEPT_OFFLINE,
  keyOf,
  SHOWS_OWN_ERRORS,
  usePages,
  useRead,
  useSend,
  type ListOptions,
  type Pages,
  type Sender,
} from './use-endpoint';

const INBOX = { queryKey: keyOf(notificationsApi.list) };

export function useNotifications(options?: ListOptions): Pages<Notification> {
  return usePages(notificationsApi.list, { query: {} }, { ...KEPT_OFFLINE, ...options });
}

export function useUnreadCount(): number {
  return useRead(notificationsApi.countUnread, {}, KEPT_OFFLINE).data?.count ?? 0;
}

export function useComingReminders(enabled: boolean): UseQueryResult<{ items: ComingReminder[] }> {
  return useRead(notificationsApi.comingReminders, {}, { enabled });
}

/** The stream's own words stand in for the server's, until the inbox is next opened online. */
export function useAddToInbox(): (message: PushMessage) => void {
  const client = useQueryClient();
  const { clock } = useSession();
  const userId = useUser().id;
  return ({ title, body, data }) => {
    const { notificationId: id, bookingId, jobId = null, invoiceId = null, kind, subkind = null } = data;
    if (!id) return;
    const added = {
      id,
      userId,
      bookingId,
      jobId,
      invoiceId,
      kind,
      subkind,
      title,
      body,
      read: false,
      createdAt: clock.now().toISOString(),
    };
    editLists<Notification>(client, INBOX, (items, pageIndex) =>
      pageIndex > 0 || items.some((item) => item.id === id) ? items : [added, ...items],
    );
  };
}

/** Nobody asked for it, so its failure is not shown. The next visit tries again. */
export function useMarkInboxRead(): Sender<typeof notificationsApi.markRead> {
  const client = useQueryClient();
  return useSend(notificationsApi.markRead, {
    ...SHOWS_OWN_ERRORS,
    onSuccess(_answer, { body }) {
      let reached = false;
      showAsRead(client, ({ id }) => (reached ||= id === body.upTo));
    },
  });
}

/** `isRead` is asked about each notification, newest first. */
export function showAsRead(client: QueryClient, isRead: (notification: Notification) => boolean): void {
  editLists<Notification>(client, INBOX, (items) =>
    items.map((item) => (isRead(item) ? { ...item, read: true } : item)),
  );
}
