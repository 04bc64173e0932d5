import type { Availability, availabilityApi } from '@tradesman/contract/api/availability';
import { DEFAULT_SLOT_MINUTES } from '@tradesman/contract/rules/working-hours';
import type { Db } from '../../db/schema';
import type { Call } from '../../http/route';
import { changeDiary } from './change-diary';

const NO_HOURS: Availability = {
  slotMinutes: DEFAULT_SLOT_MINUTES,
  rules: [],
  blockedDates: [],
  bufferMinutes: 0,
  travelKmh: null,
};

export async function readHours(db: Db, tradespersonId: string): Promise<Availability> {
  const saved = await db
    .selectFrom('availability')
    .select(['slotMinutes', 'rules', 'blockedDates', 'bufferMinutes', 'travelKmh'])
    .where('tradespersonId', '=', tradespersonId)
    .executeTakeFirst();
  return saved ?? NO_HOURS;
}

export async function saveHours({
  db,
  caller,
  body,
  now,
}: Call<typeof availabilityApi.save>): Promise<Availability> {
  const saved = { ...body, bufferMinutes: body.bufferMinutes ?? 0 };
  const hours = { ...saved, rules: JSON.stringify(body.rules) };
  await changeDiary(db, caller.id, now, (trx) =>
    trx
      .insertInto('availability')
      .values({ tradespersonId: caller.id, ...hours })
      .onConflict((conflict) => conflict.column('tradespersonId').doUpdateSet(hours))
      .execute(),
  );
  return saved;
}
