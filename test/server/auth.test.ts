import { createHook } from 'node:async_hooks';
import { createHash, randomUUID } from 'node:crypto';
import { DAY } from '@tradesman/contract/rules/durations';
import { describe, expect, test } from 'vitest';
import { client } from '../support/client';
import { findInDatabase } from '../support/dump';
import { afterNoon, inboxOf, newCustomer, PASSWORD } from '../support/people';
import { signInAgain, statusOfMe } from '../support/sign-in';
import { openStream } from '../support/stream';
import { useServer } from './use-server';

const server = useServer();
const NEW_PASSWORD = 'brass tap in the yard';

const signUp = (fields = {}, headers = {}) =>
  server.anonymous.send(
    'POST',
    '/auth/signup',
    { email: `${randomUUID()}@example.com`, password: PASSWORD, role: 'customer', ...fields },
    headers,
  );
const signIn = (email: string, password = PASSWORD) =>
  server.anonymous.send('POST', '/auth/signin', { email, password });

describe('signing up', () => {
  test('an address is one account however it is typed', async () => {
    const { body } = await signUp({ email: 'Home.Owner@Example.com' });
    expect((await signIn('home.owner@example.com ')).body.user.id).toBe(body.user.id);
    expect(await signUp({ email: 'HOME.OWNER@EXAMPLE.COM' })).toMatchObject({
      status: 409,
      code: 'email_taken',
    });
  });

  test('a pasted address is read as the bare one', async () => {
    const { body } = await signUp({ email: 'Ann <Pasted@example.com>' });
    expect(body.user.email).toBe('pasted@example.com');
    for (const pasted of [
      '\u200bpasted@example.com',
      '\u202apasted@example.com\u202c\n',
      'mailto:pasted@example.com',
      'MAILTO:pasted@example.com?subject=Hello',
      '"Smith, Ann" <mailto:pasted@example.com> ',
    ]) {
      expect((await signIn(pasted)).body.user?.id, pasted).toBe(body.user.id);
    }
    for (const two of ['Ann <a@example.com>, Bo <b@example.com>', 'a@example.com\r\nBcc: <b@example.com>'])
      expect((await signUp({ email: two })).body.error.fields).toHaveProperty('email');
  });

  test('unusual addresses are accepted, and a plus address is its own account', async () => {
    const emails = [
      "o'hare@example.com",
      'home@example.com',
      'home+boiler@example.com',
      'info@example.plumbing',
    ];
    const replies = await Promise.all(emails.map((email) => signUp({ email })));
    expect(replies.map(({ body }) => body.user.email)).toEqual(emails);
  });

  test('a password has 8 to 128 characters of any kind, and all of them count', async () => {
    const longest = `${'a long phrase, '.repeat(8)}the end!`;
    for (const password of ['zqjxkvbw', '40718265', 'clé à molette 🔧', 'x'.repeat(128), longest]) {
      expect((await signUp({ password })).status).toBe(201);
    }
    for (const password of ['zqjxkvb', `${longest}!`]) {
      expect((await signUp({ password })).body.error.fields).toHaveProperty('password');
    }
    const { body } = await signUp({ password: longest });
    expect((await signIn(body.user.email, longest.slice(0, -1))).status).toBe(401);
  });

  test.each(['password', 'Password123', 'azertyuiop', '88888888', '12341234', '87654321', '01011990'])(
    'the common password %s is refused',
    async (password) => {
      expect((await signUp({ password })).body.error.fields.password).toMatch(/too common/);
    },
  );

  test('someone who gives no name is named after their role, never their address', async () => {
    expect((await signUp({ displayName: '  ' })).body.user.displayName).toBe('Customer');
    const { body } = await signUp({ role: 'tradesperson' }, { 'accept-language': 'fr-FR' });
    expect(body.user).toMatchObject({ displayName: 'Artisan', language: 'fr' });
  });

  test('the password is kept as Argon2id, and the 256-bit token as its hash', async () => {
    const { id, token } = await newCustomer(server);
    const { passwordHash, tokenHash } = await server.db
      .selectFrom('users')
      .innerJoin('sessions', 'userId', 'users.id')
      .select(['passwordHash', 'tokenHash'])
      .where('users.id', '=', id)
      .executeTakeFirstOrThrow();
    const [, algorithm, , costs] = passwordHash!.split('$');
    expect([algorithm, ...costs!.split(',').sort()]).toEqual(['argon2id', 'm=19456', 'p=1', 't=2']);
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(tokenHash).toEqual(createHash('sha256').update(token).digest());
  });
});

describe('tokens', () => {
  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await newCustomer(server);
    const wrong = await signIn(email, NEW_PASSWORD);
    expect(wrong).toMatchObject({ status: 401, code: 'wrong_credentials' });
    expect(await signIn('nobody@example.com')).toMatchObject({ status: 401, body: wrong.body });
  });

  // Hashing is nearly all of an answer's time, so this shows that they take about as long, without timing them.
  test.each(['/auth/signin', '/auth/reset/confirm'])(
    '%s hashes once, whether or not it knows the address',
    async (path) => {
      for (const email of [(await newCustomer(server)).email, 'nobody@example.com']) {
        const started: string[] = [];
        const hook = createHook({ init: (_id, type) => void started.push(type) }).enable();
        await server.anonymous.send('POST', path, { email, password: NEW_PASSWORD, code: '12345678' });
        hook.disable();
        expect(started.filter((type) => type.startsWith('argon2'))).toHaveLength(1);
      }
    },
  );

  test('signing out ends only that device’s token', async () => {
    const phone = await newCustomer(server);
    const tablet = await signInAgain(server, phone);
    await phone.post('/auth/signout');
    expect([await statusOfMe(phone), await statusOfMe(tablet)]).toEqual([401, 200]);
  });

  test('a token’s hash can end it later, and opens nothing', async () => {
    const phone = await newCustomer(server);
    const tablet = await signInAgain(server, phone);
    const tokenHash = createHash('sha256').update(phone.token).digest('hex');
    expect((await client(server.url, tokenHash).send('GET', '/me')).status).toBe(401);
    await server.anonymous.post('/auth/signout/finish', { tokenHash });
    expect([await statusOfMe(phone), await statusOfMe(tablet)]).toEqual([401, 200]);
  });

  test('a token ends after 90 idle days, and is swept away', async () => {
    const idle = await newCustomer(server);
    const used = await signInAgain(server, idle);
    await server.travelTo(afterNoon(89 * DAY));
    await used.get('/me');
    await server.travelTo(afterNoon(90 * DAY));
    expect([await statusOfMe(idle), await statusOfMe(used)]).toEqual([401, 200]);
    expect((await used.get('/me/export')).sessions).toHaveLength(1);
  });
});

describe('changing credentials', () => {
  test('a new password needs the current one, and ends the other devices with their streams and pushes', async () => {
    const phone = await newCustomer(server);
    const tablet = await signInAgain(server, phone);
    const stream = await openStream(server, tablet);
    await tablet.put('/me/push-token', { token: 'ExponentPushToken[tablet]' });
    const change = (currentPassword: string, password: string) =>
      phone.send('PUT', '/me/password', { currentPassword, password });

    expect((await change('not the one', NEW_PASSWORD)).body.error.fields).toHaveProperty('currentPassword');
    expect((await change(PASSWORD, 'qwertyuiop')).body.error.fields).toHaveProperty('password');
    expect((await change(PASSWORD, NEW_PASSWORD)).status).toBe(204);

    expect([await statusOfMe(phone), await statusOfMe(tablet)]).toEqual([200, 401]);
    await expect.poll(() => stream.ended).toBe(true);
    expect(await findInDatabase(server.db, ['[tablet]'])).toEqual([]);
    expect((await signIn(phone.email)).status).toBe(401);
    expect((await signIn(phone.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('a new password ends the calendar feed, and tells only someone who had one', async () => {
    const customer = await newCustomer(server);
    const { url } = await customer.post('/me/calendar-feed');
    await customer.put('/me/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });
    await customer.put('/me/password', { currentPassword: NEW_PASSWORD, password: PASSWORD });
    expect((await fetch(url)).status).toBe(404);
    expect(await inboxOf(customer)).toMatchObject([{ title: 'Your calendar feed is off' }]);
  });

  test('a corrected address needs the password, and must be free', async () => {
    const [customer, other] = await Promise.all([newCustomer(server), newCustomer(server)]);
    const correct = (email: string, currentPassword = PASSWORD) =>
      customer.send('PUT', '/me/email', { email, currentPassword });

    expect((await correct('right@example.com', 'not the one')).status).toBe(400);
    expect((await correct(other.email)).code).toBe('email_taken');
    expect((await correct(' Right@Example.com')).body.email).toBe('right@example.com');
    expect((await signIn('right@example.com')).body.user.id).toBe(customer.id);
    expect((await signIn(customer.email)).status).toBe(401);
  });
});
