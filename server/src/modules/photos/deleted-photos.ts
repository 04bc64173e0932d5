import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { notFound } from '../../http/api-error';

/** Of the query's row of `photos`. A problem's photos are its reporter's own. */
export const IS_REPORTED = sql<boolean>`exists (
  select from reports where (subject_id = owner_id or reporter_id = owner_id) and photos.id = any(photo_ids))`;

/** For an unused upload too. To its owner it is gone at once, so nothing tells them of a report. */
export async function deleteSentPhoto(db: Db, photo: { id: string; ownerId: string }): Promise<void> {
  await db
    .updateTable('photos')
    .set({ deleted: true, expiresAt: null })
    .where((is) => is.and({ ...photo, deleted: false }))
    .where((is) => is('use', 'is', null).or('use', 'in', ['job', 'message']))
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  await db
    .deleteFrom('photos')
    .where('id', '=', photo.id)
    .where((is) => is.not(IS_REPORTED))
    .execute();
}

/** Those that were kept for the operators, once their reports are closed. */
export async function removeDeletedPhotos({ db }: { db: Db }): Promise<void> {
  await db
    .deleteFrom('photos')
    .where(sql<boolean>`deleted and not ${IS_REPORTED}`)
    .execute();
}
