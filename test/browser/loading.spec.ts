import { entryKilobytes, MAX_ENTRY_KILOBYTES } from '../support/built-app';
import { newTradesperson } from '../support/people';
import { expect, shown, test } from './fixtures';
import { customerInParis, resultsOn } from './search-scene';

const SCRIPTS_BUT_THE_ENTRY = /\/(later-screens|gl-map)-\w+\.js$/;

test('the first screen needs only the entry, which keeps to its size', async ({ server, openApp }) => {
  expect(entryKilobytes()).toBeLessThanOrEqual(MAX_ENTRY_KILOBYTES);

  await newTradesperson(server);
  const page = await openApp(await customerInParis(server));
  await page.route(SCRIPTS_BUT_THE_ENTRY, (request) => request.abort());
  await page.reload();
  await resultsOn(page).click();
  await expect(shown(page, 'This could not be loaded')).toBeVisible();

  await page.unroute(SCRIPTS_BUT_THE_ENTRY);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(shown(page, 'Fix a leak')).toBeVisible();
});

test('after one visit, a screen that was never opened loads offline', async ({ openApp }) => {
  const page = await openApp(null, '/', { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(shown(page, 'Forgot your password?')).toBeVisible();
});
