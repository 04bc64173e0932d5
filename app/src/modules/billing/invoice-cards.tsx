import type { InvoiceSummary } from '@tradesman/contract/api/invoices';
import type { Booking } from '@tradesman/contract/api/bookings';
import type { Job } from '@tradesman/contract/api/jobs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvoices } from '../../data/invoices';
import { useJob } from '../../data/jobs';
import { Card } from '../../ui/card';
import { MoreButton } from '../../ui/more-button';
import { itemsOf } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { InvoiceStatus } from './invoice-status';
import { useInvoiceWords } from './use-invoice-words';

interface InvoiceCardProps {
  invoice: InvoiceSummary;
  /** By default, its kind and number. */
  title?: string;
  detail?: string;
}

export function InvoiceCard({ invoice, title, detail }: InvoiceCardProps): ReactNode {
  const { name, amount, standing } = useInvoiceWords(invoice);
  return (
    <Card gap={1} onPress={() => router.push(`/invoice/${invoice.id}`)}>
      <Row align="start" gap={3}>
        <Text variant="strong" numberOfLines={2} grow>
          {title ?? name}
        </Text>
        <Text variant="strong" color={invoice.status === 'credited' ? 'muted' : 'text'}>
          {amount}
        </Text>
      </Row>
      {!!detail && (
        <Text variant="small" color="muted" numberOfLines={1}>
          {detail}
        </Text>
      )}
      <Row wrap justify="between">
        <Text variant="small" color="muted">
          {standing}
        </Text>
        <InvoiceStatus invoice={invoice} />
      </Row>
    </Card>
  );
}

/** Latest first. A credit note is reached through the invoice that it cancels. */
export function JobInvoices({ job }: { job: Job }): ReactNode {
  return job.invoices
    .filter(({ kind }) => kind === 'invoice')
    .reverse()
    .map((invoice) => <InvoiceCard key={invoice.id} invoice={invoice} />);
}

export function BookingInvoices({ booking }: { booking: Booking }): ReactNode {
  const job = useJob(booking.jobId, booking.invoiced).data;
  return job && <JobInvoices job={job} />;
}

export function OwedByClient({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation('invoices');
  const query = useInvoices({ clientId, unpaid: true });
  const invoices = itemsOf(query.data);
  if (invoices.length === 0) return null;
  return (
    <Section title={t('owedByClient')}>
      {invoices.map((invoice) => (
        <InvoiceCard key={invoice.id} invoice={invoice} detail={invoice.title} />
      ))}
      <MoreButton query={query} />
    </Section>
  );
}
