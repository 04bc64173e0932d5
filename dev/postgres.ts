import { userInfo } from 'node:os';
import { withPatientDatabase } from '@tradesman/server/db/database';
import { sql } from 'kysely';
import { SetupProblem } from './setup-problem';

const DEV_DATABASE = 'tradesman_booking_dev';

/** `DATABASE_URL` if set, or else the first of the usual local sign-ins that PostgreSQL accepts. */
export async function findPostgres(configuredUrl: string | undefined): Promise<string> {
  if (configuredUrl) return configuredUrl;
  const user = encodeURIComponent(userInfo().username);
  const candidates = [
    `postgres://${user}@localhost/${DEV_DATABASE}`,
    `postgres://postgres:postgres@localhost/${DEV_DATABASE}`,
    `postgres://${user}@localhost/${DEV_DATABASE}?host=/var/run/postgresql`,
  ];
  for (const url of candidates) {
    try {
      await withPatientDatabase(withDatabaseName(url, 'postgres'), (db) => sql`select`.execute(db));
      return url;
    } catch {
      // Try the next one.
    }
  }
  throw new SetupProblem(
    'No PostgreSQL on localhost let us in. Start one, or set DATABASE_URL=postgres://user:password@host/database (see README.md).',
  );
}

export function withDatabaseName(url: string, name: string): string {
  const other = new URL(url);
  other.pathname = name;
  return other.href;
}

export function databaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

export async function createDatabase(url: string, template = 'template0'): Promise<void> {
  await withPatientDatabase(withDatabaseName(url, 'postgres'), (db) =>
    sql`create database ${sql.id(databaseName(url))} template ${sql.id(template)} encoding 'UTF8'`.execute(
      db.withoutPlugins(),
    ),
  );
}

export async function dropDatabase(url: string): Promise<void> {
  await withPatientDatabase(withDatabaseName(url, 'postgres'), (db) =>
    sql`drop database if exists ${sql.id(databaseName(url))} with (force)`.execute(db.withoutPlugins()),
  );
}
