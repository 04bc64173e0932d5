import type { Business, businessApi } from '@tradesman/contract/api/business';
import type { InvoiceKind } from '@tradesman/contract/api/invoices';
import type { Language, Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import type { Trx } from '../../db/schema';
import { ApiError } from '../../http/api-error';
import { lockCaller } from '../../http/lock-caller';
import type { Call } from '../../http/route';
import { changeBooks } from './change-books';
import { readBusiness } from './read-business';

const LETTERS: Translated<Record<InvoiceKind, string>> = {
  en: { invoice: 'INV', credit_note: 'CN' },
  fr: { invoice: 'F', credit_note: 'AV' },
};

const ALREADY_NUMBERED: Translated = {
  en: 'You have already issued an invoice, so your numbers go on from that one.',
  fr: 'Vous avez déjà émis une facture : la numérotation se poursuit à partir de celle-ci.',
};

/** The count is a row, not a sequence, so a transaction that fails gives its number back. */
export async function takeNumber(trx: Trx, userId: string, kind: InvoiceKind): Promise<string> {
  const counter = kind === 'invoice' ? 'invoicesIssued' : 'creditNotesIssued';
  const language = trx.selectFrom('users').select('language').where('id', '=', userId);
  const { count, firstInvoiceNumber, numberedIn } = await trx
    .insertInto('businesses')
    .values({ userId, [counter]: 1, numberedIn: language })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((eb) => ({
        [counter]: eb(`businesses.${counter}`, '+', 1),
        numberedIn: sql<Language>`coalesce(businesses.numbered_in, excluded.numbered_in)`,
      })),
    )
    .returning([`${counter} as count`, 'firstInvoiceNumber', 'numberedIn'])
    .$narrowType<{ numberedIn: Language }>()
    .executeTakeFirstOrThrow();
  const serial = kind === 'invoice' ? firstInvoiceNumber - 1 + count : count;
  return `${LETTERS[numberedIn][kind]}-${serial}`;
}

export function setFirstNumber({
  db,
  caller,
  body,
}: Call<typeof businessApi.setFirstNumber>): Promise<Business> {
  return changeBooks(db, { tradespersonId: caller.id }, async (trx) => {
    await lockCaller(trx, caller);
    const business = await readBusiness(trx, caller.id);
    if (business.hasInvoiced && business.firstInvoiceNumber !== body.firstInvoiceNumber)
      throw new ApiError('wrong_status', { message: ALREADY_NUMBERED });
    await trx
      .insertInto('businesses')
      .values({ ...body, userId: caller.id })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(body))
      .execute();
    return { ...business, ...body };
  });
}
