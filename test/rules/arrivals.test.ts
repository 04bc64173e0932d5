import { travelMinutes } from '@tradesman/contract/rules/distance';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { planArrivals } from '@tradesman/server/modules/diary/plan-arrivals';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const minutes = (min: number, max: number) => fc.integer({ min, max }).map((count) => count * MINUTE);
const place = fc.record({
  lat: fc.integer({ min: 4870, max: 4899 }).map((lat) => lat / 100),
  lon: fc.constant(2.35),
});

const jobs = fc.array(fc.tuple(minutes(0, 200), minutes(15, 180), place), { maxLength: 6 }).map((drawn) => {
  let end = -60 * MINUTE;
  return drawn.map(([gap, length, at]) => ({ ...at, start: end + gap, end: (end += gap + length) }));
});
const round = fc.record({
  jobs,
  base: place,
  bufferMinutes: fc.constantFrom(0, 20),
  travelKmh: fc.constantFrom(15, 50),
});

test('no time that is offered overlaps a job, and the suggested one leaves time for both journeys', () => {
  const property = fc.property(round, place, fc.integer({ min: 0, max: 5 * MINUTE }), (day, door, now) => {
    const { choices, suggested } = planArrivals(day, door, now);
    const starts = choices.map(({ start }) => start);
    expect(starts).toEqual([...new Set(starts)].sort((a, b) => a - b));
    for (const { start, end } of choices) {
      expect(start).toBeGreaterThan(now);
      expect(end - start).toBeGreaterThanOrEqual(30 * MINUTE);
      expect(day.jobs.filter((job) => job.start < end && start < job.end)).toEqual([]);
    }
    expect(suggested ?? day.jobs[0]).toBeDefined();
    if (!suggested) return;

    const journey = (from: typeof door) => travelMinutes(from, door, day.travelKmh) * MINUTE;
    const buffer = day.bufferMinutes * MINUTE;
    const previous = day.jobs.findLast(({ start }) => start < suggested.start);
    const next = day.jobs.find(({ start }) => start > suggested.start);
    expect(starts).toContain(suggested.start);
    expect(suggested.start).toBeGreaterThanOrEqual(
      previous ? previous.end + buffer + journey(previous) : now + journey(day.base),
    );
    expect(suggested.end).toBeLessThanOrEqual(next ? next.start - buffer - journey(next) : Infinity);
  });
  fc.assert(property, { seed: 18, numRuns: 500 });
});
