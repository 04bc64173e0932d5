import { useQueryClient } from '@tanstack/react-query';
import type { PushMessage } from '@tradesman/contract/api/notifications';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { refetch } from '../../data/cached-lists';
import { useAppInFront, useOnline } from '../../data/connection';
import { useAddToInbox } from '../../data/notifications';
import { refetchAfterPush, type ReadIn } from '../../data/refetch-after-push';
import { useAccount, useSession } from '../../data/session';
import { useDevice } from '../../device/device';
import { notificationPath } from './notification-path';

/** Keeps the channel open while the app is online and in front. Each message refetches what it is about. */
export function usePushChannel(onMessage: (message: PushMessage, readIn: ReadIn) => void): void {
  const { createPushChannel, network, serverUrl } = useDevice();
  const { token } = useAccount();
  const { api } = useSession();
  const queries = useQueryClient();
  const online = useOnline();
  const inFront = useAppInFront();
  const addToInbox = useAddToInbox();
  const pathname = usePathname();
  const receive = useEffectEvent((message: PushMessage) => {
    const readIn = readerAt(pathname, message);
    addToInbox(message);
    refetchAfterPush(queries, api, message, readIn);
    onMessage(message, readIn);
  });

  useEffect(() => {
    if (!online || !inFront) return;
    const channel = createPushChannel({ serverUrl, network, token });
    channel.onGap(() => void refetch(queries));
    channel.onMessage((message) => receive(message));
    return channel.register();
  }, [createPushChannel, inFront, network, online, queries, serverUrl, token]);
}

function readerAt(pathname: string, { data }: PushMessage): ReadIn {
  if (data.kind === 'message' && pathname === notificationPath(data)) return 'chat';
  return pathname === '/inbox' ? 'inbox' : undefined;
}
