import { HOUR, SECOND } from '@tradesman/contract/rules/durations';
import { CamelCasePlugin, Kysely, PostgresDialect, type Driver } from 'kysely';
import pg from 'pg';
import { PreparingDriver } from './driver';
import type { Db, Tables } from './schema';

// The driver reads dates in no other style, whatever the database's own setting.
const DATE_STYLE = '-c datestyle=ISO';

// Callers get a 503 within 5 seconds. That must cover two timeouts: the statement they waited behind, and their own.
const REQUEST_TIMEOUTS: pg.PoolConfig = {
  connectionTimeoutMillis: 2300,
  statement_timeout: 2100,
  query_timeout: 2300,
  idleTimeoutMillis: 30_000,
  // A server that hangs or is cut off must not keep its locks.
  idle_in_transaction_session_timeout: 10_000,
  options: `-c idle_session_timeout=40s -c jit=off -c timezone=UTC ${DATE_STYLE}`,
};

const DATE_ARRAY = 1182;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A date has no zone, so it stays `YYYY-MM-DD`.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(DATE_ARRAY, (dates) => dates.match(/[\d-]+/g) ?? []);

export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ keepAlive: true, ...config });
  // A lost connection fails its query and leaves the pool. Unheard, its event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** For serving requests: every wait is short. */
export function openDatabase(url: string, poolSize: number): Db {
  return overPool(
    createPool({ connectionString: url, max: poolSize, types, ...REQUEST_TIMEOUTS }),
    4 * SECOND,
  );
}

/** For migrations, imports and commands, whose statements may take minutes. */
export async function withPatientDatabase<T>(url: string, work: (db: Db) => Promise<T>): Promise<T> {
  const db = overPool(
    createPool({
      connectionString: url,
      max: 3,
      types,
      connectionTimeoutMillis: 10_000,
      options: DATE_STYLE,
    }),
    HOUR,
  );
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

function overPool(pool: pg.Pool, maxWaitForConnectionMs: number): Db {
  class PreparingDialect extends PostgresDialect {
    override createDriver(): Driver {
      return new PreparingDriver(pool, maxWaitForConnectionMs);
    }
  }
  return new Kysely<Tables>({
    dialect: new PreparingDialect({ pool }),
    // Keys inside a JSON value are data, not column names.
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
