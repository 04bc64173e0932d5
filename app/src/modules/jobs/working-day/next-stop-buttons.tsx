import type { Booking } from '@tradesman/contract/api/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/row';
import { OnMyWayButton } from './on-my-way-button';

export function NextStopButtons({ job, onLate }: { job: Booking; onLate: () => void }): ReactNode {
  const { t } = useTranslation('day');
  const online = useOnline();
  return (
    <Row align="stretch">
      <OnMyWayButton booking={job} inList />
      <Button small grow variant="secondary" label={t('late.action')} disabled={!online} onPress={onLate} />
    </Row>
  );
}
