import { isCurrency } from '@tradesman/contract/rules/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';
import { bindToForm } from '../ui/form-fields';
import { SelectField } from '../ui/select-field';

const COMMON_CURRENCIES = ['EUR', 'GBP', 'USD', 'CAD', 'CHF', 'AUD', 'NZD'];

/** The first of these that is a currency, or else the device's. */
export function useLikelyCurrency(...codes: (string | undefined)[]): string {
  return [...codes, useDevice().locale.currency].find((code) => code && isCurrency(code)) ?? 'EUR';
}

interface CurrencyFieldProps {
  value: string;
  onChange: (currency: string) => void;
  error?: string;
  grow?: boolean;
}

function CurrencyField(field: CurrencyFieldProps): ReactNode {
  const { t } = useTranslation('tradespeople');
  const { locale } = useDevice();
  const [saved] = useState(field.value);
  const codes = [...new Set([saved, locale.currency, ...COMMON_CURRENCIES])];
  return (
    <SelectField
      label={t('service.currency')}
      options={codes.map((value) => ({ value, label: value }))}
      {...field}
    />
  );
}

export const FormCurrencyField = bindToForm(CurrencyField);
