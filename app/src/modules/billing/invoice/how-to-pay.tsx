import type { Invoice } from '@tradesman/contract/api/invoices';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { QrCode } from '../../../ui/qr-code';
import { Section } from '../../../ui/section';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { useOpenLink } from '../../../ui/use-open-link';

export function HowToPay({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'pay' });
  const { role } = useUser();
  const openLink = useOpenLink();
  if (!invoice.howToPay || invoice.due === 0) return null;
  const { iban, paymentNote, paymentUrl, paymentHost, transferCode } = invoice.howToPay;
  return (
    <Section title={t(`title.${role}`)} hint={role === 'customer' ? t('direct') : undefined}>
      <Card divided>
        {!!paymentUrl && (
          <ListRow
            role="link"
            title={t('online')}
            detail={paymentHost}
            trailing={<Icon icon={ExternalLink} color="primary" />}
            onPress={() => openLink(paymentUrl, paymentUrl)}
          />
        )}
        {!!iban && <CopyRow label={t('holder')} value={invoice.seller.legalName} />}
        {!!iban && <CopyRow label={t('iban')} value={iban} shown={iban.replace(/.{4}(?!$)/g, '$& ')} />}
        {!!paymentNote && <CopyRow label={t('details')} value={paymentNote} />}
        <CopyRow label={t('reference')} value={invoice.number} />
        {!!transferCode && <TransferCodeRow code={transferCode} />}
      </Card>
    </Section>
  );
}

export function NoWayToPay({ invoice: { howToPay, due, sellerName } }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'pay' });
  const { role } = useUser();
  if (howToPay || due === 0) return null;
  const add = (
    <Button small variant="quiet" label={t('addWay')} onPress={() => router.push('/pro/business-details')} />
  );
  return (
    <Banner message={t(`noWay.${role}`, { name: sellerName })} trailing={role === 'tradesperson' && add} />
  );
}

function CopyRow({
  label,
  value,
  shown = value,
}: {
  label: string;
  value: string;
  shown?: string;
}): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'pay' });
  async function copy(): Promise<void> {
    if (await setStringAsync(value)) showToast('success', t('copied'), { detail: label });
    else showToast('error', t('cannotCopy'));
  }
  return (
    <ListRow
      title={shown}
      detail={label}
      aria-label={[shown, label, t('copy')].join(', ')}
      trailing={<Icon icon={Copy} color="primary" />}
      onPress={copy}
    />
  );
}

function TransferCodeRow({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'pay' });
  const [isShown, setShown] = useState(false);
  return (
    <>
      <ListRow
        strong
        title={t('code')}
        trailing={<Icon icon={QrCodeIcon} color="primary" />}
        onPress={() => setShown(true)}
      />
      {isShown && (
        <Sheet title={t('code')} onClose={() => setShown(false)}>
          <Stack align="center">
            <QrCode text={code} label={t('code')} size="large" />
            <Text color="muted" align="center">
              {t('codeHint')}
            </Text>
          </Stack>
        </Sheet>
      )}
    </>
  );
}
