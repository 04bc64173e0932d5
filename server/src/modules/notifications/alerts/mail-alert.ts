import type { Language, Translated } from '@tradesman/contract/text/language';
import type { Task } from '../../../background/queue';
import { sendMail, type MailWording } from '../send-mail';
import { MAIL_ALERT } from './queue-alerts';
import { readWantedAlerts, type Alert } from './wanted-alerts';

type Screen = 'invoice' | 'again' | 'problem' | 'booking' | 'job' | 'inbox';

const OPEN: Translated<Record<Screen, string>> = {
  en: {
    invoice: 'Open the invoice:',
    again: 'Book it again:',
    problem: 'Open the problem:',
    booking: 'Open the booking:',
    job: 'Open the job:',
    inbox: 'Open your inbox:',
  },
  fr: {
    invoice: 'Ouvrir la facture :',
    again: 'Réserver à nouveau :',
    problem: 'Voir le problème :',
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
  const screen = screenOf(message.data);
  const url = [publicUrl, 'app', screen, invoiceId ?? bookingId ?? jobId].filter(Boolean).join('/');
  const link = `${OPEN[language][screen]}\n${url}`;
  return {
    subject: plainTitle ?? message.title,
    text: `${plainBody}\n\n${link}`,
    fullSubject: message.title,
    fullText: `${message.body}\n\n${link}`,
  };
}

function screenOf({ kind, invoiceId, bookingId, jobId }: Alert['message']['data']): Screen {
  if (invoiceId) return 'invoice';
  if (kind === 'due_again') return 'again';
  if (kind === 'problem') return 'problem';
  return bookingId ? 'booking' : jobId ? 'job' : 'inbox';
}
