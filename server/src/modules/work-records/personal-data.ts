import { sql, type RawBuilder } from 'kysely';
import { deleteRows, emptyRows, type EraseStep } from '../../db/erase-rows';
import { rowsInPages } from '../../db/in-pages';
import type { Feature } from '../../feature';
import { enteredFor, ownJobsOf } from '../jobs/personal-data';
import { erasePhotosIn } from '../photos/held-photos';
import { photoUrl } from '../photos/photo-url';
import { lastCompletedVisit } from './due-again';

function erasing(records: (id: string) => RawBuilder<boolean>): EraseStep[] {
  return [erasePhotosIn('workRecords', records), deleteRows('workRecords', records)];
}

export const forgettingAClient = erasing((clientId) => sql`job_id in ${ownJobsOf(clientId)}`);

export const personalData: Feature['personalData'] = {
  workRecords: {
    export(db, userId) {
      const all = db
        .selectFrom('workRecords')
        .innerJoin('jobs', 'jobs.id', 'jobId')
        .leftJoin('users as customer', 'customer.id', 'workRecords.customerId')
        .select(['jobId', 'note', 'workRecords.photoIds', 'dueAgainMonths', 'dueOn', 'workRecords.createdAt'])
        .select(sql<boolean | null>`case when reminded_id = ${userId} then reminder_on end`.as('reminderOn'));
      const received = all
        .where('workRecords.customerId', '=', userId)
        .where(lastCompletedVisit('id'), 'is not', null);
      const written = all
        .where('workRecords.tradespersonId', '=', userId)
        .where('deletionRequestedAt', 'is', null);
      return rowsInPages([received, written], {
        key: 'workRecords.seq',
        show: ({ photoIds, ...record }) => ({ ...record, photoUrls: photoIds.map(photoUrl) }),
      });
    },
    erase: [
      // A note or a photo of someone's home is their data too.
      ...erasing((id) => sql`customer_id = ${id}`),
      ...erasing((id) => sql`job_id in ${enteredFor(id)}`),
      // The note may name its author. The customer keeps the date, since the work will still be due.
      emptyRows('workRecords', ['tradespersonId'], { note: null, photoIds: [] }),
    ],
  },
};
