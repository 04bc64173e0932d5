import { sql, type RawBuilder } from 'kysely';
import { anyOf, type IdOrColumn } from '../../db/expressions';
import type { Db } from '../../db/schema';

/** Of the query's row of `work_records`. PostgreSQL needs to see this to use their index. */
export const RECORD_HAS_PHOTOS = sql<boolean>`work_records.photo_ids <> '{}'`;

export function recordHolds(photoId: IdOrColumn): RawBuilder<boolean> {
  return sql`${RECORD_HAS_PHOTOS} and work_records.photo_ids @> array[${photoId}::uuid]`;
}

export function isOfWorkDoneFor(customerId: string | null, photoId: string): RawBuilder<boolean> {
  return sql`exists (
    select from work_records join bookings using (job_id)
    where work_records.customer_id = ${customerId} and ${recordHolds(photoId)} and status = 'completed')`;
}

/** Removes those of these photos that no record of work holds any longer. */
export async function removeOrphanedWorkPhotos(db: Db, photoIds: string[]): Promise<void> {
  if (photoIds.length === 0) return;
  await db
    .deleteFrom('photos')
    .where('id', '=', anyOf(photoIds))
    .where(sql<boolean>`not exists (select from work_records where ${recordHolds(sql.ref('photos.id'))})`)
    .execute();
}
