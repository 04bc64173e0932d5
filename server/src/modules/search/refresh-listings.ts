import type { Trade } from '@tradesman/contract/rules/trades';
import { sql, type Insertable } from 'kysely';
import { anyOfFew } from '../../db/expressions';
import type { Trx } from '../../db/schema';
import type { Listings } from '../../db/tables';
import { diaryForSlots, toDiary, type StoredDiary } from '../diary/read-diary';
import { isVisible } from '../people/tradespeople/is-visible';
import { MEAN_RATING } from '../people/tradespeople/ratings';
import { bandOf, chordOfRadius, pointInSpace } from './geometry';
import { listStarts } from './listed-starts';
import { indexedForm, listedWords, wordsIn } from './search-words';

export const LISTINGS_PER_BATCH = 250;

interface Source {
  tradespersonId: string;
  lat: number;
  lon: number;
  serviceRadiusKm: number;
  ratingAvg: number;
  ratingCount: number;
  checkedUntil: Date;
  onCallUntil: Date | null;
  trades: Trade[];
  displayName: string;
  skillsAndServices: string[];
  timezone: string;
  shortestMinutes: number;
  longestMinutes: number;
  diary: StoredDiary | null;
}

/** Rewrites what search knows of these tradespeople. `changeDiary` runs it after every change. */
export async function refreshListings(trx: Trx, tradespersonIds: string[], now: Date): Promise<void> {
  const ids = [...new Set(tradespersonIds)];
  for (let from = 0; from < ids.length; from += LISTINGS_PER_BATCH) {
    const batch = ids.slice(from, from + LISTINGS_PER_BATCH);
    const listings = (await readSources(trx, batch, now)).map((source) => toListing(source, now));
    await sql`
      with settled as (delete from newly_booked where tradesperson_id = any(${batch}))
      delete from listings where tradesperson_id = any(${batch})`.execute(trx);
    if (listings.length > 0) await trx.insertInto('listings').values(listings).execute();
  }
}

async function readSources(trx: Trx, ids: string[], now: Date): Promise<Source[]> {
  const id = sql.ref<string>('profiles.user_id');
  const { rows } = await sql<Source>`
    select user_id as tradesperson_id, base_lat as lat, base_lon as lon, service_radius_km, trades, timezone,
      coalesce(${MEAN_RATING}, 0) as rating_avg, rating_count,
      coalesce(checked_until, 'epoch') as checked_until, on_call_until,
      display_name, skills || service_names as skills_and_services, shortest_minutes, longest_minutes,
      ${diaryForSlots(id, now)} as diary
    from profiles join users on users.id = user_id,
      lateral (
        select array_agg(name order by seq) as service_names,
          min(duration_minutes) as shortest_minutes, max(duration_minutes) as longest_minutes
        from services where tradesperson_id = user_id) offered
    where user_id = ${anyOfFew(ids)} and ${isVisible(id)}`.execute(trx);
  return rows;
}

function toListing(source: Source, now: Date): Insertable<Listings> {
  const {
    serviceRadiusKm,
    displayName,
    skillsAndServices,
    shortestMinutes,
    longestMinutes,
    diary,
    ...copied
  } = source;
  return {
    ...copied,
    ...listStarts(diary && toDiary(diary), source, now),
    band: bandOf(source.lat),
    place: pointInSpace(source),
    reach: chordOfRadius(serviceRadiusKm),
    words: listedWords([displayName, ...skillsAndServices]),
    nameWords: wordsIn(displayName).map(indexedForm).join(' '),
  };
}
