import { sql } from 'kysely';
import {
  photoItems,
  textItems,
  type DetachPhoto,
  type ReadContent,
  type RemoveItem,
} from '../../user-content';
import { holdsPhoto } from '../photos/held-photos';

export const readMessage: ReadContent = async (db, { targetId: id, viewerId }) => {
  const message = await db
    .selectFrom('messages')
    .select(['senderId', 'text', 'photoIds'])
    .where((where) => where.and({ id, recipientId: viewerId }))
    .executeTakeFirst();
  if (!message) return undefined;
  const items = [
    ...textItems('message', id, message.text),
    ...photoItems('message_photo', ...message.photoIds),
  ];
  return { authorId: message.senderId, otherPartyId: viewerId, items };
};

/** It keeps its place, so that the answers to it still make sense. */
export const removeMessageText: RemoveItem = (trx, { id }) =>
  trx.updateTable('messages').set({ text: '' }).where('id', '=', id).execute();

/** The same photo may have been sent to several people. */
const detachingPhoto =
  ({ bySender }: { bySender: boolean }): DetachPhoto =>
  (trx, { id }) =>
    trx
      .updateTable('messages')
      .set({
        photoIds: sql`array_remove(photo_ids, ${id})`,
        emptiedBySender: sql`${bySender} and text = '' and cardinality(photo_ids) = 1`,
      })
      .where(holdsPhoto('messages', id))
      .execute();

export const detachMessagePhoto = detachingPhoto({ bySender: false });
export const takeBackMessagePhoto = detachingPhoto({ bySender: true });
