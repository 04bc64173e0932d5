import { useQueryClient } from '@tanstack/react-query';
import { overdueAt } from '@tradesman/contract/rules/booking-state';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookings } from '../../../data/bookings';
import { useSteadyBookings } from '../../../data/open-bookings';
import { useNow } from '../../../data/session';
import { useFormats } from '../../../text/formats';
import { onDeviceClock } from '../../../text/device-clock';
import { Button } from '../../../ui/button';
import { Divider } from '../../../ui/divider';
import { IconButton } from '../../../ui/icon-button';
import { itemsOf, PagedList, withItems } from '../../../ui/paged-list';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { OverdueLink } from '../../jobs/bookings/overdue-link';
import { OpenJobs } from '../../jobs/enquiries/open-jobs';
import { SetupChecklist } from '../../people/pro-setup/setup-checklist';
import { JobCard } from './job-card';
import { NoJobs } from './no-jobs';
import { Requests } from './requests';
import { Today } from './today';
import { sectionOf, useJobs } from './use-jobs';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation(['day', 'availability']);
  const formats = useFormats();
  const now = useNow();
  const queries = useQueryClient();
  const requests = useSteadyBookings(useBookings('requests'));
  const jobs = useSteadyBookings(useJobs());
  const all = itemsOf(jobs.data)
    .filter((job) => now < overdueAt(job))
    .sort((a, b) => Date.parse(a.slotStart) - Date.parse(b.slotStart));
  const today = all.filter((job) => sectionOf(job, now) === 'today');
  const otherDays = {
    ...withItems(
      jobs,
      all.filter((job) => !today.includes(job)),
    ),
    error: jobs.error ?? requests.error,
    refetch: () => queries.invalidateQueries().then(requests.tidy).then(jobs.tidy),
  };

  return (
    <Screen
      title={t('title')}
      overline={formats.longDate(onDeviceClock(now))}
      scroll={false}
      action={
        <IconButton
          icon={CalendarPlus}
          label={t('availability:busy.add')}
          onPress={() => router.push('/pro/busy?add=1')}
        />
      }
    >
      <PagedList
        query={otherDays}
        header={
          <>
            <SetupChecklist />
            <Requests query={requests} />
            <Today jobs={today} />
            <OpenJobs />
            <OverdueLink />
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
        empty={today.length === 0 && itemsOf(requests.data).length === 0 && <NoJobs />}
      />
      {/* Outside the list, whose end a full diary would put many pages away. */}
      <Divider />
      <Row wrap gap={0} padX={4} style={{ justifyContent: 'space-around' }}>
        <Button small variant="quiet" label={t('editProfile')} onPress={() => router.push('/pro/profile')} />
        <Button
          small
          variant="quiet"
          label={t('availability')}
          onPress={() => router.push('/pro/availability')}
        />
      </Row>
    </Screen>
  );
}
