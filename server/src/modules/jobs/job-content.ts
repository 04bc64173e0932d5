import { otherParty } from '@tradesman/contract/rules/transitions';
import { sql, type Updateable } from 'kysely';
import { emptyRows, eraseAll } from '../../db/erase-rows';
import type { Tables } from '../../db/schema';
import { photoItems, textItems, type ReadContent, type RemoveItem } from '../../user-content';
import { UNNAMED_SERVICE } from '../people/tradespeople/remove-content';
import { photoIdIn } from '../photos/photo-url';
import { hasParty, readOwnBooking, selectBookings } from './bookings/read-bookings';
import { showBooking } from './bookings/show-booking';
import { updateBooking } from './bookings/write-bookings';
import { roleIn } from './read-jobs';

/** What the other party has put into a booking, as far as the viewer sees it. */
export const readBookingContent: ReadContent = async (db, { targetId: id, viewerId }, now) => {
  const stored = await selectBookings(db)
    .where('bookings.id', '=', id)
    .where(hasParty(viewerId))
    .executeTakeFirst();
  if (!stored) return undefined;

  const viewer = roleIn(stored, viewerId);
  const authorId = stored[otherParty(viewer)].id;
  if (!authorId) return undefined;
  const shown = showBooking(stored, viewer, now);
  const items =
    viewer === 'customer'
      ? textItems('service_name', id, shown.serviceName)
      : [
          ...textItems('description', id, shown.description),
          ...photoItems('job_photo', ...shown.photoUrls.map(photoIdIn)),
          ...textItems('address', id, shown.addressLine),
          ...textItems('access_notes', id, [shown.flat, shown.accessNotes].filter(Boolean).join(' · ')),
          ...textItems('contact', id, shown.contactName, shown.contactPhone),
        ];
  if (stored.statusHistory.at(-1)?.by === authorId)
    items.push(...textItems('cancel_reason', id, stored.cancelReason));
  return { authorId, otherPartyId: viewerId, items };
};

const emptying =
  (columns: Updateable<Tables['jobs']>): RemoveItem =>
  (trx, { id }) =>
    trx
      .updateTable('jobs')
      .set(columns)
      .where('id', '=', trx.selectFrom('bookings').select('jobId').where('id', '=', id))
      .execute();

export const removeDescription = emptying({ description: '' });
export const removeAddress = emptying({ addressLine: null });
export const removeAccessNotes = emptying({ flat: null, accessNotes: null });
export const removeContact = emptying({ contactName: null, contactPhone: null });

export const removeCancelReason: RemoveItem = async (trx, { id, author }, now) =>
  updateBooking(trx, await readOwnBooking(trx, id, author), { cancelReason: null }, now);

/** A job that was sent on to someone else shares its photos. */
export const detachJobPhoto: RemoveItem = (trx, { id, author }) =>
  trx
    .updateTable('jobs')
    .set({ photoIds: sql`array_remove(photo_ids, ${id})` })
    .where('customerId', '=', author.id)
    .where((where) => where(where.val(id), '=', where.fn.any('photoIds')))
    .execute();

export const removeBookedServiceName: RemoveItem = (trx, { author, text }) =>
  eraseAll(
    trx,
    author.id,
    emptyRows('jobs', (id, where) => where('tradespersonId', '=', id).and('serviceName', '=', text), {
      serviceName: UNNAMED_SERVICE[author.language],
    }),
  );
