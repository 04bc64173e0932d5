import type { InvoiceSummary } from '@tradesman/contract/api/invoices';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/tokens';

const LOOKS = {
  unpaid: { tone: 'waiting', icon: Clock },
  partPaid: { tone: 'waiting', icon: Clock },
  overdue: { tone: 'danger', icon: CircleAlert },
  saidPaid: { tone: 'indigo', icon: Send },
  paid: { tone: 'good', icon: Check },
  credited: { tone: 'muted', icon: X },
  credit_note: { tone: 'muted', icon: Undo2 },
} satisfies Record<string, { tone: Tone; icon: LucideIcon }>;

function stateOf({ kind, status, paid, due, saidPaidAt }: InvoiceSummary): keyof typeof LOOKS {
  if (kind === 'credit_note') return kind;
  if (due > 0 && saidPaidAt) return 'saidPaid';
  return status === 'unpaid' && paid > 0 ? 'partPaid' : status;
}

export function InvoiceStatus({ invoice }: { invoice: InvoiceSummary }): ReactNode {
  const { t } = useTranslation('invoices');
  const state = stateOf(invoice);
  return <Badge {...LOOKS[state]} label={t(`status.${state}`)} />;
}
