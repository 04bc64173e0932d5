import type { Role } from '@tradesman/contract/rules/roles';
import type { Translated } from '@tradesman/contract/text/language';
import type { BookingNotification } from '../bookings/notify-party';

export const CLAIMED: BookingNotification['wording'] = {
  en: [
    'Missed appointment reported',
    ({ who, job, when }) =>
      `${who} says that you were not there for ${job} ${when}. You have 48 hours to dispute this.`,
  ],
  fr: [
    'Absence signalée',
    ({ who, job, when }) =>
      `${who} signale votre absence à ${job} prévue ${when}. Vous avez 48 heures pour contester.`,
  ],
};

export const WITHDRAWN: BookingNotification['wording'] = {
  en: ['Report withdrawn', ({ who, job, when }) => `${who} no longer says that you missed ${job} ${when}.`],
  fr: [
    'Signalement d’absence retiré',
    ({ who, job, when }) => `${who} ne signale plus votre absence à ${job} prévue ${when}.`,
  ],
};

export const DISPUTED: BookingNotification['wording'] = {
  en: [
    'Report disputed',
    ({ who, job, when }) => `${who} disputes having missed ${job} ${when}. It counts against nobody.`,
  ],
  fr: [
    'Absence contestée',
    ({ who, job, when }) =>
      `${who} conteste son absence à ${job} prévue ${when}. Elle n’est retenue contre personne.`,
  ],
};

/** A booking's `cancelReason`, by the party who was absent. */
export const NO_SHOW_REASON: Record<Role, Translated> = {
  customer: { en: 'The customer did not turn up.', fr: 'Le client était absent.' },
  tradesperson: { en: 'The tradesperson did not turn up.', fr: 'L’artisan n’est pas venu.' },
};
