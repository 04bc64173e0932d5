import type { Job } from '@tradesman/contract/api/jobs';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { dateOf } from '@tradesman/contract/text/local-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientJobs } from '../../../data/clients';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Loaded } from '../../../ui/loaded';
import { MoreButton } from '../../../ui/more-button';
import { itemsOf } from '../../../ui/paged-list';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { StatusBadge } from '../../jobs/bookings/status-badge';
import { headlineOf, stageOf } from '../../jobs/quotes/job-stage';

export function ClientJobs({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation('clients');
  const query = useClientJobs(clientId);
  const jobs = itemsOf(query.data);
  return (
    <Section title={t('jobs')} hint={query.data && jobs.length === 0 ? t('noJobs') : undefined}>
      <Loaded query={query}>{() => jobs.map((job) => <JobSummary key={job.id} job={job} />)}</Loaded>
      <MoreButton query={query} />
    </Section>
  );
}

function JobSummary({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('enquiries');
  const formats = useFormats();
  const { bookings, agreedPrice, currency } = job;
  const visit =
    bookings.find(({ status }) => isActive(status)) ??
    bookings.findLast(({ status }) => status === 'completed') ??
    bookings.at(-1);
  return (
    <Card gap={1} onPress={() => router.push(visit ? `/booking/${visit.id}` : `/job/${job.id}`)}>
      <Row wrap justify="between">
        <Text variant="strong" numberOfLines={2}>
          {headlineOf(job)}
        </Text>
        {visit && <StatusBadge booking={visit} />}
      </Row>
      <Text variant="small" color="muted">
        {dotted(
          formats.dateWithYear(dateOf(visit?.localStart ?? job.localCreatedAt)),
          !visit && t(`stage.${stageOf(job)}`),
          agreedPrice !== null && formats.money(agreedPrice, currency),
          job.addressLine ?? job.area,
        )}
      </Text>
    </Card>
  );
}
