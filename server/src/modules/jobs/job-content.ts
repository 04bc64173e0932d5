import type { Role } from '@tradesman/contract/rules/roles';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { sql, type Updateable } from 'kysely';
import { emptyRows, eraseAll } from '../../db/erase-rows';
import type { Tables } from '../../db/schema';
import {
  photoItems,
  textItems,
  type DetachPhoto,
  type Item,
  type ReadContent,
  type RemoveItem,
} from '../../user-content';
import { UNNAMED_SERVICE } from '../people/tradespeople/remove-content';
import { photoIdIn } from '../photos/photo-url';
import { selectBookings } from './bookings/read-bookings';
import { updateBookings } from './bookings/write-bookings';
import { loadJobs, type LoadedJob } from './load-jobs';
import { quoteItems } from './quotes/quote-content';
import { roleIn } from './read-jobs';
import { showJob } from './show-job';

/** What the other party has put into a job, its quotes and its bookings, as far as the viewer sees it. */
export const readJobContent: ReadContent = async (db, { targetId, viewerId }, now) => {
  const [job] = await loadJobs(db, [targetId], now);
  if (!job) return undefined;
  const viewer = roleIn(job, viewerId);
  const author = otherParty(viewer);
  const authorId = job[author].id;
  if (job[viewer].id !== viewerId || !authorId) return undefined;

  const items = author === 'customer' ? customersItems(job, now) : tradespersonsItems(job);
  return { authorId, otherPartyId: viewerId, items: [...items, ...reasonsGivenBy(author, job)] };
};

function customersItems(job: LoadedJob, now: Date): Item[] {
  const { jobId: id } = job;
  const shown = showJob(job, job.bookings, 'tradesperson', now);
  return [
    ...textItems('description', id, shown.description),
    ...photoItems('job_photo', ...shown.photoUrls.map(photoIdIn)),
    ...textItems('address', id, shown.addressLine),
    ...textItems('access_notes', id, [shown.flat, shown.accessNotes].filter(Boolean).join(' · ')),
    ...textItems('contact', id, shown.contactName, shown.contactPhone),
  ];
}

function tradespersonsItems(job: LoadedJob): Item[] {
  const { jobId, serviceId, serviceName, quotes } = job;
  // Otherwise the title is a quote's, or the one that the server gives an enquiry.
  const goesByItsService = serviceId && !quotes.some(({ title }) => title === serviceName);
  return [...textItems('service_name', jobId, goesByItsService ? serviceName : null), ...quoteItems(job)];
}

function reasonsGivenBy(author: Role, job: LoadedJob): Item[] {
  const reasons = job.bookings
    .filter(({ statusHistory }) => statusHistory.at(-1)?.by === job[author].id)
    .map(({ cancelReason }) => cancelReason);
  if (job.enquiry?.reasonBy === author) reasons.push(job.enquiry.reason);
  return textItems('cancel_reason', job.jobId, ...reasons);
}

const emptying =
  (columns: Updateable<Tables['jobs']>): RemoveItem =>
  (trx, { id }) =>
    trx.updateTable('jobs').set(columns).where('id', '=', id).execute();

export const removeDescription = emptying({ description: '' });
export const removeAddress = emptying({ addressLine: null });
export const removeAccessNotes = emptying({ flat: null, accessNotes: null });
export const removeContact = emptying({ contactName: null, contactPhone: null });

/** Cancelling a whole job puts its reason on each visit, and on its enquiry. */
export const removeCancelReason: RemoveItem = async (trx, { id: jobId, text }, now) => {
  const cancelled = await selectBookings(trx)
    .where((is) => is.and({ 'jobs.id': jobId, cancelReason: text }))
    .execute();
  await updateBookings(trx, cancelled, { cancelReason: null }, now);
  await trx
    .updateTable('enquiries')
    .set({ reason: null })
    .where((is) => is.and({ jobId, reason: text }))
    .execute();
};

/** A job that was sent on to someone else shares its photos. */
export const detachJobPhoto: DetachPhoto = (trx, { id, author }) =>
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
