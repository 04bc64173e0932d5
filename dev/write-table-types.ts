// `npm run db:types`: migrates a scratch database, and writes the server's table types from it.
import { writeFile } from 'node:fs/promises';
import { migrate } from '@tradesman/server/db/migrate';
import { createDatabase, dropDatabase, findPostgres, withDatabaseName } from './postgres';
import { generateTableTypes, TABLE_TYPES_FILE } from './table-types';

const url = withDatabaseName(await findPostgres(process.env.DATABASE_URL), `tradesman_types_${process.pid}`);
await createDatabase(url);
try {
  await migrate(url);
  await writeFile(TABLE_TYPES_FILE, await generateTableTypes(url));
} finally {
  await dropDatabase(url);
}
