import { PostgresDriver, type CompiledQuery, type DatabaseConnection, type QueryResult } from 'kysely';
import pg from 'pg';

export class DatabaseUnavailable extends Error {
  override readonly name = 'DatabaseUnavailable';

  constructor(cause: unknown) {
    super('The database did not answer.', { cause });
  }
}

/** The SQLSTATE of an error that PostgreSQL itself reported. */
export function sqlState(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.code : undefined;
}

// Lost connections, exhausted resources, timeouts and shutdowns.
const OUTAGE_STATES = /^(08|53|57|25P03)/;

// Bulk inserts have a new text for each row count, and would fill every connection with plans.
const MAX_PREPARED_PARAMETERS = 60;
const MAX_PREPARED_STATEMENTS = 1000;
const statementNames = new Map<string, string>();

function statementName({ sql, parameters }: CompiledQuery): string | undefined {
  if (parameters.length === 0 || parameters.length > MAX_PREPARED_PARAMETERS) return undefined;
  if (!statementNames.has(sql) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(sql, `s${statementNames.size}`);
  }
  return statementNames.get(sql);
}

class PreparingConnection implements DatabaseConnection {
  #outage: DatabaseUnavailable | undefined;

  constructor(private readonly client: pg.PoolClient) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    // A rollback would queue behind the stalled statement. Closing the connection does the same job.
    if (this.#outage) throw this.#outage;
    try {
      const { rows, rowCount } = await this.client.query({
        name: statementName(query),
        text: query.sql,
        values: [...query.parameters],
      });
      return { rows: (rows ?? []) as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
    } catch (error) {
      const state = sqlState(error);
      if (state && !OUTAGE_STATES.test(state)) throw error;
      this.#outage = new DatabaseUnavailable(error);
      throw this.#outage;
    }
  }

  streamQuery(): never {
    throw new Error('Read in pages: this driver has no cursors.');
  }

  release(): void {
    this.client.release(this.#outage);
  }
}

/**
 * Kysely's driver, with two changes. Statements are prepared, since planning costs more than running most of ours.
 * And a connection that failed or timed out is closed, never reused.
 */
export class PreparingDriver extends PostgresDriver {
  constructor(private readonly connections: pg.Pool) {
    super({ pool: connections });
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    try {
      return new PreparingConnection(await this.connections.connect());
    } catch (error) {
      throw new DatabaseUnavailable(error);
    }
  }

  override async releaseConnection(connection: DatabaseConnection): Promise<void> {
    (connection as PreparingConnection).release();
  }
}
