import type { enquiries as english } from '../en/enquiries';
import type { Translation } from '../translation';

export const enquiries: Translation<typeof english> = {
  answers: 'Réponses',
  noDates: 'Dates à venir',
  askOthers: 'Demander à quelqu’un d’autre',
  stage: {
    waiting: 'Devis attendu',
    visitOffered: 'Visite proposée',
    looking: 'Visite prévue',
    quoted: 'Devis proposé',
    newDates: 'Autres dates demandées',
    turnedDown: 'Offre refusée',
    awaitsDates: 'Accord, dates à venir',
    agreed: 'Accord conclu',
    declined: 'Demande refusée',
    closed: 'Demande close',
    lapsed: 'Demande expirée',
  },
  customer: {
    waiting:
      '{{name}} a jusqu’au {{until}} pour poser une question, proposer une visite ou envoyer un devis. Nous vous préviendrons aussitôt.',
    looking: '{{name}} vient voir sur place, et pourra ensuite établir un devis.',
    turnedDown: 'Vous avez refusé son offre. {{name}} peut encore en envoyer une autre.',
    awaitsDates: '{{name}} va vous proposer des dates.',
    declined: '{{name}} ne peut pas se charger de ces travaux.',
    closed: 'Cette demande est close.',
    lapsed: 'Aucun devis n’a été accepté à temps : cette demande a expiré.',
  },
  tradesperson: {
    waiting:
      '{{name}} attend un devis pour le {{until}} au plus tard. Pour poser d’abord une question, envoyez un message.',
    looking: 'Votre visite est réservée. Vous pourrez établir le devis sur place ou plus tard.',
    turnedDown: '{{name}} a refusé votre offre. Vous pouvez en envoyer une autre.',
    awaitsDates: '{{name}} attend que vous proposiez des dates.',
    declined: 'Vous avez refusé cette demande.',
    closed: 'Cette demande est close. Il n’y a plus rien à faire.',
    lapsed: 'Aucun devis n’a été accepté à temps : cette demande a expiré.',
  },
  offer: {
    quote: 'Faire un devis',
    extra: 'Chiffrer un supplément',
    look: 'Proposer une visite',
    dates: 'Proposer des dates',
    visit: 'Proposer un autre rendez-vous',
  },
  close: {
    action: 'Je n’en ai plus besoin',
    title: 'Clore cette demande ?',
    message:
      'Chaque artisan sollicité est prévenu. Les devis prennent fin et les visites prévues sont annulées.',
    confirm: 'Oui, clore la demande',
    done: 'Demande close',
  },
  end: {
    declined: {
      action: 'Refuser cette demande',
      title: 'Refuser cette demande ?',
      message:
        '{{name}} saura que vous ne pouvez pas vous en charger. Vos offres et visites prévues sont annulées.',
      confirm: 'Oui, refuser',
      done: 'Demande refusée',
    },
    stopped: {
      action: 'Ne plus solliciter cet artisan',
      title: 'Ne plus solliciter cet artisan ?',
      message: '{{name}} apprendra que la demande est close. Les autres peuvent encore répondre.',
      confirm: 'Oui, ne plus le solliciter',
      done: 'Demande close',
    },
    cancelled: {
      action: 'Annuler toute l’intervention',
      title: 'Annuler toute l’intervention ?',
      message: 'Tous les rendez-vous à venir avec {{name}} sont annulés, et tout devis en cours prend fin.',
      confirm: 'Oui, tout annuler',
      done: 'Annulée',
    },
    completed: {
      action: 'Terminer l’intervention',
      title: 'L’intervention est-elle terminée ?',
      message: 'Le rendez-vous en cours est terminé, et aucun autre n’est nécessaire pour {{name}}.',
      confirm: 'Oui, c’est terminé',
      done: 'Terminée',
    },
  },
  list: {
    open: 'Demandes et devis',
    more: 'En afficher {{hidden}} de plus',
    ended: 'Anciennes demandes de devis',
    endedHint: 'Celles qui sont restées sans réservation',
    asked: 'Demandé {{when}}',
    toAnswer: 'À traiter',
    urgent: 'Urgent',
  },
};
