// The little of RFC 5545 that we need. ical-generator held the server up for 270 ms to write 400 events.

export interface CalendarEvent {
  uid: string;
  sequence: number;
  status: 'TENTATIVE' | 'CONFIRMED' | 'CANCELLED';
  /** These three are ISO 8601 instants in UTC. */
  start: string;
  end: string;
  revisedAt: string;
  title: string;
  location: string;
  notes: string;
  url: string;
}

const NAME = 'Tradesman Booking';
const MAX_LINE_OCTETS = 75;

export function toICalendar(events: CalendarEvent[], kind: 'feed' | 'file'): string {
  const head = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    `PRODID:-//${NAME}//EN`,
    // Given a name, Outlook opens a file as a calendar of its own.
    ...(kind === 'feed'
      ? [
          `NAME:${NAME}`,
          `X-WR-CALNAME:${NAME}`,
          'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
          'X-PUBLISHED-TTL:PT1H',
        ]
      : []),
  ];
  return [head, ...events.map(linesOf), ['END:VCALENDAR']]
    .map((lines) => `${lines.map(fold).join('\r\n')}\r\n`)
    .join('');
}

function linesOf(event: CalendarEvent): string[] {
  return [
    'BEGIN:VEVENT',
    `UID:${event.uid}`,
    `SEQUENCE:${event.sequence}`,
    `STATUS:${event.status}`,
    `TRANSP:${event.status === 'CANCELLED' ? 'TRANSPARENT' : 'OPAQUE'}`,
    `DTSTAMP:${asTime(event.revisedAt)}`,
    `DTSTART:${asTime(event.start)}`,
    `DTEND:${asTime(event.end)}`,
    `SUMMARY:${asText(event.title)}`,
    `LOCATION:${asText(event.location)}`,
    `DESCRIPTION:${asText(event.notes)}`,
    `URL:${event.url}`,
    'END:VEVENT',
  ];
}

function asTime(instant: string): string {
  return instant.replace(/[-:]|\.\d+/g, '');
}

/** Text may hold no control character but the tab. */
function asText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/[^\t -~\u0080-\uffff]/g, '');
}

/** Counts in octets of UTF-8, and never splits a character. */
function fold(line: string): string {
  if (line.length <= MAX_LINE_OCTETS && !/[^ -~]/.test(line)) return line;
  let folded = '';
  let from = 0;
  let octets = 0;
  for (let at = 0; at < line.length; at++) {
    const size = octetsOf(line.charCodeAt(at));
    if (octets + size > MAX_LINE_OCTETS) {
      folded += `${line.slice(from, at)}\r\n `;
      from = at;
      octets = 1;
    }
    octets += size;
  }
  return folded + line.slice(from);
}

/** The first half of a surrogate pair counts for both. */
function octetsOf(codeUnit: number): number {
  if (codeUnit < 0x80) return 1;
  if (codeUnit < 0x800) return 2;
  if (codeUnit < 0xd800 || codeUnit > 0xdfff) return 3;
  return codeUnit < 0xdc00 ? 4 : 0;
}
