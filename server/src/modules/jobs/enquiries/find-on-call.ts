import type { Rates } from '@tradesman/contract/rules/rates';
import type { Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import { anyOf } from '../../../db/expressions';
import type { Trx } from '../../../db/schema';
import { ApiError } from '../../../http/api-error';
import { onCallFor } from '../../people/tradespeople/on-call';

const NOBODY_ON_CALL: Translated = {
  en: 'Nobody that you chose is taking urgent calls now. Choose someone else.',
  fr: 'Aucun des artisans choisis ne prend d’urgences pour le moment. Choisissez-en un autre.',
};

/** The rates of those who are on call. In an emergency, one who has just stopped must not hold up the others. */
export async function findOnCall(
  trx: Trx,
  tradespersonIds: string[],
  customerId: string,
  now: Date,
): Promise<Map<string, Rates>> {
  const chosen = await trx
    .selectFrom('profiles')
    .select(['userId', onCallFor(sql.ref('profiles.user_id'), customerId, now).as('onCall')])
    .where('userId', '=', anyOf(tradespersonIds))
    .execute();
  const rates = new Map(chosen.flatMap(({ userId, onCall }) => (onCall ? [[userId, onCall.rates]] : [])));
  if (rates.size === 0) throw new ApiError('not_found', { message: NOBODY_ON_CALL });
  return rates;
}
