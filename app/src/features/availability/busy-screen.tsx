import { busyTimeApi } from '@tradesman/contract/api/busy-time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../data/tradespeople';
import { KEPT_OFFLINE, usePages } from '../../data/use-endpoint';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Plus } from '../../ui/icons';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { BusyCard } from './busy-card';
import { BusySheet } from './busy-sheet';
import { ClashList } from './clash-list';
import { useZoneNote } from './use-zone-note';

export function BusyScreen(): ReactNode {
  const { t } = useTranslation(['availability', 'tradespeople']);
  const busyTimes = usePages(busyTimeApi.list, { query: {} }, KEPT_OFFLINE);
  const needsProfile = useOwnProfile().data === null;
  const [adding, setAdding] = useState('add' in useLocalSearchParams());

  return (
    <Screen
      back
      scroll={false}
      title={t('busy.title')}
      overline={useZoneNote()}
      footer={
        needsProfile ? (
          <Button label={t('tradespeople:checklist.profile')} onPress={() => router.push('/pro/profile')} />
        ) : (
          <Button icon={Plus} label={t('busy.add')} onPress={() => setAdding(true)} />
        )
      }
    >
      <PagedList
        query={busyTimes}
        header={busyTimes.data && <ClashList />}
        renderItem={(busy) => <BusyCard busy={busy} />}
        empty={
          <EmptyState
            icon={CalendarClock}
            title={t('busy.none')}
            message={t(needsProfile ? 'busy.needsProfile' : 'busy.hint')}
          />
        }
      />
      {adding && !needsProfile && <BusySheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
