/** The real server. Each file of flows gets its own, with an empty database. */
export const server = { url: '' };

async function askHost(path: string, body?: string) {
  return (await fetch(process.env.SERVER_HOST_URL + path, { method: 'POST', body })).text();
}

export function useServer() {
  beforeAll(async () => void (server.url = await askHost('/start')));
  afterAll(async () => expect(await askHost('/stop', server.url)).toBe('stopped'));
}
