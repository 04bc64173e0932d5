import type { Tables, Trx } from '@tradesman/server/db/schema';
import type { Insertable } from 'kysely';

// Each after the tables that it refers to.
const TABLES = [
  'users',
  'emailAddresses',
  'profiles',
  'services',
  'availability',
  'busyTimes',
  'businesses',
  'clients',
  'jobs',
  'bookings',
  'jobEvents',
  'reviews',
  'savedAddresses',
  'photos',
  'qualifications',
] as const;

// A statement takes at most 65,535 values.
const ROWS_PER_INSERT = 1000;

export type DemoRows = { [Table in (typeof TABLES)[number]]: Insertable<Tables[Table]>[] };

export function noRows(): DemoRows {
  return {
    users: [],
    emailAddresses: [],
    profiles: [],
    services: [],
    availability: [],
    busyTimes: [],
    businesses: [],
    clients: [],
    jobs: [],
    bookings: [],
    jobEvents: [],
    reviews: [],
    savedAddresses: [],
    photos: [],
    qualifications: [],
  };
}

export async function insertRows(trx: Trx, rows: DemoRows): Promise<void> {
  for (const table of TABLES) {
    for (let from = 0; from < rows[table].length; from += ROWS_PER_INSERT) {
      await trx
        .insertInto(table)
        .values(rows[table].slice(from, from + ROWS_PER_INSERT))
        .execute();
    }
  }
}
