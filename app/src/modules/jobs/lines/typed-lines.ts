import type { UsualPrices } from '@tradesman/contract/api/quotes';
import type { Line, PricedLines } from '@tradesman/contract/rules/totals';
import type { FieldFaults } from '@tradesman/contract/text/field-faults';
import type { Language, Translated } from '@tradesman/contract/text/language';
import { readPrice, type PriceReading } from '@tradesman/contract/text/typed-price';

export interface TypedLine {
  description: string;
  quantity: string;
  unitPrice: string;
  /** Empty for the form's own rate. */
  taxRate: string;
  /** Its price counts as negative, since a phone's decimal keypad has no minus. */
  isDiscount: boolean;
}

/** What the editor of lines holds. Spread it into the values of a form. */
export interface TypedLines {
  currency: string;
  chargesTax: boolean;
  taxRate: string;
  pricesIncludeTax: boolean;
  /** False while it is one price and no more. */
  isItemised: boolean;
  lines: TypedLine[];
}

export const BLANK_LINE: TypedLine = {
  description: '',
  quantity: '1',
  unitPrice: '',
  taxRate: '',
  isDiscount: false,
};

const NO_PRICE: Translated = { en: 'Enter a price.', fr: 'Saisissez un prix.' };
const NOT_A_QUANTITY: Translated = {
  en: 'Enter a number, such as 1.5.',
  fr: 'Saisissez un nombre, comme 1,5.',
};
const NOT_A_RATE: Translated = { en: 'Enter a rate from 0 to 100.', fr: 'Saisissez un taux entre 0 et 100.' };

const MINUS = /^([^\d.,]*?)[-−–]/;
const ENGLISH_THOUSANDS = /^[^\d.,]*[1-9]\d{0,2}(,\d{3})+(\.\d*)?[^\d.,]*$/;

/** The total stands beside the form as it is typed, so English `2,850` needs no question. */
function withoutThousands(typed: string, language: Language): string {
  return language === 'en' && ENGLISH_THOUSANDS.test(typed) ? typed.replaceAll(',', '') : typed;
}

/** `1,5`, `1.5` or `20 %`. */
export function readNumber(typed: string, language: Language, most: number): number | undefined {
  const text = withoutThousands(typed, language).replace(/[\s%]/g, '').replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(text) && Number(text) <= most ? Number(text) : undefined;
}

export function readAmount(typed: string, currency: string, language: Language): PriceReading {
  return readPrice(withoutThousands(typed, language), currency, language);
}

export interface LinesReading {
  /** Without the lines that have a fault, so that it can be added up at any moment. */
  priced: PricedLines;
  faults: FieldFaults;
}

export function readLines(typed: TypedLines, language: Language): LinesReading {
  const { currency, chargesTax, pricesIncludeTax } = typed;
  const readRate = (rate: string): number | undefined => (chargesTax ? readNumber(rate, language, 100) : 0);
  const faults: FieldFaults = {};
  if (readRate(typed.taxRate) === undefined) faults.taxRate = NOT_A_RATE;

  const lines = typed.lines.flatMap((line, index): Line[] => {
    const price = readAmount(line.unitPrice.replace(MINUS, '$1'), currency, language);
    const quantity = readNumber(line.quantity, language, Number.MAX_SAFE_INTEGER);
    const ownRate = line.taxRate.trim();
    const taxRate = readRate(ownRate || typed.taxRate);
    if (price.amount === null) faults[`lines.${index}.unitPrice`] = price.fault ?? NO_PRICE;
    if (quantity === undefined) faults[`lines.${index}.quantity`] = NOT_A_QUANTITY;
    if (taxRate === undefined && ownRate) faults[`lines.${index}.taxRate`] = NOT_A_RATE;
    if (price.amount === null || quantity === undefined || taxRate === undefined) return [];
    const isNegative = price.amount > 0 && (line.isDiscount || MINUS.test(line.unitPrice));
    return [
      {
        description: line.description,
        quantity,
        unitPrice: isNegative ? -price.amount : price.amount,
        taxRate,
      },
    ];
  });
  return { priced: { currency, pricesIncludeTax, lines }, faults };
}

/** `onePriceName` describes a lone price, for which nobody is asked to write a line. */
export function linesToSend(typed: TypedLines, language: Language, onePriceName: string): PricedLines {
  const { priced } = readLines(typed, language);
  const lines = priced.lines.map((line) => ({
    ...line,
    description: line.description || (typed.isItemised ? '' : onePriceName),
  }));
  return { ...priced, lines };
}

function asTyped(value: number, language: Language, minimumFractionDigits = 0): string {
  return value.toLocaleString(language, {
    useGrouping: false,
    minimumFractionDigits,
    maximumFractionDigits: 4,
  });
}

export function amountAsTyped(amount: number, language: Language): string {
  return asTyped(amount, language, Number.isInteger(amount) ? 0 : 2);
}

export function lineAsTyped(line: Line, formRate: string, language: Language): TypedLine {
  const taxRate = asTyped(line.taxRate, language);
  return {
    description: line.description,
    quantity: asTyped(line.quantity, language),
    unitPrice: amountAsTyped(Math.abs(line.unitPrice), language),
    taxRate: taxRate === formRate || !formRate ? '' : taxRate,
    isDiscount: line.unitPrice < 0,
  };
}

/** One price to fill in, taxed as the latest quote or invoice was. */
export function blankLines(
  currency: string,
  latest: Omit<NonNullable<UsualPrices['latest']>, 'currency'> | null,
  language: Language,
): TypedLines {
  const { taxRate = 0, pricesIncludeTax = true } = latest ?? {};
  const chargesTax = taxRate > 0;
  return {
    currency,
    chargesTax,
    taxRate: chargesTax ? asTyped(taxRate, language) : '',
    pricesIncludeTax,
    isItemised: false,
    lines: [BLANK_LINE],
  };
}

export function linesAsTyped(
  { currency, pricesIncludeTax, lines }: PricedLines,
  language: Language,
): TypedLines {
  const taxRate = lines.find((line) => line.taxRate > 0)?.taxRate ?? 0;
  const blank = blankLines(currency, { pricesIncludeTax, taxRate }, language);
  return {
    ...blank,
    isItemised: lines.length > 1 || lines[0]?.quantity !== 1,
    lines: lines.map((line) => lineAsTyped(line, blank.taxRate, language)),
  };
}
