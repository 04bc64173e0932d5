import type { calendarsApi } from '@tradesman/contract/api/calendars';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { bookingEvent } from '@tradesman/contract/text/booking-event';
import { toICalendar } from '@tradesman/contract/text/icalendar';
import { sha256 } from '../../http/access';
import { notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { selectBookings } from '../jobs/bookings/read-bookings';
import { showBooking } from '../jobs/bookings/show-booking';
import { PARTY_COLUMN } from '../jobs/read-jobs';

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

  const recent = selectBookings(db)
    .where(`bookings.${PARTY_COLUMN[owner.role]}`, '=', owner.id)
    .where('slotStart', '>', shift(now, -LOOKS_BACK));
  const active = await recent.where('active', '=', true).orderBy('slotStart').limit(MAX_ACTIVE).execute();
  const closed = await recent
    .where('active', '=', false)
    .orderBy('slotStart', 'desc')
    .limit(MAX_CLOSED)
    .execute();
  const bookings = [...active, ...closed].sort(
    (a, b) => a.slotStart.getTime() - b.slotStart.getTime() || a.seq - b.seq,
  );
  const events = bookings.map((booking) =>
    bookingEvent(showBooking(booking, owner.role, now), owner, settings.publicUrl),
  );
  return toICalendar(events, 'feed');
}
