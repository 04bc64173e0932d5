import { join } from 'node:path';
import { chromium, type BrowserContext, type Page } from '@playwright/test';
import { DAY } from '@tradesman/contract/rules/durations';
import { migrate } from '@tradesman/server/db/migrate';
import { thriftyChromium } from '../support/chromium';
import { DESCRIPTION, PARIS, PASSWORD } from '../support/people';
import { loadTestPlaces } from '../support/places';
import { prepareSite, runProductionServer, type Site } from '../support/production-server';
import {
  addPhoto,
  button,
  chooseRueExemple,
  expectStatus,
  field,
  pick,
  press,
  timesOffered,
} from './controls';
import { expect, shown, test } from './fixtures';

let site: Site;
let server: ReturnType<typeof runProductionServer>;
const phones: BrowserContext[] = [];
const faults: string[] = [];

test.beforeAll(async () => {
  site = await prepareSite();
  // Spares the server loading the world's towns.
  await migrate(site.settings.DATABASE_URL);
  await loadTestPlaces(site.settings.DATABASE_URL);
  server = runProductionServer(site.settings);
  await server.ready();
});

async function switchOffPhones() {
  await Promise.all(phones.splice(0).map((phone) => phone.close()));
  expect(faults).toEqual([]);
}

test.afterEach(switchOffPhones);

test.afterAll(async () => {
  await server.stop();
  await site.remove();
});

/** A browser that keeps its storage on disk. An uncaught error or a breach of the content security policy is a fault. */
async function switchOnPhoneOf(owner: string) {
  const phone = await chromium.launchPersistentContext(join(site.folder, owner), {
    ...thriftyChromium,
    args: [...thriftyChromium.args, site.chromiumArgument],
    serviceWorkers: 'allow',
  });
  phones.push(phone);
  phone.on('weberror', (failure) => faults.push(failure.error().message));
  await phone.exposeFunction('noteFault', (fault: string) => faults.push(fault));
  await phone.addInitScript(
    `addEventListener('securitypolicyviolation', (event) => noteFault(event.violatedDirective + ' ' + event.blockedURI))`,
  );
  return phone.pages()[0]!;
}

async function signUp(page: Page, role: string, name: string) {
  await page.goto(site.url);
  await press(page, 'Create an account');
  await pick(page, 'radio', new RegExp(`^${role}`));
  await field(page, 'Name').fill(name);
  await field(page, 'E-mail').fill(`${role}@example.com`);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign up');
}

async function followChecklist(page: Page) {
  await press(page, /^Create your profile/);
  await pick(page, 'checkbox', 'Plumber');
  await press(page, /^Base address/);
  await chooseRueExemple(page);
  await pick(page, 'radio', /^Business premises/);
  await press(page, 'Save');
  await press(page, 'Add a service');
  await field(page, 'Service name').fill('Fix a leak');
  await press(page, 'Save');
  await press(page, 'Set your hours');
  await press(page, 'Save');
  await pick(page, 'radio', /^By bike/);
  await Promise.all([
    page.waitForResponse((reply) => reply.request().method() === 'PUT' && reply.ok()),
    press(page, 'Save'),
  ]);
}

async function signUpAndBook() {
  const [van, home] = await Promise.all([switchOnPhoneOf('tradesperson'), switchOnPhoneOf('customer')]);
  await Promise.all([
    signUp(van, 'Tradesperson', 'Marais Plumbing').then(() => followChecklist(van)),
    signUp(home, 'Customer', 'Camille Durand'),
  ]);
  await van.goto(site.url);

  await press(home, 'Choose a location');
  await chooseRueExemple(home);
  await press(home, /^Marais Plumbing/);
  await press(home, 'Book');
  // The clock is the real one, so the job is too far off for the hour of the run to matter.
  await press(home, 'Next month');
  await press(home, /free slots/i);
  await timesOffered(home).first().click();
  await field(home, 'Describe the job').fill(DESCRIPTION);
  await press(home, 'Request booking');
  await expectStatus(home, 'Requested');

  await press(van, /^Confirm, /);
  await expectStatus(home, 'Confirmed');
  await press(van, /^Start/);
  await press(van, 'Start now');
  await expectStatus(home, 'In progress');
  await button(van, /^Complete/).press('Enter');
  await press(van, 'Mark as completed');
  await expectStatus(home, 'Completed');

  await press(home, 'Book again');
  await press(home, 'Next month');
  await press(home, /free slots/i);
  await timesOffered(home).last().click();
  await field(home, 'Describe the job').fill('Now the bathroom tap drips.');
  await press(home, 'Request booking');
  // It is stored as the booking on screen, among those that the form checked, and in a list never yet opened.
  await expect
    .poll(() => home.evaluate(() => JSON.stringify(localStorage).match(/bathroom tap/g) ?? []))
    .toHaveLength(3);
}

async function bookFromSharedLink() {
  const page = await switchOnPhoneOf('neighbour');
  const read = async (path: string) => (await page.goto(site.url + path))!.json();
  const { items } = await read(`/tradespeople?lat=${PARIS.lat}&lon=${PARIS.lon}&radiusKm=10`);
  const { pageUrl } = await read(`/tradespeople/${items[0].id}`);

  await page.goto(pageUrl);
  // The first time may lapse while the test runs.
  const offered = page.getByRole('link', { name: /\d\d:\d\d$/ }).last();
  const time = (await offered.innerText()).trim().slice(-5);
  await offered.click();
  await press(page, /^Job address/);
  await chooseRueExemple(page);
  await press(page, 'Add a flat number or access notes');
  await field(page, 'Flat or floor').fill('3B');
  await field(page, 'Describe the job').fill(DESCRIPTION);
  await addPhoto(page);
  await press(page, 'Request booking');
  await field(page, 'Name').fill('Noor Haddad');
  await field(page, 'E-mail').fill('neighbour@example.com');
  await field(page, 'Password').fill(PASSWORD);
  const saved = page.waitForResponse(
    (reply) => reply.url().endsWith('/me/addresses') && reply.request().method() === 'POST',
  );
  await press(page, 'Sign up');

  await expectStatus(page, 'Requested');
  for (const kept of [time, '12 Rue Exemple', DESCRIPTION]) await expect(shown(page, kept)).toBeVisible();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();

  await saved;
  await page.goto(`${site.url}/app/help`);
  await expect(button(page, /^Job address, 12 Rue Exemple, 75004 Paris/)).toBeVisible();
  await expect(button(page, /^Flat and access notes, 3B/)).toBeVisible();
}

async function restartOffline() {
  await server.stop();
  const page = await switchOnPhoneOf('customer');
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 7 * DAY);
  await page.goto(`${site.url}/app/bookings`);
  await expect(shown(page, 'Offline')).toBeVisible();

  await press(page, /^Fix a leak Requested/);
  await expect(shown(page, 'Now the bathroom tap drips.')).toBeVisible();
  await expect(button(page, 'Cancel booking')).toBeDisabled();
  await press(page, 'Back');
  await pick(page, 'tab', 'History');
  await press(page, 'Trade, All trades');
  await pick(page, 'radio', 'Plumber');
  await press(page, /^Fix a leak Completed/);
  await expect(shown(page, DESCRIPTION)).toBeVisible();
  await expect(button(page, 'Leave review')).toBeDisabled();
  await press(page, 'Back');

  await pick(page, 'tab', /^Inbox/);
  await expect(button(page, /finished the work/)).toBeVisible();
  await pick(page, 'tab', 'Search');
  await press(page, /^Marais Plumbing/);
  await expect(button(page, 'Book')).toBeDisabled();
}

test('the production build serves its first people over TLS, from an empty database', async () => {
  test.slow();
  await test.step('two people sign up, and a job is booked and followed to completion', signUpAndBook);
  await switchOffPhones();
  await test.step('a shared link leads to a booking, with nothing typed twice', bookFromSharedLink);
  await switchOffPhones();
  await test.step('restarted a week later with no network, the app shows its lists', restartOffline);
});
