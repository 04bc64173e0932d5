import { tradespeopleApi, type Service } from '@tradesman/contract/api/tradespeople';
import { isCurrency } from '@tradesman/contract/rules/money';
import { DEFAULT_SLOT_MINUTES, fitsNoWindow } from '@tradesman/contract/rules/working-hours';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../../data/availability';
import { useOwnProfile, useOwnServices } from '../../../data/tradespeople';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { useDevice } from '../../../device/device';
import { FormDurationField } from '../../../editing/duration-field';
import { RemoveButton } from '../../../editing/remove-button';
import { SaveSheet } from '../../../editing/save-sheet';
import { useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { FormSelectField, FormTextField } from '../../../ui/form-fields';
import { Row } from '../../../ui/row';
import { priceAsTyped, serviceForm } from './service-form';
import { usePlannableDates } from './use-plannable-dates';

const COMMON_CURRENCIES = ['EUR', 'GBP', 'USD', 'CAD', 'CHF', 'AUD', 'NZD'];

interface ServiceSheetProps {
  /** Left out to add one. */
  saved?: Service;
  onClose: () => void;
}

export function ServiceSheet({ saved, onClose }: ServiceSheetProps): ReactNode {
  const { t } = useTranslation('tradespeople', { keyPrefix: 'service' });
  const formats = useFormats();
  const { locale } = useDevice();
  const hours = useOwnAvailability().data;
  const today = usePlannableDates().min;
  const trade = useOwnProfile().data?.trades[0] ?? 'other';
  const latest = useOwnServices().data?.items.at(-1);
  const start = {
    name: saved?.name ?? '',
    priceFrom: priceAsTyped(saved, formats.language),
    currency: saved?.currency ?? [latest?.currency ?? '', locale.currency].find(isCurrency) ?? 'EUR',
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
        <FormSelectField
          grow
          control={control}
          name="currency"
          label={t('currency')}
          options={[...new Set([start.currency, locale.currency, ...COMMON_CURRENCIES])].map((code) => ({
            value: code,
            label: code,
          }))}
        />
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
