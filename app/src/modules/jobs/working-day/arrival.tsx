import type { Booking } from '@tradesman/contract/api/bookings';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session';
import { useFormats } from '../../../text/formats';
import { Badge } from '../../../ui/badge';
import { Banner } from '../../../ui/banner';
import { Row } from '../../../ui/row';
import { useBookingWords } from '../bookings/use-booking-words';

/** What the tradesperson has said of their arrival, on a booking's card. */
export function ArrivalBadges({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('day', { keyPrefix: 'arrival' });
  const formats = useFormats();
  const { localExpected, localSetOff } = booking;
  if (!localExpected && !localSetOff) return null;
  return (
    <Row wrap gap={1}>
      {!!localExpected && (
        <Badge tone="waiting" icon={Clock} label={t('expected', { time: formats.time(localExpected) })} />
      )}
      {!!localSetOff && <Badge tone="primary" icon={Navigation} label={t('onTheWay')} />}
    </Row>
  );
}

export function ArrivalBanners({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('day', { keyPrefix: 'arrival' });
  const { role } = useUser();
  const formats = useFormats();
  const { other } = useBookingWords(booking);
  const reader = isOwnJob(booking) ? 'ownJob' : role;
  const say = (fact: 'late' | 'setOff', time: string | null): string | null =>
    time && t(`${reader}.${fact}`, { name: other.displayName, time: formats.time(time) });
  return (
    <>
      <Banner announce tone="waiting" icon={Clock} message={say('late', booking.localExpected)} />
      <Banner announce icon={Navigation} message={say('setOff', booking.localSetOff)} />
    </>
  );
}
