import { haversineKm } from '@tradesman/contract/rules/distance';
import { newBooking, newCustomer, newTradesperson, signUp } from '../support/people';
import { chooseRueExemple, pick, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';
import { customerInParis } from './search-scene';

async function freeTimes(tradesperson, date: string) {
  const { slots } = await tradesperson.get(`/tradespeople/${tradesperson.id}/slots?from=${date}&to=${date}`);
  return slots.map((slot) => slot.localStart.slice(11, 16)).join(' ');
}

test('the checklist leads from an empty account to being bookable', async ({ server, openApp }) => {
  const mason = await signUp(server, 'tradesperson', '');
  const page = await openApp(mason);
  await expect(shown(page, '0 of 4 steps done')).toBeVisible();

  await press(page, /^Create your profile/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Pierre Masonry');
  await page.getByRole('textbox', { name: 'Phone' }).fill('020 7946 0123');
  await pick(page, 'checkbox', 'Mason');
  await page.getByRole('textbox', { name: 'Skills' }).fill('Lime mortar,  dry stone;');
  await press(page, /^Base address/);
  await chooseRueExemple(page);
  await press(page, 'Save');
  await expect(shown(page, 'This is required.')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await expectAccessible(page);
  await pick(page, 'radio', /^A home/);
  await press(page, 'Save');

  await press(page, 'Add a service');
  await page.getByRole('textbox', { name: 'Service name' }).fill('Repoint a wall');
  await page.getByRole('textbox', { name: 'Price from' }).fill('70,50');
  await press(page, 'Save');
  await expect(shown(page, '£70.50')).toBeVisible();

  await press(page, 'Set your hours');
  await press(page, /^Monday/);
  await press(page, 'Add a break');
  await pick(page, 'checkbox', 'Tue');
  await expectAccessible(page);
  await press(page, 'Done');
  await press(page, 'Block dates');
  await press(page, /Wednesday,? 13 January/);
  await press(page, 'Done');
  await press(page, 'Save');
  await pick(page.getByRole('dialog'), 'radio', /^By bike/);
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(shown(page, 'Customers can find and book you')).toBeVisible();
  await expect(shown(page, '3 of 4 steps done')).toBeVisible();

  expect(await freeTimes(mason, '2027-01-12')).toBe('09:00 10:00 11:00 13:00 14:00 15:00 16:00');
  expect(await freeTimes(mason, '2027-01-13')).toBe('');
  expect(await mason.get('/me')).toMatchObject({ displayName: 'Pierre Masonry', phone: '+442079460123' });
  expect(await mason.get('/me/availability')).toMatchObject({ travelKmh: 12 });
  const profile = await mason.get('/me/profile');
  expect(profile).toMatchObject({
    skills: ['Lime mortar', 'dry stone'],
    baseLabel: 'Paris',
    timezone: 'Europe/Paris',
  });

  const [lon, lat] = (await mason.get('/geocode?q=12+rue+exemple')).features[0].geometry.coordinates;
  const movedKm = haversineKm({ lat, lon }, { lat: profile.baseLat, lon: profile.baseLon });
  expect(movedKm).toBeGreaterThan(0.01);
  expect(movedKm).toBeLessThan(0.36);
});

test('new hours warn of what no longer fits, and notice, extra hours and confirming at once reach the customer', async ({
  server,
  openApp,
}) => {
  const plumber = await newTradesperson(server);
  const boiler = await plumber.post('/me/services', {
    name: 'Fit a boiler',
    priceFrom: 900,
    currency: 'EUR',
    durationMinutes: 300,
  });
  await newBooking(await newCustomer(server), plumber, { status: 'confirmed', serviceId: boiler.id });
  const page = await openApp(plumber, '/pro/availability');

  await test.step('a break leaves no room for a service', async () => {
    await press(page, /^Monday/);
    await press(page, 'Add a break');
    for (const day of ['Tue', 'Wed', 'Thu', 'Fri']) await pick(page, 'checkbox', day);
    await press(page, 'Done');
    await expect(shown(page, 'Fit a boiler is longer than any stretch of your hours')).toBeVisible();

    await press(page, 'Back');
    await press(page, 'Keep editing');
  });

  await test.step('the rules are saved, and the booking that clashes is listed', async () => {
    await press(page, 'Add hours on a date');
    await press(page, /^Sunday 10 January/);
    await expectAccessible(page);
    await press(page, 'Done');
    await press(page, /^Notice you need/);
    await pick(page, 'radio', '3 days');
    await press(page, /^Confirm at once for/);
    await pick(page, 'radio', /^Everyone/);
    await press(page, 'Save');
    await expect(shown(page, 'Outside your hours · Fit a boiler · Camille Durand')).toBeInViewport();
    expect(await freeTimes(plumber, '2027-01-10')).toBe('12:00');
  });

  await test.step('a customer books the extra hours at once', async () => {
    const phone = await openApp(await customerInParis(server), `/tradesperson/${plumber.id}`);
    await expect(shown(phone, 'Book at least 3 days ahead')).toBeVisible();
    await expect(shown(phone, '09:00–13:00')).toBeVisible();
    await press(phone, /10 Jan.*12:00/);
    await phone.getByRole('textbox', { name: 'Describe the job' }).fill('The tap drips.');
    await expect(shown(phone, 'This is confirmed at once')).toBeVisible();
    await press(phone, 'Book now');
    await expect(shown(phone, 'Confirmed automatically')).toBeVisible();
  });
});

test('busy time blocks part of a day or a run of days, once its times are put right', async ({
  server,
  openApp,
}) => {
  const plumber = await newTradesperson(server);
  const page = await openApp(plumber, '/', { timezoneId: 'America/New_York' });

  await press(page, 'Add busy time');
  await expect(shown(page, 'Paris time')).toBeVisible();
  await press(page, /^From,/);
  await pick(page, 'radio', '17:00');
  await press(page, 'To, 18:00');
  await pick(page, 'radio', '11:00');
  await page.getByRole('textbox', { name: 'Note' }).fill('Boiler for Mrs Petit');
  await press(page, 'Block this time');
  await expect(shown(page, 'The end must come after the start.')).toBeVisible();
  await expectAccessible(page);
  await press(page, /^From,/);
  await pick(page, 'radio', '10:00');
  await press(page, 'Block this time');
  await expect(shown(page, 'That time has already passed.')).toBeVisible();
  await press(page, /Monday,? 11 January/);
  await expect(shown(page, 'That time has already passed.')).toBeHidden();
  await press(page, 'Block this time');
  await expect(shown(page, /Mon,? 11 Jan, 10:00–11:00/)).toBeVisible();
  expect(await freeTimes(plumber, '2027-01-11')).toBe('09:00 11:00 12:00 13:00 14:00 15:00 16:00');
  expect(await server.db.selectFrom('busyTimes').select('id').execute()).toHaveLength(1);

  await press(page, 'Add busy time');
  await pick(page, 'tab', 'Whole days');
  await press(page, /Tuesday,? 12 January/);
  await press(page, /Thursday,? 14 January/);
  await press(page, 'Block this time');
  await expect(shown(page, /Tue,? 12 Jan – Thu,? 14 Jan/)).toBeVisible();
  expect(await freeTimes(plumber, '2027-01-14')).toBe('');
});

test('pausing a profile leaves its base where it was, and a service can be repriced and removed', async ({
  server,
  openApp,
}) => {
  const plumber = await newTradesperson(server, { profile: { serviceRadiusKm: 17 } });
  await server.db.updateTable('services').set({ priceFrom: 19.999 }).execute();
  const before = await plumber.get('/me/profile');
  const page = await openApp(plumber, '/pro/profile');

  await page.getByRole('switch', { name: 'Taking bookings' }).click();
  await press(page, /^Time zone/);
  await page.getByRole('textbox', { name: 'Search' }).fill('new york');
  await pick(page, 'radio', /^New York/);
  await press(page, 'Save');
  await shown(page, 'Profile saved').click();
  expect(await plumber.get('/me/profile')).toEqual({
    ...before,
    active: false,
    timezone: 'America/New_York',
  });

  await pick(page, 'tab', 'Services');
  await test.step('the form keeps a stored price that it would refuse as a new one', async () => {
    await press(page, /^Fix a leak.*€19\.999/);
    await page.getByRole('textbox', { name: 'Service name' }).fill('Mend a leak');
    await press(page, 'Save');
    await press(page, /^Mend a leak.*€19\.999/);
    await page.getByRole('textbox', { name: 'Price from' }).fill('29.999');
    await press(page, 'Save');
    await expect(page.getByText('EUR has 2 decimals')).toBeVisible();
  });

  await page.getByRole('textbox', { name: 'Price from' }).fill('');
  await press(page, 'Save');
  await press(page, /On quote/);
  await press(page, 'Remove');
  await page
    .getByRole('dialog', { name: 'Remove Mend a leak?' })
    .getByRole('button', { name: 'Remove' })
    .click();
  await expect(shown(page, 'No services yet')).toBeVisible();
});
