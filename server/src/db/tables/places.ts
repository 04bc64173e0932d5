/** Positions and terms have no counterpart in Kysely, so `places` and `houses` are read and written in plain SQL. */
export interface PlaceTables {
  places: { kind: 'town' | 'postcode' | 'street'; name: string };
  houses: { number: string };
  placeSources: { name: string };
}
