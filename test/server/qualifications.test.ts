import { beforeAll, expect, test } from 'vitest';
import { inboxOf, newCustomer, newOperator, newTradesperson, PARIS, type Person } from '../support/people';
import { statusesOf } from '../support/photos';
import { documentPhoto, judge, newQualification } from '../support/qualifications';
import { useServer } from './use-server';

const server = useServer();
let customer: Person;
let operator: Person;
beforeAll(async () => {
  customer = await newCustomer(server);
  operator = await newOperator(server);
});

const shownOn = async (plumber) => (await customer.get(`/tradespeople/${plumber.id}`)).qualifications;
const noticesInOrder = async (plumber) => (await inboxOf(plumber)).reverse();
const idsToCheck = async (asker) =>
  (await asker.get('/operator/qualifications?limit=100')).items.map(({ id }) => id);

async function hasBadge(plumber) {
  const { items } = await customer.get(
    `/tradespeople?lat=${PARIS.lat}&lon=${PARIS.lon}&radiusKm=5&checkedOnly=true`,
  );
  return items.some(({ id, checked }) => id === plumber.id && checked);
}

test('it is self-declared until an operator checks it, and again once edited', async () => {
  const plumber = await newTradesperson(server);
  const added = await newQualification(plumber, { checkedOn: '2027-01-01', status: 'checked' });
  const shown = {
    id: added.id,
    kind: 'certificate',
    title: 'Gas certificate',
    issuer: 'Example Gas Board',
    expiresOn: '2027-02-28',
  };
  expect(await shownOn(plumber)).toEqual([{ ...shown, checkedOn: null }]);
  expect(await hasBadge(plumber)).toBe(false);
  expect(await idsToCheck(operator)).toContain(added.id);

  await judge(operator, added);
  expect(await shownOn(plumber)).toEqual([{ ...shown, checkedOn: '2027-01-07' }]);
  expect(await hasBadge(plumber)).toBe(true);
  expect(await idsToCheck(operator)).not.toContain(added.id);
  expect(await noticesInOrder(plumber)).toMatchObject([
    { kind: 'qualification', title: 'Qualification checked' },
  ]);

  await plumber.put(`/me/qualifications/${added.id}`, { ...added, number: 'GB-99999' });
  expect(await shownOn(plumber)).toEqual([{ ...shown, checkedOn: null }]);
  expect(await hasBadge(plumber)).toBe(false);
  expect(await idsToCheck(operator)).toContain(added.id);
});

test('a check of a version that has since been edited is refused', async () => {
  const plumber = await newTradesperson(server);
  const seen = await newQualification(plumber);
  const edited = await plumber.put(`/me/qualifications/${seen.id}`, { ...seen, title: 'Master plumber' });

  expect((await judge(operator, seen)).code).toBe('wrong_status');
  expect(await hasBadge(plumber)).toBe(false);
  expect((await judge(operator, edited)).body.status).toBe('checked');
});

test('nobody checks their own, not even an operator', async () => {
  const plumber = await newTradesperson(server);
  const added = await newQualification(plumber);
  expect((await judge(plumber, added)).code).toBe('forbidden');
  expect((await judge(customer, added)).code).toBe('forbidden');

  await newOperator(server, plumber);
  expect((await judge(plumber, added)).code).toBe('forbidden');
  expect(await idsToCheck(plumber)).not.toContain(added.id);
});

test('a rejected one leaves the profile, and its owner is told why', async () => {
  const plumber = await newTradesperson(server);
  const added = await newQualification(plumber);
  await judge(operator, added);
  await judge(operator, added, { status: 'rejected', reason: 'The issuer has withdrawn it.' });

  expect(await shownOn(plumber)).toEqual([]);
  expect(await hasBadge(plumber)).toBe(false);
  expect((await noticesInOrder(plumber)).at(-1).body).toContain('The issuer has withdrawn it.');
  expect((await plumber.get('/me/qualifications')).items).toMatchObject([{ status: 'rejected' }]);
});

test('saving one unchanged keeps its verdict', async () => {
  const plumber = await newTradesperson(server);
  const added = await newQualification(plumber);
  for (const verdict of [{ status: 'checked' }, { status: 'rejected', reason: 'Forged' }]) {
    await judge(operator, added, verdict);
    expect((await plumber.put(`/me/qualifications/${added.id}`, added)).status).toBe(verdict.status);
  }
  expect(await shownOn(plumber)).toEqual([]);
});

test('after a rejection, one that is edited or added again shows only once it is checked', async () => {
  const plumber = await newTradesperson(server);
  const rejected = await newQualification(plumber);
  const path = `/me/qualifications/${rejected.id}`;
  await judge(operator, rejected, { status: 'rejected', reason: 'Forged' });

  expect(await plumber.put(path, { ...rejected, number: 'GB-1' })).toMatchObject({ withheld: true });
  expect(await idsToCheck(operator)).toContain(rejected.id);
  expect(await shownOn(plumber)).toEqual([]);
  await plumber.delete(path);
  const again = await newQualification(plumber);
  expect(await shownOn(plumber)).toEqual([]);

  await judge(operator, again);
  await newQualification(plumber);
  expect(await shownOn(plumber)).toMatchObject([{ id: again.id }, { checkedOn: null }]);
});

test('a new name has to be checked again, unless only its case or accents differ', async () => {
  const plumber = await newTradesperson(server, { displayName: 'Rene Lefevre' });
  const [checked, beingChecked] = [await newQualification(plumber), await newQualification(plumber)];
  await judge(operator, checked);
  await plumber.patch('/me', { displayName: 'René LEFÈVRE' });
  expect(await hasBadge(plumber)).toBe(true);

  await plumber.patch('/me', { displayName: 'National Gas Board' });
  expect(await hasBadge(plumber)).toBe(false);
  expect(await shownOn(plumber)).toMatchObject([{ checkedOn: null }, { checkedOn: null }]);
  expect(await idsToCheck(operator)).toContain(checked.id);
  expect((await noticesInOrder(plumber)).at(-1).title).toBe('Qualification to be checked again');
  expect((await judge(operator, beingChecked)).code).toBe('wrong_status');
});

test('it lapses at the end of its last day, after one warning', async () => {
  const plumber = await newTradesperson(server);
  await judge(operator, await newQualification(plumber));
  const newsSinceCheck = async () => (await noticesInOrder(plumber)).slice(1).map(({ title }) => title);

  await server.travelTo('2027-01-29T22:59Z');
  expect(await newsSinceCheck()).toEqual([]);

  await server.travelTo('2027-01-29T23:00Z');
  await server.travelTo('2027-02-28T22:59Z');
  expect(await newsSinceCheck()).toEqual(['A qualification expires soon']);
  expect((await plumber.get('/me/qualifications')).items).toMatchObject([
    { status: 'checked', lapsesSoon: true },
  ]);
  expect(await hasBadge(plumber)).toBe(true);

  server.clock.stopAt(new Date('2027-02-28T23:00Z'));
  expect(await shownOn(plumber)).toEqual([]);
  expect(await hasBadge(plumber)).toBe(false);

  await Promise.all([server.travelTo('2027-02-28T23:00Z'), server.travelTo('2027-02-28T23:00Z')]);
  expect(await newsSinceCheck()).toEqual(['A qualification expires soon', 'A qualification has expired']);
  expect((await plumber.get('/me/qualifications')).items).toMatchObject([{ status: 'lapsed' }]);
});

test('it may never expire, but cannot have expired already', async () => {
  const plumber = await newTradesperson(server);
  await expect(newQualification(plumber, { expiresOn: '2027-01-06' })).rejects.toThrow(
    'That date has passed.',
  );
  await judge(operator, await newQualification(plumber, { expiresOn: null }));
  expect(await hasBadge(plumber)).toBe(true);
});

test('its photo is for its owner and operators, and goes when it is replaced or removed', async () => {
  const [plumber, rival] = [await newTradesperson(server), await newTradesperson(server)];
  const added = await newQualification(plumber);
  const path = `/me/qualifications/${added.id}`;

  expect(await statusesOf(added.photoUrl, plumber, operator, customer, rival, server.anonymous)).toEqual([
    200, 200, 404, 404, 401,
  ]);
  expect((await rival.send('POST', '/me/qualifications', added)).code).toBe('invalid');
  expect((await rival.send('PUT', path, added)).code).toBe('not_found');
  expect((await rival.send('DELETE', path)).code).toBe('not_found');

  const { url } = await plumber.post('/photos', await documentPhoto());
  await judge(operator, await plumber.put(path, { ...added, photoUrl: url }));
  expect(await statusesOf(added.photoUrl, plumber)).toEqual([404]);

  await plumber.delete(path);
  expect(await statusesOf(url, plumber)).toEqual([404]);
  expect(await hasBadge(plumber)).toBe(false);
});
