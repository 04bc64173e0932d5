import { minutesAfterNoon, newOnCall, offerToCome, ON_CALL_PHONE } from '../support/on-call';
import { inboxOf, newCustomer, PARIS } from '../support/people';
import { button, chooseRueExemple, countTaps, expectStatus, field, pick, press, signIn } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';
import { customerInParis, tradespersonNorthOfParis } from './search-scene';

/** From 22:00 in Paris. */
const pastTen = (minutes: number) => minutesAfterNoon(600 + minutes);

test('a lock-out at night: three taps and a sentence to ask, and two taps to answer', async ({
  server,
  openApp,
}) => {
  await server.travelTo(pastTen(4));
  const locksmith = (displayName: string, km: number) =>
    newOnCall(server, { displayName, profile: { trades: ['locksmith'], baseLat: PARIS.lat + km / 111.195 } });
  const [customer, baron, north, city] = await Promise.all([
    customerInParis(server),
    tradespersonNorthOfParis(server, 3, {
      displayName: 'Baron Locks',
      profile: { trades: ['locksmith'], calloutFee: 30, hourlyRate: 55, currency: 'EUR' },
    }),
    locksmith('North Keys', 7),
    locksmith('City Security', 9),
    locksmith('Far Away Locks', 20),
  ]);
  await baron.patch('/me', { phone: ON_CALL_PHONE, notificationsOn: false });
  // Or an alert's toast would cover a button of the bar that asks to confirm it.
  await server.db.updateTable('emailAddresses').set({ status: 'confirmed' }).execute();
  const [phone, van] = await Promise.all([openApp(customer), openApp(baron, '/business')]);

  await pick(van, 'switch', /^Taking urgent calls/);
  await expect(shown(van, 'Your alerts are switched off')).toBeVisible();
  await press(van, 'Turn on');
  await expect(field(van, 'Hourly rate')).toHaveValue('55.00');
  await field(van, 'Call-out fee').fill('72,50');
  await press(van, 'Start taking calls');
  await expect(shown(van, 'Until tomorrow, 08:00 · €72.50 call-out')).toBeVisible();
  await pick(van, 'tab', 'Dashboard');

  const customersTaps = await countTaps(phone);
  await press(phone, 'Help now');
  await pick(phone, 'radio', 'Locksmith');
  await expect(shown(phone, 'Don’t climb or force the door.')).toBeVisible();
  await expect(phone.getByRole('checkbox', { checked: true })).toHaveText([
    /^Baron Locks[^]*€72.50 call-out/,
    /^North Keys/,
    /^City Security/,
  ]);
  await field(phone, 'What has happened?').fill('Locked out, with the keys inside.');
  await press(phone, 'Ask 3 people for help');
  await expect(shown(phone, 'Waiting for answers')).toBeVisible();
  expect(await customersTaps()).toBe(3);

  const locksmithsTaps = await countTaps(van);
  await pick(van, 'radio', '22:35');
  await expectAccessible(van);
  await press(van, 'Offer 22:35');
  await expect(shown(van, 'Don’t set off yet.')).toBeVisible();
  expect(await locksmithsTaps()).toBe(2);

  const [northsJob] = (await north.get('/jobs')).items;
  await offerToCome(north, northsJob!, pastTen(60));
  await expect(shown(phone, '2 people can come')).toBeVisible();
  const offer = phone.getByRole('group', { name: 'Baron Locks' });
  await expect(offer).toContainText(/There by22:35Call-out€72.50Then€55\/h/);
  await expect(button(offer, 'Call Baron Locks')).toBeVisible();
  await expect(phone.getByRole('group', { name: 'City Security' })).toContainText('Has not answered yet');
  await expectAccessible(phone);

  const [alert] = await inboxOf(city);
  const thirdVan = await openApp(city, `/job/${alert!.jobId}`);
  await press(thirdVan, 'Decline');
  await press(thirdVan, 'Yes, decline');
  await expect(phone.getByRole('group', { name: 'City Security' })).toContainText('Cannot come');

  await press(phone, 'Accept Baron Locks');
  await press(phone, 'Yes, come now');
  await expectStatus(phone, 'Confirmed');
  await expect(shown(phone, '€72.50 call-out · €55 an hour')).toBeVisible();

  await press(van, 'See the address');
  await expectStatus(van, 'Confirmed');
  await expect(shown(van, '12 Rue Exemple, 75004 Paris')).toBeVisible();
  expect((await north.get(`/jobs/${northsJob!.id}`)).enquiry!.status).toBe('closed');
});

test('a guest learns at once who is on call, signs in last, and sees an offer and the hour run out', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await Promise.all([
    newCustomer(server),
    newOnCall(server),
    tradespersonNorthOfParis(server, 1, { profile: { trades: ['electrician'] } }),
  ]);
  const page = await openApp(null, '/help');
  await press(page, /^Job address/);
  await chooseRueExemple(page);
  await field(page, 'What has happened?').fill('Sparks from a socket');
  await expect(shown(page, 'Nobody is on call for this near you')).toBeVisible();
  await expect(shown(page, 'If electrics are burning')).toBeVisible();
  await expect(page.getByText('Meanwhile')).toBeHidden();
  await expect(button(page, 'Next free today, 14:00')).toBeVisible();

  await field(page, 'What has happened?').fill('A pipe has burst under the sink.');
  await expect(shown(page, 'turn the stopcock')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toBeVisible();
  await expect(button(page, 'Call Marais Plumbing')).toBeHidden();
  await press(page, 'Ask for help');
  await press(page, 'I already have an account');
  await expect(button(page, 'Forgot your password?')).toBeVisible();
  await signIn(page, customer);
  await expect(shown(page, 'Waiting for answers')).toBeVisible();

  await offerToCome(plumber, (await plumber.get('/jobs')).items[0]!, minutesAfterNoon(30));
  await server.travelTo(minutesAfterNoon(15));
  await page.reload();
  await expect(shown(page, 'Their offer has expired.')).toBeVisible();
  await server.travelTo(minutesAfterNoon(60));
  await page.reload();
  await press(page, 'Find someone else');
  await expect(field(page, 'What has happened?')).toHaveValue('A pipe has burst under the sink.');

  await press(page, 'Ask for help');
  await press(page, 'I no longer need help');
  await press(page, 'Yes, close it');
  await expect(shown(page, 'This call is closed')).toBeVisible();
  expect((await plumber.get('/jobs')).items).toEqual([]);
});
