import { CompiledQuery, PostgresDriver, type DatabaseConnection, type QueryResult } from 'kysely';
import pg from 'pg';
import { DatabaseUnavailable } from './unavailable';
import { WaitingLine } from './waiting-line';

export const UNIQUE_VIOLATION = '23505';

/** The SQLSTATE of an error that PostgreSQL itself reported. */
export function sqlState(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.code : undefined;
}

// What a new connection may cure: a lost one, exhausted resources, a timeout or shutdown, a primary that has become
// a standby, and a statement prepared before a newer server's migration.
const OUTAGE_STATES = /^(08|53|57|25P03|25006|0A000)/;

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

  constructor(
    private readonly client: pg.PoolClient,
    private readonly line: WaitingLine,
  ) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const result = await this.#send(query);
    // A script, such as a migration, has a result for each statement.
    if (Array.isArray(result)) return { rows: [] };
    const { rows, rowCount, command } = result;
    // PostgreSQL reports no error for this, and the caller would take its work for saved.
    if (query.sql === 'commit' && command === 'ROLLBACK')
      throw new Error('An earlier error aborted the transaction.');
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  async #send(query: CompiledQuery): Promise<pg.QueryResult> {
    // A rollback would queue behind the stalled statement. Closing the connection does the same job.
    if (this.#outage) throw this.#outage;
    try {
      return await this.client.query({
        name: statementName(query),
        text: query.sql,
        values: [...query.parameters],
      });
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
    this.line.leave(this.#outage);
  }
}

/**
 * Kysely's driver, with three changes. Statements are prepared, since planning costs more than running most of ours.
 * A connection that failed or timed out is closed, never reused. And those waiting for one learn of that at once.
 */
export class PreparingDriver extends PostgresDriver {
  readonly #line: WaitingLine;

  constructor(
    private readonly connections: pg.Pool,
    maxWaitMs: number,
  ) {
    super({ pool: connections });
    this.#line = new WaitingLine(connections.options.max, maxWaitMs);
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    await this.#line.enter();
    try {
      return new PreparingConnection(await this.connections.connect(), this.#line);
    } catch (error) {
      const outage = new DatabaseUnavailable(error);
      this.#line.leave(outage);
      throw outage;
    }
  }

  // Kysely's own handles a failure through its own class of connection.
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('rollback'));
  }

  override async releaseConnection(connection: DatabaseConnection): Promise<void> {
    (connection as PreparingConnection).release();
  }
}
