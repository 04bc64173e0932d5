import { UnreadableCalendar, type CalendarProblem } from '@tradesman/contract/rules/outside-calendars';
import { sql } from 'kysely';
import { inBatches } from '../../background/in-batches';
import { enqueueAll, type Task } from '../../background/queue';
import type { Context } from '../../context';
import { changeDiary } from '../../db/change-diary';
import type { Db, Trx } from '../../db/schema';
import { replaceCalendarTimes } from '../diary/calendar-times';
import { tellOwner } from './calendar-notifications';
import { nextReadAfter, takeReading, type StoredCalendar, type TakenReading } from './take-reading';

const BATCH_SIZE = 250;

/** Queues each address that is due to be read, and warns the owners of files that are running out. */
export function attendToDueCalendars({ db }: Context, now: Date): Promise<void> {
  return inBatches(BATCH_SIZE, () => db.transaction().execute((trx) => attendToBatch(trx, now)));
}

async function attendToBatch(trx: Trx, now: Date): Promise<number> {
  const due = await trx
    .updateTable('calendars')
    .set({ dueAt: sql`case when url is not null then ${nextReadAfter(now)}::timestamptz end` })
    .where(
      sql<boolean>`id = any(array(
        select id from calendars where due_at <= ${now} limit ${sql.lit(BATCH_SIZE)} for update skip locked))`,
    )
    .returning(['id', 'tradespersonId', 'name', 'url', 'problem'])
    .execute();
  for (const file of due.filter(({ url }) => !url)) await tellOwner(trx, file, 'running_out', now);
  // Those that failed may hang again, so they wait behind the others.
  for (const [priority, hasFailed] of [false, true].entries()) {
    const entries = due
      .filter(({ url, problem }) => url && Boolean(problem) === hasFailed)
      .map(({ id }) => ({ task: readCalendarAgain.name, payload: { id, queuedAt: now } }));
    await enqueueAll(trx, entries, priority);
  }
  return due.length;
}

export const readCalendarAgain: Task<{ id: string; queuedAt: string }> = {
  name: 'read_calendar',
  lane: 'slow',
  async run(context, { id, queuedAt }) {
    const { db, clock } = context;
    const startedAt = clock.now();
    const calendar = await findUntriedSince(db, id, new Date(queuedAt));
    if (!calendar?.url) return;
    const outcome = await takeReading(context, calendar, calendar.url, startedAt).catch((error: unknown) => {
      if (error instanceof UnreadableCalendar) return error.problem;
      throw error;
    });

    await changeDiary({ ...context, now: clock.now() }, calendar.tradespersonId, async (trx) => {
      // Meanwhile its owner may have removed it, read it, or changed how it is read.
      const latest = await findUntriedSince(trx, id, startedAt);
      if (latest?.allDayBusy !== calendar.allDayBusy) return;
      if (typeof outcome === 'string') await recordFailure(trx, latest, outcome, startedAt);
      else await recordReading(trx, latest, outcome, startedAt);
    });
  },
};

function findUntriedSince(db: Db, id: string, since: Date): Promise<StoredCalendar | undefined> {
  return db
    .selectFrom('calendars')
    .selectAll()
    .where('id', '=', id)
    .where('triedAt', '<', since)
    .executeTakeFirst();
}

async function recordReading(
  trx: Trx,
  calendar: StoredCalendar,
  { state, times }: TakenReading,
  now: Date,
): Promise<void> {
  await trx.updateTable('calendars').set(state).where('id', '=', calendar.id).execute();
  await replaceCalendarTimes(trx, calendar, times);
  if (state.unreadableEvents > calendar.unreadableEvents)
    await tellOwner(trx, calendar, 'unreadable_event', now);
}

async function recordFailure(
  trx: Trx,
  calendar: StoredCalendar,
  problem: CalendarProblem,
  now: Date,
): Promise<void> {
  await trx.updateTable('calendars').set({ problem, triedAt: now }).where('id', '=', calendar.id).execute();
  if (!calendar.problem) await tellOwner(trx, calendar, 'failed', now);
}
