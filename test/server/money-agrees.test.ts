import { decimalsOf } from '@tradesman/contract/rules/money';
import { totalsOf } from '@tradesman/contract/rules/totals';
import { LANGUAGES } from '@tradesman/contract/text/language';
import { sayLines } from '@tradesman/contract/text/priced-lines';
import { regionalFormats } from '@tradesman/server/html/visitor-formats';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readLines } from '../../app/src/modules/jobs/lines/typed-lines';
import { newInvoicedJob, spreadsheetOf } from '../support/invoices';
import { invoicePdf } from '../support/pdf';
import { useServer } from './use-server';

const server = useServer();

/** A whole number of hundredths, say, as someone types it. */
const typed = (decimals, max, language) =>
  fc
    .integer({ min: 1, max })
    .map((units) => (units / 10 ** decimals).toFixed(decimals).replace('.', language === 'fr' ? ',' : '.'));

const forms = fc
  .tuple(fc.constantFrom(...LANGUAGES), fc.constantFrom('EUR', 'GBP', 'JPY', 'KWD'))
  .chain(([language, currency]) => {
    const line = fc.record({
      description: fc.constant('Work'),
      quantity: typed(3, 99_999, language),
      unitPrice: typed(decimalsOf(currency), 9_999_999, language),
      taxRate: fc.constantFrom('', '', '0', '5.5', '8.875'),
      isDiscount: fc.constantFrom(false, false, false, true),
    });
    return fc.record({
      language: fc.constant(language),
      currency: fc.constant(currency),
      chargesTax: fc.constantFrom(true, true, false),
      taxRate: fc.constantFrom('20', '10', '2.1'),
      pricesIncludeTax: fc.boolean(),
      isItemised: fc.constant(true),
      lines: fc.array(line, { minLength: 1, maxLength: 6 }),
    });
  });

const AMOUNT = { en: /-?(€|£|JP¥|KWD )[\d,.]+/g, fr: /-?\d{1,3}(\s?\d{3})*(,\d+)?\s(€|£GB|JPY|KWD)/g };
/** In the currency's smallest unit, since every amount is written with all of its decimals. */
const digitsOf = (written) => Number(written.replaceAll(/[^\d-]/g, ''));

test('the form, the API, the PDF and the spreadsheet agree to the cent', async () => {
  const { pro, jobId } = await newInvoicedJob(server);
  const agree = fc.asyncProperty(forms, async ({ language, ...form }) => {
    const { priced, faults } = readLines(form, language);
    expect(faults).toEqual({});
    fc.pre(totalsOf(priced).total > 0);
    const invoice = await pro.post(`/jobs/${jobId}/invoices`, { ...priced, language });
    const { lines, net, tax, taxes, total } = invoice;
    const inUnits = (...amounts) =>
      amounts.flat().map((amount) => Math.round(amount * 10 ** decimalsOf(form.currency)));

    const onScreen = sayLines(priced, regionalFormats(language));
    expect([...onScreen.lines, onScreen.total].map(({ amount }) => digitsOf(amount))).toEqual(
      inUnits(
        lines.map(({ amount }) => amount),
        total,
      ),
    );

    const { pages } = await invoicePdf(pro, invoice);
    const onPaper = pages
      .flatMap(({ boxes }) => boxes)
      .flatMap(({ str }) => str.replaceAll(/\s/g, ' ').match(AMOUNT[language]) ?? []);
    const byRate = [
      net,
      ...taxes.flatMap((each) => [each.net, each.tax]),
      ...(taxes.length > 1 ? [tax] : []),
    ];
    expect(onPaper.map(digitsOf)).toEqual(
      inUnits(
        lines.flatMap(({ unitPrice, amount }) => [unitPrice, amount]),
        taxes.some(({ rate }) => rate > 0) ? byRate : [],
        total,
        invoice.due,
      ),
    );

    const row = (await spreadsheetOf(pro)).find((each) => each.Number === invoice.number);
    expect([row.Net, row.Tax, row.Total].map(digitsOf)).toEqual(inUnits(net, tax, total));
  });
  await fc.assert(agree, { seed: 19, numRuns: 25, endOnFailure: true });
});
