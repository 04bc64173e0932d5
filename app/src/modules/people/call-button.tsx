import { dialled, type Callee } from '@tradesman/contract/rules/whom-to-call';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { showToast } from '../../ui/toast';

/** Draws nothing for someone with no number. */
export function CallButton({ person: { name, phone } }: { person: Callee }): ReactNode {
  const { t } = useTranslation('bookings');
  if (!phone) return null;
  return (
    <IconButton
      variant="tinted"
      icon={Phone}
      label={t('detail.call', { name })}
      // A tablet cannot call, so it shows the number.
      onPress={() => Linking.openURL(`tel:${dialled(phone)}`).catch(() => showToast('info', phone))}
    />
  );
}
