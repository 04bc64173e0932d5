import type { Message } from '@tradesman/contract/api/messages';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useOnline } from '../../data/connection';
import { useMarkMessagesRead } from '../../data/messages';
import { useUser } from '../../data/session';

/** Marks the other party's messages as read while their screen is in front. `messages` has the newest first. */
export function useMarkRead(jobId: string, messages: Message[]): void {
  const { mutate: markRead } = useMarkMessagesRead();
  const userId = useUser().id;
  const focused = useIsFocused();
  const online = useOnline();
  const upTo = messages.find(({ read, senderId }) => !read && senderId !== userId)?.id;
  useEffect(() => {
    if (upTo && focused && online) markRead({ params: { id: jobId }, body: { upTo } });
  }, [jobId, focused, markRead, online, upTo]);
}
