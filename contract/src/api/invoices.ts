import * as z from 'zod';
import { LANGUAGES } from '../text/language';
import { datesInOrder } from './availability';
import { seller, waysToPay } from './business';
import type { Endpoints } from './endpoint';
import { date, dateOut, id, idParam, instantOut, paragraph, queryFlag } from './fields';
import { pageOf, pageQuery } from './paging';
import { addsUp, MAX_AMOUNT, MAX_PRICED_BODY_BYTES, pricedLines, pricedLinesOut } from './priced-lines';

export const PAYMENT_METHODS = ['cash', 'transfer', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

const kind = z.enum(['invoice', 'credit_note']);
export type InvoiceKind = z.infer<typeof kind>;

export const invoiceSummary = pricedLinesOut.omit({ lines: true }).extend({
  id: z.string(),
  jobId: z.string(),
  kind: kind.describe('A credit note has the same amounts as the invoice that it cancels.'),
  deposit: z.boolean(),
  number: z.string().describe('Ends in its serial. Credit notes have a series of their own.'),
  status: z.enum(['unpaid', 'overdue', 'paid', 'credited']).describe('A credit note is `credited` too.'),
  paid: z.number().describe('Once it is credited, this no longer counts as takings.'),
  due: z.number().describe('What is left to pay: 0 once it is paid or credited.'),
  issuedOn: dateOut,
  dueDate: dateOut,
  saidPaidAt: instantOut.nullable().describe('When the customer said “I have paid”, until that is answered.'),
});
export type InvoiceSummary = z.infer<typeof invoiceSummary>;

const listedInvoice = invoiceSummary.extend({
  title: z.string().describe('Its job’s, when it was issued.'),
  sellerName: z.string(),
  clientName: z.string(),
});
export type ListedInvoice = z.infer<typeof listedInvoice>;

const invoice = listedInvoice.extend({
  lines: pricedLinesOut.shape.lines,
  note: z.string().nullable(),
  language: z.enum(LANGUAGES).describe('Of its PDF.'),
  workedOn: dateOut.nullable().describe('The day of the last visit that it bills. A deposit has none.'),
  customerId: z.string().nullable(),
  tradespersonId: z.string(),
  seller,
  clientAddress: z
    .string()
    .nullable()
    .describe('With the street only if it was shared when this was issued.'),
  howToPay: waysToPay
    .extend({
      paymentHost: z.string().nullable().describe('Where `paymentUrl` really leads, in ASCII.'),
      transferCode: z.string().nullable().describe('The text of a QR code that transfers the euros due.'),
    })
    .nullable(),
  payments: z.array(
    z.object({ id: z.string(), amount: z.number(), method: z.enum(PAYMENT_METHODS), paidOn: dateOut }),
  ),
  counterpart: z
    .object({ id: z.string(), number: z.string() })
    .nullable()
    .describe('An invoice’s credit note, or the invoice that a credit note cancels.'),
  overAgreed: z
    .object({ agreed: z.number(), invoiced: z.number() })
    .nullable()
    .describe('Set when, with this one, the job’s invoices pass its agreed total.'),
  createdAt: instantOut,
});
export type Invoice = z.infer<typeof invoice>;

const takings = z.object({
  currency: z.string(),
  months: z
    .array(z.object({ month: z.string().describe('As 2030-01.'), paid: z.number() }))
    .describe('The last twelve, ending with this one.'),
  owed: z.number(),
  unpaidInvoices: z.number(),
  overdueInvoices: z.number(),
});
export type Takings = z.infer<typeof takings>;

const writing = {
  access: 'tradesperson',
  rateLimit: { max: 600, seconds: 3600 },
  response: invoice,
} as const;

// These publish no text, and a suspension must not keep anyone from settling up.
const settling = { ...writing, openToSuspended: true } as const;

export const invoicesApi = {
  issue: {
    ...writing,
    method: 'POST',
    path: '/jobs/:id/invoices',
    summary: 'Issue an invoice for a job with a confirmed booking or an accepted quote. It never changes',
    params: idParam,
    maxJsonBytes: MAX_PRICED_BODY_BYTES,
    body: z
      .object({
        ...pricedLines,
        dueDate: date.nullish().describe('14 days from now by default.'),
        deposit: z.boolean().optional(),
        keepPayments: z
          .boolean()
          .optional()
          .describe('True moves to it what was paid on the job’s cancelled invoices, up to its total.'),
        note: paragraph(0, 2000).nullish(),
        language: z.enum(LANGUAGES).optional().describe('Of its PDF: your own by default.'),
      })
      .check(addsUp),
    status: 201,
  },
  get: {
    method: 'GET',
    path: '/invoices/:id',
    summary: 'Read an invoice or a credit note that you issued or received',
    access: 'signed_in',
    params: idParam,
    response: invoice,
  },
  list: {
    method: 'GET',
    path: '/me/invoices',
    summary: 'List the invoices and credit notes that you issued or received, latest first',
    access: 'signed_in',
    query: pageQuery.extend({
      unpaid: queryFlag.optional().describe('True keeps those with something due, the earliest due first.'),
      clientId: id.optional().describe('Keeps those to one of your clients.'),
    }),
    response: pageOf(listedInvoice),
  },
  credit: {
    ...settling,
    method: 'POST',
    path: '/invoices/:id/credit',
    summary: 'Cancel an invoice with a credit note',
    params: idParam,
    status: 201,
  },
  recordPayment: {
    ...settling,
    method: 'POST',
    path: '/invoices/:id/payments',
    summary: 'Record that an invoice was paid, in part or whole',
    params: idParam,
    body: z.object({
      amount: z.number().positive().max(MAX_AMOUNT),
      paidOn: date.nullish().describe('Today by default.'),
      method: z.enum(PAYMENT_METHODS).default('other'),
    }),
    status: 201,
  },
  removePayment: {
    ...settling,
    method: 'DELETE',
    path: '/invoices/:id/payments/:paymentId',
    summary: 'Remove a payment that was recorded by mistake',
    params: idParam.extend({ paymentId: id }),
  },
  sayPaid: {
    ...settling,
    method: 'PUT',
    path: '/invoices/:id/said-paid',
    summary: 'Tell the tradesperson that you have paid',
    access: 'customer',
    params: idParam,
  },
  unsayPaid: {
    ...settling,
    method: 'DELETE',
    path: '/invoices/:id/said-paid',
    summary: 'Take that back or, as the tradesperson, say that nothing has arrived',
    access: 'signed_in',
    params: idParam,
  },
  takings: {
    method: 'GET',
    path: '/me/takings',
    summary: 'See what you were paid each month and what you are owed, in each currency, most used first',
    access: 'tradesperson',
    response: z.object({ items: z.array(takings) }),
  },
  spreadsheet: {
    method: 'GET',
    path: '/me/invoices.csv',
    summary: 'Get a row for each invoice and credit note that you issued between two dates, both included',
    access: 'tradesperson',
    rateLimit: { max: 120, seconds: 3600 },
    query: z.object({ from: date, to: date }).check(datesInOrder),
    produces: 'text/csv; charset=utf-8',
  },
} satisfies Endpoints;
