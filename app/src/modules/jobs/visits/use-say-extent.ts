import type { Series } from '@tradesman/contract/api/series';
import { useTranslation } from 'react-i18next';
import { useSayPlaceInSeries } from './use-say-place-in-series';

/** "3 days" for a job that is over, and "day 2 of 3" until then. */
export function useSayExtent(series: Series | undefined): string | undefined {
  const { t } = useTranslation('visits');
  const sayPlace = useSayPlaceInSeries();
  const whole = series?.open === 0 && series.place;
  return whole ? t(whole.unit === 'day' ? 'days' : 'visits', { count: whole.of }) : sayPlace(series?.place);
}
