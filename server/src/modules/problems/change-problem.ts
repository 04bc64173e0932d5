import type { Problem, ProblemChange, problemsApi } from '@tradesman/contract/api/problems';
import { DAYS_TO_TALK_FIRST } from '@tradesman/contract/rules/problems';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../db/schema';
import { ApiError, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { changeJob } from '../jobs/change-job';
import { loadJob } from '../jobs/load-jobs';
import { selectJobs } from '../jobs/read-jobs';
import { changesOpenTo } from './problem-state';
import { readProblem, selectProblemsOf, type StoredProblem } from './read-problems';
import { showProblem } from './show-problem';
import { takeStep, type StepContext } from './take-step';

const TOO_SOON: Translated = {
  en: `Take ${DAYS_TO_TALK_FIRST} days to settle it together before you send it to an operator.`,
  fr: `Prenez ${DAYS_TO_TALK_FIRST} jours pour le régler ensemble avant de le transmettre à un opérateur.`,
};
const CLOSED: Translated = { en: 'This problem is closed.', fr: 'Ce problème est clos.' };

/** Asking for what is already so changes nothing. */
export async function changeProblem(call: Call<typeof problemsApi.change>): Promise<Problem> {
  const { db, caller, params, now } = call;
  const { status } = call.body;
  const { jobId } = await selectProblemsOf(db, caller)
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow(notFound);
  if (caller.role !== 'customer' && status !== 'referred') throw new ApiError('forbidden');

  return changeJob(call, { jobId, partyId: caller.id }, async (trx, job) => {
    const problem = await readProblem(trx, params.id);
    if (isAlready(status, problem)) return showProblem(problem, job, caller.role, now);
    if (!changesOpenTo(caller.role, problem, job, now).includes(status)) {
      const isOpen = problem.status === 'open' && !job.customer.deleted;
      throw new ApiError('wrong_status', { message: isOpen ? TOO_SOON : CLOSED });
    }
    const kind = status === 'open' ? 'reopened' : status;
    const changed = await takeStep(trx, call, { problem, job, kind, by: caller.role });
    return showProblem(changed, await loadJob(trx, jobId, now), caller.role, now);
  });
}

function isAlready(status: ProblemChange, problem: StoredProblem): boolean {
  return status === 'open' ? problem.unsettled : problem.status === status;
}

interface Decision {
  problemId: string;
  outcome: 'upheld' | 'dismissed';
  note: string | undefined;
}

/** For the transaction in which an operator settles the problem's report. */
export async function decideProblem(trx: Trx, context: StepContext, decision: Decision): Promise<void> {
  const problem = await readProblem(trx, decision.problemId);
  const job = await selectJobs(trx).where('id', '=', problem.jobId).executeTakeFirstOrThrow();
  // The purge may have passed already, and the note would then name a deleted person for good.
  const operatorNote =
    job.customer.deleted || job.tradesperson.deleted ? undefined : decision.note || undefined;
  await takeStep(trx, context, { problem, job, kind: decision.outcome, by: null, operatorNote });
}
