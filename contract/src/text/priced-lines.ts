import { amountOf, totalsOf, type PricedLines } from '../rules/totals';
import { dotted, type Formats } from './formats';
import type { Language, Translated } from './language';

export interface AmountRow {
  label: string;
  /** 3 × €450, or Includes €475.00 VAT. Empty when there is nothing to add. */
  detail: string;
  amount: string;
}

export interface LinesInWords {
  lines: AmountRow[];
  /** The sum before tax and each tax, where tax comes on top of the prices. */
  steps: AmountRow[];
  total: AmountRow;
}

const WORDS: Translated<
  Record<'total' | 'net' | 'vat' | 'tax', string> & { includes: (amount: string, tax: string) => string }
> = {
  en: {
    total: 'Total',
    net: 'Subtotal',
    vat: 'VAT',
    tax: 'tax',
    includes: (amount, tax) => `Includes ${amount} ${tax}`,
  },
  fr: {
    total: 'Total',
    net: 'Total HT',
    vat: 'TVA',
    tax: 'taxe',
    includes: (amount, tax) => `Dont ${amount} de ${tax}`,
  },
};
const AT_RATE: Translated<(rate: string, tax: string) => string> = {
  en: (rate, tax) => `${rate} ${tax}`,
  fr: (rate, tax) => `${rate} de ${tax}`,
};

const CURRENCIES_WITH_VAT = ['EUR', 'GBP', 'CHF'];

export function taxName(currency: string, language: Language): string {
  const { vat, tax } = WORDS[language];
  return CURRENCIES_WITH_VAT.includes(currency) ? vat : tax;
}

/** What any view of a quote shows. Lines with no tax say nothing of tax. */
export function sayLines(priced: PricedLines, formats: Formats): LinesInWords {
  const { currency, pricesIncludeTax } = priced;
  const { language } = formats;
  const words = WORDS[language];
  const name = taxName(currency, language);
  const { net, tax, total, taxes } = totalsOf(priced);
  const atRate = (rate: number): string => AT_RATE[language](formats.taxRate(rate), name);
  const row = (label: string, amount: number, detail = ''): AmountRow => ({
    label,
    detail,
    amount: formats.exactMoney(amount, currency),
  });

  const charged = taxes.filter(({ rate }) => rate > 0).map((each) => row(atRate(each.rate), each.tax));
  const included =
    charged.length > 0 && pricesIncludeTax && words.includes(formats.exactMoney(tax, currency), name);
  return {
    lines: priced.lines.map((line) => {
      const { description, quantity, unitPrice, taxRate } = line;
      const product =
        quantity !== 1 && `${formats.quantity(quantity)} × ${formats.money(unitPrice, currency)}`;
      return row(description, amountOf(line, currency), dotted(product, taxes.length > 1 && atRate(taxRate)));
    }),
    steps: charged.length > 0 && !pricesIncludeTax ? [row(words.net, net), ...charged] : [],
    total: row(words.total, total, dotted(included)),
  };
}
