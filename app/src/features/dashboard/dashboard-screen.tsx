import type { Booking } from '@tradesman/contract/api/bookings';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookings } from '../../data/bookings';
import { useNow } from '../../data/session';
import { useFormats } from '../../text/formats';
import { dateOf, onDeviceClock, todayAt } from '../../text/local-time';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SetupChecklist } from '../pro-setup/setup-checklist';
import { JobCard } from './job-card';
import { Requests } from './requests';

function sectionOf({ localStart }: Booking, now: Date): 'earlier' | 'today' | 'later' {
  const today = todayAt(localStart, now);
  if (dateOf(localStart) === today) return 'today';
  return dateOf(localStart) < today ? 'earlier' : 'later';
}

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation('day');
  const formats = useFormats();
  const now = useNow();
  const requests = useBookings('requests');
  const jobs = useBookings('jobs');
  const both = {
    ...jobs,
    error: jobs.error ?? requests.error,
    refetch: () => Promise.all([jobs.refetch(), requests.refetch()]),
  };

  return (
    <Screen title={t('title')} overline={formats.longDate(onDeviceClock(now))} scroll={false}>
      <PagedList
        query={both}
        header={
          <>
            <SetupChecklist />
            <Requests query={requests} />
          </>
        }
        renderItem={(job, index, all) => {
          const section = sectionOf(job, now);
          const previous = all[index - 1];
          return (
            <>
              {(!previous || sectionOf(previous, now) !== section) && (
                <Section title={t(`sections.${section}`)} />
              )}
              <JobCard job={job} isToday={section === 'today'} />
            </>
          );
        }}
        empty={<EmptyState icon={CalendarDays} title={t('empty')} message={t('emptyHint')} />}
      />
      {/* Outside the list, whose end a full diary would put many pages away. */}
      <Row wrap justify="center" gap={0} padX={4}>
        <Button
          small
          grow
          variant="quiet"
          label={t('editProfile')}
          onPress={() => router.push('/pro/profile')}
        />
        <Button
          small
          grow
          variant="quiet"
          label={t('availability')}
          onPress={() => router.push('/pro/availability')}
        />
      </Row>
    </Screen>
  );
}
