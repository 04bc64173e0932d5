import type { Db } from '@tradesman/server/db/schema';
import { sql } from 'kysely';

/** Every table in the database, the queue's too, as `schema.table`. */
export async function tableNames(db: Db) {
  const { rows } = await sql<{ name: string }>`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name`.execute(db);
  return rows.map(({ name }) => name);
}

/** Searches a dump of every table, and gives `table: text` for each text that it finds there. */
export async function findInDatabase(db: Db, texts: string[]) {
  const found = [];
  for (const table of await tableNames(db)) {
    const { rows } = await sql<{ dump: string | null }>`
      select json_agg(whole_row)::text as dump from ${sql.table(table)} whole_row`.execute(db);
    const dump = rows[0]?.dump?.toLowerCase() ?? '';
    found.push(
      ...texts.filter((text) => dump.includes(text.toLowerCase())).map((text) => `${table}: ${text}`),
    );
  }
  return found;
}
