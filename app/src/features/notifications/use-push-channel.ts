import { useQueryClient } from '@tanstack/react-query';
import type { PushMessage } from '@tradesman/contract/api/notifications';
import { useEffect, useEffectEvent } from 'react';
import { useAppInFront, useOnline } from '../../data/connection';
import { useAccount } from '../../data/session';
import { useDevice } from '../../device/device';

/** Keeps the channel open while the app is online and in front. A message is only a hint: it sets off a refetch. */
export function usePushChannel(onMessage: (message: PushMessage) => void): void {
  const { createPushChannel, network, serverUrl } = useDevice();
  const { token } = useAccount();
  const queries = useQueryClient();
  const online = useOnline();
  const inFront = useAppInFront();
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
