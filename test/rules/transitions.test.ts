import { BOOKING_STATUSES, isActive } from '@tradesman/contract/rules/booking-status';
import { DAY, HOUR } from '@tradesman/contract/rules/durations';
import { ROLES } from '@tradesman/contract/rules/roles';
import { isOpen, openTransitions, otherParty, TRANSITIONS } from '@tradesman/contract/rules/transitions';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SLOT = { slotStart: new Date(0), slotEnd: new Date(HOUR) };
const bookings = fc.constantFrom(...BOOKING_STATUSES).map((status) => ({ status, ...SLOT }));
// On each hour around the slot, and a millisecond either side of it.
const moments = fc
  .tuple(fc.integer({ min: -26, max: 26 }), fc.integer({ min: -1, max: 1 }))
  .map(([hours, nudge]) => new Date(hours * HOUR + nudge));
const runs = { seed: 7, numRuns: 2000 };

test('a party has one way at most to each status, none out of a closed one, and always tells the other', () => {
  fc.assert(
    fc.property(bookings, moments, fc.constantFrom(...ROLES), (booking, now, role) => {
      const open = openTransitions(booking, role, now);
      expect(new Set(open.map(({ to }) => to)).size).toBe(isActive(booking.status) ? open.length : 0);
      for (const { told } of open) expect(told).toEqual([otherParty(role)]);
    }),
    runs,
  );
});

test('a request can be answered exactly until it can expire', () => {
  const request = { status: 'requested', ...SLOT } as const;
  fc.assert(
    fc.property(moments, fc.constantFrom(...ROLES), (now, role) => {
      expect(openTransitions(request, role, now).length === 0).toBe(isOpen(TRANSITIONS.expire, request, now));
    }),
    runs,
  );
});

test('no job stays open for want of the tradesperson, from a day after its end', () => {
  for (const status of ['confirmed', 'in_progress'] as const) {
    const open = openTransitions({ status, ...SLOT }, 'customer', new Date(HOUR + DAY));
    expect(open.map(({ to }) => to)).toContain('completed');
  }
});
