import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from '@tradesman/server/db/schema';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import { tableNames } from './dump';
import { THURSDAY_NOON } from './people';
import { emptyQueue } from './queue';
import { startTestServer, type Overrides } from './test-server';

export type SharedServer = Awaited<ReturnType<typeof startSharedServer>>;

/** What the template holds: the places, the record of migrations and the queue's own tables. */
const KEPT_TABLES = /^(graphile_worker\.|public\.(places$|place_|houses$|kysely_))/;

/** A test server for one test after another. `reset` makes it as good as new, once its callers have gone. */
export async function startSharedServer({ prepare, ...overrides }: Overrides) {
  const writes: FastifyReply[] = [];
  const server = await startTestServer({
    ...overrides,
    prepare(built) {
      built.http.addHook('preHandler', ({ method }, reply, done) => {
        if (method !== 'GET') writes.push(reply);
        done();
      });
      prepare?.(built);
    },
  });
  const usualSettings = { ...server.settings };

  async function reset() {
    // A request carries on after its caller has hung up, and must not write into the next test's data.
    while (writes.some((reply) => !reply.sent)) await sleep(10);
    writes.length = 0;
    await emptyQueue(server);
    await emptyTables(server.db);
    Object.assign(server.settings, usualSettings);
    server.mailbox.items.length = 0;
    server.clock.stopAt(new Date(THURSDAY_NOON));
  }
  return { ...server, reset };
}

/** In one statement, so that foreign keys need no order. `truncate` would take far longer, and lock out readers. */
async function emptyTables(db: Db) {
  const deletions = (await tableNames(db))
    .filter((table) => !KEPT_TABLES.test(table))
    .map((table, index) => `deleted${index} as (delete from ${table})`);
  await sql.raw(`with ${deletions.join(', ')} select`).execute(db);
}
