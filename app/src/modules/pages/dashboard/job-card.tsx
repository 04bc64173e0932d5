import type { Booking } from '@tradesman/contract/api/bookings';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { SIZE, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { ActionButton } from '../../jobs/bookings/action-button';
import { AwaitingYou } from '../../jobs/bookings/awaiting-you';
import { StatusOutcome } from '../../jobs/bookings/status-badge';
import { useBookingActions } from '../../jobs/bookings/use-booking-actions';
import { useBookingWords } from '../../jobs/bookings/use-booking-words';
import { ArrivalBadges } from '../../jobs/working-day/arrival';

// Below this, in points at normal text size, a button beside the job would squeeze its name.
const SIDE_BY_SIDE_FROM = 360;

interface JobCardProps {
  job: Booking;
  isToday?: boolean;
  children?: ReactNode;
}

export function JobCard({ job, isToday, children }: JobCardProps): ReactNode {
  const { t } = useTranslation('actions');
  const formats = useFormats();
  const { zoneNote } = useBookingWords(job);
  const day = dotted(!isToday && formats.shortDate(job.localStart), zoneNote);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < SIDE_BY_SIDE_FROM;
  const { open, isSettling, question } = useBookingActions(job);
  const undo = open.start_undone ?? open.completion_undone;
  const forward =
    isSettling || !isActive(job.status) ? (
      <StatusOutcome booking={job} />
    ) : (
      <>
        <ActionButton booking={job} action={open.started} variant="secondary" inList />
        <ActionButton booking={job} action={open.completed} inList />
      </>
    );
  return (
    <Card gap={2}>
      <Row gap={3}>
        <Stack grow>
          <Touchable onPress={() => router.push(`/booking/${job.id}`)}>
            <Stack gap={1} padY={1}>
              {!!day && (
                <Text variant="smallStrong" color="primary">
                  {day}
                </Text>
              )}
              <Row gap={3} align="start">
                <Stack gap={0}>
                  <Text variant="strong">{formats.time(job.localStart)}</Text>
                  <Text variant="small" color="muted">
                    {formats.time(job.localEnd)}
                  </Text>
                </Stack>
                <Stack gap={0} grow>
                  <Text variant="strong">{job.serviceName}</Text>
                  <Text variant="small" color="muted">
                    {job.addressLine ?? job.area}
                  </Text>
                </Stack>
              </Row>
            </Stack>
          </Touchable>
        </Stack>
        {!isNarrow && forward}
      </Row>
      <Row style={styles.customer}>
        <Text grow variant="small" color="muted" numberOfLines={1}>
          {job.customer.displayName}
        </Text>
        <ActionButton
          booking={job}
          action={undo ?? open.cancelled}
          label={t(undo ? 'undo' : 'cancel')}
          variant="quiet"
          small
          inList
        />
      </Row>
      <ArrivalBadges booking={job} />
      <AwaitingYou booking={job} />
      {isNarrow && forward}
      {children}
      {question}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancel's touch area reaches into the gaps around it, so that its label lines up with the rest.
  customer: { minHeight: SIZE.touch, marginEnd: -space(2), marginVertical: -space(2) },
});
