import type { moderation as english } from '../en/moderation';
import type { Translation } from '../translation';

export const moderation: Translation<typeof english> = {
  menu: { person: 'Signaler ou bloquer', review: 'Options de l’avis' },
  report: {
    profile: 'Signaler ce profil',
    review: 'Signaler cet avis',
    reply: 'Signaler la réponse',
    message: 'Signaler ce message',
    aMessage: 'Signaler un message',
    pickMessage: 'Touchez le drapeau à côté du message.',
    why: 'Quel est le problème ?',
    note: 'Précisions (facultatif)',
    hint: 'Un opérateur lira ce signalement. La personne ne saura pas qui l’a signalée.',
    send: 'Envoyer le signalement',
    sent: 'Merci. Un opérateur va l’examiner.',
  },
  kinds: { profile: 'Profil', review: 'Avis', reply: 'Réponse à un avis', message: 'Message' },
  reasons: {
    abuse: 'Insultes ou menaces',
    fraud: 'Mensonge ou fraude',
    spam: 'Contenu indésirable',
    privacy: 'Atteinte à la vie privée',
    other: 'Autre chose',
  },
  block: {
    action: 'Bloquer',
    question: 'Bloquer {{name}} ?',
    consequence:
      'Vos réservations à venir avec cette personne sont annulées, et vous ne pourrez plus vous trouver, réserver ni vous écrire. Un avis reste possible sur une intervention terminée. Nous ne l’informons pas du blocage.',
    done: 'Personne bloquée. Vous pouvez la débloquer dans Compte.',
    lift: 'Débloquer',
    lifted: 'Personne débloquée.',
  },
  blocked: {
    title: 'Personnes bloquées',
    since: 'Depuis le {{date}}',
    none: 'Vous n’avez bloqué personne',
    noneHint: 'Pour bloquer quelqu’un, ouvrez le menu de son profil, d’une réservation ou de vos messages.',
  },
  seeWhy: 'Voir le motif',
  operator: {
    title: 'Opérateur',
    groups: { queues: 'À traiter', records: 'À consulter', health: 'État du service' },
    waiting: '{{total}} en attente',
    moreWaiting: 'Plus de {{total}} en attente',
    reason: 'Motif',
    reasonHint: 'La personne le lira : ne nommez personne d’autre.',
  },
  checks: {
    title: 'Qualifications à vérifier',
    accept: 'Marquer vérifiée',
    reject: 'Refuser',
    consequence: 'Elle disparaît du profil jusqu’à ce que l’artisan la modifie.',
    none: 'Rien à vérifier',
    noneHint: 'Les qualifications nouvelles ou modifiées arrivent ici, sauf les vôtres.',
  },
  reports: {
    title: 'Signalements',
    by: 'Signalé par {{name}}',
    close: 'Clore ce signalement ?',
    upheld: {
      action: 'Retenir',
      consequence:
        'Il est retenu contre le compte, et l’auteur du signalement en est informé. Cela ne masque rien et ne suspend personne : faites-le d’abord si nécessaire.',
    },
    dismissed: {
      action: 'Écarter',
      consequence: 'Son auteur est informé que rien n’est contraire aux règles.',
    },
    none: 'Aucun signalement en attente',
    noneHint: 'Les nouveaux signalements arrivent ici, sauf ceux qui vous visent.',
  },
  takeDown: {
    review: 'Masquer l’avis',
    reply: 'Retirer la réponse',
    consequence: {
      review:
        'Il disparaît du profil, avec sa réponse, et ne compte plus dans la note. Vous pourrez le rétablir dans Avis masqués.',
      reply: 'La réponse est effacée définitivement. L’avis reste.',
    },
  },
  hidden: {
    title: 'Avis masqués',
    parties: 'Avis laissé par {{author}} sur {{tradesperson}}',
    restore: 'Rétablir l’avis',
    none: 'Aucun avis masqué',
    noneHint: 'Masquez un avis depuis son menu sur un profil, ou depuis un signalement.',
  },
  accounts: {
    title: 'Comptes',
    search: 'Nom ou adresse e-mail complète',
    searchHint: 'Laissez vide pour voir les comptes suspendus.',
    upheld_one: '{{count}} signalement retenu',
    upheld_other: '{{count}} signalements retenus',
    suspended: 'Suspendu',
    suspend: {
      action: 'Suspendre le compte',
      consequence:
        'Ses réservations à venir sont annulées définitivement, et les personnes concernées sont prévenues. Le compte disparaît des recherches et ne peut plus réserver, écrire ni donner d’avis.',
    },
    restore: {
      action: 'Rétablir le compte',
      consequence: 'Le compte fonctionne comme avant. Les réservations annulées le restent.',
    },
    noneFound: 'Aucun compte ne correspond',
    noneSuspended: 'Aucun compte suspendu',
  },
  charts: { title: 'Statistiques quotidiennes' },
  errors: { title: 'Erreurs de l’application' },
  log: {
    title: 'Journal des actions',
    by: 'Par {{name}}',
    byCommand: 'En ligne de commande',
    none: 'Aucune action pour le moment',
    noneHint: 'Les décisions de chaque opérateur sont consignées ici.',
    actions: {
      operator_granted: 'Rôle d’opérateur accordé',
      operator_revoked: 'Rôle d’opérateur retiré',
      qualification_checked: 'Qualification vérifiée',
      qualification_rejected: 'Qualification refusée',
      report_upheld: 'Signalement retenu',
      report_dismissed: 'Signalement écarté',
      review_hidden: 'Avis masqué',
      review_restored: 'Avis rétabli',
      reply_removed: 'Réponse retirée',
      account_suspended: 'Compte suspendu',
      account_restored: 'Compte rétabli',
    },
  },
};
