import type { News } from '../bookings/booking-notice';

export const REVIEWED: News = {
  kind: 'review',
  wording: {
    en: ['New review', ({ who, job }) => `${who} reviewed ${job}.`],
    fr: ['Nouvel avis', ({ who, job }) => `${who} a donné son avis sur ${job}.`],
  },
};

export const REPLIED: News = {
  kind: 'review',
  wording: {
    en: ['Reply to your review', ({ who, job }) => `${who} replied to your review of ${job}.`],
    fr: ['Réponse à votre avis', ({ who, job }) => `${who} a répondu à votre avis sur ${job}.`],
  },
};
