import type { Message, messagesApi } from '@tradesman/contract/api/messages';
import { otherParty } from '@tradesman/contract/rules/transitions';
import type { Translated } from '@tradesman/contract/text/language';
import { ApiError, invalidField } from '../../http/api-error';
import { createOnce } from '../../http/create-once';
import { lockCaller } from '../../http/lock-caller';
import type { Call } from '../../http/route';
import { readOwnBooking } from '../jobs/bookings/read-bookings';
import { announceMessage } from './announce-message';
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

export const sendMessage = createOnce(insertMessage, findMessage);

function insertMessage(call: Call<typeof messagesApi.send>): Promise<Message> {
  const { db, caller, params, body, now, language } = call;
  return db.transaction().execute(async (trx) => {
    // One at a time, so that a quick run of messages alerts once.
    await lockCaller(trx, caller);
    const booking = await readOwnBooking(trx, params.id, caller);
    const recipient = otherParty(caller.role);
    const recipientId = booking[recipient].id;
    if (!recipientId || !conversationIsOpen(booking, now))
      throw new ApiError('wrong_status', { message: CLOSED });

    const identity = {
      id: body.id ?? call.newId,
      jobId: booking.jobId,
      senderId: caller.id,
      text: body.text,
    };
    const added = await trx
      .insertInto('messages')
      .values({ ...identity, recipientId, createdAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (added) {
      await announceMessage(trx, booking, recipient, now);
      return toMessage(added, language);
    }
    const sentBefore = await trx
      .selectFrom('messages')
      .selectAll()
      .where((where) => where.and(identity))
      .executeTakeFirstOrThrow(() => invalidField('id', ID_TAKEN));
    return toMessage(sentBefore, language);
  });
}

async function findMessage(call: Call<typeof messagesApi.send>): Promise<Message | undefined> {
  const { db, caller, body, newId, language } = call;
  const sent = await db
    .selectFrom('messages')
    .selectAll()
    .where((where) => where.and({ id: body.id ?? newId, senderId: caller.id }))
    .executeTakeFirst();
  return sent && toMessage(sent, language);
}
