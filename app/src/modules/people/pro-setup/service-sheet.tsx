import { tradespeopleApi, type Service } from '@tradesman/contract/api/tradespeople';
import { DEFAULT_SLOT_MINUTES, fitsNoWindow } from '@tradesman/contract/rules/working-hours';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../../data/availability';
import { useOwnProfile, useOwnServices } from '../../../data/tradespeople';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { FormCurrencyField, useLikelyCurrency } from '../../../editing/currency-field';
import { FormDurationField } from '../../../editing/duration-field';
import { RemoveButton } from '../../../editing/remove-button';
import { SaveSheet } from '../../../editing/save-sheet';
import { useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { FormTextField } from '../../../ui/form-fields';
import { Row } from '../../../ui/row';
import { priceAsTyped, serviceForm } from './service-form';
import { usePlannableDates } from './use-plannable-dates';

interface ServiceSheetProps {
  /** Left out to add one. */
  saved?: Service;
  onClose: () => void;
}

export function ServiceSheet({ saved, onClose }: ServiceSheetProps): ReactNode {
  const { t } = useTranslation('tradespeople', { keyPrefix: 'service' });
  const formats = useFormats();
  const hours = useOwnAvailability().data;
  const today = usePlannableDates().min;
  const trade = useOwnProfile().data?.trades[0] ?? 'other';
  const likelyCurrency = useLikelyCurrency(useOwnServices().data?.items.at(-1)?.currency);
  const start = {
    name: saved?.name ?? '',
    priceFrom: priceAsTyped(saved, formats.language),
    currency: saved?.currency ?? likelyCurrency,
    durationMinutes: saved?.durationMinutes ?? hours?.slotMinutes ?? DEFAULT_SLOT_MINUTES,
  };
  const { control, formState, submitTo } = useSchemaForm(serviceForm(saved, formats.language), start);
  const durationMinutes = useWatch({ control, name: 'durationMinutes' });

  const thenClose = { ...SHOWS_OWN_ERRORS, onSuccess: onClose };
  const add = useSend(tradespeopleApi.addService, thenClose);
  const edit = useSend(tradespeopleApi.editService, thenClose);
  const removal = useSend(tradespeopleApi.removeService, thenClose);
  const submit = submitTo((body) =>
    saved ? edit.mutateAsync({ params: { id: saved.id }, body }) : add.mutateAsync({ body }),
  );

  return (
    <SaveSheet title={t(saved ? 'edit' : 'add')} formState={formState} onSave={submit} onClose={onClose}>
      <FormTextField control={control} name="name" label={t('name')} placeholder={t(`examples.${trade}`)} />
      <Row align="start">
        <FormTextField
          grow
          control={control}
          name="priceFrom"
          label={t('price')}
          placeholder={t('priceHint')}
          inputMode="decimal"
        />
        <FormCurrencyField grow control={control} name="currency" />
      </Row>
      <FormDurationField control={control} name="durationMinutes" label={t('duration')} />
      <Banner
        announce
        tone="waiting"
        message={hours && fitsNoWindow(durationMinutes, hours, today) && t('fitsNoWindow')}
      />
      {saved && (
        <RemoveButton
          question={t('removeTitle', { name: saved.name })}
          consequence={t('removeHint')}
          removal={removal}
          onConfirm={() => removal.mutate({ params: { id: saved.id } })}
        />
      )}
    </SaveSheet>
  );
}
