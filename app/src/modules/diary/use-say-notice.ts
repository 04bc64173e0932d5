import { MINUTES_IN_A_DAY } from '@tradesman/contract/rules/working-hours';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../text/formats';

/** 4 h, or 2 days. */
export function useSayNotice(): (minutes: number) => string {
  const { t } = useTranslation('availability');
  const { duration } = useFormats();
  return (minutes) =>
    minutes % MINUTES_IN_A_DAY ? duration(minutes) : t('notice.days', { count: minutes / MINUTES_IN_A_DAY });
}
