import { isDeepStrictEqual } from 'node:util';
import type { WorkRecord, workRecordsApi } from '@tradesman/contract/api/work-records';
import { canMeet } from '@tradesman/contract/rules/disagreements';
import type { Translated } from '@tradesman/contract/text/language';
import { lockDiaries } from '../../db/change-diary';
import type { Trx } from '../../db/schema';
import { ApiError } from '../../http/api-error';
import { lockCaller } from '../../http/lock-caller';
import type { Call } from '../../http/route';
import { zoneNamed } from '../../time/zone';
import { notificationFor } from '../jobs/bookings/notify-party';
import type { StoredBooking } from '../jobs/bookings/read-bookings';
import { loadJobOf } from '../jobs/load-jobs';
import { notify, sendStreamEvent } from '../notifications/notify';
import { requireClient } from '../people/clients/clients';
import { claimPhotos } from '../photos/claim-photos';
import { removeOrphanedPhotos } from '../photos/held-photos';
import { NO_WORK, readRecord } from './read-record';
import { WORK_RECORDED } from './record-notifications';
import { dueDateAfter, reminderTimeFor } from './reminder-times';

type Saving = Call<typeof workRecordsApi.save>;

const NOT_COMPLETED: Translated = {
  en: 'This job is not marked as completed.',
  fr: 'Cette intervention n’est pas marquée comme terminée.',
};
// The same for every cause, so that it does not reveal a block.
const CLOSED: Translated = {
  en: 'This job’s record can no longer be changed.',
  fr: 'Le compte rendu de cette intervention ne peut plus être modifié.',
};

export function saveRecord(call: Saving): Promise<WorkRecord> {
  const { db, caller, params, now } = call;
  return db.transaction().execute(async (trx) => {
    await lockDiaries(trx, [caller.id]);
    await lockCaller(trx, caller);
    const job = await loadJobOf(trx, params.id, caller, now);
    if (!canMeet(job)) throw new ApiError('wrong_status', { message: CLOSED });
    await requireClient(trx, caller.id, job.clientId);
    const visit = job.bookings.findLast(({ status }) => status === 'completed');
    if (!visit) throw new ApiError('wrong_status', { message: NOT_COMPLETED });

    await writeRecord(trx, visit, call);
    return readRecord(trx, job.jobId, caller);
  });
}

async function writeRecord(trx: Trx, visit: StoredBooking, { caller, body, now }: Saving): Promise<void> {
  const { jobId } = visit;
  const before = await trx
    .selectFrom('workRecords')
    .select(['note', 'photoIds', 'dueAgainMonths'])
    .where('jobId', '=', jobId)
    .executeTakeFirst();
  const photos = { ownerId: caller.id, urls: body.photoUrls ?? [], use: 'work', field: 'photoUrls' } as const;
  const given = {
    note: body.note?.trim() || null,
    photoIds: await claimPhotos(trx, photos, now),
    dueAgainMonths: body.dueAgainMonths ?? null,
  };
  if (isDeepStrictEqual(given, { ...NO_WORK, dueAgainMonths: null, ...before })) return;

  const keepsItsDate = given.dueAgainMonths === before?.dueAgainMonths;
  const changes = { ...given, ...(!keepsItsDate && datesFor(given.dueAgainMonths, visit, now)) };
  const parties = { customerId: visit.customer.id, tradespersonId: caller.id };
  // Not an upsert, whose new row would be refused for having months and no date.
  if (before) await trx.updateTable('workRecords').set(changes).where('jobId', '=', jobId).execute();
  else
    await trx
      .insertInto('workRecords')
      .values({ jobId, ...parties, ...changes, createdAt: now })
      .execute();
  await removeOrphanedPhotos(trx, before?.photoIds ?? []);

  // A correction only brings the customer's open screens up to date.
  const news = { ...notificationFor(visit, 'customer', WORK_RECORDED), jobId };
  await (before ? sendStreamEvent(trx, news) : notify(trx, [news], now));
}

function datesFor(
  months: number | null,
  visit: StoredBooking,
  now: Date,
): { dueOn: string | null; remindAt: Date | null } {
  if (!months) return { dueOn: null, remindAt: null };
  const zone = zoneNamed(visit.timezone);
  const dueOn = dueDateAfter(visit.slotStart, months, zone);
  return { dueOn, remindAt: reminderTimeFor(dueOn, zone, now) };
}
