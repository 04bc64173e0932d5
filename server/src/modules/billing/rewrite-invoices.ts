import type { Selectable, UpdateObject } from 'kysely';
import { anyOf } from '../../db/expressions';
import type { Tables, Trx } from '../../db/schema';

const INVOICES_PER_STATEMENT = 500;

/** Sets columns on any number of a tradesperson's invoices, in statements that each stay short. */
export async function rewriteInvoices(
  trx: Trx,
  matching: Partial<Selectable<Tables['invoices']>> & { tradespersonId: string },
  values: UpdateObject<Tables, 'invoices'>,
): Promise<void> {
  const invoices = await trx
    .selectFrom('invoices')
    .select('id')
    .where((is) => is.and(matching))
    .execute();
  while (invoices.length > 0) {
    const ids = invoices.splice(0, INVOICES_PER_STATEMENT).map(({ id }) => id);
    await trx.updateTable('invoices').set(values).where('id', '=', anyOf(ids)).execute();
  }
}
