import { expect, test } from 'vitest';
import { eventsIn } from '../support/calendar';
import { findInDatabase } from '../support/dump';
import { watchLog } from '../support/log-watch';
import { newBooking, newCustomer, newParties, PASSWORD, type Person } from '../support/people';
import { useOwnServer } from './use-server';

const watch = watchLog();
const server = useOwnServer({ log: watch.log, prepare: ({ http }) => watch.noteRequestsTo(http) });
const ADDRESS = 'Flat 2, 8 Example Road; rear door';

const feedOf = async (person: Person): Promise<string> => (await person.post('/me/calendar-feed')).url;
const textOf = async (url: string) => (await fetch(url)).text();
const eventsOf = async (url: string) => eventsIn(await textOf(url));
const statusOf = async (url: string) => (await fetch(url)).status;

async function job(status: string) {
  const [customer, plumber] = await newParties(server);
  const { id } = await newBooking(customer, plumber, {
    status,
    addressLine: ADDRESS,
    accessNotes: 'Code 73K9',
  });
  const [ownFeed, proFeed] = await Promise.all([feedOf(customer), feedOf(plumber)]);
  return { customer, plumber, id, path: `/bookings/${id}`, ownFeed, proFeed };
}

test('one event follows a booking through confirmation, a move and cancellation', async () => {
  const { customer, plumber, id, path, ownFeed } = await job('requested');
  expect((await fetch(ownFeed)).headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(await eventsOf(ownFeed)).toEqual([
    {
      uid: id,
      sequence: 0,
      status: 'TENTATIVE',
      start: '2027-01-11T09:00:00Z',
      end: '2027-01-11T10:00:00Z',
      title: 'Requested: Fix a leak · Marais Plumbing',
      location: ADDRESS,
      notes: `The pipe under the kitchen sink drips.\n\n${server.url}/app/booking/${id}`,
    },
  ]);

  await plumber.patch(`${path}/status`, { status: 'confirmed' });
  expect(await eventsOf(ownFeed)).toMatchObject([{ uid: id, sequence: 1, status: 'CONFIRMED' }]);
  const proposal = await plumber.post(`${path}/proposals`, { slotStart: '2027-01-13T13:00Z' });
  await customer.patch(`${path}/proposals/${proposal.id}`, { status: 'accepted' });
  expect(await eventsOf(ownFeed)).toMatchObject([{ uid: id, sequence: 2, start: '2027-01-13T13:00:00Z' }]);
  await customer.patch(`${path}/status`, { status: 'cancelled' });
  expect(await eventsOf(ownFeed)).toMatchObject([
    { uid: id, sequence: 3, status: 'CANCELLED', title: 'Cancelled: Fix a leak · Marais Plumbing' },
  ]);
  await server.travelTo('2027-04-14T00:00Z');
  expect(await eventsOf(ownFeed)).toEqual([]);
});

test('a tradesperson’s feed has the address exactly while the app does, and never the door code', async () => {
  const { plumber, path, proFeed } = await job('requested');
  async function expectAddress(isShown: boolean) {
    const unfolded = (await textOf(proFeed)).replaceAll('\r\n ', '');
    expect(eventsIn(unfolded)).toHaveLength(1);
    expect(unfolded.includes('Example Road')).toBe(isShown);
    expect(unfolded).not.toContain('73K9');
    expect((await plumber.get(path)).addressLine).toBe(isShown ? ADDRESS : null);
  }

  await expectAddress(false);
  for (const status of ['confirmed', 'in_progress', 'completed']) {
    await plumber.patch(`${path}/status`, { status });
    await expectAddress(true);
  }
  await server.travelTo('2027-02-07T00:00Z');
  await expectAddress(false);
});

test('deletion stops a feed at once, and takes the person out of the other party’s', async () => {
  const { customer, ownFeed, proFeed } = await job('confirmed');
  await customer.delete('/me');
  expect(await statusOf(ownFeed)).toBe(404);
  const events = await eventsOf(proFeed);
  expect(events).toMatchObject([{ title: 'Cancelled: Fix a leak · Former customer' }]);
  expect(JSON.stringify(events)).not.toMatch(/Example Road|kitchen|Camille/);
});

test('a link is neither stored nor logged, and ends when replaced or turned off, or the password changes', async () => {
  const customer = await newCustomer(server);
  const [first, second] = [await feedOf(customer), await feedOf(customer)];
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
  const token = second.split('/').at(-2)!;
  expect(await findInDatabase(server.db, [token, Buffer.from(token).toString('hex')])).toEqual([]);

  await customer.delete('/me/calendar-feed');
  expect(await statusOf(second)).toBe(404);
  expect(await customer.get('/me/calendar-feed')).toEqual({ createdAt: null });

  const third = await feedOf(customer);
  await customer.put('/me/password', { currentPassword: PASSWORD, password: 'a spanner in the works' });
  expect(await statusOf(third)).toBe(404);

  expect(await statusOf(`${third}/mistyped`)).toBe(404);
  watch.assertNothingPersonal();
});

test('a tradesperson’s entry has directions to the position only when that is the door', async () => {
  const [customer, plumber] = await newParties(server);
  const { id } = await newBooking(customer, plumber, { exactPosition: true, lat: 48.8601, lon: 2.3502 });
  await newBooking(customer, plumber, { status: 'confirmed', slotStart: '2027-01-12T09:00Z' });
  const feed = await feedOf(plumber);
  const destinations = async () =>
    (await eventsOf(feed)).flatMap(({ notes }) => notes.match(/destination=.*/) ?? []);

  expect(await destinations()).toEqual([]);
  await plumber.patch(`/bookings/${id}/status`, { status: 'confirmed' });
  expect(await destinations()).toEqual(['destination=48.8601%2C2.3502']);
});
