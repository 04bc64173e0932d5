import { DAY, shift } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import type { Context } from '../../context';

const KEPT_AFTER_ITS_END = 30 * DAY;
const MAX_PER_RUN = 2000;

/** It needs no diary lock, since time that is over bears on no slot. */
export async function forgetOldBusyTimes({ db }: Context, now: Date): Promise<void> {
  await sql`
    delete from busy_times where id = any(array(
      select id from busy_times where ends_at <= ${shift(now, -KEPT_AFTER_ITS_END)}
      order by ends_at limit ${MAX_PER_RUN} for update skip locked))`.execute(db);
}
