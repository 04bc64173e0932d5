import type { Business } from '@tradesman/contract/api/business';
import type { Invoice } from '@tradesman/contract/api/invoices';
import type { Job } from '@tradesman/contract/api/jobs';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness, useInvoice } from '../../../data/invoices';
import { useJob, useUsualPrices } from '../../../data/jobs';
import { EditorLoader } from '../../../editing/editor-loader';
import { useFormDraft } from '../../../editing/use-form-draft';
import { Screen } from '../../../ui/screen';
import { InvoiceForm, type InvoiceFormProps } from './invoice-form';
import type { TypedInvoice } from './invoice-values';

/** A job's next invoice. With `?corrects=`, it starts from the lines of that cancelled one. */
export function InvoiceFormScreen(): ReactNode {
  const { id, corrects } = useLocalSearchParams<{ id: string; corrects?: string }>();
  return corrects ? <Correction invoiceId={corrects} /> : <NextInvoice jobId={id} />;
}

function Correction({ invoiceId }: { invoiceId: string }): ReactNode {
  const { t } = useTranslation('invoices');
  return (
    <EditorLoader title={t('form.title')} query={useInvoice(invoiceId)}>
      {(cancelled) => <NextInvoice jobId={cancelled.jobId} cancelled={cancelled} />}
    </EditorLoader>
  );
}

function NextInvoice({ jobId, cancelled }: { jobId: string; cancelled?: Invoice }): ReactNode {
  const title = useTranslation('invoices').t('form.title');
  const queries = { job: useJob(jobId), business: useBusiness(), usual: useUsualPrices() };
  const withUsualPrices = (job: Job, business: Business): ReactNode => (
    <EditorLoader title={title} query={{ ...queries.usual, isFetchedAfterMount: true }}>
      {({ latest }) => <WithDraft {...{ job, business, latest, cancelled }} />}
    </EditorLoader>
  );
  return (
    <EditorLoader title={title} query={queries.job}>
      {(job) => (
        <EditorLoader title={title} query={queries.business}>
          {(business) => withUsualPrices(job, business)}
        </EditorLoader>
      )}
    </EditorLoader>
  );
}

/** A draft is out of date once the job has another paper or another price. */
function WithDraft(props: Omit<InvoiceFormProps, 'draft'>): ReactNode {
  const { id, invoices, agreedPrice } = props.job;
  const draft = useFormDraft<TypedInvoice>(
    `invoice.${props.cancelled?.id ?? id}`,
    `${invoices.length} ${agreedPrice}`,
  );
  return draft.left === undefined ? <Screen back>{null}</Screen> : <InvoiceForm {...props} draft={draft} />;
}
