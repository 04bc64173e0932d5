import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { useTermsOf } from './chosen-slot';
import type { Doubts } from './use-doubts';

interface DoubtsSheetProps {
  doubts: Doubts;
  onAccept: () => void;
  onClose: () => void;
}

export function DoubtsSheet({ doubts, onAccept, onClose }: DoubtsSheetProps): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'doubts' });
  const formats = useFormats();
  const { change, otherBooking: other } = doubts;
  return (
    <ConfirmSheet title={t('title')} confirmLabel={t('send')} onConfirm={onAccept} onClose={onClose}>
      {change && <TermsChanged {...change} />}
      {other && (
        <Banner
          tone="waiting"
          title={t('sameTime')}
          message={t('bothStand', {
            name: other.tradesperson.displayName,
            service: other.serviceName,
            when: formats.dateAndTime(other.localStart),
          })}
        />
      )}
    </ConfirmSheet>
  );
}

export function TermsChanged({ was, now }: NonNullable<Doubts['change']>): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'doubts' });
  const termsOf = useTermsOf();
  const isSamePrice = was.priceFrom === now.priceFrom && was.currency === now.currency;
  const priceOrBoth = was.durationMinutes === now.durationMinutes ? 'price' : 'both';
  const changed = isSamePrice ? 'duration' : priceOrBoth;
  return (
    <Banner
      announce
      tone="waiting"
      title={t(`changed.${changed}`)}
      message={t('nowAndBefore', { now: termsOf(now), was: termsOf(was) })}
    />
  );
}
