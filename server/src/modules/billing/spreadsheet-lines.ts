import type { ListedInvoice } from '@tradesman/contract/api/invoices';
import { decimalsOf } from '@tradesman/contract/rules/money';
import type { Language, Translated } from '@tradesman/contract/text/language';
import Papa from 'papaparse';

export interface Settlement {
  counterpartNumber: string | null;
  counterpartPaid: number | null;
  lastPaidOn: string | null;
}

interface Layout {
  language: Language;
  /** The tax rates that get columns of their own. */
  rates: number[];
}

interface Words {
  headings: string[];
  atRate: (rate: string) => [net: string, tax: string];
  kinds: Record<ListedInvoice['kind'] | 'deposit', string>;
}

// prettier-ignore
const WORDS: Translated<Words> = {
  en: {
    headings: ['Number', 'Type', 'Issued on', 'Due on', 'Client', 'Job', 'Currency', 'Net', 'Tax', 'Total', 'Paid', 'Due', 'Last paid on', 'Cancels', 'Cancelled by'],
    atRate: (rate) => [`Net at ${rate}%`, `Tax at ${rate}%`],
    kinds: { invoice: 'Invoice', deposit: 'Deposit invoice', credit_note: 'Credit note' },
  },
  fr: {
    headings: ['Numéro', 'Type', 'Émission', 'Échéance', 'Client', 'Intervention', 'Devise', 'Total HT', 'Taxe', 'Total TTC', 'Réglé', 'Reste dû', 'Dernier paiement', 'Annule', 'Annulée par'],
    atRate: (rate) => [`HT à ${rate} %`, `Taxe à ${rate} %`],
    kinds: { invoice: 'Facture', deposit: 'Facture d’acompte', credit_note: 'Avoir' },
  },
};

// Excel reads a file with the separators of its own language, and as UTF-8 only after this mark.
const BYTE_ORDER_MARK = '\ufeff';
const DELIMITER: Translated = { en: ',', fr: ';' };
const DECIMAL_MARK: Translated = { en: '.', fr: ',' };

// Also after either delimiter, where a spreadsheet set to the other language would start a new cell.
const BEFORE_A_FORMULA = /(?<=^|[,;])(?="?[=+\-@＝＋－＠])/g;

export function headingLine({ language, rates }: Layout): string {
  const { headings, atRate } = WORDS[language];
  const byRate = rates.flatMap((rate) => atRate(`${rate}`.replace('.', DECIMAL_MARK[language])));
  return BYTE_ORDER_MARK + toLine([...headings, ...byRate], language);
}

/** A credit note takes back every amount of its invoice, what was paid included, so each column adds up. */
export function invoiceLine(invoice: ListedInvoice & Settlement, { language, rates }: Layout): string {
  const { kind, currency, counterpartNumber } = invoice;
  const isCredit = kind === 'credit_note';
  const byRate = rates.flatMap((rate) => {
    const { net = 0, tax = 0 } = invoice.taxes.find((each) => each.rate === rate) ?? {};
    return [net, tax];
  });
  const paid = isCredit ? (invoice.counterpartPaid ?? 0) : invoice.paid;
  const asNumber = (amount: number): string =>
    (isCredit ? -amount : amount).toFixed(decimalsOf(currency)).replace('.', DECIMAL_MARK[language]);

  const cells = [
    invoice.number,
    WORDS[language].kinds[invoice.deposit && !isCredit ? 'deposit' : kind],
    invoice.issuedOn,
    isCredit ? null : invoice.dueDate,
    asText(invoice.clientName),
    asText(invoice.title),
    currency,
    ...[invoice.net, invoice.tax, invoice.total, paid, invoice.due].map(asNumber),
    invoice.lastPaidOn,
    isCredit ? counterpartNumber : null,
    isCredit ? null : counterpartNumber,
    ...byRate.map(asNumber),
  ];
  return toLine(cells, language);
}

function asText(text: string): string {
  return text.replace(BEFORE_A_FORMULA, "'");
}

function toLine(cells: (string | null)[], language: Language): string {
  return `${Papa.unparse([cells], { delimiter: DELIMITER[language] })}\r\n`;
}
