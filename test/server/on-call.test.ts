import { DAY, HOUR } from '@tradesman/contract/rules/durations';
import { expect, test } from 'vitest';
import { goOnCall, minutesAfterNoon, newOnCall, ON_CALL_PHONE, RATES } from '../support/on-call';
import { afterNoon, newCustomer, newOperator, newTradesperson, PARIS, signUp } from '../support/people';
import { useServer } from './use-server';

const server = useServer();

type Viewer = typeof server.anonymous;

/** What the search for those on call, the ordinary search and the profile each say. */
async function seenBy(viewer: Viewer, { id }: { id: string }) {
  const resultOf = async (onCall: boolean) => {
    const { items } = await viewer.get(
      `/tradespeople?lat=${PARIS.lat}&lon=${PARIS.lon}&radiusKm=5&limit=100&onCall=${onCall}`,
    );
    return items.find((item) => item.id === id)?.onCall;
  };
  return [
    await resultOf(true),
    await resultOf(false),
    (await viewer.send('GET', `/tradespeople/${id}`)).body.onCall,
  ];
}

const publicPage = async (pro: Viewer) => (await fetch((await pro.get('/me/profile')).pageUrl)).text();

test('their rates show until the time that they set, and it ends with no minute job', async () => {
  const [customer, pro] = [await newCustomer(server), await newOnCall(server)];
  const onCall = {
    ...RATES,
    phone: ON_CALL_PHONE,
    until: '2027-01-08T07:00:00.000Z',
    localUntil: '2027-01-08T08:00+01:00',
  };
  server.clock.stopAt(afterNoon(20 * HOUR - 1));
  expect(await seenBy(customer, pro)).toEqual([onCall, onCall, onCall]);
  expect(await publicPage(pro)).toContain('€60 call-out · €50 an hour');

  server.clock.stopAt(afterNoon(20 * HOUR));
  expect(await seenBy(customer, pro)).toEqual([undefined, null, null]);
  expect((await pro.get('/me/on-call')).onCall).toBeNull();
  expect(await publicPage(pro)).not.toContain('call-out');
});

test('stopping takes effect at once, and can be sent twice', async () => {
  const [customer, pro] = [await newCustomer(server), await newOnCall(server)];
  await pro.delete('/me/on-call');
  await pro.delete('/me/on-call');
  expect(await seenBy(customer, pro)).toEqual([undefined, null, null]);
});

test('their number reaches no guest, public page or suspended account, and nothing crosses a block', async () => {
  const pro = await newOnCall(server);
  const noNumber = Array(3).fill(expect.objectContaining({ ...RATES, phone: null }));
  expect(await seenBy(server.anonymous, pro)).toEqual(noNumber);
  expect(await publicPage(pro)).not.toContain(ON_CALL_PHONE.slice(3));

  const [suspended, operator] = [await newCustomer(server), await newOperator(server)];
  await operator.put(`/operator/accounts/${suspended.id}/suspension`, { reason: 'Nuisance calls.' });
  expect(await seenBy(suspended, pro)).toEqual(noNumber);

  const [blocked, blocker] = [await newCustomer(server), await newCustomer(server)];
  await pro.put(`/me/blocks/${blocked.id}`);
  await blocker.put(`/me/blocks/${pro.id}`);
  for (const viewer of [blocked, blocker])
    expect(await seenBy(viewer, pro)).toEqual([undefined, undefined, null]);
});

test.each([
  [{ until: minutesAfterNoon(0) }, 'until'],
  [{ until: afterNoon(DAY + 1).toISOString() }, 'until'],
  [{ calloutFee: -1 }, 'calloutFee'],
  [{ calloutFee: 60.001 }, 'calloutFee'],
  [{ hourlyRate: 50.5, currency: 'JPY' }, 'hourlyRate'],
  [{ currency: 'ABC' }, 'currency'],
])('%o is refused, and what was set stays', async (changes, field) => {
  const until = afterNoon(DAY).toISOString();
  const pro = await newOnCall(server, {}, { until });
  const { status, body } = await pro.send('PUT', '/me/on-call', { until, ...RATES, ...changes });
  expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  expect((await pro.get('/me/on-call')).onCall).toMatchObject({ until, ...RATES });
});

test('they are told when an urgent call would not reach them', async () => {
  const pro = await newTradesperson(server);
  expect((await goOnCall(pro)).warning).toBeNull();
  await pro.patch('/me', { notificationsOn: false });
  expect((await goOnCall(pro)).warning).toMatch(/alerts are switched off/);

  const hidden = await newTradesperson(server, { profile: { active: false } });
  expect((await goOnCall(hidden)).warning).toMatch(/Nobody can find you/);
  expect(await seenBy(await newCustomer(server), hidden)).toEqual([undefined, undefined, null]);

  const newcomer = await signUp(server, 'tradesperson', 'New Keys');
  await expect(goOnCall(newcomer)).rejects.toThrow(/Save your profile/);
});

test('the times to choose from are whole hours at the door, and the last can be chosen', async () => {
  const pro = await newTradesperson(server, { profile: { timezone: 'Asia/Kathmandu' } });
  const { endings } = await pro.get('/me/on-call');
  expect([endings[0]!.localUntil, endings.at(-1)!.localUntil]).toEqual([
    '2027-01-07T17:00+05:45',
    '2027-01-08T16:00+05:45',
  ]);
  expect((await goOnCall(pro, { until: endings.at(-1)!.until })).onCall).toMatchObject(endings.at(-1)!);
});

test('a profile states a fee and a rate, and a save that leaves them out keeps them', async () => {
  const pro = await newTradesperson(server);
  const { calloutFee, hourlyRate, currency, ...rest } = await pro.get('/me/profile');
  const save = async (rates: object) => (await pro.send('PUT', '/me/profile', { ...rest, ...rates })).body;
  expect([calloutFee, hourlyRate, currency]).toEqual([null, null, null]);

  const stated = { calloutFee: 0, hourlyRate: 55.1, currency: 'EUR' };
  await save({ calloutFee: 0, hourlyRate: 55.1 });
  expect(await save({})).toMatchObject(stated);
  expect(await server.anonymous.get(`/tradespeople/${pro.id}`)).toMatchObject(stated);
  expect(await publicPage(pro)).toContain('No call-out fee · €55.10 an hour');

  expect((await save({ currency: 'JPY' })).error.fields).toEqual({
    hourlyRate: 'An amount in JPY has no decimals.',
  });
  expect(await save({ calloutFee: null })).toMatchObject({ ...stated, calloutFee: null });
  expect(await save({ hourlyRate: null })).toMatchObject({ hourlyRate: null, currency: null });

  const newcomer = await signUp(server, 'tradesperson', 'New Keys');
  const { body } = await newcomer.send('PUT', '/me/profile', { ...rest, hourlyRate: 40 });
  expect(Object.keys(body.error.fields)).toEqual(['currency']);
});
