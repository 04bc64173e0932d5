import { sql } from 'kysely';
import { deleteRows, emptyRows } from '../../db/erase-rows';
import { rowsInPages } from '../../db/in-pages';
import type { Feature } from '../../feature';

export const personalData: Feature['personalData'] = {
  notifications: {
    export: (db, userId) =>
      rowsInPages([
        db
          .selectFrom('notifications')
          .select(['id', 'bookingId', 'kind', 'title', 'body', 'read', 'createdAt'])
          .where('userId', '=', userId),
      ]),
    erase: [
      deleteRows('notifications', ['userId']),
      // What the other parties were told names the person, and may quote them.
      emptyRows(
        'notifications',
        (userId) => sql`booking_id = any(array(
          select id from bookings where customer_id = ${userId} or tradesperson_id = ${userId}))`,
        { body: sql.ref('plainBody') },
      ),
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
