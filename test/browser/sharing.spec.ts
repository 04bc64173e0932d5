import { newTradesperson } from '../support/people';
import { pick, press } from './controls';
import { crowdedScene } from './crowded-scene';
import { expect, expectAccessible, shown, test } from './fixtures';

test('a tradesperson ends the checklist by sending their link, lets search engines in and prints cards', async ({
  server,
  openApp,
}) => {
  const pro = await newTradesperson(server);
  const { pageUrl } = await pro.get('/me/profile');
  const page = await openApp(pro, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await page.evaluate(() => Object.assign(navigator, { share: undefined }));
  await press(page, /^Send your link to your regulars/);
  await press(page, 'Share my link');
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(`book me online: ${pageUrl}`);

  await page.getByRole('switch', { name: 'Show in search engines' }).click();
  await expect.poll(() => pro.get('/me/profile')).toMatchObject({ indexable: true, linkShared: true });

  const [cards] = await Promise.all([page.context().waitForEvent('page'), press(page, 'Print cards')]);
  await cards.waitForURL(/cards/);
  await cards.evaluate(() => void (window.print = () => void (document.title = 'Printing')));
  await press(cards, 'Print');
  await expect(cards).toHaveTitle('Printing');
  await cards.emulateMedia({ media: 'print' });
  await expect(cards.getByRole('article').filter({ hasText: pageUrl })).toHaveCount(8);
  await cards.close();

  await press(page, 'Back');
  await expect(shown(page, 'Customers can find and book you')).toBeVisible();
  await expect(shown(page, 'steps done')).toBeHidden();
  await pick(page, 'tab', 'Business');
  for (const summary of ['1 service · Plumber', 'Mon–Fri · 09:00–17:00', 'None yet'])
    await expect(shown(page, summary)).toBeVisible();
});

test('Share on a profile hands its public page to the browser’s share sheet', async ({ server, openApp }) => {
  const { pageUrl } = await (await newTradesperson(server)).get('/me/profile');
  const page = await openApp(null, new URL(pageUrl).pathname);
  const shared = [];
  await page.exposeFunction('shareSheet', (link) => void shared.push(link));
  await page.evaluate(() => void (navigator.share = window['shareSheet']));
  await press(page, 'Share');
  await expect.poll(() => shared).toEqual([{ url: pageUrl }]);
});

test('a crowded public page keeps to its policy, fits 320 points and is accessible in both themes', async ({
  server,
  page,
}) => {
  const { people } = await crowdedScene(server);
  const complaints = [];
  page.on('console', (message) => complaints.push(message.text()));
  await page.setViewportSize({ width: 320, height: 3000 });
  const prefetched = page.waitForResponse(/\/app\/.*\.js$/);
  await page.goto((await people.tradesperson.get('/me/profile')).pageUrl);
  await prefetched;
  expect(complaints).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(15, 21, 20)');
  await expectAccessible(page, 'color-contrast');
});
