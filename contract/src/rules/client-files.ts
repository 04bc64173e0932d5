export const MAX_CLIENTS_FILE_BYTES = 20 * 2 ** 20;

export const SKIP_CAUSES = [
  'known',
  'repeated',
  'left_out',
  'no_name',
  'not_a_person',
  'extra_cells',
  'cut_off',
] as const;
export type SkipCause = (typeof SKIP_CAUSES)[number];

export const WARNING_CAUSES = ['same_phone', 'rounded_phone', 'bad_phone', 'bad_email', 'shortened'] as const;
export type WarningCause = (typeof WARNING_CAUSES)[number];

export const ROW_RANGES = /^\d+(-\d+)?(,\d+(-\d+)?)*$/;

/** As `3,7-12`. A range runs across the numbers that are not among `rows`, which are in order. */
export function writeRowRanges(rows: number[], chosen: ReadonlySet<number>): string {
  const ranges: number[][] = [];
  let open: number[] | undefined;
  for (const row of rows) {
    if (!chosen.has(row)) open = undefined;
    else if (open) open[1] = row;
    else ranges.push((open = [row]));
  }
  return ranges.map((range) => range.join('-')).join();
}

export function readRowRanges(text: string | undefined): (row: number) => boolean {
  const ranges = text ? text.split(',').map((range) => range.split('-').map(Number)) : [];
  return (row) => ranges.some(([first = 0, last = first]) => first <= row && row <= last);
}
