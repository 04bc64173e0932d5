import { invoicesApi } from '@tradesman/contract/api/invoices';
import { decimalsOf } from '@tradesman/contract/rules/money';
import { depositOf, nextInvoice, percentOf } from '@tradesman/contract/rules/next-invoice';
import { sumOf, totalsOf } from '@tradesman/contract/rules/totals';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { datesOf } from '../../app/src/modules/billing/takings/periods';
import { linesAsTyped, readLines } from '../../app/src/modules/jobs/lines/typed-lines';

const HABITS = { taxRate: 20, language: 'en' } as const;
const NEW_JOB: any = {
  title: 'Garden wall',
  currency: 'EUR',
  priceFrom: null,
  agreedPrice: null,
  urgentRates: null,
  bookings: [],
  quotes: [],
  invoices: [],
};

const line = (description, unitPrice, taxRate = 20, quantity = 1) => ({
  description,
  quantity,
  unitPrice,
  taxRate,
});
const inEuros = (...lines) => ({ currency: 'EUR', pricesIncludeTax: true, lines });

function accepting(job, priced, wantsToAdd = true) {
  const adds = wantsToAdd && job.agreedPrice !== null;
  const totals = totalsOf(priced);
  const agreedTotal = sumOf([totals.total, adds ? job.agreedPrice : 0]);
  const quote = { ...priced, ...totals, id: `${job.quotes.length}`, status: 'accepted', adds, agreedTotal };
  return { ...job, currency: priced.currency, agreedPrice: agreedTotal, quotes: [...job.quotes, quote] };
}

function invoicing(job, priced, changes = {}) {
  const number = `INV-${job.invoices.length + 1}`;
  const invoice = { ...priced, ...totalsOf(priced), number, status: 'unpaid', deposit: false, ...changes };
  return { ...job, invoices: [...job.invoices, invoice] };
}

const linesOf = (job) => nextInvoice(job, HABITS)?.lines;

test('deposits and the rest come to the agreed total, and to its tax at each rate', () => {
  const anyLine = fc.record({
    quantity: fc.constantFrom(1, 3, 0.125, 1200),
    units: fc.integer({ min: -2000, max: 500_000 }),
    taxRate: fc.constantFrom(0, 5.5, 14.975, 20),
  });
  const anyQuote = fc.record({
    lines: fc.array(anyLine, { minLength: 1, maxLength: 5 }),
    pricesIncludeTax: fc.boolean(),
    adds: fc.boolean(),
  });
  const property = fc.property(
    fc.constantFrom('EUR', 'JPY', 'KWD'),
    fc.array(anyQuote, { minLength: 1, maxLength: 3 }),
    fc.array(fc.integer({ min: 1, max: 33 }), { maxLength: 3 }),
    (currency, quotes, percents) => {
      const scale = 10 ** decimalsOf(currency);
      let job = NEW_JOB;
      for (const { adds, pricesIncludeTax, ...quote } of quotes) {
        const lines = quote.lines.map((each) =>
          line('Work', each.units / scale, each.taxRate, each.quantity),
        );
        job = accepting(job, { currency, pricesIncludeTax, lines }, adds);
        fc.pre(job.quotes.at(-1).total > 0);
      }
      for (const percent of percents) {
        const amount = percentOf(job.agreedPrice, percent, currency);
        job = invoicing(job, depositOf(job, amount, HABITS), { deposit: true });
        expect(job.invoices.at(-1).total).toBe(amount);
      }
      // As the form shows it and reads it back.
      job = invoicing(job, readLines(linesAsTyped(nextInvoice(job, HABITS), 'en'), 'en').priced);

      for (const invoice of job.invoices) invoicesApi.issue.body.parse(invoice);
      expect(sumOf(job.invoices.map(({ total }) => total))).toBe(job.agreedPrice);
      expect(nextInvoice(job, HABITS)).toBeUndefined();

      const agreed = job.quotes.slice(job.quotes.findLastIndex(({ adds }) => !adds));
      const taxAt = (rate, papers) =>
        sumOf(papers.map(({ taxes }) => taxes.find((each) => each.rate === rate)?.tax ?? 0));
      for (const rate of [5.5, 14.975, 20])
        expect(Math.abs(taxAt(rate, job.invoices) - taxAt(rate, agreed)) * scale).toBeLessThan(
          job.invoices.length + agreed.length,
        );
    },
  );
  fc.assert(property, { seed: 19, numRuns: 300 });
});

test('it starts from the quotes that stand, less each invoice that stands', () => {
  let job = accepting(NEW_JOB, inEuros(line('First idea', 900)));
  job = accepting(job, inEuros(line('Labour', 400, 20, 3), line('Bricks', 600, 10)), false);
  job = accepting(job, inEuros(line('Skip', 200)));
  job = invoicing(job, inEuros(line('A slip', 50)), { status: 'credited' });
  job = invoicing(job, depositOf(job, 500, HABITS), { deposit: true });
  expect(linesOf(job)).toEqual([
    line('Labour', 400, 20, 3),
    line('Bricks', 600, 10),
    line('Skip', 200),
    line('Already invoiced: INV-2', -150, 10),
    line('Already invoiced: INV-2', -350),
  ]);
});

test('a "from" price and a proposed one include the usual tax', () => {
  expect(nextInvoice({ ...NEW_JOB, priceFrom: 70 }, HABITS)).toEqual(inEuros(line('Garden wall', 70)));
  const proposed = accepting(NEW_JOB, { ...inEuros(line('Garden wall', 95, 0)), proposed: true });
  expect(linesOf(proposed)).toEqual([line('Garden wall', 95)]);
});

test('without an agreed price, only a deposit leaves something to start from', () => {
  expect(linesOf(NEW_JOB)).toBeUndefined();
  expect(linesOf(invoicing({ ...NEW_JOB, priceFrom: 70 }, inEuros(line('Quick fix', 50))))).toBeUndefined();
  const job = invoicing({ ...NEW_JOB, currency: 'XXX' }, inEuros(line('Parts', 50, 10)), { deposit: true });
  expect(linesOf(job)).toEqual([line('Garden wall', 0, 10), line('Already invoiced: INV-1', -50, 10)]);
});

test('more lines than an invoice holds become one for each rate', () => {
  const long = inEuros(...Array.from({ length: 60 }, () => line('Brick', 1.5)));
  expect(linesOf(accepting(accepting(NEW_JOB, long), long))).toEqual([line('Garden wall', 180)]);
});

test.each([
  ['2027-01-07T23:20Z', 1.25],
  ['2027-01-07T22:01Z', 1],
  ['2027-01-08T18:00Z', 1],
])('an urgent hour that began at 22:00 and was completed at %s counts %d hours', (at, hours) => {
  const statusHistory = [
    { kind: 'started', at: '2027-01-07T22:00Z' },
    { kind: 'completed', at },
  ];
  const job = {
    ...accepting(NEW_JOB, inEuros(line('Call-out', 60))),
    urgentRates: { calloutFee: 60, hourlyRate: 50, currency: 'EUR' },
    bookings: [{ status: 'completed', statusHistory, durationMinutes: 60 }],
  };
  expect(linesOf(job)).toEqual([line('Call-out', 60), line('Hours of work', 50, 20, hours)]);
  expect(linesOf(accepting(job, inEuros(line('All in', 200)), false))).toEqual([line('All in', 200)]);
});

test.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
  ['thisQuarter', '2027-06-30', '2027-04-01', '2027-06-30'],
  ['lastQuarter', '2027-01-01', '2026-10-01', '2026-12-31'],
  ['lastYear', '2027-12-31', '2026-01-01', '2026-12-31'],
] as const)('the accountant’s %s on %s runs from %s to %s', (period, today, from, to) => {
  expect(datesOf(period, today)).toEqual({ from, to });
});
