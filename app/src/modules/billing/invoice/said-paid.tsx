import { invoicesApi, type Invoice } from '@tradesman/contract/api/invoices';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useInvoiceChange } from '../../../data/invoices';
import { useUser } from '../../../data/session';
import { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import { RemoveSheet } from '../../../editing/remove-sheet';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';
import { useJustChanged } from '../../../ui/use-just-changed';
import { useJustUncovered } from '../../../ui/use-just-uncovered';

/** The customer's "I have paid", and the way back from it. */
export function SayPaidButton({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'said' });
  const hasSaid = invoice.saidPaidAt !== null;
  const say = useInvoiceChange(invoicesApi.sayPaid);
  const unsay = useInvoiceChange(invoicesApi.unsayPaid);
  const change = hasSaid ? unsay : say;
  const online = useOnline();
  const isUncovered = useJustUncovered();
  const isSettling = useJustChanged(invoice.saidPaidAt) || isUncovered;
  return (
    <>
      {hasSaid && (
        <Text variant="small" color="muted" align="center">
          {t('told', { name: invoice.sellerName })}
        </Text>
      )}
      <Button
        variant={hasSaid ? 'secondary' : 'primary'}
        label={t(hasSaid ? 'takeBack' : 'say')}
        busy={change.isPending}
        disabled={!online || isSettling}
        onPress={() => change.mutate({ params: { id: invoice.id } })}
      />
    </>
  );
}

/** Tells the tradesperson that the customer has said so, and lets them answer that nothing has arrived. */
export function SaidPaidBanner({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'said' });
  const { role } = useUser();
  const unsay = useInvoiceChange(invoicesApi.unsayPaid, SHOWS_OWN_ERRORS);
  const [askedAbout, ask] = useState<string>();
  const { id, saidPaidAt, due, clientName: name } = invoice;
  if (role !== 'tradesperson' || !saidPaidAt || due === 0) return null;
  return (
    <>
      <Banner
        tone="indigo"
        icon={Send}
        message={t('says', { name })}
        trailing={<Button small variant="quiet" label={t('notArrived')} onPress={() => ask(saidPaidAt)} />}
      />
      {askedAbout === saidPaidAt && (
        <RemoveSheet
          danger={false}
          title={t('notArrivedTitle')}
          message={t('notArrivedMessage', { name })}
          confirmLabel={t('notArrivedConfirm')}
          removal={unsay}
          onConfirm={() => unsay.mutate({ params: { id } }, { onSuccess: () => ask(undefined) })}
          onClose={() => ask(undefined)}
        />
      )}
    </>
  );
}
