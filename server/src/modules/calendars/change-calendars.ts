import type { OutsideCalendar, outsideCalendarsApi } from '@tradesman/contract/api/outside-calendars';
import { MAX_CALENDARS, UnreadableCalendar } from '@tradesman/contract/rules/outside-calendars';
import { CALENDAR_PROBLEMS } from '@tradesman/contract/text/calendar-problems';
import type { Translated } from '@tradesman/contract/text/language';
import type { Context } from '../../context';
import { changeDiary } from '../../db/change-diary';
import { inTurn } from '../../db/in-turn';
import type { Db, Trx } from '../../db/schema';
import { ApiError, invalidField, notFound } from '../../http/api-error';
import { createOnce } from '../../http/create-once';
import { lockCaller } from '../../http/lock-caller';
import type { Call } from '../../http/route';
import { replaceCalendarTimes } from '../diary/calendar-times';
import { findCalendar, hostOf, type Owner } from './list-calendars';
import { takeReading, type StoredCalendar, type TakenReading } from './take-reading';

type Api = typeof outsideCalendarsApi;

const UNNAMED: Translated = { en: 'Calendar', fr: 'Agenda' };
const TOO_MANY: Translated = {
  en: `You have ${MAX_CALENDARS} calendars. Remove one first.`,
  fr: `Vous avez ${MAX_CALENDARS} agendas. Retirez-en un d’abord.`,
};
const IS_A_FILE: Translated = {
  en: 'This calendar came from a file. Upload a newer one.',
  fr: 'Cet agenda provient d’un fichier. Importez-en un plus récent.',
};
const HAS_AN_ADDRESS: Translated = {
  en: 'This calendar is read from its address, and takes no file.',
  fr: 'Cet agenda est lu à son adresse et n’accepte pas de fichier.',
};

export const addCalendar = createOnce(insertCalendar, (call) => findCalendar(call, call.newId));

/** An address that is already there is read again, and takes the settings that come with it. */
async function insertCalendar(call: Call<Api['add']>): Promise<OutsideCalendar> {
  const { db, caller, body, query, language, newId } = call;
  const source = Buffer.isBuffer(body) ? body : body.url;
  const url = typeof source === 'string' ? source : null;
  const { name, allDayBusy = false } = Buffer.isBuffer(body) ? query : body;
  await findSameOrRequireRoom(db, caller.id, url);
  const reading = await readForCaller(call, source, allDayBusy);

  const id = await changeDiary(call, caller.id, async (trx) => {
    await lockCaller(trx, caller);
    const same = await findSameOrRequireRoom(trx, caller.id, url);
    const calendar = {
      id: same?.id ?? newId,
      tradespersonId: caller.id,
      url,
      name: name || same?.name || reading.name || hostOf(url) || UNNAMED[language],
      ...reading.state,
    };
    if (same) await trx.updateTable('calendars').set(calendar).where('id', '=', same.id).execute();
    else await trx.insertInto('calendars').values(calendar).execute();
    await replaceCalendarTimes(trx, calendar, reading.times);
    return calendar.id;
  });
  return showChanged(call, id);
}

export async function readAgainNow(call: Call<Api['readAgain']>): Promise<OutsideCalendar> {
  const calendar = await ownCalendar(call, call.params.id);
  if (!calendar.url) throw new ApiError('wrong_status', { message: IS_A_FILE });
  return replaceReading(call, calendar, calendar.url, call.body.allDayBusy);
}

export async function replaceFile(call: Call<Api['replaceFile']>): Promise<OutsideCalendar> {
  const calendar = await ownCalendar(call, call.params.id);
  if (calendar.url) throw new ApiError('wrong_status', { message: HAS_AN_ADDRESS });
  return replaceReading(call, calendar, call.body, call.query.allDayBusy);
}

/** Its times go with it. */
export async function removeCalendar(call: Call<Api['remove']>): Promise<void> {
  const { id } = await ownCalendar(call, call.params.id);
  await changeDiary(call, call.caller.id, (trx) =>
    trx.deleteFrom('calendars').where('id', '=', id).execute(),
  );
}

export async function removeAllCalendars(trx: Trx, tradespersonId: string): Promise<void> {
  await trx.deleteFrom('calendars').where('tradespersonId', '=', tradespersonId).execute();
}

async function replaceReading(
  call: Context & Owner,
  calendar: StoredCalendar,
  source: string | Uint8Array,
  allDayBusy = calendar.allDayBusy,
): Promise<OutsideCalendar> {
  const { state, times } = await readForCaller(call, source, allDayBusy);
  await changeDiary(call, call.caller.id, async (trx) => {
    await trx
      .updateTable('calendars')
      .set(state)
      .where('id', '=', calendar.id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    await replaceCalendarTimes(trx, calendar, times);
  });
  return showChanged(call, calendar.id);
}

async function readForCaller(
  call: Context & Owner,
  source: string | Uint8Array,
  allDayBusy: boolean,
): Promise<TakenReading> {
  const tradespersonId = call.caller.id;
  try {
    // Each download is held in memory, so a caller has one at a time.
    return await inTurn(`calendar download ${tradespersonId}`, () =>
      takeReading(call, { tradespersonId, allDayBusy }, source, call.now),
    );
  } catch (error) {
    if (!(error instanceof UnreadableCalendar)) throw error;
    throw new ApiError('unreadable', { message: CALENDAR_PROBLEMS[error.problem] });
  }
}

function ownCalendar({ db, caller }: Owner, id: string): Promise<StoredCalendar> {
  return db
    .selectFrom('calendars')
    .selectAll()
    .where((is) => is.and({ id, tradespersonId: caller.id }))
    .executeTakeFirstOrThrow(notFound);
}

async function showChanged(owner: Owner, id: string): Promise<OutsideCalendar> {
  const calendar = await findCalendar(owner, id);
  if (!calendar) throw notFound();
  return calendar;
}

async function findSameOrRequireRoom(
  db: Db,
  tradespersonId: string,
  url: string | null,
): Promise<Pick<StoredCalendar, 'id' | 'name'> | undefined> {
  const held = await db
    .selectFrom('calendars')
    .select(['id', 'name', 'url'])
    .where('tradespersonId', '=', tradespersonId)
    .execute();
  const same = held.find((calendar) => url !== null && calendar.url === url);
  if (!same && held.length >= MAX_CALENDARS) throw invalidField('url', TOO_MANY);
  return same;
}
