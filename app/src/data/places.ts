import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import {
  placesApi,
  type PlaceCollection,
  type PlaceFeature,
  type PlaceSource,
} from '@tradesman/contract/api/places';
import { blur, type Position } from '@tradesman/contract/rules/distance';
import { HOUR, MINUTE } from '@tradesman/contract/rules/durations';
import { useSession } from './session';
import { useRead } from './use-endpoint';

const searchFor = (q: string, near: Position | undefined): { query: { q: string; limit: number } } => ({
  query: { q, limit: 5, ...(near && blur(near)) },
});

export function useSuggestions(text: string, near: Position | undefined): UseQueryResult<PlaceCollection> {
  return useRead(placesApi.geocode, searchFor(text, near), {
    enabled: text !== '',
    placeholderData: text ? keepPreviousData : undefined,
    staleTime: MINUTE,
    // Offline, a failure leads on to the device's geocoder, where a pause would lead nowhere.
    networkMode: 'always',
  });
}

export function usePlaceSources(): UseQueryResult<{ sources: PlaceSource[] }> {
  return useRead(placesApi.listPlaceSources, {}, { staleTime: HOUR });
}

/** The code of the nearest town's country, once the server has answered. */
export function useCountryAt(position: Position | null | undefined): string | undefined {
  const query = position ? blur(position) : { lat: NaN, lon: NaN };
  const nearest = useRead(placesApi.reverseGeocode, { query }, { enabled: !!position, staleTime: Infinity });
  return nearest.data?.features[0]?.properties.countryCode;
}

interface PlaceLookUp {
  bestFor: (text: string, near: Position | undefined) => Promise<PlaceFeature | undefined>;
  at: (position: Position) => Promise<PlaceFeature | undefined>;
}

/** These give nothing when the server cannot answer, since an address can still be had without it. */
export function usePlaceLookUp(): PlaceLookUp {
  const { api } = useSession();
  const first = (answer: Promise<PlaceCollection>): Promise<PlaceFeature | undefined> =>
    answer.then(
      ({ features }) => features[0],
      () => undefined,
    );
  return {
    bestFor: (text, near) => first(api(placesApi.geocode, searchFor(text, near))),
    at: ({ lat, lon }) => first(api(placesApi.reverseGeocode, { query: { lat, lon } })),
  };
}
