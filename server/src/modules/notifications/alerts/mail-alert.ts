import type { Language, Translated } from '@tradesman/contract/text/language';
import type { Task } from '../../../background/queue';
import { sendMail, type MailWording } from '../send-mail';
import { MAIL_ALERT } from './queue-alerts';
import { readWantedAlerts, type Alert } from './wanted-alerts';

const WORDS: Translated<{ openBooking: string; openInbox: string }> = {
  en: { openBooking: 'Open the booking:', openInbox: 'Open your inbox:' },
  fr: { openBooking: 'Ouvrir la réservation :', openInbox: 'Ouvrir vos alertes :' },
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
  const words = WORDS[language];
  const { bookingId } = message.data;
  const link = bookingId
    ? `${words.openBooking}\n${publicUrl}/app/booking/${bookingId}`
    : `${words.openInbox}\n${publicUrl}/app/inbox`;
  return { subject: message.title, text: `${plainBody}\n\n${link}`, fullText: `${message.body}\n\n${link}` };
}
