import type { Booking } from '@tradesman/contract/api/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { MoreButton } from '../../../ui/more-button';
import { itemsOf, type PagedQueryState } from '../../../ui/paged-list';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { ActionButton } from '../../jobs/bookings/action-button';
import { BookingSummary } from '../../jobs/bookings/booking-summary';
import { StatusOutcome } from '../../jobs/bookings/status-badge';
import { useBookingActions } from '../../jobs/bookings/use-booking-actions';
import { useBookingWords } from '../../jobs/bookings/use-booking-words';

export function Requests({ query }: { query: PagedQueryState<Booking> }): ReactNode {
  const { t } = useTranslation(['day', 'actions']);
  const requests = itemsOf(query.data);
  if (requests.length === 0) return null;

  const count = requests.filter(({ status }) => status === 'requested').length;
  const all = count > 0 ? t('requests', { count }) : t('actions:requestsAnswered');
  return (
    <Section title={query.hasNextPage ? t('manyRequests', { shown: count }) : all}>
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
  const { open, question } = useBookingActions(request);
  const { area, distanceKm, description } = request;
  return (
    <Card>
      <BookingSummary booking={request}>
        <Text variant="small" color="muted">
          {dotted(when, area, distanceKm !== null && formats.distance(distanceKm))}
        </Text>
        <Text numberOfLines={3}>{description}</Text>
      </BookingSummary>
      {request.status === 'requested' ? (
        <Row gap={3}>
          <ActionButton booking={request} action={open.declined} variant="secondary" grow inList />
          <ActionButton booking={request} action={open.confirmed} grow inList />
        </Row>
      ) : (
        <StatusOutcome booking={request} />
      )}
      {question}
    </Card>
  );
}
