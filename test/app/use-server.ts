import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { nodeFetch } from './node-fetch';

/** The real server, for the tests of one file. */
export function useServer() {
  const server = { url: '' };
  let serverProcess: ChildProcess;
  beforeAll(async () => {
    // A real server answers when it will, so no update can be wrapped in `act`.
    Object.assign(globalThis, { fetch: nodeFetch, IS_REACT_ACT_ENVIRONMENT: false });
    serverProcess = fork(join(__dirname, 'server-entry.ts'), { execArgv: ['--import', 'tsx'] });
    [server.url] = await once(serverProcess, 'message');
  });
  afterAll(async () => {
    serverProcess.disconnect();
    expect((await once(serverProcess, 'exit'))[0]).toBe(0);
  });
  return server;
}
