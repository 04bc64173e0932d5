import { HOUR } from '@tradesman/contract/rules/durations';
import { dueDateAfter, reminderTimeFor } from '@tradesman/server/modules/work-records/reminder-times';
import { zoneNamed } from '@tradesman/server/time/zone';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const zones = fc
  .constantFrom('Europe/Paris', 'America/St_Johns', 'Pacific/Kiritimati', 'Australia/Lord_Howe')
  .map(zoneNamed);
const instants = fc.date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true });

test('a reminder goes out between 10:00 and 19:00 at the door, and waits one night at most', () => {
  fc.assert(
    fc.property(zones, instants, (zone, now) => {
      const soonestFrom = (from: Date) => reminderTimeFor(zone.dateAt(from), zone, from)!;
      const sentAt = soonestFrom(now);
      expect(zone.localTime(sentAt.getTime())).toMatch(/T1[0-8]:/);
      expect(soonestFrom(sentAt)).toEqual(sentAt);
      expect(sentAt.getTime() - now.getTime()).toBeLessThanOrEqual(16 * HOUR);
    }),
    { seed: 1 },
  );
});

test('months count from the date at the door, and a short month ends on its last day', () => {
  expect(dueDateAfter(new Date('2027-01-31T09:00Z'), 1, zoneNamed('Europe/Paris'))).toBe('2027-02-28');
  expect(dueDateAfter(new Date('2027-01-31T23:30Z'), 1, zoneNamed('Europe/Paris'))).toBe('2027-03-01');
});
