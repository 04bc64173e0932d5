import { newTradesperson } from '../support/people';
import { button, expectStatus, field, pick, press, timesOffered } from './controls';
import { expect, shown, test } from './fixtures';
import { customerInParis, tradespersonNorthOfParis } from './search-scene';

test('a small, dark, French phone books in French, and is told in French', async ({ server, openApp }) => {
  const plumber = await tradespersonNorthOfParis(server, 8, { service: { priceFrom: 70.5 } });
  const page = await openApp(await customerInParis(server), '/bookings', {
    locale: 'fr-FR',
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
  });
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  for (const name of ['Recherche', 'Réservations', 'Notifications', 'Compte']) {
    const label = page.getByRole('tab', { name }).getByText(name);
    expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth), `${name} is cut`).toBe(0);
  }

  await pick(page, 'tab', 'Recherche');
  await press(page, /^Marais Plumbing, Plombier, Fix a leak · 1 h, dès 70,50\s€, Nouveau, 8,0 km$/);
  await expect(shown(page, '70,50 €')).toBeVisible();
  await press(page, 'Réserver');
  await press(page, /^lundi 11 janvier/i);
  await pick(page, 'radio', '14:00');
  const description = field(page, 'Décrivez l’intervention');
  await expect(description).toBeInViewport();
  await description.fill('Le siphon de l’évier fuit.');
  await press(page, 'Demander la réservation');
  await expectStatus(page, 'Demandée');

  const [request] = (await plumber.get('/bookings?tab=upcoming')).items;
  await plumber.patch(`/bookings/${request.id}/status`, { status: 'confirmed' });
  await expect(button(page.getByRole('alert'), /a confirmé votre réservation/)).toBeVisible();
  await expectStatus(page, 'Confirmée');
});

test('an American phone in New York shows Paris times, named as such, on its own clock face', async ({
  server,
  openApp,
}) => {
  const plumber = await newTradesperson(server);
  const page = await openApp(await customerInParis(server), `/book/${plumber.id}`, {
    locale: 'en-US',
    timezoneId: 'America/New_York',
  });
  await expect(page.getByRole('heading', { name: 'Thursday, January 7' })).toBeVisible();
  await expect(timesOffered(page)).toHaveText(['02:00 PM', '03:00 PM', '04:00 PM']);
  await expect(shown(page, 'Paris time')).toBeVisible();
  await expect(shown(page, 'SMTWTFS')).toBeVisible();
});
