import type { Position } from '@tradesman/contract/rules/distance';
import { hasHours } from '@tradesman/contract/rules/working-hours';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/schema';
import { zoneNameOf } from '../people/tradespeople/zone-of';
import type { Diary } from './free-starts';
import { readHours } from './hours';
import { takenTime, toDiary, type StoredDiary } from './read-diary';

export interface OwnDiary extends Diary {
  base: Position | null;
  /** Weekly ones, or extra hours that are still to come. */
  hasHours: boolean;
}

/** A diary for its keeper to plan in, which they can do before they have any hours. */
export async function readOwnDiary(
  db: Db,
  tradespersonId: string,
  now: Date,
  movingBookingId?: string,
): Promise<OwnDiary> {
  const hours = await readHours(db, tradespersonId);
  const { timezone, taken, base } = await db
    .selectNoFrom([
      zoneNameOf(tradespersonId).as('timezone'),
      sql<Pick<StoredDiary, 'jobs' | 'busyTimes'>>`
        json_build_object(${takenTime(tradespersonId, now, { movingBookingId })})`.as('taken'),
      jsonObjectFrom(
        db
          .selectFrom('profiles')
          .select(['baseLat as lat', 'baseLon as lon'])
          .where('userId', '=', tradespersonId),
      ).as('base'),
    ])
    .executeTakeFirstOrThrow();
  const diary = toDiary({ ...hours, ...taken, timezone });
  return { ...diary, base, hasHours: hasHours(hours, diary.zone.dateAt(now)) };
}
