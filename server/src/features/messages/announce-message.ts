import { MINUTE, shift } from '@tradesman/contract/rules/durations';
import type { Language, Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../db/schema';
import { sayWhen } from '../../time/say-when';
import { hint, notify, type Notice } from '../notifications/notify';

export interface Conversation {
  bookingId: string;
  slotStart: Date;
  timezone: string;
  senderName: string;
  recipientId: string;
  language: Language;
}

const ONE_ALERT_EVERY = 10 * MINUTE;

const WORDS: Translated<{
  title: string;
  from(name: string, when: string): string;
  plain(when: string): string;
}> = {
  en: {
    title: 'New message',
    from: (name, when) => `${name} wrote to you about the job ${when}.`,
    plain: (when) => `You have a message about the job ${when}.`,
  },
  fr: {
    title: 'Nouveau message',
    from: (name, when) => `${name} vous a écrit au sujet de l’intervention prévue ${when}.`,
    plain: (when) => `Vous avez un message au sujet de l’intervention prévue ${when}.`,
  },
};

/** A run of unread messages alerts once. Their text is left out, since it often holds an address or a door code. */
export async function announceMessage(trx: Trx, conversation: Conversation, now: Date): Promise<void> {
  const { bookingId, slotStart, timezone, senderName, recipientId, language } = conversation;
  const words = WORDS[language];
  const when = sayWhen(slotStart, timezone, language);
  const subject = { userId: recipientId, bookingId, kind: 'message' } as const;
  const notice: Notice = {
    ...subject,
    title: words.title,
    body: senderName ? words.from(senderName, when) : words.plain(when),
    plainBody: words.plain(when),
  };
  const justAlerted = await trx
    .selectFrom('notifications')
    .select('id')
    .where((where) => where.and({ ...subject, read: false }))
    .where('createdAt', '>', shift(now, -ONE_ALERT_EVERY))
    .executeTakeFirst();
  await (justAlerted ? hint(trx, notice) : notify(trx, [notice], now));
}
