import type { WorkRecord } from '@tradesman/contract/api/work-records';
import type { Db } from '../../db/schema';
import type { Caller } from '../../http/access';
import { notFound } from '../../http/api-error';
import { PARTY_COLUMN, selectJobs, type StoredJob } from '../jobs/read-jobs';
import { photoUrl } from '../photos/photo-url';
import { IS_BOOKABLE, isBookedAgain, LAST_COMPLETED_VISIT, LATER_SITES } from './due-again';

export interface Work {
  note: string | null;
  photoIds: string[];
}

export const NO_WORK: Work = { note: null, photoIds: [] };

/** Like a job's description, it is hidden once the customer has left. Nobody's photos are served after they leave. */
export function workOnShow({ note, photoIds }: Work, { customer, tradesperson }: StoredJob): Work {
  return customer.deleted ? NO_WORK : { note, photoIds: tradesperson.deleted ? [] : photoIds };
}

export async function readRecord(
  db: Db,
  jobId: string,
  viewer: Pick<Caller, 'id' | 'role'>,
): Promise<WorkRecord> {
  const job = await selectJobs(db)
    .where('id', '=', jobId)
    .where(PARTY_COLUMN[viewer.role], '=', viewer.id)
    .executeTakeFirstOrThrow(notFound);
  const record = await db
    .selectFrom('workRecords')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select(['note', 'workRecords.photoIds', 'dueAgainMonths', 'dueOn', 'remindedId', 'reminderOn'])
    .select([LAST_COMPLETED_VISIT.as('visitId'), IS_BOOKABLE.as('bookable'), LATER_SITES.as('laterSites')])
    .where('jobId', '=', jobId)
    .executeTakeFirst();
  if (!record || (!record.visitId && viewer.role === 'customer'))
    return { note: null, photoUrls: [], dueAgain: null };

  const { dueAgainMonths: months, dueOn: date, bookable, laterSites } = record;
  const { note, photoIds } = workOnShow(record, job);
  // What a customer books elsewhere is no business of the tradesperson's.
  const reminder =
    record.remindedId === viewer.id
      ? { reminderOn: record.reminderOn, bookedAgain: isBookedAgain({ ...job, laterSites }) }
      : { reminderOn: null, bookedAgain: null };
  return {
    note,
    photoUrls: photoIds.map(photoUrl),
    dueAgain: months && date ? { months, date, bookable, ...reminder } : null,
  };
}
