import { afterAll, beforeAll, beforeEach } from 'vitest';
import { THURSDAY_NOON } from '../support/people';
import { startSharedServer, type SharedServer } from '../support/shared-server';
import { startTestServer, type Overrides, type TestServer } from '../support/test-server';

// A new database and server cost as much as a whole file of tests, so each worker keeps its own between files.
let kept: SharedServer | undefined;

/** A server that is empty when the file starts. Its tests share the database, and each starts at `THURSDAY_NOON`. */
export function useServer() {
  afterAll(async () => {
    await kept!.reset();
    kept!.checkLog();
  });
  return forEachTest(async () => (kept ??= await startSharedServer({})));
}

/** The same, for a file that sets the server up differently or changes more than its rows. */
export function useOwnServer(overrides?: Overrides) {
  const server = forEachTest(() => startTestServer(overrides));
  afterAll(() => server.stop());
  return server;
}

/** For a file that fakes the timers, which that server's background work would use too. */
export async function stopKeptServer() {
  await kept?.stop();
  kept = undefined;
}

function forEachTest(start: () => Promise<TestServer>) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await start()));
  beforeEach(() => server.clock.stopAt(new Date(THURSDAY_NOON)));
  return server;
}
