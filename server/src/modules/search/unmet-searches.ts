import { WIDEST_RADIUS_KM, type searchApi } from '@tradesman/contract/api/search';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Call } from '../../http/route';
import { firstMonitoredDay, utcDate } from '../monitoring/daily-figures';
import { nearestTown } from '../places/nearest';
import { asked, mayMatch } from './matching';
import { readSearchText } from './read-search-text';
import { rings } from './rings';

/**
 * The app reports a search that came up empty, since only it knows when typing has ended. That may be down to a filter,
 * a small radius or a block, so it counts only if a guest's widest search would find nobody either.
 */
export async function countUnmetSearch({ db, body, now }: Call<typeof searchApi.countUnmet>): Promise<void> {
  const widest = await readSearchText(db, { ...body, radiusKm: WIDEST_RADIUS_KM, callerId: undefined, now });
  await sql`
    insert into unmet_searches (town_id, trade, day)
    select id, ${body.trade ?? null}, ${utcDate(now)} from ${nearestTown(body)} town
    where not exists (
      select from ${asked(widest)}, ${rings(widest)},
        lateral (select from listings where ${mayMatch(widest)} limit 1) found)
    on conflict (town_id, trade, day) do update set count = unmet_searches.count + 1`.execute(db);
}

export async function forgetOldUnmetSearches({ db }: Context, now: Date): Promise<void> {
  await db.deleteFrom('unmetSearches').where('day', '<', firstMonitoredDay(now)).execute();
}
