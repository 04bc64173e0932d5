import type { Page, PageQuery } from '@tradesman/contract/api/paging';
import { sql, type SelectQueryBuilder, type Simplify } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from './paging';

/** Runs a select one page at a time, in the order of its `seq` column. */
export async function pageBySeq<Tables, Name extends keyof Tables, Row extends { seq: number }, Item>(
  select: SelectQueryBuilder<Tables, Name, Row>,
  order: 'asc' | 'desc',
  { cursor, limit }: PageQuery,
  toItem: (row: Simplify<Row>) => Item,
): Promise<Page<Item>> {
  const seq = sql.ref<number>('seq');
  const last = readCursor(cursor, z.int());
  const rest = last === undefined ? select : select.where(seq, order === 'asc' ? '>' : '<', last);
  const rows = await rest
    .orderBy(seq, order)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => row.seq, toItem);
}
