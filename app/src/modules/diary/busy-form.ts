import { busyTimeInput } from '@tradesman/contract/api/busy-time';
import { addDays } from '@tradesman/contract/text/local-time';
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
  const last = length === 'days' ? (dates.at(-1) ?? first) : first;
  return {
    start: `${first}T${length === 'days' ? '00:00' : start}Z`,
    end: length === 'days' || end === '24:00' ? `${addDays(last, 1)}T00:00Z` : `${last}T${end}Z`,
    inOwnZone: true,
    note,
  };
}

export const busyForm = picked.transform(toBody);

/** A second tap on a later day makes a run of days. Any other tap starts again. */
export function runAfterTap(run: string[], tapped: string): string[] {
  const [first = tapped] = run;
  if (run.length > 1 || tapped <= first) return [tapped];
  const dates = [];
  for (let date = first; date <= tapped; date = addDays(date, 1)) dates.push(date);
  return dates;
}
