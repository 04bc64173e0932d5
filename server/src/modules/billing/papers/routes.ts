import { papersApi } from '@tradesman/contract/api/papers';
import type { Feature } from '../../../feature';
import { route } from '../../../http/route';
import { serveInvoice, serveQuote } from './serve-papers';
import { zipInvoices } from './zip-invoices';

export const papers: Feature = {
  routes: [
    route(papersApi.invoice, serveInvoice),
    route(papersApi.quote, serveQuote),
    route(papersApi.allInvoices, async (call) => zipInvoices(call)),
  ],
};
