import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { IBAN, pay } from '../support/invoices';
import { newBooking, newOwnJob, newParties, newTradesperson, PASSWORD } from '../support/people';
import { accept, complete, quoteOf } from '../support/quotes';
import { button, countTaps, expectStatus, field, go, pick, press, tapTwice } from './controls';
import { expect, shown, test } from './fixtures';

async function download(page: Page, buttonName: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, buttonName)]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test('a price is invoiced in two taps, paid by transfer, and counted in Business', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const booking = await newBooking(customer, plumber, { status: 'completed' });
  const [home, van] = await Promise.all([
    openApp(customer, `/booking/${booking.id}`),
    openApp(plumber, `/booking/${booking.id}`),
  ]);
  await expectStatus(home, 'Completed');
  await expect(shown(home, /invoice/i)).toBeHidden();

  // Undo completion comes to lie where Save was.
  await press(van, /^Add a note or photos/);
  await field(van, 'Note of the work').fill('New washer.');
  await tapTwice(button(van, 'Save'));
  await expect(shown(home, 'New washer.')).toBeVisible();

  const taps = await countTaps(van);
  await press(van, 'Create invoice');
  await expect(shown(van, 'cannot be changed')).toBeVisible();
  await press(van, 'Issue invoice · €70');
  await expect(shown(van, 'does not say how to pay you')).toBeVisible();
  expect(await taps()).toBe(2);
  expect((await plumber.get(`/bookings/${booking.id}`)).status).toBe('completed');
  await expect(shown(van, /VAT|tax/i)).toBeHidden();

  await press(van, 'PDF');
  await field(van, 'Business address').fill('3 Rue du Modèle, Paris');
  await field(van, 'IBAN').fill(IBAN);
  await field(van, 'Payment link').fill('pay.example.com/marais');
  await field(van, 'Current password').fill(PASSWORD);
  const pdf = await download(van, 'Save and get the PDF');
  expect([pdf.name, pdf.bytes.toString('latin1', 0, 5)]).toEqual(['INV-1.pdf', '%PDF-']);

  await press(home, /^Invoice INV-1.*Unpaid/);
  await expect(home.getByRole('link', { name: 'Pay online pay.example.com' })).toBeVisible();
  await press(home, 'I have paid');
  await expect(shown(van, 'says that they have paid')).toBeVisible();
  await press(van, /^Transfer/);
  await expectStatus(home, 'Paid');

  await go(van, '/business');
  await press(van, 'Paid in January €70');
  await press(van, 'Export');
  const csv = await download(van, 'Get the CSV');
  expect(csv.name).toBe('invoices_2027-01-01_2027-01-31.csv');
  expect(csv.bytes.toString()).toMatch(/^\uFEFF.*INV-1/s);

  await press(van, 'Back');
  await pick(van, 'tab', 'Account');
  await press(van, 'Delete account');
  expect((await download(van, 'Download my invoices')).bytes.toString('latin1', 0, 2)).toBe('PK');
});

test('an own client’s deposit is corrected and part paid, and the rest makes up the quote', async ({
  server,
  openApp,
}) => {
  const mason = await newTradesperson(server);
  const { id, bookings } = await newOwnJob(mason);
  await accept(mason, await mason.post(`/jobs/${id}/quotes`, quoteOf(1000, { pricesIncludeTax: false })));
  const page = await openApp(mason, `/job/${id}`);
  async function choose(action: string) {
    await press(page, 'More options');
    await press(page, action);
  }

  await choose('Create invoice');
  await pick(page, 'tab', 'Deposit');
  await press(page, /^Invoice details/);
  await pick(page, 'radio', '7 days');
  await field(page, 'Number of your first invoice').fill('240');
  await press(page, 'Done');
  await press(page, 'Back');
  await choose('Create invoice');
  await expect(shown(page, 'This is your unsent draft.')).toBeVisible();
  await press(page, 'Issue deposit · €360');
  await press(page, 'Send it');
  await expect(shown(page, /Your invoice INV-240 for €360 is ready.*http/)).toBeVisible();
  await press(page, 'Close');

  await pay(mason, (await mason.get(`/jobs/${id}`)).invoices[0]!, 50);
  await choose('Correct this invoice');
  await press(page, 'Cancel it and correct');
  await expect(field(page, 'Price in EUR')).toHaveValue('360');
  await field(page, 'Price in EUR').fill('3000');
  await expect(shown(page, 'more than the €1,200 agreed')).toBeVisible();
  await field(page, 'Price in EUR').fill('300');
  await expect(page.getByRole('switch', { name: 'Count the €50 already paid' })).toBeChecked();
  await press(page, 'Issue deposit · €300');
  await press(page, 'Other amount or day');
  await field(page, 'Amount in EUR').fill('100,50');
  await press(page, 'Save');
  await expectStatus(page, 'Part paid');
  await expect(page.getByRole('heading', { name: '€149.50' })).toBeVisible();
  await press(page, 'Remove the payment of €100.50');
  await press(page, 'Remove it');
  await expect(button(page, 'Remove it')).toBeHidden();

  await complete(mason, bookings[0]);
  await press(page, /See the job$/);
  await press(page, 'Create invoice');
  await press(page, 'Issue invoice · €900');
  await expectStatus(page, 'Unpaid');
  expect((await mason.get(`/jobs/${id}`)).invoices).toMatchObject([
    { number: 'INV-240', status: 'credited', dueDate: '2027-01-14' },
    { kind: 'credit_note' },
    { deposit: true, total: 300, tax: 50, paid: 50 },
    { deposit: false, total: 900, tax: 150 },
  ]);
});
