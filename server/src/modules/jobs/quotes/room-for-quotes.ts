import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../../db/schema';
import { ApiError } from '../../../http/api-error';
import type { StoredJob } from '../read-jobs';
import type { StoredQuote } from './read-quotes';

// A job is read with all of its quotes.
const MAX_KILOBYTES_OF_A_JOB = 200;
const MAX_MEGABYTES_OF_AN_ACCOUNT = 50;

const JOB_IS_FULL: Translated = {
  en: `A job holds ${MAX_KILOBYTES_OF_A_JOB} kB of quotes at most, and has no room for one this long.`,
  fr: `Une intervention compte ${MAX_KILOBYTES_OF_A_JOB} ko de devis au plus : celui-ci est trop long pour y tenir.`,
};
const ACCOUNT_IS_FULL: Translated = {
  en: `Your account has reached its limit of ${MAX_MEGABYTES_OF_AN_ACCOUNT} MB of quotes.`,
  fr: `Votre compte a atteint sa limite de ${MAX_MEGABYTES_OF_AN_ACCOUNT} Mo de devis.`,
};

export const bytesOf = (quote: StoredQuote): number => Buffer.byteLength(JSON.stringify(quote));

export async function requireRoomForQuote(trx: Trx, job: StoredJob, quote: StoredQuote): Promise<void> {
  const bytes = bytesOf(quote);
  const { ofJob, ofAccount } = await trx
    .selectFrom('quotes')
    .select(({ fn }) => [
      fn.sum<number | null>('bytes').filterWhere('jobId', '=', job.jobId).as('ofJob'),
      fn.sum<number | null>('bytes').as('ofAccount'),
    ])
    .where('tradespersonId', '=', job.tradesperson.id)
    .executeTakeFirstOrThrow();
  if ((ofJob ?? 0) + bytes > MAX_KILOBYTES_OF_A_JOB * 2 ** 10)
    throw new ApiError('too_large', { message: JOB_IS_FULL });
  if ((ofAccount ?? 0) + bytes > MAX_MEGABYTES_OF_AN_ACCOUNT * 2 ** 20)
    throw new ApiError('too_large', { message: ACCOUNT_IS_FULL });
}
