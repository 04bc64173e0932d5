import type { Job, jobsApi } from '@tradesman/contract/api/jobs';
import type { Page, PageQuery } from '@tradesman/contract/api/paging';
import type { Role } from '@tradesman/contract/rules/roles';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../db/schema';
import { pageBySeq } from '../../http/page-by-seq';
import type { Call } from '../../http/route';
import { loadJobs } from './load-jobs';
import { PARTY_COLUMN } from './read-jobs';
import { showWholeJob } from './read-whole-job';

type Party = { id: string; role: Role };
type JobIds = SelectQueryBuilder<Tables, 'enquiries', { jobId: string }>;

const MAX_BYTES_OF_A_PAGE = 500_000;
const BYTES_OF_A_BOOKING = 2000;

/** Roughly, for the query's row of `jobs`. */
const BYTES_OF_A_JOB = sql<number>`
  (select coalesce(sum(bytes), 0) from quotes where job_id = jobs.id)
  + (select count(*) * ${sql.lit(BYTES_OF_A_BOOKING)} from bookings where job_id = jobs.id)`;

export function listJobs(call: Call<typeof jobsApi.list>): Promise<Page<Job>> {
  const { db, caller, query, now } = call;
  const onTab = query.tab === 'open' ? selectUnsettled(db, caller, now) : selectFruitless(db, caller, now);
  return pageOfJobs(call, db.selectFrom('jobs').where('id', 'in', onTab));
}

/** Latest first. A page of very large jobs ends early, so that reading it holds nobody else up. */
export async function pageOfJobs(
  { db, caller, query, now }: { db: Db; caller: Party; query: PageQuery; now: Date },
  listed: SelectQueryBuilder<Tables, 'jobs', object>,
): Promise<Page<Job>> {
  const sized = listed.select(['id', 'seq', BYTES_OF_A_JOB.as('bytes')]);
  const asked = await pageBySeq(sized, 'desc', query, (job) => job);
  let total = 0;
  const limit = asked.items.filter(({ bytes }) => (total += bytes) <= MAX_BYTES_OF_A_PAGE).length || 1;
  const { items, nextCursor } =
    limit < asked.items.length ? await pageBySeq(sized, 'desc', { ...query, limit }, (job) => job) : asked;
  const jobs = await loadJobs(
    db,
    items.map(({ id }) => id),
    now,
  );
  return { items: jobs.reverse().map((job) => showWholeJob(job, caller.role, now)), nextCursor };
}

/** The ids of a party's jobs for which `isUnsettled` holds. */
export function selectUnsettled(db: Db, { id, role }: Party, now: Date): JobIds {
  const quoted = db
    .selectFrom('quotes')
    .select('jobId')
    .where(PARTY_COLUMN[role], '=', id)
    .where((is) => is('status', '=', 'open').and('expiresAt', '>', now));
  const withoutDates = db
    .selectFrom('quotes')
    .select('jobId')
    .where((is) => is.and({ [PARTY_COLUMN[role]]: id, awaitsDates: true }));
  return db
    .selectFrom('enquiries')
    .select('jobId')
    .where(PARTY_COLUMN[role], '=', id)
    .where((is) => is('status', '=', 'open').and('lapsesAt', '>', now))
    .union([quoted, withoutDates]);
}

function selectFruitless(db: Db, { id, role }: Party, now: Date): JobIds {
  // A customer's enquiry ends when all of its jobs have. A tradesperson knows only of their own.
  const unit = role === 'customer' ? 'id' : 'jobId';
  const own = db.selectFrom('enquiries').where(PARTY_COLUMN[role], '=', id);
  const fruitful = own.select(unit).where((is) =>
    is.or([
      is('jobId', 'in', selectUnsettled(db, { id, role }, now)),
      // The offset keeps PostgreSQL from hashing every booking that there is.
      sql<boolean>`exists (select from bookings where job_id = enquiries.job_id offset 0)`,
    ]),
  );
  return own.select('jobId').where(unit, 'not in', fruitful);
}
