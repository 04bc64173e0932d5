import { randomUUID } from 'node:crypto';
import type { Position } from '@tradesman/contract/rules/distance';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Trade } from '@tradesman/contract/rules/trades';
import type { Db, Tables } from '@tradesman/server/db/schema';
import type { SelectQueryBuilder } from 'kysely';
import { CATALOGUE, type Offer } from './catalogue';
import { somewhereNear, type City } from './cities';
import type { DemoRows } from './demo-rows';

/** Where and when rows are being made up. */
export interface Scene {
  rows: DemoRows;
  city: City;
  now: Date;
}

export interface DemoTradesperson {
  id: string;
  trade: Trade;
  base: Position;
  services: (Offer & { id: string })[];
}

/** Those without one cannot sign in. */
interface SignIn {
  displayName: string;
  email: string;
  passwordHash: string;
}

const PROMISES = [
  'The price is agreed before work starts.',
  'A family firm, and no job is too small.',
  'Old buildings are what we know best.',
  'We put down dust sheets and take the rubbish away.',
];

/** Everyone else has an e-mail address, until they delete their account. */
export function madeUpPeople(db: Db): SelectQueryBuilder<Tables, 'users', { id: string }> {
  return db
    .selectFrom('users')
    .select('id')
    .where((is) => is.and({ email: null, deletionRequestedAt: null, suspensionReason: null }));
}

export function addCustomer(scene: Scene, signIn?: SignIn): string {
  const { person } = scene.city.faker;
  return addUser(scene, 'customer', `${person.firstName()} ${person.lastName()}`, signIn);
}

export function addTradesperson(
  scene: Scene,
  trade: Trade,
  withinKm: number,
  signIn?: SignIn,
): DemoTradesperson {
  const { rows, city } = scene;
  const { helpers, number, person } = city.faker;
  const { firm, skills, offers } = CATALOGUE[trade];
  const legalName = signIn?.displayName ?? `${person.lastName()} ${firm}`;
  const id = addUser(scene, 'tradesperson', legalName, signIn);
  const base = somewhereNear(city, city.centre, withinKm);

  rows.profiles.push({
    userId: id,
    bio: `${number.int({ min: 3, max: 30 })} years of work in and around ${city.name}. ${helpers.arrayElement(PROMISES)} This profile and its reviews are made up.`,
    trades: [trade],
    skills: helpers.arrayElements(skills, 3),
    baseLat: base.lat,
    baseLon: base.lon,
    baseLabel: city.name,
    serviceRadiusKm: helpers.arrayElement([15, 25, 40]),
    timezone: city.timezone,
    active: true,
  });

  const services = offers.map((offer) => ({
    ...offer,
    id: randomUUID(),
    priceFrom: offer.priceFrom + 5 * number.int(4),
  }));
  rows.services.push(
    ...services.map(({ description, ...service }) => ({
      ...service,
      tradespersonId: id,
      currency: city.currency,
    })),
  );

  const address = `${number.int({ min: 20, max: 90 })} ${city.street}\n${city.name}`;
  const legalNotes = 'This business is made up. Pay it nothing.';
  rows.businesses.push({
    userId: id,
    seller: { legalName, address, taxId: null, legalNotes },
    waysToPay: city.waysToPay,
  });

  // The stories count on the first choices for the one whom you sign in as.
  const oneOf = <const Choice>(...choices: [Choice, ...Choice[]]): Choice =>
    signIn ? choices[0] : helpers.arrayElement(choices);
  const opening = oneOf('08:00', '07:00', '09:00');
  const closing = oneOf('18:00', '17:00', '20:00');
  const rules = [1, 2, 3, 4, 5, ...oneOf<number[]>([], [], [6], [6, 0])].flatMap((weekday) => [
    { weekday, startTime: opening, endTime: '12:00' },
    { weekday, startTime: '13:00', endTime: closing },
  ]);
  rows.availability.push({
    tradespersonId: id,
    slotMinutes: oneOf(30, 60),
    rules: JSON.stringify(rules),
    blockedDates: [],
    travelKmh: 20,
  });
  return { id, trade, base, services };
}

function addUser(
  { rows, city, now }: Scene,
  role: Role,
  displayName: string,
  signIn: SignIn | undefined,
): string {
  const id = randomUUID();
  rows.users.push({ id, role, displayName, phone: city.phone, createdAt: shift(now, -800 * DAY), ...signIn });
  if (signIn) rows.emailAddresses.push({ userId: id, email: signIn.email, status: 'confirmed' });
  return id;
}
