import type { Locator, Page } from '@playwright/test';
import { newParties, PARIS } from '../support/people';
import { picture } from '../support/photos';
import { button, expectStatus, field, press, timesOffered } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

async function choose(page: Page, opener: string, files: Record<string, Buffer>) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, opener)]);
  await chooser.setFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: '' })));
}

function expectPixels(image: Locator, size: number[]) {
  return expect.poll(() => image.evaluate((img: any) => [img.naturalWidth, img.naturalHeight])).toEqual(size);
}

test('a job’s photos are compressed, survive a failed upload, and open upright and full screen', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  await customer.post('/me/addresses', { line: '12 Rue Exemple', city: 'Paris', ...PARIS });
  const page = await openApp(customer, `/book/${plumber.id}`);
  await timesOffered(page).first().click();
  await field(page, 'Describe the job').fill('The pipe under the sink drips.');

  await choose(page, 'Add photo', { 'IMG_1.HEIC': Buffer.from('not for this browser') });
  await expect(shown(page, 'This browser cannot read HEIC photos.')).toBeVisible();

  const onItsSide = await picture(4096, 1024).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const png = await picture().png().toBuffer();
  await page.route('**/photos', (upload) => upload.abort(), { times: 3 });
  await choose(page, 'Add photo', {
    'over-5-mb.jpg': Buffer.concat([onItsSide], 6e6),
    'a.png': png,
    'b.png': png,
    'c.png': png,
  });
  await expect(shown(page, 'A photo was not sent')).toBeVisible();
  await press(page, 'Remove photo 2');
  await expect(button(page, 'Request booking')).toBeDisabled();
  await expectAccessible(page);
  await press(page, 'Retry sending this photo');
  await expect(shown(page, 'There was no room for 1 photo')).toBeVisible();
  await press(page, 'Request booking');
  await expectStatus(page, 'Requested');

  await press(page, 'Photo 1 of 2');
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  await expectPixels(viewer.getByRole('img', { name: 'Photo 1 of 2' }), [400, 300]);
  await press(viewer, 'Next photo');
  await expect(viewer.getByText('Photo 2 of 2')).toBeVisible();
  await expectPixels(viewer.getByRole('img', { name: 'Photo 2 of 2' }), [512, 2048]);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Photo 1 of 2')).toBeFocused();
});

test('a tradesperson’s profile photo and past work show to customers', async ({ server, openApp }) => {
  const [customer, plumber] = await newParties(server);
  const [small, large] = await Promise.all([
    picture(200, 200).jpeg().toBuffer(),
    picture(800, 600).jpeg().toBuffer(),
  ]);
  const page = await openApp(plumber, '/pro/profile');
  await choose(page, 'Add a profile photo', { 'me.jpg': small });
  await expect(button(page, 'Change photo')).toBeVisible();

  await page.getByRole('tab', { name: 'Past work' }).click();
  await choose(page, 'Add photo', { 'before.jpg': small, 'after.jpg': large });
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  await press(page, 'Remove photo 1');
  await press(page, 'Remove photo');
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();

  const profile = await openApp(customer, `/tradesperson/${plumber.id}`);
  await expectPixels(button(profile, 'Photo 1 of 1').locator('img'), [320, 320]);
  await expectPixels(profile.getByRole('main').locator('img').first(), [200, 200]);
});
