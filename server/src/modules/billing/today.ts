import type { Db } from '../../db/schema';
import { dateOfDay } from '../../time/zone';
import { readZone } from '../people/tradespeople/zone-of';

/** The date where the tradesperson works. */
export async function readToday(db: Db, tradespersonId: string, now: Date): Promise<string> {
  return dateOfDay((await readZone(db, tradespersonId)).dayOf(now.getTime()));
}
