import { withPatientDatabase } from '@tradesman/server/db/database';
import { sqlState } from '@tradesman/server/db/driver';
import { migrate } from '@tradesman/server/db/migrate';
import type { Db } from '@tradesman/server/db/schema';
import { sql } from 'kysely';
import { createDatabase, databaseName } from './postgres';
import { SetupProblem } from './setup-problem';

const NO_SUCH_DATABASE = '3D000';

/** Creates the database if it is missing, marks it as one for development, and migrates it. */
export async function prepareDatabase(url: string): Promise<void> {
  if (!(await exists(url))) {
    await createDatabase(url).catch(async () => {
      // Another server, started at the same moment, may have got there first.
      if (await exists(url)) return;
      throw new SetupProblem(
        `This PostgreSQL user could not create the database "${databaseName(url)}". Create it, or set DATABASE_URL to another (see README.md).`,
      );
    });
  }
  await withPatientDatabase(url, (db) => db.transaction().execute(mark));
  await migrate(url);
}

async function exists(url: string): Promise<boolean> {
  try {
    await withPatientDatabase(url, (db) => sql`select`.execute(db));
    return true;
  } catch (error) {
    const { cause } = error as { cause: NodeJS.ErrnoException };
    if (sqlState(cause) === NO_SUCH_DATABASE) return false;
    throw new SetupProblem(
      `Could not connect to PostgreSQL (${cause.message || cause.code}). Start it, or correct DATABASE_URL (see README.md).`,
    );
  }
}

// The dev routes move the clock and show reset codes, so they must never serve real users' data.
async function mark(db: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('dev mark'))`.execute(db);
  const tables = (await db.introspection.getTables()).map((table) => table.name);
  if (
    !tables.includes('dev_mark') &&
    tables.includes('users') &&
    (await sql`select from users limit 1`.execute(db)).rows.length > 0
  ) {
    throw new SetupProblem(
      'This database has users and was not made for development, so it is left alone. Set DATABASE_URL to another (see README.md).',
    );
  }
  await sql`create table if not exists dev_mark as select false as has_demo`.execute(db);
  await sql`alter table dev_mark add column if not exists memory jsonb`.execute(db);
}
