import { sql } from 'kysely';
import type { Trx } from '../../../db/schema';
import { isNarrow } from '../text/postcodes';
import {
  bareTerm,
  CELL_SIZES,
  cellTerm,
  countryTerm,
  LONGEST_STORED_PREFIX,
  POPULATION_TIERS,
  populationTerm,
  prefixTerm,
  withinTerm,
} from '../text/terms';
import { isKeyWord, roleOf } from '../text/vocabulary';
import { wordsOf } from '../text/words';
import type { NewPlace } from './rows';

const MAX_NAME_LENGTH = 100;
// A village's foreign names are found when spelled right. Correcting towards them all would find one for any typo.
const WELL_KNOWN_POPULATION = 200_000;

function termsOf(place: NewPlace, nameWords: string[], otherWords: string[]): string[] {
  const { kind, postcode, countryCode } = place;
  const postcodeWords = wordsOf(postcode ?? '');
  const foundBy = kind === 'postcode' || isNarrow(postcode) ? [...nameWords, ...postcodeWords] : nameWords;
  const terms = new Set([...foundBy, ...otherWords]);
  for (const [index, word] of foundBy.entries()) {
    if (index > 0 && roleOf(word) === 'link') continue;
    for (let length = 1; length <= LONGEST_STORED_PREFIX; length++)
      terms.add(prefixTerm(word.slice(0, length)));
  }
  if (!nameWords.some(isKeyWord)) for (const word of nameWords) terms.add(bareTerm(word));
  const within = `${kind === 'street' ? place.city : ''} ${place.state ?? ''} ${place.stateCode ?? ''}`;
  for (const word of [...wordsOf(within), ...postcodeWords]) terms.add(withinTerm(word));
  if (countryCode) terms.add(countryTerm(countryCode));
  for (const size of CELL_SIZES) terms.add(cellTerm(place, size));
  for (const tier of POPULATION_TIERS) if (place.population >= tier) terms.add(populationTerm(tier));
  return [...terms];
}

export type WhenHeld = 'update' | 'keep';

const CHANGING_COLUMNS = [
  'population',
  'word_count',
  'name',
  'city',
  'county',
  'state',
  'state_code',
  'country_code',
  'terms',
  'other_names',
];
const columnsOf = (table: string): string => CHANGING_COLUMNS.map((column) => `${table}.${column}`).join();

const UPDATE_IF_CHANGED = sql.raw(`
  update set (position, ${CHANGING_COLUMNS.join()}) = (excluded.position, ${columnsOf('excluded')})
  where places.position <> excluded.position or (${columnsOf('places')}) is distinct from (${columnsOf('excluded')})`);

export async function storePlaces(trx: Trx, places: NewPlace[], whenHeld: WhenHeld): Promise<void> {
  const spellings = new Set<string>();
  const records = new Map<string, object>();
  for (const place of places) {
    const nameWords = wordsOf(place.name);
    const otherNames = new Set(
      place.otherNames.map((name) => wordsOf(name.slice(0, MAX_NAME_LENGTH)).join(' ')),
    );
    otherNames.delete(nameWords.join(' '));
    otherNames.delete('');
    const otherWords = [...otherNames].flatMap((name) => name.split(' '));

    for (const word of nameWords) spellings.add(word);
    if (place.kind === 'street') for (const word of wordsOf(place.city)) spellings.add(word);
    if (place.population >= WELL_KNOWN_POPULATION) for (const word of otherWords) spellings.add(word);
    records.set(place.key, {
      ...place,
      wordCount: nameWords.length,
      terms: termsOf(place, nameWords, otherWords).join(' '),
      otherNames: [...otherNames].join(),
    });
  }
  await sql`
    with spellings as (
      insert into place_words
      select unnest(${[...spellings].filter((word) => /^[a-z]+$/.test(word))}::text[])
      on conflict do nothing
    )
    insert into places (id, position, population, word_count, kind, name, city, postcode, county, state,
      state_code, country_code, terms, other_names)
    select hashtextextended(key, 0), point(lon, lat), population, "wordCount", kind, name, city, postcode, county, state,
      "stateCode", "countryCode", array_to_tsvector(string_to_array(terms, ' ')), "otherNames"
    from json_to_recordset(${JSON.stringify([...records.values()])}) as (
      key text, lat float8, lon float8, population integer, "wordCount" smallint, kind text, name text, city text,
      postcode text, county text, state text, "stateCode" text, "countryCode" text, terms text, "otherNames" text)
    on conflict (id) do ${whenHeld === 'update' ? UPDATE_IF_CHANGED : sql`nothing`}`.execute(trx);
}
