import { useTranslation } from 'react-i18next';
import { useOutsideCalendars } from '../../data/outside-calendars';

export function useCalendarsSummary(): string | undefined {
  const { t } = useTranslation('calendars');
  const calendars = useOutsideCalendars().data?.items ?? [];
  if (calendars.some(({ problem, needsNewFile }) => problem ?? needsNewFile)) return t('needsAttention');
  return calendars.length > 0 ? t('connected', { count: calendars.length }) : undefined;
}
