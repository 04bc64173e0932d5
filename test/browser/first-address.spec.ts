import { DESCRIPTION, MONDAY_TEN, newTradesperson, PASSWORD } from '../support/people';
import { button, chooseRueExemple, expectStatus, field, press } from './controls';
import { expect, test } from './fixtures';

test('a guest who signs up to book never types that address again', async ({ server, openApp }) => {
  const { id, serviceId } = await newTradesperson(server);
  const page = await openApp(null, `/book/${id}?serviceId=${serviceId}&start=${MONDAY_TEN}`);
  await press(page, /^Job address/);
  await chooseRueExemple(page);
  await press(page, 'Add a flat number or access notes');
  await field(page, 'Flat or floor').fill('3B');
  await field(page, 'Describe the job').fill(DESCRIPTION);
  await press(page, 'Request booking');
  await field(page, 'E-mail').fill('tess@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await Promise.all([
    page.waitForResponse(
      (reply) => reply.url().endsWith('/me/addresses') && reply.request().method() === 'POST',
    ),
    press(page, 'Sign up'),
  ]);
  await expectStatus(page, 'Requested');

  await page.goto(`${server.url}/app/help`);
  await expect(button(page, /^Job address, 12 Rue Exemple, 75004 Paris/)).toBeVisible();
  await expect(button(page, /^Flat and access notes, 3B/)).toBeVisible();
});
