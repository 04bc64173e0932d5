import type { Person } from './people';
import { queueRunsDry } from './queue';
import type { TestServer } from './test-server';

/** All that the address has been sent, oldest first, once the queue has run dry. */
export async function mailTo(server: TestServer, email: string) {
  await queueRunsDry(server);
  return server.mailbox.items.filter(({ to }) => to === email);
}

/** The latest link mailed to the address that holds `part`. */
export async function mailedLink(server: TestServer, email: string, part: string) {
  const links = (await mailTo(server, email)).flatMap(({ text }) => text.match(/http\S+/g) ?? []);
  return links.findLast((link) => link.includes(part))!;
}

export const tokenIn = (link: string) => new URL(link).searchParams.get('token')!;

export async function confirmEmail(server: TestServer, person: Person) {
  const link = await mailedLink(server, person.email, '?token=');
  return person.post('/auth/email/confirm', { token: tokenIn(link) });
}

export async function mailedResetCode(server: TestServer, email: string) {
  const mail = (await mailTo(server, email)).findLast(({ subject }) => subject.includes('code'));
  return /\d{8}/.exec(mail!.text)![0];
}
