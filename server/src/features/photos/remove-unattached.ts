import { DAY, shift } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inBatches } from '../../jobs/in-batches';

const BATCH_SIZE = 100;

export function expiryFrom(now: Date): Date {
  return shift(now, DAY);
}

/** A job's photos are claimed just before its booking is written, which may yet fail. So the booking is looked for. */
export function removeUnattachedPhotos({ db }: Context, now: Date): Promise<void> {
  return inBatches(BATCH_SIZE, async () => {
    const { rows } = await sql`
      with due as (
        select id, case use
          when 'job' then exists (select from bookings where customer_id = owner_id and photos.id = any(photo_ids))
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
