import type { PartyNotification } from '../jobs/bookings/notify-party';

// The note is left out, since it may hold an address or a code.
export const WORK_RECORDED: PartyNotification = {
  kind: 'work_record',
  // So that undoing Complete drops its alert.
  topic: 'status',
  wording: {
    en: [({ who }) => `${who} noted what was done`, ({ job }) => `Open ${job} to see the details.`],
    fr: [({ who }) => `${who} a ajouté un compte rendu`, ({ job }) => `Ouvrez ${job} pour le consulter.`],
  },
};

export const BOOK_AGAIN: PartyNotification = {
  kind: 'due_again',
  wording: {
    en: [({ job }) => `Time to book ${job} again`, ({ who }) => `${who} did it last: choose a free time.`],
    fr: [
      ({ job }) => `Pensez à renouveler ${job}`,
      ({ who }) => `${who} peut revenir : choisissez un créneau.`,
    ],
  },
};

export const BOOK_SOMEONE_ELSE: PartyNotification = {
  kind: 'due_again',
  wording: {
    en: [BOOK_AGAIN.wording.en[0], () => 'See who can do it near you.'],
    fr: [BOOK_AGAIN.wording.fr[0], () => 'Voyez qui peut s’en charger près de chez vous.'],
  },
};

export const ADD_OWN_JOB_AGAIN: PartyNotification = {
  kind: 'due_again',
  wording: {
    en: [({ who }) => `${who} is due another visit`, ({ job }) => `Add ${job} to your diary.`],
    fr: [({ who }) => `${who} : nouvelle visite à prévoir`, ({ job }) => `Ajoutez ${job} à votre agenda.`],
  },
};
