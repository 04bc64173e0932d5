import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { lockDiaries } from '../../db/change-diary';
import { firstBookableMinute } from './listed-starts';
import { LISTINGS_PER_BATCH, refreshListings } from './refresh-listings';

// A listing dated further ahead than this means that the clock has gone back. Servers' clocks differ by less.
const CLOCK_SLACK_MINUTES = 5;

/**
 * Rewrites listings that are half used up, newly booked, or from before the clock went back.
 * Search is exact without this, but has to read more diaries.
 */
export async function refreshDueListings({ db }: Context, now: Date): Promise<void> {
  // Neighbours that are written together share disk pages, so a search reads fewer.
  const { rows } = await sql<{ id: string }>`${dueListings(now)} order by band, lon`.execute(db);
  for (let from = 0; from < rows.length; from += LISTINGS_PER_BATCH) {
    const batch = rows.slice(from, from + LISTINGS_PER_BATCH).map(({ id }) => id);
    await db.transaction().execute(async (trx) => {
      await lockDiaries(trx, batch);
      // Another server may have got there first.
      const still = await sql<{
        id: string;
      }>`${dueListings(now)} and tradesperson_id = any(${batch})`.execute(trx);
      await refreshListings(
        trx,
        still.rows.map(({ id }) => id),
        now,
      );
    });
  }
}

function dueListings(now: Date): RawBuilder<{ id: string }> {
  return sql`
    select tradesperson_id as id from listings
    where (refresh_from <= ${firstBookableMinute(now)}
      or listed_from - extra_notice > ${firstBookableMinute(now) + CLOCK_SLACK_MINUTES}
      or tradesperson_id in (select tradesperson_id from newly_booked))`;
}
