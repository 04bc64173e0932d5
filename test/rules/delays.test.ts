import { travelMinutes } from '@tradesman/contract/rules/distance';
import { MINUTE } from '@tradesman/contract/rules/durations';
import {
  correctionsAfterStart,
  delayChoices,
  nextStop,
  reviseDelays,
} from '@tradesman/contract/rules/working-day';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const runs = { seed: 7, numRuns: 1000 };
const at = (minute: number) => new Date(minute * MINUTE);
const job = (start: number, length: number, more = {}) => ({
  start,
  length,
  slotStart: at(start),
  slotEnd: at(start + length),
  lat: 48.85,
  lon: 2.35,
  delayMinutes: 0,
  reportedDelayMinutes: 0,
  ...more,
});
type Job = ReturnType<typeof job>;

const paces = fc.record({ bufferMinutes: fc.nat(30), travelKmh: fc.option(fc.integer({ min: 4, max: 60 })) });
const delays = fc.nat(180);
const gap = (from: Job, to, pace) => pace.bufferMinutes + travelMinutes(from, to, pace.travelKmh);

/** Days as the calendar lets them be booked: each job can be reached from the one before. */
const days = fc
  .tuple(
    paces,
    fc.array(fc.record({ spare: fc.nat(40), length: fc.integer({ min: 5, max: 120 }), north: fc.nat(10) }), {
      minLength: 1,
    }),
  )
  .map(([pace, plans]) => {
    const jobs: Job[] = [];
    for (const { spare, length, north } of plans) {
      const place = { lat: 48.8 + north / 100, lon: 2.35 };
      const last = jobs.at(-1);
      jobs.push(job(last ? last.start + last.length + gap(last, place, pace) + spare : 0, length, place));
    }
    return { jobs, pace };
  });

function afterReport(jobs: Job[], minutes: number, pace, from = 0) {
  const revised = reviseDelays(jobs.slice(from), minutes, pace);
  return jobs.map((each, index) => ({
    ...each,
    ...(index === from && { reportedDelayMinutes: minutes }),
    delayMinutes: revised.find((delay) => delay.job === each)?.minutes ?? each.delayMinutes,
  }));
}

/** Lives the day through: finish, pack up, travel, and wait if early or held up. */
function lateness(jobs: Job[], pace, heldUp: Record<number, number>) {
  let clock = 0;
  return jobs.map((each, index) => {
    if (index > 0) clock += jobs[index - 1].length + gap(jobs[index - 1], each, pace);
    clock = Math.max(clock, each.start + (heldUp[index] ?? 0));
    return clock - each.start;
  });
}

test('exactly the customers who would be kept waiting are told, each their own delay', () => {
  const property = fc.property(days, delays, ({ jobs, pace }, minutes) => {
    const expected = lateness(jobs, pace, { 0: minutes }).map((late, i) => ({ job: jobs[i], minutes: late }));
    expect(reviseDelays(jobs, minutes, pace)).toEqual(expected.filter((delay) => delay.minutes > 0));
  });
  fc.assert(property, runs);
});

test('a second report replaces the first, and saying the same again tells nobody', () => {
  const property = fc.property(days, delays, delays, ({ jobs, pace }, first, second) => {
    const revised = afterReport(afterReport(jobs, first, pace), second, pace);
    expect(revised).toEqual(afterReport(jobs, second, pace));
    expect(reviseDelays(revised, second, pace)).toEqual([]);
  });
  fc.assert(property, runs);
});

test('a delay reported for a later job stands when an earlier one runs late too', () => {
  const property = fc.property(days, delays, delays, fc.nat(), ({ jobs, pace }, early, late, pick) => {
    fc.pre(jobs.length > 1);
    const later = 1 + (pick % (jobs.length - 1));
    const both = afterReport(afterReport(jobs, late, pace, later), early, pace);
    expect(both.map((each) => each.delayMinutes)).toEqual(lateness(jobs, pace, { 0: early, [later]: late }));
  });
  fc.assert(property, runs);
});

test('after any run of reports, a last one for the first job leaves only the latest for each', () => {
  const reports = fc.array(fc.tuple(fc.nat(), delays));
  const property = fc.property(days, reports, delays, ({ jobs, pace }, earlier, last) => {
    const all = [...earlier, [0, last]].map(([pick, minutes]) => [pick % jobs.length, minutes]);
    const after = all.reduce((day, [index, minutes]) => afterReport(day, minutes, pace, index), jobs);
    expect(after.map((each) => each.delayMinutes)).toEqual(lateness(jobs, pace, Object.fromEntries(all)));
  });
  fc.assert(property, runs);
});

test('a start corrects later times only to earlier ones, and allows for a job that overruns', () => {
  const pace = { bufferMinutes: 0, travelKmh: null };
  function corrections(startedAt: number, now: number, lastStatus = 'confirmed') {
    const statusHistory = [{ kind: 'started', at: at(startedAt).toISOString() }];
    const day: any[] = [
      job(480, 60, { status: 'confirmed', delayMinutes: 200 }),
      job(600, 60, { status: 'in_progress', statusHistory }),
      job(660, 60, { status: 'confirmed', delayMinutes: 60 }),
      job(900, 60, { status: lastStatus }),
    ];
    return correctionsAfterStart(day[1], day, pace, at(now)).map((delay) => [delay.job.start, delay.minutes]);
  }
  expect(corrections(590, 590)).toEqual([[660, 0]]);
  expect(corrections(605, 640)).toEqual([[660, 5]]);
  expect(corrections(605, 690)).toEqual([[660, 30]]);
  expect(corrections(660, 660)).toEqual([]);
  expect(corrections(680, 680)).toEqual([]);
  expect(corrections(605, 640, 'in_progress')).toEqual([]);
});

test('a delay never grows down the day, even if the pace has changed since the jobs were booked', () => {
  const property = fc.property(days, paces, delays, ({ jobs }, newPace, minutes) => {
    const spread = afterReport(jobs, minutes, newPace).map((each) => each.delayMinutes);
    expect(spread[0]).toBe(minutes);
    expect(spread).toEqual(spread.toSorted((a, b) => b - a));
  });
  fc.assert(property, runs);
});

test('the times on offer are never in the past, and "on time" only takes a delay back', () => {
  expect(delayChoices(job(600, 60), at(570)).slice(0, 3)).toEqual([10, 15, 20]);
  expect(delayChoices(job(600, 60, { delayMinutes: 15 }), at(570)).slice(0, 3)).toEqual([0, 10, 20]);
  expect(delayChoices(job(600, 60, { delayMinutes: 15 }), at(622)).slice(0, 3)).toEqual([35, 40, 45]);
});

test('the next stop is the first job that is not expected to be over', () => {
  const jobs = [job(540, 60), job(600, 60, { delayMinutes: 30 }), job(720, 60)];
  expect([599, 600, 689, 690, 900].map((now) => nextStop(jobs, at(now))?.start)).toEqual([
    540, 600, 600, 720, 720,
  ]);
});
