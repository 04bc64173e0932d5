import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { countQueuedTasks } from '@tradesman/server/background/queue';
import type { Db } from '@tradesman/server/db/schema';
import { ON_CALL_PHONE } from '../on-call';
import { newCustomer, newTradesperson } from '../people';
import { openStream } from '../stream';
import { countOverlaps, countViolations, countWorkDone } from './audit';
import type { Cluster } from './cluster';
import { nuisances, type Fault } from './faults';
import { createTraffic, type Town } from './traffic';

interface SoakPlan {
  seed: number;
  outages: Record<string, Fault>;
  /** Rounds of every fault go on until there have been this many booking attempts. */
  attempts: number;
  callers: number;
  tradespeople: number;
  /** Each outage lasts this long, and until a caller has met it. As long a calm follows. */
  faultMs: number;
  /** The calm also lasts until this many bookings and status changes have been acknowledged. */
  changesBetweenFaults: number;
  /** How often the servers' clock moves on an hour. */
  hourMs: number;
  /** Waits at the end for queued mail, whose retries can be minutes apart. */
  drainQueue: boolean;
  onRecovery?: (outage: string, afterMs: number, attempts: number) => void;
}

/** Mixed traffic on two servers through rounds of faults, then an audit of the database. */
export async function runSoak(cluster: Cluster, db: Db, plan: SoakPlan) {
  const town = await populate(cluster, plan.tradespeople);
  const { ledger, attemptBooking } = createTraffic(cluster, town, plan.seed);
  const refusals = () => (ledger.replies.get(503) ?? 0) + (ledger.replies.get(0) ?? 0);

  let running = true;
  let overlaps = 0;
  async function repeat(step: () => Promise<void>) {
    while (running) await step();
  }
  async function tick() {
    await Promise.all([cluster.passAnHour(), sleep(plan.hourMs)]);
    overlaps += await countOverlaps(db);
  }

  async function holdUntil(what: string, count: () => number, more: number) {
    const goal = count() + more;
    const held = sleep(plan.faultMs);
    // One at a time, so that a slow machine is not taken for a stuck server.
    for (let next = count() + 1; next <= goal; next++) await until(what, () => count() >= next);
    await held;
  }
  const whileBookingsSucceed = () =>
    holdUntil('bookings succeed', () => ledger.statuses.length, plan.changesBetweenFaults);

  async function inflictFaults() {
    for (let round = 0; round === 0 || ledger.attempts < plan.attempts; round++) {
      const target = { cluster, db, town, victim: cluster.members[round % 2]! };
      await nuisances(target, whileBookingsSucceed);
      for (const [name, outage] of Object.entries(plan.outages)) {
        await outage(target, () => holdUntil('a caller is refused', refusals, 1));
        const recoveryMs = await until('both servers recover', () => areServing(cluster, town));
        plan.onRecovery?.(name, recoveryMs, ledger.attempts);
        await whileBookingsSucceed();
      }
    }
  }

  const callers = Array.from({ length: plan.callers }, () => repeat(attemptBooking));
  await Promise.all([inflictFaults().finally(() => (running = false)), repeat(tick), ...callers]);
  if (plan.drainQueue) {
    await until(
      'the queue is empty',
      () => tick().then(async () => (await countQueuedTasks(db)) === 0),
      10 * MINUTE,
    );
    await checkEachWorker(cluster);
  }

  return {
    ledger,
    workDone: { ...(await countWorkDone(db)), repeats: ledger.repeats, mails: cluster.smtp.items.length },
    violations: {
      overlaps,
      'replies of 500': ledger.replies.get(500) ?? 0,
      'repeats with another answer': ledger.unlikeRepeats,
      ...(await countViolations(db, ledger)),
    },
  };
}

async function populate({ members: [{ server }] }: Cluster, size: number): Promise<Town> {
  const rules = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, startTime: '00:00', endTime: '24:00' }));
  const town: Town = { customers: [], tradespeople: [] };
  while (town.tradespeople.length < size) {
    const tradesperson = await newTradesperson(server, { availability: { slotMinutes: 30, rules } });
    await tradesperson.patch('/me', { phone: ON_CALL_PHONE });
    town.tradespeople.push(tradesperson);
    town.customers.push(...(await Promise.all(Array.from({ length: 3 }, () => newCustomer(server)))));
  }
  return town;
}

// A stream opens only on a server that has both its pool and its listener back.
async function areServing({ members }: Cluster, { customers }: Town) {
  const tries = await Promise.allSettled(
    members.map(async ({ server }) => (await openStream(server, customers[0]!)).close()),
  );
  return tries.every(({ status }) => status === 'fulfilled');
}

// One live worker would empty the queue for both, so each must send a mail while the other is cut off.
async function checkEachWorker({ members: [one, two], smtp }: Cluster) {
  for (const [{ server }, { proxy }] of [
    [one, two],
    [two, one],
  ] as const) {
    const { email } = await newCustomer(server);
    proxy.cut();
    await server.anonymous.post('/auth/reset', { email });
    await until('each worker sends mail', () =>
      smtp.items.some(({ to, subject }) => to === email && subject.includes('code')),
    );
    proxy.restore();
  }
}

/** Gives how long it took. */
async function until(what: string, isTrue: () => boolean | Promise<boolean>, limitMs = 2 * MINUTE) {
  const since = performance.now();
  while (!(await isTrue())) {
    if (performance.now() - since > limitMs) throw new Error(`Gave up waiting until ${what}.`);
    await sleep(25);
  }
  return performance.now() - since;
}
