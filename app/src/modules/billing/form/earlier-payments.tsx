import type { Job } from '@tradesman/contract/api/jobs';
import { stands } from '@tradesman/contract/rules/invoices';
import { sumOf } from '@tradesman/contract/rules/totals';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { FormSwitchRow } from '../../../ui/form-fields';
import type { TypedInvoice } from './invoice-values';

interface EarlierPaymentsProps {
  job: Job;
  currency: string;
  total: number;
}

/** Offers to count what was paid on the job's cancelled invoices, so that nobody is asked for it twice. */
export function EarlierPayments({ job, currency, total }: EarlierPaymentsProps): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'form.earlierPayments' });
  const { money } = useFormats();
  const { control } = useFormContext<TypedInvoice>();
  const cancelled = job.invoices.filter((invoice) => !stands(invoice) && invoice.currency === currency);
  const paid = sumOf(cancelled.map((invoice) => invoice.paid));
  if (paid === 0) return null;
  return (
    <Card divided>
      <FormSwitchRow
        control={control}
        name="keepPayments"
        label={t('count', { paid: money(paid, currency) })}
        hint={
          total > 0 && paid > total
            ? t('tooMuch', { excess: money(sumOf([paid, -total]), currency) })
            : t('unlessRefunded')
        }
      />
    </Card>
  );
}
