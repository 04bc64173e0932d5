import type { PlaceCollection, PlaceFeature } from '@tradesman/contract/api/places';
import type { Position } from '@tradesman/contract/rules/distance';
import type { Language } from '@tradesman/contract/text/language';
import type { Tables } from '../../db/schema';
import type { Kept } from './lookup/keep-typed';
import { inOrdinaryCapitals } from './text/capitals';
import { countryName, streetLine } from './text/countries';
import { regionInFrench, townInFrench } from './text/french-names';

export interface FoundPlace
  extends
    Position,
    Pick<
      Tables['places'],
      'kind' | 'name' | 'city' | 'postcode' | 'county' | 'state' | 'countryCode' | 'population'
    > {
  houseNumber: string | null;
  /** What is kept of the text that found it. */
  kept?: Kept;
}

/** Names are stored as their source wrote them, and put in the caller's language and ordinary capitals here. */
export function asShown(place: FoundPlace, language: Language): FoundPlace {
  const { kind, county, state, countryCode, population } = place;
  const name = inOrdinaryCapitals(place.name, countryCode);
  const city = inOrdinaryCapitals(place.city, countryCode);
  if (language !== 'fr') return { ...place, name, city };
  return {
    ...place,
    name: kind === 'street' ? name : townInFrench(name, countryCode, population),
    city: townInFrench(city, countryCode, population),
    // A county is shown only to tell namesakes apart, which matters more than its language.
    county: county && (regionInFrench(county, countryCode) ?? county),
    state: (state && regionInFrench(state, countryCode)) ?? null,
  };
}

function toFeature(place: FoundPlace, needsCounty: boolean, language: Language): PlaceFeature {
  const { kind, houseNumber, city, postcode, county, state, countryCode } = place;
  const name = houseNumber ? streetLine(houseNumber, place.name, countryCode) : place.name;
  const country = countryName(countryCode, language);
  const locality = [postcode, kind === 'street' && city].filter(Boolean).join(' ');
  const context = [locality, needsCounty && county, !postcode && state, country].filter(Boolean).join(', ');
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [place.lon, place.lat] },
    properties: {
      type: houseNumber ? 'house' : kind,
      name,
      context,
      label: [name, context].filter(Boolean).join(', '),
      housenumber: houseNumber ?? undefined,
      street: kind === 'street' ? place.name : undefined,
      postcode: postcode ?? undefined,
      city,
      county: county ?? undefined,
      state: state ?? undefined,
      country,
      countryCode: countryCode ?? undefined,
      ...place.kept,
    },
  };
}

export function toGeoJson(places: FoundPlace[], language: Language): PlaceCollection {
  const hasNamesakeInState = (place: FoundPlace): boolean =>
    places.some(
      (other) =>
        other.county !== place.county &&
        other.name === place.name &&
        other.postcode === place.postcode &&
        other.state === place.state,
    );
  return {
    type: 'FeatureCollection',
    features: places.map((place) => toFeature(place, hasNamesakeInState(place), language)),
  };
}
