import type { Message } from '@tradesman/contract/api/messages';
import type { Language, Translated } from '@tradesman/contract/text/language';
import type { Selectable } from 'kysely';
import type { Tables } from '../../db/schema';
import { photoUrl } from '../photos/photo-url';

export const MESSAGE_COLUMNS = [
  'id',
  'senderId',
  'text',
  'photoIds',
  'emptiedBySender',
  'read',
  'createdAt',
] as const;

type StoredMessage = Pick<Selectable<Tables['messages']>, (typeof MESSAGE_COLUMNS)[number]>;

const REMOVED: Translated = { en: '[Removed by an operator]', fr: '[Retiré par un opérateur]' };
const DELETED: Translated = { en: '[Photo deleted]', fr: '[Photo supprimée]' };

export function showMessage(
  { photoIds, emptiedBySender, ...message }: StoredMessage,
  language: Language,
): Message {
  const whenEmpty = emptiedBySender ? DELETED : REMOVED;
  return {
    ...message,
    text: message.text || (photoIds.length > 0 ? '' : whenEmpty[language]),
    photoUrls: photoIds.map(photoUrl),
    createdAt: message.createdAt.toISOString(),
  };
}
