import { LANGUAGES, type Language } from '@tradesman/contract/text/language';
import countries from 'i18n-iso-countries';
import { wordsOf } from './words';

const TYPED_LANGUAGES = [...LANGUAGES, 'de'];

export const COUNTRY_CODES = Object.keys(countries.getAlpha2Codes());

const USUAL_NAMES = new Map<string, string>();
const CODE_BY_NAME = new Map<string, string>();
for (const language of TYPED_LANGUAGES) {
  const displayNames = new Intl.DisplayNames(language, { type: 'region' });
  for (const [code, threeLetters] of Object.entries(countries.getAlpha2Codes())) {
    const usual = displayNames.of(code) ?? code;
    const others = countries.getName(code, language, { select: 'all' }) ?? [];
    USUAL_NAMES.set(`${language} ${code}`, usual);
    for (const name of [code, threeLetters, usual, ...others])
      CODE_BY_NAME.set(wordsOf(name).join(' '), code);
  }
}

export function countryName(countryCode: string | null, language: Language): string | undefined {
  return USUAL_NAMES.get(`${language} ${countryCode}`);
}

/** The code of the country that these words name or abbreviate. */
export function countryNamed(words: string[]): string | undefined {
  return CODE_BY_NAME.get(words.join(' '));
}

const NUMBER_AFTER_STREET = new Set(
  'AR AT BA BE BG BR CH CL CO CZ DE DK EE ES FI GR HR HU IS IT LI LT LV MX NL NO PL PT RO RS RU SE SI SK TR UA UY'.split(
    ' ',
  ),
);

export function putsNumberAfterStreet(countryCode: string | null): boolean {
  return NUMBER_AFTER_STREET.has(countryCode ?? '');
}

/** "8 Rue Exemple", but "Hauptstraße 8". */
export function streetLine(houseNumber: string, street: string, countryCode: string | null): string {
  return putsNumberAfterStreet(countryCode) ? `${street} ${houseNumber}` : `${houseNumber} ${street}`;
}

/** The codes that addresses use and GeoNames lacks. */
const STATE_CODES: Record<string, Record<string, string>> = {
  AU: {
    'Australian Capital Territory': 'ACT',
    'New South Wales': 'NSW',
    'Northern Territory': 'NT',
    Queensland: 'QLD',
    'South Australia': 'SA',
    Tasmania: 'TAS',
    Victoria: 'VIC',
    'Western Australia': 'WA',
  },
  CA: {
    Alberta: 'AB',
    'British Columbia': 'BC',
    Manitoba: 'MB',
    'New Brunswick': 'NB',
    'Newfoundland and Labrador': 'NL',
    'Northwest Territories': 'NT',
    'Nova Scotia': 'NS',
    Nunavut: 'NU',
    Ontario: 'ON',
    'Prince Edward Island': 'PE',
    Quebec: 'QC',
    Saskatchewan: 'SK',
    Yukon: 'YT',
  },
};

export function stateCodeOf(state: string | null, countryCode: string | null): string | undefined {
  return STATE_CODES[countryCode ?? '']?.[state ?? ''];
}

const COUNTRY_BY_STATE_CODE = new Map(
  Object.entries(STATE_CODES).flatMap(([countryCode, codes]) =>
    Object.values(codes).map((code) => [code.toLowerCase(), countryCode] as const),
  ),
);

/** Australia for "nsw". The index lacks these codes, so their country is looked up in their place. */
export function countryOfStateCode(word: string): string | undefined {
  return COUNTRY_BY_STATE_CODE.get(word);
}
