import { randomBytes } from 'node:crypto';
import { databaseName, dropDatabase, withDatabaseName } from '@tradesman/dev/postgres';
import { withPatientDatabase } from '@tradesman/server/db/database';
import { migrate } from '@tradesman/server/db/migrate';
import { sql } from 'kysely';
import { createEmptyDatabase } from './empty-database';
import { loadTestPlaces } from './places';

/** Migrates one database for the whole run. Each test server works on a copy of it. */
export default async function createTemplate() {
  const url = await createEmptyDatabase();
  try {
    await migrate(url);
    await loadTestPlaces(url);
  } catch (error) {
    await dropDatabase(url);
    throw error;
  }
  process.env.TEMPLATE_DATABASE_URL = url;
  return () => dropWithCopies(url);
}

async function dropWithCopies(template: string) {
  const { rows } = await withPatientDatabase(withDatabaseName(template, 'postgres'), (db) =>
    sql<{ datname: string }>`
      select datname from pg_database where starts_with(datname, ${databaseName(template)})`.execute(db),
  );
  for (const { datname } of rows) await dropDatabase(withDatabaseName(template, datname));
}

export async function copyTemplate() {
  const template = process.env.TEMPLATE_DATABASE_URL!;
  const name = `${databaseName(template)}_${randomBytes(4).toString('hex')}`;
  const url = withDatabaseName(template, name);
  await withPatientDatabase(withDatabaseName(url, 'postgres'), async (db) => {
    await sql.raw(`create database ${name} template ${databaseName(template)}`).execute(db);
    // No test stops PostgreSQL, so none need wait for its disk.
    await sql.raw(`alter database ${name} set synchronous_commit = off`).execute(db);
  });
  return url;
}
