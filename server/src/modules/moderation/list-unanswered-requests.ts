import type { demandApi, UnansweredRequest } from '@tradesman/contract/api/demand';
import { id } from '@tradesman/contract/api/fields';
import type { Page } from '@tradesman/contract/api/paging';
import { sql } from 'kysely';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { zoneNamed } from '../../time/zone';
import { accountIn, showAccount } from './moderated-account';

// With `exists`, PostgreSQL would overlook the page's limit and read both tables whole.
const HAS_REPLIED = sql<boolean>`(
  (select count(*) > 0 from messages where job_id = jobs.id and sender_id = jobs.tradesperson_id)
  or (select count(*) > 0 from proposals where booking_id = bookings.id and proposer = 'tradesperson'))`;

/** A request expires at its start, so both lists begin with the starts that are nearest to now. */
export async function listUnansweredRequests({
  db,
  query,
  language,
}: Call<typeof demandApi.listUnansweredRequests>): Promise<Page<UnansweredRequest>> {
  const lastId = readCursor(query.cursor, id);
  const [order, follows] = query.status === 'requested' ? (['asc', '>'] as const) : (['desc', '<'] as const);
  const rows = await db
    .selectFrom('bookings')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select(['bookings.id', 'serviceName', 'area', 'bookings.createdAt', 'slotStart', 'timezone'])
    .select([accountIn('jobs.tradesperson_id').as('tradesperson'), HAS_REPLIED.as('replied')])
    .where('bookings.status', '=', sql.lit(query.status))
    .$if(!!lastId, (requests) =>
      requests.where(
        sql`(slot_start, bookings.id)`,
        follows,
        sql`(select slot_start, id from bookings where id = ${lastId})`,
      ),
    )
    .orderBy('slotStart', order)
    .orderBy('bookings.id', order)
    .limit(query.limit + 1)
    .execute();
  return toPage(
    rows,
    query.limit,
    (request) => request.id,
    ({ createdAt, slotStart, tradesperson, ...request }) => ({
      ...request,
      tradesperson: showAccount(tradesperson, language),
      requestedAt: createdAt.toISOString(),
      localStart: zoneNamed(request.timezone).localTime(slotStart.getTime()),
    }),
  );
}
