import type { UseQueryResult } from '@tanstack/react-query';
import {
  notificationsApi,
  type ComingReminder,
  type Notification,
} from '@tradesman/contract/api/notifications';
import { KEPT_OFFLINE, usePages, useRead, type Pages } from './use-endpoint';

export function useNotifications(): Pages<Notification> {
  return usePages(notificationsApi.list, { query: {} }, KEPT_OFFLINE);
}

export function useUnreadCount(): number {
  return useRead(notificationsApi.countUnread, {}, KEPT_OFFLINE).data?.count ?? 0;
}

export function useComingReminders(enabled: boolean): UseQueryResult<{ items: ComingReminder[] }> {
  return useRead(notificationsApi.comingReminders, {}, { enabled });
}
