import type { VisitInSeries } from '@tradesman/contract/api/series';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../../text/formats';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { saySlot } from '../../diary/time-verdict';
import { STATUS_LOOKS } from '../bookings/status-badge';
import { useSayPlaceInSeries } from './use-say-place-in-series';

interface VisitRowProps {
  visit: VisitInSeries;
  note?: string | false;
  onPress?: () => void;
}

export function VisitRow({ visit, note, onPress }: VisitRowProps): ReactNode {
  const { t } = useTranslation('bookings');
  const place = useSayPlaceInSeries()(visit.place);
  const { icon, tone } = STATUS_LOOKS[visit.status];
  return (
    <ListRow
      leading={<Icon icon={icon} color={tone} />}
      title={saySlot(visit, useFormats())}
      detail={dotted(place, t(`status.${visit.status}`), note)}
      onPress={onPress}
    />
  );
}
