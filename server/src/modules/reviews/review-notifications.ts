import type { BookingNotification } from '../jobs/bookings/notify-party';

export const REVIEWED: BookingNotification = {
  kind: 'review',
  wording: {
    en: ['New review', ({ who, job }) => `${who} reviewed ${job}.`],
    fr: ['Nouvel avis', ({ who, job }) => `${who} a donné son avis sur ${job}.`],
  },
};

export const REPLACED: BookingNotification = {
  kind: 'review',
  wording: {
    en: ['Review updated', ({ who, job }) => `${who} replaced their review of ${job}.`],
    fr: ['Avis mis à jour', ({ who, job }) => `${who} a remplacé son avis sur ${job}.`],
  },
};

export const REPLIED: BookingNotification = {
  kind: 'review',
  wording: {
    en: ['Reply to your review', ({ who, job }) => `${who} replied to your review of ${job}.`],
    fr: ['Réponse à votre avis', ({ who, job }) => `${who} a répondu à votre avis sur ${job}.`],
  },
};
