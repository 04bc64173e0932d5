import type { Db, Tables, Trx } from './db/schema';
import type { Route } from './http/route';
import type { MinuteStep } from './jobs/minute-job';
import type { Task } from './jobs/queue';

/** Every way into a feature. Each feature's `routes.ts` exports one. */
export interface Feature {
  routes: Route[];
  everyMinute?: MinuteStep[];
  tasks?: Task<never>[];
  /** How export and deletion treat each of the feature's tables. A test fails for a table that no feature lists. */
  personalData?: Partial<Record<keyof Tables, PersonalData | 'none'>>;
}

export interface PersonalData {
  /** The person's rows as JSON, with no secret and no more of other people than the app shows them. */
  export(db: Db, userId: string, now: Date): Promise<unknown>;
  /** Removes or empties whatever tells of the person. It may run in any order with the others. */
  erase(trx: Trx, userId: string): Promise<unknown>;
}
