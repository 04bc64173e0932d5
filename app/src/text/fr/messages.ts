import type { messages as english } from '../en/messages';
import type { Translation } from '../translation';

export const messages: Translation<typeof english> = {
  title: 'Messages',
  unread_one: 'Messages, {{count}} non lu',
  unread_other: 'Messages, {{count}} non lus',
  you: 'Vous',
  openBooking: 'Ouvrir la réservation',
  openJob: 'Ouvrir l’intervention',
  photos_one: '{{count}} photo',
  photos_other: '{{count}} photos',
  write: 'Écrire un message',
  send: 'Envoyer',
  closed: 'La messagerie de cette intervention est fermée.',
  empty: {
    title: 'Aucun message pour le moment',
    customer: 'Ajoutez une précision ou posez une question sur l’intervention.',
    tradesperson: 'Demandez ce qu’il vous faut savoir sur l’intervention.',
  },
};
