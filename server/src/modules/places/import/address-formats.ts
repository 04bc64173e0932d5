import * as z from 'zod';
import {
  BadRow,
  namedColumns,
  optionalText,
  position,
  requiredText,
  unformatted,
  type NewAddress,
  type TableFormat,
} from './rows';

/** "7T" and "8 bis", however the file spaces and capitalises them. */
function houseNumber(written: string): string | null {
  const text = optionalText(written);
  if (!text || !/[1-9]/.test(text)) return null;
  return text
    .toUpperCase()
    .replace(/^0+(?=\d)/, '')
    .replace(/(?<=\d) (?=[A-Z])/, '')
    .replace(/(?<=\d)[A-Z]{3,}/, (word) => ` ${word.toLowerCase()}`);
}

const BAN_NO_NUMBER = ['0', '99999'];
const ARRONDISSEMENT = / \d+(?:er|e) Arrondissement$/i;

function banAddress(cell: (name: string) => string): NewAddress {
  const street = requiredText(cell('nomvoie'), 'street');
  const number = unformatted(cell('numero'));
  // Some rows repeat their number in the street's name: "35P1 Rue du Charolais".
  const repeated = `${number}${cell('rep')} `.toUpperCase();
  return {
    kind: 'address',
    houseNumber: BAN_NO_NUMBER.includes(number) ? null : houseNumber(`${number} ${cell('rep')}`),
    street: cell('rep') && street.toUpperCase().startsWith(repeated) ? street.slice(repeated.length) : street,
    city: requiredText(cell('nomcommune'), 'town').replace(ARRONDISSEMENT, ''),
    postcode: optionalText(unformatted(cell('codepostal'))),
    countryCode: 'FR',
    ...position(cell('lat'), cell('lon')),
  };
}

function openAddress(cell: (name: string) => string): NewAddress {
  return {
    kind: 'address',
    houseNumber: houseNumber(unformatted(cell('number'))),
    street: requiredText(cell('street'), 'street'),
    city: optionalText(cell('city')),
    postcode: optionalText(unformatted(cell('postcode')))?.toUpperCase() ?? null,
    countryCode: null,
    ...position(cell('lat'), cell('lon')),
  };
}

export const banCsv: TableFormat = {
  title: 'Base Adresse Nationale',
  source: 'ban',
  hasHeader: true,
  readerFor: (header) =>
    namedColumns(header, ['numero', 'rep', 'nomvoie', 'codepostal', 'nomcommune', 'lat', 'lon'], banAddress),
};

export const openAddressesCsv: TableFormat = {
  title: 'OpenAddresses CSV',
  source: 'openaddresses',
  hasHeader: true,
  readerFor: (header) => namedColumns(header, ['number', 'street', 'lat', 'lon'], openAddress),
};

const pointFeature = z.object({
  properties: z.record(z.string().toLowerCase(), z.unknown()).refine((properties) => 'street' in properties),
  geometry: z.object({ coordinates: z.array(z.number().or(z.string())) }),
});

export function readGeoJsonLine(line: string): NewAddress {
  let feature: z.infer<typeof pointFeature>;
  try {
    // Map tools save a collection with a feature and a comma on each line.
    feature = pointFeature.parse(JSON.parse(line.trimEnd().replace(/,$/, '')));
  } catch {
    throw new BadRow('it is not a GeoJSON point with a street');
  }
  const [lon, lat] = feature.geometry.coordinates;
  const values: Record<string, unknown> = { ...feature.properties, lon, lat };
  return openAddress((name) => {
    const value = values[name];
    return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
  });
}
