import { EARTH_RADIUS_KM, haversineKm } from '@tradesman/contract/rules/distance';
import { DAY } from '@tradesman/contract/rules/durations';
import type { Db } from '@tradesman/server/db/schema';
import { freeStarts } from '@tradesman/server/features/availability/free-starts';
import { storedDiary, toDiary } from '@tradesman/server/features/availability/read-diary';
import { sql } from 'kysely';

const LAST = Number.MAX_SAFE_INTEGER;

/** Search the slow and obvious way, which never looks at a listing. */
export async function plainScan(db: Db, query: Record<string, any>, now: Date) {
  const { lat, lon, radiusKm, trade, q, minRating, availableThisWeek, sort } = query;
  const { rows } = await sql<any>`
    select *, ${storedDiary(sql.ref('profiles.user_id'), now)} as diary,
      (select min(duration_minutes) from services where tradesperson_id = user_id) as duration_minutes
    from profiles
    where active and sind(base_lat) * sind(${lat}) + cosd(base_lat) * cosd(${lat}) * cosd(base_lon - ${lon})
      > ${Math.cos((radiusKm + 1) / EARTH_RADIUS_KM)}
    order by user_id`.execute(db);

  return rows
    .filter((row) => row.durationMinutes)
    .map(({ diary, durationMinutes, ...row }) => {
      const job = { now: now.getTime(), durationMinutes, position: { lat, lon } };
      return {
        ...row,
        km: haversineKm({ lat, lon }, { lat: row.baseLat, lon: row.baseLon }),
        stars: row.ratingCount ? row.ratingSum / row.ratingCount : -1,
        next: (diary && freeStarts(toDiary(diary), job)[0]) ?? LAST,
      };
    })
    .filter((row) => row.km <= Math.min(radiusKm, row.serviceRadiusKm))
    .filter((row) => !trade || row.trades.includes(trade))
    .filter((row) => !q || row.skills.some((skill: string) => skill.startsWith(q)))
    .filter((row) => !minRating || row.stars >= minRating)
    .filter((row) => !availableThisWeek || row.next <= now.getTime() + 7 * DAY)
    .sort((a, b) => a.km - b.km)
    .sort((a, b) => (sort === 'rating' ? b.stars - a.stars || b.ratingCount - a.ratingCount : 0))
    .sort((a, b) => (sort === 'earliest' ? a.next - b.next : 0))
    .map((row) => ({
      id: row.userId,
      distanceKm: Number(row.km.toFixed(1)),
      ratingAvg: row.ratingCount ? row.stars : null,
      nextFreeSlot: row.next === LAST ? null : new Date(row.next).toISOString(),
    }));
}
