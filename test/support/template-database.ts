import { createDatabase, databaseName, dropDatabase, withDatabaseName } from '@tradesman/dev/postgres';
import { migrate } from '@tradesman/server/db/migrate';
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
  const url = withDatabaseName(template, scratchName());
  await createDatabase(url, databaseName(template));
  return url;
}
