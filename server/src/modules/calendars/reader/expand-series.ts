import { DAY, SECOND } from '@tradesman/contract/rules/durations';
import type { Interval } from '@tradesman/contract/rules/working-hours';
import { expandRule, readRule } from './expand-rule';
import { listOf, propertiesOf, type Property } from './properties';
import {
  instantOf,
  readEvent,
  readLength,
  readTime,
  UTC,
  type Occurrence,
  type Setting,
  type Time,
} from './read-event';
import type { Component } from './split-calendar';

/** More than any two zones differ by, for comparing wall times with instants. */
export const ZONE_MARGIN = 2 * DAY;

/** An event that takes the place of one occurrence of its series, or of that one and all later ones. */
export interface Override extends Occurrence {
  replaces: Property;
}

/** The occurrences of an event that may touch the window, less those that are deleted or replaced. */
export function expandSeries(event: Component, overrides: Override[], setting: Setting): Occurrence[] {
  const first = readEvent(event, setting);
  const inSeries = (written: Property): Time => readTimeInSeries(written, first.start, setting);
  const lasting = overrides
    .filter(({ replaces }) => replaces.range?.toUpperCase() === 'THISANDFUTURE')
    .map((override) => {
      const from = inSeries(override.replaces);
      return { ...override, from: instantOf(from), shift: timeBetween(from, override.start) };
    })
    .sort((a, b) => a.from - b.from);

  const reach = Math.max(0, ...lasting.map(({ shift }) => Math.abs(shift))) + ZONE_MARGIN;
  const longest = Math.max(0, ...[first, ...lasting].map(({ length }) => length.roughly));
  const wanted = { start: setting.window.start - longest - reach, end: setting.window.end + reach };
  const repeated = propertiesOf(event, 'RRULE').flatMap(({ value }) =>
    repeats(value, first, wanted, setting),
  );
  const added = listOf(event, 'RDATE').map((date) => addedOccurrence(date, first, setting));

  const gone = [...listOf(event, 'EXDATE'), ...overrides.map(({ replaces }) => replaces)].map(inSeries);
  const goneDays = new Set(gone.filter(({ isDate }) => isDate).map(({ wall }) => wall));
  const goneInstants = new Set(gone.filter(({ isDate }) => !isDate).map(instantOf));
  const isGone = (start: Time): boolean =>
    goneDays.has(midnightBefore(start.wall)) || (goneInstants.size > 0 && goneInstants.has(instantOf(start)));

  return [first, ...repeated, ...added]
    .filter(({ start }) => !isGone(start))
    .map((occurrence) => {
      const { start } = occurrence;
      const change = lasting.findLast(({ from }) => from <= instantOf(start));
      return change ? { ...change, start: { ...start, wall: start.wall + change.shift } } : occurrence;
    });
}

function repeats(rule: string, first: Occurrence, wanted: Interval, setting: Setting): Occurrence[] {
  const { recur, until } = readRule(rule);
  const last = until ? readTimeInSeries({ value: until }, first.start, setting) : undefined;
  const end = Math.min(wanted.end, (last?.wall ?? Infinity) + ZONE_MARGIN);
  return expandRule(recur, first.start.wall, { start: wanted.start, end })
    .map((wall) => ({ ...first, start: { ...first.start, wall } }))
    .filter(
      ({ start }) =>
        !last || (last.isDate ? start.wall < last.wall + DAY : instantOf(start) <= instantOf(last)),
    );
}

function addedOccurrence({ value, tzid }: Property, first: Occurrence, setting: Setting): Occurrence {
  const [from = '', to] = value.split('/');
  if (to) {
    const start = readTime({ value: from, tzid }, setting, first.start.clock);
    return { ...first, start, length: readLength(start, { value: to, tzid }, setting) };
  }
  const start = readTimeInSeries({ value, tzid }, first.start, setting);
  const timeOfDay = first.start.wall - midnightBefore(first.start.wall);
  return { ...first, start: start.isDate ? { ...first.start, wall: start.wall + timeOfDay } : start };
}

/** In a series of whole days, a time stands for its day. */
function readTimeInSeries(written: Property, first: Time, setting: Setting): Time {
  const time = readTime(written, setting, first.clock);
  if (!first.isDate) return time;
  // A time in UTC is either one end of the day meant, or some moment of that day where its owner lives.
  const isAsWritten = time.clock !== UTC || [0, DAY - SECOND].includes(time.wall % DAY);
  return { ...first, wall: isAsWritten ? midnightBefore(time.wall) : setting.ownZone.dayOf(time.wall) * DAY };
}

function timeBetween(from: Time, to: Time): number {
  return from.clock === to.clock ? to.wall - from.wall : instantOf(to) - instantOf(from);
}

function midnightBefore(wall: number): number {
  return Math.floor(wall / DAY) * DAY;
}
