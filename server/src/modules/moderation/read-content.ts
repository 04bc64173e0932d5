import { sql } from 'kysely';
import { photoItems, textItems, type ReadContent } from '../../user-content';
import { readInvoiceItems } from '../billing/invoice-content';
import { readJobContent } from '../jobs/job-content';
import { isKnownTo } from '../people/clients/clients';
import { shownQualifications } from '../people/qualifications/read-qualifications';
import { recordItems } from '../work-records/record-content';
import { readProblemItems } from '../problems/problem-content';

const MAX_NOTIFICATIONS_QUOTED = 20;

export const readProfile: ReadContent = async (db, { targetId: id, viewerId }, now) => {
  const user = await db
    .selectFrom('users')
    .leftJoin('profiles', 'userId', 'id')
    .select(['displayName', 'photoId', 'bio', 'skills', shownQualifications(id, now).as('qualifications')])
    .where('id', '=', id)
    .where('deletionRequestedAt', 'is', null)
    .where(isKnownTo(viewerId))
    .executeTakeFirst();
  if (!user) return undefined;

  const pastWork = await db
    .selectFrom('photos')
    .select('id')
    .where((where) => where.and({ ownerId: id, use: 'past_work' }))
    .orderBy('seq')
    .execute();
  // A review goes on showing the name that its service had.
  const services = await db
    .selectFrom('services')
    .select('name')
    .where('tradespersonId', '=', id)
    .union(db.selectFrom('reviews').select('serviceName as name').where('tradespersonId', '=', id))
    .orderBy('name')
    .execute();
  const items = [
    ...textItems('name', id, user.displayName),
    ...photoItems('profile_photo', user.photoId),
    ...textItems('bio', id, user.bio),
    ...textItems('skill', id, ...(user.skills ?? [])),
    ...textItems('service_name', id, ...services.map(({ name }) => name)),
    ...user.qualifications.flatMap((one) =>
      textItems('qualification', one.id, `${one.title} · ${one.issuer}`),
    ),
    ...photoItems('past_work', ...pastWork.map((photo) => photo.id)),
  ];
  return { authorId: id, otherPartyId: null, items };
};

/** With the viewer's notifications of it, which keep whatever name its author had at the time. */
export const readJob: ReadContent = async (db, sought, now) => {
  const { targetId: jobId, viewerId } = sought;
  const content = await readJobContent(db, sought, now);
  content?.items.push(...(await recordItems(db, jobId, viewerId)));
  content?.items.push(...(await readProblemItems(db, jobId, viewerId)));
  content?.items.push(...(await readInvoiceItems(db, jobId, content.authorId)));
  const notifications = await db
    .selectFrom('notifications')
    .select(['title', 'body'])
    .where('userId', '=', viewerId)
    .where(
      sql<boolean>`(job_id = ${jobId} or booking_id = any(array(select id from bookings where job_id = ${jobId})))`,
    )
    .where('kind', '!=', 'account')
    .where(sql<boolean>`(title <> plain_title or body <> plain_body)`)
    .groupBy(['title', 'body'])
    .orderBy((eb) => eb.fn.max('seq'), 'desc')
    .limit(MAX_NOTIFICATIONS_QUOTED)
    .execute();
  const quoted = notifications.map(({ title, body }) => `${title} · ${body}`).join('\n');
  content?.items.push(...textItems('notifications', jobId, quoted));
  return content;
};

/** A booking shows its job's quotes too, so it is reported with all of its job. */
export const readBooking: ReadContent = async (db, { targetId, viewerId }, now) => {
  const booking = await db
    .selectFrom('bookings')
    .select('jobId')
    .where('id', '=', targetId)
    .executeTakeFirst();
  return booking && readJob(db, { targetId: booking.jobId, viewerId }, now);
};

/** With the name that signs it, which most readers see nowhere else. */
export const readReview: ReadContent = async (db, { targetId: id }) => {
  const review = await db
    .selectFrom('reviews')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'customerId').on('deletionRequestedAt', 'is', null),
    )
    .select(['customerId', 'tradespersonId', 'stars', 'comment', 'displayName'])
    .where((where) => where.and({ 'reviews.id': id, hidden: false }))
    .executeTakeFirst();
  if (!review) return undefined;
  const items = [
    ...textItems('review', id, [`${review.stars}/5`, review.comment].filter(Boolean).join(' · ')),
    ...textItems('name', review.customerId, review.displayName),
  ];
  return { authorId: review.customerId, otherPartyId: review.tradespersonId, items };
};

export const readReply: ReadContent = async (db, { targetId: id }) => {
  const review = await db
    .selectFrom('reviews')
    .select(['customerId', 'tradespersonId', 'reply'])
    .where((where) => where.and({ id, hidden: false }))
    .executeTakeFirst();
  if (!review) return undefined;
  const items = textItems('reply', id, review.reply);
  return { authorId: review.tradespersonId, otherPartyId: review.customerId, items };
};

/** All of a customer's reviews on show, as "118 × 5/5, 2 × 4/5". The other party is whoever has the most of them. */
export const readAllReviews: ReadContent = async (db, { targetId: id }) => {
  const counted = db
    .selectFrom('reviews')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((where) => where.and({ customerId: id, hidden: false }))
    .orderBy('count', 'desc');
  const byStars = await counted.select('stars').groupBy('stars').orderBy('stars').execute();
  const favourite = await counted.select('tradespersonId').groupBy('tradespersonId').executeTakeFirst();
  if (!favourite) return undefined;
  const summary = byStars.map(({ count, stars }) => `${count} × ${stars}/5`).join(', ');
  return {
    authorId: id,
    otherPartyId: favourite.tradespersonId,
    items: textItems('all_reviews', id, summary),
  };
};
