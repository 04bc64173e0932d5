import { sql } from 'kysely';
import { emptyRows, eraseAll } from '../../db/erase-rows';
import type { RemoveItem } from '../../user-content';

const rewordWithoutNames = emptyRows(
  'notifications',
  (authorId) => sql`user_id <> ${authorId} and kind <> 'account' and booking_id = any(array(
    select id from bookings where customer_id = ${authorId} or tradesperson_id = ${authorId}))`,
  { body: sql.ref('plainBody') },
);

/** What others were told of their bookings with someone holds that person's name and their service's. */
export const removeNamesFromNotices: RemoveItem = (trx, { author }) =>
  eraseAll(trx, author.id, rewordWithoutNames);
