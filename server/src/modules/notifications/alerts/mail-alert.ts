import type { Language, Translated } from '@tradesman/contract/text/language';
import type { Task } from '../../../background/queue';
import { sendMail, type MailWording } from '../send-mail';
import { MAIL_ALERT } from './queue-alerts';
import { readWantedAlerts, type Alert } from './wanted-alerts';

const OPEN: Translated<Record<'invoice' | 'booking' | 'job' | 'inbox', string>> = {
  en: {
    invoice: 'Open the invoice:',
    booking: 'Open the booking:',
    job: 'Open the job:',
    inbox: 'Open your inbox:',
  },
  fr: {
    invoice: 'Ouvrir la facture :',
    booking: 'Ouvrir la réservation :',
    job: 'Ouvrir l’intervention :',
    inbox: 'Ouvrir vos alertes :',
  },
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

function wordAlert(
  { message, plainTitle, plainBody }: Alert,
  language: Language,
  publicUrl: string,
): MailWording {
  const { invoiceId, bookingId, jobId } = message.data;
  const screen = invoiceId ? 'invoice' : bookingId ? 'booking' : jobId ? 'job' : 'inbox';
  const url = [publicUrl, 'app', screen, invoiceId ?? bookingId ?? jobId].filter(Boolean).join('/');
  const link = `${OPEN[language][screen]}\n${url}`;
  return {
    subject: plainTitle ?? message.title,
    text: `${plainBody}\n\n${link}`,
    fullSubject: message.title,
    fullText: `${message.body}\n\n${link}`,
  };
}
