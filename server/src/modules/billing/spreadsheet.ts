import { Readable } from 'node:stream';
import type { invoicesApi } from '@tradesman/contract/api/invoices';
import type { Translated } from '@tradesman/contract/text/language';
import { sql, type SelectQueryBuilder } from 'kysely';
import { inPages } from '../../db/in-pages';
import type { Tables } from '../../db/schema';
import { asDownload } from '../../http/download';
import type { Call } from '../../http/route';
import { selectListedInvoices } from './read-invoices';
import { showListedInvoice, type StoredListedInvoice } from './show-invoice';
import { headingLine, invoiceLine, type Settlement } from './spreadsheet-lines';

type Invoices = SelectQueryBuilder<Tables, 'invoices', StoredListedInvoice>;
type Row = StoredListedInvoice & Settlement & { seq: number };

const MAX_RATES_WITH_COLUMNS = 20;

const FILE_NAME: Translated = { en: 'invoices', fr: 'factures' };

export async function streamSpreadsheet(call: Call<typeof invoicesApi.spreadsheet>): Promise<Readable> {
  const { db, caller, query, language, reply, now } = call;

  const invoices = selectListedInvoices(db)
    .where('tradespersonId', '=', caller.id)
    .where((is) => is.between('issuedOn', query.from, query.to));
  const used = await readRates(invoices);
  const layout = {
    language,
    rates: used.some((rate) => rate > 0) ? used.toSorted((a, b) => a - b) : [],
  };

  async function* lines(): AsyncIterable<unknown> {
    yield headingLine(layout);
    yield* inPages<Row>(
      (limit, after) => readPage(invoices, limit, after?.seq ?? 0),
      (row) => invoiceLine({ ...row, ...showListedInvoice(row, now, language) }, layout),
    );
  }
  const filename = `${FILE_NAME[language]}-${query.from}-${query.to}.csv`;
  return asDownload(reply, { filename, content: Readable.from(lines(), { objectMode: false }) });
}

/** The most used first. */
async function readRates(invoices: Invoices): Promise<number[]> {
  const rates = await invoices
    .clearSelect()
    .crossJoinLateral(sql<{ rate: number }>`jsonb_to_recordset(taxes)`.as<'used'>(sql`used (rate numeric)`))
    .select('rate')
    .groupBy('rate')
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .orderBy('rate')
    .limit(MAX_RATES_WITH_COLUMNS)
    .execute();
  return rates.map(({ rate }) => rate);
}

function readPage(invoices: Invoices, limit: number, afterSeq: number): Promise<Row[]> {
  return invoices
    .select((eb) => {
      const other = eb.selectFrom('invoices as other').whereRef('other.id', '=', 'invoices.counterpartId');
      const payments = eb.selectFrom('payments').whereRef('invoiceId', '=', 'invoices.id');
      return [
        'seq',
        other.select('other.number').as('counterpartNumber'),
        other.select('other.paid').as('counterpartPaid'),
        payments.select(({ fn }) => fn.max('paidOn').as('last')).as('lastPaidOn'),
      ];
    })
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .limit(limit)
    .execute();
}
