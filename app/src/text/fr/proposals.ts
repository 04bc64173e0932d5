import type { proposals as english } from '../en/proposals';
import type { Translation } from '../translation';

export const proposals: Translation<typeof english> = {
  proposeTime: 'Proposer un autre créneau',
  proposePrice: 'Proposer un prix',
  timeHint: 'Le créneau actuel reste réservé tant que {{name}} n’a pas accepté.',
  replaces: 'Cette proposition remplace celle qui est en attente.',
  price: 'Prix en {{currency}}',
  priceHint: '{{name}} pourra l’accepter ou le refuser.',
  send: 'Envoyer la proposition',
  theirs: '{{name}} propose',
  yours: 'Vous avez proposé',
  waiting: 'En attente de la réponse de {{name}}.',
  accept: 'Accepter',
  turnDown: 'Décliner',
  moved: 'Déplacée au {{when}}',
  priced: 'Prix convenu : {{price}}',
  noShow: {
    claim: 'Signaler une absence',
    title: 'Signaler un rendez-vous manqué ?',
    message: '{{name}} a 48 heures pour contester. Sinon, la réservation sera annulée.',
    confirm: 'Signaler',
    againstYou:
      '{{name}} signale votre absence. Sans contestation de votre part d’ici {{deadline}}, la réservation sera annulée.',
    byYou:
      'Vous avez signalé l’absence de {{name}}. Sans contestation d’ici {{deadline}}, la réservation sera annulée.',
    dispute: 'J’étais là',
    withdraw: 'Retirer le signalement',
    disputed: 'Une absence a été signalée, puis contestée. Elle n’est retenue contre personne.',
  },
};
