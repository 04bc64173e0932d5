import type { PlaceCollection, placesApi } from '@tradesman/contract/api/places';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import type { Call } from '../../http/route';
import type { House } from './lookup/find-candidates';
import { flatAt, lineInStreet, lineInTown } from './lookup/keep-typed';
import type { Suggestion } from './lookup/rank';
import { readExtras } from './lookup/read-extras';
import { readQuery } from './lookup/read-query';
import { suggest } from './lookup/suggest';
import { nearestHouse, nearestTown } from './nearest';
import { countryNamed } from './text/countries';
import { asShown, toGeoJson, type FoundPlace } from './to-geojson';

/** Where a postcode covers only a few doors, people type just that and expect to choose among them. */
function isPostcodeAlone({ place, words, door, likenesses }: Suggestion): boolean {
  return (
    place.kind === 'street' &&
    !door &&
    likenesses.every(Boolean) &&
    words.every(({ part, match }) => (part === 'postcode') === Boolean(match))
  );
}

async function housesOf(db: Db, { place }: Suggestion, limit: number): Promise<House[]> {
  const { rows } = await sql<House>`
    select label, position[1] as lat, position[0] as lon from houses
    where street_id = ${place.id} order by number, label limit ${limit}`.execute(db);
  return rows;
}

export async function geocode({
  db,
  query,
  language,
}: Call<typeof placesApi.geocode>): Promise<PlaceCollection> {
  const { q, limit, lat, lon } = query;
  const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
  const country = countryNamed([query.country?.toLowerCase() ?? '']);
  const extras = readExtras(q);
  const typed = { ...extras, query: readQuery(extras.plain) };
  const suggestions = await suggest(db, { query: typed.query, near, country, limit });

  function found(suggestion: Suggestion, house = suggestion.door?.house): FoundPlace {
    const place = asShown({ ...suggestion.place, ...house, houseNumber: house?.label ?? null }, language);
    const lineIn = place.kind === 'street' ? lineInStreet : lineInTown;
    const line = house ? undefined : lineIn(typed, suggestion, place.name);
    return { ...place, kept: { ...line, ...flatAt(typed, suggestion, language) } };
  }

  const places = suggestions.map((suggestion) => found(suggestion));
  const [best] = suggestions;
  if (best && isPostcodeAlone(best)) {
    const houses = await housesOf(db, best, Math.max(1, limit - 1));
    places.unshift(...houses.map((house) => found(best, house)));
  }
  return toGeoJson(places.slice(0, limit), language);
}

export async function reverseGeocode({
  db,
  query,
  language,
}: Call<typeof placesApi.reverseGeocode>): Promise<PlaceCollection> {
  const columns = sql`kind, name, city, postcode, county, state, country_code, population,
    position[1] as lat, position[0] as lon`;
  const { rows } = await sql<FoundPlace>`
    select ${columns}, label as house_number from ${nearestHouse(query)} as house
    union all
    select ${columns}, null from ${nearestTown(query)} as town
    limit 1`.execute(db);
  return toGeoJson(
    rows.map((place) => asShown(place, language)),
    language,
  );
}
