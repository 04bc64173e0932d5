import type { Booking } from '@tradesman/contract/api/bookings';
import { workingDayApi } from '@tradesman/contract/api/working-day';
import { correctionsAfterStart } from '@tradesman/contract/rules/working-day';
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
import { itemsOf } from '../../../ui/paged-list';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { countTold, WhoIsTold } from './who-is-told';

/** Draws nothing unless this job began less late than the later customers were led to expect. */
export function CorrectTimesOffer({ booking }: { booking: Booking }): ReactNode {
  const { role } = useUser();
  return role === 'tradesperson' && booking.status === 'in_progress' && <Offer started={booking} />;
}

function Offer({ started }: { started: Booking }): ReactNode {
  const { t } = useTranslation('day');
  const now = useNow();
  const online = useOnline();
  const pace = useOwnAvailability().data;
  const jobs = itemsOf(useBookings('jobs', { unseen: true }).data);
  const [dismissedFor, dismissFor] = useStored<string>('corrections-dismissed-for');
  const [asking, setAsking] = useState(false);
  const correct = useSend(workingDayApi.correctLaterDelays, {
    ...SHOWS_OWN_ERRORS,
    onSuccess({ told }) {
      // Nobody is left to tell when it is sent again after a lost reply.
      const count = countTold(told);
      if (count > 0) showToast('success', t('late.told', { count }));
      setAsking(false);
    },
  });

  const delays = pace ? correctionsAfterStart(started, jobs, pace, now) : [];
  const count = delays.length;
  const toTell = countTold(delays.map(({ job }) => job));
  if (count === 0 || dismissedFor === undefined || dismissedFor === started.id) return null;
  return (
    <Card gap={2}>
      <Row align="start">
        <Stack gap={1} grow>
          <Text variant="strong">{t('correct.title')}</Text>
          <Text variant="small" color="muted">
            {t('correct.offer', { count })}
          </Text>
        </Stack>
        <IconButton icon={X} label={t('correct.dismiss')} onPress={() => dismissFor(started.id)} />
      </Row>
      <Button
        small
        variant="secondary"
        label={t('correct.action')}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('correct.action')}
          confirmLabel={toTell > 0 ? t('late.tell', { count: toTell }) : t('late.save')}
          busy={correct.isPending}
          disabled={!online}
          error={correct.error?.message}
          onConfirm={() => correct.mutate({ params: { id: started.id } })}
          onClose={() => setAsking(false)}
        >
          <WhoIsTold delays={delays} />
        </ConfirmSheet>
      )}
    </Card>
  );
}
