import { readdir, readFile } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { withPatientDatabase } from './database';

const MIGRATIONS = new URL('./migrations/', import.meta.url);

/** Brings our tables and the queue's up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  await withPatientDatabase(databaseUrl, (db) =>
    db.transaction().execute(async (turn) => {
      await sql`select pg_advisory_xact_lock(hashtext('migrate'))`.execute(turn);
      await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
      const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
      if (error) throw error;
    }),
  );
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
