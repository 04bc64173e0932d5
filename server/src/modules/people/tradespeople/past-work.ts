import { MAX_PAST_WORK_PHOTOS, type PastWork, type photosApi } from '@tradesman/contract/api/photos';
import type { Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import type { Db } from '../../../db/schema';
import type { Caller } from '../../../http/access';
import { invalidField, notFound } from '../../../http/api-error';
import { lockCaller } from '../../../http/lock-caller';
import type { Call } from '../../../http/route';
import { claimPhotos } from '../../photos/claim-photos';
import { photoUrl } from '../../photos/photo-url';
import { removePhoto } from '../../photos/remove-photos';
import { readableTradesperson } from './readable-tradesperson';

const FULL: Translated = {
  en: `Your profile shows at most ${MAX_PAST_WORK_PHOTOS} photos. Remove one first.`,
  fr: `Votre profil montre ${MAX_PAST_WORK_PHOTOS} photos au plus. Retirez-en une d’abord.`,
};

export async function readPastWork(db: Db, tradespersonId: string, caller: Caller | null): Promise<PastWork> {
  const { rows } = await sql<{ ids: string[] }>`
    select array(select id from photos where owner_id = tradesperson.id and use = 'past_work' order by seq) as ids
    from ${readableTradesperson(tradespersonId, caller)} tradesperson`.execute(db);
  if (!rows[0]) throw notFound();
  return { photoUrls: rows[0].ids.map((id) => photoUrl(id)) };
}

export function addPastWork({
  db,
  caller,
  body,
  now,
}: Call<typeof photosApi.addPastWork>): Promise<PastWork> {
  return db.transaction().execute(async (trx) => {
    await lockCaller(trx, caller);
    await claimPhotos(
      trx,
      { ownerId: caller.id, urls: [body.photoUrl], use: 'past_work', field: 'photoUrl' },
      now,
    );
    const pastWork = await readPastWork(trx, caller.id, caller);
    if (pastWork.photoUrls.length > MAX_PAST_WORK_PHOTOS) throw invalidField('photoUrl', FULL);
    return pastWork;
  });
}

export async function removePastWork({
  db,
  caller,
  params,
}: Call<typeof photosApi.removePastWork>): Promise<void> {
  const { photoUrls } = await readPastWork(db, caller.id, caller);
  if (!photoUrls.includes(photoUrl(params.id))) throw notFound();
  await removePhoto(db, params);
}
