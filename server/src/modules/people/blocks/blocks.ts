import type { Translated } from '@tradesman/contract/text/language';
import { sql, type RawBuilder } from 'kysely';
import type { IdOrColumn } from '../../../db/expressions';
import type { Db, Trx } from '../../../db/schema';
import { invalidField, notFound } from '../../../http/api-error';

const ONESELF: Translated = { en: 'You cannot block yourself.', fr: 'Vous ne pouvez pas vous bloquer.' };

/** A query for the `id` of everyone who is kept apart from this user. A block works both ways, whoever made it. */
export function keptApartFrom(user: IdOrColumn): RawBuilder<{ id: string }> {
  return sql`
    select blocked_id as id from blocks where blocker_id = ${user}
    union all select blocker_id from blocks where blocked_id = ${user}`;
}

export function blockedBetween(one: IdOrColumn, other: IdOrColumn): RawBuilder<boolean> {
  return sql`exists (select from (${keptApartFrom(one)}) apart where apart.id = ${other})`;
}

export async function hasBlocked(db: Db, blockerId: string, blockedId: string): Promise<boolean> {
  const block = await db
    .selectFrom('blocks')
    .select('seq')
    .where((is) => is.and({ blockerId, blockedId }))
    .executeTakeFirst();
  return block !== undefined;
}

/** Only the row: `jobs/block-user.ts` does the rest. */
export async function addBlock(trx: Trx, blockerId: string, blockedId: string, now: Date): Promise<void> {
  if (blockedId === blockerId) throw invalidField('userId', ONESELF);
  await trx
    .selectFrom('users')
    .select('id')
    .where((is) => is.and({ id: blockedId, deletionRequestedAt: null }))
    .executeTakeFirstOrThrow(notFound);
  await trx
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function liftBlock(db: Db, blockerId: string, blockedId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((is) => is.and({ blockerId, blockedId }))
    .execute();
}
