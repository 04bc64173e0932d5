import type { day as english } from '../en/day';
import type { Translation } from '../translation';

export const day: Translation<typeof english> = {
  title: 'Votre journée',
  requests_one: '{{count}} demande',
  requests_other: '{{count}} demandes',
  manyRequests: 'Plus de {{shown}} demandes',
  moreRequests: 'Afficher plus de demandes',
  sections: { earlier: 'À clôturer', today: 'Aujourd’hui', later: 'À venir' },
  empty: 'Aucune intervention confirmée.',
  emptyHint: 'Les demandes arrivent ici, et se confirment d’un geste.',
  editProfile: 'Profil et prestations',
  availability: 'Disponibilités',
};
