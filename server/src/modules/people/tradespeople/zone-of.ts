import { sql, type RawBuilder } from 'kysely';
import type { IdOrColumn } from '../../../db/expressions';
import type { Db } from '../../../db/schema';
import { zoneNamed, type Zone } from '../../../time/zone';

/** UTC until they have a profile, since set-up can come in any order. */
export function zoneNameOf(tradespersonId: IdOrColumn): RawBuilder<string> {
  return sql`coalesce((select timezone from profiles where user_id = ${tradespersonId}), 'UTC')`;
}

export async function readZone(db: Db, tradespersonId: string): Promise<Zone> {
  const { name } = await db.selectNoFrom(zoneNameOf(tradespersonId).as('name')).executeTakeFirstOrThrow();
  return zoneNamed(name);
}

/** The date where the tradesperson works. */
export async function readToday(db: Db, tradespersonId: string, now: Date): Promise<string> {
  return (await readZone(db, tradespersonId)).dateAt(now);
}
