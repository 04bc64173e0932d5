/** What narrows a British, Canadian, Dutch, Portuguese or ZIP+4 code to a few doors. PostgreSQL reads it too. */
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
