import { sql } from 'kysely';
import type { Feature } from '../../feature';

export const personalData: Feature['personalData'] = {
  notifications: {
    export: (db, userId) =>
      db
        .selectFrom('notifications')
        .select(['id', 'bookingId', 'kind', 'title', 'body', 'read', 'createdAt'])
        .where('userId', '=', userId)
        .orderBy('seq')
        .execute(),
    async erase(trx, userId) {
      await sql`
        with erased as (delete from notifications where user_id = ${userId} returning id)
        delete from alerts where notification_id in (select id from erased)`.execute(trx);
      // What the other parties were told names the person, and may quote them.
      await sql`
        update notifications set body = plain_body
        where body <> plain_body and booking_id = any(array(
          select id from bookings where customer_id = ${userId} or tradesperson_id = ${userId}))`.execute(
        trx,
      );
    },
  },
  pushTokens: {
    export: (db, userId) =>
      db
        .selectFrom('pushTokens')
        .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
        .select('sessions.createdAt as signedInAt')
        .where('sessions.userId', '=', userId)
        .execute(),
    erase: (trx, userId) =>
      sql`delete from push_tokens where session_id in (select id from sessions where user_id = ${userId})`.execute(
        trx,
      ),
  },
  // Ids alone, which go with their session or notification.
  channels: 'none',
  alerts: 'none',
};
