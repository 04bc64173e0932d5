import { sql, type RawBuilder } from 'kysely';

/**
 * Wraps a parameter in a subquery, so that PostgreSQL keeps one plan whatever its value. Otherwise it plans each
 * request afresh, which takes longer than the search, and a small limit can make it scan the whole table.
 */
export function hidden(value: unknown, type: string): RawBuilder<unknown> {
  return sql`(select ${value}::${sql.raw(`${type})::${type}`)}`;
}
