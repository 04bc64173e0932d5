import { randomUUID } from 'node:crypto';
import type { Message, messagesApi } from '@tradesman/contract/api/messages';
import type { Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import { ApiError, invalidField, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { announceMessage, type Conversation } from './announce-message';
import { conversationIsOpen, toMessage } from './conversation';

// The same for every cause, so that it does not reveal a block.
const CLOSED: Translated = {
  en: 'Messages are closed for this booking.',
  fr: 'La messagerie de cette réservation est fermée.',
};
const ID_TAKEN: Translated = {
  en: 'Another message has this id.',
  fr: 'Un autre message porte cet identifiant.',
};

export function sendMessage({
  db,
  caller,
  params,
  body,
  now,
}: Call<typeof messagesApi.send>): Promise<Message> {
  return db.transaction().execute(async (trx) => {
    // The lock makes a booking's messages commit in the order of their numbers.
    const { rows } = await sql<Conversation & { open: boolean }>`
      select b.id as booking_id, b.slot_start, b.timezone, recipient.id as recipient_id, recipient.language,
             sender.display_name as sender_name, ${conversationIsOpen(now)} as open
      from bookings b
      join users sender on sender.id = ${caller.id} and sender.id in (b.customer_id, b.tradesperson_id)
      join users recipient
        on recipient.id = case when sender.id = b.customer_id then b.tradesperson_id else b.customer_id end
      where b.id = ${params.id}
      for no key update of b`.execute(trx);
    const [conversation] = rows;
    if (!conversation) throw notFound();
    if (!conversation.open) throw new ApiError('wrong_status', { message: CLOSED });

    const identity = {
      id: body.id ?? randomUUID(),
      bookingId: params.id,
      senderId: caller.id,
      text: body.text,
    };
    const added = await trx
      .insertInto('messages')
      .values({ ...identity, recipientId: conversation.recipientId, createdAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (added) {
      await announceMessage(trx, conversation, now);
      return toMessage(added);
    }
    const sentBefore = await trx
      .selectFrom('messages')
      .selectAll()
      .where((where) => where.and(identity))
      .executeTakeFirstOrThrow(() => invalidField('id', ID_TAKEN));
    return toMessage(sentBefore);
  });
}
