import type { LogbookAddress } from '@tradesman/contract/api/logbook';
import { streetLine } from '@tradesman/contract/text/street';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LogbookFilters } from '../../../data/logbook';
import { dotted, useFormats } from '../../../text/formats';
import { Chip } from '../../../ui/chip';
import type { Choice } from '../../../ui/choice';
import { SelectSheet } from '../../../ui/select-sheet';
import { tradeChoices } from '../../people/trade-choices';

interface FilterChipsProps {
  addresses: LogbookAddress[];
  chosen: LogbookFilters;
  onChange: (chosen: LogbookFilters) => void;
}

export function FilterChips({ addresses, chosen, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation(['logbook', 'bookings']);
  const formats = useFormats();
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
      <FilterChip
        label={t('bookings:list.trade')}
        all={t('allTrades')}
        options={tradeChoices(formats)}
        value={chosen.trade}
        onChange={(trade) => onChange({ ...chosen, trade })}
      />
    </>
  );
}

interface FilterChipProps<Value extends string> {
  icon?: LucideIcon;
  label: string;
  /** Names the choice of no filter. */
  all: string;
  /** In its place on the chip, so that three chips fit a row. */
  shortAll?: string;
  options: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function FilterChip<Value extends string>(props: FilterChipProps<Value>): ReactNode {
  const { icon, label, all, shortAll, options, value, onChange } = props;
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? all;
  return (
    <>
      <Chip
        icon={icon}
        trailingIcon={ChevronDown}
        label={value ? shown : (shortAll ?? all)}
        aria-label={`${label}, ${shown}`}
        selected={!!value}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SelectSheet<Value | null>
          label={label}
          options={[{ value: null, label: all }, ...options]}
          value={value ?? null}
          onChange={(picked) => onChange(picked ?? undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
