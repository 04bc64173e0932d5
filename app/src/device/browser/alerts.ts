import type { PushMessage } from '@tradesman/contract/api/notifications';
import type { Alerts } from '../alerts';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'refused' } as const;

const shown = new Set<Notification>();
const tapListeners = new Set<(data: PushMessage['data']) => void>();

/** A closed page can raise nothing, so its alerts and reminders come by e-mail. */
export const browserAlerts: Alerts = {
  // Safari on an iPhone has no Notification at all.
  permission: async () => ('Notification' in window ? PERMISSIONS[Notification.permission] : 'refused'),
  askPermission: () => Notification.requestPermission(),
  whileClosed: null,

  async show(key, { title, body, data }) {
    // With a tag, two open windows raise one alert between them.
    const notification = new Notification(title, { body, tag: key });
    shown.add(notification);
    notification.onclose = (): void => void shown.delete(notification);
    notification.onclick = (): void => {
      window.focus();
      notification.close();
      tapListeners.forEach((listener) => listener(data));
    };
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },

  forget: async () => shown.forEach((notification) => notification.close()),
};
