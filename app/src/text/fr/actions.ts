import type { actions as english } from '../en/actions';
import type { Translation } from '../translation';

export const actions: Translation<typeof english> = {
  label: {
    confirmed: 'Confirmer',
    declined: 'Refuser',
    cancelled: 'Annuler la réservation',
    started: 'Commencer',
    completed: 'Terminer',
    start_undone: 'Annuler le début',
    completion_undone: 'Rouvrir l’intervention',
    no_show: 'Signaler une absence',
    no_show_withdrawn: 'Retirer le signalement',
    was_there: 'J’étais là',
    nobody_came: 'Personne n’est venu',
    nobody_came_yet: 'Personne n’est venu',
    work_was_done: 'Le travail a été fait',
  },
  undo: 'Revenir en arrière',
  calledOff: 'Le rendez-vous a été annulé',
  keep: 'Garder la réservation',
  reason: 'Motif',
  optionalReason: 'Motif (facultatif)',
  reasonNeeded: 'Obligatoire, car l’intervention a lieu dans moins de 24 heures.',
  stillInProgress: '« {{job}} » pour {{name}} est encore en cours.',
  onceUntil: 'Une réservation ne se conteste qu’une fois. Vous avez jusqu’au {{until}}.',
  question: {
    confirmed: {
      title: 'Confirmer malgré le conflit ?',
      message: '{{name}} a demandé le {{when}}.',
      confirm: 'Confirmer quand même',
    },
    declined: {
      title: 'Refuser cette demande ?',
      message: 'Le créneau sera libéré, et nous préviendrons {{name}}.',
      confirm: 'Refuser la demande',
    },
    cancelled: {
      title: 'Annuler cette réservation ?',
      message: 'Le créneau sera libéré, et nous préviendrons {{name}}.',
      confirm: 'Oui, annuler',
    },
    cancelledLate: {
      title: 'Annuler cette réservation ?',
      message: 'L’annulation vous sera attribuée, et nous préviendrons {{name}}.',
      confirm: 'Oui, annuler',
    },
    cancelledOwn: {
      title: 'Annuler ce rendez-vous ?',
      message: 'Le créneau sera libéré. L’application n’envoie rien à {{name}}.',
      confirm: 'Oui, annuler',
    },
    startedOwn: {
      title: 'Commencer maintenant ?',
      message: 'Cette intervention est prévue le {{when}}.',
      confirm: 'Commencer maintenant',
    },
    completedOwn: {
      title: 'Ce rendez-vous est-il terminé ?',
      message: 'Il passera dans l’historique.',
      confirm: 'Marquer comme terminé',
    },
    started: {
      title: 'Commencer maintenant ?',
      message: 'Cette intervention est prévue le {{when}}. Nous préviendrons {{name}}.',
      confirm: 'Commencer maintenant',
    },
    completed: {
      title: 'L’intervention est-elle terminée ?',
      message: 'Elle passera dans l’historique, et nous préviendrons {{name}}.',
      confirm: 'Marquer comme terminée',
    },
    no_show: {
      title: 'Signaler une absence ?',
      message:
        'La réservation sera aussitôt annulée. L’absence sera retenue contre {{name}}, sauf contestation avant le {{answerBy}}. Vous pourrez retirer votre signalement pendant 48 heures.',
      confirm: 'Signaler',
    },
    no_show_withdrawn: {
      title: 'Retirer votre signalement ?',
      message:
        'La réservation redeviendra « {{status}} », et nous préviendrons {{name}}. Vous avez jusqu’au {{until}}.',
      confirm: 'Le retirer',
    },
    was_there: {
      title: 'Contester ce signalement ?',
      message:
        'La réservation restera annulée, sera marquée comme contestée et ne sera retenue contre personne. Nous préviendrons {{name}}.',
      confirm: 'Oui, j’étais là',
    },
    wasThereAndWorked: {
      title: 'Contester ce signalement ?',
      message:
        'La réservation redeviendra « {{status}} », marquée comme contestée. Nous préviendrons {{name}}.',
      confirm: 'Oui, j’étais là',
    },
    nobody_came: {
      title: 'Signaler que personne n’est venu ?',
      message:
        'La réservation sera aussitôt annulée, et vous pourrez la confier à un autre artisan. Si {{name}} conteste avant le {{answerBy}}, elle retrouvera son état actuel, marquée comme contestée.',
      confirm: 'Signaler',
    },
    nobody_came_yet: {
      title: 'Personne n’est encore venu ?',
      message:
        'La réservation sera de nouveau confirmée pour le {{when}}, marquée comme contestée, et nous préviendrons {{name}}. Si ce créneau n’est plus disponible, l’annulation lui sera attribuée.',
      confirm: 'Personne n’est encore venu',
    },
    work_was_done: {
      title: 'Le travail a-t-il été fait ?',
      message:
        'La réservation sera terminée, marquée comme contestée, et vous pourrez laisser un avis. Nous préviendrons {{name}}.',
      confirm: 'Oui, il a été fait',
    },
  },
  prompt: {
    reportedByThem: {
      title: 'Étiez-vous là ?',
      message:
        '{{name}} signale votre absence : la réservation est annulée. Sans réponse avant le {{until}}, l’absence sera retenue contre vous.',
    },
    reportedByYou: {
      title: 'Absence signalée',
      message: 'Vous avez signalé une absence. {{name}} peut la contester jusqu’au {{until}}.',
    },
    cancelledLate: {
      title: 'Le travail a-t-il été fait ?',
      message:
        '{{name}} a annulé après le début du rendez-vous. Si le travail a été fait, dites-le avant le {{until}} pour pouvoir laisser un avis.',
    },
    overdue: {
      title: 'Que s’est-il passé ?',
      message: 'Ce rendez-vous est passé depuis plus d’un jour, et la réservation est encore ouverte.',
    },
    notStarted: {
      title: 'L’heure du rendez-vous est passée',
      message: 'L’intervention n’a pas commencé. Si {{name}} n’était pas là, vous pouvez le signaler.',
    },
    early: {
      title: 'Quelqu’un est-il venu ?',
      message: '{{name}} a marqué cette intervention « {{status}} », alors qu’elle est prévue le {{when}}.',
    },
  },
  disputed: {
    badge: 'Contestée',
    message:
      '{{name}} et vous n’êtes pas d’accord sur ce qui s’est passé. Le suivi montre ce que chacun a dit.',
    noShow: 'Une absence a été signalée, puis contestée. Elle n’est retenue contre personne.',
  },
  overdue: {
    title: 'Que s’est-il passé ?',
    count_one: '{{count}} réservation passée est encore ouverte',
    count_other: '{{count}} réservations passées sont encore ouvertes',
    many: 'Plus de {{shown}} réservations passées sont encore ouvertes',
    invitation: 'Dites ce qui s’est passé',
    hint: 'Ces rendez-vous sont passés depuis plus d’un jour, et personne ne les a clos.',
    none: 'Toutes les réservations passées sont closes',
  },
  requestsAnswered: 'Plus aucune demande',
  step: {
    requested: 'Demandée',
    confirmed: 'Confirmée',
    confirmed_at_once: 'Confirmée d’office',
    proposal_accepted: 'Confirmée',
    added: 'Ajoutée',
    moved: 'Horaire modifié',
    edited: 'Modifiée',
    declined: 'Refusée',
    expired: 'Expirée',
    started: 'Commencée',
    completed: 'Terminée',
    cancelled: 'Annulée',
    called_off: 'Annulée',
    not_needed: 'Plus nécessaire',
    start_undone: 'Début annulé',
    completion_undone: 'Rouverte',
    no_show: 'Absence signalée',
    no_show_withdrawn: 'Signalement retiré',
    was_there: '« J’étais là »',
    nobody_came: '« Personne n’est venu »',
    nobody_came_yet: '« Personne n’est venu »',
    work_was_done: '« Le travail a été fait »',
  },
  byYou: 'Par vous',
  by: 'Par {{name}}',
  acceptedByYou: 'Vous avez accepté',
  acceptedBy: '{{name}} a accepté',
};
