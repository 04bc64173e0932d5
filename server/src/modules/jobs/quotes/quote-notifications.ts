import { isUrgentCall } from '@tradesman/contract/rules/enquiries';
import { moneyFormat } from '@tradesman/contract/rules/money';
import { totalsOf } from '@tradesman/contract/rules/totals';
import type { Language, Translated } from '@tradesman/contract/text/language';
import { sayWhen } from '../../../time/say-when';
import type { BookingNotification } from '../bookings/notify-party';
import type { LoadedJob } from '../load-jobs';
import type { StoredQuote } from './read-quotes';
import { wordUrgentAcceptance, wordUrgentOffer } from './urgent-notifications';

export type QuoteAnswer = 'accepted' | 'declined' | 'withdrawn';

/** The title for a quote, the title for an offer of visits alone, and a sentence around its terms. */
type Words = Translated<[string, string, (who: string, terms: string) => string]>;

const NEW: Words = {
  en: ['New quote', 'Visit offered', (who, terms) => `${who} offers ${terms}.`],
  fr: ['Nouveau devis', 'Rendez-vous proposé', (who, terms) => `${who} propose ${terms}.`],
};
const ENDING_SOON: Words = {
  en: [
    'Quote still waiting',
    'Offer still waiting',
    (who, terms) => `${who} still offers ${terms}. Answer before it expires.`,
  ],
  fr: [
    'Devis en attente',
    'Proposition en attente',
    (who, terms) => `${who} propose toujours ${terms}. Répondez avant son expiration.`,
  ],
};
const ANSWERED: Record<QuoteAnswer, Words> = {
  accepted: {
    en: ['Quote accepted', 'Visit accepted', (who, terms) => `${who} accepted ${terms}.`],
    fr: ['Devis accepté', 'Rendez-vous accepté', (who, terms) => `${who} a accepté ${terms}.`],
  },
  declined: {
    en: ['Quote declined', 'Visit declined', (who, terms) => `${who} declined ${terms}.`],
    fr: ['Devis refusé', 'Rendez-vous refusé', (who, terms) => `${who} a refusé ${terms}.`],
  },
  withdrawn: {
    en: ['Quote withdrawn', 'Offer withdrawn', (who, terms) => `${who} no longer offers ${terms}.`],
    fr: ['Devis retiré', 'Proposition retirée', (who, terms) => `${who} renonce à proposer ${terms}.`],
  },
};

const TERMS: Translated<{ price: string; with: string; visits: (count: number, when: string) => string }> = {
  en: {
    price: 'a quote of',
    with: ', with ',
    visits: (count, when) => (count === 1 ? `a visit ${when}` : `${count} visits, the first ${when}`),
  },
  fr: {
    price: 'un devis de',
    with: ', avec ',
    visits: (count, when) =>
      count === 1 ? `un rendez-vous ${when}` : `${count} rendez-vous, le premier ${when}`,
  },
};

export function newQuoteNotification(quote: StoredQuote, job: LoadedJob): BookingNotification {
  const urgent = isUrgentCall(job);
  return {
    ...whileOpen(quote),
    urgent,
    wording: (urgent && wordUrgentOffer(quote, job)) || word(NEW, quote, job),
  };
}

export function endingSoonNotification(quote: StoredQuote, job: LoadedJob): BookingNotification {
  return { ...whileOpen(quote), wording: word(ENDING_SOON, quote, job) };
}

export function answerNotification(
  answer: QuoteAnswer,
  quote: StoredQuote,
  job: LoadedJob,
): BookingNotification {
  const urgent = isUrgentCall(job) && answer === 'accepted';
  const wording = (urgent && wordUrgentAcceptance(quote, job)) || word(ANSWERED[answer], quote, job);
  return { kind: 'quote', supersedes: [topicOf(quote)], urgent, wording };
}

export const NEW_DATES_ASKED: BookingNotification = {
  kind: 'quote',
  topic: 'enquiry',
  wording: {
    en: ['New dates wanted', ({ who, job }) => `${who} asks for other dates for ${job}.`],
    fr: ['Autres dates demandées', ({ who, job }) => `${who} demande d’autres dates pour ${job}.`],
  },
};

function whileOpen(quote: StoredQuote): Omit<BookingNotification, 'wording'> {
  const topic = topicOf(quote);
  return { kind: 'quote', topic, supersedes: ['enquiry', topic], alertUntil: quote.expiresAt };
}

const topicOf = ({ lines }: StoredQuote): string => (lines.length > 0 ? 'quote' : 'visit_offer');

function word(words: Words, quote: StoredQuote, job: LoadedJob): BookingNotification['wording'] {
  const inLanguage = (language: Language): BookingNotification['wording'][Language] => {
    const [ofQuote, ofVisits, say] = words[language];
    return [
      quote.lines.length > 0 ? ofQuote : ofVisits,
      ({ who }) => say(who, sayTerms(quote, job, language)),
    ];
  };
  return { en: inLanguage('en'), fr: inLanguage('fr') };
}

function sayTerms(quote: StoredQuote, { timezone }: LoadedJob, language: Language): string {
  const { lines, visits, currency } = quote;
  const words = TERMS[language];
  return [
    lines.length > 0 &&
      `${words.price} ${totalsOf(quote).total.toLocaleString(language, moneyFormat(currency))}`,
    visits[0] && words.visits(visits.length, sayWhen(new Date(visits[0].start), timezone, language)),
  ]
    .filter(Boolean)
    .join(words.with);
}
