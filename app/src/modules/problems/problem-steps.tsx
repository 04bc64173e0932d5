import type { Problem } from '@tradesman/contract/api/problems';
import type { ProblemStepKind } from '@tradesman/contract/rules/problems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, useUser } from '../../data/session';
import { useFormats } from '../../text/formats';
import { StepList, type Step } from '../jobs/bookings/step-list';

export const PROBLEM_STEP_KINDS: Record<ProblemStepKind, Step['kind']> = {
  raised: 'flagged',
  warned: 'flagged',
  reopened: 'undone',
  referred: 'contested',
  settled: 'done',
  upheld: 'done',
  dismissed: 'done',
  lapsed: 'ended',
};

export function ProblemSteps({ problem }: { problem: Problem }): ReactNode {
  const { t } = useTranslation(['problems', 'actions']);
  const formats = useFormats();
  const { role } = useUser();
  const now = useNow();
  const steps = problem.steps.map(({ kind, by, localAt }): Step => ({
    kind: PROBLEM_STEP_KINDS[kind],
    label: t(`step.${kind}`),
    time: formats.dateAndTime(localAt, now),
    ...(by && { who: by === role ? t('actions:byYou') : t('actions:by', { name: problem.otherName }) }),
  }));
  return <StepList label={t('timeline')} steps={steps} />;
}
