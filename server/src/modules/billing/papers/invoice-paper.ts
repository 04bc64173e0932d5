import type { Invoice, InvoiceSummary } from '@tradesman/contract/api/invoices';
import type { Language } from '@tradesman/contract/text/language';
import { customsOf, type Paper } from './paper';
import { sayPayment } from './say-payment';
import { PAPER_WORDING } from './wording';

/** An invoice or a credit note as it was issued. Only the box under its total follows what has been paid. */
export function invoicePaper(invoice: Invoice): Paper {
  const { number, createdAt, seller, title, note, deposit, workedOn, counterpart, language } = invoice;
  const words = PAPER_WORDING[language];
  const customs = customsOf(invoice.currency, language);
  const kind = kindInWords(invoice, language);
  const issued = { label: words.issued, date: invoice.issuedOn };
  const client = { name: invoice.clientName, address: invoice.clientAddress };
  const common = {
    ...customs,
    kind,
    number,
    createdAt,
    seller,
    client,
    title,
    note,
    price: invoice,
    visits: [],
  };

  if (invoice.kind === 'credit_note')
    return {
      ...common,
      dates: [issued],
      terms: counterpart ? [words.cancels(counterpart.number)] : [],
      totalLabel: words.totalCredited,
      payment: null,
      outcome: null,
    };
  const work = workedOn ? [words.workedOn(customs.formats.dateWithYear(workedOn))] : [];
  return {
    ...common,
    dates: [issued, { label: words.due, date: invoice.dueDate }],
    terms: deposit ? [words.isDeposit] : work,
    payment: sayPayment(invoice, customs.formats),
    outcome: outcomeOf(invoice, language),
  };
}

export function kindInWords({ kind, deposit }: InvoiceSummary, language: Language): string {
  const words = PAPER_WORDING[language];
  if (kind === 'credit_note') return words.creditNote;
  return deposit ? words.deposit : words.invoice;
}

function outcomeOf({ counterpart, due }: Invoice, language: Language): Paper['outcome'] {
  const { credited, paid } = PAPER_WORDING[language].outcome;
  if (counterpart) return { tone: 'danger', text: credited(counterpart.number) };
  return due === 0 ? { tone: 'good', text: paid } : null;
}
