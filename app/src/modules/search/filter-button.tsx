import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../text/formats';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { ChoiceChips } from '../../ui/choice-chips';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Stack } from '../../ui/stack';
import { SwitchRow } from '../../ui/switch-row';
import { countFilters, MINIMUM_RATINGS, NO_FILTERS, RADII_KM, type CriteriaProps } from './criteria';

/** Each change applies at once, so the results are ready when the sheet closes. */
export function FilterButton({ criteria, onChange }: CriteriaProps): ReactNode {
  const { t } = useTranslation('search');
  const formats = useFormats();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const count = countFilters(criteria);
  const label = `${criteria.radiusKm} km${count > 0 ? ` +${count}` : ''}`;
  return (
    <>
      <Chip
        square
        icon={SlidersHorizontal}
        label={label}
        aria-label={`${t('filters.title')}, ${label}`}
        selected={count > 0}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t('filters.title')}
          onClose={close}
          footer={
            <Row>
              {count > 0 && (
                <Button variant="secondary" label={t('filters.clear')} onPress={() => onChange(NO_FILTERS)} />
              )}
              <Button grow label={t('filters.done')} onPress={close} />
            </Row>
          }
        >
          <ChoiceChips
            label={t('filters.radius')}
            layout="grid"
            options={RADII_KM.map((value) => ({ value, label: `${value} km` }))}
            value={criteria.radiusKm}
            onChange={(radiusKm) => onChange({ radiusKm })}
          />
          <ChoiceChips
            label={t('filters.minRating')}
            layout="grid"
            options={[
              { value: 0, label: t('filters.anyRating') },
              ...MINIMUM_RATINGS.map((value) => ({ value, label: `${formats.rating(value)}+` })),
            ]}
            value={criteria.minRating ?? 0}
            onChange={(stars) => onChange({ minRating: stars || undefined })}
          />
          <Stack gap={0}>
            {(['availableThisWeek', 'checkedOnly'] as const).map((filter) => (
              <SwitchRow
                key={filter}
                label={t(`filters.${filter}`)}
                hint={t(`filters.hints.${filter}`)}
                value={criteria[filter]}
                onChange={(on) => onChange({ [filter]: on })}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
