import type { Booking } from '@tradesman/contract/api/bookings';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestClash } from '../../data/clashes';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';

export function ClashBadge({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'clashes' });
  const { cause } = useRequestClash(booking);
  return cause && <Badge tone="danger" icon={CalendarX} label={t(cause)} />;
}

export function ClashBanner({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'clashes' });
  const { cause } = useRequestClash(booking);
  return cause && <Banner tone="danger" icon={CalendarX} title={t(cause)} message={t(`why.${cause}`)} />;
}
