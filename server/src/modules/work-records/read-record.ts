import type { DueAgain, WorkRecord } from '@tradesman/contract/api/work-records';
import type { Db } from '../../db/schema';
import type { Caller } from '../../http/access';
import { notFound } from '../../http/api-error';
import { PARTY_COLUMN, selectJobs, type StoredJob } from '../jobs/read-jobs';
import { photoUrl } from '../photos/photo-url';
import { notBookedAgain } from './booked-again';
import { lastCompletedVisit, selectDueWork } from './due-again';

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
    .select(['note', 'workRecords.photoIds'])
    .where('jobId', '=', jobId)
    .where(lastCompletedVisit('id'), 'is not', null)
    .executeTakeFirst();
  const { note, photoIds } = workOnShow(record ?? NO_WORK, job);
  const dueAgain = record ? await readDueAgain(db, jobId, viewer.id) : null;
  return { note, photoUrls: photoIds.map(photoUrl), dueAgain };
}

async function readDueAgain(db: Db, jobId: string, viewerId: string): Promise<DueAgain | null> {
  const due = await selectDueWork(db)
    .select(['dueAgainMonths as months', 'remindedId'])
    .where('jobId', '=', jobId)
    .executeTakeFirst();
  if (!due?.months) return null;
  const { months, dueOn: date, bookable, reminderOn } = due;
  // What a customer turns off or books elsewhere is no business of the tradesperson's.
  if (due.remindedId !== viewerId) return { months, date, bookable, reminderOn: null, bookedAgain: null };
  const bookedAgain = (await notBookedAgain(db, [due])).length === 0;
  return { months, date, bookable, reminderOn, bookedAgain };
}
