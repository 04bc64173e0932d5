import { afterAll, beforeAll, beforeEach } from 'vitest';
import { THURSDAY_NOON } from '../support/people';
import { startTestServer, type Overrides, type TestServer } from '../support/test-server';

/** One server for the file. Its tests share the database, and each starts at `THURSDAY_NOON`. */
export function useServer(overrides?: Overrides) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(overrides)));
  beforeEach(() => server.clock.stopAt(new Date(THURSDAY_NOON)));
  afterAll(() => server.stop());
  return server;
}
