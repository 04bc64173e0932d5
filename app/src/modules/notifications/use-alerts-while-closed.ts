import { notificationsApi } from '@tradesman/contract/api/notifications';
import { useEffect, useEffectEvent } from 'react';
import { useOnline } from '../../data/connection';
import { useComingReminders } from '../../data/notifications';
import { useAccount, useSession } from '../../data/session';
import { useDevice } from '../../device/device';
import type { LocalAlerts } from './local-alerts';
import { useAlertPermission } from './use-alert-permission';

const ASKED_KEY = 'askedForAlerts';

/** On a phone: asks once for the permission, registers for push, and keeps the device's own reminders in step. */
export function useAlertsWhileClosed(localAlerts: LocalAlerts): void {
  const { whileClosed } = useDevice().alerts;
  const { api, clock } = useSession();
  const { storage, user } = useAccount();
  const online = useOnline();
  const { permission, ask } = useAlertPermission();
  const { data: reminders, refetch } = useComingReminders(!!whileClosed);

  const askOnce = useEffectEvent(async () => {
    if (await storage.getItem(ASKED_KEY)) return;
    await storage.setItem(ASKED_KEY, 'yes');
    await ask();
  });
  useEffect(() => {
    if (whileClosed && permission === 'askable' && user.notificationsOn) void askOnce();
  }, [permission, user.notificationsOn, whileClosed]);

  useEffect(() => {
    if (!whileClosed || !permission || !online) return;
    // Without the permission a push would go unseen, so the token is withdrawn and e-mail takes over.
    (permission === 'granted' ? whileClosed.pushToken() : Promise.resolve(null))
      .then((token) => api(notificationsApi.registerPhone, { body: { token } }))
      .then(() => refetch())
      // Tried again at the next start or connection. Until then, alerts come as they did.
      .catch(() => {});
  }, [api, online, permission, refetch, whileClosed]);

  useEffect(() => {
    if (reminders && permission) void localAlerts.schedule(reminders.items, clock.now());
  }, [clock, localAlerts, permission, reminders]);
}
