import { MINUTE } from '@tradesman/contract/rules/durations';
import { afterAll, expect, test, vi } from 'vitest';
import { findInDatabase } from '../support/dump';
import { afterNoon, newCustomer, PASSWORD } from '../support/people';
import { failedTasks, passQueueTime, queueRunsDry } from '../support/queue';
import { statusOfMe } from '../support/sign-in';
import { mailerFor, startSmtpInbox } from '../support/smtp-inbox';
import { openStream } from '../support/stream';
import { times } from '../support/times';
import { useOwnServer } from './use-server';

const inbox = await startSmtpInbox();
afterAll(() => inbox.stop());
const server = useOwnServer({
  mailer: mailerFor(inbox.url, { from: 'Tradesman Booking <hello@example.com>' }),
  // The tests play the proxy that names each caller's network.
  settings: { limitRequestRates: true, trustedProxies: ['127.0.0.1'] },
});
const NEW_PASSWORD = 'brass tap in the yard';

const post = (path: string, body: object) => server.anonymous.send('POST', path, body);
const confirm = (email: string, code: string, password = NEW_PASSWORD) =>
  post('/auth/reset/confirm', { email, code, password });
const askFrom = (network: string, email: string) =>
  server.anonymous.send('POST', '/auth/reset', { email }, { 'x-forwarded-for': network });
const confirmFrom = (network: string, email: string, code: string) =>
  server.anonymous.send(
    'POST',
    '/auth/reset/confirm',
    { email, code, password: NEW_PASSWORD },
    { 'x-forwarded-for': network },
  );
const anotherCode = (code: string) => code.slice(0, 7) + (code.endsWith('0') ? '1' : '0');

async function nextMail(email: string) {
  const index = () => inbox.items.findIndex(({ to, subject }) => to === email && subject.includes('code'));
  await vi.waitUntil(() => index() >= 0, 15_000);
  const mail = inbox.items.splice(index(), 1)[0]!;
  return { ...mail, code: /\b\d{8}\b/.exec(mail.text)![0] };
}

async function codeFor(email: string) {
  await post('/auth/reset', { email });
  return (await nextMail(email)).code;
}

test('a code sent by SMTP sets a new password once, and ends every token and stream', async () => {
  const customer = await newCustomer(server);
  const { email } = customer;
  const stream = await openStream(server, customer);
  await post('/auth/reset', { email: ` ${email.toUpperCase()}` });
  const { code } = await nextMail(email);
  expect(await findInDatabase(server.db, [code])).toEqual([]);

  expect((await confirm(email, code, 'password1')).body.error.fields).toHaveProperty('password');
  const spaced = `${code.slice(0, 4)} ${code.slice(4)} `;
  const together = await Promise.all([confirm(email, spaced), confirm(email, spaced)]);
  expect(new Set(together.map(({ status }) => status))).toEqual(new Set([204, 422]));

  expect(await statusOfMe(customer)).toBe(401);
  await expect.poll(() => stream.ended).toBe(true);
  expect((await post('/auth/signin', { email, password: PASSWORD })).status).toBe(401);
  expect((await post('/auth/signin', { email, password: NEW_PASSWORD })).status).toBe(200);
});

test('the mail is in the account’s language', async () => {
  const customer = await newCustomer(server);
  await customer.patch('/me', { language: 'fr' });
  await post('/auth/reset', { email: customer.email });
  expect((await nextMail(customer.email)).subject).toBe('Votre code pour réinitialiser votre mot de passe');
});

test.each([
  { wrongTries: 4, status: 204 },
  { wrongTries: 5, status: 422 },
])('after $wrongTries wrong tries the right code gets $status', async ({ wrongTries, status }) => {
  const { email } = await newCustomer(server);
  const code = await codeFor(email);
  await times(wrongTries, () => confirm(email, anotherCode(code)));
  expect((await confirm(email, code)).status).toBe(status);
});

test('a code lasts 10 minutes, and a new one replaces it', async () => {
  const { email } = await newCustomer(server);
  const [first, second] = [await codeFor(email), await codeFor(email)];
  expect((await confirm(email, first)).code).toBe('bad_code');
  server.clock.stopAt(afterNoon(10 * MINUTE));
  expect((await confirm(email, second)).code).toBe('bad_code');
  server.clock.stopAt(afterNoon(10 * MINUTE - 1));
  expect((await confirm(email, second)).status).toBe(204);
});

test('correcting the address ends a code that went to the wrong one', async () => {
  const customer = await newCustomer(server);
  const code = await codeFor(customer.email);
  await customer.put('/me/email', { email: 'corrected@example.com', currentPassword: PASSWORD });
  expect((await confirm('corrected@example.com', code)).code).toBe('bad_code');
});

test('an unknown address gets the same answers and no mail', async () => {
  const { email } = await newCustomer(server);
  const unknown = await post('/auth/reset', { email: 'nobody@example.com' });
  expect(await post('/auth/reset', { email })).toMatchObject({ status: 202, body: unknown.body });
  expect(unknown.status).toBe(202);

  const wrong = anotherCode((await nextMail(email)).code);
  expect((await confirm('nobody@example.com', wrong)).body).toEqual((await confirm(email, wrong)).body);
  await queueRunsDry(server);
  expect(inbox.items.map(({ to }) => to)).not.toContain('nobody@example.com');
});

test('nobody can flood an address with reset mail', async () => {
  const flood = Array.from({ length: 11 }, () => post('/auth/reset', { email: 'flooded@example.com' }));
  expect((await Promise.all(flood)).filter(({ status }) => status === 429)).toHaveLength(1);
});

test('after 50 requests from elsewhere the owner can still ask, and a whole IPv6 site gets three more', async () => {
  const email = 'besieged@example.com';
  const flood = await times(55, (index) => askFrom(`2001:db8:0:${index}::1`, email));
  expect(flood.filter(({ status }) => status === 202)).toHaveLength(53);

  // The account comes only now, to spare hashing 53 codes.
  await post('/auth/signup', { email, password: PASSWORD, role: 'customer' });
  expect((await confirm(email, await codeFor(email))).status).toBe(204);
});

test('strangers’ requests and wrong codes leave the owner’s code whole, and close it to other networks', async () => {
  const { email } = await newCustomer(server);
  const code = await codeFor(email);
  await askFrom('192.0.2.1', email);
  await nextMail(email);
  await times(20, (index) => confirmFrom(`192.0.2.${index % 4}`, email, anotherCode(code)));
  expect((await confirmFrom('192.0.2.9', email, code)).code).toBe('bad_code');
  expect((await confirm(email, code)).status).toBe(204);
});

test('a code works on another network, whatever one stranger tries, and using it ends the others', async () => {
  const { email } = await newCustomer(server);
  const first = await codeFor(email);
  await askFrom('192.0.2.1', email);
  const { code } = await nextMail(email);
  await times(21, () => confirmFrom('198.51.100.1', email, anotherCode(code)));
  expect((await confirmFrom('192.0.2.2', email, code)).status).toBe(204);
  expect((await confirm(email, first)).code).toBe('bad_code');
});

test('the answer does not wait for the mail server, and the mail follows once that is back', async () => {
  const { email } = await newCustomer(server);
  await inbox.stop();
  expect((await post('/auth/reset', { email })).status).toBe(202);
  await queueRunsDry(server);
  expect(await failedTasks(server)).not.toEqual([]);
  await inbox.start();
  await passQueueTime(server, MINUTE);
  expect((await confirm(email, (await nextMail(email)).code)).status).toBe(204);
});
