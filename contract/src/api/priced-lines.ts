import * as z from 'zod';
import { isCurrency, isExact, NOT_A_CURRENCY, tooManyDecimals } from '../rules/money';
import { totalsOf, type PricedLines } from '../rules/totals';
import { fault } from '../text/field-faults';
import type { Translated } from '../text/language';
import { line } from './fields';

export const MAX_LINES = 100;
export const MAX_AMOUNT = 100_000_000_000;

/** Room for the most lines and the longest note, even if each character is sent as two `\u` escapes. */
export const MAX_PRICED_BODY_BYTES = 320 * 1024;

const threeDecimals = z.refine<number>(
  (value) => Number(value.toFixed(3)) === value,
  fault({ en: 'Use 3 decimals at most.', fr: 'Indiquez 3 décimales au plus.' }),
);

const NEGATIVE: Translated = {
  en: 'The discounts come to more than the rest.',
  fr: 'Les remises dépassent le reste du montant.',
};
const TOO_LARGE: Translated = { en: 'This total is too large.', fr: 'Ce total est trop élevé.' };

const pricedLine = z.object({
  description: line(1, 200),
  quantity: z.number().min(0.001).max(1_000_000).check(threeDecimals),
  unitPrice: z.number().min(-MAX_AMOUNT).max(MAX_AMOUNT).describe('Negative for a discount.'),
  taxRate: z.number().min(0).max(100).check(threeDecimals).describe('A percentage.'),
});

/** What a quote or an invoice is priced by. An object that takes these in must be checked by `addsUp`. */
export const pricedLines = {
  currency: line(3, 3).toUpperCase().refine(isCurrency, fault(NOT_A_CURRENCY)),
  pricesIncludeTax: z.boolean(),
  lines: z.array(pricedLine).min(1).max(MAX_LINES),
};

export const addsUp = z.superRefine<PricedLines>((priced, check) => {
  if (check.issues.length > 0) return;
  const refuse = (message: Translated, path: string[]): void =>
    check.addIssue({ code: 'custom', ...fault(message, path) });
  for (const [index, { unitPrice }] of priced.lines.entries())
    if (!isExact(unitPrice, priced.currency))
      refuse(tooManyDecimals(priced.currency), ['lines', `${index}`, 'unitPrice']);
  const { total } = totalsOf(priced);
  if (total < 0) refuse(NEGATIVE, ['lines']);
  if (total > MAX_AMOUNT) refuse(TOO_LARGE, ['lines']);
});

export const pricedLinesOut = z.object({
  currency: z.string(),
  pricesIncludeTax: z.boolean(),
  lines: z.array(
    z.object({
      description: z.string(),
      quantity: z.number(),
      unitPrice: z.number(),
      taxRate: z.number(),
      amount: z.number(),
    }),
  ),
  net: z.number(),
  tax: z.number(),
  total: z.number(),
  taxes: z.array(z.object({ rate: z.number(), net: z.number(), tax: z.number() })),
});
