import { reportableFrom } from '@tradesman/contract/rules/disagreements';
import { isOpen, type Transition } from '@tradesman/contract/rules/transitions';
import type { Language, Translated } from '@tradesman/contract/text/language';
import { sayWhen } from '../../../time/say-when';
import type { StoredBooking } from './read-bookings';

const TOO_LATE: Translated = {
  en: 'The time allowed for this has passed.',
  fr: 'Le délai pour le faire est écoulé.',
};
const REVIEWED: Translated = {
  en: 'This cannot be undone, because the customer has reviewed the job.',
  fr: 'Impossible de revenir en arrière : le client a laissé un avis sur l’intervention.',
};
const INVOICED: Translated = {
  en: 'This visit has been invoiced. Cancel the invoice with a credit note first.',
  fr: 'Ce rendez-vous a été facturé. Annulez d’abord la facture par un avoir.',
};

/** Names the cause where only the clock, an invoice or a review keeps all these transitions closed. */
export function whyNotNow(closed: Transition[], booking: StoredBooking, now: Date): Translated | undefined {
  const from = reportableFrom(booking);
  if (now < from && closed.some((each) => each.ask === 'report' && isOpen(each, booking, from))) {
    const when = (language: Language): string => sayWhen(from, booking.timezone, language, now);
    return {
      en: `It is too early to report a missed appointment. You can once its time is over, ${when('en')}.`,
      fr: `Il est trop tôt pour signaler une absence. Ce sera possible à la fin du rendez-vous, ${when('fr')}.`,
    };
  }
  const wouldOpen = (otherwise: Partial<StoredBooking>, at = now): boolean =>
    closed.some((each) => isOpen(each, { ...booking, ...otherwise }, at));
  const untouched = { visitInvoiced: false, reviewed: false };
  if (wouldOpen({ visitInvoiced: false })) return INVOICED;
  if (wouldOpen(untouched)) return REVIEWED;
  return wouldOpen(untouched, booking.updatedAt) ? TOO_LATE : undefined;
}
