import { EARTH_RADIUS_KM, haversineKm } from '@tradesman/contract/rules/distance';
import { DAY } from '@tradesman/contract/rules/durations';
import type { Db } from '@tradesman/server/db/schema';
import { freeStarts } from '@tradesman/server/modules/diary/free-starts';
import { storedDiary, toDiary } from '@tradesman/server/modules/diary/read-diary';
import { serviceChooser } from '@tradesman/server/modules/search/choose-service';
import { isNameOf } from '@tradesman/server/modules/search/find-named';
import { plainWords } from '@tradesman/server/modules/search/lexicon';
import { readDescription } from '@tradesman/server/modules/search/read-description';
import { sql } from 'kysely';

const LAST = Number.MAX_SAFE_INTEGER;
const asShown = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

/** Search the slow and obvious way, which never looks at a listing. It shares only the pure rules with the real one. */
export async function plainScan(db: Db, query: Record<string, any>, now: Date) {
  const { lat, lon, radiusKm, trade, q = '', minRating, availableThisWeek, onCall, sort } = query;
  const { rows } = await sql<any>`
    select profiles.*, display_name, ${storedDiary(sql.ref('profiles.user_id'), now)} as diary,
      (select json_agg(json_build_object('id', id, 'name', name, 'durationMinutes', duration_minutes) order by duration_minutes, seq)
        from services where tradesperson_id = user_id) as services
    from profiles join users on users.id = user_id
    where active and sind(base_lat) * sind(${lat}) + cosd(base_lat) * cosd(${lat}) * cosd(base_lon - ${lon})
      > ${Math.cos((radiusKm + 1) / EARTH_RADIUS_KM)}
    order by user_id`.execute(db);

  const inReach = rows
    .map((row) => ({ ...row, km: haversineKm({ lat, lon }, { lat: row.baseLat, lon: row.baseLon }) }))
    .filter((row) => row.services && row.km <= Math.min(radiusKm, row.serviceRadiusKm));

  const typed = plainWords(q);
  const { trades, clues } = readDescription(q);
  const chooseService = serviceChooser(q, clues);
  const named = inReach.filter((row) => trades.length > 0 && isNameOf(row.displayName, typed));
  function fitsText(row: any) {
    if (named.length > 0) return named.includes(row);
    if (trades.some((understood) => trade || row.trades.includes(understood))) return true;
    const own = plainWords(
      [row.displayName, ...row.skills, ...row.services.map(({ name }: any) => name)].join(' '),
    );
    return typed.every((beginning) => own.some((word) => word.startsWith(beginning)));
  }

  return inReach
    .filter((row) => fitsText(row) && (!trade || row.trades.includes(trade)))
    .filter((row) => !onCall || row.onCallUntil > now)
    .map(({ diary, ...row }) => {
      const service = chooseService(row.services);
      const job = { now: now.getTime(), durationMinutes: service.durationMinutes, position: { lat, lon } };
      return {
        ...row,
        service,
        stars: row.ratingCount ? row.ratingSum / row.ratingCount : -1,
        next: (diary && freeStarts(toDiary(diary), job)[0]) ?? LAST,
      };
    })
    .filter((row) => !minRating || Number(asShown.format(row.stars)) >= minRating)
    .filter((row) => !availableThisWeek || row.next <= now.getTime() + 7 * DAY)
    .sort((a, b) => a.km - b.km)
    .sort((a, b) => (sort === 'rating' ? b.stars - a.stars || b.ratingCount - a.ratingCount : 0))
    .sort((a, b) => (sort === 'earliest' ? a.next - b.next : 0))
    .map((row) => ({
      id: row.userId,
      distanceKm: Number(row.km.toFixed(1)),
      ratingAvg: row.ratingCount ? row.stars : null,
      nextFreeSlot: row.next === LAST ? null : new Date(row.next).toISOString(),
      service: row.service,
      onCall: row.onCallUntil > now ? { ...row.onCallRates, until: row.onCallUntil.toISOString() } : null,
      shortestServiceId: row.services[0].id,
    }));
}
