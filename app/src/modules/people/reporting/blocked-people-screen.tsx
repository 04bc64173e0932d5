import { blocksApi, type BlockedPerson } from '@tradesman/contract/api/blocks';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedPeople } from '../../../data/moderation';
import { useSend } from '../../../data/use-endpoint';
import { useSteadyList } from '../../../data/use-steady-list';
import { useFormats } from '../../../text/formats';
import { onDeviceClock } from '../../../text/device-clock';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow } from '../../../ui/list-row';
import { Outcome } from '../../../ui/outcome';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';

export function BlockedPeopleScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const people = useSteadyList(useBlockedPeople());
  return (
    <Screen back scroll={false} title={t('blocked.title')}>
      <PagedList
        query={people}
        renderItem={(person) => <BlockedCard person={person} isUnblocked={people.hasLeft(person)} />}
        empty={<EmptyState icon={Ban} title={t('blocked.none')} message={t('blocked.noneHint')} />}
      />
    </Screen>
  );
}

function BlockedCard({ person, isUnblocked }: { person: BlockedPerson; isUnblocked: boolean }): ReactNode {
  const { t } = useTranslation('moderation');
  const unblock = useSend(blocksApi.unblock);
  const date = useFormats().dateWithYear(onDeviceClock(person.blockedAt));
  return (
    <Card divided>
      <ListRow
        strong
        title={person.displayName}
        detail={t('blocked.since', { date })}
        aside={
          isUnblocked || unblock.isSuccess ? (
            <Outcome small label={t('block.lifted')} />
          ) : (
            <Button
              small
              variant="secondary"
              label={t('block.lift')}
              spokenLabel={`${t('block.lift')} ${person.displayName}`}
              busy={unblock.isPending}
              onPress={() => unblock.mutate({ params: { userId: person.id } })}
            />
          )
        }
      />
    </Card>
  );
}
