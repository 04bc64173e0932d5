import Papa from 'papaparse';
import type { SourceName } from '../sources';
import { banCsv, openAddressesCsv, readGeoJsonLine } from './address-formats';
import { geonamesPlaces, geonamesPostcodes } from './geonames-formats';
import { BadRow, type Row } from './rows';

export interface Format {
  title: string;
  source: SourceName;
  hasHeader: boolean;
  read(line: string): Row;
}

const TABLE_FORMATS = [banCsv, openAddressesCsv, geonamesPlaces, geonamesPostcodes];
const SEPARATORS = ['\t', ';', ',', '|'];

export const EXPECTED_FORMATS =
  'a Base Adresse Nationale header (numero, rep, nom_voie, code_postal, nom_commune, lon, lat), an OpenAddresses ' +
  'header (LON, LAT, NUMBER, STREET), one GeoJSON address on each line, or the columns of GeoNames places or postcodes';

// No value in these formats holds a line break, so a stray quote costs one row, not the rest of the file.
function cellsOf(line: string, delimiter: string): string[] | undefined {
  if (!line.includes('"')) return line.split(delimiter);
  const { data, errors } = Papa.parse<string[]>(line, { delimiter });
  if (errors.length === 0) return data[0];
  // GeoNames quotes nothing, and some of its names open with a quotation mark.
  return delimiter === '\t' ? line.split(delimiter) : undefined;
}

function trimmed(cells: string[] | undefined): string[] {
  if (!cells) throw new BadRow('a quotation mark is not closed');
  return cells.map((cell) => cell.trim());
}

/** The format that begins at this line, if any does. */
export function recogniseFormat(line: string): Format | undefined {
  if (/^\s*\{.*"street"/i.test(line)) {
    return {
      title: 'OpenAddresses GeoJSON',
      source: 'openaddresses',
      hasHeader: false,
      read: readGeoJsonLine,
    };
  }
  for (const separator of SEPARATORS) {
    const firstCells = trimmed(cellsOf(line, separator) ?? []);
    for (const format of TABLE_FORMATS) {
      const readCells = format.readerFor(firstCells);
      if (readCells) return { ...format, read: (next) => readCells(trimmed(cellsOf(next, separator))) };
    }
  }
  return undefined;
}
