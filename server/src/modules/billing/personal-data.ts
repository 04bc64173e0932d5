import { invoicesApi } from '@tradesman/contract/api/invoices';
import { deleteRows, emptyRows, type EraseStep } from '../../db/erase-rows';
import { rowsInPages } from '../../db/in-pages';
import type { Feature } from '../../feature';
import { NO_WORDS } from '../jobs/quotes/quote-content';
import { WORDLESS_QUOTE } from '../jobs/quotes/write-quotes';
import { PARTY_COLUMN } from '../jobs/read-jobs';
import { readBusiness } from './read-business';
import { selectInvoices } from './read-invoices';
import { showInvoice } from './show-invoice';

// An invoice's words may name either party. Its number, dates, amounts and payments stay.
const WORDLESS = { title: NO_WORDS, note: null, lines: WORDLESS_QUOTE.lines };
const NO_CLIENT = { ...WORDLESS, clientName: null, clientAddress: null };
const NO_SELLER = { ...WORDLESS, seller: null, sellerName: null, waysToPay: null };

/** As for their jobs, it leaves alone what they booked from an account of their own. */
export const forgetClient: EraseStep = emptyRows(
  'invoices',
  (clientId, where) => where.and({ clientId, customerId: null }),
  NO_CLIENT,
);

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
      deleteRows('invoices', (tradespersonId, where) => where.and({ tradespersonId, customerId: null })),
      emptyRows('invoices', ['tradespersonId'], NO_SELLER),
      // By their client's records, which also finds the jobs that were entered for them.
      emptyRows(
        'invoices',
        (userId, where) =>
          where(
            'clientId',
            'in',
            where.selectFrom('clients').select('clients.id').where('userId', '=', userId),
          ),
        NO_CLIENT,
      ),
    ],
  },
  // Amounts and dates, which are exported with their invoice and go when it does.
  payments: 'none',
};
