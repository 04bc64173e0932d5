import type { Availability, availabilityApi, OwnAvailability } from '@tradesman/contract/api/availability';
import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import { MIN_NOTICE_MINUTES } from '@tradesman/contract/rules/booking-horizon';
import { comingExtraHours, DEFAULT_SLOT_MINUTES } from '@tradesman/contract/rules/working-hours';
import { expressionBuilder, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { changeDiary } from '../../db/change-diary';
import type { IdOrColumn } from '../../db/expressions';
import type { Db, Tables } from '../../db/schema';
import type { Call } from '../../http/route';
import { zoneNamed } from '../../time/zone';

const NO_HOURS: Availability = {
  slotMinutes: DEFAULT_SLOT_MINUTES,
  rules: [],
  blockedDates: [],
  bufferMinutes: 0,
  travelKmh: null,
  noticeMinutes: MIN_NOTICE_MINUTES,
  extraHours: [],
  autoConfirm: 'nobody',
};
const COLUMNS = Object.keys(NO_HOURS) as (keyof Availability)[];

/** As one column, which is null until they have saved any. */
export function savedHours(tradespersonId: IdOrColumn): RawBuilder<Availability | null> {
  return jsonObjectFrom(
    expressionBuilder<Tables>()
      .selectFrom('availability')
      .select(COLUMNS)
      .where('tradespersonId', '=', tradespersonId),
  );
}

export async function readHours(db: Db, tradespersonId: string): Promise<OwnAvailability> {
  const { saved } = await db.selectNoFrom(savedHours(tradespersonId).as('saved')).executeTakeFirstOrThrow();
  return saved ?? { ...NO_HOURS, neverSaved: true };
}

/** What a profile says of them. */
export type ShownHours = Pick<Tradesperson, 'hours' | 'extraHours' | 'noticeMinutes'>;

export function showHours(saved: Availability | null, timezone: string, now: Date): ShownHours {
  const hours = saved ?? NO_HOURS;
  const today = zoneNamed(timezone).dateAt(now);
  return {
    hours: hours.rules,
    extraHours: comingExtraHours(hours, today),
    noticeMinutes: hours.noticeMinutes,
  };
}

export function saveHours(call: Call<typeof availabilityApi.save>): Promise<Availability> {
  const { caller, body } = call;
  // A column whose value is undefined stays as it is.
  const hours = {
    ...body,
    bufferMinutes: body.bufferMinutes ?? 0,
    rules: JSON.stringify(body.rules),
    extraHours: body.extraHours && JSON.stringify(body.extraHours),
  };
  return changeDiary(call, caller.id, (trx) =>
    trx
      .insertInto('availability')
      .values({ tradespersonId: caller.id, ...hours })
      .onConflict((conflict) => conflict.column('tradespersonId').doUpdateSet(hours))
      .returning(COLUMNS)
      .executeTakeFirstOrThrow(),
  );
}
