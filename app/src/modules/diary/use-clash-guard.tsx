import type { ClashCause } from '@tradesman/contract/api/availability';
import type { Booking } from '@tradesman/contract/api/bookings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestClash } from '../../data/clashes';
import { dotted, useFormats } from '../../text/formats';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useBusy } from '../../ui/use-busy';

interface ClashGuard {
  confirm: () => Promise<void>;
  isChecking: boolean;
  question: ReactNode;
}

/** Confirms a request at once, unless it clashes. Then `question` asks first. */
export function useClashGuard(request: Booking, onConfirm: () => void): ClashGuard {
  const { t } = useTranslation('availability', { keyPrefix: 'clashes' });
  const formats = useFormats();
  const { check } = useRequestClash(request);
  const [asked, setAsked] = useState<ClashCause>();
  const [isChecking, confirm] = useBusy(() =>
    check().then(
      (cause) => (cause ? setAsked(cause) : onConfirm()),
      (error: Error) => showToast('error', error.message),
    ),
  );

  const question = asked && (
    <ConfirmSheet
      title={t('ask')}
      message={dotted(request.serviceName, formats.dateAndTime(request.localStart))}
      confirmLabel={t('confirm')}
      onConfirm={() => {
        setAsked(undefined);
        onConfirm();
      }}
      onClose={() => setAsked(undefined)}
    >
      <Text>{t(`why.${asked}`)}</Text>
    </ConfirmSheet>
  );
  return { confirm, isChecking, question };
}
