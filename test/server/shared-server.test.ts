import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { tableNames } from '../support/dump';
import { setScene } from '../support/every-endpoint/scene';
import { startSharedServer, type SharedServer } from '../support/shared-server';

async function stateOf({ db, mailbox, clock }: SharedServer) {
  const rowCounts = new Map();
  for (const table of await tableNames(db))
    rowCounts.set(table, (await sql`select from ${sql.table(table)}`.execute(db)).rows.length);
  // The queue's workers note the names of their tasks as they start.
  rowCounts.delete('graphile_worker._private_tasks');
  return { rowCounts, mail: [...mailbox.items], now: clock.now() };
}

test('a shared server keeps nothing of one test for the next', async () => {
  const server = await startSharedServer({});
  onTestFinished(() => server.stop());
  const fresh = await stateOf(server);

  await setScene(server);
  await server.travelTo('2027-01-10T12:00Z');
  expect(await stateOf(server)).not.toEqual(fresh);
  await server.reset();
  expect(await stateOf(server)).toEqual(fresh);
});
