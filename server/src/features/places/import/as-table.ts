import { sql, type RawBuilder } from 'kysely';

/**
 * Rows as a subquery, sent as one text: several times cheaper than JSON or arrays. `columns` gives each one's type.
 * No value may hold a control character, and an empty one becomes null.
 */
export function asTable(
  columns: Record<string, string>,
  rows: (string | number | null)[][],
): RawBuilder<unknown> {
  const text = rows.map((row) => row.join('\t')).join('\n');
  const selected = Object.entries(columns).map(
    ([name, type], index) => `cells[${index + 1}]::${type} as ${name}`,
  );
  return sql`(
    select ${sql.raw(selected.join())}
    from (select string_to_array(line, E'\\t', '') as cells from string_to_table(${text}, E'\\n') as line offset 0) as lines)`;
}
