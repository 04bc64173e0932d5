import { useQueryClient } from '@tanstack/react-query';
import type { Booking } from '@tradesman/contract/api/bookings';
import { overdueAt } from '@tradesman/contract/rules/booking-state';
import { dateOf } from '@tradesman/contract/text/local-time';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookings } from '../../../data/bookings';
import { useOwnToday } from '../../../data/diary';
import { useSteadyBookings } from '../../../data/open-bookings';
import { useNow } from '../../../data/session';
import { useWhileInSight } from '../../../data/use-while-in-sight';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { itemsOf, PagedList, withItems } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { OverdueLink } from '../../jobs/bookings/overdue-link';
import { OpenJobs } from '../../jobs/enquiries/open-jobs';
import { SetupChecklist } from '../../people/pro-setup/setup-checklist';
import { UnsettledProblems } from '../../problems/problem-rows';
import { UrgentCalls } from '../help-now/urgent-calls';
import { leadingJobs, nextJobOf, sectionOf } from './day-plan';
import { JobLine } from './job-line';
import { LeadCard } from './lead-card';
import { NoJobs } from './no-jobs';
import { Requests } from './requests';
import { Today } from './today';
import { useBusyToday } from './use-busy-today';
import { useJobs } from './use-jobs';

const idsOf = (bookings: Booking[]): string[] => bookings.map(({ id }) => id);

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation(['day', 'availability']);
  const formats = useFormats();
  const now = useNow();
  const date = useOwnToday();
  const queries = useQueryClient();
  const requests = useSteadyBookings(useBookings('requests'));
  const jobs = useSteadyBookings(useJobs());
  const busy = useBusyToday();
  const [leadIds = [], setLeadIds] = useWhileInSight<string[]>();

  const requestIds = idsOf(itemsOf(requests.data));
  const all = itemsOf(jobs.data)
    .filter((job) => now < overdueAt(job))
    .sort((a, b) => Date.parse(a.slotStart) - Date.parse(b.slotStart));
  const leads = leadingJobs(all, { leadIds, requestIds }, now);
  if (idsOf(leads).join() !== leadIds.join()) setLeadIds(idsOf(leads));

  const next = nextJobOf(all, now);
  const today = all.filter((job) => sectionOf(job, now) === 'today');
  // Confirming a request for today must not fold the others away.
  const hasMoreToday =
    busy.length > 0 || today.some((job) => !leads.includes(job) && !requestIds.includes(job.id));
  const otherDays = {
    ...withItems(
      jobs,
      all.filter((job) => !today.includes(job) && !leads.includes(job)),
    ),
    error: jobs.error ?? requests.error,
    async refetch() {
      await queries.invalidateQueries();
      requests.tidy();
      jobs.tidy();
      setLeadIds(undefined);
    },
  };

  return (
    <Screen
      title={t('title')}
      overline={formats.longDate(date)}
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
            <UrgentCalls />
            <SetupChecklist />
            {leads.map((job) => (
              <LeadCard key={job.id} job={job} isNext={job === next} />
            ))}
            {/* They wait for the jobs, the first of which would push them down. */}
            {(jobs.data || jobs.error) && <Requests query={requests} aboveTheDay={hasMoreToday} />}
            <Today jobs={today} leads={leads} next={next} busy={busy} />
            <UnsettledProblems />
            <OpenJobs withoutUrgentCalls />
            <OverdueLink />
          </>
        }
        renderItem={(job, index, listed) => (
          <>
            <Headings job={job} previous={listed[index - 1]} />
            <JobLine job={job} isNext={job === next} />
          </>
        )}
        empty={all.length + requestIds.length === 0 && <NoJobs />}
        footer={
          <Card divided>
            <ListRow icon={Wrench} title={t('editProfile')} onPress={() => router.push('/pro/profile')} />
            <ListRow
              icon={Clock}
              title={t('availability')}
              onPress={() => router.push('/pro/availability')}
            />
          </Card>
        }
      />
    </Screen>
  );
}

/** Above the first job of a section, and of each of its days. */
function Headings({ job, previous }: { job: Booking; previous: Booking | undefined }): ReactNode {
  const { t } = useTranslation('day');
  const formats = useFormats();
  const now = useNow();
  const { localStart, timezone } = job;
  const section = sectionOf(job, now);
  if (previous && dateOf(previous.localStart) === dateOf(localStart)) return null;
  return (
    <>
      {(!previous || sectionOf(previous, now) !== section) && <Section title={t(`sections.${section}`)} />}
      <Text variant="smallStrong" color="primary" level={3}>
        {dotted(formats.nearDate(localStart, now), formats.zoneNote(localStart, timezone))}
      </Text>
    </>
  );
}
