import { BOOKING_STATUSES, isActive } from '@tradesman/contract/rules/booking-status';
import { DAY, HOUR } from '@tradesman/contract/rules/durations';
import { ROLES } from '@tradesman/contract/rules/roles';
import { isOpen, openTransitions, TRANSITIONS } from '@tradesman/contract/rules/transitions';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const booking = (status, statusHistory: any[] = []) => ({
  status,
  statusHistory,
  slotStart: new Date(0),
  slotEnd: new Date(HOUR),
  customer: { id: 'customer', deleted: false },
  tradesperson: { id: 'tradesperson', deleted: false },
  delayMinutes: 0,
  frozen: false,
  reviewed: false,
});
const bookings = fc.constantFrom(...BOOKING_STATUSES).map((status) => booking(status));
// On each hour around the slot, and a millisecond either side of it.
const moments = fc
  .tuple(fc.integer({ min: -26, max: 26 }), fc.integer({ min: -1, max: 1 }))
  .map(([hours, nudge]) => new Date(hours * HOUR + nudge));
const runs = { seed: 7, numRuns: 2000 };

test('a party has one way at most to each status, and none out of a closed one with nothing to contest', () => {
  fc.assert(
    fc.property(bookings, moments, fc.constantFrom(...ROLES), (booking, now, role) => {
      const open = openTransitions(booking, role, now);
      expect(new Set(open.map(({ to }) => to)).size).toBe(isActive(booking.status) ? open.length : 0);
    }),
    runs,
  );
});

test('a request can be answered exactly until it can expire', () => {
  const request = booking('requested');
  fc.assert(
    fc.property(moments, fc.constantFrom(...ROLES), (now, role) => {
      expect(openTransitions(request, role, now).length === 0).toBe(isOpen(TRANSITIONS.expire, request, now));
    }),
    runs,
  );
});

test('no job stays open for want of the tradesperson, from a day after its end', () => {
  for (const status of ['confirmed', 'in_progress']) {
    const open = openTransitions(booking(status), 'customer', new Date(HOUR + DAY));
    expect(open.map(({ to }) => to)).toContain('completed');
  }
});

test('every possible disagreement ends, and a tradesperson can answer every report against them', () => {
  const TIMES = [-2 * HOUR, HOUR / 2, 2 * HOUR, 30 * HOUR].map((time) => new Date(time));
  let longest = 0;
  // Undo is left out: it takes back only the tradesperson's own step.
  function explore(state, times: Date[]) {
    longest = Math.max(longest, state.statusHistory.length);
    if (longest > 20) throw new Error(state.statusHistory.map(({ kind }) => kind).join());
    for (const [index, now] of times.entries())
      for (const role of ROLES)
        for (const ask of ['status', 'report', 'withdraw', 'dispute'] as const)
          for (const { to, event, blames } of openTransitions(state, role, now, ask)) {
            const next = booking(to, [
              ...state.statusHistory,
              { kind: event, status: to, at: now.toISOString(), by: role },
            ]);
            if (blames === 'tradesperson' && (event === 'no_show' || event === 'nobody_came'))
              expect(openTransitions(next, blames, now, 'dispute').length).toBeGreaterThan(0);
            explore(next, times.slice(index));
          }
  }
  const confirmation = {
    kind: 'confirmed',
    status: 'confirmed',
    at: new Date(-DAY).toISOString(),
    by: 'tradesperson',
  };
  explore(booking('confirmed', [confirmation]), TIMES);
  expect(longest).toBeGreaterThan(8);
});
