import { sql, type Expression, type RawBuilder } from 'kysely';

/** A value, or a column of the query around it. */
export type IdOrColumn = string | Expression<string>;

/** For a few ids, in a query that is slow to plan. With their number hidden from it, PostgreSQL keeps its plan. */
export function anyOfFew(ids: readonly string[]): RawBuilder<string> {
  return sql`any(array(select unnest(${ids}::uuid[])))`;
}

/** For `= anyOf(ids)`. Unlike `in`, it takes an empty list, and is one prepared statement whatever the length. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`any(${values})`;
}
