import { overAgreed } from '@tradesman/contract/rules/invoices';
import { expect, test } from 'vitest';

const AGREED = { agreedPrice: 100, currency: 'EUR' };
const billed = (total, currency = 'EUR') => ({ currency, total, taxes: [{ rate: 0, net: total, tax: 0 }] });

test.each([
  ['the agreed price', AGREED, [billed(100)], undefined],
  ['one invoice of a cent more', AGREED, [billed(100.01)], 100.01],
  ['a cent of rounding between two', AGREED, [billed(33.34), billed(66.67)], undefined],
  ['more than rounding explains', AGREED, [billed(33.36), billed(66.67)], 100.03],
  ['another currency', AGREED, [billed(9000, 'JPY')], undefined],
  ['no agreed price', { ...AGREED, agreedPrice: null }, [billed(500)], undefined],
  ['a free job', { ...AGREED, agreedPrice: 0 }, [billed(5)], 5],
  ['an urgent job’s hours', { ...AGREED, urgentRates: { hourlyRate: 50 } }, [billed(250)], undefined],
])('the warning for %s', (_name, job, invoices, invoiced) => {
  expect(overAgreed(job, invoices)?.invoiced).toBe(invoiced);
});
