import {
  UNANSWERED_STATUSES,
  type UnansweredRequest,
  type UnansweredStatus,
} from '@tradesman/contract/api/demand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnansweredRequests } from '../../data/operator';
import { useNow } from '../../data/session';
import { dotted, useFormats } from '../../text/formats';
import { onDeviceClock } from '../../text/device-clock';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { AccountSummary } from './account-summary';

export function UnansweredScreen(): ReactNode {
  const { t } = useTranslation('moderation', { keyPrefix: 'unanswered' });
  const [status, setStatus] = useState<UnansweredStatus>('requested');
  return (
    <Screen back scroll={false} title={t('title')}>
      <PagedList
        query={useUnansweredRequests(status)}
        header={
          <SegmentedControl
            label={t('title')}
            options={UNANSWERED_STATUSES.map((value) => ({ value, label: t(`lists.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(request) => <RequestCard request={request} />}
        empty={<EmptyState icon={Hourglass} title={t(`none.${status}`)} message={t('noneHint')} />}
      />
    </Screen>
  );
}

function RequestCard({ request }: { request: UnansweredRequest }): ReactNode {
  const { t } = useTranslation('moderation', { keyPrefix: 'unanswered' });
  const { dateAndTime, zoneNote } = useFormats();
  const now = useNow();
  const { serviceName, area, localStart, timezone, requestedAt } = request;
  return (
    <Card gap={1} label={serviceName}>
      <Text variant="strong">{dotted(serviceName, area)}</Text>
      <Text>
        {dotted(
          t(request.isEnquiry ? 'quoteWantedBy' : 'wantedFor', { when: dateAndTime(localStart, now) }),
          zoneNote(localStart, timezone),
        )}
      </Text>
      <Text variant="small" color="muted">
        {t('sent', { when: dateAndTime(onDeviceClock(requestedAt)) })}
      </Text>
      <AccountSummary account={request.tradesperson} />
      {request.replied && <Badge icon={MessageCircle} label={t('replied')} />}
    </Card>
  );
}
