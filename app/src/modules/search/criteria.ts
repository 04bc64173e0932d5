import { WIDEST_RADIUS_KM, type SearchSort } from '@tradesman/contract/api/search';
import type { Trade } from '@tradesman/contract/rules/trades';

export const RADII_KM = [5, 10, 25, WIDEST_RADIUS_KM];
export const MINIMUM_RATINGS = [3, 4, 4.5];

/** What the customer has picked on Home, apart from the place and the text. */
export interface Criteria {
  trade?: Trade;
  radiusKm: number;
  minRating?: number;
  availableThisWeek: boolean;
  checkedOnly: boolean;
  sort: SearchSort;
}

export interface CriteriaProps {
  criteria: Criteria;
  onChange: (changes: Partial<Criteria>) => void;
}

export const NO_FILTERS = { minRating: undefined, availableThisWeek: false, checkedOnly: false };
export const FIRST_CRITERIA: Criteria = { ...NO_FILTERS, radiusKm: 10, sort: 'distance' };

export function countFilters({ minRating, availableThisWeek, checkedOnly }: Criteria): number {
  return [minRating, availableThisWeek, checkedOnly].filter(Boolean).length;
}
