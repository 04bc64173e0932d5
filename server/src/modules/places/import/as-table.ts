import { sql, type RawBuilder } from 'kysely';

/** A column's type in PostgreSQL, and how to get its value. */
export type Column<Row> = [type: string, valueOf: (row: Row) => string | number | null];

/**
 * Rows as a subquery, sent as one text: several times cheaper than JSON or arrays.
 * No value may hold a control character, and an empty one becomes null.
 */
export function asTable<Row>(rows: Row[], columns: Record<string, Column<Row>>): RawBuilder<unknown> {
  const readers = Object.values(columns).map(([, valueOf]) => valueOf);
  const text = rows.map((row) => readers.map((valueOf) => valueOf(row)).join('\t')).join('\n');
  const selected = Object.entries(columns).map(
    ([name, [type]], index) => `cells[${index + 1}]::${type} as ${name}`,
  );
  return sql`(
    select ${sql.raw(selected.join())}
    from (select string_to_array(line, E'\\t', '') as cells from string_to_table(${text}, E'\\n') as line offset 0) as lines)`;
}
