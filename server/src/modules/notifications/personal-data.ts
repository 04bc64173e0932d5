import { sql, type Expression, type RawBuilder } from 'kysely';
import { deleteRows, emptyRows, eraseAll, type EraseStep } from '../../db/erase-rows';
import { rowsInPages } from '../../db/in-pages';
import type { Feature } from '../../feature';
import type { RemoveItem } from '../../user-content';

const isAboutWorkOf = (userId: string): RawBuilder<boolean> => sql`(
  booking_id = any(array(select id from bookings where customer_id = ${userId} or tradesperson_id = ${userId}))
  or job_id = any(array(select id from jobs where customer_id = ${userId} or tradesperson_id = ${userId})))`;

const PLAIN_WORDING = { title: sql<string>`coalesce(plain_title, title)`, body: sql<string>`plain_body` };

export const personalData: Feature['personalData'] = {
  notifications: {
    export: (db, userId) =>
      rowsInPages([
        db
          .selectFrom('notifications')
          .select(['id', 'bookingId', 'jobId', 'kind', 'title', 'body', 'read', 'createdAt'])
          .where('userId', '=', userId),
      ]),
    erase: [
      deleteRows('notifications', ['userId']),
      // What the other parties were told names the person, and may quote them.
      emptyRows('notifications', isAboutWorkOf, PLAIN_WORDING),
    ],
  },
  pushTokens: {
    export: (db, userId) =>
      rowsInPages(
        [
          db
            .selectFrom('pushTokens')
            .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
            .select('sessions.createdAt as signedInAt')
            .where('sessions.userId', '=', userId),
        ],
        { key: 'sessionId' },
      ),
    // They go with their sessions.
    erase: [],
  },
  // Ids alone, which go with their session.
  channels: 'none',
};

export function rewordAboutJobs(jobsOf: (id: string) => Expression<string>): EraseStep {
  return emptyRows(
    'notifications',
    (id) => sql`booking_id = any(array(select id from bookings where job_id in ${jobsOf(id)}))
      or job_id = any(array${jobsOf(id)})`,
    PLAIN_WORDING,
  );
}

const rewordWithoutNames = emptyRows(
  'notifications',
  (authorId) => sql`user_id <> ${authorId} and kind <> 'account' and ${isAboutWorkOf(authorId)}`,
  PLAIN_WORDING,
);

/** What others were told of their bookings with someone holds that person's name and their service's. */
export const removeNamesFromNotifications: RemoveItem = (trx, { author }) =>
  eraseAll(trx, author.id, rewordWithoutNames);
