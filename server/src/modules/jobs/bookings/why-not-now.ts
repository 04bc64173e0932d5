import { reportableFrom } from '@tradesman/contract/rules/disagreements';
import { isOpen, type Transition } from '@tradesman/contract/rules/transitions';
import type { Language, Translated } from '@tradesman/contract/text/language';
import { sayWhen } from '../../../time/say-when';
import type { StoredBooking } from './read-bookings';

const TOO_LATE: Translated = {
  en: 'The time allowed for this has passed.',
  fr: 'Le délai pour le faire est écoulé.',
};

/** Names the cause where only the clock keeps all these transitions closed. */
export function whyNotNow(closed: Transition[], booking: StoredBooking, now: Date): Translated | undefined {
  const from = reportableFrom(booking);
  if (now < from && closed.some((each) => each.ask === 'report' && isOpen(each, booking, from))) {
    const when = (language: Language): string => sayWhen(from, booking.timezone, language, now);
    return {
      en: `It is too early to report a missed appointment. You can once its time is over, ${when('en')}.`,
      fr: `Il est trop tôt pour signaler une absence. Ce sera possible à la fin du rendez-vous, ${when('fr')}.`,
    };
  }
  return closed.some((each) => isOpen(each, booking, booking.updatedAt)) ? TOO_LATE : undefined;
}
