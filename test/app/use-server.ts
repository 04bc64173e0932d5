import { nodeFetch } from './node-fetch';

async function askHost(path: string, body?: string) {
  return (await nodeFetch(process.env.SERVER_HOST_URL + path, { method: 'POST', body })).text();
}

/** The real server, for the tests of one file. */
export function useServer() {
  const server = { url: '' };
  beforeAll(async () => {
    // A real server answers when it will, so no update can be wrapped in `act`.
    Object.assign(globalThis, { fetch: nodeFetch, IS_REACT_ACT_ENVIRONMENT: false });
    server.url = await askHost('/start');
  });
  afterAll(async () => expect(await askHost('/stop', server.url)).toBe('stopped'));
  return server;
}
