import type { Callee } from '@tradesman/contract/rules/whom-to-call';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dial } from '../../ui/dial';
import { IconButton } from '../../ui/icon-button';

/** Draws nothing for someone with no number. */
export function CallButton({ person: { name, phone } }: { person: Callee }): ReactNode {
  const { t } = useTranslation('bookings');
  if (!phone) return null;
  return (
    <IconButton
      variant="tinted"
      icon={Phone}
      label={t('detail.call', { name })}
      onPress={() => dial(phone)}
    />
  );
}
