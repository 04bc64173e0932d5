import { HOUR, MINUTE } from '@tradesman/contract/rules/durations';
import { dueReminder, firstReminderAt } from '@tradesman/server/modules/jobs/reminders/reminder-times';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const START = Date.parse('2027-01-11T09:00Z');
const LEADS = { reminder_24h: 24 * HOUR, reminder_2h: 2 * HOUR };

// On the half hour, so that many fall exactly on a reminder's time.
const instant = fc.integer({ min: -60, max: 4 }).map((step) => START + step * 30 * MINUTE);

test('whenever the job runs, it sends the latest reminder that has fallen due since confirmation, once', () => {
  const property = fc.property(instant, fc.array(instant), (confirmedAt, instants) => {
    const booking = {
      status: 'confirmed',
      slotStart: new Date(START),
      slotEnd: new Date(START + HOUR),
    } as const;
    const sent = new Set<string | undefined>();
    let nextAt = firstReminderAt(booking, new Date(confirmedAt));

    for (const now of instants.filter((each) => each >= confirmedAt).sort((a, b) => a - b)) {
      const [latest] =
        Object.entries(LEADS).findLast(([, lead]) => confirmedAt <= START - lead && START - lead <= now) ??
        [];
      const due = nextAt && nextAt.getTime() <= now ? dueReminder(booking, new Date(now)) : undefined;
      expect(due?.kind).toBe(now < START && !sent.has(latest) ? latest : undefined);
      sent.add(due?.kind);
      if (due) nextAt = due.nextAt ?? null;
    }
  });
  fc.assert(property, { seed: 7, numRuns: 1000 });
});
