import { SECOND } from '@tradesman/contract/rules/durations';
import type { Translated } from '@tradesman/contract/text/language';
import * as z from 'zod';
import type { Mail } from '../../../adapters/mailer';
import type { Context } from '../../../context';
import { removeAlerts, type Alert } from './claim-alerts';

const WORDS: Translated<{ openBooking: string; openInbox: string; unsubscribe: string }> = {
  en: {
    openBooking: 'Open the booking:',
    openInbox: 'Open your inbox:',
    unsubscribe: 'Unsubscribe from alerts:',
  },
  fr: {
    openBooking: 'Ouvrir la réservation :',
    openInbox: 'Ouvrir vos alertes :',
    unsubscribe: 'Se désabonner des alertes :',
  },
};

// A slow mail server must not keep a batch going until its claim lapses. The retry sends the rest.
const TIME_FOR_A_BATCH = 30 * SECOND;

// How nodemailer reports that the mail server works, and turns this one address or mail down.
const refusedMail = z.object({ command: z.literal(['RCPT TO', 'DATA']), responseCode: z.number() });

export async function sendMails({ db, mailer, settings, log }: Context, alerts: Alert[]): Promise<void> {
  let refusedForNow: unknown;
  const timeUp = AbortSignal.timeout(TIME_FOR_A_BATCH);
  for (const alert of alerts) {
    timeUp.throwIfAborted();
    try {
      await mailer.send(toMail(alert, settings.publicUrl));
    } catch (err) {
      const refusal = refusedMail.safeParse(err).data;
      if (!refusal) throw err;
      if (refusal.responseCode < 500) {
        refusedForNow = err;
        continue;
      }
      log.warn({ err }, 'the mail server refused an alert for good');
    }
    await removeAlerts(db, [alert]);
  }
  if (refusedForNow) throw refusedForNow;
}

// Addresses are unverified, so this may reach a stranger: it holds no name and no user's text.
function toMail({ notificationId, email, language, message, plainBody }: Alert, publicUrl: string): Mail {
  const words = WORDS[language];
  const { bookingId } = message.data;
  const link = bookingId
    ? `${words.openBooking}\n${publicUrl}/app/booking/${bookingId}`
    : `${words.openInbox}\n${publicUrl}/app/inbox`;
  const unsubscribeUrl = `${publicUrl}/unsubscribe/${notificationId}`;
  return {
    to: email,
    subject: message.title,
    text: `${plainBody}\n\n${link}\n\n${words.unsubscribe}\n${unsubscribeUrl}\n`,
    unsubscribeUrl,
  };
}
