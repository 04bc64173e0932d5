import type { Booking } from '@tradesman/contract/api/bookings';
import { USUAL_KMH } from '@tradesman/contract/rules/added-driving';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { travelMinutes } from '@tradesman/contract/rules/distance';
import { minutesBetween } from '@tradesman/contract/rules/durations';
import { positionOf } from '@tradesman/contract/rules/job-position';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { TimedLine } from './timed-line';

interface JourneyProps {
  from: Booking;
  to: Booking;
  travelKmh: number | null;
  inColumn?: boolean;
}

/** The travel between two jobs, and whether it fits between them. Draws nothing if there is none to speak of. */
export function Journey({ from, to, travelKmh, inColumn }: JourneyProps): ReactNode {
  const { t } = useTranslation('week');
  const formats = useFormats();
  const minutes = travelMinutes(positionOf(from), positionOf(to), travelKmh ?? USUAL_KMH);
  if (minutes === 0) return null;

  const isTight =
    isActive(from.status) && isActive(to.status) && minutes > minutesBetween(from.slotEnd, to.slotStart);
  const ink = isTight ? 'waiting' : 'muted';
  const line = (
    <Row gap={1.5} padX={2}>
      <Icon icon={isTight ? CircleAlert : Route} size="small" color={ink} />
      <Text variant="small" color={ink}>
        {t(isTight ? 'tightTravel' : 'travel', { time: formats.duration(minutes) })}
      </Text>
    </Row>
  );
  return inColumn ? line : <TimedLine>{line}</TimedLine>;
}
