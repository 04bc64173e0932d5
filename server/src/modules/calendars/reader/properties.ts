import ICAL from 'ical.js';
import type { Component, PropertyName } from './split-calendar';

export interface Property {
  value: string;
  tzid?: string;
  range?: string;
}

// Given no types, ical.js leaves each value as it was written. Real files often declare the wrong type, or none.
const UNTYPED = { ...ICAL.design.icalendar, value: {}, property: {} };

/** Leaves out those that have no value. */
export function propertiesOf({ lines }: Component, name: PropertyName): Property[] {
  return (lines[name] ?? [])
    .map((line) => {
      const [, { tzid, range }, , value] = ICAL.parse.property(line, UNTYPED) as [
        string,
        Property,
        string,
        string,
      ];
      return { value: value.trim(), tzid, range };
    })
    .filter(({ value }) => value !== '');
}

/** The value of a property whose parameters say nothing that we need, or `''`. It never fails. */
export function textOf({ lines }: Component, name: PropertyName): string {
  const [line = ''] = lines[name] ?? [];
  return unescaped(line.slice(line.indexOf(':') + 1));
}

export function unescaped(text: string): string {
  return text.replace(/\\([\\;,])/g, '$1').trim();
}

/** Each of the values of a property such as `EXDATE`, which may both repeat and hold a list. */
export function listOf(component: Component, name: PropertyName): Property[] {
  return propertiesOf(component, name).flatMap(({ value, tzid }) =>
    (value.match(/[^\s,]+/g) ?? []).map((each) => ({ value: each, tzid })),
  );
}

/** A date or time as written, in the milliseconds at which a clock on UTC would show it. */
export function readWallTime(value: string): number {
  const [, year, month, day, hour = '00', minute = '00', second = '00'] =
    /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?)?Z?$/i.exec(value) ?? [];
  const date = `${year}-${month}-${day}`;
  const wall = Date.parse(`${date}T${hour}:${minute}:${second}Z`);
  // JavaScript would take 30 February for a day in March.
  if (Number.isNaN(wall) || new Date(date).getUTCDate() !== Number(day)) throw new Error('Not a date.');
  return wall;
}
