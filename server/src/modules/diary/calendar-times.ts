import type { Interval } from '@tradesman/contract/rules/working-hours';
import { sql } from 'kysely';
import type { Db, Trx } from '../../db/schema';

const keyOf = ({ start, end }: Interval): string => `${start} ${end}`;

export async function readCalendarTimes(db: Db, calendarId: string): Promise<(Interval & { id: string })[]> {
  const { rows } = await sql<Interval & { id: string }>`
    select id, date_part('epoch', starts_at) * 1000 as start, date_part('epoch', ends_at) * 1000 as end
    from busy_times where calendar_id = ${calendarId} order by starts_at`.execute(db);
  return rows;
}

/** For use inside `changeDiary`. It writes only the difference, which after most readings is none. */
export async function replaceCalendarTimes(
  trx: Trx,
  calendar: { id: string; tradespersonId: string },
  times: Interval[],
): Promise<void> {
  const missing = new Map(times.map((time) => [keyOf(time), time]));
  const goneIds: string[] = [];
  for (const stored of await readCalendarTimes(trx, calendar.id))
    if (!missing.delete(keyOf(stored))) goneIds.push(stored.id);

  await sql`
    with gone as (delete from busy_times where id = any(${goneIds}))
    insert into busy_times (tradesperson_id, calendar_id, starts_at, ends_at)
    select ${calendar.tradespersonId}, ${calendar.id}, to_timestamp(start / 1000), to_timestamp("end" / 1000)
    from json_to_recordset(${JSON.stringify([...missing.values()])}) as added (start float8, "end" float8)`.execute(
    trx,
  );
}
