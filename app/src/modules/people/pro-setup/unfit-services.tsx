import { fitsNoWindow, type Hours } from '@tradesman/contract/rules/working-hours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnServices } from '../../../data/tradespeople';
import { Banner } from '../../../ui/banner';
import { usePlannableDates } from './use-plannable-dates';

export function UnfitServices({ hours }: { hours: Hours }): ReactNode {
  const { t } = useTranslation('tradespeople');
  const services = useOwnServices().data?.items ?? [];
  const today = usePlannableDates().min;
  const names = services
    .filter((service) => fitsNoWindow(service.durationMinutes, hours, today))
    .map(({ name }) => name);
  if (names.length === 0) return null;
  return (
    <Banner
      announce
      tone="waiting"
      message={t('service.unfit', { count: names.length, names: names.join(', ') })}
    />
  );
}
