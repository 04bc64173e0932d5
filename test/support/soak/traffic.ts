import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE } from '@tradesman/contract/rules/durations';
import fc from 'fast-check';
import { bookingRequest, PARIS, type Person, type Tradesperson } from '../people';
import type { Cluster } from './cluster';

export interface Town {
  customers: Person[];
  tradespeople: Tradesperson[];
}

export type Ledger = ReturnType<typeof createTraffic>['ledger'];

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
  };

  const plans = fc.record({
    customer: fc.constantFrom(...customers),
    tradesperson: fc.constantFrom(...tradespeople),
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

  async function attemptBooking() {
    const [plan] = fc.sample(plans, { seed: seed * 1e6 + ledger.attempts++, numRuns: 1, unbiased: true });
    const { customer, tradesperson, halfHoursAhead, life, stars, reading } = plan!;
    if (ledger.attempts % 4 === 0) await send(customer, 'GET', reading);

    const slotStart = new Date(cluster.now() + 3 * HOUR + halfHoursAhead * 30 * MINUTE);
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

  return { ledger, attemptBooking };
}
