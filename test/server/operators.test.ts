import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { call, endpoints } from '../support/every-endpoint/endpoints';
import { setScene } from '../support/every-endpoint/scene';
import { validRequest } from '../support/every-endpoint/valid-request';
import {
  bookingRequest,
  inboxOf,
  newBooking,
  newCustomer,
  newOperator,
  newTradesperson,
  PARIS,
  THURSDAY_NOON,
} from '../support/people';
import { judge, newQualification } from '../support/qualifications';
import { useServer } from './use-server';

const server = useServer();

test('no route lets a user make themselves an operator or check their own qualification', async () => {
  const scene = await setScene(server);
  const claims = {
    isOperator: true,
    is_operator: true,
    checkedOn: '2027-01-07',
    checkedUntil: '2030-01-01T00:00Z',
  };
  const privileged = () =>
    Promise.all([
      server.db.selectFrom('users').select('id').where('isOperator', '=', true).orderBy('id').execute(),
      server.db.selectFrom('qualifications').select('id').where('checkedOn', 'is not', null).execute(),
      server.db.selectFrom('profiles').select('userId').where('checkedUntil', 'is not', null).execute(),
    ]);
  const before = await privileged();

  const endsSession = ({ method, path }) =>
    path === '/auth/signout' || (method === 'DELETE' && path === '/me');
  for (const endpoint of endpoints.filter((one) => one.method !== 'GET' && !endsSession(one))) {
    const request = validRequest(endpoint, scene);
    const body = endpoint.upload
      ? request.body
      : { status: 'checked', role: 'operator', ...request.body, ...claims };
    for (const { token } of scene.callersOf({ ...endpoint, access: 'signed_in' })) {
      const reply = await call(
        server,
        endpoint,
        { ...request, query: { ...request.query, ...claims }, body },
        token,
      );
      expect(reply.body?.error?.code, endpoint.path).not.toBe('unauthenticated');
    }
    expect(await privileged(), endpoint.path).toEqual(before);
  }

  const pro = await newOperator(server, await newTradesperson(server));
  expect((await judge(pro, await newQualification(pro))).status).toBe(403);
});

test('the command grants and revokes with only DATABASE_URL, and is logged', async () => {
  const run = (...args: string[]) =>
    promisify(execFile)('npm', ['run', '--silent', 'operator', '--', ...args], {
      cwd: new URL('../..', import.meta.url),
      env: { PATH: process.env.PATH, DATABASE_URL: server.databaseUrl },
    });
  const [person, witness] = await Promise.all([newCustomer(server), newOperator(server)]);

  await run('grant', person.email.toUpperCase());
  expect((await person.get('/me')).isOperator).toBe(true);
  await run('revoke', person.email);
  expect((await person.send('GET', '/operator/log')).status).toBe(403);
  await expect(run('grant', 'nobody@example.com')).rejects.toThrow('No account has the address');
  expect((await witness.get('/operator/log?limit=2')).items).toMatchObject([
    { action: 'operator_revoked', operator: null, subject: { id: person.id } },
    { action: 'operator_granted' },
  ]);
}, 60_000);

test.each(['customer', 'tradesperson'])(
  'a suspended %s is told why, and loses their future bookings',
  async (role) => {
    const [customer, pro, operator] = await Promise.all([
      newCustomer(server),
      newTradesperson(server),
      newOperator(server),
    ]);
    const [suspended, other] = role === 'customer' ? [customer, pro] : [pro, customer];
    await other.patch('/me', { phone: '+33639981234' });
    const past = await newBooking(customer, pro, { status: 'completed' });
    const seesPhone = async () =>
      JSON.stringify(await suspended.get(`/bookings/${past.id}`)).includes('+336');
    const booking = await newBooking(customer, pro, { status: 'confirmed' });
    const account = `/operator/accounts/${suspended.id}`;
    const isListed = async () =>
      JSON.stringify(
        await operator.get(`/tradespeople?lat=${PARIS.lat}&lon=${PARIS.lon}&radiusKm=5`),
      ).includes(pro.id);
    const book = async () => (await customer.send('POST', '/bookings', bookingRequest(pro))).status;

    await Promise.all([1, 2].map(() => operator.put(`${account}/suspension`, { reason: 'Threats' })));
    expect((await suspended.get('/me')).suspensionReason).toBe('Threats');
    expect((await inboxOf(suspended))[0].body).toContain('Reason: Threats');
    expect((await inboxOf(other))[0]).toMatchObject({
      bookingId: booking.id,
      title: 'Booking cancelled',
    });
    expect([await isListed(), await book()]).toEqual(role === 'customer' ? [true, 403] : [false, 404]);
    expect(await seesPhone()).toBe(false);
    expect((await pro.get(`/bookings/${past.id}`)).addressLine).toBe(
      role === 'customer' ? past.addressLine : null,
    );

    await operator.post(`${account}/restoration`, { reason: 'A mistake' });
    expect([await isListed(), await book(), await seesPhone()]).toEqual([true, 201, true]);
    const logged = (await operator.get('/operator/log')).items.filter(
      ({ subject }) => subject.id === suspended.id,
    );
    expect(logged).toMatchObject([
      { action: 'account_restored', detail: 'A mistake' },
      {
        action: 'account_suspended',
        detail: 'Threats',
        operator: { id: operator.id },
        createdAt: THURSDAY_NOON,
      },
    ]);
  },
);

test('no operator can be suspended', async () => {
  const [one, other] = await Promise.all([newOperator(server), newOperator(server)]);
  expect(
    (await one.send('PUT', `/operator/accounts/${other.id}/suspension`, { reason: 'A rival' })).status,
  ).toBe(403);
});

test('an account is found by its name as people type it, or by its whole address, which stays hidden', async () => {
  const [operator, sought, namesake] = await Promise.all([
    newOperator(server),
    newCustomer(server, 'Zoé-Éléonore O’Neil & Fils'),
    newCustomer(server, 'Zoe Zimmer'),
  ]);
  const find = (q: string, more = '') => operator.get(`/operator/accounts?q=${encodeURIComponent(q)}${more}`);
  const idsFor = async (q: string, more?: string) => (await find(q, more)).items.map(({ id }) => id);

  for (const q of ['ELEON', " o'neil  zoe ", 'zoe-eleonore', 'neil & fils', sought.email.toUpperCase()])
    expect(await idsFor(q), q).toEqual([sought.id]);
  for (const q of ['%', "' | !a:* \\", '@example.com', sought.email.slice(0, -1)])
    expect(await idsFor(q), q).toEqual([]);

  const page = await find('zoe', '&limit=1');
  expect(JSON.stringify(page)).not.toContain('@');
  expect(new Set([page.items[0].id, ...(await idsFor('zoe', `&cursor=${page.nextCursor}`))])).toEqual(
    new Set([sought.id, namesake.id]),
  );
});
