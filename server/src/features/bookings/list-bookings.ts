import type { Booking, bookingsApi, BookingTab } from '@tradesman/contract/api/bookings';
import { instant } from '@tradesman/contract/api/fields';
import type { Page } from '@tradesman/contract/api/paging';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { hasParty, readBookings } from './read-bookings';
import { showBooking } from './show-booking';

const SORT_KEY = z.tuple([instant, z.int()]);

const ON_TAB: Record<BookingTab, RawBuilder<boolean>> = {
  upcoming: sql`active`,
  requests: sql`active and status = 'requested'`,
  jobs: sql`active and status <> 'requested'`,
  history: sql`not active`,
};

export async function listBookings({
  db,
  caller,
  query,
  now,
}: Call<typeof bookingsApi.list>): Promise<Page<Booking>> {
  const { tab, trade, limit } = query;
  const last = readCursor(query.cursor, SORT_KEY);
  const latestFirst = tab === 'history';
  const [beyond, direction] = latestFirst ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];

  const bookings = await readBookings(
    db,
    sql`
      select * from bookings
      where ${hasParty(caller)} and ${ON_TAB[tab]}
        ${trade ? sql`and ${trade} = any(trades)` : sql``}
        ${last ? sql`and (slot_start, seq) ${beyond} (${new Date(last[0])}, ${last[1]})` : sql``}
      order by slot_start ${direction}, seq ${direction}
      limit ${limit + 1}`,
  );
  return toPage(
    latestFirst ? bookings.reverse() : bookings,
    limit,
    ({ slotStart, seq }) => [slotStart, seq],
    (booking) => showBooking(booking, caller.role, now),
  );
}
