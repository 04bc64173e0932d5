import type { proposals as english } from '../en/proposals';
import type { Translation } from '../translation';

export const proposals: Translation<typeof english> = {
  proposeTime: 'Proposer un autre créneau',
  timeHint: '{{name}} doit donner son accord. D’ici là, le créneau actuel reste réservé.',
  confirmsHint: 'Si {{name}} accepte, la réservation est confirmée pour ce créneau.',
  replacesTime: 'Ce créneau remplace celui qui a déjà été proposé.',
  chooseFrom: 'Choisir parmi',
  freeSlots: 'Créneaux libres',
  anyTime: { title: 'Autre horaire', hour: 'Heure', minute: 'Minutes' },
  send: 'Envoyer la proposition',
  sendAnyway: 'Envoyer quand même',
  theirs: '{{name}} propose',
  wasTheirs: '{{name}} a proposé',
  yours: 'Vous avez proposé',
  waiting: '{{name}} n’a pas encore répondu.',
  accept: 'Accepter',
  accepted: 'Acceptée',
  confirms: 'En acceptant, vous confirmez la réservation pour ce créneau.',
  hasConfirmed: 'Vous avez ainsi confirmé la réservation pour ce créneau.',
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
