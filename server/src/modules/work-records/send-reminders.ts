import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { sql } from 'kysely';
import { inBatches } from '../../background/in-batches';
import type { Context } from '../../context';
import { anyOf } from '../../db/expressions';
import type { Trx } from '../../db/schema';
import { zoneNamed } from '../../time/zone';
import { notificationFor } from '../jobs/bookings/notify-party';
import { BOOKINGS_PER_STATEMENT, selectBookings } from '../jobs/bookings/read-bookings';
import { notify } from '../notifications/notify';
import { notBookedAgain } from './booked-again';
import { selectDueWork } from './due-again';
import { ADD_OWN_JOB_AGAIN, BOOK_AGAIN, BOOK_SOMEONE_ELSE } from './record-notifications';
import { endOfNight } from './reminder-times';

export function remindOfDueWork({ db }: Context, now: Date): Promise<void> {
  return inBatches(BOOKINGS_PER_STATEMENT, () => db.transaction().execute((trx) => remindBatch(trx, now)));
}

async function remindBatch(trx: Trx, now: Date): Promise<number> {
  const claimed = await trx
    .selectFrom('workRecords')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select(['jobId', 'timezone'])
    .where(
      sql<boolean>`job_id = any(array(
        select job_id from work_records where remind_at <= ${now}
        limit ${sql.lit(BOOKINGS_PER_STATEMENT)} for no key update skip locked))`,
    )
    .execute();
  if (claimed.length === 0) return 0;

  // What is found at night, as after downtime, waits for the morning.
  const records = claimed.map((record) => ({ ...record, next: endOfNight(zoneNamed(record.timezone), now) }));
  await sql`
    update work_records set remind_at = later.at
    from unnest(${records.map(({ jobId }) => jobId)}::uuid[], ${records.map(({ next }) => next)}::timestamptz[])
      as later (id, at)
    where job_id = later.id`.execute(trx);

  await remindOf(
    trx,
    records.filter(({ next }) => !next).map(({ jobId }) => jobId),
    now,
  );
  return claimed.length;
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
    if (!visit[recipient].notificationsOn) return [];
    const news = isOwnJob(visit) ? ADD_OWN_JOB_AGAIN : bookable ? BOOK_AGAIN : BOOK_SOMEONE_ELSE;
    return { ...notificationFor(visit, recipient, news), jobId, onceKey: `due_again:${jobId}:${dueOn}` };
  });
  await notify(trx, reminders, now);
}
