import { DAY } from '@tradesman/contract/rules/durations';
import type ICAL from 'ical.js';

// Days and months are counted from the start of 1970, and are negative before it.

const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const FIRST_SUNDAY = 3;

const daysSinceSunday = (day: number): number => (((day - FIRST_SUNDAY) % 7) + 7) % 7;

/** A day, week, month or year: which one a day lies in, and the day on which the nth starts. */
export interface Period {
  indexOf: (day: number) => number;
  startOf: (index: number) => number;
}

const DAYS: Period = { indexOf: (day) => day, startOf: (day) => day };
const MONTHS: Period = {
  indexOf(day) {
    const date = new Date(day * DAY);
    return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
  },
  startOf: (month) => Date.UTC(1970, month) / DAY,
};
const YEARS: Period = {
  indexOf: (day) => Math.floor(MONTHS.indexOf(day) / 12),
  startOf: (year) => MONTHS.startOf(year * 12),
};

function weeksOf({ wkst }: ICAL.Recur): Period {
  // For ical.js, Sunday is 1.
  const first = FIRST_SUNDAY + wkst - 1;
  return { indexOf: (day) => Math.floor((day - first) / 7), startOf: (week) => first + week * 7 };
}

/** A rule that repeats within the day is also worked out a day at a time. */
export function periodOf(rule: ICAL.Recur): Period {
  const longer: Record<string, Period> = { YEARLY: YEARS, MONTHLY: MONTHS, WEEKLY: weeksOf(rule) };
  return longer[rule.freq] ?? DAYS;
}

/** Whether a day has the weekday, date and month that a rule asks for. */
export function dayFilter(rule: ICAL.Recur, firstDay: number): (day: number) => boolean {
  const { BYDAY, BYMONTH, BYMONTHDAY, BYYEARDAY, BYWEEKNO } = {
    ...impliedParts(rule, firstDay),
    ...rule.parts,
  };
  const weeks = weeksOf(rule);
  const isNumbered = rule.freq === 'MONTHLY' || rule.freq === 'YEARLY';
  const numberedWithin = rule.freq === 'MONTHLY' || BYMONTH ? MONTHS : YEARS;
  const weekdays = BYDAY?.map((written) => ({
    weekday: WEEKDAYS.indexOf(written.slice(-2)),
    nth: isNumbered ? Number(written.slice(0, -2)) : 0,
  }));

  return (day) =>
    (!weekdays ||
      weekdays.some(
        ({ weekday, nth }) =>
          weekday === daysSinceSunday(day) && (!nth || isNth([nth], day, numberedWithin, 7)),
      )) &&
    (!BYMONTH || BYMONTH.includes(new Date(day * DAY).getUTCMonth() + 1)) &&
    (!BYMONTHDAY || isNth(BYMONTHDAY, day, MONTHS, 1)) &&
    (!BYYEARDAY || isNth(BYYEARDAY, day, YEARS, 1)) &&
    // A week belongs to the year that holds its fourth day.
    (!BYWEEKNO || isNth(BYWEEKNO, weeks.startOf(weeks.indexOf(day)) + 3, YEARS, 7));
}

/** What a rule leaves unsaid is as on its first day. */
function impliedParts({ freq, parts }: ICAL.Recur, firstDay: number): ICAL.Recur['parts'] {
  if (parts.BYDAY ?? parts.BYMONTHDAY ?? parts.BYYEARDAY) return {};
  const first = new Date(firstDay * DAY);
  if (freq === 'WEEKLY' || parts.BYWEEKNO) return { BYDAY: [WEEKDAYS[first.getUTCDay()] ?? ''] };
  if (freq === 'MONTHLY') return { BYMONTHDAY: [first.getUTCDate()] };
  return freq === 'YEARLY' ? { BYMONTHDAY: [first.getUTCDate()], BYMONTH: [first.getUTCMonth() + 1] } : {};
}

/** Counts in steps of days from the start of the day's period, or from its end for a negative number. */
function isNth(wanted: number[], day: number, period: Period, step: number): boolean {
  const index = period.indexOf(day);
  const fromStart = Math.floor((day - period.startOf(index)) / step) + 1;
  const fromEnd = Math.floor((day - period.startOf(index + 1)) / step);
  return wanted.includes(fromStart) || wanted.includes(fromEnd);
}
