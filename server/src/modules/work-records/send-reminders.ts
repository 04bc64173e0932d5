import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { sql } from 'kysely';
import { inBatches } from '../../background/in-batches';
import type { Context } from '../../context';
import { anyOf } from '../../db/expressions';
import type { Trx } from '../../db/schema';
import { notificationFor } from '../jobs/bookings/notify-party';
import { BOOKINGS_PER_STATEMENT, selectBookings } from '../jobs/bookings/read-bookings';
import { notify } from '../notifications/notify';
import { notBookedAgain } from './booked-again';
import { selectDueWork } from './due-again';
import { ADD_OWN_JOB_AGAIN, BOOK_AGAIN, BOOK_SOMEONE_ELSE } from './record-notifications';

export function remindOfDueWork({ db }: Context, now: Date): Promise<void> {
  return inBatches(BOOKINGS_PER_STATEMENT, () => db.transaction().execute((trx) => remindBatch(trx, now)));
}

async function remindBatch(trx: Trx, now: Date): Promise<number> {
  const claimed = await trx
    .updateTable('workRecords')
    .set({ remindAt: null })
    .where(
      sql<boolean>`job_id = any(array(
        select job_id from work_records where remind_at <= ${now}
        limit ${sql.lit(BOOKINGS_PER_STATEMENT)} for no key update skip locked))`,
    )
    .returning('jobId')
    .execute();
  const jobIds = claimed.map(({ jobId }) => jobId);
  if (jobIds.length > 0) await remindOf(trx, jobIds, now);
  return jobIds.length;
}

async function remindOf(trx: Trx, jobIds: string[], now: Date): Promise<void> {
  const wanted = await selectDueWork(trx)
    .where('jobId', '=', anyOf(jobIds))
    .where('reminderOn', '=', true)
    .execute();
  const due = await notBookedAgain(trx, wanted);
  const visits = await selectBookings(trx)
    .where('bookings.id', '=', anyOf(due.map(({ visitId }) => visitId)))
    .execute();
  const reminders = due.flatMap(({ id: jobId, visitId, dueOn, bookable }) => {
    const visit = visits.find(({ id }) => id === visitId);
    if (!visit) return [];
    const recipient = isOwnJob(visit) ? 'tradesperson' : 'customer';
    if (!visit[recipient].notificationsOn || visit[recipient].suspended) return [];
    const news = isOwnJob(visit) ? ADD_OWN_JOB_AGAIN : bookable ? BOOK_AGAIN : BOOK_SOMEONE_ELSE;
    return { ...notificationFor(visit, recipient, news), jobId, onceKey: `due_again:${jobId}:${dueOn}` };
  });
  await notify(trx, reminders, now);
}
