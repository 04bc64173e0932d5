import type { PhotoUse } from '@tradesman/contract/api/photos';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import { inBatches } from '../../background/in-batches';
import type { Context } from '../../context';
import { anyOf } from '../../db/expressions';
import type { Db } from '../../db/schema';

const BATCH_SIZE = 100;

export function expiryFrom(now: Date): Date {
  return shift(now, DAY);
}

/** A job's photos are claimed just before the job is written, which may yet fail. So the job is looked for. */
export function removeUnattachedPhotos({ db }: Context, now: Date): Promise<void> {
  return inBatches(BATCH_SIZE, async () => {
    const { rows } = await sql`
      with due as (
        select id, case use
          when 'job' then exists (select from jobs where customer_id = owner_id and photos.id = any(photo_ids))
          else use is not null end as attached
        from photos where expires_at <= ${now} limit ${BATCH_SIZE} for update skip locked
      ), kept as (
        update photos set expires_at = null from due where photos.id = due.id and attached
      ), removed as (
        delete from photos using due where photos.id = due.id and not attached
      )
      select id from due`.execute(db);
    return rows.length;
  });
}

export async function removePhoto(db: Db, { id }: { id: string }): Promise<void> {
  await db.deleteFrom('photos').where('id', '=', id).execute();
}

export async function removePhotosExcept(
  db: Db,
  which: { ownerId: string; use: PhotoUse },
  keptIds: string[],
): Promise<void> {
  await db
    .deleteFrom('photos')
    .where((is) => is.and(which))
    .where((is) => is.not(is('id', '=', anyOf(keptIds))))
    .execute();
}
