import type { ProblemStep } from '@tradesman/contract/api/problems';
import { canMeet } from '@tradesman/contract/rules/disagreements';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { DAYS_OF_WARNING, DAYS_TO_SETTLE } from '@tradesman/contract/rules/problems';
import type { Trx } from '../../db/schema';
import type { Hooks } from '../../feature';
import type { StoredJob } from '../jobs/read-jobs';
import { announceStep } from './announce-step';
import { PROBLEM_COLUMNS, type StoredProblem } from './read-problems';

export type StepContext = Pick<Hooks, 'afterProblemStep'> & { now: Date };

export interface Step extends Omit<ProblemStep, 'at'> {
  problem: StoredProblem;
  job: StoredJob;
  operatorNote?: string;
}

/** The one way to move a problem on, with its notifications. It needs the lock of the tradesperson's diary. */
export async function takeStep(trx: Trx, context: StepContext, step: Step): Promise<StoredProblem> {
  const { afterProblemStep, now } = context;
  const { job, kind, by, operatorNote } = step;
  const isOpen = kind === 'raised' || kind === 'reopened' || kind === 'warned';
  const daysToWait = kind === 'warned' ? DAYS_OF_WARNING : DAYS_TO_SETTLE - DAYS_OF_WARNING;
  const problem = await trx
    .updateTable('problems')
    .set({
      status: isOpen ? 'open' : kind,
      steps: JSON.stringify([...step.problem.steps, { kind, by, at: now }]),
      dueAt: isOpen ? shift(now, daysToWait * DAY) : null,
      operatorNote,
      updatedAt: now,
    })
    .where('id', '=', step.problem.id)
    .returning(PROBLEM_COLUMNS)
    .executeTakeFirstOrThrow();
  for (const hook of afterProblemStep) await hook(trx, problem, now);
  await announceStep(trx, { ...step, problem }, now);

  // One that was settled by a slip goes back to where it was.
  const isForOperators = !canMeet(job) || problem.steps.some((taken) => taken.kind === 'referred');
  return isOpen && isForOperators ? takeStep(trx, context, { problem, job, kind: 'referred', by }) : problem;
}
