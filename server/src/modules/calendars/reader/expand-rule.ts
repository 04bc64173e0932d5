import { DAY, HOUR, MINUTE, SECOND } from '@tradesman/contract/rules/durations';
import type { Interval } from '@tradesman/contract/rules/working-hours';
import ICAL from 'ical.js';
import { dayFilter, periodOf } from './rule-days';

// ical.js parses a rule, but its iterator never returns from one that nothing matches, such as 30 February, and
// walks from the first occurrence however long ago that was. This sifts only the days that were asked about.

const MAX_STEPS = 1_000_000;
const MAX_OCCURRENCES = 10_000;
const KNOWN_PART =
  /^(?:(?:FREQ|UNTIL|COUNT|INTERVAL|WKST|BY(?:SECOND|MINUTE|HOUR|DAY|MONTHDAY|YEARDAY|WEEKNO|MONTH|SETPOS)|X-.*)=|$)/;
const WITHIN_THE_DAY: Record<string, number> = { HOURLY: HOUR, MINUTELY: MINUTE, SECONDLY: SECOND };

export interface Rule {
  recur: ICAL.Recur;
  /** As written. The caller applies it, since it may be in another zone than the rule. */
  until: string | undefined;
}

export function readRule(written: string): Rule {
  const text = written.replace(/\s/g, '').toUpperCase();
  const recur = ICAL.Recur.fromString(text);
  if (!recur.freq || !text.split(';').every((part) => KNOWN_PART.test(part))) throw new Error('Not a rule.');
  if (recur.freq in WITHIN_THE_DAY && recur.parts.BYSETPOS) throw new Error('No calendar makes such a rule.');
  return { recur, until: /UNTIL=([^;]+)/.exec(text)?.[1] };
}

/** The starts that a rule gives within `wanted`, from its `first`. All are wall times. */
export function expandRule(rule: ICAL.Recur, first: number, wanted: Interval): number[] {
  const firstDay = Math.floor(first / DAY);
  const period = periodOf(rule);
  const isRuleDay = dayFilter(rule, firstDay);
  const unit = WITHIN_THE_DAY[rule.freq];
  const times = timesOfDay(rule, new Date(first), unit ?? DAY);
  const isOnBeat = (start: number): boolean =>
    !unit || (Math.floor(start / unit) - Math.floor(first / unit)) % rule.interval === 0;
  const stride = unit ? 1 : rule.interval;

  let left = rule.count && rule.count > 0 ? rule.count : Infinity;
  let index = period.indexOf(firstDay);
  // Only a count needs what came before.
  if (left === Infinity && wanted.start > first)
    index += Math.floor((period.indexOf(Math.floor(wanted.start / DAY)) - index) / stride) * stride;

  const starts: number[] = [];
  for (let steps = 0; left > 0 && period.startOf(index) * DAY < wanted.end; index += stride) {
    const inPeriod: number[] = [];
    for (let day = period.startOf(index), end = period.startOf(index + 1); day < end; day++, steps++) {
      if (!isRuleDay(day)) continue;
      steps += times.length;
      if (steps > MAX_STEPS) throw new Error('The rule repeats too often.');
      for (const time of times) if (isOnBeat(day * DAY + time)) inPeriod.push(day * DAY + time);
    }
    for (const start of atPositions(inPeriod, rule.parts.BYSETPOS)) {
      if (start < first || left === 0) continue;
      left--;
      if (start >= wanted.start && start < wanted.end) starts.push(start);
    }
    if (starts.length > MAX_OCCURRENCES) throw new Error('The rule repeats too often.');
  }
  return starts;
}

function timesOfDay({ parts }: ICAL.Recur, first: Date, repeatsEvery: number): number[] {
  const implied = (unit: number, count: number, ofFirst: number): number[] =>
    repeatsEvery <= unit ? Array.from({ length: count }, (_, nth) => nth) : [ofFirst];
  const hours = parts.BYHOUR ?? implied(HOUR, 24, first.getUTCHours());
  const minutes = parts.BYMINUTE ?? implied(MINUTE, 60, first.getUTCMinutes());
  const seconds = parts.BYSECOND ?? implied(SECOND, 60, first.getUTCSeconds());
  return hours
    .flatMap((hour) => minutes.map((minute) => hour * HOUR + minute * MINUTE))
    .flatMap((time) => seconds.map((second) => time + second * SECOND))
    .sort((a, b) => a - b);
}

function atPositions(starts: number[], positions: number[] | undefined): number[] {
  if (!positions) return starts;
  return starts.filter((_, at) => positions.includes(at + 1) || positions.includes(at - starts.length));
}
