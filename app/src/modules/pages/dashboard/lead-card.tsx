import type { Booking } from '@tradesman/contract/api/bookings';
import { whomToCall } from '@tradesman/contract/rules/whom-to-call';
import { streetLine } from '@tradesman/contract/text/street';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWithClientPhone } from '../../../data/clients';
import { useNow } from '../../../data/session';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { AwaitingYou } from '../../jobs/bookings/awaiting-you';
import { StatusBadge } from '../../jobs/bookings/status-badge';
import { useBookingActions } from '../../jobs/bookings/use-booking-actions';
import { useBookingWords } from '../../jobs/bookings/use-booking-words';
import { DirectionsButton } from '../../jobs/directions-button';
import { useSayJob } from '../../jobs/week/use-say-job';
import { ArrivalBadges } from '../../jobs/working-day/arrival';
import { CorrectTimesOffer, useCorrections } from '../../jobs/working-day/correct-times-offer';
import { LeaveBadge } from '../../jobs/working-day/leave-badge';
import { CallButton } from '../../people/call-button';
import { AfterWorkRows } from '../booking-detail/after-work';
import { useMainAction } from '../booking-detail/main-action';
import { sectionOf } from './day-plan';

/** The job in hand or the next one, with all that is needed to get there and do it. */
export function LeadCard({ job, isNext }: { job: Booking; isNext: boolean }): ReactNode {
  const formats = useFormats();
  const now = useNow();
  const { zoneNote } = useBookingWords(job);
  const { title } = useSayJob()(job);
  const actions = useBookingActions(job);
  const { footer } = useMainAction(job, actions, { inList: true });
  const callee = whomToCall(useWithClientPhone(job), 'tradesperson');
  const corrections = useCorrections(job);
  const { localStart, addressLine, flat, accessNotes, customer, description } = job;
  const day = dotted(sectionOf(job, now) !== 'today' && formats.nearDate(localStart, now), zoneNote);
  return (
    <>
      <Card gap={2}>
        <Row>
          <Stack grow>{isNext ? <LeaveBadge job={job} /> : <StatusBadge booking={job} />}</Stack>
          <CallButton person={callee} />
          <DirectionsButton job={job} />
        </Row>
        <Touchable onPress={() => router.push(`/booking/${job.id}`)} style={{ minHeight: SIZE.touch }}>
          {!!day && (
            <Text variant="smallStrong" color="primary">
              {day}
            </Text>
          )}
          <Text variant="heading" level="none" numberOfLines={2}>
            {`${formats.time(localStart)} ${title}`}
          </Text>
          <Text numberOfLines={2}>
            {dotted(addressLine && streetLine(addressLine), customer.displayName)}
          </Text>
          {[dotted(flat, accessNotes), description].map(
            (detail, index) =>
              !!detail && (
                <Text key={index} variant="small" color="muted" numberOfLines={1}>
                  {detail}
                </Text>
              ),
          )}
        </Touchable>
        {footer}
        {/* Below the buttons, since tapping those makes these come and go. */}
        <ArrivalBadges booking={job} />
        <AwaitingYou booking={job} />
        <AfterWorkRows booking={job} />
        {actions.question}
      </Card>
      <CorrectTimesOffer booking={job} {...corrections} />
    </>
  );
}
