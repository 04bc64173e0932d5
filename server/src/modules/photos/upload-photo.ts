import type { photosApi } from '@tradesman/contract/api/photos';
import { SECOND } from '@tradesman/contract/rules/durations';
import type { Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import { inTurn } from '../../db/in-turn';
import type { Trx } from '../../db/schema';
import { ApiError } from '../../http/api-error';
import { createOnce } from '../../http/create-once';
import { lockCaller } from '../../http/lock-caller';
import type { Call } from '../../http/route';
import { photoUrl } from './photo-url';
import { reEncode } from './re-encode';
import { expiryFrom } from './remove-photos';

const MAX_UNUSED = 100;
const MAX_STORED = 2000;
const MAX_MEGABYTES = 200;

const TOO_MANY_UNUSED: Translated = {
  en: `You have uploaded ${MAX_UNUSED} photos without using them. Try again tomorrow.`,
  fr: `Vous avez envoyé ${MAX_UNUSED} photos sans les utiliser. Réessayez demain.`,
};
const ACCOUNT_FULL: Translated = {
  en: `Your account has reached its limit of ${MAX_STORED} photos. To make room, open one that you sent and delete it.`,
  fr: `Votre compte a atteint sa limite de ${MAX_STORED} photos. Pour faire de la place, ouvrez une photo envoyée et supprimez-la.`,
};
const OUT_OF_ROOM: Translated = {
  en: `Your account has reached its limit of ${MAX_MEGABYTES} MB of photos. To make room, open one that you sent and delete it.`,
  fr: `Votre compte a atteint sa limite de ${MAX_MEGABYTES} Mo de photos. Pour faire de la place, ouvrez une photo envoyée et supprimez-la.`,
};

export const uploadPhoto = createOnce(insertPhoto, async ({ db, newId }) => {
  const photo = await db.selectFrom('photos').select('id').where('id', '=', newId).executeTakeFirst();
  return photo && { url: photoUrl(photo.id) };
});

/** An account's uploads follow one another, so that a flood of them takes only one place in the queue. */
function insertPhoto({
  db,
  caller,
  body,
  newId: id,
  now,
}: Call<typeof photosApi.upload>): Promise<{ url: string }> {
  return inTurn(`upload ${caller.id}`, async () => {
    const { image, thumbnail } = await reEncode(body);
    await db.transaction().execute(async (trx) => {
      await lockCaller(trx, caller);
      await requireRoom(trx, caller.id, image.length + thumbnail.length, now);
      await trx
        .insertInto('photos')
        .values({ id, image, thumbnail, ownerId: caller.id, createdAt: now, expiresAt: expiryFrom(now) })
        .execute();
    });
    return { url: photoUrl(id) };
  });
}

async function requireRoom(trx: Trx, ownerId: string, newBytes: number, now: Date): Promise<void> {
  const { stored, bytes, unused, nextExpiry } = await trx
    .selectFrom('photos')
    .select(({ fn }) => [
      fn.countAll<number>().as('stored'),
      // PostgreSQL knows these lengths without reading the photos.
      sql<number>`coalesce(sum(length(image) + length(thumbnail)), 0)`.as('bytes'),
      fn.countAll<number>().filterWhere('use', 'is', null).as('unused'),
      fn.min<Date>('expiresAt').filterWhere('use', 'is', null).as('nextExpiry'),
    ])
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (stored >= MAX_STORED) throw new ApiError('too_large', { message: ACCOUNT_FULL });
  if (bytes + newBytes > MAX_MEGABYTES * 2 ** 20) throw new ApiError('too_large', { message: OUT_OF_ROOM });
  if (unused >= MAX_UNUSED) {
    const retryAfterSeconds = Math.max(1, Math.ceil((nextExpiry.getTime() - now.getTime()) / SECOND));
    throw new ApiError('rate_limited', { message: TOO_MANY_UNUSED, retryAfterSeconds });
  }
}
