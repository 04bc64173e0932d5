import type { Db } from '@tradesman/server/db/schema';
import { sql, type RawBuilder } from 'kysely';
import type { Ledger } from './traffic';

async function count(db: Db, query: RawBuilder<unknown>) {
  const { rows } = await sql<{ count: number }>`select count(*) from (${query}) as found`.execute(db);
  return rows[0]!.count;
}

export function countOverlaps(db: Db) {
  return count(
    db,
    sql`
    select from bookings a join bookings b on a.tradesperson_id = b.tradesperson_id and a.id < b.id
    where a.active and b.active and a.slot_start < b.slot_end and b.slot_start < a.slot_end`,
  );
}

/** Holds the tables against what callers were told, and against each other. Every count should be 0. */
export async function countViolations(db: Db, ledger: Ledger) {
  return {
    'acknowledged bookings or statuses lost': await count(
      db,
      sql`
      select from json_to_recordset(${JSON.stringify(ledger.statuses)}) as told (id uuid, status text)
      where not exists (
        select from bookings b join job_events e on (e.job_id, e.booking_id) = (b.job_id, b.id)
        where b.id = told.id and e.status = told.status)`,
    ),
    'acknowledged reviews lost': await count(
      db,
      sql`
      select unnest(${ledger.reviewIds}::uuid[]) except select id from reviews`,
    ),
    'acknowledged messages lost': await count(
      db,
      sql`select unnest(${ledger.messageIds}::uuid[]) except select id from messages`,
    ),
    'acknowledged quotes lost': await count(
      db,
      sql`select unnest(${ledger.quoteIds}::uuid[]) except select id from quotes`,
    ),
    // Each job is sent one of either.
    'doubled messages or quotes': await count(
      db,
      sql`
      select from messages group by job_id having count(*) > 1
      union all select from quotes group by job_id having count(*) > 1`,
    ),
    'enquiries with two winners': await count(
      db,
      sql`
      select from enquiries e join quotes q using (job_id) where q.status = 'accepted' group by e.id having count(*) > 1`,
    ),
    'half-booked quotes': await count(
      db,
      sql`
      select from quotes q where (select count(*) from bookings where job_id = q.job_id)
        <> case when status = 'accepted' then jsonb_array_length(visits) else 0 end`,
    ),
    'own jobs without both their days': await count(
      db,
      sql`select from jobs where customer_id is null and (select count(*) from bookings where job_id = jobs.id) <> 2`,
    ),
    'statuses without their history': await count(
      db,
      sql`
      select from bookings b
      where status is distinct from (
        select status from job_events where job_id = b.job_id and booking_id = b.id order by seq desc limit 1)`,
    ),
    'bookings without their job and client': await count(
      db,
      sql`select job_id from bookings except select jobs.id from jobs join clients on clients.id = client_id`,
    ),
    // Of requests for a slot. An expiry is told to both parties.
    'transitions without exactly their notifications': await count(
      db,
      sql`
      select from bookings b join jobs on jobs.id = b.job_id and service_id is not null
      where (select count(*) from job_events where job_id = b.job_id) + (status = 'expired')::int <> (
        select count(*) from notifications where booking_id = b.id and kind in ('new_request', 'status_change'))`,
    ),
    'doubled reminders': await count(
      db,
      sql`
      select from notifications where kind like '%reminder%' group by booking_id, user_id, kind having count(*) > 1`,
    ),
    'ratings that are not the mean of their reviews': await count(
      db,
      sql`
      select from profiles p, lateral (select count(*), sum(stars) from reviews where tradesperson_id = p.user_id) r
      where p.rating_count <> r.count or p.rating_sum <> coalesce(r.sum, 0)`,
    ),
  };
}

/** Shows that the run reached what the audit is about. */
export async function countWorkDone(db: Db) {
  return {
    bookings: await count(db, sql`select from bookings`),
    'accepted quotes': await count(db, sql`select from quotes where status = 'accepted'`),
    'own jobs': await count(db, sql`select from jobs where customer_id is null`),
    expiries: await count(db, sql`select from bookings where status = 'expired'`),
    reminders: await count(db, sql`select from notifications where kind like '%reminder%'`),
    reviews: await count(db, sql`select from reviews`),
  };
}
