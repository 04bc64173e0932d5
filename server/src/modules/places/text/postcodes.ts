import { postcodeValidator, postcodeValidatorExistsForCountry } from 'postcode-validator';
import { COUNTRY_CODES } from './countries';

/** The end of a British, Canadian, Dutch, Portuguese or ZIP+4 code, which narrows it to a few doors. Also used in SQL. */
export const NARROW_ENDING = /( [0-9A-Z]*[A-Z][0-9A-Z]*|(?<=[0-9]{3})-[0-9]{3,4}|[0-9][A-Z][A-Z0-9])$/;

export function isNarrow(postcode: string | null): boolean {
  return NARROW_ENDING.test(postcode ?? '');
}

/** The arrondissement that a French city's postcode stands for: 11 for 75011. */
export function districtOf(postcode: string): number | undefined {
  return /^\d\d0\d\d$/.test(postcode) ? Number(postcode.slice(2)) : undefined;
}

/** The countries where a postcode may begin with 0, by its number of digits. */
const COUNTRIES_BY_LENGTH = {
  4: 'AU DK NO NZ PH ZA',
  5: 'DE DZ ES FI FR IT KR LT MX MY PE PR TR UA US VI',
  6: 'CO EC RO SG',
};
const LENGTH_BY_COUNTRY = new Map(
  Object.entries(COUNTRIES_BY_LENGTH).flatMap(([length, codes]) =>
    codes.split(' ').map((code) => [code, Number(length)] as const),
  ),
);

/** Puts back the zeros that a spreadsheet drops. */
export function withLeadingZeros(postcode: string, countryCode: string | null): string {
  return /^\d+$/.test(postcode)
    ? postcode.padStart(LENGTH_BY_COUNTRY.get(countryCode ?? '') ?? 0, '0')
    : postcode;
}

/** The territories that use another country's postcodes. */
const ALSO_SERVED: Record<string, string> = {
  CH: 'LI',
  FR: 'BL GF GP MC MF MQ NC PF PM RE WF YT',
  GB: 'GG IM JE',
  IT: 'SM VA',
  US: 'AS GU MP PR VI',
};
const WITH_KNOWN_SHAPE = COUNTRY_CODES.filter(postcodeValidatorExistsForCountry);

/** The countries whose postcodes have this shape. */
export function countriesUsing(postcode: string): string[] {
  const written = postcode.toUpperCase();
  return WITH_KNOWN_SHAPE.filter((code) => postcodeValidator(written, code)).flatMap((code) => [
    code,
    ...(ALSO_SERVED[code]?.split(' ') ?? []),
  ]);
}

/** The part that neighbouring postcodes share: "75" for 75004, and "sy" for SY8 1AZ. */
export function postalAreaOf(postcode: string): string | undefined {
  return /^(\d\d|[a-z]+)/.exec(postcode.toLowerCase())?.[0];
}
