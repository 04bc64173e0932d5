import type { PlaceCollection, placesApi } from '@tradesman/contract/api/places';
import type { Call } from '../../http/route';
import { readQuery } from './search/read-query';
import { suggest } from './search/suggest';
import { toGeoJson } from './to-geojson';

export async function geocode({
  db,
  query,
  language,
}: Call<typeof placesApi.geocode>): Promise<PlaceCollection> {
  const { q, limit, lat, lon } = query;
  const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
  const suggestions = await suggest(db, { query: readQuery(q), near, limit });
  return toGeoJson(
    suggestions.map(({ place, house }) => ({ ...place, ...house, houseNumber: house?.label ?? null })),
    language,
  );
}
