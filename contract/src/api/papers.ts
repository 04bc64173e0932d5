import type { Endpoints } from './endpoint';
import { idParam } from './fields';

export const PDF = 'application/pdf';

const paper = {
  method: 'GET',
  access: 'signed_in',
  rateLimit: { max: 120, seconds: 60 },
  params: idParam,
  produces: PDF,
} as const;

export const papersApi = {
  invoice: { ...paper, path: '/invoices/:id/pdf', summary: 'Get an invoice or a credit note as a PDF' },
  quote: { ...paper, path: '/quotes/:id/pdf', summary: 'Get a quote as a PDF' },
  allInvoices: {
    method: 'GET',
    path: '/me/invoices.zip',
    summary: 'Get the PDFs of all the invoices and credit notes that you issued or received',
    access: 'signed_in',
    rateLimit: { max: 10, seconds: 3600 },
    produces: 'application/zip',
  },
} satisfies Endpoints;
