import { MONITORED_DAYS, type DayFigures, type monitoringApi } from '@tradesman/contract/api/monitoring';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/schema';
import type { Call } from '../../http/route';

export const utcDate = (instant: Date): string => instant.toISOString().slice(0, 10);
export const firstMonitoredDay = (now: Date): string => utcDate(shift(now, (1 - MONITORED_DAYS) * DAY));

export async function countUsage({ db, body, now }: Call<typeof monitoringApi.countUsage>): Promise<void> {
  await db
    .insertInto('usageCounts')
    .values({ day: utcDate(now), event: body.event })
    .onConflict((counted) =>
      counted.columns(['day', 'event']).doUpdateSet({ count: sql`usage_counts.count + 1` }),
    )
    .execute();
}

export async function readDailyFigures(db: Db, now: Date): Promise<DayFigures[]> {
  const { rows } = await sql<DayFigures>`
    select date, asked.*, used.*
    from (select ${firstMonitoredDay(now)}::date + n as date from generate_series(0, ${sql.lit(MONITORED_DAYS - 1)}) n) days,
      lateral (
        select count(*) as requests, count(answer) as settled, count(*) filter (where answer = 'confirmed') as confirmed
        from jobs
        where customer_id is not null
          and created_at >= date::timestamp at time zone 'UTC' and created_at < (date + 1)::timestamp at time zone 'UTC'
      ) asked,
      lateral (
        select coalesce(sum(count) filter (where event = 'app_opened'), 0) as app_openings,
          coalesce(sum(count) filter (where event in ('search_with_results', 'search_without_result')), 0) as searches,
          coalesce(sum(count) filter (where event = 'search_without_result'), 0) as searches_without_result
        from usage_counts where day = date
      ) used
    order by date`.execute(db);
  return rows;
}

export async function forgetOldUsage({ db }: Context, now: Date): Promise<void> {
  await db.deleteFrom('usageCounts').where('day', '<', firstMonitoredDay(now)).execute();
}
