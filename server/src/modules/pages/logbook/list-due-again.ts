import { date } from '@tradesman/contract/api/fields';
import type { DueJob, logbookApi } from '@tradesman/contract/api/logbook';
import type { Page } from '@tradesman/contract/api/paging';
import { addDays, dateOf } from '@tradesman/contract/text/local-time';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../../../http/paging';
import type { Call } from '../../../http/route';
import { CLIENT_NAME } from '../../people/clients/clients';
import { notBookedAgain } from '../../work-records/booked-again';
import { selectDueWork } from '../../work-records/due-again';
import { isAtAddressAndOfTrade } from './filters';
import { homeOf, readHomes } from './read-homes';

const SORT_KEY = z.tuple([date, z.int()]);
// Two months are enough to find a time. Until then, only the job's own page says when it is due.
const DAYS_SHOWN_AHEAD = 62;
const DAYS_SHOWN_AFTERWARDS = 180;
const READ_AT_ONCE = 50;

const OWN_CLIENT_NAME = sql<string | null>`(
  select ${CLIENT_NAME} from clients where id = jobs.client_id and jobs.customer_id is null)`;

export async function listDueAgain({
  db,
  caller,
  query,
  now,
}: Call<typeof logbookApi.dueAgain>): Promise<Page<DueJob>> {
  const today = dateOf(now.toISOString());
  const [fromDate, fromSeq] = readCursor(query.cursor, SORT_KEY) ?? [
    addDays(today, -DAYS_SHOWN_AFTERWARDS),
    0,
  ];
  const homes = await readHomes(db, caller);
  const records = selectDueWork(db)
    .select(['workRecords.seq', OWN_CLIENT_NAME.as('clientName')])
    .where((is) => is.and({ remindedId: caller.id, reminderOn: true }))
    .where(isAtAddressAndOfTrade(query, homes))
    .where('dueOn', '<=', addDays(today, DAYS_SHOWN_AHEAD))
    .orderBy('dueOn')
    .orderBy('workRecords.seq')
    .limit(READ_AT_ONCE);

  // Only here is it known which have been booked again, so it reads on until the page is full.
  const due = [];
  let last: { dueOn: string; seq: number } | undefined = { dueOn: fromDate, seq: fromSeq };
  while (last && due.length <= query.limit) {
    const isLater: RawBuilder<boolean> = sql`(due_on, work_records.seq) > (${last.dueOn}::date, ${last.seq}::bigint)`;
    const batch = await records.where(isLater).execute();
    due.push(...(await notBookedAgain(db, batch)));
    last = batch[READ_AT_ONCE - 1];
  }
  return toPage(
    due,
    query.limit,
    (record) => [record.dueOn, record.seq],
    ({ id, visitId, serviceName, clientName, dueOn }) => ({
      id,
      bookingId: visitId,
      title: serviceName,
      clientName,
      date: dueOn,
      addressLabel: homeOf(homes, id)?.label ?? null,
    }),
  );
}
