import { invoicesApi, type Invoice } from '@tradesman/contract/api/invoices';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useInvoiceChange } from '../../../data/invoices';
import { useUser } from '../../../data/session';
import { useFormats } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Columns } from '../../../ui/columns';
import { Outcome } from '../../../ui/outcome';
import { Text } from '../../../ui/text';
import { useJustUncovered } from '../../../ui/use-just-uncovered';
import { PaymentSheet } from './payment-sheet';
import { SayPaidButton } from './said-paid';

const IN_ONE_TAP = [
  { method: 'cash', icon: Banknote },
  { method: 'transfer', icon: Landmark },
] as const;

/** Each party's main action while something is due. If it is paid while the screen is open, the result takes its place. */
export function usePayingFooter(invoice: Invoice): { footer: ReactNode; sheet: ReactNode } {
  const { t } = useTranslation('invoices', { keyPrefix: 'record' });
  const { role } = useUser();
  const [wasDue, setWasDue] = useState(false);
  const [inSheet, setInSheet] = useState(false);
  const isDue = invoice.due > 0;
  if (isDue && !wasDue) setWasDue(true);

  const buttons =
    role === 'customer' ? (
      <SayPaidButton invoice={invoice} />
    ) : (
      <RecordButtons invoice={invoice} onOther={() => setInSheet(true)} />
    );
  return {
    footer: isDue ? buttons : wasDue && invoice.status === 'paid' && <Outcome label={t('paidInFull')} />,
    sheet: inSheet && <PaymentSheet invoice={invoice} onClose={() => setInSheet(false)} />,
  };
}

function RecordButtons({ invoice, onOther }: { invoice: Invoice; onOther: () => void }): ReactNode {
  const { t } = useTranslation('invoices');
  const { id, due, currency } = invoice;
  const amount = useFormats().money(due, currency);
  const record = useInvoiceChange(invoicesApi.recordPayment);
  const online = useOnline();
  const disabled = useJustUncovered() || !online || record.isPending;
  return (
    <>
      <Columns gap={0}>
        <Text variant="smallStrong" grow>
          {t('record.received', { amount })}
        </Text>
        <Button small variant="quiet" label={t('record.other')} disabled={disabled} onPress={onOther} />
      </Columns>
      <Columns gap={3} align="stretch">
        {IN_ONE_TAP.map(({ method, icon }) => (
          <Button
            key={method}
            grow
            icon={icon}
            label={t(`method.${method}`)}
            spokenLabel={t('record.spoken', { method: t(`method.${method}`), amount })}
            busy={record.isPending && record.variables.body.method === method}
            disabled={disabled}
            onPress={() => record.mutate({ params: { id }, body: { amount: due, method } })}
          />
        ))}
      </Columns>
    </>
  );
}
