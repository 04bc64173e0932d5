import type { StatedRates } from '@tradesman/contract/rules/rates';
import type { FieldFaults } from '@tradesman/contract/text/field-faults';
import type { Language } from '@tradesman/contract/text/language';
import { readPrice } from '@tradesman/contract/text/typed-price';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormCurrencyField } from '../../../editing/currency-field';
import { FormTextField } from '../../../ui/form-fields';
import { Row } from '../../../ui/row';
import { priceAsTyped } from './service-form';

export const typedRates = z.object({ calloutFee: z.string(), hourlyRate: z.string(), currency: z.string() });
export type TypedRates = z.output<typeof typedRates>;

export function ratesAsTyped(
  rates: StatedRates | null | undefined,
  likelyCurrency: string,
  language: Language,
): TypedRates {
  const currency = rates?.currency ?? likelyCurrency;
  const asTyped = (priceFrom: number | null = null): string =>
    priceAsTyped({ priceFrom, currency }, language);
  return { calloutFee: asTyped(rates?.calloutFee), hourlyRate: asTyped(rates?.hourlyRate), currency };
}

export function readRates(
  { currency, ...typed }: TypedRates,
  language: Language,
): { rates: StatedRates; faults: FieldFaults } {
  const fee = readPrice(typed.calloutFee, currency, language);
  const rate = readPrice(typed.hourlyRate, currency, language);
  return {
    rates: { calloutFee: fee.amount, hourlyRate: rate.amount, currency },
    faults: { calloutFee: fee.fault, hourlyRate: rate.fault },
  };
}

/** For a form that takes in `typedRates`. */
export function RateFields(): ReactNode {
  const { t } = useTranslation('helpNow', { keyPrefix: 'rates' });
  const { control } = useFormContext<TypedRates>();
  return (
    <>
      <Row align="start">
        <FormTextField grow control={control} name="calloutFee" label={t('calloutFee')} inputMode="decimal" />
        <FormTextField grow control={control} name="hourlyRate" label={t('hourlyRate')} inputMode="decimal" />
      </Row>
      <FormCurrencyField control={control} name="currency" />
    </>
  );
}
