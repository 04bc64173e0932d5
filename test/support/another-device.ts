import { client } from './client';
import { PASSWORD } from './people';

/** Signs the person in once more, as a second phone would. */
export async function anotherDevice(server: { url: string }, { email }: { email: string }) {
  const { token } = await client(server.url).post('/auth/signin', { email, password: PASSWORD });
  return { token: token as string, ...client(server.url, token) };
}
