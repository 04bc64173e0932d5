import { BOOKABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import { DAY } from '@tradesman/contract/rules/durations';
import { MAX_CALENDAR_NAME, UnreadableCalendar } from '@tradesman/contract/rules/outside-calendars';
import { mergeIntervals, type Interval } from '@tradesman/contract/rules/working-hours';
import { toOneLine } from '@tradesman/contract/text/one-line';
import { zoneNamed } from '../../../time/zone';
import { expandSeries, ZONE_MARGIN, type Override } from './expand-series';
import { clocksIn } from './file-clocks';
import { clockOfZone } from './named-clock';
import { propertiesOf, textOf } from './properties';
import { instantOf, readEvent, readTime, type Occurrence, type Setting } from './read-event';
import { splitCalendar, type Component } from './split-calendar';

const MAX_TIMES = 20_000;
// Other people's searches read these.
const MAX_TIMES_WITHIN_HORIZON = 5000;
const ANY_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;

export interface ToRead {
  bytes: Uint8Array;
  /** The tradesperson's, for whole days and for times that name no zone. */
  timezone: string;
  window: Interval;
  allDayBusy: boolean;
  /** An event that names one of these is a copy of what the diary already holds. */
  ownBookingIds: ReadonlySet<string>;
}

export interface Reading {
  /** The calendar's own name, or `''`. */
  name: string;
  /** Cut to the window, merged where they touch, and in order. */
  times: Interval[];
  unreadableEvents: number;
}

/** Reads each event by itself, and passes over one that fails. */
type ReadEach = <Result>(events: Component[], read: (event: Component) => Result[]) => Result[];

export function readCalendar({ bytes, timezone, window, allDayBusy, ownBookingIds }: ToRead): Reading {
  const calendar = splitCalendar(bytes);
  const setting: Setting = {
    window,
    allDayBusy,
    ownZone: zoneNamed(timezone),
    ownClock: clockOfZone(timezone),
    clockOf: clocksIn(calendar, window.end),
  };
  const unreadable = new Set<Component>();
  const readEach: ReadEach = (events, read) =>
    events.flatMap((event) => {
      try {
        return read(event);
      } catch {
        unreadable.add(event);
        return [];
      }
    });

  // Another calendar may give a copy a UID of its own, but keeps the booking's link in its notes.
  const isOwnBooking = ({ text }: Component): boolean =>
    text.match(ANY_ID)?.some((id) => ownBookingIds.has(id.toLowerCase())) ?? false;
  const events = calendar.children.filter(({ kind }) => kind === 'VEVENT');
  const firstDate = new Date(window.start - ZONE_MARGIN).toISOString().slice(0, 10).replaceAll('-', '');
  const families = groupsOf(events, (event) => textOf(event, 'UID') || event)
    .filter((family) => !family.every((event) => liesBefore(firstDate, event)))
    .map((family) => family.filter((event) => !isOwnBooking(event)));
  const times = mergeIntervals(families.flatMap((family) => busyTimesOf(family, setting, readEach)));
  if (areTooMany(times)) throw new UnreadableCalendar('too_many_events');

  const name = Array.from(toOneLine(textOf(calendar, 'X-WR-CALNAME')))
    .slice(0, MAX_CALENDAR_NAME)
    .join('');
  return { name, times, unreadableEvents: unreadable.size };
}

/** Most of a large calendar is its past, which this tells at a glance. Dates compare as they are written: 20300131. */
function liesBefore(date: string, event: Component): boolean {
  const isBefore = (written: string): boolean => /^\d{8}/.test(written) && written < date;
  const { RRULE, RDATE } = event.lines;
  return !RRULE && !RDATE && isBefore(textOf(event, 'DTEND')) && isBefore(textOf(event, 'DTSTART'));
}

/** For the events of one UID: the versions of a series, and those of its overrides. */
function busyTimesOf(family: Component[], setting: Setting, readEach: ReadEach): Interval[] {
  const versions = readEach(family, (event) => {
    const [replaces] = propertiesOf(event, 'RECURRENCE-ID');
    const sequence = Number(textOf(event, 'SEQUENCE')) || 0;
    return [{ event, sequence, occurrence: replaces && instantOf(readTime(replaces, setting)) }];
  });
  const latest = groupsOf(versions, ({ occurrence }) => occurrence).flatMap((rivals) => {
    const highest = rivals.reduce((most, { sequence }) => Math.max(most, sequence), -Infinity);
    // Equals all count, since some programs give different events one UID.
    return rivals.filter(({ sequence }) => sequence === highest).map(({ event }) => event);
  });

  const overrideIn = (event: Component): Override[] =>
    propertiesOf(event, 'RECURRENCE-ID').map((replaces) => ({ ...readEvent(event, setting), replaces }));
  const overrides = readEach(latest, overrideIn);
  return readEach(latest, (event) => {
    const [override] = overrideIn(event);
    const occurrences = override ? [override] : expandSeries(event, overrides, setting);
    return occurrences.flatMap((occurrence) => busyWithin(setting.window, occurrence));
  });
}

function busyWithin(window: Interval, { start, length, isBusy }: Occurrence): Interval[] {
  const isNear =
    start.wall < window.end + ZONE_MARGIN &&
    start.wall + Math.max(length.roughly, 0) > window.start - ZONE_MARGIN;
  if (!isBusy || !isNear) return [];
  const [from, to] = [instantOf(start), length.endFrom(start)];
  // A start in the hour that a clock change skips can also come after its end, which is nobody's mistake.
  if (to < from && length.roughly < 0) throw new Error('The event ends before it starts.');
  const busy = { start: Math.max(from, window.start), end: Math.min(to, window.end) };
  return busy.start < busy.end ? [busy] : [];
}

function areTooMany(times: Interval[]): boolean {
  const isCrowdedFrom = ({ start }: Interval, at: number): boolean =>
    (times[at + MAX_TIMES_WITHIN_HORIZON]?.start ?? Infinity) < start + BOOKABLE_DAYS_AHEAD * DAY;
  return times.length > MAX_TIMES || times.some(isCrowdedFrom);
}

function groupsOf<Item>(items: Item[], keyOf: (item: Item) => unknown): Item[][] {
  const groups = new Map<unknown, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}
