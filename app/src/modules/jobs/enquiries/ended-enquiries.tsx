import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobList } from '../../../data/jobs';
import { useUser } from '../../../data/session';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { itemsOf, PagedList } from '../../../ui/paged-list';
import { Sheet } from '../../../ui/sheet';
import { EnquiryCard, groupJobs } from './enquiry-card';

/** One row for History, however many enquiries came to nothing. */
export function EndedEnquiries(): ReactNode {
  const { t } = useTranslation('enquiries', { keyPrefix: 'list' });
  const query = useJobList('ended');
  const groups = groupJobs(itemsOf(query.data), useUser().role);
  const [reading, setReading] = useState(false);
  if (groups.length === 0) return null;
  return (
    <>
      <Card divided>
        <ListRow
          icon={MessagesSquare}
          title={t('ended')}
          detail={t('endedHint')}
          onPress={() => setReading(true)}
        />
      </Card>
      {reading && (
        <Sheet tall scroll={false} title={t('ended')} onClose={() => setReading(false)}>
          <PagedList
            query={{ ...query, data: { pages: [{ items: groups }] } }}
            renderItem={(group) => <EnquiryCard group={group} />}
            empty={null}
          />
        </Sheet>
      )}
    </>
  );
}
