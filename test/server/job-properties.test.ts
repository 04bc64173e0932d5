import type { Job } from '@tradesman/contract/api/jobs';
import { DAY } from '@tradesman/contract/rules/durations';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cases } from '../support/effort';
import { newCustomer, newTradesperson, THURSDAY_NOON, visitAt } from '../support/people';
import { accept, enquiryTo, quoteOf } from '../support/quotes';
import { countOverlaps } from '../support/soak/audit';
import { useServer } from './use-server';

const server = useServer();

const answerQuote = (person, quote, status) => person.send('PATCH', `/quotes/${quote.id}`, { status });

const ACTIONS = {
  quote: ({ mason, job, visits, price }) => mason.send('POST', `${job}/quotes`, quoteOf(price, { visits })),
  'quote without dates': ({ mason, job, price }) =>
    mason.send('POST', `${job}/quotes`, quoteOf(price, { adds: false })),
  'offer to look': ({ mason, job, visits }) =>
    mason.send('POST', `${job}/visit-offers`, { visits, lookOnly: true }),
  accept: ({ customer, quote }) => quote && accept(customer, quote),
  'turn down': ({ customer, quote }) => quote && answerQuote(customer, quote, 'declined'),
  withdraw: ({ mason, quote }) => quote && answerQuote(mason, quote, 'withdrawn'),
  decline: ({ mason, job }) => mason.send('PATCH', `${job}/status`, { status: 'declined' }),
  cancel: ({ customer, job }) =>
    customer.send('PATCH', `${job}/status`, { status: 'cancelled', reason: 'Sorry.' }),
  write: ({ mason, job }) => mason.send('POST', `${job}/messages`, { text: 'How high is it?' }),
  'add an own job': ({ mason, clientId, visits }) =>
    mason.send('POST', '/me/jobs', { clientId, title: 'Steps', visits }),
  'take the quote’s last day': ({ mason, clientId, visits, quote }) =>
    ACTIONS['add an own job']({ mason, clientId, visits: [quote?.visits.at(-1) ?? visits[0]] }),
  block: ({ customer, mason }) => mason.send('PUT', `/me/blocks/${customer.id}`),
  unblock: ({ customer, mason }) => mason.send('DELETE', `/me/blocks/${customer.id}`),
  'wait 15 days': () => server.travelTo(server.clock.now().getTime() + 15 * DAY),
};
const COMMONEST = ['quote', 'quote', 'quote', 'accept', 'accept', 'accept', 'take the quote’s last day'];

const step = fc.record({
  action: fc.constantFrom(...COMMONEST, ...Object.keys(ACTIONS)),
  asked: fc.nat(1),
  // Few days, so that visits often collide.
  days: fc.subarray([11, 12, 13, 14, 15, 16], { minLength: 1, maxLength: 3 }),
  price: fc.integer({ min: 1, max: 5000 }),
});

// Chance seldom lines these up.
const ACCEPTED_TOO_LATE = ['quote', 'take the quote’s last day', 'accept'].map((action) => ({
  action,
  asked: 0,
  days: [11, 12],
  price: 90,
}));

test('whatever a customer, two tradespeople and the clock do, an enquiry’s jobs stay whole and discreet', async () => {
  const seen = new Set<string>();
  const property = fc.asyncProperty(fc.array(step, { minLength: 16, maxLength: 16 }), async (steps) => {
    server.clock.stopAt(new Date(THURSDAY_NOON));
    const [customer, ...masons] = await Promise.all([
      newCustomer(server),
      newTradesperson(server),
      newTradesperson(server),
    ]);
    let enquiry = await customer.post('/enquiries', enquiryTo(masons));

    for (const { action, asked, days, price } of steps) {
      const mason = masons[asked]!;
      const { id, clientId, quotes } = enquiry.jobs[asked]!;
      const visits = days.map((day) => visitAt(`2027-10-${day}T08:00:00.000Z`));
      const job = `/jobs/${id}` as const;
      const reply = await ACTIONS[action]({
        customer,
        mason,
        job,
        clientId,
        visits,
        price,
        quote: quotes.at(-1),
      });

      const before = enquiry;
      enquiry = await customer.get(`/enquiries/${enquiry.id}`);
      if (reply?.code) {
        expect(['wrong_status', 'slot_taken']).toContain(reply.code);
        expect(enquiry).toEqual(before);
        seen.add(`${action}: ${reply.code}`);
      }
      expect(enquiry.jobs.filter(hasWon).length).toBeLessThan(2);
      enquiry.jobs.forEach(expectWhole);
      expectDiscreet(await mason.get(job), [enquiry.id, masons[1 - asked]!.id]);
      for (const each of enquiry.jobs) seen.add(each.enquiry!.status);
    }
  });
  await fc.assert(property, {
    seed: 18,
    numRuns: cases(8),
    examples: [[ACCEPTED_TOO_LATE]],
    endOnFailure: true,
    unbiased: true,
  });
  expect(await countOverlaps(server.db)).toBe(0);
  expect([...seen]).toEqual(
    expect.arrayContaining(['agreed', 'declined', 'closed', 'lapsed', 'accept: slot_taken']),
  );
});

const acceptedOf = ({ quotes }: Job) => quotes.filter(({ status }) => status === 'accepted');
const hasWon = (job: Job) => acceptedOf(job).some(({ lookOnly }) => !lookOnly);

function expectWhole(job: Job) {
  const accepted = acceptedOf(job);
  expect(job.bookings.map(({ slotStart }) => slotStart)).toEqual(
    accepted.flatMap(({ visits }) => visits.map(({ start }) => start)).toSorted(),
  );
  const priced = accepted.filter(({ lines }) => lines.length > 0);
  expect(job.agreedPrice ?? 0).toBe(priced.reduce((sum, { adds, total }) => (adds ? sum : 0) + total, 0));

  const open = job.quotes.filter(({ status }) => status === 'open');
  expect(open.filter(({ lines }) => lines.length > 0).length).toBeLessThan(2);
  if (job.frozen || ['declined', 'closed'].includes(job.enquiry!.status))
    expect([...open, ...job.bookings.filter(({ status }) => status !== 'cancelled')]).toEqual([]);
}

function expectDiscreet(job: Job, secrets: string[]) {
  expect(job.addressLine !== null).toBe(job.bookings.some(({ status }) => status === 'confirmed'));
  for (const secret of secrets) expect(JSON.stringify(job)).not.toContain(secret);
}
