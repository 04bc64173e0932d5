import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobList } from '../../../data/jobs';
import { useUser } from '../../../data/session';
import { Chip } from '../../../ui/chip';
import { EmptyState } from '../../../ui/empty-state';
import { itemsOf, PagedList, withItems } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { EnquiryCard, groupJobs } from './enquiry-card';

/** One chip for History, however many enquiries came to nothing. */
export function EndedEnquiries(): ReactNode {
  const { t } = useTranslation('enquiries', { keyPrefix: 'list' });
  const { data } = useJobList('ended');
  if (itemsOf(data).length === 0) return null;
  return <Chip label={t('ended')} onPress={() => router.push('/past-enquiries')} />;
}

export function EndedEnquiriesScreen(): ReactNode {
  const { t } = useTranslation('enquiries', { keyPrefix: 'list' });
  const query = useJobList('ended');
  const groups = groupJobs(itemsOf(query.data), useUser().role);
  return (
    <Screen back scroll={false} title={t('ended')}>
      <PagedList
        query={withItems(query, groups)}
        header={groups.length > 0 && <Text color="muted">{t('endedHint')}</Text>}
        renderItem={(group) => <EnquiryCard group={group} />}
        empty={<EmptyState icon={MessagesSquare} title={t('noneEnded')} />}
      />
    </Screen>
  );
}
