import type { visits as english } from '../en/visits';
import type { Translation } from '../translation';

export const visits: Translation<typeof english> = {
  place: {
    day: 'Jour {{nth}} sur {{of}}',
    visit: 'Rendez-vous {{nth}} sur {{of}}',
    look: 'Visite préalable',
  },
  days_one: '{{count}} jour',
  days_other: '{{count}} jours',
  visits_one: '{{count}} rendez-vous',
  visits_other: '{{count}} rendez-vous',
  others_one: 'Et {{count}} autre',
  others_other: 'Et {{count}} autres',
  title: 'Les rendez-vous',
  thisOne: 'Affiché ici',
  mayMove: 'Autre créneau proposé',
  seeAll: 'Voir les {{total}} rendez-vous',
  needsAnother: 'Prévoir un autre rendez-vous',
  addDay: 'Ajouter une journée',
  moveDay: 'Déplacer cette journée',
  drop: { day: 'Annuler cette journée', visit: 'Annuler ce rendez-vous' },
  cancelled: {
    day: 'Annuler seulement cette journée ?',
    visit: 'Annuler seulement ce rendez-vous ?',
    message: 'Le créneau du {{when}} est libéré. Le reste de l’intervention avec {{name}} est maintenu.',
    instead: 'Annuler plutôt toute l’intervention',
  },
  completed: {
    day: 'Cette journée est-elle terminée ?',
    visit: 'Ce rendez-vous est-il terminé ?',
    message: 'Seul le rendez-vous du {{when}} est terminé. L’intervention pour {{name}} se poursuit.',
    instead: 'Toute l’intervention est terminée',
  },
};
