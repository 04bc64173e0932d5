import type { Invoice } from '@tradesman/contract/api/invoices';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness, useInvoice } from '../../../data/invoices';
import { useJob } from '../../../data/jobs';
import { EditorLoader } from '../../../editing/editor-loader';
import { WithDraft } from '../../../editing/with-draft';
import { WithUsualPrices } from '../../jobs/lines/with-usual-prices';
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
  const jobQuery = useJob(jobId);
  const businessQuery = useBusiness();
  return (
    <WithUsualPrices title={title}>
      {({ latest }) => (
        <EditorLoader title={title} query={jobQuery}>
          {(job) => (
            <EditorLoader title={title} query={businessQuery}>
              {(business) => <FormWithDraft {...{ job, business, latest, cancelled }} />}
            </EditorLoader>
          )}
        </EditorLoader>
      )}
    </WithUsualPrices>
  );
}

/** A draft is out of date once the job has another paper or another price. */
function FormWithDraft(props: Omit<InvoiceFormProps, 'draft'>): ReactNode {
  const { id, invoices, agreedPrice } = props.job;
  return (
    <WithDraft<TypedInvoice>
      name={`invoice.${props.cancelled?.id ?? id}`}
      basis={`${invoices.length} ${agreedPrice}`}
    >
      {(draft) => <InvoiceForm {...props} draft={draft} />}
    </WithDraft>
  );
}
