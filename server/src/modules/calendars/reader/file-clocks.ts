import { DAY, SECOND } from '@tradesman/contract/rules/durations';
import ICAL from 'ical.js';
import { expandRule, readRule } from './expand-rule';
import { namedClock, type WallClock } from './named-clock';
import { listOf, propertiesOf, readWallTime, textOf, unescaped } from './properties';
import type { Component } from './split-calendar';

interface ClockChange {
  /** The wall time from which the new offset holds. A time that is skipped or repeated keeps the old one. */
  from: number;
  before: number;
  after: number;
}

/**
 * Gives the clock of each `TZID`, for times up to `until`: the file's own zone where that covers the date, and
 * otherwise the zone of that name. An unknown zone fails only when it is used.
 */
export function clocksIn(calendar: Component, until: number): (tzid: string) => WallClock {
  const zones = calendar.children.filter(({ kind }) => kind === 'VTIMEZONE');
  const defined = new Map(zones.map((zone) => [textOf(zone, 'TZID'), zone]));
  const year = new Date(until).getUTCFullYear();
  const clocks = new Map<string, WallClock>();
  return (written) => {
    const tzid = unescaped(written);
    const clock =
      clocks.get(tzid) ??
      toClock(changesOf(defined.get(tzid), Date.UTC(year + 2, 0)), namedClock(tzid, year));
    clocks.set(tzid, clock);
    return clock;
  };
}

function toClock(changes: ClockChange[], named: WallClock | undefined): WallClock {
  const isFixed = new Set(changes.map(({ after }) => after)).size === 1;
  return (wall) => {
    const latest = changes.findLast(({ from }) => from <= wall);
    // Some files list only the changes around the day on which they were made.
    const isCovered = latest && (isFixed || latest !== changes.at(-1));
    if (named && !isCovered) return named(wall);
    const offset = latest?.after ?? changes[0]?.before;
    if (offset === undefined) throw new Error('Not a known time zone.');
    return wall - offset;
  };
}

function changesOf(zone: Component | undefined, until: number): ClockChange[] {
  try {
    return (zone?.children ?? [])
      .flatMap((season) => startsOf(season, until))
      .sort((a, b) => a.from - b.from);
  } catch {
    // Its name may still say which zone it is.
    return [];
  }
}

function startsOf(season: Component, end: number): ClockChange[] {
  const offset = (name: 'TZOFFSETFROM' | 'TZOFFSETTO'): number =>
    ICAL.UtcOffset.fromString(textOf(season, name).replace(/^([+-]\d\d):?/, '$1:')).toSeconds() * SECOND;
  const [before, after] = [offset('TZOFFSETFROM'), offset('TZOFFSETTO')];
  const first = readWallTime(textOf(season, 'DTSTART'));
  const listed = listOf(season, 'RDATE').map(({ value }) => readWallTime(value));
  const repeated = propertiesOf(season, 'RRULE').flatMap(({ value }) => {
    const { recur, until } = readRule(value);
    return expandRule(recur, first, {
      start: 0,
      end: until ? Math.min(readWallTime(until) + DAY, end) : end,
    });
  });
  return [first, ...listed, ...repeated].map((wall) => ({
    from: wall + Math.max(after - before, 0),
    before,
    after,
  }));
}
