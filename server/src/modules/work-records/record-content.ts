import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { photoItems, textItems, type Item, type RemoveItem } from '../../user-content';
import { holdsPhoto } from '../photos/held-photos';

/** What a job's record has put before its customer. Undoing Complete does not hide it from a report. */
export async function recordItems(db: Db, jobId: string, customerId: string): Promise<Item[]> {
  const record = await db
    .selectFrom('workRecords')
    .select(['note', 'photoIds'])
    .where((is) => is.and({ jobId, customerId }))
    .executeTakeFirst();
  if (!record) return [];
  return [...textItems('work_note', jobId, record.note), ...photoItems('work_photo', ...record.photoIds)];
}

export const removeWorkNote: RemoveItem = (trx, { id }) =>
  trx.updateTable('workRecords').set({ note: null }).where('jobId', '=', id).execute();

export const detachWorkPhoto: RemoveItem = (trx, { id }) =>
  trx
    .updateTable('workRecords')
    .set({ photoIds: sql`array_remove(photo_ids, ${id})` })
    .where(holdsPhoto('workRecords', id))
    .execute();
