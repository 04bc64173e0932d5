import type { Translated } from './language';

const en = {
  new: 'New',
  noReviews: 'no reviews yet',
  from: 'from',
  onQuote: 'On quote',
  skills: 'Skills',
  nextFree: 'Next free times',
  hours: 'Working hours',
  notBookable: 'Not taking bookings at the moment.',
  gone: 'This profile is no longer available',
};

/** What a profile says both in the app and on its public page. */
export const PROFILE_WORDS: Translated<typeof en> = {
  en,
  fr: {
    new: 'Nouveau',
    noReviews: 'pas encore d’avis',
    from: 'dès',
    onQuote: 'Sur devis',
    skills: 'Compétences',
    nextFree: 'Prochains créneaux libres',
    hours: 'Horaires',
    notBookable: 'Ne prend pas de réservation pour le moment.',
    gone: 'Ce profil n’est plus disponible',
  },
};
