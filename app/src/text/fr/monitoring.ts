import type { monitoring as english } from '../en/monitoring';
import type { Translation } from '../translation';

export const monitoring: Translation<typeof english> = {
  errors: {
    none: 'Aucune erreur ces {{days}} derniers jours',
    kinds: { crashed_screen: 'Plantage d’un écran', uncaught: 'Erreur non interceptée' },
    platforms: { ios: 'iOS', android: 'Android', web: 'Navigateur' },
    times_one: 'Une fois',
    times_other: '{{count}} fois',
    firstSeen: 'Première apparition : {{when}}',
  },
  charts: {
    period: 'Les {{days}} derniers jours, de minuit à minuit UTC.',
    picture: '{{title}} : une barre par jour',
    showDays: 'Afficher le détail par jour',
    hideDays: 'Masquer le détail',
    noFigure: 'Aucune donnée',
    searchesWithoutResult: {
      title: 'Recherches sans résultat',
      note: 'Sur un total de {{searches}} dans l’application',
    },
    requests: { title: 'Demandes', note: 'Selon leur jour d’envoi' },
    confirmed: { title: 'Taux de confirmation', note: 'Parmi les demandes traitées ou expirées' },
    appOpenings: { title: 'Ouvertures de l’application', note: 'Lancements, avec ou sans compte' },
  },
};
