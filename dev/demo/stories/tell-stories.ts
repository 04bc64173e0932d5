import { lockDiaries } from '@tradesman/server/db/change-diary';
import type { Tables, Trx } from '@tradesman/server/db/schema';
import type { ApiError } from '@tradesman/server/http/api-error';
import { sql, type Selectable } from 'kysely';
import { chapters, missingStories } from './programme';
import { play, setStage, type Stage } from './stage';
import { work } from './steps';

type Visit = Selectable<Tables['bookings']>;

/** What the demo keeps from one start to the next. */
export interface Memory {
  customerId: string;
  plumberId: string;
  /** When stories were last told. */
  day?: number;
  chaptersTold: string[];
  /** The plumber's open visits that the demo made, each as it left it. */
  ownVisits: string[];
}

/** Adds what the sign-ins' screens lack today, and gives the steps that the product refused. */
export async function tellStories(trx: Trx, memory: Memory, now: Date): Promise<ApiError[]> {
  const stage = await setStage(trx, memory, now);
  await lockDiaries(trx, [memory.customerId]);
  await lockDiaries(trx, [memory.plumberId]);

  const visits = await openVisits(stage);
  const untouched = visits.filter(({ state }) => memory.ownVisits.includes(state));
  const developers = visits.filter((visit) => !untouched.includes(visit)).map(({ id }) => id);
  const untold = chapters(stage).filter(({ name }) => !memory.chaptersTold.includes(name));
  const stories = [
    ...untouched
      .filter(({ status, slotEnd }) => status !== 'requested' && slotEnd <= now)
      .map((visit) => work(stage.plumber, visit)),
    ...untold.flatMap((chapter) => chapter.stories),
    ...(await missingStories(stage)),
  ];
  const refusals = await quietly(stage, async () => play(stage, stories, await lastNews(stage)));

  memory.day = stage.today;
  memory.chaptersTold.push(...untold.map(({ name }) => name));
  memory.ownVisits = (await openVisits(stage))
    .filter(({ id }) => !developers.includes(id))
    .map(({ state }) => state);
  return refusals;
}

/** A visit's `state` changes with anything that is done to it or to its job. */
function openVisits({ db, plumber }: Stage): Promise<(Visit & { state: string })[]> {
  const state = sql<string>`md5(row(
    id, updated_at, set_off_at, delay_minutes,
    (select jobs::text from jobs where id = bookings.job_id),
    (select count(*) from job_events where job_id = bookings.job_id),
    (select count(*) from messages where job_id = bookings.job_id),
    (select count(*) from quotes where job_id = bookings.job_id),
    (select count(*) from proposals where booking_id = bookings.id),
    array(select due from invoices where job_id = bookings.job_id order by seq))::text)`;
  return db
    .selectFrom('bookings')
    .selectAll()
    .select(state.as('state'))
    .where((is) => is.and({ tradespersonId: plumber.id, active: true }))
    .execute();
}

async function lastNews({ db, customer, plumber, now }: Stage): Promise<Date> {
  const { rows } = await sql<{ latest: Date | null }>`
    select max(created_at) as latest from (
      select created_at from notifications where user_id in (${customer.id}, ${plumber.id})
      union all select created_at from invoices where tradesperson_id = ${plumber.id}) as news
    where created_at <= ${now}`.execute(db);
  return rows[0]?.latest ?? new Date(0);
}

/** What happens in a story alerts nobody, and has been read if it is over a day old. */
async function quietly<T>({ db, now, hoursAgo }: Stage, tell: () => Promise<T>): Promise<T> {
  const last = await db
    .selectFrom('notifications')
    .select('seq')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  const outcome = await tell();
  await db
    .updateTable('notifications')
    .set({ alertUntil: null, read: sql`created_at < ${hoursAgo(24)}` })
    .where('seq', '>', last?.seq ?? 0)
    .where('createdAt', '<', now)
    .execute();
  return outcome;
}
