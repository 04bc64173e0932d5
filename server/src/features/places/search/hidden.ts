import { sql, type RawBuilder } from 'kysely';

/**
 * A parameter that the planner cannot see. Shown short lists, it would plan afresh for every request, which takes
 * longer than the search. Shown a small limit, it might read the whole table in the hope of an early find.
 */
export function hidden(value: unknown, type: string): RawBuilder<unknown> {
  return sql`(select ${value}::${sql.raw(`${type})::${type}`)}`;
}
