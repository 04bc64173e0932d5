import * as z from 'zod';
import { fault } from './field-faults';

const SPACES_AND_SYMBOLS = /[\s'’€£$¥₹]/g;
// Digits, perhaps in groups of three, then perhaps the other separator and the cents.
const PRICE = /^(\d*|\d{1,3}([.,])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;
const THOUSANDS_OR_DECIMALS = /^\d{1,3}[.,]\d{3}$/;

function amountOf(text: string): number {
  const [, units = '', grouping, point, cents = ''] = PRICE.exec(text) ?? [];
  return grouping && grouping === point ? NaN : Number(`${units.replace(/\D/g, '')}.${cents}`);
}

/** A price as people type it, whatever their keypad: `70,50`, `€70.50`, `1 200`. Nothing typed is null. */
export const typedPrice = z
  .string()
  .overwrite((typed) => typed.replace(SPACES_AND_SYMBOLS, ''))
  .refine((text) => !THOUSANDS_OR_DECIMALS.test(text), {
    ...fault({
      en: 'That separator could mean thousands or decimals. Write 1200 or 1.20.',
      fr: 'Ce séparateur peut marquer les milliers ou les décimales. Écrivez 1200 ou 1,20.',
    }),
    abort: true,
  })
  .refine(
    (text) => text === '' || Number.isFinite(amountOf(text)),
    fault({ en: 'Enter a price, such as 70 or 70.50.', fr: 'Saisissez un prix, comme 70 ou 70,50.' }),
  )
  .transform((text) => (text === '' ? null : amountOf(text)));
