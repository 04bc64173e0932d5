import type { Booking } from '@tradesman/contract/api/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../ui/stack';
import { ActionButton } from './action-button';
import type { OfferedEvent } from './offers';
import type { BookingActions } from './use-booking-actions';

interface AnswersProps {
  booking: Booking;
  actions: BookingActions;
  answers: OfferedEvent[];
  inList?: boolean;
}

/** The possible answers to what a booking asks. They look alike, so that none is suggested. */
export function Answers({ actions, answers, ...shared }: AnswersProps): ReactNode {
  const { t } = useTranslation('actions');
  const inThePast: Partial<Record<OfferedEvent, string>> = {
    completed: t('label.work_was_done'),
    cancelled: t('calledOff'),
  };
  if (answers.length === 0) return null;
  return (
    <Stack gap={2}>
      {answers.map((event) => (
        <ActionButton
          key={event}
          {...shared}
          action={actions.open[event]}
          label={inThePast[event]}
          variant="secondary"
          small={shared.inList}
        />
      ))}
    </Stack>
  );
}
