import { toICalendar } from '@tradesman/contract/text/icalendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { eventsIn } from '../support/calendar';
import { MONDAY_TEN } from '../support/people';

const times = { start: MONDAY_TEN, end: MONDAY_TEN, revisedAt: MONDAY_TEN };
const fixed = { ...times, uid: 'id', sequence: 0, status: 'CONFIRMED', url: 'https://example.com/' } as const;
const write = (text: string) => toICalendar([{ ...fixed, title: text, location: text, notes: text }], 'feed');

test('any text is read back unchanged, from lines of at most 75 octets', () => {
  const awkward = fc.constantFrom(
    '\\',
    '\\n',
    ';',
    ',',
    ':',
    '"',
    ' ',
    '\n',
    '\nEND:VEVENT\n',
    'é',
    '€',
    '🔧',
  );
  const unit = fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 3 }), fc.string());
  const property = fc.property(fc.string({ unit, minLength: 1, maxLength: 80, size: 'max' }), (text) => {
    const sent = Buffer.from(write(text)).toString();
    expect(eventsIn(sent)).toMatchObject([{ title: text, location: text, notes: text }]);
    expect(sent.split('\r\n').filter((line) => Buffer.byteLength(line) > 75 || line.includes('\n'))).toEqual(
      [],
    );
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});

test('other line ends become newlines, and control characters are left out', () => {
  expect(eventsIn(write('a\r\nb\rc\u0007\u007f\td'))[0].notes).toBe('a\nb\nc\td');
});
