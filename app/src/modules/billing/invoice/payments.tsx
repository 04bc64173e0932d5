import { invoicesApi, type Invoice } from '@tradesman/contract/api/invoices';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useInvoiceChange } from '../../../data/invoices';
import { useUser } from '../../../data/session';
import { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import { RemoveSheet } from '../../../editing/remove-sheet';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';

export function Payments({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation('invoices');
  if (invoice.payments.length === 0) return null;
  return (
    <Section title={t('payments.title')}>
      <Card divided>
        {invoice.payments.map((payment) => (
          <PaymentRow key={payment.id} invoice={invoice} payment={payment} />
        ))}
      </Card>
    </Section>
  );
}

function PaymentRow({
  invoice,
  payment,
}: {
  invoice: Invoice;
  payment: Invoice['payments'][number];
}): ReactNode {
  const { t } = useTranslation('invoices');
  const formats = useFormats();
  const { role } = useUser();
  const online = useOnline();
  const removal = useInvoiceChange(invoicesApi.removePayment, SHOWS_OWN_ERRORS);
  const [asking, setAsking] = useState(false);
  const amount = formats.money(payment.amount, invoice.currency);
  return (
    <>
      <ListRow
        leading={<Icon icon={CircleCheck} color="good" />}
        title={amount}
        detail={dotted(
          payment.method !== 'other' && t(`method.${payment.method}`),
          formats.dateWithYear(payment.paidOn),
        )}
        trailing={
          role === 'tradesperson' && (
            <IconButton
              icon={Trash2}
              label={t('payments.remove', { amount })}
              disabled={!online}
              onPress={() => setAsking(true)}
            />
          )
        }
      />
      {asking && (
        <RemoveSheet
          title={t('payments.question', { amount })}
          message={t('payments.consequence')}
          confirmLabel={t('payments.confirm')}
          removal={removal}
          onConfirm={() => removal.mutate({ params: { id: invoice.id, paymentId: payment.id } })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
