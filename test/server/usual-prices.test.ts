import { nextInvoice } from '@tradesman/contract/rules/next-invoice';
import { expect, test } from 'vitest';
import { newInvoice } from '../support/invoices';
import { afterNoon, newBooking, newOwnJob, newParties } from '../support/people';
import { accept, complete, quoteOf } from '../support/quotes';
import { useServer } from './use-server';

const server = useServer();

test('the usual tax and lines come from invoices as well as quotes', async () => {
  const [customer, plumber] = await newParties(server);
  const own = await newOwnJob(plumber);
  await plumber.post(`/jobs/${own.id}/quotes`, quoteOf(300));
  await server.travelTo(afterNoon(1000));

  const tap = { description: 'Tap', unitPrice: 80, taxRate: 10 };
  const lines = [tap, { description: 'Already invoiced', unitPrice: -20, taxRate: 10 }].map((line) => ({
    ...line,
    quantity: 1,
  }));
  await newInvoice(plumber, own.id, 0, { lines, pricesIncludeTax: false });
  // A service's price includes tax whatever the habit, and a deposit's line suits no other job.
  const { jobId } = await newBooking(customer, plumber, {
    status: 'confirmed',
    slotStart: '2027-01-12T09:00Z',
  });
  await newInvoice(plumber, jobId, 0, { lines });
  await newInvoice(plumber, jobId, 50, { deposit: true });

  expect(await plumber.get('/me/usual-prices')).toMatchObject({
    latest: { currency: 'EUR', pricesIncludeTax: false, taxRate: 10 },
    lines: [tap, { description: 'Labour', unitPrice: 300 }],
  });
});

test.each(['before', 'after'])(
  'a proposed price accepted %s Complete is invoiced with the usual tax',
  async (when) => {
    const [customer, plumber] = await newParties(server);
    const booking = await newBooking(customer, plumber, { status: 'confirmed' });
    await plumber.post(`/jobs/${booking.jobId}/quotes`, quoteOf(300));
    const proposed = await plumber.post(`/bookings/${booking.id}/proposals`, { price: 95 });
    if (when === 'before') await accept(customer, proposed);
    await complete(plumber, booking);
    if (when === 'after') await accept(customer, proposed);

    const { latest } = await plumber.get('/me/usual-prices');
    const job = await plumber.get(`/jobs/${booking.jobId}`);
    expect(nextInvoice(job, { ...latest!, language: 'en' })?.lines).toMatchObject([
      { unitPrice: 95, taxRate: 20 },
    ]);
  },
);
