import type { PartyNotification } from '../bookings/notify-party';
import type { StoredEnquiry } from '../load-jobs';

/** The topics of the alerts that take a job's enquiry or quote to be open. */
const OPEN_TOPICS = ['enquiry', 'quote', 'visit_offer'];

const ENDED = { kind: 'enquiry', supersedes: OPEN_TOPICS } as const;

export function newEnquiryNotification({ urgent, lapsesAt }: StoredEnquiry): PartyNotification {
  return {
    kind: 'enquiry',
    topic: 'enquiry',
    alertUntil: lapsesAt,
    urgent,
    ...(urgent && { subkind: 'urgent' }),
    wording: urgent
      ? {
          en: [({ who }) => `${who} needs urgent help`, () => 'Say when you can be there.'],
          fr: [
            ({ who }) => `${who} a besoin d’un dépannage urgent`,
            () => 'Indiquez quand vous pouvez venir.',
          ],
        }
      : {
          en: [({ who }) => `${who} asked you for a quote`, () => 'Send a price, ask a question or decline.'],
          fr: [
            ({ who }) => `${who} vous demande un devis`,
            () => 'Envoyez un prix, posez une question ou refusez.',
          ],
        },
  };
}

export const STILL_UNANSWERED: PartyNotification = {
  kind: 'enquiry',
  topic: 'enquiry',
  supersedes: ['enquiry'],
  wording: {
    en: [({ who }) => `${who} is waiting for your quote`, () => 'Answer before their enquiry ends.'],
    fr: [({ who }) => `${who} attend votre devis`, () => 'Répondez avant que sa demande n’expire.'],
  },
};

export const DECLINED: PartyNotification = {
  ...ENDED,
  subkind: 'declined',
  wording: {
    en: [({ who }) => `${who} cannot take on your job`, () => 'You can ask someone else.'],
    fr: [({ who }) => `${who} ne peut pas donner suite`, () => 'Vous pouvez faire appel à un autre artisan.'],
  },
};

// The same for a block, a deletion and the choice of someone else, so that it gives none of them away.
export const CLOSED: PartyNotification = {
  ...ENDED,
  subkind: 'withdrawn',
  wording: {
    en: ['Job closed', ({ job }) => `Nothing more is needed for ${job}.`],
    fr: ['Demande close', ({ job }) => `Il n’y a plus rien à faire pour ${job}.`],
  },
};

export const OFFER_CLOSED: PartyNotification = {
  ...CLOSED,
  kind: 'quote',
  wording: {
    en: ['Offer closed', ({ job }) => `What was on offer for ${job} can no longer be accepted.`],
    fr: ['Offre close', ({ job }) => `La proposition faite pour ${job} ne peut plus être acceptée.`],
  },
};

export const LAPSED: PartyNotification = {
  ...ENDED,
  subkind: 'expired',
  wording: {
    en: ['Enquiry ended', ({ who }) => `${who} and you did not agree on a quote in time.`],
    fr: ['Demande expirée', ({ who }) => `${who} et vous n’avez convenu d’aucun devis à temps.`],
  },
};
