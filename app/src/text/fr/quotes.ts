import type { quotes as english } from '../en/quotes';
import type { Translation } from '../translation';

export const quotes: Translation<typeof english> = {
  kind: {
    quote: 'Devis',
    extra: 'Travaux supplémentaires',
    look: 'Visite préalable',
    visits_one: 'Rendez-vous proposé',
    visits_other: 'Dates proposées',
  },
  status: {
    open: 'En cours',
    accepted: 'Accepté',
    declined: 'Refusé',
    withdrawn: 'Retiré',
    replaced: 'Remplacé',
    expired: 'Expiré',
    closed: 'Sans suite',
  },
  days: '{{days}} jours',
  validUntil: 'Valable jusqu’au {{until}}',
  waitingFor: '{{name}} n’a pas encore répondu.',
  settled: 'Devis',
  wholeJob: 'Voir toute l’intervention',
  revise: 'Modifier',
  changeDates: 'Changer les dates',
  result: {
    total: 'Nouveau total : {{total}}',
    adds: 'Ce montant s’ajoute au prix convenu de {{agreed}}.',
    replaces: 'Ce montant remplace le prix convenu de {{agreed}}.',
  },
  accepted: {
    action: 'Accepter',
    andBook_one: 'Accepter et réserver',
    andBook_other: 'Accepter et réserver {{count}} jours',
    quote: 'Accepter ce devis ?',
    offer: 'Accepter cette proposition ?',
    confirm: 'Oui, accepter',
    books: 'Vous réservez ainsi {{name}}, qui verra votre adresse.',
    datesLater: '{{name}} vous proposera ensuite des dates.',
    told: '{{name}} le saura aussitôt.',
    closesOthers: 'Si vous avez sollicité d’autres artisans, ils apprendront que la demande est close.',
    staysOpen: 'Ce n’est qu’une visite : vous restez libre d’accepter n’importe quel devis.',
  },
  declined: {
    action: 'Refuser',
    quote: 'Refuser ce devis ?',
    offer: 'Refuser cette proposition ?',
    confirm: 'Oui, refuser',
  },
  withdrawn: {
    action: 'Retirer',
    quote: 'Retirer votre devis ?',
    offer: 'Retirer votre proposition ?',
    confirm: 'Oui, retirer',
  },
  record: { action: 'Noter sa réponse', title: 'Qu’a répondu {{name}} ?', confirm: 'Enregistrer sa réponse' },
  newDates: {
    action: 'Demander d’autres dates',
    title: 'Demander d’autres dates ?',
    message:
      'Nous inviterons {{name}} à proposer d’autres dates. Vous pouvez indiquer par message celles qui vous conviennent.',
    done: 'Autres dates demandées',
    taken: 'Ces dates ne sont plus toutes libres.',
    asked: {
      customer: 'Vous avez demandé d’autres dates à {{name}}.',
      tradesperson: '{{name}} demande d’autres dates.',
    },
  },
};
