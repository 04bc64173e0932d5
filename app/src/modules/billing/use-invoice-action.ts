import type { Booking } from '@tradesman/contract/api/bookings';
import type { Job } from '@tradesman/contract/api/jobs';
import { canInvoice, stands } from '@tradesman/contract/rules/invoices';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { jobIdOf, useJob } from '../../data/jobs';
import { useUser } from '../../data/session';
import type { MenuAction } from '../people/reporting/person-menu';

/** The way to the invoice form, for a tradesperson whose job can be invoiced. */
export function useInvoiceAction(job: Booking | Job): MenuAction | undefined {
  const { t } = useTranslation('invoices');
  const { role } = useUser();
  const online = useOnline();
  const takesOne =
    'takesInvoices' in job
      ? job.takesInvoices
      : !job.customer.deleted && canInvoice({ bookings: [job], quotes: [] });
  if (role !== 'tradesperson' || !takesOne) return undefined;
  return {
    label: t('create'),
    icon: FileText,
    disabled: !online,
    onPress: () => router.push(`/pro/invoice/${jobIdOf(job)}`),
  };
}

/** Whether its job has had no invoice that stands, deposits aside. */
export function useAwaitsInvoice({ jobId, invoiced, status }: Booking): boolean {
  const invoices = useJob(jobId, invoiced && status === 'completed').data?.invoices ?? [];
  return !invoiced || (invoices.length > 0 && invoices.filter(stands).every(({ deposit }) => deposit));
}
