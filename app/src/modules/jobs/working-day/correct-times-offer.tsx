import type { Booking } from '@tradesman/contract/api/bookings';
import { workingDayApi } from '@tradesman/contract/api/working-day';
import { correctionsAfterStart, type Delay } from '@tradesman/contract/rules/working-day';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../../data/availability';
import { useBookings } from '../../../data/bookings';
import { useOnline } from '../../../data/connection';
import { useNow, useUser } from '../../../data/session';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useStored } from '../../../data/use-stored';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { IconButton } from '../../../ui/icon-button';
import { Outcome } from '../../../ui/outcome';
import { itemsOf } from '../../../ui/paged-list';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { countTold, WhoIsTold } from './who-is-told';

interface Corrections {
  delays: Delay<Booking>[];
  dismiss: () => void;
}

/** There are none unless this job began less late than the later customers were led to expect. */
export function useCorrections(booking: Booking): Corrections {
  const now = useNow();
  const enabled = useUser().role === 'tradesperson' && booking.status === 'in_progress';
  const pace = useOwnAvailability({ enabled }).data;
  const jobs = itemsOf(useBookings('jobs', { unseen: true, enabled }).data);
  const [dismissedFor, dismissFor] = useStored<string>('corrections-dismissed-for');
  const isOffered = enabled && pace && dismissedFor !== undefined && dismissedFor !== booking.id;
  return {
    delays: isOffered ? correctionsAfterStart(booking, jobs, pace, now) : [],
    dismiss: () => dismissFor(booking.id),
  };
}

export function CorrectTimesOffer({
  booking,
  delays,
  dismiss,
}: Corrections & { booking: Booking }): ReactNode {
  const { t } = useTranslation('day');
  const online = useOnline();
  const [asked, setAsked] = useState<Delay<Booking>[]>();
  return (
    <>
      {delays.length > 0 && (
        <Card gap={2}>
          <Row align="start">
            <Stack gap={1} grow>
              <Text variant="strong">{t('correct.title')}</Text>
              <Text variant="small" color="muted">
                {t('correct.offer', { count: delays.length })}
              </Text>
            </Stack>
            <IconButton icon={X} label={t('correct.dismiss')} onPress={dismiss} />
          </Row>
          <Button
            small
            variant="secondary"
            label={t('correct.action')}
            disabled={!online}
            onPress={() => setAsked(delays)}
          />
        </Card>
      )}
      {asked && <CorrectSheet id={booking.id} delays={asked} onClose={() => setAsked(undefined)} />}
    </>
  );
}

interface CorrectSheetProps {
  id: string;
  delays: Delay<Booking>[];
  onClose: () => void;
}

function CorrectSheet({ id, delays, onClose }: CorrectSheetProps): ReactNode {
  const { t } = useTranslation('day');
  const online = useOnline();
  const correct = useSend(workingDayApi.correctLaterDelays, {
    ...SHOWS_OWN_ERRORS,
    onSuccess({ told }) {
      // Nobody is left to tell when it is sent again after a lost reply.
      const count = countTold(told);
      if (count > 0) showToast('success', t('late.told', { count }));
    },
  });
  const toTell = countTold(delays.map(({ job }) => job));
  return (
    <ConfirmSheet
      title={t('correct.action')}
      confirmLabel={toTell > 0 ? t('late.tell', { count: toTell }) : t('late.save')}
      busy={correct.isPending}
      disabled={!online}
      error={correct.error?.message}
      outcome={correct.isSuccess && <Outcome silent label={t('late.done')} />}
      onConfirm={() => correct.mutate({ params: { id } })}
      onClose={onClose}
    >
      <WhoIsTold delays={delays} />
    </ConfirmSheet>
  );
}
