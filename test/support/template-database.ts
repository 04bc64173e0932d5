import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  databaseName,
  dropDatabase,
  findPostgres,
  withDatabaseName,
} from '@tradesman/dev/postgres';
import { migrate } from '@tradesman/server/db/migrate';
import { loadTestPlaces } from './places';

const uniqueName = () => `tradesman_test_${randomBytes(6).toString('hex')}`;

/** Migrates one database for the whole run. Each test server works on a copy of it. */
export default async function createTemplate() {
  const url = withDatabaseName(await findPostgres(process.env.DATABASE_URL), uniqueName());
  await createDatabase(url);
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
  const url = withDatabaseName(template, uniqueName());
  await createDatabase(url, databaseName(template));
  return url;
}
