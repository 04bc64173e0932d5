import type { Message } from '@tradesman/contract/api/messages';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { closedAt } from '@tradesman/contract/rules/booking-status';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import type { Language, Translated } from '@tradesman/contract/text/language';
import type { RemoveItem } from '../../user-content';
import type { StoredBooking } from '../jobs/bookings/read-bookings';

const OPEN_AFTER_CLOSING = 30 * DAY;

const REMOVED: Translated = { en: '[Removed by an operator]', fr: '[Retiré par un opérateur]' };

/** Whether the parties may still write to each other. */
export function conversationIsOpen(booking: StoredBooking, now: Date): boolean {
  if (isOwnJob(booking) || booking.frozen || booking.customer.deleted || booking.tradesperson.deleted)
    return false;
  const closed = closedAt(booking);
  return !closed || now < shift(closed, OPEN_AFTER_CLOSING);
}

type MessageRow = Omit<Message, 'createdAt'> & { createdAt: Date };

export function toMessage(row: MessageRow, language: Language): Message {
  return { ...row, text: row.text || REMOVED[language], createdAt: row.createdAt.toISOString() };
}

/** It keeps its place, so that the answers to it still make sense. */
export const removeMessage: RemoveItem = (trx, { id }) =>
  trx.updateTable('messages').set({ text: '' }).where('id', '=', id).execute();
