import type { PhotoUse } from '@tradesman/contract/api/photos';
import type { Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { invalidField } from '../../http/api-error';
import { photoIdIn } from './photo-url';
import { expiryFrom } from './remove-photos';

interface Claim {
  ownerId: string;
  urls: string[];
  use: PhotoUse;
  /** The request's field, to name in a refusal. */
  field: string;
}

const NOT_YOURS: Translated = {
  en: 'A photo is not one of your uploads, or has expired. Remove it and add it again.',
  fr: 'Une photo ne fait pas partie de vos envois, ou a expiré. Retirez-la, puis ajoutez-la de nouveau.',
};

/**
 * Puts the owner's uploads to a use, and gives their ids in order, each once. A photo can be claimed again for the
 * same use but never for another, so a private one cannot turn public.
 */
export async function claimPhotos(
  db: Db,
  { ownerId, urls, use, field }: Claim,
  now: Date,
): Promise<string[]> {
  const ids = [...new Set(urls.map((url) => photoIdIn(url)))];
  if (!ids.every((id) => id !== undefined)) throw invalidField(field, NOT_YOURS);
  if (ids.length === 0) return ids;

  const { rows } = await sql`
    update photos set use = ${use}, expires_at = ${expiryFrom(now)}
    where id = any(${ids}) and owner_id = ${ownerId} and not deleted and (use is null or use = ${use})
    returning id`.execute(db);
  if (rows.length < ids.length) throw invalidField(field, NOT_YOURS);
  return ids;
}
