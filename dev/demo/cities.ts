import type { Faker } from '@faker-js/faker';
import { faker as british } from '@faker-js/faker/locale/en_GB';
import { faker as american } from '@faker-js/faker/locale/en_US';
import { faker as french } from '@faker-js/faker/locale/fr';
import type { Position } from '@tradesman/contract/rules/distance';

export interface City {
  name: string;
  centre: Position;
  timezone: string;
  currency: string;
  /** One of the demo's made-up streets. */
  street: string;
  /** From the range that the country keeps for fiction. */
  phone: string;
  faker: Faker;
}

export const PARIS: City = {
  name: 'Paris',
  centre: { lat: 48.8566, lon: 2.3522 },
  timezone: 'Europe/Paris',
  currency: 'EUR',
  street: 'Rue Exemple',
  phone: '+33639981234',
  faker: french,
};

export const CITIES: City[] = [
  PARIS,
  {
    name: 'London',
    centre: { lat: 51.5074, lon: -0.1278 },
    timezone: 'Europe/London',
    currency: 'GBP',
    street: 'Example Road',
    phone: '+442079460123',
    faker: british,
  },
  {
    name: 'New York',
    centre: { lat: 40.7128, lon: -74.006 },
    timezone: 'America/New_York',
    currency: 'USD',
    street: 'Example Avenue',
    phone: '+12025550143',
    faker: american,
  },
];

export function somewhereNear({ faker }: City, { lat, lon }: Position, withinKm: number): Position {
  const [nearLat, nearLon] = faker.location.nearbyGPSCoordinate({
    origin: [lat, lon],
    radius: withinKm,
    isMetric: true,
  });
  return { lat: nearLat, lon: nearLon };
}
