import { isNumber } from './words';

const groups = (text: string): string[][] => text.split(/,\s*/).map((group) => group.split(' '));

// In each list, commas separate the groups of words that mean the same.
const TYPES_BEFORE_NAME = groups(`rue r, allee all al, allees all, impasse imp, passage pass pas psg pge,
  chemin ch che chem, route rte rt, quai qu q, cours crs, cour, cite, villa vla, voie, ruelle rle,
  sentier sen sent, esplanade esp espl, promenade prom, residence res, lotissement lot, hameau ham,
  faubourg fg fbg faub, carrefour carr, galerie gal, chaussee chs`);
const TYPES_AFTER_NAME = groups(`street st str, road rd, lane ln, drive dr, court ct, close cl, crescent cres,
  terrace terr tce, gardens gdns, grove gr, way wy, mews, highway hwy, parkway pkwy, circle cir, trail trl,
  strasse str, weg, platz pl, gasse`);
const TYPES_ON_EITHER_SIDE = groups('avenue av ave avn, boulevard bd blvd boul bld bvd, place pl, square sq');
const QUALIFIERS =
  groups(`saint st sankt, sainte ste, north n, south s, east e, west w, northeast ne, northwest nw,
  southeast se, southwest sw, mount mt, mont mt, fort ft, great gt, upper upr, lower lwr, grand gd, grande gde,
  petit pt, petite pte, porte pte, point pt, general gal gen, marechal mal, docteur dr, doktor dr,
  president pdt pres, professeur pr prof, commandant cdt, capitaine cne, lieutenant lt, colonel col`);
const NUMBERS =
  groups(`1 first premier i ier, 2 second deux ii, 3 third trois iii, 4 fourth quatre iv, 5 fifth cinq v,
  6 sixth six vi, 7 seventh sept vii, 8 eighth huit viii, 9 ninth ix, 10 tenth dix x, 11 eleventh onze xi,
  12 twelfth douze xii, 13 thirteenth treize xiii, 14 fourteenth quatorze xiv, 15 fifteenth quinze xv,
  16 sixteenth seize xvi, 17 seventeenth, 18 eighteenth, 19 nineteenth, 20 twentieth, 23 xxiii, 30 thirtieth,
  40 fortieth, 50 fiftieth, 60 sixtieth, 70 seventieth, 80 eightieth, 90 ninetieth`);
const SUFFIXES = groups('bis b, ter t, quater q');
// The next two count as key words. Stored terms depend on each word's role, so new words belong here.
const OTHER_TYPES_BEFORE_NAME = new Set(
  'via viale piazza corso calle avenida paseo carrer rua ul ulica'.split(' '),
);
const OTHER_ABBREVIATIONS =
  groups(`parade pde, circuit cct, arcade arc, alley aly, plaza plz, expressway expy,
  freeway fwy, turnpike tpke, crossing xing, cove cv, creek crk ck, ridge rdg, heights hts, park pk, green grn,
  broadway bway, centre center ctr, junior jr`);

const LINKING_WORDS = new Set(
  'a am an and au aux d de dem den der des du en et im in l la le les of on sur the und zum zur'.split(' '),
);
const BEFORE_TYPE = new Set('ancienne basse gde grand grande haute petite pte vieille vieux'.split(' '));
const BEFORE_PERSON = new Set(
  'buzzer chez familie famille frau herr interphone klingel madame mme monsieur mr mrs sonnette'.split(' '),
);
const BEFORE_NAME = new Set([...TYPES_BEFORE_NAME, ...TYPES_ON_EITHER_SIDE].flat());
const AFTER_NAME = new Set([...TYPES_AFTER_NAME, ...TYPES_ON_EITHER_SIDE].flat());
const COMMON_WORDS = new Set([...BEFORE_NAME, ...AFTER_NAME, ...QUALIFIERS.flat()]);

const SYNONYMS = new Map<string, string[]>();
for (const group of [
  TYPES_BEFORE_NAME,
  TYPES_AFTER_NAME,
  TYPES_ON_EITHER_SIDE,
  QUALIFIERS,
  NUMBERS,
  SUFFIXES,
  OTHER_ABBREVIATIONS,
].flat()) {
  for (const word of group) SYNONYMS.set(word, [...new Set([...synonymsOf(word), ...group])]);
}

/** The word, with its abbreviations or what it abbreviates. */
export function synonymsOf(word: string): readonly string[] {
  return SYNONYMS.get(word) ?? [word];
}

/**
 * Only a `key` word tells one name from another. A `common` one is a kind of street or a title, and a `suffix`
 * follows a house number.
 */
export type Role = 'key' | 'number' | 'common' | 'link' | 'suffix';

export function roleOf(word: string): Role {
  if (isNumber(word)) return 'number';
  if (LINKING_WORDS.has(word)) return 'link';
  return COMMON_WORDS.has(word) ? 'common' : 'key';
}

export const isKeyWord = (word: string): boolean => roleOf(word) === 'key';
export const opensStreetName = (word: string): boolean =>
  BEFORE_NAME.has(word) || OTHER_TYPES_BEFORE_NAME.has(word);
/** Whether this word and a type of street make a whole name: Grande Rue, Vieux Chemin. */
export const completesStreetName = (word: string): boolean => BEFORE_TYPE.has(word);
export const introducesPerson = (word: string): boolean => BEFORE_PERSON.has(word);
export const closesStreetName = (word: string): boolean => AFTER_NAME.has(word);
export const isCompassPoint = (word: string): boolean =>
  synonymsOf(word).some((synonym) => /^(north|south|east|west)/.test(synonym)) && roleOf(word) === 'common';

const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINALS = new Map(
  NUMBERS.flatMap(([number, word = '']) => (/(st|nd|rd|th)$/.test(word) ? [[word, Number(number)]] : [])),
);
const LONG_ORDINAL = new RegExp(
  `\\b((?:one[ -])?hundred[ -](?:and )?)?(?:(${TENS.join('|')})[ -]?)?(${[...ORDINALS.keys()].join('|')})\\b`,
  'gi',
);

/** Writes an ordinal of several words as "42nd", with spaces after it so that the text keeps its length. */
export function withOrdinalsInDigits(text: string): string {
  return text.replace(LONG_ORDINAL, (whole, hundred = '', tens = '', last: string) => {
    if (!hundred && !tens) return whole;
    const tensValue = tens ? 10 * (TENS.indexOf(tens.toLowerCase()) + 2) : 0;
    const number = (hundred ? 100 : 0) + tensValue + (ORDINALS.get(last.toLowerCase()) ?? 0);
    return `${number}${last.slice(-2)}`.padEnd(whole.length);
  });
}

/** The first word of an ordinal that is spelled out, by which the index finds it: "forty" for 42. */
export function firstWordOfOrdinal(number: number): string | undefined {
  if (number > 100) return 'hundred';
  return [...ORDINALS].find(([, value]) => value === number)?.[0] ?? TENS[Math.floor(number / 10) - 2];
}
