import { focusManager, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  notificationsApi,
  type ComingReminder,
  type Notification,
  type PushMessage,
} from '@tradesman/contract/api/notifications';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { AlertPermission } from '../device/alerts';
import { useDevice } from '../device/device';
import { useOnline } from './connection';
import { useAccount } from './session';
import {
  KEPT_OFFLINE,
  SHOWS_OWN_ERRORS,
  usePages,
  useRead,
  useSend,
  type Pages,
  type Sender,
} from './use-endpoint';

export function useNotifications(): Pages<Notification> {
  return usePages(notificationsApi.list, { query: {} }, KEPT_OFFLINE);
}

export function useUnreadCount(): number {
  return useRead(notificationsApi.countUnread, {}, KEPT_OFFLINE).data?.count ?? 0;
}

/** Nobody asked for it, so its failure is not shown. The next visit tries again. */
export function useMarkNotificationsRead(): Sender<typeof notificationsApi.markRead> {
  return useSend(notificationsApi.markRead, SHOWS_OWN_ERRORS);
}

export function useComingReminders(enabled: boolean): UseQueryResult<{ items: ComingReminder[] }> {
  return useRead(notificationsApi.comingReminders, {}, { enabled });
}

/** Read again on each return to the app, since it can be changed in the system's settings. */
export function useAlertPermission(): {
  permission: AlertPermission | undefined;
  ask: () => Promise<unknown>;
} {
  const { alerts } = useDevice();
  const { data, refetch } = useQuery({
    queryKey: ['alert permission'],
    queryFn: alerts.permission,
    networkMode: 'always',
  });
  return { permission: data, ask: () => alerts.askPermission().then(() => refetch()) };
}

const watchFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** Keeps the channel open while the app is online and in front. A message is only a hint: it sets off a refetch. */
export function usePushChannel(onMessage: (message: PushMessage) => void): void {
  const { createPushChannel, network, serverUrl } = useDevice();
  const { token } = useAccount();
  const queries = useQueryClient();
  const online = useOnline();
  const inFront = useSyncExternalStore(watchFocus, () => focusManager.isFocused());
  const report = useEffectEvent(onMessage);

  useEffect(() => {
    if (!online || !inFront) return;
    const refetch = (): void => void queries.invalidateQueries();
    const channel = createPushChannel({ serverUrl, network, token });
    channel.onGap(refetch);
    channel.onMessage((message) => {
      refetch();
      report(message);
    });
    return channel.register();
  }, [createPushChannel, inFront, network, online, queries, serverUrl, token]);
}
