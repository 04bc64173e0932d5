import { TRADE_NAMES } from '@tradesman/contract/text/trade-names';
import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  appName: 'Tradesman Booking',
  tabs: {
    search: 'Recherche',
    dashboard: 'Journée',
    bookings: 'Réservations',
    business: 'Activité',
    inbox: 'Notifications',
    account: 'Compte',
    unread_one: '{{tab}}, {{count}} non lue',
    unread_other: '{{tab}}, {{count}} non lues',
  },
  trades: TRADE_NAMES.fr,
  offline: 'Hors ligne',
  unreachable: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
  stillTrying: 'Pas encore de réponse. Nous réessayons tant que cet écran reste ouvert.',
  alreadyRequested: 'Votre demande précédente était bien arrivée. Nous n’en avons pas envoyé d’autre.',
  notFound: {
    title: 'Page introuvable',
    body: 'Ce lien ne mène nulle part ou ne concerne pas votre compte.',
  },
  crashed: { title: 'Cet écran ne répond plus', body: 'Rien de ce que vous avez enregistré n’est perdu.' },
  goHome: 'Revenir à l’accueil',
};
