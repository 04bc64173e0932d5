import { client } from './client';
import { PASSWORD, type Person } from './people';

/** The same person on another device. */
export async function signInAgain(server: { url: string }, person: Person): Promise<Person> {
  const { token } = await client(server.url).post('/auth/signin', {
    email: person.email,
    password: PASSWORD,
  });
  return { ...person, token, ...client(server.url, token) };
}

export async function statusOfMe(device: Person) {
  return (await device.send('GET', '/me')).status;
}
