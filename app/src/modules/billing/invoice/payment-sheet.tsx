import { invoicesApi, PAYMENT_METHODS, type Invoice } from '@tradesman/contract/api/invoices';
import { faultsFrom } from '@tradesman/contract/text/field-faults';
import { addDays } from '@tradesman/contract/text/local-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useOwnToday } from '../../../data/diary';
import { useInvoiceChange } from '../../../data/invoices';
import { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { FormDateField } from '../../../editing/date-field';
import { SaveSheet } from '../../../editing/save-sheet';
import { useFormats } from '../../../text/formats';
import { FormChoiceChips, FormTextField } from '../../../ui/form-fields';
import { amountAsTyped, readAmount } from '../../jobs/lines/typed-lines';
import { NO_AMOUNT } from '../form/invoice-values';

// Money can come before its invoice, as when that corrects an earlier one.
const DAYS_BEFORE_ISSUE = 365;

export function PaymentSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactNode {
  const { t } = useTranslation('invoices');
  const { language, money } = useFormats();
  const { id, due, currency, issuedOn } = invoice;
  const today = useOwnToday();
  const record = useInvoiceChange(invoicesApi.recordPayment, SHOWS_OWN_ERRORS);

  const schema = invoicesApi.recordPayment.body
    .extend({ amount: z.string().transform((typed) => readAmount(typed, currency, language)) })
    .superRefine(
      faultsFrom(({ amount: { amount, fault } }) => ({ amount: amount ? undefined : (fault ?? NO_AMOUNT) })),
    );
  const form = useSchemaForm(schema, {
    amount: amountAsTyped(due, language),
    method: 'transfer',
    paidOn: today,
  });
  const save = form.submitTo(async ({ amount: { amount }, ...payment }) => {
    await record.mutateAsync({ params: { id }, body: { ...payment, amount: amount ?? 0 } });
    onClose();
  });

  const { control, formState } = form;
  return (
    <SaveSheet title={t('record.title')} formState={formState} onSave={save} onClose={onClose}>
      <FormTextField
        control={control}
        name="amount"
        label={t('record.amount', { currency })}
        hint={t('left', { amount: money(due, currency) })}
        inputMode="decimal"
        selectTextOnFocus
      />
      <FormChoiceChips
        control={control}
        name="method"
        label={t('record.method')}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
      />
      <FormDateField
        control={control}
        name="paidOn"
        label={t('record.day')}
        min={addDays(issuedOn, -DAYS_BEFORE_ISSUE)}
        max={today}
      />
    </SaveSheet>
  );
}
