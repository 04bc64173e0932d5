import type { Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import type { RemoveItem } from '../../../user-content';

export const UNNAMED_SERVICE: Translated = { en: 'Service', fr: 'Prestation' };

export const removeBio: RemoveItem = (trx, { author }) =>
  trx.updateTable('profiles').set({ bio: '' }).where('userId', '=', author.id).execute();

export const removeSkill: RemoveItem = (trx, { author, text }) =>
  trx
    .updateTable('profiles')
    .set({ skills: sql`array_remove(skills, ${text})` })
    .where('userId', '=', author.id)
    .execute();

/** The service keeps its price and can still be booked. */
export const removeServiceName: RemoveItem = (trx, { author, text }) =>
  trx
    .updateTable('services')
    .set({ name: UNNAMED_SERVICE[author.language] })
    .where('tradespersonId', '=', author.id)
    .where('name', '=', text)
    .execute();
