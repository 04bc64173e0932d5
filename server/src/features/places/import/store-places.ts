import { sql } from 'kysely';
import type { Trx } from '../../../db/schema';
import { wordsOf } from '../text/words';
import { asTable } from './as-table';
import type { NewPlace } from './rows';
import { termsOf } from './terms-of';

const MAX_NAME_LENGTH = 100;
// A small town's other names are found when spelled right. Correcting towards them all would find one for any typo.
const WELL_KNOWN_POPULATION = 200_000;

const SENT_COLUMNS = {
  key: 'text',
  lat: 'float8',
  lon: 'float8',
  population: 'integer',
  word_count: 'smallint',
  kind: 'text',
  name: 'text',
  city: 'text',
  postcode: 'text',
  county: 'text',
  state: 'text',
  state_code: 'text',
  country_code: 'text',
  terms: 'text',
  other_names: 'text',
};
const DETAILS = Object.keys(SENT_COLUMNS).slice(3);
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

export async function storePlaces(
  trx: Trx,
  places: NewPlace[],
  whenHeld: keyof typeof WHEN_HELD,
): Promise<void> {
  const spellings = new Set<string>();
  const distinct = new Map(places.map((place) => [place.key, place]));
  const rows = Array.from(distinct.values(), (place) => {
    const { key, lat, lon, population, kind, name, city, postcode, county, state, stateCode, countryCode } =
      place;
    const nameWords = wordsOf(name);
    const otherNames = plainOtherNames(place, nameWords).join();
    const otherWords = otherNames.match(/[^ ,]+/g) ?? [];

    for (const word of kind === 'street' ? nameWords.concat(wordsOf(city)) : nameWords) spellings.add(word);
    if (population >= WELL_KNOWN_POPULATION) for (const word of otherWords) spellings.add(word);
    const terms = termsOf(place, nameWords, otherWords).join(' ');
    return [
      key,
      lat,
      lon,
      population,
      nameWords.length,
      kind,
      name,
      city,
      postcode,
      county,
      state,
      stateCode,
      countryCode,
      terms,
      otherNames,
    ];
  });

  await sql`
    with spellings as (
      insert into place_words
      select string_to_table(${[...spellings]
        .filter((word) => /^[a-z]+$/.test(word))
        .sort()
        .join()}, ',')
      on conflict do nothing
    )
    insert into places (id, position, ${sql.raw(DETAILS.join())})
    select hashtextextended(key, 0), point(lon, lat), population, word_count, kind, name, coalesce(city, ''), postcode,
      county, state, state_code, country_code, array_to_tsvector(string_to_array(terms, ' ')), coalesce(other_names, '')
    from ${asTable(SENT_COLUMNS, rows)} as sent
    on conflict (id) ${sql.raw(WHEN_HELD[whenHeld])}`.execute(trx);
}
