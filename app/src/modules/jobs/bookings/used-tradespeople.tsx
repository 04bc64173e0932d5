import type { Trade } from '@tradesman/contract/rules/trades';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUsedTradespeople } from '../../../data/bookings';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { MoreButton } from '../../../ui/more-button';
import { itemsOf } from '../../../ui/paged-list';
import { Section } from '../../../ui/section';
import { PersonAvatar } from '../../photos/person-avatar';

/** Heads the customer's History. */
export function UsedTradespeople({ trade }: { trade: Trade | undefined }): ReactNode {
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const used = useUsedTradespeople(trade);
  const people = itemsOf(used.data);
  if (people.length === 0) return null;
  return (
    <>
      <Section title={t('list.used')}>
        <Card divided>
          {people.map(({ id, displayName, photoUrl, trades, completedJobs }) => (
            <ListRow
              key={id}
              leading={<PersonAvatar name={displayName} photoUrl={photoUrl} size="small" />}
              title={displayName}
              detail={dotted(formats.trades(trades), t('list.jobs', { count: completedJobs }))}
              onPress={() => router.push(`/tradesperson/${id}`)}
            />
          ))}
        </Card>
        <MoreButton query={used} />
      </Section>
      <Section title={t('list.past')} />
    </>
  );
}
