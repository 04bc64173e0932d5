import { UnreadableCalendar, type CalendarProblem } from '@tradesman/contract/rules/outside-calendars';

// Titles, notes, places and guests are not among these, so they are never parsed.
const NEEDED = [
  'UID',
  'SEQUENCE',
  'DTSTART',
  'DTEND',
  'DURATION',
  'RRULE',
  'RDATE',
  'EXDATE',
  'RECURRENCE-ID',
  'STATUS',
  'TRANSP',
  'X-MICROSOFT-CDO-BUSYSTATUS',
  'X-MICROSOFT-CDO-ALLDAYEVENT',
  'TZID',
  'TZOFFSETFROM',
  'TZOFFSETTO',
  'X-WR-CALNAME',
] as const;
export type PropertyName = (typeof NEEDED)[number];

/** What lies between a BEGIN and its END. Each line is parsed when it is asked for, so a bad one spoils no other. */
export interface Component {
  kind: string;
  lines: Partial<Record<PropertyName, string[]>>;
  children: Component[];
  text: string;
}

const FOLD = /(?:\r?\n|\r)[ \t]/g;
// Not `^` and `$`, which also match at the Unicode line separators that people's notes hold.
const NEEDED_LINE = new RegExp(
  String.raw`[\r\n](?:(BEGIN|END):([\w-]+)|((${NEEDED.join('|')})[:;][^\r\n]*))`,
  'gi',
);

export function splitCalendar(bytes: Uint8Array): Component {
  const text = `\n${new TextDecoder().decode(bytes).trimStart().replace(FOLD, '')}`;
  if (!/^\nBEGIN:VCALENDAR/i.test(text)) throw new UnreadableCalendar(whatElseItIs(text));

  // Several calendars in one file count as one.
  const calendar = newComponent('VCALENDAR');
  const open: { component: Component; from: number }[] = [];
  let hasEnded = false;
  for (const { 1: edge, 2: written = '', 3: line, 4: name, index } of text.matchAll(NEEDED_LINE)) {
    const kind = written.toUpperCase();
    const begins = edge?.toUpperCase() === 'BEGIN';
    if (line && name) {
      const { lines } = open.at(-1)?.component ?? calendar;
      (lines[name.toUpperCase() as PropertyName] ??= []).push(line);
    } else if (kind.startsWith('VCALENDAR')) {
      hasEnded = !begins;
    } else if (begins) {
      // An event that lacks its END must not swallow the next.
      if (kind === 'VEVENT' || kind === 'VTIMEZONE') open.length = 0;
      const component = newComponent(kind);
      (open.at(-1)?.component ?? calendar).children.push(component);
      open.push({ component, from: index });
    } else {
      const depth = open.findLastIndex(({ component }) => component.kind === kind);
      const [closed] = depth < 0 ? [] : open.splice(depth);
      if (closed) closed.component.text = text.slice(closed.from, index);
    }
  }
  // Half a calendar would free the time of the other half.
  if (!hasEnded) throw new UnreadableCalendar('cut_short');
  return calendar;
}

function newComponent(kind: string): Component {
  return { kind, lines: {}, children: [], text: '' };
}

function whatElseItIs(text: string): CalendarProblem {
  if (text === '\n') return 'empty';
  if (text.startsWith('\n<')) return 'web_page';
  return text.startsWith('\nPK\x03\x04') ? 'zipped' : 'not_a_calendar';
}
