import { instant } from '@tradesman/contract/api/fields';
import type { logbookApi, LogbookPage, LogbookYear, PastJob } from '@tradesman/contract/api/logbook';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { anyOfFew } from '../../../db/expressions';
import { readCursor, toPage } from '../../../http/paging';
import type { Call } from '../../../http/route';
import { selectBookings } from '../../jobs/bookings/read-bookings';
import { showBooking } from '../../jobs/bookings/show-booking';
import { PARTY_COLUMN } from '../../jobs/read-jobs';
import { workOnShow, type Work } from '../../work-records/read-record';
import { hasTypedWords, isAtAddressAndOfTrade } from './filters';
import { homeOf, readHomes, type Home } from './read-homes';

type Listing = Call<typeof logbookApi.list>;

const SORT_KEY = z.tuple([instant, z.int()]);

/** Of the query's row of `jobs`. */
const ENTRY: RawBuilder<Work & Pick<PastJob['entry'], 'year' | 'costs' | 'invoiceIds'>> = sql`(
  select to_json(entry) from (
    select year, costs, invoice_ids, note, coalesce(record.photo_ids, '{}') as photo_ids
    from logbook_entries left join work_records record on record.job_id = jobs.id and completed
    where logbook_entries.job_id = jobs.id) as entry)`;

/** Of the query's `matching`. */
const YEARS = sql`(
  select json_agg(summed order by year desc) from (
    select year, completed_jobs, coalesce(totals, '[]') as totals
    from (select year, count(*) filter (where completed) as completed_jobs from matching group by year) as counted
    left join (
      select year,
        json_agg(json_build_object('currency', currency, 'amount', amount, 'jobs', jobs) order by jobs desc, currency)
          as totals
      from (
        select year, currency, sum(amount) as amount, count(*) as jobs from (
          select year, currency, amount from matching where currency is not null
          union all
          select year, cost.* from matching, jsonb_to_recordset(other_costs) as cost (currency text, amount numeric)
          where other_costs is not null) as costs
        group by 1, 2) as by_currency
      group by year) as priced using (year)) as summed)`;

export async function listPastJobs(call: Listing): Promise<LogbookPage> {
  const { db, caller, query, now } = call;
  const homes = await readHomes(db, caller);
  const { bookingIds, years } = await findMatches(call, homes);
  const bookings = await selectBookings(db)
    .select(ENTRY.as('entry'))
    .where('bookings.id', '=', anyOfFew(bookingIds))
    .orderBy('slotStart', 'desc')
    .orderBy('bookings.seq', 'desc')
    .execute();

  const page = toPage(
    bookings,
    query.limit,
    ({ slotStart, seq }) => [slotStart, seq],
    (booking) => booking,
  );
  const items = page.items
    // A job may have been opened again since it was found.
    .filter(({ entry }) => entry)
    .map(({ entry, ...booking }) => {
      const { note, photoIds } = workOnShow(entry, booking);
      const addressId = homeOf(homes, booking.jobId)?.id ?? null;
      return {
        ...showBooking(booking, caller.role, now),
        entry: { ...entry, note, photoCount: photoIds.length, addressId },
      };
    });
  return { ...page, items, years: years ?? [], addresses: homes.filter(({ hasPastJob }) => hasPastJob) };
}

/** One pass over the caller's entries gives both a page's ids, with one to spare, and the totals of them all. */
async function findMatches(
  { db, caller, query }: Listing,
  homes: Home[],
): Promise<{ bookingIds: string[]; years: LogbookYear[] | null }> {
  const after = readCursor(query.cursor, SORT_KEY);
  const conditions = [
    sql`${sql.ref(PARTY_COLUMN[caller.role])} = ${caller.id}`,
    isAtAddressAndOfTrade(query, homes),
    ...(await hasTypedWords(db, query.q, caller)),
    after ? sql`(slot_start, seq) < (${after[0]}::timestamptz, ${after[1]}::bigint)` : sql`true`,
  ];
  const { rows } = await sql<{ bookingIds: string[]; years: LogbookYear[] | null }>`
    with matching as (
      select booking_id, slot_start, seq, year, completed, currency, amount, other_costs
      from logbook_entries entry where ${sql.join(conditions, sql` and `)})
    select ${after ? sql`null` : YEARS} as years, array(
      select booking_id from matching order by slot_start desc, seq desc limit ${query.limit + 1}
    ) as booking_ids`.execute(db);
  return rows[0] ?? { bookingIds: [], years: null };
}
