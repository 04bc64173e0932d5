import { createFormats } from '@tradesman/contract/text/formats';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { asPicked, busyForm } from '../../app/src/modules/diary/busy-form';
import { agendaOf } from '../../app/src/modules/jobs/week/agenda';

const DATE = '2027-01-11';
const instant = (minute: number) => new Date(Date.parse(DATE) + minute * 60_000);
const slot = ([from, to]: number[]) => {
  const [start, end] = [from, to].map((minute) => instant(minute).toISOString());
  return { start, end, localStart: `${start.slice(0, 16)}+00:00`, localEnd: `${end.slice(0, 16)}+00:00` };
};
const span = fc
  .noBias(
    fc.tuple(
      fc.integer({ min: -40, max: 100 }),
      fc.oneof(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 1, max: 200 })),
    ),
  )
  .map(([start, length]) => [start * 15, (start + length) * 15]);

test('a day’s gaps are the working half-hours still to come that nothing fills', () => {
  const hours = [
    [480, 720],
    [780, 1440],
  ];
  const day = { date: DATE, localStart: `${DATE}T00:00+00:00`, hours: hours.map(slot), blocked: false };
  const property = fc.property(
    fc.array(span, { maxLength: 5 }),
    fc.integer({ min: -50, max: 100 }),
    (spans, quarter) => {
      const items = spans.map((times, id) => ({ kind: 'busy', id: String(id), note: null, ...slot(times) }));
      const { entries } = agendaOf(day, items, null, instant(quarter * 15));

      const within = (ranges, minute) => ranges.some(([from, to]) => from <= minute && minute < to);
      const isFree = (minute) => minute >= quarter * 15 && within(hours, minute) && !within(spans, minute);
      const drawn = Array.from({ length: 1440 }, (_, minute) => (isFree(minute) ? 'o' : ' ')).join('');
      const gaps = [...drawn.matchAll(/o{30,}/g)].map(({ index, 0: run }) => ({
        start: index,
        end: index + run.length,
      }));
      expect(entries.filter(({ item }) => !item)).toEqual(gaps);
      expect(entries.filter(({ item }) => item)).toHaveLength(
        spans.filter(([from, to]) => from < 1440 && to > 0).length,
      );
    },
  );
  fc.assert(property, { seed: 17, numRuns: 300 });
});

test('busy time that is opened and saved untouched keeps its times', () => {
  const property = fc.property(span, (times) => {
    const { start, end } = busyForm.parse(asPicked(slot(times)));
    expect([new Date(start), new Date(end)]).toEqual(times.map(instant));
  });
  fc.assert(property, { seed: 17, examples: [[[0, 2880]], [[600, 1440]]] });
});

test.each([
  ['en-GB', '2027-01-11', '2027-01-17', '11–17 January'],
  ['en-US', '2027-01-10', '2027-01-16', 'January 10–16'],
  ['fr-FR', '2027-02-01', '2027-02-07', '1er–7 février'],
  ['en-GB', '2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
])('a week in %s from %s to %s reads “%s”', (tag, first, last, words) => {
  const [language, region] = tag.split('-');
  const formats = createFormats(language, { languageTags: [tag], region, uses24HourClock: true });
  expect(formats.dateRange(first, last)).toBe(words);
});
