import type { Trade } from '@tradesman/contract/rules/trades';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { FilterChip } from '../../../ui/filter-chip';
import { tradeChoices } from '../../people/trade-choices';

interface TradeFilterProps {
  value: Trade | undefined;
  onChange: (trade: Trade | undefined) => void;
}

export function TradeFilter(props: TradeFilterProps): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'list' });
  return (
    <FilterChip label={t('trade')} all={t('allTrades')} options={tradeChoices(useFormats())} {...props} />
  );
}
