import { businessApi, type Business } from '@tradesman/contract/api/business';
import { invoicesApi, type Invoice } from '@tradesman/contract/api/invoices';
import type { Job } from '@tradesman/contract/api/jobs';
import type { UsualPrices } from '@tradesman/contract/api/quotes';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { DAY } from '@tradesman/contract/rules/durations';
import { DAYS_TO_PAY, overAgreed, stands } from '@tradesman/contract/rules/invoices';
import { nextInvoice } from '@tradesman/contract/rules/next-invoice';
import { totalsOf } from '@tradesman/contract/rules/totals';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOwnToday } from '../../../data/diary';
import { useInvoiceChange } from '../../../data/invoices';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { useLikelyCurrency } from '../../../editing/currency-field';
import { KeptDraft } from '../../../editing/kept-draft';
import { SaveButton, withFirstFault } from '../../../editing/save-button';
import type { FormDraft } from '../../../editing/with-draft';
import { dotted, useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Screen } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { useJustUncovered } from '../../../ui/use-just-uncovered';
import { LinesEditor } from '../../jobs/lines/lines-editor';
import { blankLines, linesAsTyped } from '../../jobs/lines/typed-lines';
import { OverAgreedBanner } from '../over-agreed-banner';
import { DepositFields } from './deposit-fields';
import { EarlierPayments } from './earlier-payments';
import { InvoiceOptions } from './invoice-options';
import { firstNumberOf, invoiceForm, readInvoice, type Basis, type TypedInvoice } from './invoice-values';

export interface InvoiceFormProps {
  job: Job;
  business: Business;
  latest: UsualPrices['latest'];
  /** The invoice that this one corrects. */
  cancelled: Invoice | undefined;
  draft: FormDraft<TypedInvoice>;
}

const KINDS = ['invoice', 'deposit'] as const;

export function InvoiceForm(props: InvoiceFormProps): ReactNode {
  const { job, business, latest, cancelled, draft } = props;
  const { t } = useTranslation('invoices', { keyPrefix: 'form' });
  const { language, money } = useFormats();
  const today = useOwnToday();
  const isSettling = useJustUncovered();
  // As it was when the form opened, so that no amount changes under the thumb.
  const [basis] = useState<Basis>({
    job,
    today,
    language,
    taxRate: latest?.taxRate ?? 0,
    depositFrom: cancelled ? null : job.agreedPrice,
  });
  const fresh = useFreshValues(props, basis);
  const form = useSchemaForm(invoiceForm({ ...basis, today }), draft.left ?? fresh);
  const { control, formState } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const priced = useWatch({ control, compute: (typed: TypedInvoice) => readInvoice(typed, basis).priced });
  const totals = { currency: priced.currency, ...totalsOf(priced) };

  const setFirstNumber = useSend(businessApi.setFirstNumber, SHOWS_OWN_ERRORS);
  const issue = useInvoiceChange(invoicesApi.issue, SHOWS_OWN_ERRORS);
  const submit = form.submitTo(async (body) => {
    const firstInvoiceNumber = firstNumberOf(form.getValues());
    if (!business.hasInvoiced && firstInvoiceNumber && firstInvoiceNumber !== business.firstInvoiceNumber)
      await setFirstNumber.mutateAsync({ body: { firstInvoiceNumber } });
    await issue.mutateAsync({ params: { id: job.id }, body });
  });

  const isSubmitting = formState.isSubmitting || issue.isSuccess;
  // Once it is on its way, the job's invoices may already hold this one.
  const shownJob = isSubmitting ? basis.job : job;
  const earlier = shownJob.invoices.filter(stands);
  const footer = (
    <>
      <Banner tone="danger" message={!job.takesInvoices && !isSubmitting && t('takesNone')} />
      <OverAgreedBanner over={overAgreed(job, [...earlier, totals])} currency={job.currency} />
      <SaveButton
        formState={{ errors: withFirstFault(formState.errors), isSubmitting, isDirty: false }}
        label={dotted(t(`issue.${kind.value}`), totals.total > 0 && money(totals.total, totals.currency))}
        disabled={!job.takesInvoices || isSettling}
        onPress={submit}
      />
    </>
  );
  const isOver =
    job.bookings.length > 0 && !job.awaitsDates && !job.bookings.some(({ status }) => isActive(status));
  return (
    <FormProvider {...form}>
      <Screen back title={t('title')} footer={footer}>
        <Text color="muted" numberOfLines={3}>
          {dotted(job.customer.displayName, job.title)}
        </Text>
        <KeptDraft
          draft={draft}
          fresh={fresh}
          isSent={issue.isSuccess}
          onSent={() => router.replace(`/invoice/${issue.data?.id}`)}
        />
        <Banner message={cancelled && t('corrects', { number: cancelled.number })} />
        {(!isOver || (draft.left ?? fresh).kind === 'deposit') && (
          <SegmentedControl
            label={t('title')}
            options={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
            value={kind.value}
            onChange={(value) => {
              kind.onChange(value);
              form.clearErrors();
            }}
          />
        )}
        {kind.value === 'deposit' && basis.depositFrom ? (
          <DepositFields agreed={basis.depositFrom} priced={priced} />
        ) : (
          <LinesEditor onePriceName={job.title} />
        )}
        <EarlierPayments job={shownJob} currency={totals.currency} total={totals.total} />
        <InvoiceOptions today={today} isFirst={!business.hasInvoiced} />
        <Text variant="small" color="muted">
          {t('isFinal')}
        </Text>
      </Screen>
    </FormProvider>
  );
}

/** What the form holds without a draft. */
function useFreshValues({ job, business, latest, cancelled }: InvoiceFormProps, basis: Basis): TypedInvoice {
  const currency = useLikelyCurrency(job.currency, latest?.currency);
  const { language } = basis;
  const [fresh] = useState((): TypedInvoice => {
    const start = cancelled ?? nextInvoice(job, basis);
    return {
      ...(start ? linesAsTyped(start, language) : blankLines(currency, latest, language)),
      kind: cancelled?.deposit ? 'deposit' : 'invoice',
      depositAs: 'percent',
      percent: '30',
      amount: '',
      daysToPay: cancelled
        ? (Date.parse(cancelled.dueDate) - Date.parse(cancelled.issuedOn)) / DAY
        : DAYS_TO_PAY,
      keepPayments: true,
      note: cancelled?.note ?? '',
      language: cancelled?.language ?? language,
      firstNumber: String(business.firstInvoiceNumber),
    };
  });
  return fresh;
}
