import type { Booking } from '@tradesman/contract/api/bookings';
import type { Problem } from '@tradesman/contract/api/problems';
import { isUnsettledProblem } from '@tradesman/contract/rules/problems';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemsOfJob, useUnsettledProblems } from '../../data/problems';
import { dotted } from '../../text/formats';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { MoreButton } from '../../ui/more-button';
import { itemsOf } from '../../ui/paged-list';
import { Section } from '../../ui/section';
import { PROBLEM_LOOKS } from './problem-card';
import { useSayNextStep } from './use-say-next-step';

/** It shows as soon as the booking does, and gets its next step once that has been read. */
export function BookingProblem({
  booking: { jobId, problemStatus: status },
}: {
  booking: Booking;
}): ReactNode {
  const { t } = useTranslation('problems');
  const sayNextStep = useSayNextStep();
  const problem = useProblemsOfJob(jobId, isUnsettledProblem(status)).data?.items[0];
  if (!status || !isUnsettledProblem(status)) return null;
  const detail = problem?.status === status ? sayNextStep(problem) : t(`status.${status}`);
  return (
    <Card divided>
      <ProblemRow problem={{ jobId, status }} title={t('onBooking')} detail={detail} />
    </Card>
  );
}

export function UnsettledProblems(): ReactNode {
  const { t } = useTranslation('problems');
  const sayNextStep = useSayNextStep();
  const query = useUnsettledProblems();
  const problems = itemsOf(query.data);
  if (problems.length === 0) return null;
  return (
    <Section title={t('list')}>
      <Card divided>
        {problems.map((problem) => (
          <ProblemRow
            key={problem.id}
            problem={problem}
            title={dotted(problem.otherName, problem.jobTitle)}
            detail={sayNextStep(problem)}
          />
        ))}
      </Card>
      <MoreButton query={query} />
    </Section>
  );
}

interface ProblemRowProps {
  problem: Pick<Problem, 'jobId' | 'status'>;
  title: string;
  detail: string;
}

function ProblemRow({ problem: { jobId, status }, ...words }: ProblemRowProps): ReactNode {
  const { icon, tone } = PROBLEM_LOOKS[status];
  return (
    <ListRow
      {...words}
      leading={<Icon icon={icon} size="large" color={tone} />}
      onPress={() => router.navigate(`/problem/${jobId}`)}
    />
  );
}
