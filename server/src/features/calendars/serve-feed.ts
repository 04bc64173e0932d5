import type { calendarsApi } from '@tradesman/contract/api/calendars';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { bookingEvent } from '@tradesman/contract/text/booking-event';
import { toICalendar } from '@tradesman/contract/text/icalendar';
import { sql } from 'kysely';
import { sha256 } from '../../http/access';
import { notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { hasParty, readBookings } from '../bookings/read-bookings';
import { showBooking } from '../bookings/show-booking';

const LOOKS_BACK = 90 * DAY;
// Counted apart, so that no number of withdrawn requests can push a real job out.
const MAX_ACTIVE = 3000;
const MAX_CLOSED = 500;

export async function serveFeed({
  db,
  params,
  settings,
  now,
}: Call<typeof calendarsApi.feed>): Promise<string> {
  const owner = await db
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'calendarFeeds.userId')
    .select(['id', 'role', 'language'])
    .where('tokenHash', '=', sha256(params.token))
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);

  const recent = sql`select * from bookings where ${hasParty(owner)} and slot_start > ${shift(now, -LOOKS_BACK)}`;
  const bookings = await readBookings(
    db,
    sql`
      (${recent} and active order by slot_start limit ${sql.lit(MAX_ACTIVE)})
      union all
      (${recent} and not active order by slot_start desc limit ${sql.lit(MAX_CLOSED)})`,
  );
  const events = bookings.map((booking) =>
    bookingEvent(showBooking(booking, owner.role, now), owner, settings.publicUrl),
  );
  return toICalendar(events, 'feed');
}
