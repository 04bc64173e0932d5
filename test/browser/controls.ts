import { expect, type Locator, type Page } from '@playwright/test';
import { PASSWORD } from '../support/people';
import { documentPhoto } from '../support/qualifications';

type Within = Page | Locator;
type Name = string | RegExp;

export const button = (within: Within, name: Name) => within.getByRole('button', { name, exact: true });

/** Where a sheet repeats a button of the screen behind it, this is the sheet's. */
export const press = (within: Within, name: Name) => button(within, name).last().click();

export const pick = (within: Within, role: 'radio' | 'checkbox' | 'tab' | 'switch', name: Name) =>
  within.getByRole(role, { name, exact: true }).click();

/** Opens another screen of the running app, as the browser's own Back does, which saves loading it again. */
export function go(page: Page, path: string) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${path}`);
}

const BETWEEN_TAPS_MS = 650;

/** On the same spot, as a thumb does that thinks it has missed. */
export async function tapTwice(control: Locator) {
  const page = control.page();
  await control.click({ trial: true });
  // However busy the machine, a timer that is longer than the pause ends after the second tap.
  const timers = await page.evaluateHandle((pause) => {
    const real = window.setTimeout;
    const { promise: tapped, resolve } = Promise.withResolvers();
    window.setTimeout = (action, ms, ...rest) =>
      real(ms > pause ? () => tapped.then(() => action(...rest)) : action, ms, ...rest);
    return { release: () => resolve((window.setTimeout = real)) };
  }, BETWEEN_TAPS_MS);
  await control.click();
  await page.waitForTimeout(BETWEEN_TAPS_MS);
  await page.mouse.down();
  await page.mouse.up();
  await timers.evaluate(({ release }) => release());
}

/** Hands the page's time to `page.clock` as it stands, and gives that time. Do not load the page again afterwards. */
export async function takeOverClock(page: Page) {
  const time = await page.evaluate(() => Date.now());
  await page.clock.install({ time });
  return time;
}

export const field = (within: Within, label: string) => within.getByLabel(label, { exact: true });

export async function signIn(page: Page, { email }: { email: string }, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

/** Presses a button that leads to another app, and gives its address without opening it. */
export async function handedOver(page: Page, name: string) {
  await expect(button(page, name)).not.toHaveAttribute('aria-busy', 'true');
  const opened = await page.evaluateHandle(() => {
    const urls: string[] = [];
    window.open = (url) => (urls.push(String(url)), null);
    return urls;
  });
  await press(page, name);
  await expect.poll(() => opened.jsonValue()).toHaveLength(1);
  return (await opened.jsonValue())[0]!;
}

/** In the open address sheet. */
export async function chooseRueExemple(page: Page) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill('12 rue exemple');
  await button(sheet, /^12 Rue Exemple/)
    .first()
    .click();
}

export async function addPhoto(page: Page) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, /^Add.* photo/)]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await documentPhoto() });
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
}

export async function chooseFile(page: Page, name: string, content: Buffer | string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function addCalendarFile(page: Page, buffer: Buffer) {
  await press(page, 'Add a calendar');
  await pick(page, 'radio', 'File');
  await chooseFile(page, 'school.ics', buffer);
  await expect(button(page, /^school.ics/)).toBeVisible();
  await press(page, 'Block its times');
}

export function timesOffered(page: Page) {
  return page.getByRole('radiogroup', { name: 'Time' }).getByRole('radio');
}

/** On Booking Detail, where screen readers hear it change. */
export function expectStatus(page: Page, status: string) {
  return expect(page.getByRole('status').getByText(status, { exact: true })).toBeVisible();
}

/** Gives a way to read how many taps there have been since. Typing counts for none. */
export async function countTaps(page: Page) {
  const taps = await page.locator('html').evaluateHandle((html) => {
    const counter = { count: 0 };
    html.addEventListener('pointerdown', () => counter.count++, { capture: true });
    return counter;
  });
  return () => taps.evaluate(({ count }) => count);
}
