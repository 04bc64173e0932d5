import type { BookingNotification } from '../bookings/notify-party';
import type { StoredEnquiry } from '../load-jobs';

/** The topics of the alerts that take a job's enquiry or quote to be open. */
export const OPEN_TOPICS = ['enquiry', 'quote', 'visit_offer'];

const ENDED = { kind: 'enquiry', supersedes: OPEN_TOPICS } as const;

export function newEnquiryNotification({ urgent, lapsesAt }: StoredEnquiry): BookingNotification {
  return {
    kind: 'enquiry',
    topic: 'enquiry',
    alertUntil: lapsesAt,
    urgent,
    wording: urgent
      ? {
          en: ['Urgent call', ({ who }) => `${who} needs help now. Say when you can be there.`],
          fr: [
            'Appel urgent',
            ({ who }) => `${who} a besoin d’aide tout de suite. Indiquez quand vous pouvez venir.`,
          ],
        }
      : {
          en: ['New enquiry', ({ who }) => `${who} asks you to quote for a job.`],
          fr: ['Nouvelle demande de devis', ({ who }) => `${who} vous demande un devis.`],
        },
  };
}

export const STILL_UNANSWERED: BookingNotification = {
  kind: 'enquiry',
  topic: 'enquiry',
  supersedes: ['enquiry'],
  wording: {
    en: [
      'Enquiry still waiting',
      ({ who }) => `${who} is waiting for your answer. Quote, ask a question or decline.`,
    ],
    fr: [
      'Demande de devis en attente',
      ({ who }) => `${who} attend votre réponse. Envoyez un devis, posez une question ou refusez.`,
    ],
  },
};

export const DECLINED: BookingNotification = {
  ...ENDED,
  wording: {
    en: ['Enquiry declined', ({ who }) => `${who} cannot take on your job.`],
    fr: ['Demande refusée', ({ who }) => `${who} ne peut pas se charger de votre demande.`],
  },
};

// The same for a block, a deletion and the choice of someone else, so that it gives none of them away.
export const CLOSED: BookingNotification = {
  ...ENDED,
  wording: {
    en: ['Job closed', ({ job }) => `Nothing more is needed for ${job}: it has been closed.`],
    fr: ['Demande close', ({ job }) => `Il n’y a plus rien à faire pour ${job} : la demande est close.`],
  },
};

export const LAPSED: BookingNotification = {
  ...ENDED,
  wording: {
    en: ['Enquiry ended', ({ who }) => `${who} and you agreed no quote in time, so the enquiry has ended.`],
    fr: [
      'Demande expirée',
      ({ who }) => `${who} et vous n’avez convenu d’aucun devis à temps : la demande a expiré.`,
    ],
  },
};
