import { rateFaults, type StatedRates } from '@tradesman/contract/rules/rates';
import type { Trx } from '../../../db/schema';
import { refuseFaults } from '../../../http/api-error';

/** A profile's rates after a save, which keeps whatever it leaves out. */
export async function ratesAfter(trx: Trx, userId: string, sent: Partial<StatedRates>): Promise<StatedRates> {
  const saved = await trx
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .leftJoin('services', 'services.tradespersonId', 'users.id')
    .select(({ fn }) => [
      'calloutFee',
      'hourlyRate',
      fn.coalesce('ratesCurrency', 'services.currency').as('currency'),
    ])
    .where('users.id', '=', userId)
    .orderBy('services.seq')
    .limit(1)
    .executeTakeFirstOrThrow();
  const { calloutFee = saved.calloutFee, hourlyRate = saved.hourlyRate } = sent;
  const currency = (calloutFee ?? hourlyRate) === null ? null : (sent.currency ?? saved.currency);
  const rates = { calloutFee, hourlyRate, currency };
  refuseFaults(rateFaults(rates));
  return rates;
}
