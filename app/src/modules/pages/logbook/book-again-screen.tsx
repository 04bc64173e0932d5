import type { Booking } from '@tradesman/contract/api/bookings';
import type { DueAgain } from '@tradesman/contract/api/work-records';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { Redirect, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WithRecord } from '../../work-records/with-record';

/** Where a job that is due again leads. That is decided when it is opened, which may be weeks after its reminder. */
export function BookAgainScreen(): ReactNode {
  const { t } = useTranslation('bookings');
  return (
    <WithRecord title={t('bookAgain')}>
      {(booking, { dueAgain }) => <Redirect href={wayOnFrom(booking, dueAgain)} />}
    </WithRecord>
  );
}

function wayOnFrom(booking: Booking, dueAgain: DueAgain | null): Href {
  const { id, tradespersonId } = booking;
  if (!dueAgain || dueAgain.bookedAgain) return `/booking/${id}`;
  if (isOwnJob(booking)) return `/pro/add-job?from=${id}`;
  return dueAgain.bookable ? `/book/${tradespersonId}?from=${id}` : `/resend/${id}`;
}
