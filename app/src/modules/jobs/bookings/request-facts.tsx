import type { Booking } from '@tradesman/contract/api/bookings';
import type { AddedDriving } from '@tradesman/contract/rules/added-driving';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../../text/formats';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useDriving } from '../working-day/use-driving';

/** What helps a tradesperson to answer a request: whether they know the customer, and how far out of their way it is. */
export function RequestFacts({ request, inList }: { request: Booking; inList?: boolean }): ReactNode {
  const { t } = useTranslation(['day', 'ownJobs']);
  const formats = useFormats();
  const driving = useDriving(request);
  const { customer, earlierJobs = 0, area, distanceKm } = request;
  const often = (['never', 'once', 'twice'] as const)[earlierJobs] ?? 'often';
  const distance = distanceKm !== null && formats.distance(distanceKm);

  function sayDriving({ minutes, previous, next }: AddedDriving<Booking>): string {
    const nearest = next && (!previous || next.minutesAway < previous.minutesAway) ? next : previous;
    return dotted(
      minutes > 0
        ? t('ownJobs:best.driving', { time: formats.duration(minutes) })
        : t('ownJobs:best.noDriving'),
      nearest
        ? t(nearest.minutesAway > 0 ? 'request.fromJob' : 'request.byJob', {
            away: formats.duration(nearest.minutesAway),
            time: formats.time(nearest.job.localStart),
          })
        : distance,
    );
  }

  return (
    <Stack gap={0.5}>
      <Text variant="small" color="muted">
        {dotted(customer.displayName, t(`request.booked.${often}`, { times: earlierJobs }), inList && area)}
      </Text>
      <Row gap={1.5}>
        <Icon icon={Route} size="small" />
        {/* Answering one request changes the driving of others, whose buttons must not move. */}
        <Text grow variant="small" color="muted" numberOfLines={inList ? 1 : undefined}>
          {driving ? sayDriving(driving) : distance}
        </Text>
      </Row>
    </Stack>
  );
}
