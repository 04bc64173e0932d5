import { LATEST_ARRIVAL } from '@tradesman/contract/rules/enquiries';
import { sayMoney } from '@tradesman/contract/rules/money';
import { zoneNamed } from '../../../time/zone';
import type { Wording } from '../bookings/notify-party';
import type { LoadedJob } from '../load-jobs';
import type { StoredQuote } from './read-quotes';

// Each gives nothing for a quote that lacks what its sentence needs. That is then worded like any other.

export function wordUrgentOffer(quote: StoredQuote, job: LoadedJob): Wording | undefined {
  const { agreedTotal, currency } = quote;
  const rates = job.urgentRates;
  const time = timeOfArrival(quote, job);
  if (!time || !rates || agreedTotal === null) return undefined;
  const [price, rate] = [sayMoney(agreedTotal, currency), sayMoney(rates.hourlyRate, rates.currency)];
  return {
    en: [
      ({ who }) => `${who} can be there by ${time}`,
      () => `The call-out is ${price.en}, then ${rate.en} an hour. Accept to book them.`,
    ],
    fr: [
      ({ who }) => `${who} peut être là à ${time}`,
      () => `Le déplacement coûte ${price.fr}, puis ${rate.fr} de l’heure. Acceptez pour réserver.`,
    ],
  };
}

export function wordUrgentAcceptance(quote: StoredQuote, job: LoadedJob): Wording | undefined {
  const time = timeOfArrival(quote, job);
  if (!time) return undefined;
  return {
    en: [
      ({ who }) => `${who} expects you by ${time}`,
      () => 'Your offer was accepted. Open the job for the address.',
    ],
    fr: [
      ({ who }) => `${who} vous attend à ${time}`,
      () => 'Votre offre est acceptée. Ouvrez l’intervention pour voir l’adresse.',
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
