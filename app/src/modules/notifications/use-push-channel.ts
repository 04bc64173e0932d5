import { useQueryClient } from '@tanstack/react-query';
import type { PushMessage } from '@tradesman/contract/api/notifications';
import { useEffect, useEffectEvent } from 'react';
import { refetch } from '../../data/cached-lists';
import { useAppInFront, useOnline } from '../../data/connection';
import { useAddToInbox } from '../../data/notifications';
import { useAccount, useSession } from '../../data/session';
import { refetchAfterPush } from '../../data/what-changed';
import { useDevice } from '../../device/device';

/** Keeps the channel open while the app is online and in front. Each message refetches what it is about. */
export function usePushChannel(onMessage: (message: PushMessage) => void): void {
  const { createPushChannel, network, serverUrl } = useDevice();
  const { token } = useAccount();
  const { api } = useSession();
  const queries = useQueryClient();
  const online = useOnline();
  const inFront = useAppInFront();
  const addToInbox = useAddToInbox();
  const receive = useEffectEvent((message: PushMessage) => {
    addToInbox(message);
    refetchAfterPush(queries, api, message);
    onMessage(message);
  });

  useEffect(() => {
    if (!online || !inFront) return;
    const channel = createPushChannel({ serverUrl, network, token });
    channel.onGap(() => void refetch(queries));
    channel.onMessage((message) => receive(message));
    return channel.register();
  }, [createPushChannel, inFront, network, online, queries, serverUrl, token]);
}
