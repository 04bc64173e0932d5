import type { demandApi, UnansweredRequest } from '@tradesman/contract/api/demand';
import { id, instant } from '@tradesman/contract/api/fields';
import type { Page } from '@tradesman/contract/api/paging';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { zoneNamed } from '../../time/zone';
import { accountIn, showAccount } from './moderated-account';

interface Wait {
  id: string;
  jobId: string;
  endsAt: Date;
  isEnquiry: boolean;
}

const LISTS = {
  requested: { ofEnquiries: 'open', order: 'asc', follows: '>' },
  expired: { ofEnquiries: 'lapsed', order: 'desc', follows: '<' },
} as const;

// With `exists`, PostgreSQL would overlook the page's limit and read both tables whole.
const HAS_REPLIED = sql<boolean>`(
  (select count(*) > 0 from messages where job_id = jobs.id and sender_id = jobs.tradesperson_id)
  or (select count(*) > 0 from proposals where booking_id = waits.id and proposer = 'tradesperson'))`;

/** A request expires at its start and an enquiry when it lapses, so both lists begin with the ends nearest to now. */
export async function listUnansweredRequests({
  db,
  query,
  language,
}: Call<typeof demandApi.listUnansweredRequests>): Promise<Page<UnansweredRequest>> {
  const last = readCursor(query.cursor, z.tuple([instant, id]));
  const { ofEnquiries, order, follows } = LISTS[query.status];
  const firstOf = (all: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select * from (${all}) as waits (id, job_id, ends_at, is_enquiry)
    where ${last ? sql`(ends_at, id) ${sql.raw(follows)} (${new Date(last[0])}, ${last[1]})` : sql`true`}
    order by ends_at ${sql.raw(order)}, id ${sql.raw(order)} limit ${query.limit + 1})`;
  const requests = firstOf(sql`
    select id, job_id, slot_start, false from bookings where status = ${sql.lit(query.status)}`);
  const enquiries = firstOf(sql`
    select job_id, job_id, lapses_at, true from enquiries
    where status = ${sql.lit(ofEnquiries)} and (select count(*) = 0 from quotes where job_id = enquiries.job_id)`);

  const rows = await db
    .selectFrom(
      firstOf(sql`${requests} union all ${enquiries}`)
        .$castTo<Wait>()
        .as('waits'),
    )
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select(['waits.id', 'isEnquiry', 'endsAt', 'serviceName', 'area', 'createdAt', 'timezone'])
    .select([accountIn('jobs.tradesperson_id').as('tradesperson'), HAS_REPLIED.as('replied')])
    .orderBy('endsAt', order)
    .orderBy('waits.id', order)
    .execute();
  return toPage(
    rows,
    query.limit,
    (request) => [request.endsAt.toISOString(), request.id],
    ({ createdAt, endsAt, tradesperson, ...request }) => ({
      ...request,
      tradesperson: showAccount(tradesperson, language),
      requestedAt: createdAt.toISOString(),
      localStart: zoneNamed(request.timezone).localTime(endsAt.getTime()),
    }),
  );
}
