import { randomBytes } from 'node:crypto';
import { createDatabase, findPostgres, withDatabaseName } from '@tradesman/dev/postgres';

export const scratchName = () => `tradesman_test_${randomBytes(6).toString('hex')}`;

export async function createEmptyDatabase() {
  const url = withDatabaseName(await findPostgres(process.env.DATABASE_URL), scratchName());
  await createDatabase(url);
  return url;
}
