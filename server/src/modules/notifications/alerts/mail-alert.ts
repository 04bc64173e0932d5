import type { Language, Translated } from '@tradesman/contract/text/language';
import type { Task } from '../../../background/queue';
import { sendMail, type MailWording } from '../send-mail';
import { MAIL_ALERT } from './queue-alerts';
import { readWantedAlerts, type Alert } from './wanted-alerts';

const OPEN: Translated<Record<'booking' | 'job' | 'inbox', string>> = {
  en: { booking: 'Open the booking:', job: 'Open the job:', inbox: 'Open your inbox:' },
  fr: { booking: 'Ouvrir la réservation :', job: 'Ouvrir l’intervention :', inbox: 'Ouvrir vos alertes :' },
};

export const mailAlert: Task<{ notificationId: string }> = {
  name: MAIL_ALERT,
  async run(context, { notificationId }) {
    const { db, clock, settings } = context;
    const [alert] = await readWantedAlerts(db, [notificationId], clock.now());
    if (!alert || alert.alerted) return;
    await sendMail(context, 'alert', { userId: alert.userId }, ({ language }) =>
      wordAlert(alert, language, settings.publicUrl),
    );
    await db.updateTable('notifications').set({ alerted: true }).where('id', '=', notificationId).execute();
  },
};

function wordAlert({ message, plainBody }: Alert, language: Language, publicUrl: string): MailWording {
  const { bookingId, jobId } = message.data;
  const screen = bookingId ? 'booking' : jobId ? 'job' : 'inbox';
  const link = `${OPEN[language][screen]}\n${[publicUrl, 'app', screen, bookingId ?? jobId].filter(Boolean).join('/')}`;
  return { subject: message.title, text: `${plainBody}\n\n${link}`, fullText: `${message.body}\n\n${link}` };
}
