import { sql, type Expression, type RawBuilder } from 'kysely';

/** How many of a booking's messages the user has yet to read. */
export function unreadMessages(bookingId: Expression<unknown>, userId: string): RawBuilder<number> {
  return sql<number>`(
    select count(*) from messages
    where messages.booking_id = ${bookingId} and messages.recipient_id = ${userId} and not messages.read)`;
}
