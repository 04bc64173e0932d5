import { id } from '@tradesman/contract/api/fields';
import * as z from 'zod';
import { NEVER } from './listed-starts';

/** Every sort ascends by the same four parts: two of its own, then the distance as a chord, then the id. */
export const sortKey = z.tuple([z.number().min(-5).max(NEVER), z.int32(), z.number().min(0), id]);
export type SortKey = z.infer<typeof sortKey>;

export function compareKeys(a: SortKey, b: SortKey): number {
  return a[0] - b[0] || a[1] - b[1] || a[2] - b[2] || Number(a[3] > b[3]) - Number(a[3] < b[3]);
}
