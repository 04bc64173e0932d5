import { MINUTE } from '@tradesman/contract/rules/durations';
import { mergeIntervals } from '@tradesman/contract/rules/working-hours';
import { readCalendar } from '@tradesman/server/modules/calendars/reader/read-calendar';
import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { describe, expect, test } from 'vitest';
import { asICalTime, calendarOf, event, eventAt } from '../support/calendar';

const YEAR = { start: Date.UTC(2027, 0), end: Date.UTC(2028, 0) };

const read = (bytes, changes = {}) =>
  readCalendar({
    bytes,
    timezone: 'Europe/Paris',
    window: YEAR,
    allDayBusy: false,
    ownBookingIds: new Set(),
    ...changes,
  });

/** Each time as its start in UTC and its minutes. */
function timesOf(parts: string[], changes = {}) {
  const { times, unreadableEvents } = read(calendarOf(...parts), changes);
  expect(unreadableEvents).toBe(0);
  return times.map(
    ({ start, end }) => `${new Date(start).toISOString().slice(5, 16)} ${(end - start) / MINUTE}`,
  );
}

const AT_NINE = 'DTSTART:20270111T090000Z | DTEND:20270111T100000Z';

describe('one event', () => {
  test.each([
    [AT_NINE, '01-11T09:00 60'],
    [`${AT_NINE} | STATUS:TENTATIVE`, '01-11T09:00 60'],
    ['DTSTART:20270111T090000 | DURATION:PT1H30M', '01-11T08:00 90'],
    ['DTSTART;VALUE=DATE:20270111', '01-10T23:00 1440'],
    ['DTSTART:20270111 | DTEND:20270111', '01-10T23:00 1440'],
    ['DTSTART:20270328 | DTEND:20270329', '03-27T23:00 1380'],
    ['DTSTART:20270327T120000 | DURATION:P1D', '03-27T11:00 1380'],
    ['DTSTART:20270327T120000 | DURATION:PT24H', '03-27T11:00 1440'],
    ['DTSTART:20200101 | DTEND:20270102', '01-01T00:00 1380'],
    ['DTSTART;TZID=Asia/Tokyo:20270111T180000 | DTEND;TZID=Europe/London:20270111T170000', '01-11T09:00 480'],
    [
      'DTSTART;TZID=Asia/Tokyo:20270111T000000 | DURATION:P1D | X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
      '01-10T23:00 1440',
    ],
    ['DTSTART:20270111 | BEGIN:VALARM | DURATION:PT5M | END:VALARM', '01-10T23:00 1440'],
    [`DESCRIPTION:Notes\u2028STATUS:CANCELLED | ${AT_NINE}`, '01-11T09:00 60'],
  ])('%s', (lines, time) => expect(timesOf([event(lines)])).toEqual([time]));

  test.each(['TRANSP:TRANSPARENT', 'X-MICROSOFT-CDO-BUSYSTATUS:FREE', 'STATUS:CANCELLED'])(
    'with %s',
    (mark) => {
      const events = [event(`${AT_NINE} | ${mark}`), event(`DTSTART:20270120 | ${mark}`)];
      expect(timesOf(events)).toEqual([]);
      expect(timesOf(events, { allDayBusy: true })).toEqual(
        mark.startsWith('STATUS') ? [] : ['01-19T23:00 1440'],
      );
    },
  );

  test('blocks nothing if it has no length, or is a task', () => {
    expect(timesOf([event('DTSTART:20270111T090000Z'), `BEGIN:VTODO | ${AT_NINE} | END:VTODO`])).toEqual([]);
  });
});

test.each([
  ['20270111', 'FREQ=DAILY;COUNT=3;INTERVAL=2', '01-11 01-13 01-15'],
  ['20261230', 'FREQ=DAILY;COUNT=4', '01-01 01-02'],
  ['20270111', 'freq=weekly; byday=MO, WE;until=20270118;', '01-11 01-13 01-18'],
  ['20270111', 'FREQ=DAILY;UNTIL=20270113T085959Z', '01-11 01-12'],
  ['20270111', 'FREQ=WEEKLY;BYDAY=FR;UNTIL=20270116', '01-11 01-15'],
  ['20270112', 'FREQ=WEEKLY;INTERVAL=2;COUNT=3;BYDAY=TU,SU', '01-12 01-17 01-26'],
  ['20270112', 'FREQ=WEEKLY;INTERVAL=2;COUNT=3;BYDAY=TU,SU;WKST=SU', '01-12 01-24 01-26'],
  ['20270131', 'FREQ=MONTHLY;COUNT=3', '01-31 03-31 05-31'],
  ['20010126', 'FREQ=MONTHLY;INTERVAL=5;BYDAY=-1FR', '04-30 09-24'],
  ['20270129', 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=3', '01-29 02-26 03-31'],
  ['20270130', 'FREQ=MONTHLY;BYMONTHDAY=-2;COUNT=2', '01-30 02-27'],
  ['16040615', 'FREQ=YEARLY', '06-15'],
  ['20240229', 'FREQ=YEARLY', ''],
  ['20201126', 'FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', '11-25'],
  ['20200106', 'FREQ=YEARLY;BYWEEKNO=2;BYDAY=MO', '01-11'],
  ['20200201', 'FREQ=YEARLY;BYYEARDAY=32,-1', '02-01 12-31'],
  ['20270111', 'FREQ=HOURLY;INTERVAL=10;COUNT=3', '01-11 01-11 01-12'],
  ['20270111', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=9', '01-11'],
])('from %s, %s', (first, rule, dates) => {
  const times = timesOf([event(`DTSTART:${first}T090000Z | DURATION:PT1H | RRULE:${rule}`)]);
  expect(times.map((time) => time.slice(0, 5)).join(' ')).toBe(dates);
});

describe('a series', () => {
  const SERIES =
    'UID:a | DTSTART;TZID=Europe/Paris:20270111T100000 | DURATION:PT1H | RRULE:FREQ=DAILY;COUNT=3';
  const [MONDAY, TUESDAY, WEDNESDAY] = ['01-11T09:00 60', '01-12T09:00 60', '01-13T09:00 60'];
  const moved = (id: string, hour = 14) =>
    `UID:a | RECURRENCE-ID${id} | DTSTART:20270112T${hour}0000Z | DURATION:PT30M`;

  test.each([':20270112T090000Z', ';TZID=Europe/London:20270112T090000', ':20270112T100000', ':20270112'])(
    'loses or moves the occurrence named as %s',
    (named) => {
      expect(timesOf([event(`${SERIES} | EXDATE${named}`)])).toEqual([MONDAY, WEDNESDAY]);
      expect(timesOf([SERIES, `UID:a | RECURRENCE-ID${named} | STATUS:CANCELLED`].map(event))).toEqual([
        MONDAY,
        WEDNESDAY,
      ]);
      expect(timesOf([moved(named), SERIES].map(event))).toEqual([MONDAY, '01-12T14:00 30', WEDNESDAY]);
    },
  );

  test('gains dates and periods', () => {
    const added = 'RDATE:20270120,20270121T120000Z | RDATE;VALUE=PERIOD:20270122T120000Z/PT5M';
    expect(timesOf([event(`${SERIES} | ${added}`)]).slice(3)).toEqual([
      '01-20T09:00 60',
      '01-21T12:00 60',
      '01-22T12:00 5',
    ]);
  });

  test('counts though it began long ago, but not once a later version has moved it into the past', () => {
    const past = 'UID:a | DTSTART:20200111T090000Z | DTEND:20200111T100000Z';
    for (const again of ['RRULE:FREQ=YEARLY', 'RDATE:20270111T090000Z'])
      expect(timesOf([event(`${past} | ${again}`)])).toEqual([MONDAY]);
    expect(timesOf([SERIES, `${past} | SEQUENCE:1`].map(event))).toEqual([]);
  });

  test('changes from one occurrence on', () => {
    const change = moved(';RANGE=THISANDFUTURE:20270112T090000Z');
    expect(timesOf([SERIES, change].map(event))).toEqual([MONDAY, '01-12T14:00 30', '01-13T14:00 30']);
    expect(timesOf([SERIES, `${change} | STATUS:CANCELLED`].map(event))).toEqual([MONDAY]);
  });

  test('is its highest version, and so is an override, even without its series', () => {
    expect(
      timesOf([`${SERIES} | SEQUENCE:10 | EXDATE:20270113`, `${SERIES} | SEQUENCE:9`].map(event)),
    ).toEqual([MONDAY, TUESDAY]);
    const versions = [`${moved(':20270112T090000Z', 16)} | SEQUENCE:2`, moved(':20270112T100000')];
    expect(timesOf(versions.map(event))).toEqual(['01-12T16:00 30']);
  });

  test.each([':20270118T000000Z', ':20270117T230000Z', ';TZID=Asia/Tokyo:20270118T000000'])(
    'of whole days loses the day named as %s',
    (named) => {
      expect(timesOf([event(`DTSTART:20270111 | RRULE:FREQ=WEEKLY;COUNT=2 | EXDATE${named}`)])).toEqual([
        '01-10T23:00 1440',
      ]);
    },
  );
});

describe('a zone', () => {
  /** The hours in UTC of its noon, in January and in July. */
  const noonsIn = (tzid: string, ...zone: string[]) =>
    timesOf([
      ...zone,
      event(`DTSTART;TZID="${tzid}":20270115T120000 | DURATION:PT1H | RRULE:FREQ=MONTHLY;INTERVAL=6`),
    ])
      .map((time) => time.slice(6, 11))
      .join(' ');
  const season = (start: string, from: string, to: string, rule = '') =>
    `BEGIN:STANDARD | DTSTART:${start}T020000 | TZOFFSETFROM:${from} | TZOFFSETTO:${to} | RRULE:${rule} | END:STANDARD`;
  const zone = (tzid: string, ...seasons: string[]) => [
    'BEGIN:VTIMEZONE',
    `TZID:${tzid}`,
    ...seasons,
    'END:VTIMEZONE',
  ];

  test.each([
    ['America/New_York', '17:00 16:00'],
    ['/example.org/2005_1/America/Argentina/Cordoba', '15:00 15:00'],
    ['Romance Standard Time', '11:00 10:00'],
    ['(UTC+01:00) Bruxelles, Copenhague, Madrid, Paris', '11:00 10:00'],
    ['(GMT) Greenwich Mean Time : Dublin, Edinburgh, Lisbon, London', '12:00 11:00'],
    ['(UTC-06:00) Central Time (US & Canada)', '18:00 17:00'],
    ['(UTC-06:00) Central America', '18:00 18:00'],
    ['(UTC+05:30) Chennai, Mumbai', '06:30 06:30'],
  ])('named %s', (tzid, noons) => expect(noonsIn(tzid)).toBe(noons));

  test('that the file defines wins over its name', () => {
    const seasons = [
      season('16010101', '+0330', '+0430', 'FREQ=YEARLY;BYMONTH=3;BYDAY=-1SU'),
      season('16010101', '+0430', '+0330', 'FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU'),
    ];
    expect(noonsIn('Europe/Paris', ...zone('Europe/Paris', ...seasons))).toBe('08:30 07:30');
    expect(noonsIn('Here, there', ...zone('Here\\, there', ...seasons))).toBe('08:30 07:30');
  });

  test('goes by its name where the file’s definition is broken or has run out', () => {
    const lastYear = [season('20260329', '+0100', '+0200'), season('20261025', '+0200', '+0100')];
    expect(noonsIn('Europe/Paris', ...zone('Europe/Paris', ...lastYear))).toBe('11:00 10:00');
    expect(noonsIn('Europe/Paris', ...zone('Europe/Paris', season('20200101', '', 'soon')))).toBe(
      '11:00 10:00',
    );
  });
});

test.each([
  'SUMMARY:No start',
  'DTSTART:tomorrow',
  'DTSTART:20270230',
  'DTSTART;TZID="Unclosed:20270120T090000',
  'DTSTART;TZID=Atlantis:20270120T090000 | DURATION:PT1H',
  'DTSTART:20270120T090000Z | DTEND:20270120T080000Z',
  'DTSTART:20270120T090000Z | DURATION:-PT1H',
  'DTSTART:20270120 | RRULE:FREQ=SOMETIMES',
  'DTSTART:20270120 | RRULE:FREQ=DAILY;UNTL=20270122',
  'DTSTART:20270120T090000Z | DURATION:PT1S | RRULE:FREQ=SECONDLY',
])('%s is reported, and loses no other event', (lines) => {
  const { times, unreadableEvents } = read(calendarOf(event(lines), event(AT_NINE)));
  expect([times.length, unreadableEvents]).toEqual([1, 1]);
});

test.each([
  ['empty', ''],
  ['not_a_calendar', 'BEGIN:VCARD\r\nEND:VCARD'],
  ['web_page', '\n<!doctype html><title>Sign in</title>'],
  ['zipped', 'PK\x03\x04'],
  ['cut_short', calendarOf(event(AT_NINE)).subarray(0, -16)],
  [
    'too_many_events',
    calendarOf(...Array.from({ length: 5001 }, (_, nth) => eventAt(YEAR.start + nth * 2 * MINUTE, 1))),
  ],
])('a whole file is refused as %s', (problem, content) => {
  expect(() => read(Buffer.from(content))).toThrow(problem);
});

describe('any series', () => {
  const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
  const SPRING = { start: Date.UTC(2027, 2, 1), end: Date.UTC(2027, 3, 10) };
  const series = fc.record({
    zone: fc.constantFrom('Europe/Paris', 'America/New_York', 'Australia/Lord_Howe'),
    first: fc
      .nat(70 * 48)
      .map((halves) => Temporal.PlainDateTime.from('2027-01-20').add({ minutes: 30 * halves })),
    minutes: fc.constantFrom(15, 60, 1500),
    interval: fc.integer({ min: 1, max: 3 }),
    weekdays: fc.subarray(WEEKDAYS),
    count: fc.option(fc.integer({ min: 1, max: 40 })),
    deleted: fc.uniqueArray(fc.nat(30), { maxLength: 4 }),
  });

  /** Tries every day in turn. */
  function plainly({ zone, first, minutes, interval, weekdays, count, deleted }) {
    const days = Array.from({ length: 85 }, (_, nth) => nth).filter((nth) => {
      const sinceMonday = first.dayOfWeek - 1 + nth;
      if (weekdays.length === 0) return nth % interval === 0;
      return Math.floor(sinceMonday / 7) % interval === 0 && weekdays.includes(WEEKDAYS[sinceMonday % 7]);
    });
    const starts = [...new Set([0, ...days.slice(0, count ?? Infinity)])].map(
      (nth) => first.add({ days: nth }).toZonedDateTime(zone).epochMilliseconds,
    );
    const often = weekdays.length > 0 ? `WEEKLY;BYDAY=${weekdays}` : 'DAILY';
    const lines = [
      `DTSTART;TZID=${zone}:${first.toString().replace(/[-:]/g, '')} | DURATION:PT${minutes}M`,
      `RRULE:FREQ=${often};INTERVAL=${interval}${count ? `;COUNT=${count}` : ''}`,
      `EXDATE:${starts
        .filter((_, nth) => deleted.includes(nth))
        .map(asICalTime)
        .join()}`,
    ];
    const times = starts
      .filter((_, nth) => !deleted.includes(nth))
      .map((start) => ({
        start: Math.max(start, SPRING.start),
        end: Math.min(start + minutes * MINUTE, SPRING.end),
      }));
    return { text: event(lines.join(' | ')), times: times.filter(({ start, end }) => start < end) };
  }

  const saving = fc.constantFrom<(text: string) => string>(
    (text) => text,
    (text) => `\ufeff\r\n${text.toLowerCase()}`,
    (text) => text.replaceAll('\r\n', '\n').trimEnd(),
    (text) => text.replaceAll('\r\n', ' \r\r\n'),
    (text) => text.replace(/.{7}/g, '$&\r\n '),
  );

  test('gives the times of a plain count of days, however its file was saved', () => {
    fc.assert(
      fc.property(fc.array(series.map(plainly), { maxLength: 3 }), saving, (events, save) => {
        const bytes = Buffer.from(save(calendarOf(...events.map(({ text }) => text)).toString()));
        expect(read(bytes, { window: SPRING }).times).toEqual(
          mergeIntervals(events.flatMap(({ times }) => times)),
        );
      }),
      { seed: 17, numRuns: 150 },
    );
  });
});
