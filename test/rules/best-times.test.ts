import { addedDriving } from '@tradesman/contract/rules/added-driving';
import { travelMinutes } from '@tradesman/contract/rules/distance';
import { causeOfClash } from '@tradesman/server/modules/diary/cause-of-clash';
import { rankTimes } from '@tradesman/server/modules/diary/rank-times';
import { toDiary } from '@tradesman/server/modules/diary/read-diary';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scenes } from './slot-model';

const degrees = (from: number) => fc.nat(300).map((steps) => from + steps / 1000);
const position = fc.record({ lat: degrees(48.7), lon: degrees(2.2) });
const place = fc.oneof(position, position, fc.constant({ lat: null, lon: null }));

test('added driving is the whole round with the visit, less the whole round without it', () => {
  const property = fc.property(
    position,
    position,
    fc.array(place),
    fc.array(place),
    (base, door, before, after) => {
      const round = (places) => {
        const stops = [base, ...places.filter(({ lat }) => lat !== null), base];
        return stops.slice(1).reduce((sum, stop, index) => sum + travelMinutes(stops[index], stop, 30), 0);
      };
      const day = [...before, door, ...after].map((stop, start) => ({ ...stop, start }));
      const added = addedDriving(day[before.length]!, day.toReversed(), { base, travelKmh: 30 });
      expect(added?.minutes).toBe(round(day) - round([...before, ...after]));
      expect(added?.minutes).toBeGreaterThanOrEqual(0);
    },
  );
  fc.assert(property, { seed: 17 });
});

test('a best time never meets a job, its travel, busy time or a blocked date, and the soonest is among them', () => {
  let offered = 0;
  const property = fc.property(scenes, ({ diary: stored, job }) => {
    const diary = { ...toDiary(stored), base: { lat: -16.9, lon: 180 }, hasHours: true };
    const times = rankTimes(diary, job);
    offered += times.length;
    for (const { start, end, soonest } of times) {
      expect(diary.jobs.filter((other) => other.start < end && start < other.end)).toEqual([]);
      const clash = causeOfClash(diary, { start, end, lat: null, lon: null, ...job.position });
      expect([undefined, 'outside_hours']).toContain(clash);
      expect(start).toBeGreaterThan(job.now);
      expect(soonest).toBe(times.every((other) => other.start >= start));
    }
  });
  fc.assert(property, { seed: 17, numRuns: 300 });
  expect(offered).toBeGreaterThan(600);
});
