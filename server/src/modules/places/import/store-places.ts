import { sql } from 'kysely';
import type { Trx } from '../../../db/schema';
import { shortNameOf } from '../text/short-name';
import { wordsOf } from '../text/words';
import { asTable, type Column } from './as-table';
import type { NewPlace } from './rows';
import { termsOf } from './terms-of';

const MAX_NAME_LENGTH = 100;
// Typos are corrected only to the other names of large towns. Small towns have so many that any typo would fit one.
const WELL_KNOWN_POPULATION = 200_000;

interface WordedPlace {
  place: NewPlace;
  nameWords: string[];
  /** Folded, with a comma between names. */
  otherNames: string;
  otherWords: string[];
}

/** How many words must be typed to name it. */
function wordCount({ place, nameWords }: WordedPlace): number {
  return ((place.kind !== 'street' && shortNameOf(place.name)) || nameWords).length;
}

/** The columns that are stored under the same name. */
const DETAIL_COLUMNS: Record<string, Column<WordedPlace>> = {
  population: ['integer', ({ place }) => place.population],
  word_count: ['smallint', wordCount],
  kind: ['text', ({ place }) => place.kind],
  name: ['text', ({ place }) => place.name],
  city: ['text', ({ place }) => place.city],
  postcode: ['text', ({ place }) => place.postcode],
  county: ['text', ({ place }) => place.county],
  state: ['text', ({ place }) => place.state],
  state_code: ['text', ({ place }) => place.stateCode],
  country_code: ['text', ({ place }) => place.countryCode],
  terms: ['text', ({ place, nameWords, otherWords }) => termsOf(place, nameWords, otherWords).join(' ')],
  other_names: ['text', ({ otherNames }) => otherNames],
};
const SENT_COLUMNS: Record<string, Column<WordedPlace>> = {
  key: ['text', ({ place }) => place.key],
  lat: ['float8', ({ place }) => place.lat],
  lon: ['float8', ({ place }) => place.lon],
  ...DETAIL_COLUMNS,
};
const DETAILS = Object.keys(DETAIL_COLUMNS);
const detailsOf = (table: string): string => DETAILS.map((column) => `${table}.${column}`).join();

const WHEN_HELD = {
  keep: 'do nothing',
  update: `do update set (position, ${DETAILS.join()}) = (excluded.position, ${detailsOf('excluded')})
    where places.position <> excluded.position or (${detailsOf('places')}) is distinct from (${detailsOf('excluded')})`,
};

function plainOtherNames({ name, otherNames }: NewPlace, nameWords: string[]): string[] {
  const plain = new Set<string>();
  for (const other of otherNames)
    if (other !== name) plain.add(wordsOf(other.slice(0, MAX_NAME_LENGTH)).join(' '));
  plain.delete(nameWords.join(' '));
  plain.delete('');
  return [...plain];
}

function withWords(place: NewPlace): WordedPlace {
  const nameWords = wordsOf(place.name);
  const otherNames = plainOtherNames(place, nameWords).join();
  return { place, nameWords, otherNames, otherWords: otherNames.match(/[^ ,]+/g) ?? [] };
}

/** The words that a typo can be corrected to. */
function spellingsOf(places: WordedPlace[]): string[] {
  const spellings = new Set<string>();
  for (const { place, nameWords, otherWords } of places) {
    for (const word of nameWords) spellings.add(word);
    if (place.kind === 'street') for (const word of wordsOf(place.city)) spellings.add(word);
    if (place.population >= WELL_KNOWN_POPULATION) for (const word of otherWords) spellings.add(word);
  }
  return [...spellings].filter((word) => /^[a-z]+$/.test(word)).sort();
}

export async function storePlaces(
  trx: Trx,
  places: NewPlace[],
  whenHeld: keyof typeof WHEN_HELD,
): Promise<void> {
  const distinct = new Map(places.map((place) => [place.key, place]));
  const rows = Array.from(distinct.values(), withWords);
  await sql`
    with spellings as (
      insert into place_words
      select string_to_table(${spellingsOf(rows).join()}, ',')
      on conflict do nothing
    )
    insert into places (id, position, ${sql.raw(DETAILS.join())})
    select hashtextextended(key, 0), point(lon, lat), population, word_count, kind, name, coalesce(city, ''), postcode,
      county, state, state_code, country_code, array_to_tsvector(string_to_array(terms, ' ')), coalesce(other_names, '')
    from ${asTable(rows, SENT_COLUMNS)} as sent
    on conflict (id) ${sql.raw(WHEN_HELD[whenHeld])}`.execute(trx);
}
