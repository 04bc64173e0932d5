import type { Message } from '@tradesman/contract/api/messages';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import type { Language, Translated } from '@tradesman/contract/text/language';
import { sql, type RawBuilder } from 'kysely';
import type { RemoveItem } from '../../user-content';
import { blockedBetween } from '../blocks/blocked-between';

const OPEN_AFTER_CLOSING = 30 * DAY;

const REMOVED: Translated = { en: '[Removed by an operator]', fr: '[Retiré par un opérateur]' };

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

export function toMessage(row: MessageRow, language: Language): Message {
  return { ...row, text: row.text || REMOVED[language], createdAt: row.createdAt.toISOString() };
}

/** It keeps its place, so that the answers to it still make sense. */
export const removeMessage: RemoveItem = (trx, { id }) =>
  trx.updateTable('messages').set({ text: '' }).where('id', '=', id).execute();
