import type { Message } from '@tradesman/contract/api/messages';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { sql, type RawBuilder } from 'kysely';
import { blockedBetween } from '../blocks/blocked-between';

const OPEN_AFTER_CLOSING = 30 * DAY;

/** Whether the parties of booking `b` may still write to each other. */
export function conversationIsOpen(now: Date): RawBuilder<boolean> {
  return sql<boolean>`(
    (b.active or b.closed_at > ${shift(now, -OPEN_AFTER_CLOSING)})
    and not ${blockedBetween(sql.ref<string>('b.customer_id'), sql.ref<string>('b.tradesperson_id'))}
    and not exists (
      select from users where id in (b.customer_id, b.tradesperson_id)
        and (deletion_requested_at is not null or suspension_reason is not null)))`;
}

export type MessageRow = Omit<Message, 'createdAt'> & { seq: number; createdAt: Date };

export function toMessage(row: MessageRow): Message {
  return { ...row, createdAt: row.createdAt.toISOString() };
}
