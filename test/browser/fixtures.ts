import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { test as base, expect, type BrowserContextOptions, type Page, type WebError } from '@playwright/test';
import { mapStyle } from '@tradesman/dev/stand-ins/map-style';
import type { Settings } from '@tradesman/server/context';
import { serveWebApp } from '@tradesman/server/http/web-app';
import { BUILT_APP } from '../support/built-app';
import type { Person } from '../support/people';
import { moveClockBy, PHONE_TIME } from '../support/phone-clock';
import { startSharedServer, type SharedServer } from '../support/shared-server';
import type { TestServer } from '../support/test-server';
import { lendPhones, type Loan, type Phones } from './phones';

export { expect };

interface Fixtures {
  /** Only the settings that a running server reads afresh. */
  serverSettings: Partial<Pick<Settings, 'termsUrl' | 'privacyUrl' | 'contactEmail'>>;
  /** The real server with the built app. Each test finds it at `THURSDAY_NOON`, with no accounts and no mail. */
  server: TestServer;
  /** Opens the app on a phone of its own, signed in as `person` unless that is null. A null path loads nothing yet. */
  openApp: (person: Person | null, path?: string | null, device?: BrowserContextOptions) => Promise<Page>;
}

interface WorkerFixtures {
  sharedServer: SharedServer;
  borrowPhone: Phones;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  serverSettings: [{}, { option: true }],

  sharedServer: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startSharedServer({
        prepare({ http, context }) {
          serveWebApp(http, BUILT_APP);
          http.register(mapStyle, { db: context.db, coasts: 'rough' });
        },
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  borrowPhone: [
    ({ browser, sharedServer }, provide) => provide(lendPhones(browser, sharedServer.url)),
    { scope: 'worker' },
  ],

  async server({ sharedServer, serverSettings }, provide) {
    Object.assign(sharedServer.settings, serverSettings);
    await provide(sharedServer);
    await sharedServer.reset();
    sharedServer.checkLog();
  },

  async openApp({ borrowPhone, server }, provide) {
    const loans: Loan[] = [];
    const uncaught: Error[] = [];
    const noteUncaught = (failure: WebError) => uncaught.push(failure.error());
    await provide(async (person, path = '/', { viewport, permissions, geolocation, ...device } = {}) => {
      const stored = person && {
        token: person.token,
        'account.user': JSON.stringify(await person.get('/me')),
      };
      const loan = await borrowPhone(stored ?? {}, device);
      loans.push(loan);
      const page = await loan.context.on('weberror', noteUncaught).newPage();
      if (permissions) await loan.context.grantPermissions(permissions);
      if (geolocation) await loan.context.setGeolocation(geolocation);
      if (viewport) await page.setViewportSize(viewport);
      await page.addInitScript(moveClockBy, PHONE_TIME - Date.now());
      if (path !== null) await page.goto(`${server.url}/app${path}`);
      return page;
    });
    for (const { context, giveBack } of loans) {
      await giveBack();
      context.off('weberror', noteUncaught);
    }
    expect(uncaught).toEqual([]);
  },
});

/** Text on the screen in front. The screens behind it stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
declare const axe: typeof import('axe-core');

export async function expectAccessible(page: Page, onlyRule?: string) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(AXE);
  const faults = await page.evaluate(
    async (runOnly) => {
      // Describing every element that passes takes longer than checking it.
      const { violations } = await axe.run({ runOnly, resultTypes: ['violations'], selectors: false });
      return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    },
    onlyRule ? [onlyRule] : WCAG_AA,
  );
  expect(faults).toEqual([]);
}
