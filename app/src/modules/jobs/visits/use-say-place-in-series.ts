import type { PlaceInSeries } from '@tradesman/contract/api/series';
import { useTranslation } from 'react-i18next';

/** "Day 2 of 3", "Visit 2 of 2" or "Visit to look". A job's only visit has no place to tell. */
export function useSayPlaceInSeries(): (place: PlaceInSeries | null | undefined) => string | undefined {
  const { t } = useTranslation('visits');
  return (place) => (place ? t(`place.${place.unit}`, place) : undefined);
}
