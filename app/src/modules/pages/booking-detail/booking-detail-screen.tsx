import type { Booking } from '@tradesman/contract/api/bookings';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../../data/bookings';
import { useNow, useUser } from '../../../data/session';
import { Banner } from '../../../ui/banner';
import { Loaded } from '../../../ui/loaded';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { AddToCalendarButton } from '../../calendars/add-to-calendar-button';
import { ClashBanner } from '../../diary/request-clash';
import { NextSteps } from '../../jobs/bookings/next-steps';
import { StatusButton } from '../../jobs/bookings/status-button';
import { OpenProposal } from '../../jobs/proposals/open-proposal';
import { ProposeButtons } from '../../jobs/proposals/propose-buttons';
import { ArrivalBanners } from '../../jobs/working-day/arrival';
import { CorrectTimesOffer } from '../../jobs/working-day/correct-times-offer';
import { PersonMenu } from '../../people/reporting/person-menu';
import { SafetyAdvice } from '../../places/safety/safety-advice';
import { BookingReview } from '../../reviews/booking-review';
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
            <Banner tone="muted" title={t('detail.reason')} message={booking.cancelReason} />
            <ClashBanner booking={booking} />
            <ArrivalBanners booking={booking} />
            <CorrectTimesOffer booking={booking} />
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
      <Banner
        title={t('title')}
        message={`${t('answer', { name: tradesperson.displayName })} ${t('otherwise')}`}
      />
    </>
  );
}
