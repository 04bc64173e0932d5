import pg from 'pg';

/** How long a connection may wait, in milliseconds: by the driver's clock, and by PostgreSQL's, where 0 is for ever. */
export interface Timeouts {
  driver: Pick<pg.PoolConfig, 'connectionTimeoutMillis' | 'query_timeout' | 'idleTimeoutMillis'>;
  statement: number;
  idleInTransaction: number;
  idleSession: number;
}

// Callers get a 503 within 5 seconds. That must cover two timeouts: the statement they waited behind, and their own.
export const REQUEST_TIMEOUTS: Timeouts = {
  driver: { connectionTimeoutMillis: 2300, query_timeout: 2300, idleTimeoutMillis: 30_000 },
  statement: 2100,
  // A server that hangs or is cut off must not keep its locks.
  idleInTransaction: 10_000,
  idleSession: 40_000,
};

/** For the queue and the event listener, which sit idle while they listen. */
export const BACKGROUND_TIMEOUTS: Timeouts = {
  driver: { connectionTimeoutMillis: 4000, query_timeout: 4000 },
  statement: 3800,
  idleInTransaction: 10_000,
  idleSession: 0,
};

const PATIENT_TIMEOUTS: Timeouts = {
  driver: { connectionTimeoutMillis: 10_000 },
  statement: 0,
  idleInTransaction: 0,
  idleSession: 0,
};

const DATE_ARRAY = 1182;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A date has no zone, so it stays `YYYY-MM-DD`.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(DATE_ARRAY, (dates) => dates.match(/[\d-]+/g) ?? []);

/** Every connection to PostgreSQL comes from here. */
export function createPool(url: string, size: number, timeouts: Timeouts): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    types,
    keepAlive: true,
    ...timeouts.driver,
    // Not as startup parameters, which PgBouncer refuses and the URL's own `options` would replace.
    // oxlint-disable-next-line typescript/no-misused-promises -- The pool awaits this, though its types do not say so.
    onConnect: (client) => client.query(sessionSettings(timeouts)),
  });
  // A lost connection fails its query and leaves the pool. Unheard, its event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export async function withPatientPool<T>(url: string, work: (pool: pg.Pool) => Promise<T>): Promise<T> {
  const pool = createPool(url, 3, PATIENT_TIMEOUTS);
  try {
    return await work(pool);
  } finally {
    await pool.end();
  }
}

// The driver reads dates only in the ISO style, whatever the database's own setting.
function sessionSettings({ statement, idleInTransaction, idleSession }: Timeouts): string {
  return `
    set datestyle = ISO; set timezone = 'UTC'; set jit = off;
    set statement_timeout = ${statement};
    set idle_in_transaction_session_timeout = ${idleInTransaction};
    set idle_session_timeout = ${idleSession}`;
}
