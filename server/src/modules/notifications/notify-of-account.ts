import type { Language, Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../db/schema';
import { notify, type AlertTerms } from './notify';

/** Tells someone, in their language, of a change to their own account. The wording holds no user's text. */
export async function notifyOfAccount(
  trx: Trx,
  userId: string,
  wording: Translated<[title: string, body: string]>,
  now: Date,
  terms?: AlertTerms,
): Promise<void> {
  const [title, body] = wording[await languageOfUser(trx, userId)];
  await notify(
    trx,
    [{ ...terms, userId, bookingId: null, kind: 'account', title, body, plainBody: body }],
    now,
  );
}

export async function languageOfUser(trx: Trx, userId: string): Promise<Language> {
  const { language } = await trx
    .selectFrom('users')
    .select('language')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return language;
}
