import type { Trade } from '@tradesman/contract/rules/trades';

export interface Listing {
  tradespersonId: string;
  lat: number;
  lon: number;
  reach: number;
  ratingAvg: number;
  checkedUntil: Date;
  ratingCount: number;
  band: number;
  refreshFrom: number;
  listedFrom: number;
  laterStart: number | null;
  place: string;
  starts: number[];
  certain: string;
  certainForAnyService: string;
  words: string;
  nameWords: string;
  trades: Trade[];
  timezone: string;
}

export interface SearchTables {
  listings: Listing;
  newlyBooked: { tradespersonId: string };
}
