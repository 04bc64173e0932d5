import { decimalsOf } from '@tradesman/contract/rules/money';
import { createFormats } from '@tradesman/contract/text/formats';
import { sayLines } from '@tradesman/contract/text/priced-lines';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  BLANK_LINE,
  blankLines,
  linesAsTyped,
  readLines,
} from '../../app/src/modules/jobs/lines/typed-lines';

function read(language, line) {
  const form = blankLines('EUR', { taxRate: 20, pricesIncludeTax: true }, language);
  return readLines({ ...form, lines: [{ ...BLANK_LINE, unitPrice: '1', ...line }] }, language);
}

test.each([
  ['en', 'unitPrice', '2,850', 2850],
  ['en', 'unitPrice', '€2,850.50', 2850.5],
  ['en', 'unitPrice', '85,50', 85.5],
  ['en', 'unitPrice', '€-50', -50],
  ['fr', 'unitPrice', '2 850,50 €', 2850.5],
  ['fr', 'unitPrice', '12€50', 12.5],
  ['fr', 'unitPrice', '− 50', -50],
  ['en', 'quantity', '1,200', 1200],
  ['en', 'quantity', '1,5', 1.5],
  ['en', 'quantity', '.5', 0.5],
  ['fr', 'quantity', '1,200', 1.2],
  ['fr', 'quantity', '1 200', 1200],
  ['fr', 'taxRate', '5,5 %', 5.5],
  ['en', 'taxRate', '0', 0],
  ['en', 'taxRate', ' ', 20],
])('in %s, the %s %j is %j', (language, field, typed, value) => {
  expect(read(language, { [field]: typed }).priced.lines).toMatchObject([{ [field]: value }]);
});

test.each([
  ['en', 'unitPrice', ''],
  ['en', 'unitPrice', '70-90'],
  ['fr', 'unitPrice', '2,850'],
  ['en', 'quantity', '3 days'],
  ['en', 'quantity', '1e3'],
  ['en', 'taxRate', '120'],
])('in %s, the %s %j is a fault of that field, and adds nothing to the total', (language, field, typed) => {
  const { priced, faults } = read(language, { [field]: typed });
  expect([priced.lines, Object.keys(faults)]).toEqual([[], [`lines.0.${field}`]]);
});

test('a quote that is revised without a change keeps every figure', () => {
  const line = fc.record({
    thousandths: fc.integer({ min: 1, max: 5_000_000 }),
    units: fc.integer({ min: -9_999_999, max: 999_999_999 }),
    taxRate: fc.constantFrom(0, 5.5, 14.975, 20),
  });
  const languages = fc.constantFrom('en', 'fr');
  fc.assert(
    fc.property(
      languages,
      fc.constantFrom('JPY', 'EUR', 'KWD'),
      fc.array(line, { minLength: 1 }),
      (language, currency, whole) => {
        const lines = whole.map(({ thousandths, units, taxRate }) => ({
          description: 'Labour',
          quantity: thousandths / 1000,
          unitPrice: units / 10 ** decimalsOf(currency),
          taxRate,
        }));
        const priced = { currency, pricesIncludeTax: false, lines };
        expect(readLines(linesAsTyped(priced, language), language)).toEqual({ priced, faults: {} });
      },
    ),
    { seed: 20270107, numRuns: 300 },
  );
});

test('tax is named only where it is charged', () => {
  const formats = createFormats('en', { languageTags: ['en-GB'], region: 'GB', uses24HourClock: true });
  const say = (taxRate: number, pricesIncludeTax: boolean) => {
    const line = { description: 'Labour', quantity: 3, unitPrice: 450, taxRate };
    const { lines, steps, total } = sayLines({ currency: 'GBP', pricesIncludeTax, lines: [line] }, formats);
    return [...lines, ...steps, total].map((row) => Object.values(row).filter(Boolean).join(' | '));
  };
  const labour = 'Labour | 3 × £450 | £1,350.00';
  expect(say(0, false)).toEqual([labour, 'Total | £1,350.00']);
  expect(say(20, true)).toEqual([labour, 'Total | Includes £225.00 VAT | £1,350.00']);
  expect(say(20, false)).toEqual([labour, 'Subtotal | £1,350.00', '20% VAT | £270.00', 'Total | £1,620.00']);
});
