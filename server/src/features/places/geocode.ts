import type { PlaceCollection, placesApi } from '@tradesman/contract/api/places';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import type { Call } from '../../http/route';
import type { House } from './search/find-candidates';
import type { Suggestion } from './search/rank';
import { readQuery } from './search/read-query';
import { suggest } from './search/suggest';
import { toGeoJson } from './to-geojson';

/** Where a postcode covers only a few doors, people type just that and expect to choose among them. */
function isPostcodeAlone({ place, words, house, likenesses }: Suggestion): boolean {
  return (
    place.kind === 'street' &&
    !house &&
    likenesses.every(Boolean) &&
    words.every(({ part, match }) => (part === 'postcode') === Boolean(match))
  );
}

async function doorsOf(db: Db, street: Suggestion, limit: number): Promise<Suggestion[]> {
  const { rows } = await sql<House>`
    select label, position[1] as lat, position[0] as lon from houses
    where street_id = ${street.place.id} order by number, label limit ${limit}`.execute(db);
  return rows.map((house) => ({ ...street, house }));
}

export async function geocode({
  db,
  query,
  language,
}: Call<typeof placesApi.geocode>): Promise<PlaceCollection> {
  const { q, limit, lat, lon } = query;
  const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
  const suggestions = await suggest(db, { query: readQuery(q), near, limit });
  const [best] = suggestions;
  if (best && isPostcodeAlone(best))
    suggestions.unshift(...(await doorsOf(db, best, Math.max(1, limit - 1))));

  const places = suggestions.map(({ place, house }) => ({
    ...place,
    ...house,
    houseNumber: house?.label ?? null,
  }));
  return toGeoJson(places.slice(0, limit), language);
}
