import { otherParty } from '@tradesman/contract/rules/transitions';
import { sql, type Updateable } from 'kysely';
import { emptyRows, eraseAll } from '../../db/erase-rows';
import type { Tables } from '../../db/schema';
import { photoItems, textItems, type ReadContent, type RemoveItem } from '../../user-content';
import { photoIdIn } from '../photos/photo-url';
import { UNNAMED_SERVICE } from '../tradespeople/remove-content';
import { readBookings } from './read-bookings';
import { showBooking } from './show-booking';
import { updateBooking } from './update-booking';

/** What the other party has put into a booking, as far as the viewer sees it. */
export const readBookingContent: ReadContent = async (db, { targetId: id, viewerId }, now) => {
  const [stored] = await readBookings(
    db,
    sql`select * from bookings where id = ${id} and ${viewerId} in (customer_id, tradesperson_id)`,
  );
  if (!stored) return undefined;

  const viewer = stored.customerId === viewerId ? 'customer' : 'tradesperson';
  const authorId = stored[otherParty(viewer)].id;
  const shown = showBooking(stored, viewer, now);
  const items =
    viewer === 'customer'
      ? textItems('service_name', id, shown.serviceName)
      : [
          ...textItems('description', id, shown.description),
          ...photoItems('job_photo', ...shown.photoUrls.map(photoIdIn)),
          ...textItems('address', id, shown.addressLine),
          ...textItems('access_notes', id, [shown.flat, shown.accessNotes].filter(Boolean).join(' · ')),
        ];
  if (stored.statusHistory.at(-1)?.by === authorId)
    items.push(...textItems('cancel_reason', id, stored.cancelReason));
  return { authorId, otherPartyId: viewerId, items };
};

const emptying =
  (columns: Updateable<Tables['bookings']>): RemoveItem =>
  (trx, { id }, now) =>
    updateBooking(trx, id, columns, now);

export const removeDescription = emptying({ description: '' });
export const removeAddress = emptying({ addressLine: null });
export const removeAccessNotes = emptying({ flat: null, accessNotes: null });
export const removeCancelReason = emptying({ cancelReason: null });

/** A job that was sent on to someone else shares its photos. */
export const detachJobPhoto: RemoveItem = (trx, { id, author }) =>
  trx
    .updateTable('bookings')
    .set({ photoIds: sql`array_remove(photo_ids, ${id})` })
    .where('customerId', '=', author.id)
    .where((where) => where(where.val(id), '=', where.fn.any('photoIds')))
    .execute();

export const removeBookedServiceName: RemoveItem = (trx, { author, text }) =>
  eraseAll(
    trx,
    author.id,
    emptyRows('bookings', (id, where) => where('tradespersonId', '=', id).and('serviceName', '=', text), {
      serviceName: UNNAMED_SERVICE[author.language],
    }),
  );
