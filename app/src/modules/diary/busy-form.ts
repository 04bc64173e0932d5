import { busyTimeInput, type BusyTime } from '@tradesman/contract/api/busy-time';
import { addDays, dateOf } from '@tradesman/contract/text/local-time';
import * as z from 'zod';

const picked = z.object({
  length: z.enum(['part', 'days']),
  /** A run of days, in order. */
  dates: z.array(z.string()).min(1),
  start: z.string(),
  end: z.string(),
  note: busyTimeInput.shape.note,
});
type Picked = z.input<typeof picked>;
type Body = z.input<typeof busyTimeInput>;

function toBody({ length, dates, start, end, note }: Picked): Body {
  const [first = ''] = dates;
  const last = dates.at(-1) ?? first;
  return {
    start: `${first}T${length === 'days' ? '00:00' : start}Z`,
    end: length === 'days' || end === '24:00' ? `${addDays(last, 1)}T00:00Z` : `${last}T${end}Z`,
    inOwnZone: true,
    note,
  };
}

export const busyForm = picked.transform(toBody);

export type BusyPeriod = Pick<BusyTime, 'localStart' | 'localEnd'>;

export function asPicked({ localStart, localEnd }: BusyPeriod): Omit<Picked, 'note'> {
  const [start, end] = [localStart.slice(11, 16), localEnd.slice(11, 16).replace('00:00', '24:00')];
  const dates = datesBetween(
    dateOf(localStart),
    addDays(dateOf(localEnd), localEnd.includes('T00:00') ? -1 : 0),
  );
  return { length: start === '00:00' && end === '24:00' ? 'days' : 'part', dates, start, end };
}

/** A second tap on a later day makes a run of days. Any other tap starts again. */
export function runAfterTap(run: string[], tapped: string): string[] {
  const [first = tapped] = run;
  return run.length > 1 || tapped <= first ? [tapped] : datesBetween(first, tapped);
}

function datesBetween(first: string, last: string): string[] {
  const dates = [];
  for (let date = first; date <= last; date = addDays(date, 1)) dates.push(date);
  return dates;
}
