import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobList } from '../../../data/jobs';
import { useUser } from '../../../data/session';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow } from '../../../ui/list-row';
import { itemsOf, PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { EnquiryCard, groupJobs } from './enquiry-card';

/** One row for History, however many enquiries came to nothing. */
export function EndedEnquiries(): ReactNode {
  const { t } = useTranslation('enquiries', { keyPrefix: 'list' });
  const { data } = useJobList('ended');
  if (itemsOf(data).length === 0) return null;
  return (
    <Card divided>
      <ListRow
        icon={MessagesSquare}
        title={t('ended')}
        detail={t('endedHint')}
        onPress={() => router.push('/past-enquiries')}
      />
    </Card>
  );
}

export function EndedEnquiriesScreen(): ReactNode {
  const { t } = useTranslation('enquiries', { keyPrefix: 'list' });
  const query = useJobList('ended');
  const groups = groupJobs(itemsOf(query.data), useUser().role);
  return (
    <Screen back scroll={false} title={t('ended')}>
      <PagedList
        query={{ ...query, data: query.data && { pages: [{ items: groups }] } }}
        renderItem={(group) => <EnquiryCard group={group} />}
        empty={<EmptyState icon={MessagesSquare} title={t('noneEnded')} />}
      />
    </Screen>
  );
}
