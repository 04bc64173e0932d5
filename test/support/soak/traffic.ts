import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Job } from '@tradesman/contract/api/jobs';
import { DAY, HOUR, MINUTE } from '@tradesman/contract/rules/durations';
import fc from 'fast-check';
import { bookingRequest, PARIS, visitAt, type Person, type Tradesperson } from '../people';
import { enquiryTo, quoteOf } from '../quotes';
import type { Cluster } from './cluster';

export interface Town {
  customers: Person[];
  tradespeople: Tradesperson[];
}

export type Ledger = ReturnType<typeof createTraffic>['ledger'];

interface Plan {
  kind: (typeof KINDS)[number];
  customer: Person;
  tradesperson: Tradesperson;
  rival: Tradesperson;
  halfHoursAhead: number;
  life: string[];
  stars: number;
  reading: string;
}

const KINDS = ['request', 'request', 'request', 'request', 'enquiry', 'ownJob'] as const;
const LIVES = [
  [],
  ['declined'],
  ['confirmed'],
  ['confirmed', 'cancelled'],
  ['confirmed', 'in_progress', 'completed'],
];
const TRIES = 4;

/** Customers and tradespeople going about their business on both servers, and a ledger of what they were told. */
export function createTraffic(cluster: Cluster, { customers, tradespeople }: Town, seed: number) {
  const ledger = {
    attempts: 0,
    /** How many replies had each status. 0 stands for none. */
    replies: new Map<number, number>(),
    slowestMs: 0,
    statuses: [] as { id: string; status: string }[],
    reviewIds: [] as string[],
    messageIds: [] as string[],
    quoteIds: [] as string[],
  };

  const plans = fc.record<Plan>({
    kind: fc.constantFrom(...KINDS),
    customer: fc.constantFrom(...customers),
    tradesperson: fc.constantFrom(...tradespeople),
    rival: fc.constantFrom(...tradespeople),
    // Jobs last an hour and start on the half hour, so neighbours overlap too.
    halfHoursAhead: fc.nat(80),
    life: fc.constantFrom(...LIVES),
    stars: fc.integer({ min: 1, max: 5 }),
    reading: fc.constantFrom(
      '/bookings',
      '/notifications',
      `/tradespeople?lat=${PARIS.lat}&lon=${PARIS.lon}&radiusKm=10&sort=earliest`,
    ),
  });

  let turn = 0;

  /** Tries again after an outage, as the app does. */
  async function send(person: Person, method: string, path: string, body?: unknown) {
    const headers = { 'idempotency-key': randomUUID() };
    for (let tries = 0; tries < TRIES; tries++) {
      const { server } = cluster.members[turn++ % 2]!;
      const sentAt = performance.now();
      const reply = await server
        .as(person)
        .send(method, path, body, headers)
        .catch(() => undefined);
      const status = reply?.status ?? 0;
      ledger.slowestMs = Math.max(ledger.slowestMs, performance.now() - sentAt);
      ledger.replies.set(status, (ledger.replies.get(status) ?? 0) + 1);
      if (reply && status !== 503) return status < 300 ? reply.body : undefined;
      await sleep(100);
    }
  }

  const startOf = ({ halfHoursAhead }: Plan, daysLater = 0) =>
    new Date(cluster.now() + 3 * HOUR + halfHoursAhead * 30 * MINUTE + daysLater * DAY).toISOString();
  const twoDaysOf = (plan: Plan) => [visitAt(startOf(plan)), visitAt(startOf(plan, 1))];

  function noteVisits(job: Job | undefined) {
    for (const { id } of job?.bookings ?? []) ledger.statuses.push({ id, status: 'confirmed' });
  }

  async function request(plan: Plan) {
    const { customer, tradesperson, life, stars } = plan;
    const slotStart = startOf(plan);
    const booking = await send(customer, 'POST', '/bookings', bookingRequest(tradesperson, { slotStart }));
    if (!booking) return;
    const { id } = booking;
    ledger.statuses.push({ id, status: 'requested' });

    for (const status of life) {
      const actor = status === 'cancelled' ? customer : tradesperson;
      if (!(await send(actor, 'PATCH', `/bookings/${id}/status`, { status, reason: 'Plans changed.' })))
        return;
      ledger.statuses.push({ id, status });
    }
    const review =
      life.at(-1) === 'completed' && (await send(customer, 'POST', '/reviews', { bookingId: id, stars }));
    if (review) ledger.reviewIds.push(review.id);
  }

  /** Each of those asked writes and quotes, and the customer accepts every quote at once. */
  async function enquiry(plan: Plan) {
    const { customer } = plan;
    const asked = [...new Set([plan.tradesperson, plan.rival])];
    const sent = await send(customer, 'POST', '/enquiries', enquiryTo(asked));
    if (!sent) return;

    const quoteIds: string[] = [];
    for (const [index, tradesperson] of asked.entries()) {
      const job = `/jobs/${sent.jobs[index].id}`;
      const question = await send(tradesperson, 'POST', `${job}/messages`, { text: 'How high is it?' });
      if (question) ledger.messageIds.push(question.id);
      const quote = await send(
        tradesperson,
        'POST',
        `${job}/quotes`,
        quoteOf(900, { visits: twoDaysOf(plan) }),
      );
      if (quote) quoteIds.push(quote.id);
    }
    ledger.quoteIds.push(...quoteIds);
    const accepting = quoteIds.map((id) => send(customer, 'PATCH', `/quotes/${id}`, { status: 'accepted' }));
    (await Promise.all(accepting)).forEach(noteVisits);
    await send(customer, 'DELETE', `/enquiries/${sent.id}`);
  }

  async function ownJob(plan: Plan) {
    const client = await send(plan.tradesperson, 'POST', '/me/clients', { name: 'Mrs Patel' });
    if (!client) return;
    const job = { clientId: client.id, title: 'Outside tap', visits: twoDaysOf(plan) };
    noteVisits(await send(plan.tradesperson, 'POST', '/me/jobs', job));
  }

  async function attemptBooking() {
    const plan = fc.sample(plans, { seed: seed * 1e6 + ledger.attempts++, numRuns: 1, unbiased: true })[0]!;
    if (ledger.attempts % 4 === 0) await send(plan.customer, 'GET', plan.reading);
    await { request, enquiry, ownJob }[plan.kind](plan);
  }

  return { ledger, attemptBooking };
}
