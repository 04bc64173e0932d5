import { sql, type RawBuilder } from 'kysely';

/** Whether the viewer may see the name of the row of `users`: a customer's is only for those they have booked. */
export function isKnownTo(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    users.role = 'tradesperson'
    or exists (select from bookings where customer_id = users.id and tradesperson_id = ${viewerId}))`;
}
