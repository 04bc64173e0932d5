import { decimalsOf, tooManyDecimals } from '../rules/money';
import type { Language, Translated } from './language';

const SPACES_AND_SYMBOLS = /[\s'’€£$¥₹]/g;
const SYMBOL_AS_POINT = /(\d)\s*[€£$]\s*(?=\d)/;
const DASH_FOR_NO_CENTS = /(\d)[.,][-–]+$/;
// Digits, perhaps in groups of three, then perhaps the other separator and the decimals.
const PRICE = /^(\d*|\d{1,3}([.,])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;
const THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;

const NOT_A_PRICE: Translated = {
  en: 'Enter a price, such as 70 or 70.50.',
  fr: 'Saisissez un prix, comme 70 ou 70,50.',
};

export interface PriceReading {
  /** Null with a fault, or when nothing was typed. */
  amount: number | null;
  fault?: Translated;
}

/** A price as people type it, whatever their keypad: `70,50`, `€70.50`, `70€50`, `1 200`, `CHF 70.-`. */
export function readPrice(typed: string, currency: string, language: Language): PriceReading {
  // The currency's own code counts as a symbol.
  const text = typed
    .toUpperCase()
    .replace(currency, '€')
    .replace(SYMBOL_AS_POINT, '$1,')
    .replace(SPACES_AND_SYMBOLS, '')
    .replace(DASH_FOR_NO_CENTS, '$1');
  if (text === '') return { amount: null };
  const allowed = decimalsOf(currency);

  const [, separator, secondGroup] = THOUSANDS.exec(text) ?? [];
  if (separator) {
    const thousands = Number(text.replaceAll(separator, ''));
    if (secondGroup || allowed === 0) return { amount: thousands };
    const meansDecimals = allowed >= 3 && (separator === '.' || language === 'fr');
    if (!meansDecimals) return { amount: null, fault: thousandsOrDecimals(thousands, currency) };
  }

  const [, units = '', grouping, point, decimals = ''] = PRICE.exec(text) ?? [];
  const amount = Number(`${units.replace(/\D/g, '')}.${decimals}`);
  if (!Number.isFinite(amount) || (grouping && grouping === point))
    return { amount: null, fault: NOT_A_PRICE };
  return decimals.length > allowed ? { amount: null, fault: tooManyDecimals(currency) } : { amount };
}

function thousandsOrDecimals(thousands: number, currency: string): Translated {
  const most = decimalsOf(currency);
  const small = (thousands / 1000).toFixed(most);
  return {
    en: `This could mean thousands or decimals, and ${currency} has ${most} decimals. Write ${thousands} or ${small}.`,
    fr: `Milliers ou décimales ? Un montant en ${currency} a ${most} décimales. Écrivez ${thousands} ou ${small.replace('.', ',')}.`,
  };
}
