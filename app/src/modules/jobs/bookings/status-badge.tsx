import type { Booking } from '@tradesman/contract/api/bookings';
import type { BookingStatus } from '@tradesman/contract/rules/booking-status';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../ui/badge';
import { Outcome } from '../../../ui/outcome';
import { Row } from '../../../ui/row';
import type { Tone } from '../../../ui/tokens';

export const STATUS_LOOKS: Record<BookingStatus, { tone: Tone; icon: LucideIcon }> = {
  requested: { tone: 'waiting', icon: Clock },
  confirmed: { tone: 'good', icon: Check },
  in_progress: { tone: 'indigo', icon: Wrench },
  completed: { tone: 'primary', icon: CheckCheck },
  declined: { tone: 'danger', icon: X },
  cancelled: { tone: 'danger', icon: X },
  expired: { tone: 'muted', icon: Hourglass },
};

export function StatusBadge({ booking: { status, disputed } }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(['bookings', 'actions']);
  return (
    <Row wrap gap={1}>
      <Badge label={t(`status.${status}`)} {...STATUS_LOOKS[status]} />
      {disputed && <Badge label={t('actions:disputed.badge')} tone="waiting" icon={Scale} />}
    </Row>
  );
}

/** The status, where the button that led to it was. */
export function StatusOutcome({
  booking: { status },
  ...look
}: {
  booking: Booking;
  small?: boolean;
  silent?: boolean;
}): ReactNode {
  const { t } = useTranslation('bookings');
  return <Outcome label={t(`status.${status}`)} {...STATUS_LOOKS[status]} {...look} />;
}
