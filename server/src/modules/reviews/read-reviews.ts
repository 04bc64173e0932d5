import type { Page } from '@tradesman/contract/api/paging';
import type { Review, reviewsApi } from '@tradesman/contract/api/reviews';
import { sql } from 'kysely';
import * as z from 'zod';
import { notFound } from '../../http/api-error';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { readableTradesperson } from '../people/tradespeople/readable-tradesperson';
import { showReview, type StoredReview } from './show-review';

const END_OF_TIME = Date.UTC(9999, 0);
const sortKey = z.tuple([z.int().min(0).max(END_OF_TIME), z.int()]);

export const REVIEWS_ON_SHOW = sql`
  select id, seq, stars, comment, service_name, reply, created_at,
    (select display_name from users where id = customer_id and deletion_requested_at is null) as customer_name
  from reviews where not hidden`;

// An outer join gives one row of nulls where there is no review, and no row where there is nothing to have one.
type Joined = (StoredReview & { seq: number }) | { id: null };

export async function listReviews(call: Call<typeof reviewsApi.list>): Promise<Page<Review>> {
  const { db, caller, params, query, language } = call;
  const [createdAt, seq] = readCursor(query.cursor, sortKey) ?? [END_OF_TIME, 0];
  const { rows } = await sql<Joined>`
    select page.* from ${readableTradesperson(params.id, caller)} tradesperson
    left join (
      ${REVIEWS_ON_SHOW} and tradesperson_id = ${params.id} and (created_at, seq) < (${new Date(createdAt)}, ${seq})
      order by created_at desc, seq desc limit ${query.limit + 1}) page on true
    order by created_at desc, seq desc`.execute(db);
  if (rows.length === 0) throw notFound();
  return toPage(
    rows.filter((row) => row.id !== null),
    query.limit,
    (row) => [row.createdAt.getTime(), row.seq],
    (row) => showReview(row, language),
  );
}

export async function readBookingReview(
  call: Call<typeof reviewsApi.ofBooking>,
): Promise<{ review: Review | null }> {
  const { db, caller, params, language } = call;
  const { rows } = await sql<Joined>`
    select review.* from bookings left join lateral (${REVIEWS_ON_SHOW} and job_id = bookings.job_id) review on true
    where bookings.id = ${params.id} and ${caller.id} in (customer_id, tradesperson_id)`.execute(db);
  const [row] = rows;
  if (!row) throw notFound();
  return { review: row.id === null ? null : showReview(row, language) };
}

export async function readSpread({
  db,
  caller,
  params,
}: Call<typeof reviewsApi.spread>): Promise<{ counts: number[] }> {
  const { rows } = await sql<{ counts: number[] }>`
    select coalesce(counts, '{0,0,0,0,0}') as counts
    from ${readableTradesperson(params.id, caller)} tradesperson
    left join star_counts on tradesperson_id = tradesperson.id`.execute(db);
  if (!rows[0]) throw notFound();
  return rows[0];
}
