import { notificationsApi } from '@tradesman/contract/api/notifications';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { acknowledge } from './alerts/acknowledge';
import { mailAlert } from './alerts/mail-alert';
import { pushAlerts } from './alerts/push-alerts';
import { readReceipts } from './alerts/read-receipts';
import { registerPhone } from './alerts/register-phone';
import { countUnread, listNotifications, markNotificationsRead } from './inbox';
import { openStream } from './open-stream';
import { personalData } from './personal-data';

export const notifications: Feature = {
  routes: [
    route(notificationsApi.list, listNotifications),
    route(notificationsApi.countUnread, countUnread),
    route(notificationsApi.markRead, markNotificationsRead),
    route(notificationsApi.stream, openStream),
    route(notificationsApi.acknowledge, acknowledge),
    route(notificationsApi.registerPhone, registerPhone),
  ],
  tasks: [mailAlert, pushAlerts, readReceipts],
  personalData,
};
