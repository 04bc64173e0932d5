import type { Task } from '../../../jobs/queue';
import { alertMail } from './mail-wording';
import { MAIL_ALERT } from './queue-alerts';
import { readWantedAlerts } from './wanted-alerts';

export const mailAlert: Task<{ notificationId: string }> = {
  name: MAIL_ALERT,
  async run({ db, clock, mailer, settings }, { notificationId }) {
    const [alert] = await readWantedAlerts(db, [notificationId], clock.now());
    if (!alert || alert.alerted) return;
    await mailer.send(alertMail(alert, settings.publicUrl));
    await db.updateTable('notifications').set({ alerted: true }).where('id', '=', notificationId).execute();
  },
};
