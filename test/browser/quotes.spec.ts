import type { Page } from '@playwright/test';
import { newBooking, newCustomer, newOwnJob, newTradesperson, PASSWORD } from '../support/people';
import { quoteOf } from '../support/quotes';
import { addPhoto, button, chooseRueExemple, expectStatus, field, go, pick, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';
import { customerInParis } from './search-scene';

const newMasons = (server: { url: string }, ...names: string[]) =>
  Promise.all(
    names.map((displayName) =>
      newTradesperson(server, {
        displayName,
        profile: { trades: ['mason'] },
        service: { name: 'Labour', priceFrom: 450 },
      }),
    ),
  );

const line = (page: Page, number: number) => page.getByRole('group', { name: `Line ${number}`, exact: true });

test('three people quote for a wall, and the one accepted is booked for three days', async ({
  server,
  openApp,
}) => {
  const names = ['Stone & Son', 'Wharfe Build', 'M. Okoro'];
  const [customer, masons] = await Promise.all([customerInParis(server), newMasons(server, ...names)]);
  const home = await openApp(customer);

  await home.getByRole('textbox').fill('Garden wall needs rebuilding');
  await expect(shown(home, 'That sounds like a job for a mason')).toBeVisible();
  await press(home, /^A bigger job, or not sure/);
  for (const name of names) await pick(home, 'checkbox', new RegExp(name));
  await press(home, 'Continue · 3 chosen');
  await expect(field(home, 'Describe the job')).toHaveValue('Garden wall needs rebuilding');
  await addPhoto(home);
  await press(home, 'Send to 3 people');
  await expect(home.getByRole('tab', { name: /No quote yet/ })).toHaveCount(3);

  const [, wharfe, okoro] = masons;
  const [[wharfesJob], [okorosJob]] = [(await wharfe.get('/jobs')).items, (await okoro.get('/jobs')).items];
  await wharfe.post(`/jobs/${wharfesJob.id}/quotes`, quoteOf(3240));
  await okoro.post(`/jobs/${okorosJob.id}/quotes`, quoteOf(3100.5));

  const stone = await openApp(masons[0]);
  await press(stone, /^Garden wall needs rebuilding/);
  await expect(button(stone, 'Photo 1 of 1')).toBeVisible();
  await expect(shown(stone, 'Rue Exemple')).toBeHidden();
  await press(stone, 'Send a quote');
  await press(stone, 'Add a line');
  await press(stone, /^Labour/);
  await field(line(stone, 1), 'Quantity').fill('3');
  await press(stone, 'Add a line');
  await field(stone, 'What is it for?').fill('Bricks and mortar');
  await press(stone, 'Add “Bricks and mortar”');
  await expect(field(line(stone, 2), 'Price each')).toBeFocused();
  await stone.keyboard.insertText('1,600');
  await press(stone, 'Add a discount');
  await field(line(stone, 3), 'Amount off').fill('100');
  await press(stone, 'Tax and currency');
  await pick(stone, 'switch', /^I charge VAT/);
  await stone.getByRole('textbox', { name: 'Rate in %' }).fill('20');
  await press(stone, 'Done');
  await expect(shown(stone, 'Includes €475.00 VAT')).toBeVisible();
  await field(stone, 'Title (optional)').fill('Garden wall');
  await press(stone, 'Choose whole days');
  for (const day of [18, 19, 20]) await press(stone, new RegExp(`day,? ${day} January`));
  await press(stone, 'Use these 3 days');
  await stone.reload();
  await expect(shown(stone, 'This is your unsent draft.')).toBeVisible();
  await expectAccessible(stone);
  await press(stone, 'Send quote · €2,850');
  await press(stone, /^Garden wall.*Quoted/);

  await expect(home.getByRole('tablist', { name: 'Answers' }).getByRole('tab')).toHaveText([
    /Stone & Son€2,850Mon 18 Jan3 daysNew/,
    /Wharfe Build€3,240Dates later/,
    /M. Okoro€3,100.50Dates later/,
  ]);

  // A quote holds no time, so someone else can take one of its days first.
  await press(home, /^Accept and book 3 days/);
  await newBooking(await newCustomer(server), masons[0], { slotStart: '2027-01-18T09:00Z' });
  await press(home, 'Yes, accept');
  await expect(shown(home, 'nothing was booked')).toBeVisible();
  await press(home, 'Ask for new dates');
  await press(stone, 'Change the dates');
  await press(stone, 'Choose whole days');
  await press(stone, /18 January, something in your diary/);
  await press(stone, /day,? 21 January/);
  await press(stone, 'Use these 3 days');
  await press(stone, 'Send quote · €2,850');

  await press(home, /^Accept and book 3 days/);
  await press(home, 'Yes, accept');
  for (const page of [home, stone]) {
    await expect(page.getByRole('heading', { name: 'Garden wall', exact: true })).toBeVisible();
    await expect(shown(page, '€2,850 agreed')).toBeVisible();
  }
  await expect(shown(stone, 'Rue Exemple')).toBeVisible();
  await expect(shown(await openApp(wharfe, `/job/${wharfesJob.id}`), 'This job is closed.')).toBeVisible();
  await press(home, /Wed 20 Jan/);
  await expectStatus(home, 'Confirmed');
  const [{ jobId }] = (await customer.get('/bookings')).items;
  expect((await customer.get(`/jobs/${jobId}`)).bookings).toMatchObject(
    [19, 20, 21].map((day) => ({
      status: 'confirmed',
      localStart: `2027-01-${day}T09:00+01:00`,
      durationMinutes: 480,
    })),
  );
});

test('a guest asks from a profile, learns who cannot be asked, and later no longer needs it', async ({
  server,
  openApp,
}) => {
  const [stone, wharfe] = await newMasons(server, 'Stone & Son', 'Wharfe Build');
  const page = await openApp(null, `/tradesperson/${stone.id}`);
  await press(page, 'Ask for a quote');
  await press(page, /^Job address/);
  await chooseRueExemple(page);
  await press(page, 'Also ask someone else');
  await pick(page, 'checkbox', /Wharfe Build/);
  await press(page, 'Continue · 2 chosen');
  await field(page, 'Describe the job').fill('The chimney needs repointing.');
  await press(page, 'Send to 2 people');

  await wharfe.put('/me/profile', { ...(await wharfe.get('/me/profile')), active: false });
  await field(page, 'E-mail').fill('newcomer@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign up');
  await expect(
    shown(page, 'Wharfe Build cannot be asked. This tradesperson is not taking bookings.'),
  ).toBeVisible();
  await press(page, 'Remove Wharfe Build');
  await press(page, 'Send enquiry');

  await press(page, 'I no longer need this');
  await press(page, 'Yes, close it');
  await expect(button(page, 'Ask someone else')).toBeVisible();
  await go(page, '/bookings');
  await pick(page, 'tab', 'History');
  await press(page, /^Past enquiries/);
  await press(page, /^The chimney needs repointing/);
  await press(page, 'Ask someone else');
  await expect(field(page, 'Describe the job')).toHaveValue('The chimney needs repointing.');
});

test('an own client’s answer is recorded, and extra work shows the total that it makes', async ({
  server,
  openApp,
}) => {
  const plumber = await newTradesperson(server);
  const { id, bookings } = await newOwnJob(plumber);
  const page = await openApp(plumber, `/booking/${bookings[0].id}`);
  async function recordAcceptance(total: string) {
    await press(page, /^Save quote/);
    await expect(shown(page, /Your quote is ready to read and answer\. Follow/)).toBeVisible();
    await press(page, 'Close');
    await press(page, /^Record their answer/);
    await press(page, 'Save their answer');
    await expect(shown(page, `${total} agreed`)).toBeVisible();
  }

  await press(page, 'More options');
  await expect(page.getByRole('dialog').getByRole('button').last()).toHaveText('Cancel booking');
  await press(page, 'Send a quote');
  await press(page, 'Save quote');
  await expect(shown(page, 'Enter a price.')).toBeVisible();
  await field(page, 'Price in EUR').fill('120');
  await recordAcceptance('€120');
  expect((await plumber.get(`/jobs/${id}`)).quotes).toMatchObject([
    { lines: [{ description: 'Work as described' }] },
  ]);

  await press(page, 'More options');
  await press(page, 'Quote for extra work');
  await field(page, 'Price in EUR').fill('35.50');
  await expect(shown(page, 'New total: €155.50')).toBeVisible();
  await expect(shown(page, /VAT/)).toBeHidden();
  await recordAcceptance('€155.50');
});

test('a long quote is folded, and a line opens when it is pressed or faulty', async ({ server, openApp }) => {
  const plumber = await newTradesperson(server);
  const { id } = await newOwnJob(plumber);
  const lines = Array.from({ length: 25 }, (_, nth) => ({
    description: `Lot ${nth + 1}`,
    quantity: 2,
    unitPrice: 10,
    taxRate: 20,
  }));
  await plumber.post(`/jobs/${id}/quotes`, quoteOf(0, { lines }));
  const page = await openApp(plumber, `/job/${id}`);
  await press(page, 'Show all 25 lines');
  await expect(shown(page, 'Lot 25')).toBeVisible();

  await press(page, 'Revise');
  await press(page, 'Lot 3, 2 × €10 · €20.00, Change');
  await expect(field(line(page, 3), 'Price each')).toBeFocused();
  await field(line(page, 3), 'Price each').clear();
  await press(page, /^Lot 1,/);
  await press(page, 'Remove line 1');
  await expect(button(page, 'Save quote · €460')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Lot 3, Change')).toBeVisible();
  await press(page, /^Save quote/);
  await expect(line(page, 2)).toContainText('Enter a price.');
  await expect(field(line(page, 2), 'Price each')).toBeFocused();
  await field(line(page, 2), 'Price each').fill('30');
  await press(page, 'Save quote · €520');
  await expect(shown(page, /Your quote is ready/)).toBeVisible();
  const { quotes } = await plumber.get(`/jobs/${id}`);
  expect(quotes.at(-1)!.lines).toMatchObject([lines[1], { ...lines[2], unitPrice: 30 }, ...lines.slice(3)]);
});
