import { SEARCH_SORTS } from '@tradesman/contract/api/search';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Chip } from '../../ui/chip';
import { SelectSheet } from '../../ui/select-sheet';
import type { CriteriaProps } from './criteria';

// On a narrower phone, the icon would push the List/Map toggle onto a line of its own.
const ICON_FITS_FROM = 350;

export function SortButton({ criteria, onChange }: CriteriaProps): ReactNode {
  const { t } = useTranslation('search');
  const [open, setOpen] = useState(false);
  const roomy = useWindowDimensions().width >= ICON_FITS_FROM;
  const label = t(`sort.${criteria.sort}`);
  return (
    <>
      <Chip
        square
        icon={roomy ? ArrowUpDown : undefined}
        label={label}
        aria-label={`${t('sort.title')}, ${label}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SelectSheet
          label={t('sort.title')}
          options={SEARCH_SORTS.map((value) => ({
            value,
            label: t(`sort.${value}`),
            hint: t(`sort.hints.${value}`),
          }))}
          value={criteria.sort}
          onChange={(sort) => onChange({ sort })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
