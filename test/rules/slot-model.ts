import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';

// The slot rules written the slow and plain way, sharing no code with the server, and diaries to try them on.

const MINUTE = 60_000;
const DAY_MINUTES = 1440;

const AWKWARD_ZONES = [
  'Europe/Paris',
  'America/New_York',
  'America/Santiago', // changes at midnight
  'America/Havana', // repeats the day's first hour
  'America/Nuuk', // skips the day's last hour
  'America/St_Johns',
  'Africa/Casablanca', // changes twice in five weeks
  'Antarctica/Troll', // changes by two hours
  'Australia/Lord_Howe', // changes by half an hour
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
];

export const ZONES_AND_CHANGES = AWKWARD_ZONES.flatMap((timezone) => {
  const newYear = Temporal.PlainDate.from('2026-01-01').toZonedDateTime(timezone);
  const first = newYear.getTimeZoneTransition('next');
  const changes = first ? [first, first.getTimeZoneTransition('next')!] : [newYear];
  return changes.map((change) => ({ timezone, change: change.epochMilliseconds }));
});

const dateAt = (instant: number, timezone: string) =>
  Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timezone).toPlainDate();

export const wallClock = (date: Temporal.PlainDate, minutes: number, timezone: string) =>
  date.toPlainDateTime().add({ minutes }).toZonedDateTime(timezone, { disambiguation: 'compatible' })
    .epochMilliseconds;

function joined(spans: number[][]) {
  for (const a of spans) {
    const b = spans.find((other) => other !== a && other[0] <= a[1] && a[0] <= other[1]);
    if (b)
      return joined([
        [Math.min(a[0], b[0]), Math.max(a[1], b[1])],
        ...spans.filter((span) => span !== a && span !== b),
      ]);
  }
  return spans;
}

/** By the chord between two points on the globe, which is another road to the haversine distance. */
function kmBetween(...positions: { lat: number; lon: number }[]) {
  const [a, b] = positions.map(({ lat, lon }) => {
    const [north, east] = [lat, lon].map((degrees) => ((Math.round(degrees * 100) / 100) * Math.PI) / 180);
    return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
  });
  return 2 * 6371 * Math.asin(Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]) / 2);
}

function isClear(diary, job, start: number, end: number) {
  const clearOfJobs = diary.jobs.every(([jobStart, jobEnd, lat, lon]) => {
    const travel =
      diary.travelKmh && job.position && lat !== null
        ? Math.ceil((kmBetween({ lat, lon }, job.position) / diary.travelKmh) * 60)
        : 0;
    const gap = (diary.bufferMinutes + travel) * MINUTE;
    return start - jobEnd >= gap || jobStart - end >= gap;
  });
  return clearOfJobs && diary.busyTimes.every(([busyStart, busyEnd]) => start >= busyEnd || end <= busyStart);
}

export function bruteForceStarts(diary, job, from: string, to: string) {
  const compare = (a, b) => Temporal.PlainDate.compare(a, b);
  const lastBookable = dateAt(job.now, diary.timezone).add({ days: 60 });
  const starts: number[] = [];
  for (let date = Temporal.PlainDate.from(from); compare(date, to) <= 0; date = date.add({ days: 1 })) {
    if (compare(date, lastBookable) > 0 || diary.blockedDates.includes(date.toString())) continue;
    const hours = [...diary.rules, ...diary.extraHours]
      .filter((rule) => rule.weekday === date.dayOfWeek % 7 || rule.date === date.toString())
      .map((rule) =>
        [rule.startTime, rule.endTime].map((time) => time.split(':').reduce((h, m) => h * 60 + +m)),
      );
    const windows = joined(hours).map((span) =>
      span.map((minutes) => wallClock(date, minutes, diary.timezone)),
    );
    const midnight = wallClock(date, DAY_MINUTES, diary.timezone);

    for (const [opens, closes] of joined(windows.filter(([opens, closes]) => opens < closes))) {
      for (let start = opens; start < closes; start += diary.slotMinutes * MINUTE) {
        const end = start + job.durationMinutes * MINUTE;
        const fits = end <= closes && end <= midnight && start - job.now >= diary.noticeMinutes * MINUTE;
        if (fits && isClear(diary, job, start, end)) starts.push(start);
      }
    }
  }
  return starts.sort((a, b) => a - b);
}

/** Mostly on the half hour, so that things often touch exactly. */
const minutes = (min: number, max: number) =>
  fc.noBias(
    fc.oneof(
      {
        weight: 3,
        arbitrary: fc
          .integer({ min: Math.ceil(min / 30), max: Math.floor(max / 30) })
          .map((halves) => halves * 30),
      },
      { weight: 1, arbitrary: fc.integer({ min, max }) },
    ),
  );

const hhmm = (minute: number) =>
  minute >= DAY_MINUTES ? '24:00' : new Date(minute * MINUTE).toISOString().slice(11, 16);

// Clocks change on weekend nights.
const rule = fc
  .tuple(
    fc.oneof(fc.constantFrom(6, 0), fc.nat(6)),
    fc.oneof(minutes(0, 240), minutes(0, 1439)),
    fc.oneof(minutes(1, 120), minutes(1, 900)),
  )
  .map(([weekday, start, length]) => ({ weekday, startTime: hhmm(start), endTime: hhmm(start + length) }));

// Around Taveuni, so that journeys cross the 180th meridian.
const position = fc
  .noBias(fc.tuple(fc.nat(2000), fc.integer({ min: -1000, max: 1000 })))
  .map(([north, east]) => ({
    lat: -17 + north / 10_000,
    lon: (east > 0 ? -180 : 180) + east / 10_000,
  }));

export const scenes = fc.constantFrom(...ZONES_AND_CHANGES).chain(({ timezone, change }) => {
  const date = (days: number) => dateAt(change, timezone).add({ days }).toString();
  const instant = (fromDay: number, toDay: number) =>
    minutes(fromDay * DAY_MINUTES, toDay * DAY_MINUTES).map((offset) => change + offset * MINUTE);
  const span = (longest: number) =>
    fc
      .tuple(instant(-2, 2), minutes(5, longest))
      .map(([start, length]): [number, number] => [start, start + length * MINUTE]);
  // An own job may run through the night, and have no position.
  const booking = fc
    .tuple(fc.oneof(span(180), span(180), span(1500)), fc.option(position))
    .map(([when, place]): [number, number, number | null, number | null] => [
      ...when,
      place?.lat ?? null,
      place?.lon ?? null,
    ]);
  const extra = fc
    .tuple(fc.integer({ min: -2, max: 2 }), rule)
    .map(([days, { startTime, endTime }]) => ({ date: date(days), startTime, endTime }));

  return fc.record({
    diary: fc.record({
      timezone: fc.constant(timezone),
      slotMinutes: fc.constantFrom(30, 60, 90, 120),
      rules: fc.array(rule, { minLength: 4, maxLength: 20 }),
      extraHours: fc.array(extra, { maxLength: 4 }),
      noticeMinutes: fc.oneof(fc.constant(120), minutes(120, 3 * DAY_MINUTES)),
      blockedDates: fc.array(fc.integer({ min: -3, max: 3 }).map(date), { maxLength: 2 }),
      bufferMinutes: fc.constantFrom(0, 7, 30, 60),
      travelKmh: fc.constantFrom(null, 1, 15, 27.5, 130),
      jobs: fc.array(booking, { maxLength: 8 }),
      busyTimes: fc.array(span(1500), { maxLength: 2 }),
    }),
    job: fc.record({
      // The clock change falls either close to the notice or close to the last bookable day.
      now: fc.tuple(fc.oneof(instant(-4, 1), instant(-62, -57)), fc.nat(1)).map(([now, late]) => now + late),
      durationMinutes: minutes(5, 150),
      position: fc.option(position, { nil: undefined }),
    }),
    from: fc.integer({ min: -3, max: 0 }).map(date),
    to: fc.integer({ min: 0, max: 3 }).map(date),
  });
});
