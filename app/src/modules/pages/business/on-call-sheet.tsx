import { onCallApi, type OnCall, type OwnOnCall } from '@tradesman/contract/api/on-call';
import type { StatedRates } from '@tradesman/contract/rules/rates';
import { faultsFrom } from '@tradesman/contract/text/field-faults';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useOwnOnCall } from '../../../data/on-call';
import { useNow, useUser } from '../../../data/session';
import { useOwnServices } from '../../../data/tradespeople';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { useLikelyCurrency } from '../../../editing/currency-field';
import { SaveSheet } from '../../../editing/save-sheet';
import { useFormats } from '../../../text/formats';
import { spacedPhone } from '../../../text/spaced-phone';
import { SelectField } from '../../../ui/select-field';
import { Text } from '../../../ui/text';
import { RateFields, ratesAsTyped, readRates, typedRates } from '../../people/pro-setup/rate-fields';
import { OnCallWarning } from './on-call-warning';

const amount = z.string().trim().min(1);
const bothRates = typedRates.extend({ calloutFee: amount, hourlyRate: amount });

const BEDTIME_OR_MORNING = /T(23|08):00/;

interface OnCallSheetProps {
  /** Set if they are on call already. */
  onCall: OnCall | undefined;
  rates: StatedRates | null | undefined;
  onStarted: (own: OwnOnCall) => void;
  onClose: () => void;
}

export function OnCallSheet({ onCall, rates, onStarted, onClose }: OnCallSheetProps): ReactNode {
  const { t } = useTranslation('helpNow', { keyPrefix: 'duty' });
  const formats = useFormats();
  const { language } = formats;
  const now = useNow();
  const { phone } = useUser();
  const { endings = [], warning } = useOwnOnCall().data ?? {};
  const start = useSend(onCallApi.start, { ...SHOWS_OWN_ERRORS, onSuccess: onStarted });
  const form = useSchemaForm(
    bothRates.superRefine(faultsFrom((typed) => readRates(typed, language).faults)),
    ratesAsTyped(rates, useLikelyCurrency(useOwnServices().data?.items[0]?.currency), language),
  );

  const [picked, pick] = useState(onCall?.until);
  const ending = picked
    ? (endings.find(({ until }) => until >= picked) ?? endings.at(-1))
    : endings.slice(2).find(({ localUntil }) => BEDTIME_OR_MORNING.test(localUntil));

  const submit = form.submitTo(async (typed) => {
    const { calloutFee, hourlyRate } = readRates(typed, language).rates;
    const body = { until: ending?.until ?? '', currency: typed.currency };
    await start.mutateAsync({ body: { ...body, calloutFee: calloutFee ?? 0, hourlyRate: hourlyRate ?? 0 } });
  });

  return (
    <SaveSheet
      title={t('title')}
      formState={form.formState}
      saveLabel={onCall ? undefined : t('start')}
      onSave={submit}
      onClose={onClose}
    >
      <OnCallWarning warning={warning} />
      <SelectField
        searchable={false}
        label={t('until')}
        options={endings.map(({ until, localUntil }) => ({
          value: until,
          label: `${formats.nearDate(localUntil, now)}, ${formats.time(localUntil)}`,
        }))}
        value={ending?.until}
        onChange={pick}
      />
      <FormProvider {...form}>
        <RateFields />
      </FormProvider>
      <Text variant="small" color="muted">
        {t('ratesShow')} {phone ? t('phoneShows', { phone: spacedPhone(phone) }) : t('noPhone')}
      </Text>
    </SaveSheet>
  );
}
