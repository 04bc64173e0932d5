import type { Page } from '@playwright/test';
import { newBooking, newCustomer, newOperator, newParties, newTradesperson, PARIS } from '../support/people';
import { newQualification } from '../support/qualifications';
import { field, go, pick, press, timesOffered } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

const sheet = (page: Page) => page.getByRole('dialog');

async function sendReport(page: Page, reason: string) {
  await page.getByRole('radio', { name: reason }).click();
  await press(page, 'Send report');
  await expect(sheet(page)).toBeHidden();
}

async function decide(page: Page, decision: string, reason: string) {
  await press(page, decision);
  await field(page, 'Reason').fill(reason);
  await press(sheet(page), decision);
  await expect(sheet(page)).toBeHidden();
}

async function reviewedJob(server, pro) {
  const author = await newCustomer(server, 'Hugo Lefèvre');
  const { id } = await newBooking(author, pro, { status: 'completed', slotStart: '2027-01-12T09:00Z' });
  return {
    author,
    review: await author.post('/reviews', { bookingId: id, stars: 1, comment: 'Buy my pills.' }),
  };
}

test('a customer reports a message, a booking and a review, then blocks and unblocks', async ({
  server,
  openApp,
}) => {
  const [customer, pro, operator] = await Promise.all([
    newCustomer(server),
    newTradesperson(server),
    newOperator(server),
  ]);
  await reviewedJob(server, pro);
  const booking = await newBooking(customer, pro, { status: 'confirmed' });
  await pro.post(`/bookings/${booking.id}/messages`, { text: 'Pay me first, or else.' });

  const page = await openApp(customer, `/messages/${booking.jobId}`);
  await expect(shown(page, 'Pay me first')).toBeVisible();
  await field(page, 'Write a message').fill('Certainly not, you wanker.');
  await press(page, 'Send');
  await expect(shown(page, 'please leave out “wanker”')).toBeVisible();
  await expect(field(page, 'Write a message')).toHaveValue('Certainly not, you wanker.');
  await press(page, 'Report or block');
  await press(page, 'Report a message');
  await press(page, 'Report this message');
  await field(page, 'Details (optional)').fill('He rang twice as well.');
  await expectAccessible(page);
  await sendReport(page, 'Abusive or threatening');

  // Or the toast could slide over that button in the middle of its press.
  await shown(page, 'An operator will look into it.').click();
  await press(page, 'Open the booking');
  await press(page, 'More options');
  await press(page, 'Report this booking');
  await sendReport(page, 'Something else');
  await press(page, /^Marais Plumbing/);
  await expect(shown(page, '1 review from 1 customer')).toBeVisible();
  await press(page, 'Review options');
  await press(page, 'Report this review');
  await sendReport(page, 'Spam');
  expect((await operator.get('/operator/reports')).items).toMatchObject([
    { excerpt: 'Pay me first, or else.', reason: 'abuse', note: 'He rang twice as well.' },
    { kind: 'booking', reason: 'other' },
    { kind: 'review', reason: 'spam' },
  ]);

  await press(page, 'Report or block');
  await press(page, 'Block');
  await expect(shown(page, 'Your future bookings together are cancelled')).toBeVisible();
  await press(page, 'Block');
  await expect(shown(page, 'Blocked. You can undo this')).toBeVisible();
  expect((await pro.get(`/bookings/${booking.id}`)).status).toBe('cancelled');

  await go(page, '/account');
  await press(page, 'Blocked people');
  await press(page, 'Unblock Marais Plumbing');
  await expect(shown(page, 'Unblocked')).toBeVisible();
  expect((await customer.get('/me/blocks')).items).toEqual([]);
});

test('a refused word is named beside a saved address’s notes, and beside a reason', async ({
  server,
  openApp,
}) => {
  const [customer, pro] = await newParties(server);
  const accessNotes = 'Kick the fucking gate.';
  await customer.post('/me/addresses', { ...PARIS, line: '12 Rue Exemple', city: 'Paris', accessNotes });
  const { id } = await newBooking(customer, pro);

  const page = await openApp(customer, `/book/${pro.id}`);
  await timesOffered(page).first().click();
  await field(page, 'Describe the job').fill('The stop cock drips.');
  await press(page, 'Request booking');
  await expect(shown(page, 'please leave out “fucking”')).toBeVisible();
  await expect(field(page, 'Describe the job')).toHaveValue('The stop cock drips.');

  const prosPhone = await openApp(pro);
  await press(prosPhone, /^Decline/);
  await sheet(prosPhone).getByRole('textbox').fill('Piss off');
  await press(sheet(prosPhone), /^Decline/);
  await expect(shown(prosPhone, 'please leave out “Piss off”')).toBeVisible();
  await sheet(prosPhone).getByRole('textbox').clear();
  await press(prosPhone, 'Decline request');
  await expect.poll(async () => (await customer.get(`/bookings/${id}`)).status).toBe('declined');
});

test('an operator checks qualifications, settles a report, undoes it, and finds it all in the log', async ({
  server,
  openApp,
}) => {
  const [pro, operator] = await Promise.all([newTradesperson(server), newOperator(server)]);
  const { author, review } = await reviewedJob(server, pro);
  await newQualification(pro);
  await newQualification(pro, { kind: 'insurance', title: 'Public liability' });
  await pro.post('/reports', { kind: 'review', targetId: review.id, reason: 'spam', note: 'An advert.' });
  const profile = () => pro.get(`/tradespeople/${pro.id}`);
  const [page, authorsPhone] = await Promise.all([
    openApp(operator, '/account'),
    openApp(author, '/bookings'),
  ]);

  await press(page, 'Operator');
  await press(page, /Qualifications to check.*2 waiting/);
  await press(field(page, 'Gas certificate'), 'Mark as checked');
  await expect(field(page, 'Gas certificate')).toContainText('Qualification checked');
  await decide(page, 'Reject', 'The photo is unreadable.');
  await expect(field(page, 'Public liability').first()).toContainText('Qualification rejected');
  expect((await profile()).qualifications).toMatchObject([{ checkedOn: '2027-01-07' }]);

  await press(page, 'Back');
  await press(page, /^Reports/);
  await expect(shown(page, '1/5 · Buy my pills.')).toBeVisible();
  await press(page, 'More options');
  await decide(page, 'Suspend account', 'Repeated adverts.');
  await press(authorsPhone, 'See why');
  await expect(shown(authorsPhone, /^Repeated adverts/)).toBeVisible();
  await expect(authorsPhone.getByRole('button', { name: 'Operator' })).toBeHidden();
  await press(page, 'Uphold');
  await pick(page, 'checkbox', 'Name Hugo Lefèvre');
  await expectAccessible(page);
  await press(page, 'Uphold and remove 2 items');
  await expect(shown(page, 'Report upheld')).toBeVisible();
  expect((await profile()).ratingCount).toBe(0);
  expect((await author.get('/me')).displayName).toBe('Customer');

  await press(page, 'Back');
  await press(page, /^Accounts/);
  await expect(shown(page, '1 report upheld')).toBeVisible();
  await field(page, 'Name or whole e-mail address').fill(pro.email);
  await expect(shown(page, '1 report upheld')).toBeHidden();
  await expect(shown(page, 'Marais Plumbing')).toBeVisible();
  await field(page, 'Name or whole e-mail address').fill('custom');
  await expect(shown(page, 'Customer · Joined 7 Jan 2027 · 1 report upheld')).toBeVisible();
  await press(page, 'More options');
  await expectAccessible(page);
  await decide(page, 'Restore account', 'The account had been stolen.');
  await expect(shown(page, /^Repeated adverts/)).toBeHidden();
  await expect(shown(authorsPhone, /^Repeated adverts/)).toBeHidden();

  await press(page, 'Back');
  await press(page, 'Hidden reviews');
  await press(page, 'Show again');
  await expect(shown(page, 'Review shown again')).toBeVisible();
  expect((await profile()).ratingCount).toBe(1);

  await press(page, 'Back');
  await press(page, 'Log of actions');
  await expect(shown(page, 'Qualification checked · Marais Plumbing')).toBeVisible();
  await expect(page.getByText('By Odile Operator · 7 Jan 2027 · 12:00')).toHaveCount(8);
});
