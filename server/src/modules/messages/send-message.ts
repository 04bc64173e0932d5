import type { Message, messagesApi } from '@tradesman/contract/api/messages';
import { otherParty } from '@tradesman/contract/rules/transitions';
import type { Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import type { Trx } from '../../db/schema';
import { ApiError, invalidField } from '../../http/api-error';
import { createOnce } from '../../http/create-once';
import { lockCaller } from '../../http/lock-caller';
import type { Call } from '../../http/route';
import { recordReplyToEnquiry } from '../jobs/record-answer';
import { claimPhotos } from '../photos/claim-photos';
import { announceMessage } from './announce-message';
import { readConversation, type Via } from './conversation';
import { MESSAGE_COLUMNS, showMessage } from './show-message';

type Sending = Call<typeof messagesApi.send> & { via: Via };

const MAX_MEGABYTES = 50;
const BYTES_BESIDES_TEXT = 200;

// The same for every cause, so that it does not reveal a block.
const CLOSED: Translated = {
  en: 'Messages are closed for this job.',
  fr: 'La messagerie de cette intervention est fermée.',
};
const ID_TAKEN: Translated = {
  en: 'Another message has this id.',
  fr: 'Un autre message porte cet identifiant.',
};
const OUT_OF_ROOM: Translated = {
  en: `Your account has reached its limit of ${MAX_MEGABYTES} MB of messages.`,
  fr: `Votre compte a atteint sa limite de ${MAX_MEGABYTES} Mo de messages.`,
};

export const sendMessage = createOnce(insertMessage, findMessage);

function insertMessage(call: Sending): Promise<Message> {
  const { db, caller, via, body, now, language } = call;
  return db.transaction().execute(async (trx) => {
    // One at a time, so that the account's limit holds and a quick run of messages alerts once.
    await lockCaller(trx, caller);
    const { job, isOpen } = await readConversation(trx, via, caller, now);
    const recipient = otherParty(caller.role);
    const recipientId = job[recipient].id;
    if (!recipientId || !isOpen) throw new ApiError('wrong_status', { message: CLOSED });

    const photoIds = await claimPhotos(
      trx,
      { ownerId: caller.id, urls: body.photoUrls ?? [], use: 'message', field: 'photoUrls' },
      now,
    );
    const text = body.text?.trim() ? body.text : '';
    const bytes = Buffer.byteLength(text) + BYTES_BESIDES_TEXT;
    const identity = { id: body.id ?? call.newId, jobId: job.jobId, senderId: caller.id, text };
    const added = await trx
      .insertInto('messages')
      .values({ ...identity, photoIds, bytes, recipientId, createdAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning(MESSAGE_COLUMNS)
      .executeTakeFirst();
    if (added) {
      await refusePastAllowance(trx, caller.id);
      if (caller.role === 'tradesperson') await recordReplyToEnquiry(trx, job.jobId, now);
      await announceMessage(trx, { job, recipient, bookingId: via.bookingId }, now);
      return showMessage(added, language);
    }
    const sentBefore = await trx
      .selectFrom('messages')
      .select(MESSAGE_COLUMNS)
      .where((where) => where.and(identity))
      .where('photoIds', '=', sql<string[]>`${photoIds}`)
      .executeTakeFirstOrThrow(() => invalidField('id', ID_TAKEN));
    return showMessage(sentBefore, language);
  });
}

async function refusePastAllowance(trx: Trx, senderId: string): Promise<void> {
  const { held } = await trx
    .selectFrom('messages')
    .select(({ fn }) => fn.sum<number>('bytes').as('held'))
    .where('senderId', '=', senderId)
    .executeTakeFirstOrThrow();
  if (held > MAX_MEGABYTES * 2 ** 20) throw new ApiError('too_large', { message: OUT_OF_ROOM });
}

async function findMessage({ db, caller, body, newId, language }: Sending): Promise<Message | undefined> {
  const sent = await db
    .selectFrom('messages')
    .select(MESSAGE_COLUMNS)
    .where((where) => where.and({ id: body.id ?? newId, senderId: caller.id }))
    .executeTakeFirst();
  return sent && showMessage(sent, language);
}
