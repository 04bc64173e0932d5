import type { proposals as english } from '../en/proposals';
import type { Translation } from '../translation';

export const proposals: Translation<typeof english> = {
  proposeTime: 'Proposer un autre créneau',
  proposePrice: 'Proposer un prix',
  timeHint: '{{name}} doit donner son accord. D’ici là, le créneau actuel reste réservé.',
  replaces: 'Cette proposition remplace celle qui est en attente.',
  price: 'Prix en {{currency}}',
  priceHint: '{{name}} pourra l’accepter ou le décliner.',
  send: 'Envoyer la proposition',
  theirs: '{{name}} propose',
  yours: 'Vous avez proposé',
  waiting: '{{name}} n’a pas encore répondu.',
  accept: 'Accepter',
  turnDown: 'Décliner',
  moved: 'Déplacée au {{when}}',
  priced: 'Prix convenu : {{price}}',
  noShow: {
    claim: 'Signaler une absence',
    title: 'Signaler une absence ?',
    message: '{{name}} a 48 heures pour contester. Sinon, la réservation sera annulée.',
    confirm: 'Signaler',
    againstYou:
      '{{name}} signale votre absence. Sans contestation de votre part avant le {{deadline}}, la réservation sera annulée.',
    byYou:
      'Vous avez signalé une absence. Si {{name}} ne la conteste pas avant le {{deadline}}, la réservation sera annulée.',
    dispute: 'J’étais là',
    withdraw: 'Retirer le signalement',
    disputed: 'Une absence a été signalée, puis contestée. Elle n’est retenue contre personne.',
  },
};
