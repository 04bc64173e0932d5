import { sql, type SelectQueryBuilder } from 'kysely';

const PAGE_SIZE = 200;

/** Reads a list of any length as it is used. Between pages it holds no connection. */
export async function* inPages<Row>(
  readPage: (limit: number, after: Row | undefined) => Promise<Row[]>,
  show: (row: Row) => unknown,
): AsyncIterable<unknown> {
  let page: Row[] = [];
  do {
    page = await readPage(PAGE_SIZE, page.at(-1));
    yield* page.map((row) => show(row));
  } while (page.length === PAGE_SIZE);
}

/**
 * The same for the rows of some selects, in the order of a unique column. Give a select for each index: joined by
 * `or`, they would make PostgreSQL sort the whole list for every page.
 */
export function rowsInPages<Tables, Table extends keyof Tables, Row>(
  selects: SelectQueryBuilder<Tables, Table, Row>[],
  { key = 'seq', show = (row) => row }: { key?: string; show?: (row: Row) => unknown } = {},
): AsyncIterable<unknown> {
  const column = sql.ref<number | string>(key);
  return inPages<{ pageKey: number | string }>(
    async (limit, after) => {
      const rows = [];
      for (const select of selects) {
        const rest = after ? select.where(column, '>', after.pageKey) : select;
        const page = rest.select(column.as('pageKey')).orderBy(column).limit(limit);
        rows.push(...(await page.$castTo<{ pageKey: number | string }>().execute()));
      }
      return rows.sort((a, b) => (a.pageKey < b.pageKey ? -1 : 1)).slice(0, limit);
    },
    ({ pageKey, ...row }) => show(row as Row),
  );
}
