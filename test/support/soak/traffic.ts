import type { Job } from '@tradesman/contract/api/jobs';
import { DAY, HOUR, MINUTE } from '@tradesman/contract/rules/durations';
import fc from 'fast-check';
import { RATES } from '../on-call';
import { bookingRequest, PARIS, visitAt, type Person, type Tradesperson } from '../people';
import { enquiryTo, quoteOf } from '../quotes';
import { followUp, SEQUELS, type Aftermath } from './after-the-work';
import type { Cluster } from './cluster';
import { keepLedger } from './ledger';

export interface Town {
  customers: Person[];
  tradespeople: Tradesperson[];
}

interface Plan extends Aftermath {
  kind: (typeof KINDS)[number];
  customer: Person;
  tradesperson: Tradesperson;
  rival: Tradesperson;
  halfHoursAhead: number;
  life: string[];
  reading: string;
}

const KINDS = ['request', 'request', 'request', 'request', 'enquiry', 'urgentCall', 'ownJob'] as const;
const COMPLETION = ['confirmed', 'in_progress', 'completed'];
const LIVES = [[], ['declined'], ['confirmed'], ['confirmed', 'cancelled'], COMPLETION, COMPLETION];

/** Customers and tradespeople going about their business on both servers, and a ledger of what they were told. */
export function createTraffic(cluster: Cluster, { customers, tradespeople }: Town, seed: number) {
  const callers = keepLedger(cluster);
  const { ledger, send } = callers;

  const plans = fc.record<Plan>({
    kind: fc.constantFrom(...KINDS),
    customer: fc.constantFrom(...customers),
    tradesperson: fc.constantFrom(...tradespeople),
    rival: fc.constantFrom(...tradespeople),
    // Jobs last an hour and start on the half hour, so neighbours overlap too.
    halfHoursAhead: fc.nat(80),
    life: fc.constantFrom(...LIVES),
    stars: fc.integer({ min: 1, max: 5 }),
    sequel: fc.constantFrom(...SEQUELS),
    reading: fc.constantFrom(
      '/bookings',
      '/notifications',
      '/me/invoices',
      '/me/logbook',
      `/tradespeople?lat=${PARIS.lat}&lon=${PARIS.lon}&radiusKm=10&sort=earliest`,
    ),
  });

  const fromNow = (milliseconds: number) => new Date(cluster.now() + milliseconds).toISOString();
  const startOf = ({ halfHoursAhead }: Plan, daysLater = 0) =>
    fromNow(3 * HOUR + halfHoursAhead * 30 * MINUTE + daysLater * DAY);
  const twoDaysOf = (plan: Plan) => [visitAt(startOf(plan)), visitAt(startOf(plan, 1))];

  /** Notes a job's new visits, and takes the first through the rest of its life. */
  async function carryOn(plan: Aftermath & Pick<Plan, 'life'>, visits: Job['bookings'] = []) {
    for (const { id, status } of visits) ledger.statuses.push({ id, status });
    const [first] = visits;
    if (!first) return;
    for (const status of plan.life.slice(plan.life.indexOf(first.status) + 1)) {
      const actor = (status === 'cancelled' && plan.customer) || plan.tradesperson;
      const change = { status, reason: 'Plans changed.' };
      if (!(await send(actor, 'PATCH', `/bookings/${first.id}/status`, change))) return;
      ledger.statuses.push({ id: first.id, status });
    }
    if (plan.life === COMPLETION) await followUp(callers, plan, first);
  }

  async function request(plan: Plan) {
    const asked = bookingRequest(plan.tradesperson, { slotStart: startOf(plan) });
    const booking = await send(plan.customer, 'POST', '/bookings', asked);
    if (booking) await carryOn(plan, [booking]);
  }

  /** Each of those asked writes and quotes, and the customer accepts every quote at once. */
  async function enquiry(plan: Plan, visits = twoDaysOf(plan), urgent = false) {
    const { customer } = plan;
    const asked = [...new Set([plan.tradesperson, plan.rival])];
    const sent = await send(customer, 'POST', '/enquiries', enquiryTo(asked, { urgent }));
    if (!sent) return;

    const offers: { id: string; tradesperson: Tradesperson }[] = [];
    for (const job of sent.jobs) {
      const tradesperson = asked.find(({ id }) => id === job.tradespersonId)!;
      await send(tradesperson, 'POST', `/jobs/${job.id}/messages`, { text: 'How high is it?' });
      const quote = await send(tradesperson, 'POST', `/jobs/${job.id}/quotes`, quoteOf(900, { visits }));
      if (quote) offers.push({ id: quote.id, tradesperson });
    }
    await Promise.all(
      offers.map(async ({ id, tradesperson }) => {
        const job = await send(customer, 'PATCH', `/quotes/${id}`, { status: 'accepted' });
        await carryOn({ ...plan, tradesperson }, job?.bookings);
      }),
    );
    await send(customer, 'DELETE', `/enquiries/${sent.id}`);
  }

  /** The rival may or may not be on call. */
  async function urgentCall(plan: Plan) {
    await send(plan.tradesperson, 'PUT', '/me/on-call', { ...RATES, until: fromNow(20 * HOUR) });
    await enquiry(plan, [visitAt(fromNow(90 * MINUTE))], true);
  }

  async function ownJob(plan: Plan) {
    const client = await send(plan.tradesperson, 'POST', '/me/clients', { name: 'Mrs Patel' });
    if (!client) return;
    const details = { clientId: client.id, title: 'Outside tap', visits: twoDaysOf(plan) };
    const job = await send(plan.tradesperson, 'POST', '/me/jobs', details);
    await carryOn({ ...plan, customer: undefined }, job?.bookings);
  }

  async function attemptBooking() {
    const plan = fc.sample(plans, { seed: seed * 1e6 + ledger.attempts++, numRuns: 1, unbiased: true })[0]!;
    if (ledger.attempts % 4 === 0) await send(plan.customer, 'GET', plan.reading);
    await { request, enquiry, urgentCall, ownJob }[plan.kind](plan);
  }

  return { ledger, attemptBooking };
}
