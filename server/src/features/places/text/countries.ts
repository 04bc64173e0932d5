import { LANGUAGES, type Language } from '@tradesman/contract/text/language';
import countries from 'i18n-iso-countries';
import { wordsOf } from './words';

const TYPED_LANGUAGES = [...LANGUAGES, 'de'];
const DISPLAY_NAMES = new Map(
  TYPED_LANGUAGES.map((language) => [language, new Intl.DisplayNames(language, { type: 'region' })]),
);

export function countryName(countryCode: string, language: Language): string | undefined {
  return DISPLAY_NAMES.get(language)?.of(countryCode);
}

const CODE_BY_NAME = new Map<string, string>();
for (const [code, threeLetters] of Object.entries(countries.getAlpha2Codes())) {
  const names = [...DISPLAY_NAMES].flatMap(([language, usual]) => [
    usual.of(code) ?? code,
    ...(countries.getName(code, language, { select: 'all' }) ?? []),
  ]);
  for (const name of [code, threeLetters, ...names]) CODE_BY_NAME.set(wordsOf(name).join(' '), code);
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

/** "8 Rue Exemple", but "Hauptstraße 8". */
export function streetLine(houseNumber: string, street: string, countryCode: string | null): string {
  return NUMBER_AFTER_STREET.has(countryCode ?? '') ? `${street} ${houseNumber}` : `${houseNumber} ${street}`;
}
