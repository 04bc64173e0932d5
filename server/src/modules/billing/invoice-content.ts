import { UNNAMED } from '@tradesman/contract/text/account-names';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/schema';
import { textItems, type Item, type RemoveItem } from '../../user-content';
import { linesWithout, NO_WORDS } from '../jobs/quotes/quote-content';
import { UNNAMED_SERVICE } from '../people/tradespeople/remove-content';
import { rewriteInvoices } from './rewrite-invoices';

// An operator's removal, like an erasure, changes an issued invoice's words and never its amounts.

/** What this party's own words have put on a job's papers, latest first. */
export async function readInvoiceItems(db: Db, jobId: string, authorId: string): Promise<Item[]> {
  const invoices = await db
    .selectFrom('invoices')
    .select(['customerId', 'clientName', 'clientAddress'])
    .select(['title', 'note', 'lines', 'sellerName', 'seller', 'waysToPay'])
    .where('jobId', '=', jobId)
    .orderBy('seq', 'desc')
    .execute();
  if (invoices[0]?.customerId === authorId) {
    const details = invoices.flatMap(({ clientName, clientAddress }) => [clientName, clientAddress]);
    return textItems('invoice_client', jobId, ...details);
  }

  // A quote's PDF carries the details as they are now.
  const onQuotes = await db
    .selectFrom('businesses')
    .select('seller')
    .where('userId', '=', authorId)
    .where((is) => is.exists(db.selectFrom('quotes').select('id').where('jobId', '=', jobId)))
    .executeTakeFirst();
  const details = invoices.flatMap(({ sellerName, seller, waysToPay }) =>
    Object.values({ sellerName, ...seller, ...waysToPay }),
  );
  const words = invoices.flatMap(({ title, note, lines }) => [
    title,
    note,
    ...lines.map(({ description }) => description),
  ]);
  return [
    ...textItems('business_detail', authorId, ...details, ...Object.values({ ...onQuotes?.seller })),
    ...textItems('invoice_text', jobId, ...words.filter((text) => text !== NO_WORDS)),
  ];
}

export const removeInvoiceText: RemoveItem = (trx, { id: jobId, text }) =>
  trx
    .updateTable('invoices')
    .set({
      title: replacing('title', text, NO_WORDS),
      note: replacing('note', text, null),
      lines: linesWithout(text),
    })
    .where('jobId', '=', jobId)
    .execute();

export const removeInvoicedTitle: RemoveItem = (trx, { author, text }) =>
  rewriteInvoices(
    trx,
    { tradespersonId: author.id, title: text ?? '' },
    { title: UNNAMED_SERVICE[author.language] },
  );

/** From every one of its author's papers, since a false bank account is a danger to all of their clients. */
export const removeBusinessDetail: RemoveItem = async (trx, { author, text }) => {
  const unnamed = UNNAMED.tradesperson[author.language];
  const without = (column: string): RawBuilder<never> => sql`(
    select jsonb_object_agg(key, case when value <> ${text} then value when key = 'legalName' then ${unnamed} end)
    from jsonb_each_text(${sql.ref(column)}))`;
  const details = { seller: without('seller'), waysToPay: without('waysToPay') };
  await trx.updateTable('businesses').set(details).where('userId', '=', author.id).execute();
  const sellerName = replacing('sellerName', text, unnamed);
  await rewriteInvoices(trx, { tradespersonId: author.id }, { ...details, sellerName });
};

export const removeClientName: RemoveItem = (trx, { author, text }) =>
  trx
    .updateTable('invoices')
    .set({ clientName: UNNAMED.customer[author.language] })
    .where((is) => is.and({ customerId: author.id, clientName: text }))
    .execute();

/** Takes a whole address, its street, or its flat, which is reported with the access notes after it. */
export const removeClientAddress: RemoveItem = (trx, { id: jobId, text }) =>
  trx
    .updateTable('invoices')
    .set({ clientAddress: null })
    .where('jobId', '=', jobId)
    .where(sql<boolean>`strpos(client_address, split_part(${text}, ' · ', 1)) > 0`)
    .execute();

function replacing<Value>(column: string, text: string | null, replacement: Value): RawBuilder<Value> {
  return sql`case when ${sql.ref(column)} = ${text} then ${replacement} else ${sql.ref(column)} end`;
}
