import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { go } from './controls';
import { isThorough } from '../support/effort';
import { crowdedScene, type CrowdedScene } from './crowded-scene';
import { expect, expectAccessible, shown, test } from './fixtures';

/** A route, text that shows that its data has arrived, and what to put for its `[id]`. */
type Visit = [route: string, text: string, id?: keyof CrowdedScene['ids']];

const VISITS: Record<string, Visit[]> = {
  visitor: [
    ['/welcome', 'A good tradesperson'],
    ['/sign-in', 'Forgot your password?'],
    ['/sign-up', 'I want to take bookings'],
    ['/delete-account', 'first sign in'],
    ['/confirm-email', 'To confirm your e-mail address'],
    ['/bookings', 'Your bookings will be here'],
    ['/account/profile', 'This page needs your account'],
    ['/p/[slug]', 'no longer available'],
    ['/+not-found', 'Page not found'],
  ],
  customer: [
    ['/', 'Next free'],
    ['/bookings', 'Proposal to answer'],
    ['/overdue', 'No past booking is still open'],
    ['/inbox', 'proposed a new'],
    ['/account', 'Marie-Charlotte'],
    ['/account/address', 'Choose an address'],
    ['/account/addresses', 'Boulevard'],
    ['/account/blocked', 'Cowboy & Co'],
    ['/account/email', 'No other user sees it'],
    ['/account/password', 'New password'],
    ['/account/profile', 'Phone number'],
    ['/profile-setup', 'Skip for now'],
    ['/tradesperson/[id]', 'sorry for the wait', 'tradesperson'],
    ['/book/[id]', 'January 2027', 'tradesperson'],
    ['/booking/[id]', '€1,380.50', 'confirmed'],
    ['/past-enquiries', 'No enquiry has ended'],
    ['/ask', 'Canal Repairs'],
    ['/help', 'Canal Repairs'],
    ['/job/[id]', 'Accept and book 3 days', 'quoted'],
    ['/invoice/[id]', 'How to pay', 'invoice'],
    ['/resend/[id]', 'Canal Repairs', 'declined'],
    ['/again/[id]', 'Completed', 'completed'],
    ['/problem/[id]', 'keeps tripping', 'troubled'],
    ['/review/[id]', 'How did it go?', 'completed'],
  ],
  tradesperson: [
    ['/', 'of travel'],
    ['/account/calendar', 'Create my link'],
    ['/booking/[id]', '€1,380.50', 'confirmed'],
    ['/messages/[id]', 'in the van', 'conversation'],
    ['/bookings', 'Free '],
    ['/pro/add-job', 'Marie-Charlotte'],
    ['/job/[id]', 'Revise', 'quoted'],
    ['/pro/quote/[id]', 'Subtotal', 'quoted'],
    ['/pro/offer/[id]', 'A free visit', 'quoted'],
    ['/pro/work/[id]', 'Due again in', 'completed'],
    ['/pro/invoice/[id]', 'cannot be changed', 'conversation'],
    ['/invoice/[id]', 'Part paid', 'invoice'],
    ['/pro/invoices', 'INV-1'],
    ['/pro/business-details', 'Issued invoices keep'],
    ['/pro/availability', 'Weekly hours'],
    ['/pro/busy', 'Dentist'],
    ['/business', 'Your booking link'],
    ['/pro/clients', 'Marie-Charlotte'],
    ['/pro/client/[id]', 'Completed', 'client'],
    ['/pro/import-clients', 'nobody is added twice'],
    ['/pro/link', 'Print cards'],
    ['/pro/calendars', 'Never be booked'],
    ['/pro/profile', 'About you'],
    ['/pro/qualifications', 'Gas certificate'],
  ],
  operator: [
    ['/operator', '1 waiting'],
    ['/operator/accounts', 'Took deposits'],
    ['/operator/charts', 'Share confirmed'],
    ['/operator/checks', 'liability insurance'],
    ['/operator/errors', 'undefined is not a function'],
    ['/operator/hidden', 'Buy my pills.'],
    ['/operator/log', 'Review hidden'],
    ['/operator/reports', 'I was on time.'],
    ['/operator/unanswered', 'Replace a consumer unit'],
    ['/operator/unmet', 'No such search so far'],
  ],
};

const NARROW = { width: 320, height: 2000 };

/** Screens clip what sticks out, so the page's own width would not tell. Rows that scroll sideways are meant to. */
function stickingOut(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (node: Element | null): boolean =>
      !!node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    return [...document.querySelectorAll('#root [dir], #root [role], input, textarea')]
      .filter((node) => {
        const { left, right } = node.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !scrollsSideways(node.parentElement);
      })
      .map((node) => node.ariaLabel ?? node.textContent);
  });
}

/** Short words, prices and times that are split over two lines. */
function brokenWords(page: Page) {
  return page.evaluate(() => {
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = new Range();
    const words = [];
    while (texts.nextNode()) {
      for (const { 0: word, index } of texts.currentNode.textContent!.matchAll(/\S+/g)) {
        if (!/^[\p{L}\d€,.:]{2,8}$/u.test(word)) continue;
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) words.push(word);
      }
    }
    return words;
  });
}

/** A browser enlarges text by zooming, which leaves the page less width. */
async function expectReadableWhenZoomed(page: Page) {
  await page.setViewportSize({ ...NARROW, width: 220 });
  await expect.poll(() => brokenWords(page)).toEqual([]);
  await page.setViewportSize(NARROW);
}

async function switchTheme(page: Page) {
  const screen = page.getByRole('main');
  const ground = await screen.evaluate((node) => getComputedStyle(node).backgroundColor);
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await expect(screen).not.toHaveCSS('background-color', ground);
}

test('every route file has a visit', () => {
  const routes = readdirSync(new URL('../../app/src/app', import.meta.url), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replaceAll('\\', '/').replaceAll(/\/\(.*?\)|(\/index)?\.tsx$/g, '') || '/');
  const visited = Object.values(VISITS).flatMap((visits) => visits.map(([route]) => route));
  expect(new Set(visited)).toEqual(new Set(routes));
});

for (const [role, visits] of Object.entries(VISITS)) {
  test(`the ${role}’s screens are accessible in each theme by turns, and fit 320 points`, async ({
    server,
    openApp,
  }) => {
    const scene = role === 'visitor' ? undefined : await crowdedScene(server);
    const page = await openApp(scene?.people[role] ?? null, '/', { viewport: NARROW });
    await expect(page.getByRole('heading').first()).toBeVisible();

    for (const [route, text, id] of visits) {
      await test.step(route, async () => {
        await go(page, id ? route.replace('[id]', scene!.ids[id]) : route);
        await expect(shown(page, text)).toBeVisible();
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        expect.soft(await stickingOut(page)).toEqual([]);
        await expectAccessible(page);
        await switchTheme(page);
        if (isThorough) await expectAccessible(page, 'color-contrast');
        if (role === 'customer') await expectReadableWhenZoomed(page);
      });
    }
  });
}
