import type { Faker } from '@faker-js/faker';
import { faker as british } from '@faker-js/faker/locale/en_GB';
import { faker as american } from '@faker-js/faker/locale/en_US';
import { faker as french } from '@faker-js/faker/locale/fr';
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Position } from '@tradesman/contract/rules/distance';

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

const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export function somewhereNear({ faker }: City, { lat, lon }: Position, withinKm: number): Position {
  const degrees = faker.number.float({ min: 0.5, max: withinKm }) / KM_PER_DEGREE;
  const bearing = faker.number.float(2 * Math.PI);
  return {
    lat: lat + degrees * Math.cos(bearing),
    lon: lon + (degrees * Math.sin(bearing)) / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}
