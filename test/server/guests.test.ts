import { expect, onTestFinished, test } from 'vitest';
import { call, endpoints, nameOf } from '../support/every-endpoint/endpoints';
import { setScene } from '../support/every-endpoint/scene';
import { validRequest } from '../support/every-endpoint/valid-request';
import { livedInPair } from '../support/lived-in-pair';
import { markSuspended, newParties, PARIS } from '../support/people';
import { useOwnServer } from './use-server';

const server = useOwnServer({ settings: { limitRequestRates: true } });

const SEARCH = `/tradespeople?lat=${PARIS.lat}&lon=${PARIS.lon}&radiusKm=10`;

test('no endpoint gives a guest a phone number, an address, an e-mail address or a booking', async () => {
  const [scene, { customer, tradesperson, upcoming }] = await Promise.all([
    setScene(server),
    livedInPair(server),
  ]);
  const ids = { ...scene.ids, tradespeople: tradesperson.id, bookings: upcoming.id, jobs: upcoming.jobId };
  const { pageUrl } = await server.anonymous.get(`/tradespeople/${tradesperson.id}`);
  const fields = { ...scene.fields, slug: pageUrl.split('/').pop() };
  const { items: past } = await customer.get('/bookings?tab=history');
  const bookings = [upcoming, ...past].flatMap(({ id, jobId, description, photoUrls }) => [
    id,
    jobId,
    description,
    ...photoUrls,
  ]);
  const unpublished = tradesperson.shown.filter((trace) => !tradesperson.published.includes(trace));
  const secrets = [...customer.withheld, ...tradesperson.withheld, ...unpublished, ...bookings, customer.id];

  let everything = '';
  for (const endpoint of endpoints) {
    const reply = JSON.stringify(await call(server, endpoint, validRequest(endpoint, { ids, fields })));
    expect
      .soft(
        secrets.filter((secret) => reply.includes(secret)),
        nameOf(endpoint),
      )
      .toEqual([]);
    if (endpoint.access === 'guest') expect.soft(reply, nameOf(endpoint)).not.toMatch(/@example\.|\+33\d/);
    everything += reply;
  }
  const published = [...tradesperson.published, 'Tidy work.', `<title>${tradesperson.displayName}`];
  expect(published.filter((trace) => !everything.includes(trace))).toEqual([]);
});

test('a block hides a tradesperson from that account, and not from guests', async () => {
  const [customer, plumber] = await newParties(server);
  await plumber.put(`/me/blocks/${customer.id}`);
  const viewOf = async ({ get }) => ({
    found: (await get(SEARCH)).items.some(({ id }) => id === plumber.id),
    bookable: (await get(`/tradespeople/${plumber.id}`)).bookable,
    hasSlots: (await get(`/tradespeople/${plumber.id}/slots?from=2027-01-11&to=2027-01-11`)).slots.length > 0,
  });
  expect(await viewOf(customer)).toEqual({ found: false, bookable: false, hasSlots: false });
  expect(await viewOf(server.anonymous)).toEqual({ found: true, bookable: true, hasSlots: true });
});

test('a guest finds nothing of a suspended tradesperson, or of a customer', async () => {
  const [customer, plumber] = await newParties(server);
  await markSuspended(server, plumber);
  for (const { id } of [plumber, customer]) {
    for (const part of ['', '/reviews', '/stars', '/past-work'])
      expect((await server.anonymous.send('GET', `/tradespeople/${id}${part}`)).status).toBe(404);
  }
});

test('a network’s guests share a wide allowance, which leaves its accounts alone', async () => {
  const scene = await setScene(server);
  const open = endpoints.filter(({ access }) => access === 'guest');
  const refusedTo = async (token?: string) => {
    const replies = await Promise.all(
      open.map((endpoint) => call(server, endpoint, validRequest(endpoint, scene), token)),
    );
    return replies.filter(({ status }) => status === 429);
  };
  onTestFinished(() => server.db.deleteFrom('rateLimits').execute());
  await server.db.deleteFrom('rateLimits').execute();

  await refusedTo();
  await server.db.updateTable('rateLimits').set({ hits: 1400 }).execute();
  expect(await refusedTo()).toEqual([]);
  await server.db.updateTable('rateLimits').set({ hits: 6000 }).execute();
  expect(await refusedTo()).toHaveLength(open.length);
  expect(await refusedTo(scene.callersOf(open[0])[0].token)).toEqual([]);
});
