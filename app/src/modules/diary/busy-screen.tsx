import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusyTimes } from '../../data/availability';
import { useOwnProfile } from '../../data/tradespeople';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { BusyCard } from './busy-card';
import { BusySheet } from './busy-sheet';
import { ClashList } from './clash-list';
import { useOwnZoneNote } from './use-zone-note';

export function BusyScreen(): ReactNode {
  const { t } = useTranslation(['availability', 'tradespeople']);
  const busyTimes = useBusyTimes();
  const needsProfile = useOwnProfile().data === null;
  const [adding, setAdding] = useState('add' in useLocalSearchParams());

  return (
    <Screen
      back
      scroll={false}
      title={t('busy.title')}
      overline={useOwnZoneNote()}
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
