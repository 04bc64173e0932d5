import { sql, type RawBuilder } from 'kysely';
import type { EraseStep } from '../../db/erase-rows';
import { anyOf, type IdOrColumn } from '../../db/expressions';
import type { Db } from '../../db/schema';

/** A table whose rows belong to a job, and list photos in `photo_ids`. Several rows may hold one photo. */
type Holder = 'messages' | 'problems' | 'workRecords';

// Photos are slow to delete.
const ROWS_PER_BATCH = 3;

/** Of the query's row of that table. PostgreSQL needs to see this to use the index of its photos. */
export function hasPhotos(table: Holder): RawBuilder<boolean> {
  return sql`${sql.table(table)}.photo_ids <> '{}'`;
}

export function holdsPhoto(table: Holder, photoId: IdOrColumn): RawBuilder<boolean> {
  return sql`${hasPhotos(table)} and ${sql.table(table)}.photo_ids @> array[${photoId}::uuid]`;
}

/** Removes those of these photos that no row holds any longer. */
export async function removeOrphanedPhotos(db: Db, photoIds: string[]): Promise<void> {
  if (photoIds.length === 0) return;
  const id = sql.ref<string>('photos.id');
  await db
    .deleteFrom('photos')
    .where('id', '=', anyOf(photoIds))
    .where(
      sql<boolean>`
        not exists (select from messages where ${holdsPhoto('messages', id)})
        and not exists (select from problems where customer_id = owner_id and ${holdsPhoto('problems', id)})
        and not exists (select from work_records where ${holdsPhoto('workRecords', id)})`,
    )
    .execute();
}

/** Takes the photos out of these rows, whoever sent them, and removes those that nothing else holds. */
export function erasePhotosIn(table: Holder, rows: (id: string) => RawBuilder<boolean>): EraseStep {
  return async (trx, id) => {
    const emptied = await sql<{ photoIds: string[] }>`
      with batch as materialized (
        select job_id, seq, photo_ids from ${sql.table(table)} where (${rows(id)}) and ${hasPhotos(table)}
        limit ${ROWS_PER_BATCH} for no key update)
      update ${sql.table(table)} as holder set photo_ids = '{}' from batch
      where holder.job_id = batch.job_id and holder.seq = batch.seq
      returning batch.photo_ids`.execute(trx);
    const photoIds = emptied.rows.flatMap((row) => row.photoIds);
    await removeOrphanedPhotos(trx, photoIds);
    return emptied.rows.length < ROWS_PER_BATCH ? undefined : 'more';
  };
}
