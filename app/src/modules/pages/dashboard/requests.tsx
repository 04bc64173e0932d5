import type { Booking } from '@tradesman/contract/api/bookings';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useWhileInSight } from '../../../data/use-while-in-sight';
import { dotted } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { MoreButton } from '../../../ui/more-button';
import { itemsOf, type PagedQueryState } from '../../../ui/paged-list';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { RADIUS, SIZE, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { ClashBadge } from '../../diary/request-clash';
import { ActionButton } from '../../jobs/bookings/action-button';
import { AwaitingYou } from '../../jobs/bookings/awaiting-you';
import { RequestFacts } from '../../jobs/bookings/request-facts';
import { StatusOutcome } from '../../jobs/bookings/status-badge';
import { useBookingActions } from '../../jobs/bookings/use-booking-actions';
import { useBookingWords } from '../../jobs/bookings/use-booking-words';

// In points at normal text size. On a shorter screen, even one request's card would push the day out of sight.
const ROOM_FOR_ONE_FROM = 720;
const SHOWN_ON_A_FREE_DAY = 3;

interface RequestsProps {
  query: PagedQueryState<Booking>;
  /** Some of today is listed beneath them. */
  aboveTheDay: boolean;
}

/** Shows only the soonest until asked for all. Each answer brings the next in beneath it. */
export function Requests({ query, aboveTheDay }: RequestsProps): ReactNode {
  const { t } = useTranslation(['day', 'actions']);
  const { height, fontScale } = useWindowDimensions();
  const [showsAll, setShowsAll] = useWhileInSight<boolean>();
  const requests = itemsOf(query.data);
  if (requests.length === 0) return null;

  const waiting = requests.filter(({ status }) => status === 'requested');
  const count = waiting.length;
  const all = count > 0 ? t('requests', { count }) : t('actions:requestsAnswered');
  const title = query.hasNextPage ? t('manyRequests', { shown: count }) : all;

  const roomAboveTheDay = height / fontScale < ROOM_FOR_ONE_FROM ? 0 : 1;
  const firstHidden = !showsAll && waiting[aboveTheDay ? roomAboveTheDay : SHOWN_ON_A_FREE_DAY];
  const shown = firstHidden ? requests.slice(0, requests.indexOf(firstHidden)) : requests;
  const toggle = (): void => setShowsAll(!showsAll);
  if (shown.length === 0) return <FoldedRequests title={title} requests={waiting} onPress={toggle} />;

  const action = (firstHidden || showsAll) && (
    <Button small variant="quiet" label={t(showsAll ? 'showFewer' : 'showAll')} onPress={toggle} />
  );
  return (
    <Section title={title} action={action}>
      {shown.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {!firstHidden && <MoreButton query={query} label={t('moreRequests')} />}
    </Section>
  );
}

interface FoldedRequestsProps {
  title: string;
  requests: Booking[];
  onPress: () => void;
}

function FoldedRequests({ title, requests, onPress }: FoldedRequestsProps): ReactNode {
  const names = new Set(requests.map(({ customer }) => customer.displayName));
  const look = {
    minHeight: SIZE.touch,
    borderRadius: RADIUS.control,
    backgroundColor: useColors().waitingTint,
  };
  return (
    <Touchable aria-expanded={false} onPress={onPress}>
      <Row padX={3} style={look}>
        <Icon icon={Clock} color="waiting" />
        <Text variant="strong">{title}</Text>
        <Text grow variant="small" color="waiting" numberOfLines={1}>
          {[...names].join(', ')}
        </Text>
        <Icon icon={ChevronDown} color="waiting" />
      </Row>
    </Touchable>
  );
}

function RequestCard({ request }: { request: Booking }): ReactNode {
  const { when } = useBookingWords(request);
  const { open, question } = useBookingActions(request);
  // Only a waiting request says this, and the card must read the same once it is answered.
  const [earlierJobs] = useState(request.earlierJobs);
  return (
    <Card>
      <Touchable onPress={() => router.push(`/booking/${request.id}`)}>
        <Stack gap={1}>
          <Text variant="strong">{dotted(request.serviceName, when)}</Text>
          <Text variant="small" numberOfLines={2}>
            {request.description}
          </Text>
          <RequestFacts request={{ ...request, earlierJobs }} inList />
          <ClashBadge booking={request} />
          <AwaitingYou booking={request} />
        </Stack>
      </Touchable>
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
