import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookings } from '../../data/bookings';
import { useNow } from '../../data/session';
import { useFormats } from '../../text/formats';
import { onDeviceClock } from '../../text/local-time';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { itemsOf, PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SetupChecklist } from '../pro-setup/setup-checklist';
import { JobCard } from './job-card';
import { Requests } from './requests';
import { Today } from './today';
import { sectionOf, useJobs } from './use-jobs';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation('day');
  const formats = useFormats();
  const now = useNow();
  const requests = useBookings('requests');
  const jobs = useJobs();
  const all = itemsOf(jobs.data);
  const today = all.filter((job) => sectionOf(job, now) === 'today');
  const otherDays = {
    ...jobs,
    data: jobs.data && { pages: [{ items: all.filter((job) => !today.includes(job)) }] },
    error: jobs.error ?? requests.error,
    refetch: () => Promise.all([jobs.refetch(), requests.refetch()]),
  };

  return (
    <Screen title={t('title')} overline={formats.longDate(onDeviceClock(now))} scroll={false}>
      <PagedList
        query={otherDays}
        header={
          <>
            <SetupChecklist />
            <Requests query={requests} />
            <Today jobs={today} />
          </>
        }
        renderItem={(job, index, listed) => {
          const section = sectionOf(job, now);
          const previous = listed[index - 1];
          return (
            <>
              {(!previous || sectionOf(previous, now) !== section) && (
                <Section title={t(`sections.${section}`)} />
              )}
              <JobCard job={job} />
            </>
          );
        }}
        empty={
          today.length === 0 && <EmptyState icon={CalendarDays} title={t('empty')} message={t('emptyHint')} />
        }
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
