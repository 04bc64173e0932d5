import type { SourceName } from '../sources';
import type { Text } from './open-texts';
import { recogniseFormat, type Format } from './recognise-format';
import { BadRow, type Row } from './rows';

export interface Report {
  name: string;
  /** Missing until it is recognised. */
  format?: { title: string; source: SourceName };
  taken: number;
  skipped: number;
  /** The first few skipped lines for each reason. */
  reasons: Map<string, { count: number; lines: number[] }>;
}

const BATCH_SIZE = 5000;
const MAX_LINES_ABOVE_DATA = 50;
const MAX_REASONS = 50;
const MAX_LINES_PER_REASON = 20;
const EMPTY_ROW = /^[\s,;|"]*$/;

function skip(report: Report, line: number, reason: string): void {
  report.skipped += 1;
  const heading = report.reasons.has(reason) || report.reasons.size < MAX_REASONS ? reason : 'other faults';
  const tally = report.reasons.get(heading) ?? { count: 0, lines: [] };
  if (++tally.count <= MAX_LINES_PER_REASON) tally.lines.push(line);
  report.reasons.set(heading, tally);
}

/** The good rows in batches. `report` is kept up to date as they are read. */
export async function* readRows(text: Text, report: Report): AsyncGenerator<Row[]> {
  let format: Format | undefined;
  let lineNumber = 0;
  const batch: Row[] = [];
  for await (const line of text.lines) {
    lineNumber += 1;
    if (EMPTY_ROW.test(line)) continue;
    if (!format) {
      report.format = format = recogniseFormat(line);
      if (!format && report.skipped === MAX_LINES_ABOVE_DATA) return;
      if (!format) skip(report, lineNumber, 'it is neither a header nor a valid row');
      if (!format || format.hasHeader) continue;
    }
    try {
      batch.push(format.read(line));
      report.taken += 1;
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      skip(report, lineNumber, error.message);
    }
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}
