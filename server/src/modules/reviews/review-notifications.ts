import type { PartyNotification } from '../jobs/bookings/notify-party';

export const REVIEWED: PartyNotification = {
  kind: 'review',
  wording: {
    en: [({ who }) => `${who} left you a review`, ({ job }) => `See what they thought of ${job}.`],
    fr: [({ who }) => `${who} vous a laissé un avis`, ({ job }) => `Découvrez sa note pour ${job}.`],
  },
};

export const REPLACED: PartyNotification = {
  kind: 'review',
  wording: {
    en: [({ who }) => `${who} updated their review`, ({ job }) => `See what they now think of ${job}.`],
    fr: [({ who }) => `${who} a modifié son avis`, ({ job }) => `Découvrez sa nouvelle note pour ${job}.`],
  },
};

export const REPLIED: PartyNotification = {
  kind: 'review',
  wording: {
    en: [({ who }) => `${who} replied to your review`, ({ job }) => `Read what they said about ${job}.`],
    fr: [({ who }) => `${who} a répondu à votre avis`, ({ job }) => `Lisez sa réponse au sujet de ${job}.`],
  },
};
