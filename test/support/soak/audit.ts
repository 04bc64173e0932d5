import type { Db } from '@tradesman/server/db/schema';
import { sql, type RawBuilder } from 'kysely';
import type { Ledger } from './ledger';

type Questions = Record<string, RawBuilder<unknown>>;

async function count(db: Db, query: RawBuilder<unknown>) {
  const { rows } = await sql<{ count: number }>`select count(*) from (${query}) as found`.execute(db);
  return rows[0]!.count;
}

async function countEach(db: Db, questions: Questions) {
  const counts: Record<string, number> = {};
  for (const [name, query] of Object.entries(questions)) counts[name] = await count(db, query);
  return counts;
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
export function countViolations(db: Db, ledger: Ledger) {
  return countEach(db, { ...brokenPromises(ledger), ...WRONG_JOBS, ...WRONG_BOOKS });
}

const EVERY_ID = sql.join(
  [
    'bookings',
    'jobs',
    'clients',
    'enquiries',
    'quotes',
    'messages',
    'reviews',
    'invoices',
    'payments',
    'problems',
  ].map((table) => sql`select id from ${sql.table(table)}`),
  sql` union all `,
);

function brokenPromises(ledger: Ledger): Questions {
  const ids = (list: Iterable<string>) => sql`select unnest(${[...list]}::uuid[])`;
  return {
    'acknowledged things lost': sql`${ids(ledger.made)} except (${EVERY_ID})`,
    'removed things still there': sql`${ids(ledger.removed)} intersect (${EVERY_ID})`,
    'acknowledged statuses lost': sql`
      select * from json_to_recordset(${JSON.stringify(ledger.statuses)}) as told (id uuid, status text)
      except select booking_id, status from job_events`,
    'acknowledged invoice numbers changed': sql`
      select * from json_to_recordset(${JSON.stringify(ledger.numbers)}) as told (id uuid, number text)
      except select id, number from invoices`,
    'acknowledged work records lost': sql`${ids(ledger.recordedJobIds)} except select job_id from work_records`,
    'settled problems still open': sql`
      ${ids(ledger.settledProblemIds)} except select id from problems where status = 'settled'`,
  };
}

const WRONG_JOBS: Questions = {
  // Each job is sent one of these at most, and each own job has a client of its own.
  'doubled messages, quotes, problems or own jobs': sql`
    select from messages group by job_id having count(*) > 1
    union all select from quotes group by job_id having count(*) > 1
    union all select from problems group by job_id having count(*) > 1
    union all select from jobs where customer_id is null group by client_id having count(*) > 1`,
  'enquiries with two winners': sql`
    select from enquiries e join quotes q using (job_id) where q.status = 'accepted' group by e.id having count(*) > 1`,
  'half-booked quotes': sql`
    select from quotes q where (select count(*) from bookings where job_id = q.job_id)
      <> case when status = 'accepted' then jsonb_array_length(visits) else 0 end`,
  'own jobs without both their days': sql`
    select from jobs where customer_id is null and (select count(*) from bookings where job_id = jobs.id) <> 2`,
  'statuses without their history': sql`
    select from bookings b
    where status is distinct from (
      select status from job_events where job_id = b.job_id and booking_id = b.id order by seq desc limit 1)`,
  'bookings without their job and client': sql`
    select job_id from bookings except select jobs.id from jobs join clients on clients.id = client_id`,
  // Of requests for a slot. An expiry is told to both parties.
  'transitions without exactly their notifications': sql`
    select from bookings b join jobs on jobs.id = b.job_id and service_id is not null
    where (select count(*) from job_events where job_id = b.job_id) + (status = 'expired')::int <> (
      select count(*) from notifications where booking_id = b.id and kind in ('new_request', 'status_change'))`,
  'doubled reminders': sql`
    select from notifications where kind like '%reminder%'
    group by booking_id, job_id, user_id, kind having count(*) > 1`,
  'ratings that are not the mean of their reviews': sql`
    select from profiles p, lateral (select count(*), sum(stars) from reviews where tradesperson_id = p.user_id) r
    where p.rating_count <> r.count or p.rating_sum <> coalesce(r.sum, 0)`,
  'logbook entries missing or out of date': sql`
    select from past_jobs truth full join logbook_entries kept using (job_id)
    where exists (select * from jsonb_each(to_jsonb(truth)) except select * from jsonb_each(to_jsonb(kept)))
      or truth.job_id is null`,
};

const WRONG_BOOKS: Questions = {
  'invoice numbers skipped or repeated': sql`
    select tradesperson_id, kind, row_number() over (partition by tradesperson_id, kind) from invoices
    except select tradesperson_id, kind, split_part(number, '-', 2)::int from invoices`,
  'numbers taken without their invoice': sql`
    select from businesses
    where invoices_issued + credit_notes_issued <> (select count(*) from invoices where tradesperson_id = user_id)`,
  // No job is sent the same invoice twice, and no invoice the same payment.
  'doubled invoices or payments': sql`
    select from invoices group by job_id, kind, deposit, total having count(*) > 1
    union all select from payments group by invoice_id, amount having count(*) > 1`,
  'invoices whose paid is not the sum of their payments': sql`
    select from invoices i where paid <> (select coalesce(sum(amount), 0) from payments where invoice_id = i.id)`,
  'credit notes that do not mirror their invoice': sql`
    select from invoices i where (kind = 'credit_note' or counterpart_id is not null) and not exists (
      select from invoices where id = i.counterpart_id and counterpart_id = i.id and total = i.total and kind <> i.kind)`,
  'invoices that their customer was not told of': sql`
    select id from invoices where kind = 'invoice' and customer_id is not null except select invoice_id from notifications`,
};

/** Shows that the run reached what the audit is about. */
export function countWorkDone(db: Db) {
  return countEach(db, {
    bookings: sql`select from bookings`,
    'accepted quotes': sql`select from quotes where status = 'accepted'`,
    'urgent calls agreed': sql`select from enquiries where urgent and status = 'agreed'`,
    'own jobs': sql`select from jobs where customer_id is null`,
    expiries: sql`select from bookings where status = 'expired'`,
    reminders: sql`select from notifications where kind like '%reminder%'`,
    reviews: sql`select from reviews`,
    invoices: sql`select from invoices where kind = 'invoice'`,
    'credit notes': sql`select from invoices where kind = 'credit_note'`,
    payments: sql`select from payments`,
    'work records': sql`select from work_records`,
    problems: sql`select from problems`,
  });
}
