import { LATEST_ARRIVAL } from '@tradesman/contract/rules/enquiries';
import { moneyFormat } from '@tradesman/contract/rules/money';
import type { Language } from '@tradesman/contract/text/language';
import { zoneNamed } from '../../../time/zone';
import type { BookingNotification } from '../bookings/notify-party';
import type { LoadedJob } from '../load-jobs';
import type { StoredQuote } from './read-quotes';

// Each gives nothing for a quote that lacks what its sentence needs. That is then worded like any other.
type Wording = BookingNotification['wording'] | undefined;

export function wordUrgentOffer(quote: StoredQuote, job: LoadedJob): Wording {
  const { agreedTotal, currency } = quote;
  const rates = job.urgentRates;
  const time = timeOfArrival(quote, job);
  if (!time || !rates || agreedTotal === null) return undefined;
  const price = (language: Language): string => agreedTotal.toLocaleString(language, moneyFormat(currency));
  const rate = (language: Language): string =>
    rates.hourlyRate.toLocaleString(language, moneyFormat(rates.currency));
  return {
    en: [
      'Someone can come',
      ({ who }) => `${who} can be there by ${time}, for ${price('en')} and then ${rate('en')} an hour.`,
    ],
    fr: [
      'Un artisan peut venir',
      ({ who }) => `${who} peut être là à ${time}, pour ${price('fr')} puis ${rate('fr')} de l’heure.`,
    ],
  };
}

export function wordUrgentAcceptance(quote: StoredQuote, job: LoadedJob): Wording {
  const time = timeOfArrival(quote, job);
  if (!time) return undefined;
  return {
    en: ['Urgent call accepted', ({ who }) => `${who} expects you by ${time}. Open the job for the address.`],
    fr: [
      'Dépannage accepté',
      ({ who }) => `${who} vous attend à ${time}. Ouvrez l’intervention pour voir l’adresse.`,
    ],
  };
}

/** Only if it is so soon that the time alone cannot be mistaken. */
function timeOfArrival(
  { visits: [visit], createdAt }: StoredQuote,
  { timezone }: LoadedJob,
): string | undefined {
  if (!visit || Date.parse(visit.start) - createdAt.getTime() > LATEST_ARRIVAL) return undefined;
  return zoneNamed(timezone).localTime(Date.parse(visit.start)).slice(11, 16);
}
