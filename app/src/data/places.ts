import { keepPreviousData, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  placesApi,
  type PlaceCollection,
  type PlaceFeature,
  type PlaceSource,
} from '@tradesman/contract/api/places';
import type { Sent } from '@tradesman/contract/api/endpoint';
import { blur, type Position } from '@tradesman/contract/rules/distance';
import { HOUR, MINUTE } from '@tradesman/contract/rules/durations';
import { useDevice } from '../device/device';
import { useSession } from './session';
import { readOf, useRead } from './use-endpoint';

// Offline, a request must fail and not wait, so that the device's geocoder can be asked instead.
const SUGGESTIONS = { staleTime: MINUTE, networkMode: 'always' } as const;

function useSearchFor(): (text: string, near?: Position) => Sent<typeof placesApi.geocode> {
  const country = useDevice().locale.region;
  return (q, near) => ({ query: { q, limit: 5, country, ...(near && blur(near)) } });
}

export function useSuggestions(text: string, near?: Position): UseQueryResult<PlaceCollection> {
  return useRead(placesApi.geocode, useSearchFor()(text, near), {
    ...SUGGESTIONS,
    enabled: text !== '',
    placeholderData: text ? keepPreviousData : undefined,
  });
}

/** The house at a position, or else the nearest town. */
export function usePlaceAt(position: Position | null | undefined): PlaceFeature | undefined {
  const query = { lat: position?.lat ?? NaN, lon: position?.lon ?? NaN };
  const nearest = useRead(placesApi.reverseGeocode, { query }, { enabled: !!position, staleTime: Infinity });
  return nearest.data?.features[0];
}

/** The code of the nearest town's country, once the server has answered. */
export function useCountryAt(position: Position | null | undefined): string | undefined {
  return usePlaceAt(position && blur(position))?.properties.countryCode;
}

export function usePlaceSources(): UseQueryResult<{ sources: PlaceSource[] }> {
  return useRead(placesApi.listPlaceSources, {}, { staleTime: HOUR });
}

interface PlaceLookUp {
  suggestionsFor: (text: string, near: Position | undefined) => Promise<PlaceFeature[]>;
  at: (position: Position) => Promise<PlaceFeature | undefined>;
}

/** These give nothing when the server cannot answer, since an address can still be had without it. */
export function usePlaceLookUp(): PlaceLookUp {
  const { api } = useSession();
  const client = useQueryClient();
  const searchFor = useSearchFor();
  const placesIn = (answer: Promise<PlaceCollection>): Promise<PlaceFeature[]> =>
    answer.then(
      ({ features }) => features,
      () => [],
    );
  return {
    suggestionsFor: (text, near) =>
      placesIn(
        client.fetchQuery({ ...SUGGESTIONS, ...readOf(api, placesApi.geocode, searchFor(text, near)) }),
      ),
    at: async ({ lat, lon }) => (await placesIn(api(placesApi.reverseGeocode, { query: { lat, lon } })))[0],
  };
}
