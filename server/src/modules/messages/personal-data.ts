import { deleteRows, type EraseStep } from '../../db/erase-rows';
import { rowsInPages } from '../../db/in-pages';
import type { Feature } from '../../feature';
import { firstBookingOf } from '../jobs/bookings/read-bookings';
import { hasPhotos, removeOrphanedPhotos } from '../photos/held-photos';
import { photoUrl } from '../photos/photo-url';

// Photos are slow to delete.
const MESSAGES_PER_BATCH = 5;

/** Those that the person was sent may show their home. Their own go with all their other photos. */
const eraseReceivedPhotos: EraseStep = async (trx, userId) => {
  const batch = trx
    .selectFrom('messages')
    .select('id')
    .where('recipientId', '=', userId)
    .where(hasPhotos('messages'))
    .limit(MESSAGES_PER_BATCH);
  const erased = await trx.deleteFrom('messages').where('id', 'in', batch).returning('photoIds').execute();
  await removeOrphanedPhotos(
    trx,
    erased.flatMap(({ photoIds }) => photoIds),
  );
  return erased.length < MESSAGES_PER_BATCH ? undefined : 'more';
};

export const personalData: Feature['personalData'] = {
  messages: {
    export(db, userId) {
      const all = db
        .selectFrom('messages')
        .select(['id', 'jobId', 'senderId', 'text', 'photoIds', 'createdAt'])
        .select((eb) => firstBookingOf(eb.ref('messages.jobId')).as('bookingId'));
      return rowsInPages([all.where('senderId', '=', userId), all.where('recipientId', '=', userId)], {
        show: ({ photoIds, ...message }) => ({ ...message, photoUrls: photoIds.map(photoUrl) }),
      });
    },
    // Both sides go: the replies name the person and repeat their address.
    erase: [eraseReceivedPhotos, deleteRows('messages', ['senderId', 'recipientId'])],
  },
};
