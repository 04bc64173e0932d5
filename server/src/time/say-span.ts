import type { Formats } from '@tradesman/contract/text/formats';
import { dateOf } from '@tradesman/contract/text/local-time';

/** 09:00–10:00, with the last day if that is another. */
export function saySpan(
  { localStart, localEnd }: { localStart: string; localEnd: string },
  formats: Formats,
): string {
  const end =
    dateOf(localEnd) === dateOf(localStart) ? formats.time(localEnd) : formats.dateAndTime(localEnd);
  return `${formats.time(localStart)}–${end}`;
}
