import { sayMoney } from '@tradesman/contract/rules/money';
import type { Language, Translated } from '@tradesman/contract/text/language';
import { sayWhen } from '../../../time/say-when';
import type { AlertTerms } from '../../notifications/notify';
import { VISIT_TOPICS, type PartyNotification, type Wording } from '../bookings/notify-party';
import type { StoredBooking, StoredProposal } from '../bookings/read-bookings';

const TERMS: Translated<{ time: string; price: string; and: string }> = {
  en: { time: 'a visit', price: 'a price of', and: ' and ' },
  fr: { time: 'un rendez-vous', price: 'un prix de', and: ' et ' },
};

type Outcome = 'proposed' | 'accepted' | 'declined' | 'withdrawn';

/** `change` is "time" or "price", and `terms` gives them in full. */
const OUTCOMES: Record<Outcome, (change: Translated, terms: Translated) => Wording> = {
  proposed: (change, terms) => ({
    en: [
      ({ who }) => `${who} proposed a new ${change.en}`,
      ({ job }) => `Accept or decline ${terms.en} for ${job}.`,
    ],
    fr: [
      ({ who }) => `${who} propose un changement ${change.fr}`,
      ({ job }) => `Acceptez ou refusez ${terms.fr} pour ${job}.`,
    ],
  }),
  accepted: (change, terms) => ({
    en: [
      ({ who }) => `${who} accepted the new ${change.en}`,
      ({ job }) => `You agreed on ${terms.en} for ${job}.`,
    ],
    fr: [
      ({ who }) => `${who} a accepté le changement ${change.fr}`,
      ({ job }) => `Vous avez convenu d’${terms.fr} pour ${job}.`,
    ],
  }),
  declined: (change, terms) => ({
    en: [
      ({ who }) => `${who} declined the new ${change.en}`,
      ({ job }) => `You had proposed ${terms.en}. Nothing changes for ${job}.`,
    ],
    fr: [
      ({ who }) => `${who} a refusé le changement ${change.fr}`,
      ({ job }) => `Vous aviez proposé ${terms.fr}. Rien ne change pour ${job}.`,
    ],
  }),
  withdrawn: (change, terms) => ({
    en: [
      ({ who }) => `${who} withdrew the new ${change.en}`,
      ({ job }) => `They had proposed ${terms.en}. Nothing changes for ${job}.`,
    ],
    fr: [
      ({ who }) => `${who} renonce au changement ${change.fr}`,
      ({ job }) => `Il s’agissait d’${terms.fr}. Rien ne change pour ${job}.`,
    ],
  }),
};

export function proposalNotification(
  outcome: Outcome,
  proposal: StoredProposal,
  booking: StoredBooking,
): PartyNotification {
  const terms = { en: sayTerms(proposal, booking, 'en'), fr: sayTerms(proposal, booking, 'fr') };
  return {
    kind: 'proposal',
    ...(outcome !== 'proposed' && { subkind: outcome === 'accepted' ? 'confirmed' : outcome }),
    ...alertTerms(outcome, proposal),
    wording: OUTCOMES[outcome](sayChange(proposal), terms),
  };
}

export function slotGoneNotification(proposal: StoredProposal): PartyNotification {
  return {
    kind: 'proposal',
    subkind: 'expired',
    ...alertTerms('proposed', proposal),
    supersedes: [topicOf(proposal)],
    wording: {
      en: [
        'The proposed time is no longer free',
        ({ job, when }) => `${job} stays ${when}. You can propose another time.`,
      ],
      fr: [
        'Le créneau proposé n’est plus libre',
        ({ job, when }) => `${job} reste prévue ${when}. Vous pouvez proposer un autre horaire.`,
      ],
    },
  };
}

/** A time and a price can both be open, so news of one must not silence the other. */
export function topicOf({ slotStart }: StoredProposal): string {
  return slotStart ? 'proposed_time' : 'proposed_price';
}

function sayChange({ slotStart, price }: StoredProposal): Translated {
  if (!slotStart) return { en: 'price', fr: 'de prix' };
  return price === null
    ? { en: 'time', fr: 'd’horaire' }
    : { en: 'time and price', fr: 'd’horaire et de prix' };
}

function sayTerms(
  { slotStart, price }: StoredProposal,
  { timezone, currency }: StoredBooking,
  language: Language,
): string {
  const words = TERMS[language];
  return [
    slotStart && `${words.time} ${sayWhen(new Date(slotStart), timezone, language)}`,
    price !== null && `${words.price} ${sayMoney(price, currency)[language]}`,
  ]
    .filter(Boolean)
    .join(words.and);
}

function alertTerms(outcome: Outcome, proposal: StoredProposal): AlertTerms {
  const topic = topicOf(proposal);
  const newStart = proposal.slotStart ? new Date(proposal.slotStart) : null;
  if (outcome === 'proposed') return { alertUntil: newStart, topic };
  if (outcome !== 'accepted' || !newStart) return { supersedes: [topic] };
  return { alertUntil: newStart, topic: 'status', supersedes: [...VISIT_TOPICS, topic] };
}
