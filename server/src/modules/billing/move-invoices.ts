import type { Trx } from '../../db/schema';

/** Only the record that lists them changes. What they say stays as it was issued. */
export async function moveInvoices(trx: Trx, mergedId: string, intoId: string): Promise<void> {
  await trx.updateTable('invoices').set({ clientId: intoId }).where('clientId', '=', mergedId).execute();
}
