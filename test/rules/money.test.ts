import { decimalsOf, isCurrency, isExact, moneyFormat } from '@tradesman/contract/rules/money';
import { totalsOf } from '@tradesman/contract/rules/totals';
import { readPrice } from '@tradesman/contract/text/typed-price';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const seed = 20270107;
const currencies = fc.constantFrom('JPY', 'EUR', 'KWD');

test('decimals are ISO 4217’s, also where Intl has others', () => {
  expect(['JPY', 'EUR', 'KWD', 'ALL', 'RSD', 'IQD'].map(decimalsOf)).toEqual([0, 2, 3, 2, 2, 3]);
  expect(['ABC', 'XXX', 'XAU', 'FRF', 'eur', ''].filter(isCurrency)).toEqual([]);
});

test('every whole number of cents is exact, and nothing between two of them', () => {
  fc.assert(
    fc.property(fc.nat(1e11), fc.nat(9), currencies, (cents, extraDigit, currency) => {
      const amount = Number(`${cents}${extraDigit}e-${decimalsOf(currency) + 1}`);
      expect(isExact(amount, currency)).toBe(extraDigit === 0);
    }),
    { seed, numRuns: 2000 },
  );
  expect([0.1 + 0.2, 1e-7].filter((amount) => isExact(amount, 'EUR'))).toEqual([]);
});

test.each([
  [70.5, 'EUR', '€70.50'],
  [1200, 'JPY', '¥1,200'],
  [12.5, 'IQD', 'IQD 12.500'],
  [19.999, 'EUR', '€19.999'],
  [10.5, 'JPY', '¥10.5'],
  [80, 'ABC', 'ABC 80.00'],
])('%d %s is shown as %s', (amount, currency, shown) => {
  expect(amount.toLocaleString('en', moneyFormat(currency)).replace(/\s/, ' ')).toBe(shown);
});

describe('a typed price', () => {
  test.each([
    ['70,50', 'EUR', 70.5],
    ['70.50', 'EUR', 70.5],
    [' €70 ', 'EUR', 70],
    ['70,5 €', 'EUR', 70.5],
    ['70.', 'EUR', 70],
    [',5', 'EUR', 0.5],
    ['0', 'EUR', 0],
    ['1 200', 'EUR', 1200],
    ['1,200,000', 'EUR', 1_200_000],
    ['', 'EUR', null],
    ['¥1,200', 'JPY', 1200],
    ['10.500', 'CLP', 10_500],
    ['12.345', 'KWD', 12.345],
    ['0,750', 'KWD', 0.75],
    ['70€50', 'EUR', 70.5],
    ['80 eur', 'EUR', 80],
    ['80,-', 'EUR', 80],
    ['CHF 1’250.–', 'CHF', 1250],
    ['1,200.500', 'KWD', 1200.5],
  ])('%j in %s is %j', (typed, currency, amount) => {
    expect(readPrice(typed, currency, 'en')).toEqual({ amount });
  });

  test.each([
    ['1,200', 'EUR', 'thousands or decimals'],
    ['1.200', 'EUR', 'thousands or decimals'],
    ['1,200', 'KWD', 'Write 1200 or 1.200.'],
    ['€19.999', 'EUR', 'EUR has 2 decimals'],
    ['1019.999', 'EUR', 'at most 2 decimals'],
    ['0,999', 'EUR', 'at most 2 decimals'],
    ['¥10.5', 'JPY', 'no decimals'],
    ['10000.500', 'JPY', 'no decimals'],
    ['12.3456', 'KWD', 'at most 3 decimals'],
    ['80 USD', 'EUR', 'such as 70'],
    ['seventy', 'EUR', 'such as 70'],
    ['-5', 'EUR', 'such as 70'],
    ['1e3', 'EUR', 'such as 70'],
    ['.', 'EUR', 'such as 70'],
    ['70-90', 'EUR', 'such as 70'],
    ['1,200,50', 'EUR', 'such as 70'],
  ])('%j in %s is refused: %s', (typed, currency, cause) => {
    expect(readPrice(typed, currency, 'en').fault?.en).toContain(cause);
  });

  test('reads back as any locale writes it', () => {
    const locales = fc.constantFrom('en-GB', 'fr-FR', 'de-DE', 'de-CH');
    fc.assert(
      fc.property(fc.nat(1e9), locales, currencies, (cents, locale, currency) => {
        const amount = cents / 10 ** decimalsOf(currency);
        const written = amount.toLocaleString(locale, { minimumFractionDigits: decimalsOf(currency) });
        expect(readPrice(written, currency, locale === 'en-GB' ? 'en' : 'fr')).toEqual({ amount });
      }),
      { seed, numRuns: 1000, examples: [[12_345, 'fr-FR', 'KWD']] },
    );
  });
});

test('totals agree with the same sums in whole numbers of the smallest unit', () => {
  const divide = (top: bigint, bottom: bigint) => (2n * top + (top < 0n ? -bottom : bottom)) / (2n * bottom);
  const line = fc.record({
    thousandths: fc.integer({ min: 1, max: 500_000 }),
    units: fc.integer({ min: -99_999, max: 9_999_999 }),
    perMille: fc.constantFrom(0, 55, 100, 200),
  });
  fc.assert(
    fc.property(currencies, fc.boolean(), fc.array(line), (currency, pricesIncludeTax, whole) => {
      let [tax, total] = [0n, 0n];
      for (const rate of new Set(whole.map(({ perMille }) => perMille))) {
        const sum = whole
          .filter(({ perMille }) => perMille === rate)
          .reduce((all, { thousandths, units }) => all + divide(BigInt(thousandths * units), 1000n), 0n);
        const share = divide(sum * BigInt(rate), BigInt(pricesIncludeTax ? 1000 + rate : 1000));
        tax += share;
        total += pricesIncludeTax ? sum : sum + share;
      }
      const amount = (units: number | bigint) => Number(units) / 10 ** decimalsOf(currency);
      const lines = whole.map(({ thousandths, units, perMille }) => ({
        description: '',
        quantity: thousandths / 1000,
        unitPrice: amount(units),
        taxRate: perMille / 10,
      }));
      expect(totalsOf({ currency, pricesIncludeTax, lines })).toMatchObject({
        net: amount(total - tax),
        tax: amount(tax),
        total: amount(total),
      });
    }),
    { seed },
  );
});
