import type { Booking } from '@tradesman/contract/api/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pages } from '../../../data/use-endpoint';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { MoreButton } from '../../../ui/more-button';
import { itemsOf } from '../../../ui/paged-list';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { BookingSummary } from '../../jobs/bookings/booking-summary';
import { StatusButton } from '../../jobs/bookings/status-button';
import { useBookingWords } from '../../jobs/bookings/use-booking-words';

export function Requests({ query }: { query: Pages<Booking> }): ReactNode {
  const { t } = useTranslation('day');
  const requests = itemsOf(query.data);
  const count = requests.length;
  if (count === 0) return null;
  return (
    <Section title={query.hasNextPage ? t('manyRequests', { shown: count }) : t('requests', { count })}>
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      <MoreButton query={query} label={t('moreRequests')} />
    </Section>
  );
}

function RequestCard({ request }: { request: Booking }): ReactNode {
  const formats = useFormats();
  const { when } = useBookingWords(request);
  const { area, distanceKm, description } = request;
  return (
    <Card>
      <BookingSummary booking={request}>
        <Text variant="small" color="muted">
          {dotted(when, area, distanceKm !== null && formats.distance(distanceKm))}
        </Text>
        <Text numberOfLines={3}>{description}</Text>
      </BookingSummary>
      <Row gap={3}>
        <StatusButton booking={request} to="declined" variant="secondary" grow inList />
        <StatusButton booking={request} to="confirmed" grow inList />
      </Row>
    </Card>
  );
}
