import { sql, type RawBuilder } from 'kysely';
import { anyOf, type IdOrColumn } from '../../db/expressions';
import type { Db } from '../../db/schema';

/** Of the query's row of `messages`. PostgreSQL needs to see this to use their index. */
export const MESSAGE_HAS_PHOTOS = sql<boolean>`messages.photo_ids <> '{}'`;

export function messageHolds(photoId: IdOrColumn): RawBuilder<boolean> {
  return sql`${MESSAGE_HAS_PHOTOS} and messages.photo_ids @> array[${photoId}::uuid]`;
}

/** Removes those of these photos that no message holds any longer. */
export async function removeOrphanedMessagePhotos(db: Db, photoIds: string[]): Promise<void> {
  await db
    .deleteFrom('photos')
    .where('id', '=', anyOf(photoIds))
    .where(sql<boolean>`not exists (select from messages where ${messageHolds(sql.ref('photos.id'))})`)
    .execute();
}
