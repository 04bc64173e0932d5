import { HOUR } from '@tradesman/contract/rules/durations';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cases } from '../support/effort';
import { bookingRequest, MONDAY_TEN, newParties, THURSDAY_NOON, visitAt } from '../support/people';
import { newQuotedJob } from '../support/quotes';
import { useServer } from './use-server';

const server = useServer();

const toStatus = (status: string) => ['PATCH', 'status', { status, reason: 'A reason.' }] as const;
const ACTIONS = {
  confirm: toStatus('confirmed'),
  start: toStatus('in_progress'),
  complete: toStatus('completed'),
  cancel: toStatus('cancelled'),
  undo: ['POST', 'undo'],
  report: ['POST', 'no-show'],
  withdraw: ['DELETE', 'no-show'],
  dispute: ['POST', 'no-show/dispute'],
} as const;
const OF_BOTH = ['complete', 'report', 'report', 'withdraw', 'dispute'];
const CONTESTS = ['was_there', 'nobody_came', 'nobody_came_yet', 'work_was_done'];

const step = fc.constantFrom<[string, any]>(
  ...[...OF_BOTH, 'start', 'start', 'undo', 'cancel'].map((action): any => ['tradesperson', action]),
  ...OF_BOTH.map((action): any => ['customer', action]),
  ...[1, 1, 3, 25].map((hours): any => ['clock', hours]),
  ['customer', 'book the same slot'],
);

test('whatever both parties and the clock do, a booking stays fair and can be closed', async () => {
  const seen = new Set<string>();
  const property = fc.asyncProperty(
    fc.constantFrom(-4, 0, 1),
    fc.array(step, { minLength: 24, maxLength: 24 }),
    fc.constantFrom('a request', 'a quote'),
    async (firstHour, steps, origin) => {
      server.clock.stopAt(new Date(THURSDAY_NOON));
      const [customer, tradesperson] = await newParties(server);
      const parties = { customer, tradesperson };
      let booking =
        origin === 'a request'
          ? await customer.post('/bookings', bookingRequest(tradesperson))
          : (await newQuotedJob(customer, tradesperson, [visitAt(MONDAY_TEN)])).bookings[0]!;

      async function act(role: string, action: string) {
        const [method, end, body] = ACTIONS[action];
        const reply = await parties[role].send(method, `/bookings/${booking.id}/${end}`, body);
        if (reply.code) return expect(['wrong_status', 'slot_taken']).toContain(reply.code);
        expectFairStep(booking, reply.body, role);
        booking = reply.body;
        seen.add(booking.statusHistory.at(-1).kind);
      }

      await act('tradesperson', 'confirm');
      server.clock.stopAt(new Date(Date.parse(MONDAY_TEN) + firstHour * HOUR));
      for (const [who, what] of steps) {
        if (who === 'clock') await server.travelTo(server.clock.now().getTime() + what * HOUR);
        else if (what in ACTIONS) await act(who, what);
        else await customer.send('POST', '/bookings', bookingRequest(tradesperson));
      }
      // They all want one slot.
      expect((await tradesperson.get('/bookings')).items.length).toBeLessThan(2);

      server.clock.stopAt(new Date(server.clock.now().getTime() + 30 * HOUR));
      await act('customer', 'complete');
      expect(['completed', 'cancelled']).toContain(booking.status);
    },
  );
  await fc.assert(property, { seed: 15, numRuns: cases(30), endOnFailure: true });
  expect([...seen]).toEqual(expect.arrayContaining([...CONTESTS, 'completion_undone', 'no_show_withdrawn']));
});

function expectFairStep(before, after, role: string) {
  const actorId = after[role].id;
  const [earlier, event] = after.statusHistory.slice(-2);
  expect(after.statusHistory).toEqual([
    ...before.statusHistory,
    { ...event, by: actorId, status: after.status },
  ]);
  expect(
    after.statusHistory.filter(({ kind, by }) => CONTESTS.includes(kind) && by === actorId).length,
  ).toBeLessThan(2);

  // The other party is blamed only by a report that they can see, or for a Complete of their own that lost the slot.
  if (after.cancelSide && after.cancelSide !== role && event.kind !== 'nobody_came_yet')
    expect(after.noShow).toEqual({ side: after.cancelSide, localDeadline: expect.any(String) });
  // The other party's cancellation, report or Complete is overturned only in the open.
  if (['cancelled', 'completed'].includes(before.status) && earlier.by !== actorId)
    expect(CONTESTS).toContain(event.kind);
  if (before.disputed) expect(after.disputed).toBe(true);
}
