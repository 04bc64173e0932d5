import type { Job } from '@tradesman/contract/api/jobs';
import type { JobsProblems, Problem } from '@tradesman/contract/api/problems';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJob } from '../../data/jobs';
import { useProblemsOfJob } from '../../data/problems';
import { useUser } from '../../data/session';
import { dotted } from '../../text/formats';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { OpenQuotes } from '../jobs/quotes/open-quotes';
import { VisitRow } from '../jobs/visits/visit-row';
import { MessagesButton } from '../messages/messages-button';
import { PROBLEM_LOOKS, ProblemCard } from '../problems/problem-card';
import { ProblemSteps } from '../problems/problem-steps';
import { RaiseProblemSheet } from '../problems/raise-problem-sheet';
import { Referral } from '../problems/referral';
import { SettleButton } from '../problems/settle-button';
import { useSayNextStep } from '../problems/use-say-next-step';

/** A job's latest problem, and any earlier ones. */
export function ProblemScreen(): ReactNode {
  const { t } = useTranslation('problems');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useUser();
  const query = useProblemsOfJob(id);
  const { data: job, refetch: refetchJob } = useJob(id);
  const problem = query.data?.items[0];

  function mainAction(latest: Problem): ReactNode {
    const { changes, returnVisit } = latest;
    if (changes.includes('settled') || changes.includes('open')) return <SettleButton problem={latest} />;
    const canOffer =
      role === 'tradesperson' && job?.takesVisits && (returnVisit === 'possible' || returnVisit === 'done');
    return canOffer && <Button label={t('offerVisit')} onPress={() => router.push(`/pro/offer/${id}`)} />;
  }
  return (
    <Screen
      back
      title={t('title')}
      overline={problem && dotted(problem.otherName, problem.jobTitle)}
      action={job && problem?.shared && <MessagesButton about={job} />}
      footer={problem && mainAction(problem)}
      onRefresh={() => Promise.all([query.refetch(), refetchJob()])}
    >
      <Loaded query={query}>{(problems) => <Problems {...problems} job={job} />}</Loaded>
    </Screen>
  );
}

function Problems({ items, canRaise, job }: JobsProblems & { job: Job | undefined }): ReactNode {
  const { t } = useTranslation('problems');
  const sayNextStep = useSayNextStep();
  const [isRaising, setRaising] = useState(false);
  const [problem, ...earlier] = items;
  if (!problem) return <EmptyState icon={CircleCheck} title={t('none')} />;

  const lastCompleted = job?.bookings.findLast(({ status }) => status === 'completed');
  const visits =
    job?.bookings.filter((booking) => booking === lastCompleted || isActive(booking.status)) ?? [];
  return (
    <>
      <Banner announce tone={PROBLEM_LOOKS[problem.status].tone} message={sayNextStep(problem)} />
      <ProblemCard problem={problem} />
      {job && problem.status !== 'settled' && <OpenQuotes job={job} />}
      {visits.length > 0 && (
        <Card divided>
          {visits.map((visit) => (
            <VisitRow
              key={visit.id}
              visit={{ ...visit, place: visit.series?.place ?? null }}
              onPress={() => router.navigate(`/booking/${visit.id}`)}
            />
          ))}
        </Card>
      )}
      <ProblemSteps problem={problem} />
      <Referral problem={problem} />
      {canRaise && lastCompleted && (
        <Button variant="quiet" label={t('raise.another')} onPress={() => setRaising(true)} />
      )}
      {earlier.map((each) => (
        <Section key={each.id} title={t('earlier')}>
          <ProblemCard problem={each} />
          <ProblemSteps problem={each} />
        </Section>
      ))}
      {isRaising && lastCompleted && (
        <RaiseProblemSheet booking={lastCompleted} onClose={() => setRaising(false)} />
      )}
    </>
  );
}
