import type { Translated } from '@tradesman/contract/text/language';
import type { Mail } from '../../../adapters/mailer';
import type { Alert } from './wanted-alerts';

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

// Addresses are unverified, so this may reach a stranger: it holds no name and no user's text.
export function alertMail(
  { notificationId, email, language, message, plainBody }: Alert,
  publicUrl: string,
): Mail {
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
