import type { Page } from '@tradesman/contract/api/paging';
import type { Translated } from '@tradesman/contract/text/language';
import type * as z from 'zod';
import { invalidField } from './api-error';

const BROKEN_CURSOR: Translated = {
  en: 'This cursor is not one of this list’s. Start again from the first page.',
  fr: 'Ce curseur ne provient pas de cette liste. Reprenez à la première page.',
};

/** Reads back the sort key of the previous page's last row. Callers can forge one, so `key` must be strict. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', BROKEN_CURSOR);
  }
}

/** Makes a page from up to `limit + 1` rows: the extra one shows that another page follows. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}
