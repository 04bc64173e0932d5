import type { DayFigures } from '@tradesman/contract/api/monitoring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDailyFigures } from '../../data/monitoring';
import { useFormats } from '../../text/formats';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { DayChart } from './day-chart';

type Count = Exclude<keyof DayFigures, 'date'>;

export function ChartsScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const figures = useDailyFigures();
  return (
    <Screen back title={t('charts.title')} onRefresh={figures.refetch}>
      <Loaded query={figures}>{({ days }) => <Charts days={days} />}</Loaded>
    </Screen>
  );
}

function Charts({ days }: { days: DayFigures[] }): ReactNode {
  const { t } = useTranslation('monitoring');
  const { language, percent } = useFormats();
  const whole = (value: number): string => value.toLocaleString(language);
  const sum = (count: Count): number => days.reduce((total, day) => total + day[count], 0);
  const share = (part: number, all: number): number | null => (all > 0 ? part / all : null);

  const chartOf = (count: 'searchesWithoutResult' | 'requests' | 'appOpenings'): ReactNode => (
    <DayChart
      title={t(`charts.${count}.title`)}
      total={sum(count)}
      note={t(`charts.${count}.note`, { searches: whole(sum('searches')) })}
      days={days.map((day) => ({ date: day.date, value: day[count] }))}
      format={whole}
    />
  );
  return (
    <>
      <Text color="muted">{t('charts.period', { days: days.length })}</Text>
      {chartOf('searchesWithoutResult')}
      {chartOf('requests')}
      <DayChart
        title={t('charts.confirmed.title')}
        total={share(sum('confirmed'), sum('settled'))}
        note={t('charts.confirmed.note')}
        days={days.map(({ date, confirmed, settled }) => ({ date, value: share(confirmed, settled) }))}
        top={1}
        format={percent}
      />
      {chartOf('appOpenings')}
    </>
  );
}
