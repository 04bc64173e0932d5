import type { Page, Route } from '@playwright/test';
import { entryKilobytes, MAX_ENTRY_KILOBYTES } from '../support/built-app';
import { button, press } from './controls';
import { expect, shown, test } from './fixtures';
import { customerInParis } from './search-scene';

const SCRIPTS_BUT_THE_ENTRY = /\/(later-screens|english|french|gl-map)-\w+\.js$/;

const cover = (page: Page) => page.locator('#first-paint');

async function loadWithout(page: Page, origin: string, scripts: RegExp) {
  await page.route(scripts, (request) => request.abort());
  await page.goto(`${origin}/app/`);
}

for (const [locale, colorScheme, width, signUp] of [
  ['en-GB', 'light', 390, 'Create an account'],
  ['fr-FR', 'dark', 320, 'Créer un compte'],
] as const) {
  test(`before any script arrives, the page shows the ${colorScheme} ${locale} Welcome to the pixel`, async ({
    openApp,
  }) => {
    const page = await openApp(null, '/', { locale, colorScheme, viewport: { width, height: 740 } });
    // The buttons are dimmed until they work. Were they to move, the picture above would stretch.
    const clip = { x: 0, y: 0, width, height: (await button(page, signUp).boundingBox())!.y };
    await expect(cover(page)).toHaveCount(0);
    const drawnByTheApp = await page.screenshot({ clip });

    await page.route(/\.js$/, (request) => request.abort());
    await page.reload();
    await expect(cover(page)).toBeVisible();
    expect((await page.screenshot({ clip })).equals(drawnByTheApp)).toBe(true);
  });
}

test('Welcome needs only the entry, which keeps to its size, and can go on the home screen', async ({
  server,
  openApp,
}) => {
  expect(entryKilobytes()).toBeLessThanOrEqual(MAX_ENTRY_KILOBYTES);

  const page = await openApp(null, null);
  await loadWithout(page, server.url, SCRIPTS_BUT_THE_ENTRY);
  await press(page, 'Sign in');
  await expect(shown(page, 'This could not be loaded')).toBeVisible();

  const devTools = await page.context().newCDPSession(page);
  const { url, errors, data } = await devTools.send('Page.getAppManifest');
  const manifest = JSON.parse(data!);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Tradesman Booking', start_url: '/app/', display: 'standalone' });
  const forApple = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const { src } of [...manifest.icons, { src: forApple }])
    expect((await fetch(new URL(src, url))).headers.get('content-type')).toBe('image/png');
});

test('someone who is signed in never sees Welcome, and can retry a failed download', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await customerInParis(server), null);
  await loadWithout(page, server.url, /\.js$/);
  await expect(cover(page).locator('> :visible')).toHaveClass(['splash']);

  // The splash stays over the entry's skeleton for as long as the screens are on their way.
  await page.unrouteAll();
  const held: Route[] = [];
  await page.route(SCRIPTS_BUT_THE_ENTRY, (request) => void held.push(request));
  await page.reload({ waitUntil: 'commit' });
  await expect(page.getByRole('progressbar')).toBeAttached();
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await expect(cover(page)).toBeVisible();

  await page.route(SCRIPTS_BUT_THE_ENTRY, (request) => request.abort());
  await Promise.all(held.map((request) => request.abort()));
  await expect(shown(page, 'This could not be loaded')).toBeVisible();
  await button(page, 'Retry').click({ trial: true });
  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(page.getByRole('tab', { name: 'Bookings' })).toBeVisible();
  await expect(shown(page, 'No tradespeople found')).toBeVisible();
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
