import { invoicesApi } from '@tradesman/contract/api/invoices';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { deleteRows, emptyRows, type EraseStep } from '../../db/erase-rows';
import { rowsInPages } from '../../db/in-pages';
import type { Tables } from '../../db/schema';
import type { Feature } from '../../feature';
import { NO_WORDS } from '../jobs/quotes/quote-content';
import { WORDLESS_QUOTE } from '../jobs/quotes/write-quotes';
import { PARTY_COLUMN } from '../jobs/read-jobs';
import { readBusiness } from './read-business';
import { selectInvoices } from './read-invoices';
import { showInvoice } from './show-invoice';

// An invoice's words may name either party. Its number, dates, amounts and payments stay.
const WORDLESS = { title: NO_WORDS, note: null, lines: WORDLESS_QUOTE.lines };
// Each may have a hundred lines.
const INVOICES_PER_STATEMENT = 100;

const invoice = expressionBuilder<Tables, 'invoices'>();

const eraseSeller: EraseStep = emptyRows(
  'invoices',
  (userId) => invoice('tradespersonId', '=', userId).and('sellerName', 'is not', null),
  { ...WORDLESS, seller: null, sellerName: null, waysToPay: null },
  INVOICES_PER_STATEMENT,
);

function eraseClient(isTheirs: (id: string) => Expression<SqlBool>): EraseStep {
  return emptyRows(
    'invoices',
    (id) => invoice('clientName', 'is not', null).and(isTheirs(id)),
    { ...WORDLESS, clientName: null, clientAddress: null },
    INVOICES_PER_STATEMENT,
  );
}

/** As for their jobs, it leaves alone what they booked from an account of their own. */
export const forgetClient: EraseStep = eraseClient((clientId) => invoice.and({ clientId, customerId: null }));

export const personalData: Feature['personalData'] = {
  businesses: { ownedBy: ['userId'], export: readBusiness },
  invoices: {
    export: (db, userId, now) =>
      rowsInPages(
        Object.values(PARTY_COLUMN).map((party) => selectInvoices(db).where(party, '=', userId)),
        { show: (invoice) => invoicesApi.get.response.parse(showInvoice(invoice, now)) },
      ),
    erase: [
      // Those of own jobs have no other party to keep them.
      deleteRows(
        'invoices',
        (tradespersonId) => invoice.and({ tradespersonId, customerId: null }),
        INVOICES_PER_STATEMENT,
      ),
      eraseSeller,
      // Going by the records kept of them also finds the jobs that were entered for them.
      eraseClient((userId) =>
        invoice(
          'clientId',
          'in',
          invoice.selectFrom('clients').select('clients.id').where('userId', '=', userId),
        ),
      ),
    ],
  },
  // Amounts and dates, which are exported with their invoice and go when it does.
  payments: 'none',
};
