import type { BookingStatus } from '@tradesman/contract/rules/booking-status';
import { shift } from '@tradesman/contract/rules/durations';
import type { AlertTerms } from '../../notifications/notify';
import { VISIT_TOPICS, type BookingNotification } from './notify-party';
import type { StoredBooking } from './read-bookings';

const WORDING: Record<BookingStatus | 'called_off' | 'no_show', BookingNotification['wording']> = {
  requested: {
    en: ['New request', ({ who, job, when }) => `${who} requested ${job} ${when}.`],
    fr: ['Nouvelle demande', ({ who, job, when }) => `${who} demande ${job} ${when}.`],
  },
  confirmed: {
    en: ['Booking confirmed', ({ who, job, when }) => `${who} confirmed ${job} ${when}.`],
    fr: ['Réservation confirmée', ({ who, job, when }) => `${who} a confirmé ${job} prévue ${when}.`],
  },
  in_progress: {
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
  no_show: {
    en: [
      'Booking cancelled',
      ({ job, when }) =>
        `Your booking for ${job} ${when} was cancelled, as the missed appointment was not disputed.`,
    ],
    fr: [
      'Réservation annulée',
      ({ job, when }) =>
        `La réservation de ${job} prévue ${when} est annulée, car l’absence n’a pas été contestée.`,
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

/** What to say of a booking that has just reached its status. */
export function statusNotification(booking: StoredBooking): BookingNotification {
  const { status, cancelCause } = booking;
  const kind = status === 'requested' ? 'new_request' : 'status_change';
  const terms = { kind, topic: 'status', ...alertTerms(booking) } as const;
  if (cancelCause && cancelCause !== 'choice') {
    return { ...terms, wording: WORDING[cancelCause === 'no_show' ? 'no_show' : 'called_off'] };
  }
  return { ...terms, wording: WORDING[status] };
}

function alertTerms({ status, slotStart, slotEnd, updatedAt }: StoredBooking): AlertTerms {
  switch (status) {
    case 'requested':
      return { alertUntil: slotStart };
    case 'confirmed':
      return { alertUntil: slotEnd, supersedes: VISIT_TOPICS };
    case 'in_progress':
      return {
        alertUntil: shift(updatedAt, slotEnd.getTime() - slotStart.getTime()),
        supersedes: VISIT_TOPICS,
      };
    default:
      return { supersedes: [...VISIT_TOPICS, 'proposal'] };
  }
}
