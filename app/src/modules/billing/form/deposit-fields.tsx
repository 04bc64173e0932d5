import type { PricedLines } from '@tradesman/contract/rules/totals';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { ChoiceChips } from '../../../ui/choice-chips';
import { FormTextField } from '../../../ui/form-fields';
import { Section } from '../../../ui/section';
import { LinesCard } from '../../jobs/lines/lines-card';
import type { TypedInvoice } from './invoice-values';

const WAYS = ['percent', 'amount'] as const;

/** A share of the agreed total, above the lines that it makes. */
export function DepositFields({ agreed, priced }: { agreed: number; priced: PricedLines }): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'form.deposit' });
  const formats = useFormats();
  const { control, clearErrors } = useFormContext<TypedInvoice>();
  const { field: way } = useController({ control, name: 'depositAs' });
  const { currency } = priced;
  const title = t('title', { agreed: formats.money(agreed, currency) });
  return (
    <Section title={title} hint={t('hint')}>
      <ChoiceChips
        hideLabel
        label={title}
        options={WAYS.map((value) => ({ value, label: t(`as.${value}`) }))}
        value={way.value}
        onChange={(value) => {
          way.onChange(value);
          clearErrors();
        }}
      />
      <FormTextField
        key={way.value}
        control={control}
        name={way.value}
        label={t(`field.${way.value}`, { currency })}
        inputMode="decimal"
        selectTextOnFocus
      />
      <LinesCard priced={priced} />
    </Section>
  );
}
