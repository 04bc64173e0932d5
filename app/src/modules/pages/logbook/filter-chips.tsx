import type { LogbookAddress } from '@tradesman/contract/api/logbook';
import { streetLine } from '@tradesman/contract/text/street';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LogbookFilters } from '../../../data/logbook';
import { dotted } from '../../../text/formats';
import { FilterChip } from '../../../ui/filter-chip';
import { TradeFilter } from '../../jobs/bookings/trade-filter';

interface FilterChipsProps {
  addresses: LogbookAddress[];
  chosen: LogbookFilters;
  onChange: (chosen: LogbookFilters) => void;
}

export function FilterChips({ addresses, chosen, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation('logbook');
  return (
    <>
      {(addresses.length > 1 || !!chosen.addressId) && (
        <FilterChip
          icon={chosen.addressId ? House : undefined}
          label={t('address')}
          all={t('allAddresses')}
          shortAll={t('address')}
          options={addresses.map(({ id, label, addressLine, flat }) => ({
            value: id,
            label: label ?? streetLine(addressLine),
            hint: dotted(flat, addressLine),
          }))}
          value={chosen.addressId}
          onChange={(addressId) => onChange({ ...chosen, addressId })}
        />
      )}
      <TradeFilter value={chosen.trade} onChange={(trade) => onChange({ ...chosen, trade })} />
    </>
  );
}
