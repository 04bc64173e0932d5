import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { showInLists } from '../../app/src/data/booking-lists';
import { cases } from '../support/effort';
import { bookingRequest, newParties, newTradesperson, visitAt } from '../support/people';
import { accept } from '../support/quotes';
import { useServer } from './use-server';

const server = useServer();

const QUERIES = [
  ...['upcoming', 'history', 'requests', 'jobs'].map((tab) => ({ tab })),
  { tab: 'history', trade: 'mason' },
  ...['upcoming', 'history'].map((tab) => ({ tab, perJob: 'true' })),
];

const step = fc.record({
  action: fc.constantFrom(
    'book',
    'book',
    'confirmed',
    'in_progress',
    'completed',
    'declined',
    'write',
    'move',
    'return',
    'cancelled',
  ),
  nth: fc.nat(20),
  hour: fc.integer({ min: 10, max: 15 }),
});

test('the app’s lists stay equal to the server’s when only the booking that changed is read', async () => {
  const [customer, plumber] = await newParties(server);
  const pros = [plumber, await newTradesperson(server, { profile: { trades: ['mason'] } })];
  const client = new QueryClient();
  const lists = QUERIES.map((query) => {
    const read = () => customer.get(`/bookings?limit=2&${new URLSearchParams(query)}`);
    const observer = new InfiniteQueryObserver(client, {
      queryKey: ['/bookings', { query }, 'pages'],
      queryFn: read,
      initialPageParam: null,
      getNextPageParam: () => null,
    });
    observer.subscribe(() => {});
    return { read, cached: () => observer.getCurrentResult().data!.pages[0]! };
  });
  const settled = () => expect.poll(() => client.isFetching(), { interval: 5 }).toBe(0);
  await settled();
  const ids: string[] = [];

  for (const { action, nth, hour } of fc.sample(step, { seed: 1, numRuns: cases(40), unbiased: true })) {
    const slotStart = `2027-01-11T${hour}:00Z`;
    let id = ids.at(-1 - (nth % 3));
    if (action === 'book' || !id) {
      id = (await customer.send('POST', '/bookings', bookingRequest(pros[nth % 2]!, { slotStart }))).body.id;
      if (!id) continue;
      ids.push(id);
    }
    // The other tradesperson is refused, and so is a step that the booking's status does not allow.
    for (const pro of pros) {
      if (action === 'write') await pro.send('POST', `/bookings/${id}/messages`, { text: 'Which floor?' });
      else if (action === 'move') {
        const { body } = await pro.send('POST', `/bookings/${id}/proposals`, { slotStart });
        await customer.send('PATCH', `/bookings/${id}/proposals/${body.id}`, { status: 'accepted' });
      } else if (action === 'return') {
        const { jobId } = await customer.get(`/bookings/${id}`);
        const visits = [visitAt(`2027-01-12T${hour}:00Z`)];
        const offer = await pro.send('POST', `/jobs/${jobId}/visit-offers`, { visits });
        const { bookings = [] } = (await accept(customer, offer.body)).body;
        const added = bookings.find((booking) => !ids.includes(booking.id));
        if (added) ids.push((id = added.id));
      } else if (action !== 'book') await pro.send('PATCH', `/bookings/${id}/status`, { status: action });
    }

    showInLists(client, await customer.get(`/bookings/${id}`));
    await settled();
    for (const { read, cached } of lists) {
      const { items, nextCursor } = await read();
      // A list may still offer a next page that has since become empty.
      expect(cached()).toMatchObject(nextCursor ? { items, nextCursor } : { items });
    }
  }
  const all = await Promise.all(ids.map((id) => customer.get(`/bookings/${id}`)));
  expect(all.length).toBeGreaterThan(8);
  expect(all.filter(({ series }) => series).length).toBeGreaterThan(3);
});
