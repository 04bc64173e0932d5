import { placesApi } from '@tradesman/contract/api/places';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { geocode, reverseGeocode } from './geocode';
import { listSources } from './sources';

export const places: Feature = {
  routes: [
    route(placesApi.geocode, geocode),
    route(placesApi.reverseGeocode, reverseGeocode),
    route(placesApi.listPlaceSources, async ({ db }) => ({ sources: await listSources(db) })),
  ],
  personalData: { places: 'none', houses: 'none', placeWords: 'none', placeSources: 'none' },
};
