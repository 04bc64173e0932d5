import { notificationsApi, type PushMessage } from '@tradesman/contract/api/notifications';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReadIn } from '../../data/refetch-after-push';
import { useAccount, useSession } from '../../data/session';
import { useReadyForOffline } from '../../data/use-ready-for-offline';
import { useDevice } from '../../device/device';
import { showToast } from '../../ui/toast';
import { LocalAlerts } from './local-alerts';
import { notificationPath } from './notification-path';
import { useAlertsWhileClosed } from './use-alerts-while-closed';
import { usePushChannel } from './use-push-channel';

/** Mounted once for each sign-in: it keeps the screens current, raises alerts, and follows a tap on one. */
export function LiveUpdates(): null {
  const { alerts } = useDevice();
  const { api } = useSession();
  const { storage } = useAccount();
  const [localAlerts] = useState(() => new LocalAlerts(alerts, storage, showInApp));

  async function alertTo(message: PushMessage, readIn: ReadIn): Promise<void> {
    const { alertKey, notificationId } = message.data;
    if (!alertKey || readIn === 'chat') return;
    await localAlerts.raise(alertKey, message);
    // Marking it as read stops the server's alerts just as well.
    if (notificationId && !readIn)
      await api(notificationsApi.acknowledge, { params: { id: notificationId } });
  }

  // Unless it is acknowledged, the server follows up by push or e-mail, so a failure here loses nothing.
  usePushChannel((message, readIn) => void alertTo(message, readIn).catch(() => {}));
  useAlertsWhileClosed(localAlerts);
  useReadyForOffline();

  useEffect(() => alerts.onTap(open), [alerts]);
  return null;
}

function open(notification: PushMessage['data']): void {
  router.navigate(notificationPath(notification));
}

function showInApp({ title, data }: PushMessage): void {
  showToast('info', title, { onPress: () => open(data) });
}
