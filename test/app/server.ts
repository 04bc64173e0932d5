/** The real server. Each file of flows finds its database empty. */
export const server = { url: '' };

async function askHost(path: string, body?: string) {
  return (await fetch(process.env.SERVER_HOST_URL + path, { method: 'POST', body })).text();
}

export function useServer() {
  beforeAll(async () => void (server.url = await askHost('/borrow')));
  afterAll(async () => expect(await askHost('/give-back', server.url)).toBe('emptied'));
}
