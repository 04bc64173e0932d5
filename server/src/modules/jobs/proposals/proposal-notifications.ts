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

const OUTCOMES: Record<'proposed' | 'accepted' | 'declined', Translated<[title: string, verb: string]>> = {
  proposed: { en: ['New proposal', 'proposes'], fr: ['Nouvelle proposition', 'propose'] },
  accepted: { en: ['Proposal accepted', 'accepted'], fr: ['Proposition acceptée', 'a accepté'] },
  declined: { en: ['Proposal declined', 'declined'], fr: ['Proposition déclinée', 'a décliné'] },
};

export function proposalNotification(
  outcome: keyof typeof OUTCOMES,
  { slotStart, price }: StoredProposal,
  { timezone, currency }: StoredBooking,
): BookingNotification {
  function terms(language: Language): string {
    const words = TERMS[language];
    return [
      slotStart && `${words.time} ${sayWhen(new Date(slotStart), timezone, language)}`,
      price !== null && `${words.price} ${price.toLocaleString(language, moneyFormat(currency))}`,
    ]
      .filter(Boolean)
      .join(words.and);
  }
  const { en, fr } = OUTCOMES[outcome];
  return {
    kind: 'proposal',
    ...alertTerms(outcome, slotStart ? new Date(slotStart) : null),
    wording: {
      en: [en[0], ({ who, job }) => `${who} ${en[1]} ${terms('en')} for ${job}.`],
      fr: [fr[0], ({ who, job }) => `${who} ${fr[1]} ${terms('fr')} pour ${job}.`],
    },
  };
}

function alertTerms(outcome: keyof typeof OUTCOMES, newStart: Date | null): AlertTerms {
  if (outcome === 'proposed') return { alertUntil: newStart, topic: 'proposal', supersedes: ['proposal'] };
  if (outcome === 'declined' || !newStart) return { supersedes: ['proposal'] };
  return { alertUntil: newStart, topic: 'status', supersedes: [...VISIT_TOPICS, 'proposal'] };
}
