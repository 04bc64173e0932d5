import type { Job } from '@tradesman/contract/api/jobs';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/card';
import { Loaded, type QueryState } from '../../../ui/loaded';
import { Screen } from '../../../ui/screen';
import { PersonMenu } from '../../people/reporting/person-menu';
import { JobDetails } from '../booking-detail/job-details';
import { OtherParty } from '../booking-detail/other-party';
import { CallAnswer } from './call-answer';
import { agreedVisitOf } from './call-state';

/** The tradesperson's side of an urgent call, which its alert opens. */
export function UrgentCallScreen({ job, query }: { job: Job; query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation('helpNow');
  const visit = agreedVisitOf([job]);
  if (visit) return <Redirect href={`/booking/${visit.id}`} />;
  return (
    <Screen
      back
      title={t('call.title')}
      onRefresh={query.refetch}
      action={<PersonMenu person={job.customer} jobId={job.id} />}
    >
      <Loaded query={query} />
      <JobDetails job={job} />
      <OtherParty job={job} />
      <Card>
        <CallAnswer job={job} />
      </Card>
    </Screen>
  );
}
