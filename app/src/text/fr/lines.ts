import type { lines as english } from '../en/lines';
import type { Translation } from '../translation';

export const lines: Translation<typeof english> = {
  title: 'Prix',
  done: 'Terminé',
  onePrice: 'Prix en {{currency}}',
  add: 'Ajouter une ligne',
  what: 'De quoi s’agit-il ?',
  example: 'Main-d’œuvre, fournitures…',
  addTyped: 'Ajouter « {{typed}} »',
  addDiscount: 'Ajouter une remise',
  discount: 'Remise',
  line: 'Ligne {{number}}',
  showAll: 'Afficher les {{total}} lignes',
  remove: 'Retirer la ligne {{number}}',
  description: 'Désignation',
  quantity: 'Quantité',
  unitPrice: 'Prix unitaire',
  amountOff: 'À déduire',
  tax: {
    title: 'Taxe et devise',
    charges: 'Je facture la {{tax}}',
    remembered: 'Ce choix est retenu pour la prochaine fois.',
    includes: 'Les prix que je saisis incluent la {{tax}}',
    rate: 'Taux en %',
    short: 'Taux %',
    included: 'Prix avec {{rate}} % de {{tax}} incluse',
    onTop: '{{rate}} % de {{tax}} en sus',
    byLine: { included: 'Prix avec {{tax}} incluse', onTop: 'Prix hors {{tax}}' },
  },
};
