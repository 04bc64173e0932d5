import type { ColumnType } from 'kysely';

/** Read as `T`, written as `JSON.stringify(T)`. */
export type Json<T> = ColumnType<T, string, string>;
