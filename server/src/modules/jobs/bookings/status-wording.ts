import type { JobEventKind, OwnJobEvent } from '@tradesman/contract/rules/booking-status';
import type { Translated } from '@tradesman/contract/text/language';
import type { Wording } from './notify-party';

// An own job has nobody to tell.
export type Told = Exclude<JobEventKind, OwnJobEvent>;

/** Some events read differently for one party, or for one visit of several. */
export type Occasion =
  | Told
  | 'slot_lost'
  | 'left_unanswered'
  | 'looked'
  | 'visit_completed'
  | 'visit_cancelled';

const REPORTED: Wording = {
  en: [
    ({ who }) => `${who} says you were not there`,
    ({ job, when }) => `${job} ${when} is cancelled. If you were there, say so within 48 hours.`,
  ],
  fr: [
    ({ who }) => `${who} signale votre absence`,
    ({ job, when }) => `${job} prévue ${when} est annulée. Si vous étiez là, indiquez-le sous 48 heures.`,
  ],
};

export const STATUS_WORDING: Record<Occasion, Wording> = {
  requested: {
    en: [({ who }) => `${who} sent you a request`, ({ job, when }) => `Confirm or decline ${job} ${when}.`],
    fr: [
      ({ who }) => `${who} vous a envoyé une demande`,
      ({ job, when }) => `Confirmez ou refusez ${job} prévue ${when}.`,
    ],
  },
  confirmed: {
    en: [({ who }) => `${who} confirmed your booking`, ({ job, when }) => `Expect them ${when} for ${job}.`],
    fr: [
      ({ who }) => `${who} a confirmé votre réservation`,
      ({ job, when }) => `Rendez-vous ${when} pour ${job}.`,
    ],
  },
  confirmed_at_once: {
    en: [({ who }) => `${who} booked you`, ({ job, when }) => `${job} ${when} was confirmed automatically.`],
    fr: [
      ({ who }) => `${who} a pris rendez-vous`,
      ({ job, when }) => `${job} prévue ${when} a été confirmée automatiquement.`,
    ],
  },
  proposal_accepted: {
    en: [({ who }) => `${who} accepted the new time`, ({ job, when }) => `${job} ${when} is confirmed.`],
    fr: [
      ({ who }) => `${who} a accepté le nouvel horaire`,
      ({ job, when }) => `${job} est confirmée pour ${when}.`,
    ],
  },
  started: {
    en: [({ who }) => `${who} started work`, ({ job }) => `Open ${job} to follow its progress.`],
    fr: [
      ({ who }) => `${who} a commencé le travail`,
      ({ job }) => `Ouvrez ${job} pour suivre son avancement.`,
    ],
  },
  completed: {
    en: [({ who }) => `${who} finished the work`, ({ job }) => `${job} is done.`],
    fr: [({ who }) => `${who} a fini le travail`, ({ job }) => `${job} est terminée.`],
  },
  looked: {
    en: [({ who }) => `${who} came to take a look`, () => 'We will tell you if they send a quote.'],
    fr: [({ who }) => `${who} a fait sa visite`, () => 'Nous vous préviendrons si un devis vous est envoyé.'],
  },
  visit_completed: {
    en: [({ who }) => `${who} finished this visit`, ({ job }) => `Open ${job} to see the next one.`],
    fr: [({ who }) => `${who} a terminé ce rendez-vous`, ({ job }) => `Ouvrez ${job} pour voir le suivant.`],
  },
  declined: {
    en: [({ who }) => `${who} declined your request`, ({ job, when }) => `They cannot take ${job} ${when}.`],
    fr: [({ who }) => `${who} a refusé votre demande`, ({ job, when }) => `${job} n’aura pas lieu ${when}.`],
  },
  cancelled: {
    en: [({ who }) => `${who} cancelled the booking`, ({ job, when }) => `${job} ${when} is off.`],
    fr: [({ who }) => `${who} a annulé la réservation`, ({ job, when }) => `${job} n’aura pas lieu ${when}.`],
  },
  visit_cancelled: {
    en: [
      ({ who }) => `${who} cancelled one visit`,
      ({ job, when }) => `The visit ${when} is off, but the rest of ${job} stands.`,
    ],
    fr: [
      ({ who }) => `${who} a annulé un rendez-vous`,
      ({ job, when }) => `Celui prévu ${when} n’aura pas lieu, mais le reste de ${job} est maintenu.`,
    ],
  },
  // It names nobody and no cause, so it gives away no block or suspension.
  called_off: {
    en: ['Booking cancelled', ({ job, when }) => `${job} ${when} is off.`],
    fr: ['Réservation annulée', ({ job, when }) => `${job} n’aura pas lieu ${when}.`],
  },
  not_needed: {
    en: [
      ({ who }) => `${who} finished early`,
      ({ job, when }) => `${job} is done, so the visit ${when} is not needed.`,
    ],
    fr: [
      ({ who }) => `${who} a fini plus tôt que prévu`,
      ({ job, when }) => `${job} est terminée : le rendez-vous prévu ${when} n’est plus nécessaire.`,
    ],
  },
  start_undone: {
    en: [
      ({ who }) => `${who} had not started after all`,
      ({ job, when }) => `${job} ${when} is still confirmed.`,
    ],
    fr: [
      ({ who }) => `${who} n’avait finalement pas commencé`,
      ({ job, when }) => `${job} prévue ${when} reste confirmée.`,
    ],
  },
  completion_undone: {
    en: [({ who }) => `${who} had not finished after all`, ({ job }) => `${job} is back in progress.`],
    fr: [
      ({ who }) => `${who} n’avait finalement pas terminé`,
      ({ job }) => `${job} est de nouveau en cours.`,
    ],
  },
  no_show: REPORTED,
  nobody_came: REPORTED,
  no_show_withdrawn: {
    en: [
      ({ who }) => `${who} withdrew their report`,
      ({ job, when }) => `They no longer say that you missed ${job} ${when}.`,
    ],
    fr: [
      ({ who }) => `${who} a retiré son signalement`,
      ({ job, when }) => `Aucune absence n’est retenue contre vous pour ${job} prévue ${when}.`,
    ],
  },
  was_there: {
    en: [
      ({ who }) => `${who} says they were there`,
      ({ job, when }) => `${job} ${when} counts against neither of you.`,
    ],
    fr: [
      ({ who }) => `${who} conteste son absence`,
      ({ job, when }) => `${job} prévue ${when} n’est retenue contre personne.`,
    ],
  },
  nobody_came_yet: {
    en: [
      ({ who }) => `${who} says nobody has come yet`,
      ({ job, when }) => `You are still expected ${when} for ${job}.`,
    ],
    fr: [
      ({ who }) => `${who} indique que personne n’est encore venu`,
      ({ job, when }) => `On vous attend toujours ${when} pour ${job}.`,
    ],
  },
  slot_lost: {
    en: [
      ({ who }) => `${who} says nobody came`,
      ({ job, when }) => `${job} ${when} can no longer go ahead, so it is cancelled.`,
    ],
    fr: [
      ({ who }) => `${who} indique que personne n’est venu`,
      ({ job, when }) => `${job} prévue ${when} ne peut plus avoir lieu et est donc annulée.`,
    ],
  },
  work_was_done: {
    en: [
      ({ who }) => `${who} says the work was done`,
      ({ job, when }) => `${job} ${when} now shows as completed.`,
    ],
    fr: [
      ({ who }) => `${who} indique que le travail a été fait`,
      ({ job, when }) => `${job} prévue ${when} apparaît désormais comme terminée.`,
    ],
  },
  expired: {
    en: [
      ({ who }) => `${who} did not answer in time`,
      ({ job, when }) => `Your request for ${job} ${when} expired.`,
    ],
    fr: [
      ({ who }) => `${who} n’a pas répondu à temps`,
      ({ job, when }) => `Votre demande pour ${job} prévue ${when} a expiré.`,
    ],
  },
  left_unanswered: {
    en: [
      ({ who }) => `${who} got no answer in time`,
      ({ job, when }) => `Their request for ${job} ${when} expired.`,
    ],
    fr: [
      ({ who }) => `${who} n’a pas eu de réponse à temps`,
      ({ job, when }) => `Sa demande pour ${job} prévue ${when} a expiré.`,
    ],
  },
};

export const LEAVE_A_REVIEW: Translated = {
  en: 'Leave a review to say how it went.',
  fr: 'Donnez votre avis.',
};

export const SEND_ELSEWHERE: Translated = {
  en: 'You can send the job to someone else.',
  fr: 'Vous pouvez faire appel à un autre artisan.',
};

export function sayLaterVisits(count: number): Translated {
  const [visits, visites] =
    count === 1
      ? ['one later visit', 'un autre rendez-vous']
      : [`${count} later visits`, `${count} autres rendez-vous`];
  return { en: `The same goes for ${visits}.`, fr: `Il en va de même pour ${visites}.` };
}
