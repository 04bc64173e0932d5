import { databaseName, dropDatabase, withDatabaseName } from '@tradesman/dev/postgres';
import { withPatientDatabase } from '@tradesman/server/db/database';
import { migrate } from '@tradesman/server/db/migrate';
import { sql } from 'kysely';
import { createEmptyDatabase, scratchName } from './empty-database';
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
  return () => dropDatabase(url);
}

export async function copyTemplate() {
  const template = process.env.TEMPLATE_DATABASE_URL!;
  const name = scratchName();
  const url = withDatabaseName(template, name);
  await withPatientDatabase(withDatabaseName(url, 'postgres'), async (db) => {
    await sql.raw(`create database ${name} template ${databaseName(template)}`).execute(db);
    // No test stops PostgreSQL, so none need wait for its disk.
    await sql.raw(`alter database ${name} set synchronous_commit = off`).execute(db);
  });
  return url;
}
