import type { WorkRecord, workRecordsApi } from '@tradesman/contract/api/work-records';
import { notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { readRecord } from './read-record';

export async function setReminder({
  db,
  caller,
  params,
  body,
}: Call<typeof workRecordsApi.setReminder>): Promise<WorkRecord> {
  await db
    .updateTable('workRecords')
    .set({ reminderOn: body.on })
    .where((is) => is.and({ jobId: params.id, remindedId: caller.id }))
    .returning('jobId')
    .executeTakeFirstOrThrow(notFound);
  return readRecord(db, params.id, caller);
}
