import type { Availability, availabilityApi, OwnAvailability } from '@tradesman/contract/api/availability';
import { DEFAULT_SLOT_MINUTES } from '@tradesman/contract/rules/working-hours';
import { changeDiary } from '../../db/change-diary';
import type { Db } from '../../db/schema';
import type { Call } from '../../http/route';

const NO_HOURS: OwnAvailability = {
  neverSaved: true,
  slotMinutes: DEFAULT_SLOT_MINUTES,
  rules: [],
  blockedDates: [],
  bufferMinutes: 0,
  travelKmh: null,
};

export async function readHours(db: Db, tradespersonId: string): Promise<OwnAvailability> {
  const saved = await db
    .selectFrom('availability')
    .select(['slotMinutes', 'rules', 'blockedDates', 'bufferMinutes', 'travelKmh'])
    .where('tradespersonId', '=', tradespersonId)
    .executeTakeFirst();
  return saved ?? NO_HOURS;
}

export async function saveHours(call: Call<typeof availabilityApi.save>): Promise<Availability> {
  const { caller, body } = call;
  const saved = { ...body, bufferMinutes: body.bufferMinutes ?? 0 };
  const hours = { ...saved, rules: JSON.stringify(body.rules) };
  await changeDiary(call, caller.id, (trx) =>
    trx
      .insertInto('availability')
      .values({ tradespersonId: caller.id, ...hours })
      .onConflict((conflict) => conflict.column('tradespersonId').doUpdateSet(hours))
      .execute(),
  );
  return saved;
}
