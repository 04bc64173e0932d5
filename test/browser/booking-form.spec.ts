import { DESCRIPTION, newCustomer, newTradesperson, PARIS } from '../support/people';
import type { TestServer } from '../support/test-server';
import { button, chooseRueExemple, expectStatus, field, go, pick, press, timesOffered } from './controls';
import { expect, shown, test } from './fixtures';

async function customerWithDoorCode(server: TestServer) {
  const customer = await newCustomer(server);
  await customer.post('/me/addresses', {
    label: 'Home',
    line: '3 Allée Lointaine',
    city: 'Sarcelles',
    lat: 48.99,
    lon: 2.38,
    flat: 'Flat 2',
    accessNotes: 'Code 4512',
  });
  return customer;
}

test('a free time on the profile opens the form folded, with what was typed, and a phone number is asked for once', async ({
  server,
  openApp,
}) => {
  const rules = [1, 2, 3, 5].map((weekday) => ({ weekday, startTime: '09:00', endTime: '12:00' }));
  const [customer, plumber] = await Promise.all([
    customerWithDoorCode(server),
    newTradesperson(server, { availability: { rules } }),
  ]);
  const boiler = await plumber.post('/me/services', {
    name: 'Boiler repair',
    priceFrom: 95,
    currency: 'EUR',
    durationMinutes: 90,
  });
  const typed = 'Boiler noise & 50% heat';
  const wishes = new URLSearchParams({ serviceId: boiler.id, description: typed });
  const page = await openApp(customer, `/tradesperson/${plumber.id}?${wishes}`);
  await expect(shown(page, /Mon–Wed\s*09:00–12:00\s*Friday\s*09:00–12:00/)).toBeVisible();
  await expect(page.getByRole('heading')).toContainText(['Next free times', 'Reviews', 'Service area']);

  await press(page, 'Tomorrow 10:00');
  await expect(button(page, 'Service, Boiler repair, 1 h 30 · from €95, Change')).toBeVisible();
  await expect(timesOffered(page)).toHaveCount(0);
  await expect(field(page, 'Describe the job')).toHaveValue(typed);

  await press(page, 'Time, Tomorrow, 10:00–11:30, Change');
  await pick(page, 'radio', '09:00');
  await expect(field(page, 'Describe the job')).toBeInViewport({ ratio: 1 });
  await press(page, /^Service/);
  await pick(page, 'radio', /^Fix a leak/);
  await expect(shown(page, 'Tomorrow, 09:00–10:00')).toBeVisible();

  const phone = field(page, 'Phone number (optional)');
  await phone.fill('12');
  await press(page, 'Request booking');
  await expect(shown(page, 'Check this number')).toBeVisible();
  await phone.fill('+33 6 39 98 12 34');
  await press(page, 'Request booking');
  await expect(shown(page, 'We’ll tell you as soon as Marais Plumbing confirms or declines.')).toBeVisible();
  expect((await customer.get('/me')).phone).toBe('+33639981234');
  expect((await customer.get('/bookings')).items).toMatchObject([
    { serviceName: 'Fix a leak', slotStart: '2027-01-08T08:00:00.000Z', accessNotes: 'Code 4512' },
  ]);

  await go(page, `/book/${plumber.id}`);
  await expect(field(page, 'Describe the job')).toBeVisible();
  await expect(phone).toHaveCount(0);
});

test('the job is at the address searched near, and home’s door code goes only to home', async ({
  server,
  openApp,
}) => {
  const [customer] = await Promise.all([customerWithDoorCode(server), newTradesperson(server)]);
  const page = await openApp(customer);
  await press(page, /^Near/);
  await chooseRueExemple(page);
  await press(page, /^Next free/);
  await expect(button(page, /^Job address, 12 Rue Exemple/)).toBeVisible();

  await press(page, 'Add a flat number or access notes');
  await press(page, /^Job address/);
  await press(page, /^Home/);
  await expect(field(page, 'Access notes')).toHaveValue('Code 4512');
  await field(page, 'Access notes').fill('Code 4512, and ring twice');
  await field(page, 'Flat or floor').fill('5B');
  await press(page, /^Job address/);
  await chooseRueExemple(page);

  await field(page, 'Describe the job').fill(DESCRIPTION);
  await press(page, 'Request booking');
  await expectStatus(page, 'Requested');
  expect((await customer.get('/bookings')).items).toMatchObject([
    { addressLine: '12 Rue Exemple, 75004 Paris', exactPosition: true, flat: '5B', accessNotes: null },
  ]);
});

test('with no free slot the form says why, and takes what was filled in to someone else', async ({
  server,
  openApp,
}) => {
  const [customer, plumber, other] = await Promise.all([
    customerWithDoorCode(server),
    newTradesperson(server, { profile: { serviceRadiusKm: 5 }, availability: { rules: [] } }),
    newTradesperson(server, { displayName: 'Canal Repairs' }),
  ]);
  await customer.post('/me/addresses', { label: 'Dad’s', line: '8 Rue du Père', city: 'Paris', ...PARIS });
  const page = await openApp(customer, `/book/${plumber.id}`);
  await expect(shown(page, 'They don’t travel as far as this address.')).toBeVisible();
  await field(page, 'Describe the job').fill('There is a smell of gas');
  await expect(button(page, 'Call 112')).toBeVisible();
  await field(page, 'Describe the job').fill(DESCRIPTION);
  await press(page, /^Job address/);
  await press(page, /^Dad’s/);
  await expect(shown(page, 'They have no working hours at the moment.')).toBeVisible();

  await press(page, 'Find someone else');
  await press(page, /^Canal Repairs/);
  await pick(page, 'radio', '15:00');
  await press(page, 'Request booking');
  await expectStatus(page, 'Requested');
  expect((await customer.get('/bookings')).items).toMatchObject([
    { tradespersonId: other.id, addressLine: '8 Rue du Père, Paris', description: DESCRIPTION },
  ]);
});
