import {
  expressionBuilder,
  sql,
  type Expression,
  type ExpressionBuilder,
  type RawBuilder,
  type SqlBool,
  type Updateable,
} from 'kysely';
import type { Tables, Trx } from './schema';

const BATCH_SIZE = 500;

/**
 * Erases no more of a person's data than a short statement can, and is run again while it answers `'more'`.
 * A purge that was cut off starts over, so a step may find its work already done.
 */
export type EraseStep = (trx: Trx, userId: string) => Promise<'more' | void>;

/** The rows that have the person's id in any of these columns, or those that meet a condition. */
type Rows<Table extends keyof Tables> =
  | (keyof Tables[Table] & string)[]
  | ((userId: string, where: ExpressionBuilder<Tables, Table>) => Expression<SqlBool>);

type Values<Row> = { [Column in keyof Row]: Row[Column] | Expression<Row[Column]> };

export function deleteRows<Table extends keyof Tables>(
  table: Table,
  rows: Rows<Table>,
  batchSize = BATCH_SIZE,
): EraseStep {
  const deletion = sql`delete from ${sql.table(table)}`;
  return (trx, userId) => changeBatch(trx, table, conditionFor(rows, userId), deletion, batchSize);
}

/** For rows that stay: overwrites the columns that tell of the person. */
export function emptyRows<Table extends keyof Tables>(
  table: Table,
  rows: Rows<Table>,
  values: Values<Updateable<Tables[Table]>>,
  batchSize = BATCH_SIZE,
): EraseStep {
  const columns = sql.join(Object.keys(values).map((column) => sql.ref(column)));
  const emptied = sql.join(Object.values(values));
  const update = sql`update ${sql.table(table)} set (${columns}) = row(${emptied})`;
  return (trx, userId) => {
    const left = sql<SqlBool>`(${conditionFor(rows, userId)}) and (${columns}) is distinct from (${emptied})`;
    return changeBatch(trx, table, left, update, batchSize);
  };
}

/** Runs a step to its end within one transaction. */
export async function eraseAll(trx: Trx, userId: string, step: EraseStep): Promise<void> {
  if ((await step(trx, userId)) === 'more') await eraseAll(trx, userId, step);
}

function conditionFor<Table extends keyof Tables>(rows: Rows<Table>, userId: string): Expression<SqlBool> {
  const where = expressionBuilder<Tables, Table>();
  if (typeof rows === 'function') return rows(userId, where);
  return where.or(rows.map((column) => where(sql.ref(column), '=', userId)));
}

async function changeBatch(
  trx: Trx,
  table: keyof Tables,
  condition: Expression<SqlBool>,
  change: RawBuilder<unknown>,
  size: number,
): Promise<'more' | void> {
  // `ctid` is a row's place in any table, whatever its key. A locked row keeps its place.
  const { rows } = await sql<{ ctid: string }>`
    select ctid from ${sql.table(table)} where ${condition} limit ${size} for no key update`.execute(trx);
  if (rows.length > 0) await sql`${change} where ctid = any(${rows.map(({ ctid }) => ctid)})`.execute(trx);
  return rows.length === size ? 'more' : undefined;
}
