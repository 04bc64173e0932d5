import type { Kysely, Transaction } from 'kysely';
import type { DB } from './tables';

/** Generated from the migrations by `npm run db:types`. */
export type Tables = DB;

/** The pool, one connection or a transaction. */
export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;
