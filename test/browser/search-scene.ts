import type { Locator, Page } from '@playwright/test';
import { newCustomer, newTradesperson, PARIS } from '../support/people';
import type { TestServer } from '../support/test-server';

export async function customerInParis(server: TestServer) {
  const customer = await newCustomer(server);
  await customer.post('/me/addresses', {
    label: 'Home',
    line: '12 Rue Exemple',
    city: 'Paris',
    postcode: '75004',
    ...PARIS,
  });
  return customer;
}

export function tradespersonNorthOfParis(
  server: TestServer,
  km: number,
  { profile, ...rest }: Record<string, any> = {},
) {
  return newTradesperson(server, { ...rest, profile: { baseLat: PARIS.lat + km / 111.195, ...profile } });
}

/** The part of each result's card that opens the profile. */
export function resultsOn(page: Page | Locator) {
  return page.getByRole('button', { name: /, \d+\.\d km$/ });
}
