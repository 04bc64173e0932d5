import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { countFilters, NO_FILTERS, RADII_KM, type CriteriaProps } from './criteria';

interface NoResultsProps extends CriteriaProps {
  hasText: boolean;
  onClearText: () => void;
  onMove: () => void;
}

/** Offers a wider radius, then to drop whatever narrows the search, and last another place. */
export function NoResults({ criteria, onChange, hasText, onClearText, onMove }: NoResultsProps): ReactNode {
  const { t } = useTranslation('search');

  function clear(): void {
    onChange({ ...NO_FILTERS, trade: undefined });
    onClearText();
  }

  function nextStep(): { label: string; onPress: () => void } {
    const radiusKm = RADII_KM.find((km) => km > criteria.radiusKm);
    if (radiusKm) return { label: t('widen', { km: radiusKm }), onPress: () => onChange({ radiusKm }) };
    if (hasText || criteria.trade || countFilters(criteria) > 0)
      return { label: t('filters.clear'), onPress: clear };
    return { label: t('location.change'), onPress: onMove };
  }

  return <EmptyState icon={SearchX} title={t('empty')} action={nextStep()} />;
}
