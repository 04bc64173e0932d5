import { readdir, readFile } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { withPatientDatabase } from './database';
import { withPatientPool } from './pool';
import type { Db } from './schema';

const MIGRATIONS = new URL('./migrations/', import.meta.url);

const TRANSACTION_POOLING =
  'DATABASE_URL goes through transaction pooling, which breaks LISTEN, session locks and settings. ' +
  'Connect to PostgreSQL directly, or use session pooling (pool_mode = session in PgBouncer).';

/** Brings our tables and the queue's up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  await withPatientDatabase(databaseUrl, refuseTransactionPooling);
  await withPatientDatabase(databaseUrl, (db) =>
    db.transaction().execute(async (turn) => {
      await sql`select pg_advisory_xact_lock(hashtext('migrate'))`.execute(turn);
      await withPatientPool(databaseUrl, (pgPool) =>
        runMigrations({ pgPool, logger: new Logger(() => () => {}) }),
      );
      const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
      if (error) throw error;
    }),
  );
}

/** Each of two connections must keep one PostgreSQL process to itself. */
function refuseTransactionPooling(db: Db): Promise<void> {
  const processOf = async (connection: Db): Promise<number | undefined> =>
    (await sql<{ pid: number }>`select pg_backend_pid() as pid`.execute(connection)).rows[0]?.pid;

  return db.connection().execute(async (held) => {
    // Several times, since other traffic through a pooler can hide the sharing.
    for (let round = 0; round < 10; round++) {
      const [own, again, others] = [await processOf(held), await processOf(held), await processOf(db)];
      if (own !== again || own === others) throw new Error(TRANSACTION_POOLING);
    }
  });
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(MIGRATIONS)) {
    if (!file.endsWith('.sql')) continue;
    migrations[file] = {
      async up(db) {
        await sql.raw(await readFile(new URL(file, MIGRATIONS), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}
