import type { Notification } from '@tradesman/contract/api/notifications';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useOnline } from '../../data/connection';
import { useMarkInboxRead } from '../../data/notifications';

/** Marks what the inbox shows as read. It gives the ids of those that were not, so they stand out for this visit. */
export function useReadOnSight(notifications: Notification[]): ReadonlySet<string> {
  const { mutate: markRead } = useMarkInboxRead();
  const focused = useIsFocused();
  const online = useOnline();
  const [newIds, setNewIds] = useState(new Set<string>());

  const unreadIds = notifications.filter(({ read }) => !read).map(({ id }) => id);
  if (focused && unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));
  if (!focused && newIds.size > 0) setNewIds(new Set());

  const [upTo] = unreadIds;
  useEffect(() => {
    if (upTo && focused && online) markRead({ body: { upTo } });
  }, [focused, markRead, online, upTo]);
  return newIds;
}
