import { HOUR, SECOND } from '@tradesman/contract/rules/durations';
import { CamelCasePlugin, Kysely, PostgresDialect, type Driver } from 'kysely';
import type pg from 'pg';
import { PreparingDriver } from './driver';
import { createPool, REQUEST_TIMEOUTS, withPatientPool } from './pool';
import type { Db, Tables } from './schema';

/** For serving requests: every wait is short. */
export function openDatabase(url: string, poolSize: number): Db {
  return overPool(createPool(url, poolSize, REQUEST_TIMEOUTS), 4 * SECOND);
}

/** For migrations, imports and commands, whose statements may take minutes. */
export function withPatientDatabase<T>(url: string, work: (db: Db) => Promise<T>): Promise<T> {
  return withPatientPool(url, (pool) => work(overPool(pool, HOUR)));
}

function overPool(pool: pg.Pool, maxWaitForConnectionMs: number): Db {
  class PreparingDialect extends PostgresDialect {
    override createDriver(): Driver {
      return new PreparingDriver(pool, maxWaitForConnectionMs);
    }
  }
  return new Kysely<Tables>({
    dialect: new PreparingDialect({ pool }),
    // It also renames the keys inside JSON, which nested rows need. So store no JSON with `_` in a key.
    plugins: [new CamelCasePlugin()],
  });
}
