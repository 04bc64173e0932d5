import type { Booking } from '@tradesman/contract/api/bookings';
import { canMove, canPrice } from '@tradesman/contract/rules/proposals';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useNow, useUser } from '../../../data/session';
import { Button } from '../../../ui/button';
import { PriceSheet, TimeSheet } from './proposal-sheets';

export function ProposeButtons({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('proposals');
  const { role } = useUser();
  const now = useNow();
  const online = useOnline();
  const [proposing, setProposing] = useState<'time' | 'price'>();
  const close = (): void => setProposing(undefined);
  return (
    <>
      {canMove(booking, now) && (
        <Button
          variant="secondary"
          label={t('proposeTime')}
          disabled={!online}
          onPress={() => setProposing('time')}
        />
      )}
      {canPrice(booking, role, now) && (
        <Button
          variant="secondary"
          label={t('proposePrice')}
          disabled={!online}
          onPress={() => setProposing('price')}
        />
      )}
      {proposing === 'time' && <TimeSheet booking={booking} onClose={close} />}
      {proposing === 'price' && <PriceSheet booking={booking} onClose={close} />}
    </>
  );
}
