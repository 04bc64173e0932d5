import type { Booking } from '@tradesman/contract/api/bookings';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../data/bookings';
import { useNow, useUser } from '../../data/session';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { NextSteps } from '../bookings/next-steps';
import { StatusButton } from '../bookings/status-button';
import { AddToCalendarButton } from '../calendars/add-to-calendar-button';
import { PersonMenu } from '../moderation/person-menu';
import { OpenProposal } from '../proposals/open-proposal';
import { ProposeButtons } from '../proposals/propose-buttons';
import { BookingReview } from '../reviews/booking-review';
import { SafetyAdvice } from '../safety/safety-advice';
import { ArrivalNotices } from '../working-day/arrival';
import { Headline } from './headline';
import { JobFacts } from './job-facts';
import { hasMainAction, MainAction } from './main-action';
import { ClaimNoShowButton, NoShowClaim } from './no-show';
import { OtherParty } from './other-party';
import { Timeline } from './timeline';

export function BookingDetailScreen(): ReactNode {
  const { t } = useTranslation('bookings');
  const { role } = useUser();
  const now = useNow();
  const query = useBooking(useLocalSearchParams<{ id: string }>().id);
  const footer = query.data && hasMainAction(query.data, role, now) && <MainAction booking={query.data} />;
  const menu = query.data && <PersonMenu person={query.data[otherParty(role)]} bookingId={query.data.id} />;
  return (
    <Screen back title={t('detail.title')} onRefresh={query.refetch} footer={footer} action={menu}>
      <Loaded query={query}>
        {(booking) => (
          <>
            <Headline booking={booking} />
            <Notice tone="muted" title={t('detail.reason')} message={booking.cancelReason} />
            <ArrivalNotices booking={booking} />
            <NoShowClaim booking={booking} />
            <OpenProposal booking={booking} />
            <WhatNext booking={booking} />
            <Timeline booking={booking} />
            <OtherParty booking={booking} />
            <JobFacts booking={booking} />
            <BookingReview booking={booking} />
            <Stack gap={2}>
              <NextSteps booking={booking} />
              <ProposeButtons booking={booking} />
              <AddToCalendarButton booking={booking} />
              <ClaimNoShowButton booking={booking} />
              <StatusButton booking={booking} to="cancelled" variant="quietDanger" />
            </Stack>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

/** For a customer who can only wait for the answer. On the form, the keyboard may have hidden the safety advice. */
function WhatNext({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'next' });
  const { status, openProposal, tradesperson, description, lat, lon } = booking;
  if (useUser().role !== 'customer' || status !== 'requested' || openProposal) return null;
  return (
    <>
      <SafetyAdvice text={description} position={lat === null || lon === null ? null : { lat, lon }} />
      <Notice
        title={t('title')}
        message={`${t('answer', { name: tradesperson.displayName })} ${t('otherwise')}`}
      />
    </>
  );
}
