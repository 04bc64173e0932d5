import type { Selectable } from 'kysely';
import type { MinuteStep } from './background/minute-job';
import type { Task } from './background/queue';
import type { AfterDiaryChange } from './db/change-diary';
import type { EraseStep } from './db/erase-rows';
import type { Db, Tables, Trx } from './db/schema';
import type { Route } from './http/route';

/** How a change in a lower module reaches a higher one. Each runs inside the transaction of that change. */
export interface Hooks {
  afterClientMerge: ((trx: Trx, mergedId: string, intoId: string) => Promise<void>)[];
  afterDiaryChange: AfterDiaryChange[];
  afterNewPassword: ((trx: Trx, userId: string, now: Date) => Promise<void>)[];
  afterProblemStep: ((trx: Trx, problem: Selectable<Tables['problems']>, now: Date) => Promise<void>)[];
  /** These take a client's id in place of a user's. */
  forgettingAClient: EraseStep[];
}

/** Every way into a module, or into one part of a large module. Each `routes.ts` exports one. */
export interface Feature extends Partial<Hooks> {
  routes: Route[];
  everyMinute?: MinuteStep[];
  tasks?: Task<never>[];
  /** How export and deletion treat each of the feature's tables. A test fails for a table that no feature lists. */
  personalData?: { [Table in keyof Tables]?: PersonalData<keyof Tables[Table] & string> | 'none' };
}

/**
 * The usual table names the columns that hold its owner's id, and those to export. The purge deletes these rows.
 * Any other table says how it is exported, and gives the steps that erase it. Those run in order, but tables do not.
 */
export type PersonalData<Column extends string = string> =
  | ({ ownedBy: Column[]; export: Column[] } & PagedBy<Column>)
  | { ownedBy: Column[]; export: Exporter }
  | { export: Exporter; erase: EraseStep[] };

/** The unique column in whose order the rows are exported: `seq`, unless another is named. */
type PagedBy<Column> = 'seq' extends Column ? { key?: Column } : { key: Column };

/**
 * Gives the person's data as JSON, with no secret and no more of other people than the app shows them.
 * A list with no small limit on its length comes from `db/in-pages.ts`, alone or as a field of the answer.
 */
export type Exporter = (db: Db, userId: string, now: Date) => Promise<unknown> | AsyncIterable<unknown>;
