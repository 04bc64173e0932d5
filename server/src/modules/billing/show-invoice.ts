import type { Invoice, ListedInvoice } from '@tradesman/contract/api/invoices';
import { overAgreed, type AgreedPrice, type Billed } from '@tradesman/contract/rules/invoices';
import { amountOf } from '@tradesman/contract/rules/totals';
import { FORMER_NAME } from '@tradesman/contract/text/account-names';
import type { Language } from '@tradesman/contract/text/language';
import type { Selectable } from 'kysely';
import type { Tables } from '../../db/schema';
import { showInvoiceSummary, type StoredInvoiceSummary } from '../jobs/invoice-summaries';
import { hasAnyWayToPay, NO_DETAILS } from './read-business';
import { transferCode } from './transfer-code';

type Columns<Name extends keyof Tables['invoices']> = Selectable<Pick<Tables['invoices'], Name>>;

export type StoredListedInvoice = StoredInvoiceSummary &
  Columns<'language' | 'title' | 'sellerName' | 'clientName'>;

export interface StoredInvoice
  extends
    StoredListedInvoice,
    Columns<'customerId' | 'tradespersonId' | 'seller' | 'waysToPay' | 'clientAddress'>,
    Columns<'lines' | 'note' | 'workedOn' | 'createdAt'>,
    Pick<Invoice, 'payments' | 'counterpart'> {
  agreed: AgreedPrice;
  /** The job's invoices that stand, up to this one. */
  billedSoFar: Billed[];
}

export function showListedInvoice(
  invoice: StoredListedInvoice,
  now: Date,
  language: Language = invoice.language,
): ListedInvoice {
  return {
    ...showInvoiceSummary(invoice, now),
    title: invoice.title,
    sellerName: invoice.sellerName ?? FORMER_NAME.tradesperson[language],
    clientName: invoice.clientName ?? FORMER_NAME.customer[language],
  };
}

export function showInvoice(stored: StoredInvoice, now: Date, language?: Language): Invoice {
  const { waysToPay, agreed, billedSoFar, ...invoice } = stored;
  const listed = showListedInvoice(invoice, now, language);
  return {
    ...invoice,
    ...listed,
    lines: invoice.lines.map((line) => ({ ...line, amount: amountOf(line, invoice.currency) })),
    seller: { ...NO_DETAILS, ...invoice.seller, legalName: listed.sellerName },
    howToPay: howToPay(stored, listed.sellerName),
    overAgreed: invoice.counterpart ? null : overAgreed(agreed, billedSoFar),
    createdAt: invoice.createdAt.toISOString(),
  };
}

function howToPay({ waysToPay, currency, due, number }: StoredInvoice, name: string): Invoice['howToPay'] {
  if (!hasAnyWayToPay(waysToPay)) return null;
  const { iban, paymentUrl } = waysToPay;
  return {
    ...waysToPay,
    paymentHost: paymentUrl && new URL(paymentUrl).host,
    transferCode:
      iban && currency === 'EUR' && due > 0
        ? transferCode({ name, iban, euros: due, reference: number })
        : null,
  };
}
