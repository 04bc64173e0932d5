import { HOUR, shift } from '@tradesman/contract/rules/durations';
import type { Trade } from '@tradesman/contract/rules/trades';
import type { Trx } from '@tradesman/server/db/schema';
import { ApiError, notFound } from '@tradesman/server/http/api-error';
import { zoneNamed } from '@tradesman/server/time/zone';
import { sql } from 'kysely';
import { MovableClock } from '../../stand-ins/movable-clock';
import { actor, keepRefusal, type Actor } from '../actor';
import { PARIS } from '../cities';
import { madeUpPeople } from '../people';

/** It yields the time of each step before it takes it, and is broken off at the first that lies in the future. */
export type Story<Outcome = void> = AsyncGenerator<Date, Outcome>;

export interface Stage {
  db: Trx;
  /** The present. */
  now: Date;
  today: number;
  hoursAgo: (hours: number) => Date;
  /** The time of the step that is being taken. */
  clock: MovableClock;
  /** The two whom you sign in as. */
  customer: Actor;
  plumber: Actor;
  neighbour: (nth: number) => Actor;
  nearest: (trade: Trade, nth?: number) => Actor;
}

const zone = zoneNamed(PARIS.timezone);

export const dayOf = (instant: Date): number => zone.dayOf(instant.getTime());
export const at = (day: number, hour: number): Date => new Date(zone.instantOf(day, hour * 60));
export const earlier = (one: Date, other: Date): Date => (one < other ? one : other);

/** Goes round the list as often as it takes. */
export function nthOf<Item>(items: Item[], nth: number): Item {
  const item = items[nth % items.length];
  if (!item) throw notFound();
  return item;
}

export async function setStage(
  db: Trx,
  { customerId, plumberId }: { customerId: string; plumberId: string },
  now: Date,
): Promise<Stage> {
  const clock = new MovableClock();
  const parisians = await madeUpPeople(db)
    .leftJoin('profiles', 'userId', 'id')
    .select('trades')
    .where('phone', '=', PARIS.phone)
    .orderBy(sql`point(base_lon, base_lat) <-> point(${PARIS.centre.lon}, ${PARIS.centre.lat})`)
    .orderBy('displayName')
    .execute();
  const cast = (trade: Trade | undefined, nth = 0): Actor => {
    const candidates = parisians.filter(({ trades }) => trades?.[0] === trade);
    return actor(db, nthOf(candidates, nth).id, clock);
  };
  return {
    db,
    now,
    clock,
    today: dayOf(now),
    hoursAgo: (hours) => shift(now, -hours * HOUR),
    customer: actor(db, customerId, clock),
    plumber: actor(db, plumberId, clock),
    neighbour: (nth) => cast(undefined, nth),
    nearest: cast,
  };
}

/**
 * Takes all the stories' steps in order of time, and none before `since`, so that inboxes and invoice numbers are in
 * order too. A refusal ends its story, and is returned.
 */
export async function play({ db, clock, now }: Stage, stories: Story[], since: Date): Promise<ApiError[]> {
  const refusals: ApiError[] = [];
  const steps = stories.map((story) => ({ story, time: new Date(0) }));
  for (let step = steps.shift(); step && step.time <= now; step = steps.shift()) {
    clock.stopAt(step.time < since ? since : step.time);
    await sql`savepoint step`.execute(db);
    const next = await step.story.next().catch(keepRefusal);
    if (next instanceof ApiError) {
      refusals.push(next);
      await sql`rollback to step`.execute(db);
    } else if (!next.done) steps.push({ story: step.story, time: next.value });
    await sql`release step`.execute(db);
    steps.sort((a, b) => a.time.getTime() - b.time.getTime());
  }
  return refusals;
}
