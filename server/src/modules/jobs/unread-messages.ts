import { expressionBuilder, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Tables } from '../../db/schema';

export type UnreadCounts = { recipientId: string; count: number }[];

/** Of the query's row of `jobs`. */
export const UNREAD_MESSAGES: RawBuilder<UnreadCounts> = jsonArrayFrom(
  expressionBuilder<Tables, 'jobs'>()
    .selectFrom('messages')
    .select(({ fn }) => ['recipientId', fn.countAll<number>().as('count')])
    .whereRef('messages.jobId', '=', 'jobs.id')
    .where((is) => is.not(is.ref('read')))
    .groupBy('recipientId'),
);

export function unreadBy(userId: string | null, counts: UnreadCounts): number {
  return counts.find(({ recipientId }) => recipientId === userId)?.count ?? 0;
}
