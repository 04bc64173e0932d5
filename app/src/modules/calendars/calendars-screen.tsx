import { MAX_CALENDARS } from '@tradesman/contract/rules/outside-calendars';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutsideCalendars } from '../../data/outside-calendars';
import { useOwnProfile } from '../../data/tradespeople';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { ClashList } from '../diary/clash-list';
import { CalendarCard } from './calendar-card';
import { CalendarSheet } from './calendar-sheet';

export function CalendarsScreen(): ReactNode {
  const { t } = useTranslation(['calendars', 'tradespeople']);
  const calendars = useOutsideCalendars();
  const needsProfile = useOwnProfile().data === null;
  const [adding, setAdding] = useState(false);

  function footer(): ReactNode {
    // Whole days are read in the profile's time zone.
    if (needsProfile)
      return (
        <Button label={t('tradespeople:checklist.profile')} onPress={() => router.push('/pro/profile')} />
      );
    if (calendars.data?.items.length === MAX_CALENDARS)
      return <Banner tone="muted" message={t('full', { max: MAX_CALENDARS })} />;
    return <Button icon={Plus} label={t('add')} onPress={() => setAdding(true)} />;
  }

  return (
    <Screen back title={t('title')} onRefresh={calendars.refetch} footer={footer()}>
      <Loaded query={calendars}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <EmptyState icon={CalendarDays} title={t('purpose')} message={t('explanation')} />
            )}
            {items.map((calendar) => (
              <CalendarCard key={calendar.id} calendar={calendar} />
            ))}
            {items.some(({ clashes }) => clashes > 0) && <ClashList />}
          </>
        )}
      </Loaded>
      <Card divided>
        <ListRow
          icon={CalendarSync}
          title={t('feed')}
          detail={t('feedHint')}
          onPress={() => router.push('/account/calendar')}
        />
      </Card>
      {adding && <CalendarSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
