import type { PlaceCollection, placesApi } from '@tradesman/contract/api/places';
import { sql } from 'kysely';
import type { Call } from '../../http/route';
import { nearestHouse, nearestTown } from './nearest';
import { toGeoJson, type FoundPlace } from './to-geojson';

const COLUMNS = sql`kind, name, city, postcode, county, state, country_code, position[1] as lat, position[0] as lon`;

export async function reverseGeocode({
  db,
  query,
  language,
}: Call<typeof placesApi.reverseGeocode>): Promise<PlaceCollection> {
  const { rows } = await sql<FoundPlace>`
    select ${COLUMNS}, label as house_number from ${nearestHouse(query)} as house
    union all
    select ${COLUMNS}, null from ${nearestTown(query)} as town
    limit 1`.execute(db);
  return toGeoJson(rows, language);
}
