import type { Page } from '@playwright/test';
import { openPage } from '../support/open-page';
import { newOwnJob, newParties, newTradesperson, PARIS, visitAt } from '../support/people';
import { quoteOf, THREE_DAYS } from '../support/quotes';
import { button, expectStatus, field, go, handedOver, pick, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

const textFrom = (page: Page, name: string) => handedOver(page, name).then(decodeURIComponent);

test('a customer books for their father, changes who opens the door, and texts them a link', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const dads = { label: 'Dad’s', line: '12 Rue Exemple', city: 'Paris', exactPosition: true, ...PARIS };
  await customer.post('/me/addresses', { ...dads, contactName: 'Arthur', contactPhone: '06 39 98 00 77' });
  const page = await openApp(customer, `/book/${plumber.id}`);
  await pick(page, 'radio', '16:00');
  await field(page, 'Describe the job').fill('The boiler makes a noise.');
  await press(page, 'Request booking');
  await expectStatus(page, 'Requested');

  await press(page, 'Arthur will open the door, 06 39 98 00 77, Change');
  await field(page, 'Their name').fill('Nadia');
  await field(page, 'Their phone number').fill('06 39');
  await press(page, 'Save');
  await expect(shown(page, 'Enter one whole phone number')).toBeVisible();
  await field(page, 'Their phone number').fill('06 39 98 00 88');
  await press(page, 'Save');
  await press(page, 'Share a link');
  const sms = await textFrom(page, 'Text Nadia');
  expect(sms).toMatch(/^sms:0639980088.body=Visit from Marais Plumbing: Thu,? 7 Jan, 16:00\./);
  await expectAccessible(page);

  const [{ id }] = (await customer.get('/bookings')).items;
  await plumber.patch(`/bookings/${id}/status`, { status: 'confirmed' });
  expect((await openPage(sms.split(' ').at(-1))).text).toContain('Confirmed');

  await plumber.patch(`/bookings/${id}/status`, { status: 'cancelled', reason: 'The van broke down.' });
  await go(page, `/book/${(await newTradesperson(server)).id}?from=${id}`);
  await expect(button(page, /^Job address, Dad’s/)).toBeVisible();
  await press(page, /^Nadia will open the door/);
  await press(page, 'Remove this person');
  await expect(button(page, 'Won’t be there?')).toBeVisible();
});

test('own clients get ready-made texts, and one accepts a quote through the link in theirs', async ({
  server,
  openApp,
}) => {
  const pro = await newTradesperson(server);
  const first = await newOwnJob(pro, { visits: [visitAt('2027-01-07T11:30:00Z')] });
  const { id: clientId } = await pro.post('/me/clients', { name: 'Mr Okafor' });
  const tenant = { contactName: 'Ines', contactPhone: '06 39 98 00 55' };
  await newOwnJob(pro, { clientId, ...tenant, visits: [visitAt('2027-01-07T12:40:00Z')] });

  const page = await openApp(pro);
  await press(page, 'I’m running late');
  await pick(page, 'radio', '13:00');
  await press(page, 'Save the new time');
  const sms = await textFrom(page, 'Text Mrs Patel');
  expect(sms).toMatch(/^sms:\+33639980042.body=Hello, this is Marais Plumbing\..* arrive at 13:00\./);
  expect(await textFrom(page, 'Text Ines')).toMatch(/^sms:0639980055.* arrive at 14:00\.$/);
  await expect(button(page.getByRole('group', { name: 'To Mr Okafor' }), 'Share')).toBeVisible();
  const url = sms.split(' ').at(-1);

  await go(page, `/booking/${first.bookings[0].id}`);
  await press(page, 'On my way');
  expect(await textFrom(page, 'Text Mrs Patel')).toContain(`I am on my way. Follow the job here: ${url}`);

  await pro.post(`/jobs/${first.id}/quotes`, quoteOf(2850, { visits: THREE_DAYS }));
  const doorstep = await openApp(null, null);
  await doorstep.goto(url);
  await doorstep.getByRole('link', { name: 'Accept' }).click();
  await press(doorstep, 'Yes, accept');
  await expect(doorstep.getByRole('status')).toHaveText(
    'The quote is accepted. Marais Plumbing has been told.',
  );
  await expect(shown(page, 'Mrs Patel accepted your quote')).toBeVisible();
});
