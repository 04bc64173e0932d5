import type { proposals as english } from '../en/proposals';
import type { Translation } from '../translation';

export const proposals: Translation<typeof english> = {
  proposeTime: 'Proposer un autre créneau',
  proposePrice: 'Proposer un prix',
  timeHint: '{{name}} doit donner son accord. D’ici là, le créneau actuel reste réservé.',
  confirmsHint: 'Si {{name}} accepte, la réservation est confirmée pour ce créneau.',
  replacesTime: 'Ce créneau remplace celui qui a déjà été proposé.',
  replacesPrice: 'Ce prix remplace celui que vous avez déjà proposé.',
  chooseFrom: 'Choisir parmi',
  freeSlots: 'Créneaux libres',
  anyTime: { title: 'Autre horaire', hour: 'Heure', minute: 'Minutes' },
  price: 'Prix en {{currency}}',
  priceHint: '{{name}} pourra l’accepter ou le décliner.',
  send: 'Envoyer la proposition',
  sendAnyway: 'Envoyer quand même',
  theirs: '{{name}} propose',
  yours: 'Vous avez proposé',
  waiting: '{{name}} n’a pas encore répondu.',
  accept: 'Accepter',
  confirms: 'En acceptant, vous confirmez la réservation pour ce créneau.',
  declined: { action: 'Décliner', title: 'Décliner cette proposition ?' },
  withdrawn: { action: 'Retirer', title: 'Retirer votre proposition ?' },
  lapsed: {
    title: 'Cette proposition ne tient plus',
    slot_gone: 'Ce créneau n’est plus libre. La réservation garde le sien.',
    passed: 'Ce créneau est passé. La réservation garde le sien.',
  },
  moved: 'Déplacée au {{when}}',
  priced: 'Prix convenu : {{price}}',
};
