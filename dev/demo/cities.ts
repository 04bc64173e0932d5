import type { Faker } from '@faker-js/faker';
import { faker as british } from '@faker-js/faker/locale/en_GB';
import { faker as american } from '@faker-js/faker/locale/en_US';
import { faker as french } from '@faker-js/faker/locale/fr';
import type { WaysToPay } from '@tradesman/contract/api/business';
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Position } from '@tradesman/contract/rules/distance';
import type { Language } from '@tradesman/contract/text/language';

export interface City {
  name: string;
  centre: Position;
  timezone: string;
  currency: string;
  language: Language;
  /** One of the demo's made-up streets. */
  street: string;
  /** From the range that the country keeps for fiction. */
  phone: string;
  /** No bank has these numbers. */
  waysToPay: WaysToPay;
  faker: Faker;
}

export const PARIS: City = {
  name: 'Paris',
  centre: { lat: 48.8566, lon: 2.3522 },
  timezone: 'Europe/Paris',
  currency: 'EUR',
  language: 'fr',
  street: 'Rue Exemple',
  phone: '+33639981234',
  waysToPay: {
    iban: 'FR7600000000000000000000097',
    paymentNote: 'This account is made up.',
    paymentUrl: null,
  },
  faker: french,
};

export const CITIES: City[] = [
  PARIS,
  {
    name: 'London',
    centre: { lat: 51.5074, lon: -0.1278 },
    timezone: 'Europe/London',
    currency: 'GBP',
    language: 'en',
    street: 'Example Road',
    phone: '+442079460123',
    waysToPay: { iban: null, paymentNote: 'Made-up sort code 00-00-00, account 00000000', paymentUrl: null },
    faker: british,
  },
  {
    name: 'New York',
    centre: { lat: 40.7128, lon: -74.006 },
    timezone: 'America/New_York',
    currency: 'USD',
    language: 'en',
    street: 'Example Avenue',
    phone: '+12025550143',
    waysToPay: {
      iban: null,
      paymentNote: 'Made-up routing number 000000000, account 0000',
      paymentUrl: null,
    },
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
