import type { Page, Route } from '@playwright/test';
import { LAND_COLOR } from '@tradesman/dev/stand-ins/map-style';
import sharp from 'sharp';
import { newCustomer, newTradesperson } from '../support/people';
import { button, pick, press, takeOverClock } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';
import { customerInParis, resultsOn, tradespersonNorthOfParis } from './search-scene';

/** A tile's arrival is not enough, since the map hears of it only once its worker has read it. */
async function expectLandDrawn(page: Page) {
  await expect(async () => {
    const { x, y, height } = (await page.locator('canvas').boundingBox())!;
    const pixel = await page.screenshot({ clip: { x: x + 4, y: y + height / 2, width: 1, height: 1 } });
    const color = await sharp(pixel).removeAlpha().raw().toBuffer();
    expect(`#${color.toString('hex', 0, 3).toUpperCase()}`).toBe(LAND_COLOR);
  }).toPass({ timeout: 20_000 });
}

test('the list stands in for a map that fails, and one that loads clusters its pins and stays', async ({
  server,
  openApp,
}) => {
  await Promise.all(
    [-7, 3, 3, 4.5].map((km, index) =>
      tradespersonNorthOfParis(server, km, { displayName: `Plumber ${index}` }),
    ),
  );
  const page = await openApp(await customerInParis(server));
  await takeOverClock(page);

  async function expectFallback(failure: Promise<unknown>) {
    await pick(page, 'tab', 'Map');
    await failure;
    await expect(shown(page, 'The map couldn’t load, so here is the list.')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'List', selected: true })).toBeVisible();
    await expect(resultsOn(page)).toHaveCount(4);
  }

  await test.step('its code or its style is refused', async () => {
    for (const part of [/gl-map.*\.js/, /style\.json/]) {
      await page.route(part, (route) => route.abort(), { times: 1 });
      await expectFallback(page.waitForRequest(part));
    }
  });

  await test.step('there is no WebGL', async () => {
    const webGl = await page.evaluateHandle(() => {
      const { prototype } = HTMLCanvasElement;
      const real = Object.getOwnPropertyDescriptor(prototype, 'getContext')!;
      const { promise: refused, resolve } = Promise.withResolvers();
      prototype.getContext = () => (resolve(true), null);
      return { refused, restore: () => void Object.defineProperty(prototype, 'getContext', real) };
    });
    await expectFallback(webGl.evaluate(({ refused }) => refused));
    await webGl.evaluate(({ restore }) => restore());
  });

  await test.step('its server hangs', async () => {
    for (const part of [/style\.json/, /\/dev\/map\/(land|towns)\//]) {
      const asked = new Promise((resolve) => void page.route(part, resolve));
      await expectFallback(asked.then(() => page.clock.fastForward(15_000)));
      await page.unroute(part);
    }
  });

  await test.step('it loads, parts a cluster on a tap, and shows who is at a pin', async () => {
    // Only the map's worker asks for tiles, so this shows that it runs under the content security policy.
    const tile = page.waitForResponse(/\/dev\/map\/towns\//);
    await pick(page, 'tab', 'Map');
    expect((await tile).ok()).toBe(true);
    await expectLandDrawn(page);
    await expect(shown(page, 'GeoNames')).toBeVisible();

    await press(page, 'Show the tradesperson here');
    await expect(resultsOn(page)).toHaveText([/Plumber 0.*7\.0 km/]);
    await expectAccessible(page);
    await press(page, 'Close');

    await button(page, '3 tradespeople, look closer').tap();
    await button(page, 'Show the 2 tradespeople here').tap();
    await expect(resultsOn(page)).toHaveText([/3\.0 km/, /3\.0 km/]);
    await press(page, 'Close');
  });

  await test.step('it outlasts the time limit, and has the list beside it in a wide window', async () => {
    const map = page.getByRole('region', { name: 'Map of the results' });
    await page.clock.fastForward(15_000);
    await expect(map).toBeVisible();
    await page.setViewportSize({ width: 1280, height: 800 });
    await expect(resultsOn(page)).toHaveCount(4);
    await expect(map).toBeVisible();
  });
});

test('a profile stays on screen while its map’s stylesheet is on its way', async ({ server, openApp }) => {
  const plumber = await newTradesperson(server);
  // Tall enough to show the map, which loads only once it is in view.
  const page = await openApp(await newCustomer(server), null, { viewport: { width: 390, height: 2000 } });
  const heldBack = new Promise<Route>((resolve) => void page.route('**/*.css', resolve));
  await page.goto(`${server.url}/app/tradesperson/${plumber.id}`, { waitUntil: 'commit' });
  const stylesheet = await heldBack;
  await expect(page.getByRole('button', { name: 'Book', exact: true })).toBeVisible();
  await stylesheet.continue();
  await expect(page.locator('canvas')).toBeVisible();
});
