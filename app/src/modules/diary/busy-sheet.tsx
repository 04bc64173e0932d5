import { busyTimeApi, type BusyTime } from '@tradesman/contract/api/busy-time';
import { addDays, dateOf } from '@tradesman/contract/text/local-time';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../data/session';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { useSchemaForm } from '../../data/use-schema-form';
import { SaveSheet } from '../../editing/save-sheet';
import { dotted } from '../../text/formats';
import { onDeviceClock } from '../../text/device-clock';
import { Banner } from '../../ui/banner';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form-fields';
import { MonthGrid } from '../../ui/month-grid';
import { Row } from '../../ui/row';
import { SegmentedControl } from '../../ui/segmented-control';
import { usePlannableDates } from '../people/pro-setup/use-plannable-dates';
import { asPicked, busyForm, runAfterTap, type BusyPeriod } from './busy-form';
import { endAfter } from './periods';
import { RemoveBusyButton } from './remove-busy-button';
import { FormTimeField, TimeField } from './time-field';
import { useOwnZoneNote } from './use-zone-note';

const AFTERNOON = { start: '13:00', end: '17:00' };
// An end that was refused may be right for another day or start.
const BEARS_ON_END = { deps: 'end' } as const;

interface BusySheetProps {
  /** Left out to add some. */
  saved?: BusyTime;
  period?: BusyPeriod;
  onClose: () => void;
}

export function BusySheet({ saved, period = saved, onClose }: BusySheetProps): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'busy' });
  const plannable = usePlannableDates();
  const now = useNow();
  const zoneNote = useOwnZoneNote();
  const { control, formState, getValues, setValue, submitTo } = useSchemaForm(busyForm, {
    length: 'part',
    dates: [addDays(plannable.min, onDeviceClock(now) < `${plannable.min}T${AFTERNOON.end}` ? 0 : 1)],
    ...AFTERNOON,
    ...(period && asPicked(period)),
    note: saved?.note ?? '',
  });
  const { field: length } = useController({ control, name: 'length', rules: BEARS_ON_END });
  const { field: dates, fieldState } = useController({ control, name: 'dates', rules: BEARS_ON_END });
  const { field: start } = useController({ control, name: 'start', rules: BEARS_ON_END });
  const wholeDays = length.value === 'days';
  const add = useSend(busyTimeApi.add, SHOWS_OWN_ERRORS);
  const replace = useSend(busyTimeApi.replace, SHOWS_OWN_ERRORS);

  const submit = submitTo(async (body) => {
    await (saved ? replace.mutateAsync({ params: { id: saved.id }, body }) : add.mutateAsync({ body }));
    onClose();
  });

  return (
    <SaveSheet
      title={t(saved ? 'edit' : 'add')}
      saveLabel={saved ? undefined : t('block')}
      formState={formState}
      onSave={submit}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('length')}
        value={length.value}
        options={(['part', 'days'] as const).map((value) => ({ value, label: t(value) }))}
        onChange={(value) => {
          length.onChange(value);
          dates.onChange(value === 'days' ? [] : [dates.value[0] ?? plannable.min]);
        }}
      />
      <Field
        label={t(length.value)}
        hideLabel
        hint={dotted(zoneNote, wholeDays && t('daysHint'))}
        error={fieldState.error && t('daysHint')}
      >
        <MonthGrid
          {...plannable}
          opensAt={period && dateOf(period.localStart)}
          selected={dates.value}
          onSelect={(date) => dates.onChange(wholeDays ? runAfterTap(dates.value, date) : [date])}
        />
      </Field>
      {wholeDays ? (
        <Banner tone="danger" message={formState.errors.start?.message ?? formState.errors.end?.message} />
      ) : (
        <Row align="start">
          <TimeField
            edge="from"
            value={start.value}
            error={formState.errors.start?.message}
            onChange={(time) => {
              start.onChange(time);
              setValue('end', endAfter(time, getValues('end')));
            }}
          />
          <FormTimeField control={control} name="end" edge="to" />
        </Row>
      )}
      <FormTextField control={control} name="note" label={t('note')} placeholder={t('notePlaceholder')} />
      {saved && <RemoveBusyButton id={saved.id} onRemoved={onClose} />}
    </SaveSheet>
  );
}
