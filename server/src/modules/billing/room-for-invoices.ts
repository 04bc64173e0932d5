import { MAX_INVOICES_OF_A_JOB } from '@tradesman/contract/rules/invoices';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../db/schema';
import { ApiError } from '../../http/api-error';
import { whyNoInvoice, type NoInvoiceCause } from '../jobs/job-state';
import type { LoadedJob } from '../jobs/load-jobs';

const MAX_INVOICES_OF_AN_ACCOUNT = 50_000;
const MAX_MEGABYTES_OF_AN_ACCOUNT = 100;

const NO_INVOICE: Record<NoInvoiceCause, Translated> = {
  not_agreed: {
    en: 'A job can be invoiced once a booking is confirmed or a quote accepted.',
    fr: 'Pour facturer une intervention, il faut une réservation confirmée ou un devis accepté.',
  },
  client_gone: {
    en: 'This client has deleted their account, so they can no longer be invoiced here.',
    fr: 'Ce client a supprimé son compte : vous ne pouvez plus le facturer ici.',
  },
  frozen: {
    en: 'This job is closed, and takes no more invoices.',
    fr: 'Cette intervention est close : elle ne peut plus être facturée.',
  },
  full: {
    en: `A job takes ${MAX_INVOICES_OF_A_JOB} invoices at most.`,
    fr: `Une intervention compte ${MAX_INVOICES_OF_A_JOB} factures au plus.`,
  },
};
const ACCOUNT_IS_FULL: Translated = {
  en: `Your account has reached its limit of ${MAX_INVOICES_OF_AN_ACCOUNT.toLocaleString('en')} invoices or ${MAX_MEGABYTES_OF_AN_ACCOUNT} MB.`,
  fr: `Votre compte a atteint sa limite de ${MAX_INVOICES_OF_AN_ACCOUNT.toLocaleString('fr')} factures ou ${MAX_MEGABYTES_OF_AN_ACCOUNT} Mo.`,
};

/** An own job's client may have had an account too. Its purge would miss what was written of them afterwards. */
export async function requireInvoiceable(trx: Trx, job: LoadedJob, accountId: string | null): Promise<void> {
  const deleted =
    accountId &&
    (await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', accountId)
      .where('deletionRequestedAt', 'is not', null)
      .executeTakeFirst());
  const cause = deleted ? 'client_gone' : whyNoInvoice(job);
  if (cause) throw new ApiError('wrong_status', { message: NO_INVOICE[cause] });
}

/** For an invoice that has taken its number. Credit notes are never refused for want of room. */
export async function takeRoom(trx: Trx, userId: string, size: number): Promise<void> {
  const { bytes, invoicesIssued } = await trx
    .updateTable('businesses')
    .set((eb) => ({ bytes: eb('bytes', '+', size) }))
    .where('userId', '=', userId)
    .returning(['bytes', 'invoicesIssued'])
    .executeTakeFirstOrThrow();
  if (invoicesIssued > MAX_INVOICES_OF_AN_ACCOUNT || bytes > MAX_MEGABYTES_OF_AN_ACCOUNT * 2 ** 20)
    throw new ApiError('too_large', { message: ACCOUNT_IS_FULL });
}
