import { moneyFormat } from '@tradesman/contract/rules/money';
import type { Language, Translated } from '@tradesman/contract/text/language';
import { sayWhen } from '../../../time/say-when';
import type { AlertTerms } from '../../notifications/notify';
import { VISIT_TOPICS, type BookingNotification } from '../bookings/notify-party';
import type { StoredBooking, StoredProposal } from '../bookings/read-bookings';

const TERMS: Translated<{ time: string; price: string; and: string }> = {
  en: { time: 'a visit', price: 'a price of', and: ' and ' },
  fr: { time: 'un rendez-vous', price: 'un prix de', and: ' et ' },
};

type Outcome = 'proposed' | 'accepted' | 'declined' | 'withdrawn';

const OUTCOMES: Record<Outcome, Translated<[title: string, verb: string]>> = {
  proposed: { en: ['New proposal', 'proposes'], fr: ['Nouvelle proposition', 'propose'] },
  accepted: { en: ['Proposal accepted', 'accepted'], fr: ['Proposition acceptée', 'a accepté'] },
  declined: { en: ['Proposal declined', 'declined'], fr: ['Proposition déclinée', 'a décliné'] },
  withdrawn: {
    en: ['Proposal withdrawn', 'no longer proposes'],
    fr: ['Proposition retirée', 'renonce à proposer'],
  },
};

export function proposalNotification(
  outcome: Outcome,
  proposal: StoredProposal,
  booking: StoredBooking,
): BookingNotification {
  const { en, fr } = OUTCOMES[outcome];
  return {
    kind: 'proposal',
    ...alertTerms(outcome, proposal),
    wording: {
      en: [en[0], ({ who, job }) => `${who} ${en[1]} ${sayTerms(proposal, booking, 'en')} for ${job}.`],
      fr: [fr[0], ({ who, job }) => `${who} ${fr[1]} ${sayTerms(proposal, booking, 'fr')} pour ${job}.`],
    },
  };
}

export function slotGoneNotification(proposal: StoredProposal, booking: StoredBooking): BookingNotification {
  return {
    kind: 'proposal',
    ...alertTerms('proposed', proposal),
    supersedes: [topicOf(proposal)],
    wording: {
      en: [
        'Proposed time no longer free',
        ({ job, when }) =>
          `The proposal of ${sayTerms(proposal, booking, 'en')} has ended, as that time is no longer free. The booking for ${job} stays ${when}.`,
      ],
      fr: [
        'Le créneau proposé n’est plus libre',
        ({ job, when }) =>
          `La proposition d’${sayTerms(proposal, booking, 'fr')} ne tient plus, car ce créneau n’est plus libre. La réservation de ${job} reste prévue ${when}.`,
      ],
    },
  };
}

/** A time and a price can both be open, so news of one must not silence the other. */
export function topicOf({ slotStart }: StoredProposal): string {
  return slotStart ? 'proposed_time' : 'proposed_price';
}

function sayTerms(
  { slotStart, price }: StoredProposal,
  { timezone, currency }: StoredBooking,
  language: Language,
): string {
  const words = TERMS[language];
  return [
    slotStart && `${words.time} ${sayWhen(new Date(slotStart), timezone, language)}`,
    price !== null && `${words.price} ${price.toLocaleString(language, moneyFormat(currency))}`,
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
