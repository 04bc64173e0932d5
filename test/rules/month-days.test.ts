import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { addMonths, weeksOf } from '../../app/src/ui/month-days';

const months = fc
  .record({ year: fc.integer({ min: 2000, max: 2099 }), month: fc.integer({ min: 1, max: 12 }) })
  .map((fields) => Temporal.PlainYearMonth.from(fields));

test('a month’s grid holds each of its days once, under its weekday, and no empty week', () => {
  fc.assert(
    fc.property(months, fc.nat(6), (month, firstWeekday) => {
      const weeks = weeksOf(month.toString(), firstWeekday);
      const isInMonth = (date: string) => date.startsWith(month.toString());
      expect(weeks.flat().filter(isInMonth)).toEqual(
        Array.from({ length: month.daysInMonth }, (_, index) =>
          month.toPlainDate({ day: index + 1 }).toString(),
        ),
      );
      for (const week of weeks) {
        expect(week.some(isInMonth)).toBe(true);
        expect(week.map((date) => (Temporal.PlainDate.from(date).dayOfWeek + 7 - firstWeekday) % 7)).toEqual([
          0, 1, 2, 3, 4, 5, 6,
        ]);
      }
    }),
    { seed: 1 },
  );
});

test('turning months agrees with Temporal', () => {
  fc.assert(
    fc.property(months, fc.integer({ min: -24, max: 24 }), (month, turns) => {
      expect(addMonths(month.toString(), turns)).toBe(month.add({ months: turns }).toString());
    }),
    { seed: 1 },
  );
});
