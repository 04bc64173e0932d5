import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';

test('a phone that is lent again keeps nothing of the test before', async ({ server, borrowPhone }) => {
  async function onAPhone<Result>(stored: Record<string, string>, use: (page: Page) => Promise<Result>) {
    const { context, giveBack } = await borrowPhone(stored);
    const page = await context.newPage();
    await page.goto(`${server.url}/health`);
    return use(page).finally(giveBack);
  }
  const stateOf = (page: Page) =>
    page.evaluate(async () => ({
      stored: Object.keys(localStorage),
      caches: await caches.keys(),
      location: (await navigator.permissions.query({ name: 'geolocation' })).state,
      isOnline: navigator.onLine,
      hasRealTime: Date.now() > 0,
    }));

  const changes: ((page: Page) => Promise<unknown>)[] = [
    (page) => page.evaluate(() => caches.open('photos')),
    (page) => page.context().grantPermissions(['geolocation']),
    (page) => page.context().setOffline(true),
    (page) => page.clock.setFixedTime(0),
  ];
  const asNew = await onAPhone({}, stateOf);
  expect(asNew).toMatchObject({ stored: [], caches: [], isOnline: true, hasRealTime: true });
  for (const change of changes) {
    await onAPhone({ token: 'of the test before' }, change);
    expect(await onAPhone({}, stateOf)).toEqual(asNew);
  }
});
