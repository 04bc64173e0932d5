import { randomBytes } from 'node:crypto';
import { createDatabase, findPostgres, withDatabaseName } from '@tradesman/dev/postgres';

export async function createEmptyDatabase() {
  const name = `tradesman_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(await findPostgres(process.env.DATABASE_URL), name);
  await createDatabase(url);
  return url;
}
