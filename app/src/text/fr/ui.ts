import type { ui as english } from '../en/ui';
import type { Translation } from '../translation';

export const ui: Translation<typeof english> = {
  back: 'Retour',
  close: 'Fermer',
  draft: { restored: 'Voici votre brouillon.', startAgain: 'Recommencer' },
  notNow: 'Pas maintenant',
  save: 'Enregistrer',
  remove: 'Retirer',
  showMore: 'Afficher plus',
  cannotOpen: 'Aucune application de cet appareil ne peut ouvrir ce lien.',
  openSettings: 'Réglages',
  loading: 'Chargement',
  retry: 'Réessayer',
  notLoaded: 'Le chargement a échoué',
  needsConnection: 'Connectez-vous à Internet pour l’afficher.',
  reveal: 'Afficher les caractères',
  conceal: 'Masquer les caractères',
  choose: 'Choisir',
  search: 'Rechercher',
  noMatch: 'Aucun résultat. Essayez avec moins de lettres.',
  previousMonth: 'Mois précédent',
  nextMonth: 'Mois suivant',
  stars_one: '{{count}} étoile',
  stars_other: '{{count}} étoiles',
  unsaved: {
    title: 'Abandonner vos modifications ?',
    message: 'Votre saisie n’a pas été enregistrée.',
    discard: 'Abandonner',
    keep: 'Continuer la saisie',
  },
};
