import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../data/connection';
import { useUser } from '../../data/session';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stack } from '../../ui/stack';
import { SIZE, space } from '../../ui/tokens';
import { useCramped } from '../../ui/use-cramped';
import { useWide } from '../../ui/use-wide';
import { UpcomingList } from '../jobs/bookings/upcoming-list';
import { Week } from '../jobs/week/week';
import { Logbook } from './logbook/logbook';

const SEGMENTS = {
  customer: ['upcoming', 'history'],
  tradesperson: ['week', 'upcoming', 'history'],
} as const;

export function BookingsScreen(): ReactNode {
  const { t } = useTranslation('bookings');
  const { role } = useUser();
  const isWide = useWide();
  const keepsDiary = role === 'tradesperson';
  const [segment, setSegment] = useState<(typeof SEGMENTS.tradesperson)[number]>(SEGMENTS[role][0]);

  return (
    <Screen
      title={t('list.title')}
      scroll={false}
      wide={keepsDiary && isWide}
      action={keepsDiary && <AddJobButton />}
    >
      <Stack padX={4} style={[styles.column, styles.segments]}>
        <SegmentedControl
          label={t('list.title')}
          options={SEGMENTS[role].map((value) => ({ value, label: t(`list.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </Stack>
      {segment === 'week' ? (
        <Week />
      ) : (
        <Stack grow style={styles.column}>
          {segment === 'upcoming' ? <UpcomingList /> : <Logbook />}
        </Stack>
      )}
    </Screen>
  );
}

function AddJobButton(): ReactNode {
  const { t } = useTranslation(['bookings', 'ownJobs']);
  const control = { icon: Plus, disabled: !useOnline(), onPress: () => router.push('/pro/add-job') };
  if (useCramped()) return <IconButton {...control} label={t('ownJobs:add')} />;
  return (
    <Stack padX={2}>
      <Button {...control} label={t('list.add')} spokenLabel={t('ownJobs:add')} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  segments: { paddingTop: space(2), paddingBottom: space(1) },
});
