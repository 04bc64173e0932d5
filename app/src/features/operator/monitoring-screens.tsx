import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDailyFigures } from '../../data/monitoring';
import { Screen } from '../../ui/screen';
import { ClientErrors } from '../monitoring/client-errors';
import { DailyCharts } from '../monitoring/daily-charts';

export function ChartsScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  return (
    <Screen back title={t('charts.title')} onRefresh={useDailyFigures().refetch}>
      <DailyCharts />
    </Screen>
  );
}

export function ErrorsScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  return (
    <Screen back scroll={false} title={t('errors.title')}>
      <ClientErrors />
    </Screen>
  );
}
