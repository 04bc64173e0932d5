export type PlaceKind = 'town' | 'postcode' | 'street';

/** Points and terms have no counterpart in Kysely, so `places` and `houses` are mostly used through plain SQL. */
export interface PlaceTables {
  places: {
    kind: PlaceKind;
    name: string;
    city: string;
    postcode: string | null;
    county: string | null;
    state: string | null;
    stateCode: string | null;
    countryCode: string | null;
    population: number;
    otherNames: string;
  };
  houses: { number: number; label: string };
  placeWords: { word: string };
  placeSources: { name: string };
}
