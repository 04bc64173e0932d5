import type { Booking, bookingsApi, BookingTab } from '@tradesman/contract/api/bookings';
import { instant } from '@tradesman/contract/api/fields';
import type { Page } from '@tradesman/contract/api/paging';
import { OVERDUE_AFTER } from '@tradesman/contract/rules/booking-state';
import { shift } from '@tradesman/contract/rules/durations';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import * as z from 'zod';
import type { Tables } from '../../../db/schema';
import { readCursor, toPage } from '../../../http/paging';
import type { Call } from '../../../http/route';
import { PARTY_COLUMN } from '../read-jobs';
import { comesAfter, selectBookings } from './read-bookings';
import { showBooking } from './show-booking';

const SORT_KEY = z
  .tuple([instant, z.int()])
  .transform(([start, seq]) => ({ slotStart: new Date(start), seq }));

const is = expressionBuilder<Tables, 'bookings' | 'jobs'>();
const active = is.ref('active');

const ON_TAB: Record<BookingTab, Expression<SqlBool>> = {
  upcoming: active,
  requests: is.and([active, is('status', '=', 'requested')]),
  jobs: is.and([active, is('status', '!=', 'requested')]),
  history: is.not(active),
};

const CLOSES_JOB = sql<SqlBool>`(series -> 'closesJob')::boolean`;

export async function listBookings({
  db,
  caller,
  query,
  now,
}: Call<typeof bookingsApi.list>): Promise<Page<Booking>> {
  const { tab, trade, overdue, perJob, limit } = query;
  const order = tab === 'history' ? 'desc' : 'asc';
  const endsInTime = (slotEnd: Expression<Date>): Expression<SqlBool> =>
    overdue === undefined ? is.lit(true) : is(slotEnd, overdue ? '<=' : '>', shift(now, -OVERDUE_AFTER));
  const earlierOpenVisit = is
    .selectFrom('bookings as earlier')
    .select('earlier.id')
    .whereRef('earlier.jobId', '=', 'bookings.jobId')
    .whereRef('earlier.slotStart', '<', 'bookings.slotStart')
    .where(ON_TAB[tab])
    .where((eb) => endsInTime(eb.ref('earlier.slotEnd')));
  const standsForJob = tab === 'history' ? CLOSES_JOB : is.not(is.exists(earlierOpenVisit));

  const bookings = await selectBookings(db)
    .where(`bookings.${PARTY_COLUMN[caller.role]}`, '=', caller.id)
    .where(ON_TAB[tab])
    .where('trades', '@>', is.val(trade ? [trade] : []))
    .where(endsInTime(is.ref('slotEnd')))
    .where(perJob ? is('series', 'is', null).or(standsForJob) : is.lit(true))
    .where(comesAfter(readCursor(query.cursor, SORT_KEY), order))
    .orderBy('slotStart', order)
    .orderBy('bookings.seq', order)
    .limit(limit + 1)
    .execute();
  return toPage(
    bookings,
    limit,
    ({ slotStart, seq }) => [slotStart, seq],
    (booking) => showBooking(booking, caller.role, now),
  );
}
