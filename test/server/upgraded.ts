import { dropDatabase } from '@tradesman/dev/postgres';
import { migrate } from '@tradesman/server/db/migrate';
import { onTestFinished } from 'vitest';
import { restoreRelease } from '../releases/open-release';
import { startTestServer, type Overrides } from '../support/test-server';

/** A release's database for this test alone, migrated after these changes to its rows. */
export async function upgradedDatabase({ sql }, changes = '') {
  const databaseUrl = await restoreRelease({ sql: `${sql}; set search_path = public; ${changes}` });
  onTestFinished(() => dropDatabase(databaseUrl));
  await migrate(databaseUrl);
  return databaseUrl;
}

/** A server on such a database, at the time when the release was recorded. */
export async function upgradedServer(release, changes = '', overrides: Overrides = {}) {
  const databaseUrl = await upgradedDatabase(release, changes);
  const server = await startTestServer({ ...overrides, now: release.now, settings: { databaseUrl } });
  onTestFinished(() => server.stop());
  return server;
}
