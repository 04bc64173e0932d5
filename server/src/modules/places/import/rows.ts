import type { Position } from '@tradesman/contract/rules/distance';
import type { Tables } from '../../../db/schema';
import type { SourceName } from '../sources';

/** What a place is called, and where it belongs. */
export type PlaceFacts = Omit<Tables['places'], 'id' | 'position' | 'terms' | 'wordCount'>;

export interface NewPlace extends Omit<PlaceFacts, 'otherNames'>, Position {
  /** The same in every edition of its source. */
  key: string;
  otherNames: string[];
}

export interface NewAddress extends Position {
  kind: 'address';
  /** Null for a street or hamlet without numbers. */
  houseNumber: string | null;
  street: string;
  city: string | null;
  postcode: string | null;
  countryCode: string | null;
}

export type Row = NewPlace | NewAddress;

/** A kind of table that can be imported. */
export interface TableFormat {
  title: string;
  source: SourceName;
  hasHeader: boolean;
  /** How to read each row, if these cells open a table of this kind. */
  readerFor(firstCells: string[]): ((cells: string[]) => Row) | undefined;
}

/** Skips one row. Its message is the reason that the report gives. */
export class BadRow extends Error {}

const MAX_TEXT_LENGTH = 200;

export function optionalText(cell: string | undefined): string | null {
  if (!cell) return null;
  if (cell.length > MAX_TEXT_LENGTH) throw new BadRow(`a value is over ${MAX_TEXT_LENGTH} characters long`);
  if (!/[^ -~]|^ | $| {2}/.test(cell)) return cell;
  return (
    cell
      .normalize()
      .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
      .trim() || null
  );
}

export function requiredText(cell: string | undefined, what: string): string {
  const text = optionalText(cell);
  if (!text) throw new BadRow(`the ${what} is missing`);
  return text;
}

/** Undoes what a spreadsheet does to a code or a count that it takes for a quantity: "75,004" or "12.0". */
export function unformatted(cell = ''): string {
  const [, whole] = /^(\d{1,3}(?:[\s,.'’]\d{3})+|\d+)(?:[.,]00?)?$/.exec(cell) ?? [];
  return whole?.replace(/\D/g, '') ?? cell;
}

export function isDecimal(cell = ''): boolean {
  return /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i.test(cell);
}

function degrees(cell = '', what: string, limit: number): number {
  const value = Number(requiredText(cell, what).replace(',', '.'));
  if (!isDecimal(cell) || Math.abs(value) > limit) {
    throw new BadRow(`the ${what} ${JSON.stringify(cell)} is not a number from -${limit} to ${limit}`);
  }
  return value;
}

export function position(lat: string | undefined, lon: string | undefined): Position {
  const read = { lat: degrees(lat, 'latitude', 90), lon: degrees(lon, 'longitude', 180) };
  if (read.lat === 0 && read.lon === 0) throw new BadRow('the position is 0, 0');
  return read;
}

/** Reads cells by their column's name, if the header has all of `required`. */
export function namedColumns(
  header: string[],
  required: string[],
  read: (cell: (name: string) => string) => Row,
): ReturnType<TableFormat['readerFor']> {
  const columns = new Map(header.map((name, index) => [name.toLowerCase().replace(/[\s_-]/g, ''), index]));
  if (!required.every((name) => columns.has(name))) return undefined;
  return (cells) => {
    if (cells.length > header.length && cells.slice(header.length).some(Boolean)) {
      throw new BadRow(
        `it has ${cells.length} values for ${header.length} columns: is a separator unquoted?`,
      );
    }
    return read((name) => {
      const index = columns.get(name);
      return (index !== undefined && cells[index]) || '';
    });
  };
}
