import type { Booking } from '@tradesman/contract/api/bookings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../text/formats';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { AwaitingYou } from '../bookings/awaiting-you';
import { StatusButton } from '../bookings/status-button';
import { useBookingWords } from '../bookings/use-booking-words';

export function JobCard({ job, isToday }: { job: Booking; isToday: boolean }): ReactNode {
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const { zoneNote } = useBookingWords(job);
  const day = dotted(!isToday && formats.shortDate(job.localStart), zoneNote);
  return (
    <Card>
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
        <Stack gap={0}>
          <StatusButton booking={job} to="in_progress" variant="secondary" inList />
          <StatusButton booking={job} to="completed" inList />
          {!isToday && (
            <StatusButton
              booking={job}
              to="cancelled"
              label={t('change.cancel')}
              variant="quietDanger"
              small
              inList
            />
          )}
        </Stack>
      </Row>
      <AwaitingYou booking={job} />
    </Card>
  );
}
