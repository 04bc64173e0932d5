import type { Booking } from '@tradesman/contract/api/bookings';
import { haversineKm, roundKm, travelMinutes } from '@tradesman/contract/rules/distance';
import { positionOf } from '@tradesman/contract/rules/job-position';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';

interface TravelLineProps {
  job: Booking;
  next: Booking;
  travelKmh: number | null;
}

/** Gives the distance where there is no speed to go by, or the two jobs are neighbours. */
export function TravelLine({ job, next, travelKmh }: TravelLineProps): ReactNode {
  const { t } = useTranslation('day');
  const formats = useFormats();
  const [from, to] = [job, next].map(positionOf);
  if (!from || !to) return null;

  const minutes = travelMinutes(from, to, travelKmh);
  const km = roundKm(haversineKm(from, to));
  const way = minutes > 0 ? formats.duration(minutes) : formats.distance(km);
  return (
    <Row padX={4}>
      <Icon icon={Route} />
      <Text variant="small" color="muted">
        {km === 0 ? t('nextDoor') : t('travel', { way })}
      </Text>
    </Row>
  );
}
