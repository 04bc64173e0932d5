import ICAL from 'ical.js';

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
