import { toOneLine } from '@tradesman/contract/text/one-line';
import Papa from 'papaparse';
import { recogniseColumn, type Column, type Holds } from './columns';
import { addEntry, type Entry } from './entry';
import { LINE_END, slicesOf } from './in-slices';
import { readRow } from './read-row';
import { brokenRow, NO_HEADINGS, unreadable } from './wording';

interface Header {
  row: number;
  delimiter: string;
  headings: string[];
  columns: (Column | undefined)[];
}

const DELIMITERS = ['\t', ';', ',', '|'];
const MAX_ROWS_ABOVE_DATA = 30;
const MAX_COLUMNS = 300;
const MAX_ROW_LENGTH = 100_000;
const HEADER_WITHIN = 20_000;

export async function readTable(text: string): Promise<{ entries: Entry[]; unusedColumns: string[] }> {
  const { row: headerRow, delimiter, headings, columns } = findHeader(text);
  const entries: Entry[] = [];
  const unused = new Set<string>();
  await forEachRow(text, delimiter, (cells, row) => {
    // This also passes over an empty row, a row of dashes, and the header of a second list that was pasted below.
    if (
      row <= headerRow ||
      cells.every((cell, index) => !/[\p{L}\p{N}]/u.test(cell) || cell === headings[index])
    )
      return;
    for (const [index, heading] of headings.entries())
      if (cells[index] && !columns[index]) unused.add(heading);
    const fault = cells.slice(headings.length).some(Boolean) ? 'extra_cells' : undefined;
    addEntry(entries, { fault, ...readRow(cells, columns), row });
  });
  return { entries, unusedColumns: [...unused].map((heading) => toOneLine(heading).slice(0, 60) || '—') };
}

/** The row, and the delimiter, that give the most known headings. A title or a `sep=` line above it gives fewer. */
function findHeader(text: string): Header {
  const top = text.slice(0, HEADER_WITHIN).replaceAll(LINE_END, '\n');
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(top, { delimiter, newline: '\n', preview: MAX_ROWS_ABOVE_DATA }).data.map(
      (cells, index) => {
        const headings = cells.slice(0, MAX_COLUMNS).map((cell) => cell.trim());
        return { row: index + 1, delimiter, headings, columns: headings.map(recogniseColumn) };
      },
    ),
  );
  const known = ({ columns }: Header): number => columns.filter(Boolean).length;
  const has = ({ columns }: Header, ...kinds: Holds[]): boolean =>
    columns.some((column) => column && kinds.includes(column.holds));
  const [header] = candidates
    // "Clients" alone is more likely a title.
    .filter(
      (row) => has(row, 'name', 'first', 'last') || (has(row, 'otherName', 'company') && known(row) > 1),
    )
    .sort((a, b) => known(b) - known(a));
  if (!header) throw unreadable(NO_HEADINGS);
  return header;
}

async function forEachRow(
  text: string,
  delimiter: string,
  take: (cells: string[], row: number) => void,
): Promise<void> {
  let row = 0;
  // A slice can end inside a quoted cell of several lines.
  let unfinished = '';
  for await (const slice of slicesOf(text)) {
    const lines = `${unfinished}${slice}\n`.replaceAll('\uFEFF', '');
    if (lines.length > MAX_ROW_LENGTH) throw unreadable(brokenRow(row + 1));
    let taken = 0;
    Papa.parse<string[]>(lines, {
      delimiter,
      newline: '\n',
      step({ data, errors, meta }) {
        if (errors.some(({ code }) => code === 'InvalidQuotes')) throw unreadable(brokenRow(row + 1));
        if (errors.length > 0 || taken === lines.length) return;
        taken = meta.cursor;
        take(
          data.map((cell) => cell.trim()),
          ++row,
        );
      },
    });
    unfinished = lines.slice(taken);
  }
  if (unfinished) throw unreadable(brokenRow(row + 1));
}
