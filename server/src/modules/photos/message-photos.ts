import { sql, type RawBuilder } from 'kysely';
import { anyOf, type IdOrColumn } from '../../db/expressions';
import type { Db } from '../../db/schema';

/** Of the query's row of `messages`. PostgreSQL needs to see this to use their index. */
export const MESSAGE_HAS_PHOTOS = sql<boolean>`messages.photo_ids <> '{}'`;

export function messageHolds(photoId: IdOrColumn): RawBuilder<boolean> {
  return sql`${MESSAGE_HAS_PHOTOS} and messages.photo_ids @> array[${photoId}::uuid]`;
}

/** Of the query's rows of `problems` and `photos`. A problem's photos have the use `message` too. */
export const PROBLEM_HOLDS_PHOTO = sql`problems.customer_id = owner_id and photos.id = any(problems.photo_ids)`;

/** Removes those of these photos that no message or problem holds any longer. */
export async function removeOrphanedMessagePhotos(db: Db, photoIds: string[]): Promise<void> {
  await db
    .deleteFrom('photos')
    .where('id', '=', anyOf(photoIds))
    .where(sql<boolean>`not exists (select from messages where ${messageHolds(sql.ref('photos.id'))})`)
    .where(sql<boolean>`not exists (select from problems where ${PROBLEM_HOLDS_PHOTO})`)
    .execute();
}
