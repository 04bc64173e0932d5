import type { BusyTime, busyTimeApi } from '@tradesman/contract/api/busy-time';
import { id } from '@tradesman/contract/api/fields';
import type { Page } from '@tradesman/contract/api/paging';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { minuteOfDay } from '@tradesman/contract/rules/working-hours';
import type { Translated } from '@tradesman/contract/text/language';
import { sql, type Selectable } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../context';
import { changeDiary } from '../../db/change-diary';
import type { Tables, Trx } from '../../db/schema';
import { invalidField, notFound } from '../../http/api-error';
import { createOnce } from '../../http/create-once';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { dayOfDate, zoneNamed, type Zone } from '../../time/zone';
import { readZone, zoneNameOf } from '../people/tradespeople/zone-of';

type Api = typeof busyTimeApi;

const MAX_BUSY_TIMES = 1000;

const ENDS_FIRST: Translated = {
  en: 'The end must come after the start.',
  fr: 'La fin doit suivre le début.',
};
const HAS_PASSED: Translated = { en: 'That time has already passed.', fr: 'Cette heure est déjà passée.' };
const TOO_MANY: Translated = {
  en: `You have ${MAX_BUSY_TIMES} busy times. Remove one first.`,
  fr: `Vous avez ${MAX_BUSY_TIMES} indisponibilités. Retirez-en une d’abord.`,
};

const cursorKey = z.tuple([z.int().min(0).max(Date.UTC(2101, 0)), id]);

export async function listBusyTimes({ db, caller, query, now }: Call<Api['list']>): Promise<Page<BusyTime>> {
  const after = readCursor(query.cursor, cursorKey);
  const rows = await db
    .selectFrom('busyTimes')
    .selectAll()
    .select(zoneNameOf(caller.id).as('timezone'))
    .where('tradespersonId', '=', caller.id)
    .where('calendarId', 'is', null)
    .where('endsAt', '>', now)
    .where(after ? sql<boolean>`(starts_at, id) > (${new Date(after[0])}, ${after[1]})` : sql.lit(true))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  return toPage(
    rows,
    query.limit,
    (row) => [row.startsAt.getTime(), row.id],
    (row) => toBusyTime(row, zoneNamed(row.timezone)),
  );
}

export const addBusyTime = createOnce(insertBusyTime, findBusyTime);

function insertBusyTime(call: Call<Api['add']>): Promise<BusyTime> {
  const { caller, body, now } = call;
  return changeDiary(call, caller.id, async (trx) => {
    const zone = await readZone(trx, caller.id);
    const times = readTimes(body, zone, now);
    await requireRoom(trx, caller.id);
    const added = await trx
      .insertInto('busyTimes')
      .values({ id: call.newId, tradespersonId: caller.id, ...times, note: body.note || null })
      .returningAll()
      .executeTakeFirstOrThrow();
    return toBusyTime(added, zone);
  });
}

async function findBusyTime({ db, caller, newId }: Call<Api['add']>): Promise<BusyTime | undefined> {
  const added = await db.selectFrom('busyTimes').selectAll().where('id', '=', newId).executeTakeFirst();
  return added && toBusyTime(added, await readZone(db, caller.id));
}

export function replaceBusyTime(call: Call<Api['replace']>): Promise<BusyTime> {
  const { caller, params, body, now } = call;
  return changeDiary(call, caller.id, async (trx) => {
    const zone = await readZone(trx, caller.id);
    const replaced = await trx
      .updateTable('busyTimes')
      .set({ ...readTimes(body, zone, now), note: body.note || null })
      .where((is) => is.and({ id: params.id, tradespersonId: caller.id, calendarId: null }))
      .returningAll()
      .executeTakeFirstOrThrow(notFound);
    return toBusyTime(replaced, zone);
  });
}

export async function removeBusyTime(call: Call<Api['remove']>): Promise<void> {
  const { caller, params } = call;
  await changeDiary(call, caller.id, (trx) =>
    trx
      .deleteFrom('busyTimes')
      .where('id', '=', params.id)
      .where('tradespersonId', '=', caller.id)
      .where('calendarId', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(notFound),
  );
}

function readTimes(
  { start, end, inOwnZone }: Call<Api['add']>['body'],
  zone: Zone,
  now: Date,
): { startsAt: Date; endsAt: Date } {
  const read = (time: string): Date =>
    new Date(inOwnZone ? zone.instantOf(dayOfDate(time.slice(0, 10)), minuteOfDay(time.slice(11))) : time);
  const [startsAt, endsAt] = [read(start), read(end)];
  if (endsAt <= startsAt) throw invalidField('end', ENDS_FIRST);
  if (endsAt <= now) throw invalidField('end', HAS_PASSED);
  return { startsAt, endsAt };
}

async function requireRoom(trx: Trx, tradespersonId: string): Promise<void> {
  const { rows } = await sql<{ full: boolean }>`
    select count(*) >= ${MAX_BUSY_TIMES} as full
    from busy_times where tradesperson_id = ${tradespersonId} and calendar_id is null`.execute(trx);
  if (rows[0]?.full) throw invalidField('start', TOO_MANY);
}

function toBusyTime({ id, startsAt, endsAt, note }: Selectable<Tables['busyTimes']>, zone: Zone): BusyTime {
  return {
    id,
    start: startsAt.toISOString(),
    end: endsAt.toISOString(),
    localStart: zone.localTime(startsAt.getTime()),
    localEnd: zone.localTime(endsAt.getTime()),
    note,
  };
}

export const KEPT_AFTER_ITS_END = 30 * DAY;
const MAX_PER_RUN = 2000;

/** It needs no diary lock, since time that is over bears on no slot. */
export async function forgetOldBusyTimes({ db }: Context, now: Date): Promise<void> {
  await sql`
    delete from busy_times where id = any(array(
      select id from busy_times where ends_at <= ${shift(now, -KEPT_AFTER_ITS_END)}
      order by ends_at limit ${MAX_PER_RUN} for update skip locked))`.execute(db);
}
