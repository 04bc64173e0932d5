import { DAY, SECOND } from '@tradesman/contract/rules/durations';
import type { Interval } from '@tradesman/contract/rules/working-hours';
import ICAL from 'ical.js';
import type { Zone } from '../../../time/zone';
import type { WallClock } from './named-clock';
import { propertiesOf, readWallTime, textOf, type Property } from './properties';
import type { Component, PropertyName } from './split-calendar';

/** What every event of one calendar is read with. */
export interface Setting {
  window: Interval;
  allDayBusy: boolean;
  ownZone: Zone;
  ownClock: WallClock;
  clockOf: (tzid: string) => WallClock;
}

export interface Time {
  wall: number;
  clock: WallClock;
  isDate: boolean;
}

export interface Length {
  /** Right to within a day, and known without asking any zone. */
  roughly: number;
  endFrom: (start: Time) => number;
}

export interface Occurrence {
  start: Time;
  length: Length;
  isBusy: boolean;
}

export const UTC: WallClock = (wall) => wall;

export const instantOf = ({ wall, clock }: Time): number => clock(wall);

/** A time that names no zone is on the `floating` clock. */
export function readTime({ value, tzid }: Property, setting: Setting, floating = setting.ownClock): Time {
  const wall = readWallTime(value);
  if (!/t/i.test(value)) return { wall, clock: setting.ownClock, isDate: true };
  if (/z$/i.test(value)) return { wall, clock: UTC, isDate: false };
  return { wall, clock: tzid ? setting.clockOf(tzid) : floating, isDate: false };
}

/** An event's first occurrence, or its only one. */
export function readEvent(event: Component, setting: Setting): Occurrence {
  const says = (name: PropertyName, value: string): boolean => textOf(event, name).toUpperCase() === value;
  const [written] = [...propertiesOf(event, 'DTSTART'), ...propertiesOf(event, 'RECURRENCE-ID')];
  if (!written) throw new Error('The event has no start.');
  let start = readTime(written, setting);
  // Outlook may write a whole day as from midnight to midnight.
  if (says('X-MICROSOFT-CDO-ALLDAYEVENT', 'TRUE') && start.wall % DAY === 0)
    start = { wall: start.wall, clock: setting.ownClock, isDate: true };

  const isFree = says('TRANSP', 'TRANSPARENT') || says('X-MICROSOFT-CDO-BUSYSTATUS', 'FREE');
  return {
    start,
    length: lengthOf(event, start, setting),
    isBusy: !says('STATUS', 'CANCELLED') && (!isFree || (start.isDate && setting.allDayBusy)),
  };
}

function lengthOf(event: Component, start: Time, setting: Setting): Length {
  const [end] = propertiesOf(event, 'DTEND');
  const length = readLength(start, end ?? { value: textOf(event, 'DURATION') || 'PT0S' }, setting);
  return start.isDate && length.roughly === 0 ? daysAndTime(DAY, 0) : length;
}

/** From an end or a duration. */
export function readLength(start: Time, written: Property, setting: Setting): Length {
  if (/^\+?P/i.test(written.value)) {
    const duration = ICAL.Duration.fromString(written.value.toUpperCase());
    const days = (duration.weeks * 7 + duration.days) * DAY;
    return daysAndTime(days, duration.toSeconds() * SECOND - days);
  }
  const end = readTime(written, setting, start.clock);
  const roughly = end.wall - start.wall;
  if (start.isDate) return daysAndTime(roughly, 0);
  return { roughly, endFrom: (each) => instantOf(each) + instantOf(end) - instantOf(start) };
}

/** Days follow the wall clock through a change, and the rest is time that passes. */
function daysAndTime(days: number, time: number): Length {
  return { roughly: days + time, endFrom: ({ wall, clock }) => clock(wall + days) + time };
}
