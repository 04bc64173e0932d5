import * as z from 'zod';
import { currentPassword } from './auth';
import type { Endpoints } from './endpoint';
import { line, name, paragraph } from './fields';

export const MAX_PAYMENT_URL_LENGTH = 500;

export const seller = z.object({
  legalName: z.string(),
  address: z.string().nullable(),
  taxId: z.string().nullable(),
  legalNotes: z.string().nullable(),
});
export type Seller = z.infer<typeof seller>;

export const waysToPay = z.object({
  iban: z.string().nullable().describe('In capitals, without spaces.'),
  paymentNote: z.string().nullable().describe('Such as a sort code and an account number.'),
  paymentUrl: z.string().nullable(),
});
export type WaysToPay = z.infer<typeof waysToPay>;

const business = seller.extend({
  ...waysToPay.shape,
  legalName: z.string().nullable().describe('Null until the details have been given.'),
  firstInvoiceNumber: z.number(),
  hasInvoiced: z.boolean(),
});
export type Business = z.infer<typeof business>;

export const businessApi = {
  get: {
    method: 'GET',
    path: '/me/business',
    summary: 'Read the details that your quotes and invoices carry',
    access: 'tradesperson',
    response: business,
  },
  save: {
    method: 'PUT',
    path: '/me/business',
    summary: 'Give those details. Invoices that already carry some keep their own',
    access: 'tradesperson',
    rateLimit: { max: 30, seconds: 3600 },
    body: z.object({
      legalName: name(1, 140),
      address: paragraph(1, 300),
      taxId: line(0, 60).nullish(),
      legalNotes: paragraph(0, 2000).nullish(),
      iban: line(0, 60).nullish(),
      paymentNote: paragraph(0, 500).nullish(),
      paymentUrl: line(0, MAX_PAYMENT_URL_LENGTH).nullish().describe('`https://` may be left out.'),
      currentPassword,
    }),
    response: business,
  },
  setFirstNumber: {
    method: 'PUT',
    path: '/me/first-invoice-number',
    summary: 'Choose the number of your first invoice, before you issue it',
    access: 'tradesperson',
    body: z.object({ firstInvoiceNumber: z.int().min(1).max(999_999_999) }),
    response: business,
  },
} satisfies Endpoints;
