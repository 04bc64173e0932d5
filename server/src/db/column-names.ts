import { CamelCasePlugin, type KyselyPlugin } from 'kysely';
import type { FieldDef } from 'pg';

// Columns are in snake_case, and the code's names for them in camelCase.

const kyselys = new CamelCasePlugin();

/** Half of Kysely's plugin. The other half would copy each row, which took a fifth of the time of a long list. */
export const snakeCaseInQueries: KyselyPlugin = {
  transformQuery: (query) => kyselys.transformQuery(query),
  transformResult: async ({ result }) => result,
};

// Copies of one object share its layout. A wide row built key by key would become a slow dictionary.
const blankRows = new Map<string, { keys: string[]; blank: Record<string, unknown> }>();

export function toObjects(fields: FieldDef[], rows: unknown[][]): object[] {
  const columns = fields.map(({ name }) => name).join();
  let layout = blankRows.get(columns);
  if (!layout) {
    const keys = fields.map(({ name }) =>
      name.replaceAll(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
    );
    layout = { keys, blank: Object.fromEntries(keys.map((key) => [key, null])) };
    blankRows.set(columns, layout);
  }
  const { keys, blank } = layout;
  return rows.map((values) => {
    const row = { ...blank };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}
