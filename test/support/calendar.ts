import ICAL from 'ical.js';
import type { Person } from './people';

/** Reads a calendar with a parser that shares no code with our writer. */
export function eventsIn(calendar: string) {
  return new ICAL.Component(ICAL.parse(calendar)).getAllSubcomponents('vevent').map((component) => {
    const event = new ICAL.Event(component);
    return {
      uid: event.uid,
      sequence: event.sequence,
      status: component.getFirstPropertyValue('status'),
      start: event.startDate.toString(),
      end: event.endDate.toString(),
      title: event.summary,
      location: event.location,
      notes: event.description,
    };
  });
}

/** An event from its lines, which are separated by ` | `. */
export const event = (lines: string) => `BEGIN:VEVENT | ${lines} | END:VEVENT`;

export const asICalTime = (instant: string | number) =>
  new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');

export const eventAt = (start: string | number, minutes = 60) =>
  event(`DTSTART:${asICalTime(start)} | DURATION:PT${minutes}M`);

export function calendarOf(...parts: string[]) {
  const lines = ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''];
  return Buffer.from(lines.join('\r\n').replaceAll(' | ', '\r\n'));
}

export const AS_CALENDAR = { 'content-type': 'text/calendar' };

export const uploadCalendar = (tradesperson: Pick<Person, 'post'>, ...parts: string[]) =>
  tradesperson.post('/me/calendars', calendarOf(...parts), AS_CALENDAR);
