import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  title: 'Notifications',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  new: 'Nouveau',
  empty: {
    title: 'Aucune notification pour le moment',
    body: 'Le suivi de vos réservations, vos messages et vos rappels s’afficheront ici.',
    action: 'Voir vos réservations',
  },
  notAllowed: { body: 'Recevez les alertes sur cet appareil.', action: 'Autoriser' },
  refused: 'Ce téléphone bloque les alertes de l’application.',
  turnedOff: { body: 'Les alertes et les rappels sont désactivés.', action: 'Modifier' },
};
