import { isUrgentCall } from '@tradesman/contract/rules/enquiries';
import { sayMoney } from '@tradesman/contract/rules/money';
import { totalsOf } from '@tradesman/contract/rules/totals';
import type { Language, Translated } from '@tradesman/contract/text/language';
import { sayWhen } from '../../../time/say-when';
import { followedBy, type PartyNotification, type Wording } from '../bookings/notify-party';
import type { LoadedJob } from '../load-jobs';
import { leavesDatesToAgree } from './accept-quote';
import type { StoredQuote } from './read-quotes';
import { wordUrgentAcceptance, wordUrgentOffer } from './urgent-notifications';

export type QuoteAnswer = 'accepted' | 'declined' | 'withdrawn';

/** `offer` is "quote" or "offer", and `terms` gives its price and visits. */
type Words = (offer: Translated, terms: Translated) => Wording;

const NEW: Words = (offer, terms) => ({
  en: [
    ({ who }) => `${who} sent you their ${offer.en}`,
    () => `It is for ${terms.en}. Accept or decline it.`,
  ],
  fr: [
    ({ who }) => `${who} vous a envoyé son ${offer.fr}`,
    () => `La proposition porte sur ${terms.fr}. Acceptez-la ou refusez-la.`,
  ],
});
const ENDING_SOON: Words = (offer, terms) => ({
  en: [
    ({ who }) => `${who} is waiting for your answer`,
    () => `Their ${offer.en} is for ${terms.en}. Answer before it expires.`,
  ],
  fr: [
    ({ who }) => `${who} attend votre réponse`,
    () => `Son ${offer.fr} porte sur ${terms.fr}. Répondez avant son expiration.`,
  ],
});
const ANSWERED: Record<QuoteAnswer, Words> = {
  accepted: (offer, terms) => ({
    en: [({ who }) => `${who} accepted your ${offer.en}`, () => `You agreed on ${terms.en}.`],
    fr: [({ who }) => `${who} a accepté votre ${offer.fr}`, () => `Votre accord porte sur ${terms.fr}.`],
  }),
  declined: (offer, terms) => ({
    en: [({ who }) => `${who} declined your ${offer.en}`, () => `It was for ${terms.en}.`],
    fr: [({ who }) => `${who} a refusé votre ${offer.fr}`, () => `Vous aviez proposé ${terms.fr}.`],
  }),
  withdrawn: (offer, terms) => ({
    en: [({ who }) => `${who} withdrew their ${offer.en}`, () => `It was for ${terms.en}.`],
    fr: [({ who }) => `${who} a retiré son ${offer.fr}`, () => `La proposition portait sur ${terms.fr}.`],
  }),
};

const OFFER_DATES: Translated = { en: 'Now offer dates for the work.', fr: 'Proposez maintenant des dates.' };

const TERMS: Translated<{ with: string; visits: (count: number, when: string) => string }> = {
  en: {
    with: ', with ',
    visits: (count, when) => (count === 1 ? `a visit ${when}` : `${count} visits, the first ${when}`),
  },
  fr: {
    with: ', avec ',
    visits: (count, when) =>
      count === 1 ? `un rendez-vous ${when}` : `${count} rendez-vous, le premier ${when}`,
  },
};

export function newQuoteNotification(quote: StoredQuote, job: LoadedJob): PartyNotification {
  const urgent = isUrgentCall(job);
  return {
    ...whileOpen(quote),
    urgent,
    ...(urgent && { subkind: 'urgent' }),
    wording: (urgent && wordUrgentOffer(quote, job)) || word(NEW, quote, job),
  };
}

export function endingSoonNotification(quote: StoredQuote, job: LoadedJob): PartyNotification {
  return { ...whileOpen(quote), wording: word(ENDING_SOON, quote, job) };
}

export function answerNotification(
  answer: QuoteAnswer,
  quote: StoredQuote,
  job: LoadedJob,
): PartyNotification {
  const urgent = isUrgentCall(job) && answer === 'accepted';
  const wording = (urgent && wordUrgentAcceptance(quote, job)) || word(ANSWERED[answer], quote, job);
  const needsDates = answer === 'accepted' && leavesDatesToAgree(job, quote);
  return {
    kind: 'quote',
    subkind: answer === 'accepted' ? 'confirmed' : answer,
    supersedes: [topicOf(quote)],
    urgent,
    wording: followedBy(wording, needsDates && OFFER_DATES),
  };
}

export const NEW_DATES_ASKED: PartyNotification = {
  kind: 'quote',
  topic: 'enquiry',
  wording: {
    en: [({ who }) => `${who} asked for other dates`, ({ job }) => `Offer new ones for ${job}.`],
    fr: [({ who }) => `${who} demande d’autres dates`, ({ job }) => `Proposez-en de nouvelles pour ${job}.`],
  },
};

function whileOpen(quote: StoredQuote): Omit<PartyNotification, 'wording'> {
  const topic = topicOf(quote);
  return { kind: 'quote', topic, supersedes: ['enquiry', topic], alertUntil: quote.expiresAt };
}

const topicOf = ({ lines }: StoredQuote): string => (lines.length > 0 ? 'quote' : 'visit_offer');

function word(words: Words, quote: StoredQuote, job: LoadedJob): Wording {
  const offer = quote.lines.length > 0 ? { en: 'quote', fr: 'devis' } : { en: 'offer', fr: 'offre' };
  return words(offer, { en: sayTerms(quote, job, 'en'), fr: sayTerms(quote, job, 'fr') });
}

function sayTerms(quote: StoredQuote, { timezone }: LoadedJob, language: Language): string {
  const { lines, visits, currency } = quote;
  const words = TERMS[language];
  return [
    lines.length > 0 && sayMoney(totalsOf(quote).total, currency)[language],
    visits[0] && words.visits(visits.length, sayWhen(new Date(visits[0].start), timezone, language)),
  ]
    .filter(Boolean)
    .join(words.with);
}
