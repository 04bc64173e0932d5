import type { NotificationKind } from '@tradesman/contract/api/notifications';
import type { JobEventKind, OwnJobEvent } from '@tradesman/contract/rules/booking-status';
import { shift } from '@tradesman/contract/rules/durations';
import type { Role } from '@tradesman/contract/rules/roles';
import type { AlertTerms } from '../../notifications/notify';
import { VISIT_TOPICS, type BookingNotification } from './notify-party';
import type { StoredBooking } from './read-bookings';
import { wordingForOneVisit } from './series-notifications';

const REPORTED: BookingNotification['wording'] = {
  en: [
    'Missed appointment reported',
    ({ who, job, when }) =>
      `${who} says that you were not there for ${job} ${when}, so it is cancelled. You have 48 hours to dispute this.`,
  ],
  fr: [
    'Absence signalée',
    ({ who, job, when }) =>
      `${who} signale votre absence à ${job} prévue ${when}, qui est donc annulée. Vous avez 48 heures pour contester.`,
  ],
};

// An own job has nobody to tell.
type Told = Exclude<JobEventKind, OwnJobEvent>;

const WORDING: Record<Told | 'slot_lost', BookingNotification['wording']> = {
  requested: {
    en: ['New request', ({ who, job, when }) => `${who} requested ${job} ${when}.`],
    fr: ['Nouvelle demande', ({ who, job, when }) => `${who} demande ${job} ${when}.`],
  },
  confirmed: {
    en: ['Booking confirmed', ({ who, job, when }) => `${who} confirmed ${job} ${when}.`],
    fr: ['Réservation confirmée', ({ who, job, when }) => `${who} a confirmé ${job} prévue ${when}.`],
  },
  confirmed_at_once: {
    en: [
      'New booking',
      ({ who, job, when }) => `${who} booked ${job} ${when}. It was confirmed automatically.`,
    ],
    fr: [
      'Nouvelle réservation',
      ({ who, job, when }) => `${who} a réservé ${job} ${when}. Elle a été confirmée automatiquement.`,
    ],
  },
  proposal_accepted: {
    en: [
      'Booking confirmed',
      ({ who, job, when }) => `${who} accepted your proposal, which confirms ${job} ${when}.`,
    ],
    fr: [
      'Réservation confirmée',
      ({ who, job, when }) => `${who} a accepté votre proposition, ce qui confirme ${job} ${when}.`,
    ],
  },
  started: {
    en: ['Job started', ({ who, job, when }) => `${who} started ${job}, due ${when}.`],
    fr: ['Intervention commencée', ({ who, job, when }) => `${who} a commencé ${job} prévue ${when}.`],
  },
  completed: {
    en: ['Job completed', ({ who, job, when }) => `${who} marked ${job} ${when} as completed.`],
    fr: [
      'Intervention terminée',
      ({ who, job, when }) => `${who} indique que ${job} prévue ${when} est terminée.`,
    ],
  },
  declined: {
    en: [
      'Request declined',
      ({ who, job, when }) => `${who} declined ${job} ${when}. You can send it to someone else.`,
    ],
    fr: [
      'Demande refusée',
      ({ who, job, when }) =>
        `${who} a refusé ${job} prévue ${when}. Vous pouvez la confier à un autre artisan.`,
    ],
  },
  cancelled: {
    en: ['Booking cancelled', ({ who, job, when }) => `${who} cancelled ${job} ${when}.`],
    fr: ['Réservation annulée', ({ who, job, when }) => `${who} a annulé ${job} prévue ${when}.`],
  },
  // It names nobody and no cause, so it gives away no block or suspension.
  called_off: {
    en: ['Booking cancelled', ({ job, when }) => `Your booking for ${job} ${when} was cancelled.`],
    fr: ['Réservation annulée', ({ job, when }) => `La réservation de ${job} prévue ${when} est annulée.`],
  },
  not_needed: {
    en: [
      'Job finished early',
      ({ who, job, when }) => `${who} has finished ${job}, so the visit ${when} is not needed.`,
    ],
    fr: [
      'Intervention terminée plus tôt',
      ({ who, job, when }) => `${who} a terminé ${job} : le rendez-vous prévu ${when} n’est plus nécessaire.`,
    ],
  },
  start_undone: {
    en: [
      'Job not started yet',
      ({ who, job, when }) => `${who} has not started ${job} ${when} after all. It is still confirmed.`,
    ],
    fr: [
      'Intervention pas encore commencée',
      ({ who, job, when }) =>
        `${who} n’a finalement pas commencé ${job} prévue ${when}. Elle reste confirmée.`,
    ],
  },
  completion_undone: {
    en: ['Job not finished yet', ({ who, job, when }) => `${who} has not finished ${job} ${when} after all.`],
    fr: [
      'Intervention pas encore terminée',
      ({ who, job, when }) => `${who} n’a finalement pas terminé ${job} prévue ${when}.`,
    ],
  },
  no_show: REPORTED,
  nobody_came: REPORTED,
  no_show_withdrawn: {
    en: ['Report withdrawn', ({ who, job, when }) => `${who} no longer says that you missed ${job} ${when}.`],
    fr: [
      'Signalement d’absence retiré',
      ({ who, job, when }) => `${who} ne signale plus votre absence à ${job} prévue ${when}.`,
    ],
  },
  was_there: {
    en: [
      'Report disputed',
      ({ who, job, when }) => `${who} disputes having missed ${job} ${when}. It counts against nobody.`,
    ],
    fr: [
      'Absence contestée',
      ({ who, job, when }) =>
        `${who} conteste son absence à ${job} prévue ${when}. Elle n’est retenue contre personne.`,
    ],
  },
  nobody_came_yet: {
    en: [
      'Job still to do',
      ({ who, job, when }) =>
        `${who} says that nobody has come yet for ${job} ${when}. It is confirmed again.`,
    ],
    fr: [
      'Intervention encore à faire',
      ({ who, job, when }) =>
        `${who} indique que personne n’est encore venu pour ${job} prévue ${when}. Elle est de nouveau confirmée.`,
    ],
  },
  slot_lost: {
    en: [
      'Booking cancelled',
      ({ who, job, when }) =>
        `${who} says that nobody has come for ${job} ${when}. It can no longer go ahead, so it is cancelled.`,
    ],
    fr: [
      'Réservation annulée',
      ({ who, job, when }) =>
        `${who} indique que personne n’est venu pour ${job} prévue ${when}. Elle ne peut plus avoir lieu et est donc annulée.`,
    ],
  },
  work_was_done: {
    en: [
      'Job marked as done',
      ({ who, job, when }) => `${who} says that ${job} ${when} was done. It now shows as completed.`,
    ],
    fr: [
      'Intervention indiquée comme faite',
      ({ who, job, when }) =>
        `${who} indique que ${job} prévue ${when} a bien été faite. Elle apparaît comme terminée.`,
    ],
  },
  expired: {
    en: ['Request expired', ({ job, when }) => `The request for ${job} ${when} was not answered in time.`],
    fr: [
      'Demande expirée',
      ({ job, when }) => `La demande pour ${job} prévue ${when} est restée sans réponse.`,
    ],
  },
};

const KINDS: Partial<Record<JobEventKind, NotificationKind>> = {
  requested: 'new_request',
  no_show: 'no_show',
  nobody_came: 'no_show',
  no_show_withdrawn: 'no_show',
  was_there: 'no_show',
};

/** What to say of the event that has just happened to a booking. */
export function statusNotification(booking: StoredBooking, event: Told): BookingNotification {
  const wording =
    wordingForOneVisit(booking, event) ??
    WORDING[event === 'nobody_came_yet' && !booking.active ? 'slot_lost' : event];
  return { kind: KINDS[event] ?? 'status_change', wording, topic: 'status', ...alertTerms(booking, event) };
}

/** The booking is new, so it has no earlier alerts to supersede. */
export function confirmedAtOnceNotification(
  { slotEnd }: StoredBooking,
  recipient: Role,
): BookingNotification {
  const terms = { topic: 'status', alertUntil: slotEnd };
  return recipient === 'tradesperson'
    ? { ...terms, kind: 'new_request', wording: WORDING.confirmed_at_once }
    : { ...terms, kind: 'status_change', wording: WORDING.confirmed };
}

function alertTerms(
  { status, slotStart, slotEnd, updatedAt }: StoredBooking,
  event: JobEventKind,
): AlertTerms {
  if (event === 'proposal_accepted')
    return { alertUntil: slotEnd, supersedes: [...VISIT_TOPICS, 'proposed_time'] };
  switch (status) {
    case 'requested':
      return { alertUntil: slotStart };
    case 'confirmed':
      // An undo or a withdrawn report can confirm a booking again after its slot.
      return { alertUntil: slotEnd > updatedAt ? slotEnd : null, supersedes: VISIT_TOPICS };
    case 'in_progress':
      return {
        alertUntil: shift(updatedAt, slotEnd.getTime() - slotStart.getTime()),
        supersedes: VISIT_TOPICS,
      };
    default:
      return { supersedes: [...VISIT_TOPICS, 'proposed_time', 'proposed_price'] };
  }
}
