import { MINUTE } from '@tradesman/contract/rules/durations';
import { freeStarts, whyNotFree } from '@tradesman/server/modules/diary/free-starts';
import { toDiary } from '@tradesman/server/modules/diary/read-diary';
import { dayOfDate, zoneNamed } from '@tradesman/server/time/zone';
import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { bruteForceStarts, scenes, wallClock, ZONES_AND_CHANGES } from './slot-model';

const seed = 20270107;

test('the free starts are those that brute force finds', () => {
  let found = 0;
  fc.assert(
    fc.property(scenes, ({ diary, job, from, to }) => {
      const starts = freeStarts(toDiary(diary), job, { fromDay: dayOfDate(from), toDay: dayOfDate(to) });
      expect(starts).toEqual(bruteForceStarts(diary, job, from, to));
      found += starts.length;
    }),
    { seed, numRuns: 1500 },
  );
  expect(found).toBeGreaterThan(5000);
});

test('every listed start can be booked, and any other is refused for the right reason', () => {
  fc.assert(
    fc.property(scenes, ({ diary, job, from, to }) => {
      const free = bruteForceStarts(diary, job, from, to);
      const offered = bruteForceStarts({ ...diary, jobs: [], busyTimes: [] }, job, from, to);
      const verdicts = (starts) => starts.map((start) => whyNotFree(toDiary(diary), job, start));

      expect(verdicts(offered)).toEqual(
        offered.map((start) => (free.includes(start) ? undefined : 'slot_taken')),
      );
      expect(verdicts(offered.map((start) => start + 1))).toEqual(offered.map(() => 'slot_not_offered'));
    }),
    { seed, numRuns: 150 },
  );
});

test('asking day by day, or for only the first few, changes nothing', () => {
  fc.assert(
    fc.property(scenes, fc.integer({ min: 1, max: 20 }), ({ diary: stored, job }, limit) => {
      const diary = toDiary(stored);
      const all = freeStarts(diary, job);
      const days = Array.from({ length: 65 }, (_, index) => diary.zone.dayOf(job.now) - 2 + index);

      expect(days.flatMap((day) => freeStarts(diary, job, { fromDay: day, toDay: day }))).toEqual(all);
      expect(freeStarts(diary, job, { limit })).toEqual(all.slice(0, limit));
    }),
    { seed, numRuns: 150 },
  );
});

test('a zone reads and writes times as Temporal does, around every kind of clock change', () => {
  const nearby = fc.integer({ min: -1500, max: 1500 });
  fc.assert(
    fc.property(
      fc.constantFrom(...ZONES_AND_CHANGES),
      nearby,
      fc.nat(96),
      ({ timezone, change }, minutes, quarter) => {
        const zone = zoneNamed(timezone);
        const instant = change + minutes * MINUTE;
        const local = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timezone);
        const date = local.toPlainDate();

        expect(zone.localTime(instant)).toBe(
          local.toString({ smallestUnit: 'minute', timeZoneName: 'never' }),
        );
        expect(zone.dayOf(instant)).toBe(dayOfDate(date.toString()));
        expect(zone.instantOf(zone.dayOf(instant), quarter * 15)).toBe(
          wallClock(date, quarter * 15, timezone),
        );
      },
    ),
    { seed, numRuns: 2000 },
  );
});

test('no job crosses midnight where the clocks skip the day’s last hour', () => {
  const rules = [
    { weekday: 6, startTime: '22:20', endTime: '23:50' },
    { weekday: 0, startTime: '00:00', endTime: '00:30' },
  ];
  const diary = toDiary({
    timezone: 'America/Nuuk',
    slotMinutes: 30,
    rules,
    blockedDates: [],
    extraHours: [],
    noticeMinutes: 120,
    bufferMinutes: 0,
    travelKmh: null,
    jobs: [],
    busyTimes: [],
  });
  const starts = freeStarts(
    diary,
    { now: Date.parse('2027-03-26T12:00Z'), durationMinutes: 30 },
    { limit: 2 },
  );
  expect(starts.map((start) => diary.zone.localTime(start))).toEqual([
    '2027-03-27T22:20-02:00',
    '2027-03-28T00:00-01:00',
  ]);
});
