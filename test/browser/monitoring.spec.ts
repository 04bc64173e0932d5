import { findInDatabase } from '../support/dump';
import { newBooking, newOperator, newTradesperson, signUp } from '../support/people';
import { chooseRueExemple, go, press, takeOverClock } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';
import { customerInParis, resultsOn } from './search-scene';

test('a crashed screen offers a way back, and operators see the app’s errors without personal data', async ({
  server,
  openApp,
}) => {
  const operator = await newOperator(server);
  const booking = await newBooking(operator, await newTradesperson(server));
  const page = await openApp(operator, '/bookings');
  const brokenAnswer = `**/bookings/${booking.id}`;
  await page.route(brokenAnswer, (route) => route.fulfill({ json: { ...booking, acceptedProposals: null } }));
  await page.route('**/monitoring/*', (route) => route.abort());
  await press(page, /Fix a leak/);
  await expect(shown(page, 'This screen stopped working')).toBeVisible();
  await expectAccessible(page);
  await expect(page.getByRole('alert')).toHaveCount(1);

  await page.unroute(brokenAnswer);
  await press(page, 'Back to the start');
  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await press(page, /Fix a leak/);
  await expect(shown(page, booking.description)).toBeVisible();

  // The report that could not be sent outlives a restart.
  await page.unrouteAll();
  await page.goto(`${server.url}/app/account`);
  await expect(page.getByRole('tab', { name: 'Account', selected: true })).toBeVisible();
  const reports = async () => (await operator.get('/operator/client-errors')).items;
  await expect.poll(reports).toHaveLength(1);
  await page.evaluate(() =>
    dispatchEvent(new ErrorEvent('error', { error: new RangeError('Ysolde is out') })),
  );
  await expect.poll(reports).toHaveLength(2);
  expect(await findInDatabase(server.db, ['Ysolde'])).toEqual([]);

  await page.waitForFunction(() => localStorage.getItem('unsentErrors') === '[]');
  await go(page, '/operator/errors');
  await expect(page.getByRole('button', { name: /Error/ })).toHaveText([
    /^Uncaught errorOnceRangeError\/account · Browser 1\.0\.0/,
    /^Crashed screenOnceTypeError.*\/booking\/\[id\] · Browser/,
  ]);
  await press(page, /TypeError/);
  await expect(page.getByRole('dialog')).toContainText(/at \w+ \([\w-]+\.js:\d+:\d+\)/);
  await expectAccessible(page);
});

test('operators see what was searched for in vain, what became of requests, and where a set-up stopped', async ({
  server,
  openApp,
}) => {
  const operator = await newOperator(server, await customerInParis(server));
  const plumber = await newTradesperson(server);
  const declined = await newBooking(operator, plumber);
  await plumber.patch(`/bookings/${declined.id}/status`, { status: 'declined' });
  await newBooking(operator, plumber, { status: 'confirmed' });
  await signUp(server, 'tradesperson', 'Canal Repairs');
  const page = await openApp(operator);

  await test.step('a search counts once its typing has settled, and shows in the charts', async () => {
    await expect(resultsOn(page)).toHaveCount(1);
    await page.clock.pauseAt((await takeOverClock(page)) + 60_000);
    for (const text of ['xy', 'xyz', 'xyzzy']) {
      const answered = page.waitForResponse((reply) => new URL(reply.url()).searchParams.get('q') === text);
      await page.getByRole('textbox').fill(text);
      await page.clock.runFor(500);
      await (await answered).finished();
      await page.clock.runFor(500);
    }
    await page.clock.resume();
    await expect
      .poll(async () => (await operator.get('/operator/daily-figures')).days.at(-1))
      .toMatchObject({ appOpenings: 1, searches: 2 });

    await go(page, '/operator/charts');
    const chart = (name: string) => page.getByRole('group', { name, exact: true });
    await expect(chart('Searches with no result')).toContainText('1Out of 2');
    await expect(chart('Share confirmed')).toContainText('50%');
    await press(chart('Requests'), 'Show each day');
    await expect(chart('Requests').getByRole('listitem').first()).toHaveText('Thu 7 Jan2');
  });

  await test.step('each trade that a guest missed counts once', async () => {
    const guest = await openApp(null);
    await press(guest, 'Look around first');
    await press(guest, 'Choose a location');
    await chooseRueExemple(guest);
    await expect(resultsOn(guest)).toHaveCount(1);

    await takeOverClock(guest);
    for (const text of ['crumbling mortar', 'xyzzy', 'crumbling mortar and bricks', 'locked out']) {
      await guest.getByRole('textbox').fill('');
      await expect(resultsOn(guest)).toHaveCount(1);
      await guest.getByRole('textbox').fill(text);
      await expect(shown(guest, 'No tradespeople found')).toBeVisible();
      await guest.clock.fastForward(2000);
    }
    await expect
      .poll(async () => (await operator.get('/operator/unmet-searches')).items[0]?.trades)
      .toHaveLength(2);

    await go(page, '/operator');
    await press(page, /^Searches that found nobody/);
    await expect(page.getByRole('group', { name: 'Paris' })).toContainText('2 searchesLocksmith1Mason1');
  });

  await test.step('accounts show their steps', async () => {
    await press(page, 'Back');
    await press(page, /^Accounts/);
    await expect(page.getByRole('group', { name: 'Canal Repairs' })).toContainText('0 of 3 steps done');
    await expect(page.getByRole('group', { name: 'Marais Plumbing' })).toContainText('Set-up finished');
  });
});
