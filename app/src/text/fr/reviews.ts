import type { reviews as english } from '../en/reviews';
import type { Translation } from '../translation';

export const reviews: Translation<typeof english> = {
  title: 'Avis',
  one: 'Avis',
  by: 'Avis laissé par {{name}}',
  outOfFive: 'sur 5',
  spread_one: '{{stars}} : {{count}} avis',
  spread_other: '{{stars}} : {{count}} avis',
  total_one: '{{count}} avis',
  total_other: '{{count}} avis',
  fromCustomers_one: '{{reviews}} de {{count}} client',
  fromCustomers_other: '{{reviews}} de {{count}} clients',
  none: {
    title: 'Pas encore d’avis',
    detail: 'Seul un client dont l’intervention est terminée peut en laisser un.',
  },
  form: {
    title: 'Votre avis',
    question: 'Comment cela s’est-il passé ?',
    rating: 'Note',
    comment: 'Commentaire (facultatif)',
    prompt: 'Ponctualité, qualité du travail, respect du prix convenu…',
    limit: '{{max}} caractères au plus.',
    shownAs:
      'Votre avis est public, signé « {{name}} », et ne pourra être modifié qu’après un autre passage.',
    replaces: 'Votre nouvel avis remplace celui-ci, ainsi que toute réponse.',
    submit: 'Publier l’avis',
    thanks: 'Merci. Votre avis figure sur son profil.',
    toBooking: 'Voir la réservation',
  },
  refusals: {
    wrong_status: 'Vous pourrez donner votre avis une fois l’intervention terminée.',
    already_reviewed: 'Vous avez déjà donné votre avis sur cette intervention.',
    review_closed: 'Un avis se laisse dans les 90 jours qui suivent l’intervention.',
  },
  reply: {
    theirs: 'Réponse de l’artisan',
    yours: 'Votre réponse',
    write: 'Répondre',
    edit: 'Modifier la réponse',
    title: 'Répondre à {{name}}',
    hint: 'Votre réponse sera visible de tous ceux qui lisent l’avis.',
    publish: 'Publier la réponse',
    remove: 'Retirer la réponse',
    removeTitle: 'Retirer votre réponse ?',
  },
};
