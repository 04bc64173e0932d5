import { DAYS_A_LINK_LASTS } from '@tradesman/contract/api/job-links';
import type { Formats } from '@tradesman/contract/text/formats';
import type { Translated } from '@tradesman/contract/text/language';

const en = {
  ended: {
    title: 'This link no longer works',
    text: `A link stops when it is replaced, and ${DAYS_A_LINK_LASTS} days after the job. Ask whoever sent it for a new one.`,
  },
  standing: {
    requested: 'Requested',
    confirmed: 'Confirmed',
    moved: 'Moved',
    onTheWay: 'On the way',
    late: 'Running late',
    in_progress: 'Started',
    completed: 'Done',
    declined: 'Declined',
    cancelled: 'Cancelled',
    expired: 'Not confirmed',
  },
  awaitsAnswer: (name: string): string => `${name} has not confirmed this time yet.`,
  isNewTime: 'The visit was moved. This is its new time.',
  expected: (time: string): string => `Expected at ${time}`,
  bookedFor: (time: string): string => `It was booked for ${time}.`,
  setOff: (time: string): string => `Set off at ${time}.`,
  nobodyComes: 'Nobody is coming at this time.',
  noVisitYet: 'No visit is booked yet.',
  noVisit: 'This job is not going ahead.',
  allVisits: 'All visits',
  checkedAt: (when: string): string => `Up to date on ${when}`,
  stopUpdating: 'Stop updating by itself',
  update: 'Update',
  nextTime: 'For next time',
  bookOnline: 'See free times and book online',
  download: 'Download the PDF',
  invoiceStatus: { unpaid: 'To pay', overdue: 'Overdue', paid: 'Paid', credited: 'Cancelled' },

  quote: 'Quote',
  visitsOffered: 'Visits offered',
  quoteStatus: { open: 'To answer', accepted: 'Accepted', declined: 'Declined', expired: 'Expired' },
  validUntil: (date: string): string => `Valid until ${date}`,
  answer: { accept: 'Accept', decline: 'Decline', 'other-dates': 'Ask for other dates' },
  question: { accept: 'Accept this?', decline: 'Decline this?', 'other-dates': 'Ask for other dates?' },
  confirm: { accept: 'Yes, accept', decline: 'Yes, decline', 'other-dates': 'Yes, ask for other dates' },
  books: (count: number): string =>
    count === 1 ? 'This books the visit.' : `This books all ${count} visits.`,
  willBeTold: (name: string): string => `${name} will be told at once.`,
  back: 'Go back',
  hasBeenTold: (name: string): string => `${name} has been told.`,
  outcome: {
    accepted: 'The quote is accepted.',
    declined: 'The quote is declined.',
    datesAsked: 'You have asked for other dates.',
    datesGone: 'These dates are no longer free, so nothing is booked.',
    replaced: 'That quote has been replaced, so your answer was not taken. Please read the new one.',
    withdrawn: 'That quote has been withdrawn, so your answer was not taken.',
    expired: 'That quote has expired, so your answer was not taken.',
    closed: 'The job was called off, so your answer was not taken.',
  },
};

export const WORDING: Translated<typeof en> = {
  en,
  fr: {
    ended: {
      title: 'Ce lien ne fonctionne plus',
      text: `Un lien s’arrête quand il est remplacé, et ${DAYS_A_LINK_LASTS} jours après l’intervention. Demandez-en un autre à la personne qui vous l’a envoyé.`,
    },
    standing: {
      requested: 'Demandé',
      confirmed: 'Confirmé',
      moved: 'Déplacé',
      onTheWay: 'En route',
      late: 'En retard',
      in_progress: 'Commencé',
      completed: 'Terminé',
      declined: 'Refusé',
      cancelled: 'Annulé',
      expired: 'Non confirmé',
    },
    awaitsAnswer: (name) => `${name} n’a pas encore confirmé ce créneau.`,
    isNewTime: 'Le rendez-vous a été déplacé. Voici son nouvel horaire.',
    expected: (time) => `Arrivée prévue à ${time}`,
    bookedFor: (time) => `Le rendez-vous était fixé à ${time}.`,
    setOff: (time) => `Départ à ${time}.`,
    nobodyComes: 'Personne ne viendra à cet horaire.',
    noVisitYet: 'Aucun rendez-vous n’est encore fixé.',
    noVisit: 'Cette intervention n’aura pas lieu.',
    allVisits: 'Tous les rendez-vous',
    checkedAt: (when) => `À jour le ${when}`,
    stopUpdating: 'Arrêter la mise à jour automatique',
    update: 'Actualiser',
    nextTime: 'Pour la prochaine fois',
    bookOnline: 'Réserver en ligne',
    download: 'Télécharger le PDF',
    invoiceStatus: { unpaid: 'À régler', overdue: 'En retard', paid: 'Réglée', credited: 'Annulée' },

    quote: 'Devis',
    visitsOffered: 'Rendez-vous proposés',
    quoteStatus: { open: 'En attente', accepted: 'Accepté', declined: 'Refusé', expired: 'Expiré' },
    validUntil: (date) => `Valable jusqu’au ${date}`,
    answer: { accept: 'Accepter', decline: 'Refuser', 'other-dates': 'Demander d’autres dates' },
    question: { accept: 'Accepter ?', decline: 'Refuser ?', 'other-dates': 'Demander d’autres dates ?' },
    confirm: {
      accept: 'Oui, accepter',
      decline: 'Oui, refuser',
      'other-dates': 'Oui, demander d’autres dates',
    },
    books: (count) =>
      count === 1 ? 'Le rendez-vous sera réservé.' : `Les ${count} rendez-vous seront réservés.`,
    willBeTold: (name) => `Nous prévenons ${name} aussitôt.`,
    back: 'Retour',
    hasBeenTold: (name) => `Nous avons prévenu ${name}.`,
    outcome: {
      accepted: 'Le devis est accepté.',
      declined: 'Le devis est refusé.',
      datesAsked: 'Vous avez demandé d’autres dates.',
      datesGone: 'Ces dates ne sont plus libres : rien n’est réservé.',
      replaced:
        'Ce devis a été remplacé : votre réponse n’a pas été prise en compte. Merci de lire le nouveau.',
      withdrawn: 'Ce devis a été retiré : votre réponse n’a pas été prise en compte.',
      expired: 'Ce devis a expiré : votre réponse n’a pas été prise en compte.',
      closed: 'L’intervention a été annulée : votre réponse n’a pas été prise en compte.',
    },
  },
};

/** How the page speaks to one visitor. */
export interface Voice {
  words: typeof en;
  formats: Formats;
}
