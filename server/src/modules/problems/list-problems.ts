import type { Page } from '@tradesman/contract/api/paging';
import type { JobsProblems, Problem, problemsApi } from '@tradesman/contract/api/problems';
import { pageBySeq } from '../../http/page-by-seq';
import type { Call } from '../../http/route';
import { loadJobOf, loadJobs } from '../jobs/load-jobs';
import { refusalOfProblem } from './raise-problem';
import { selectProblemsOf } from './read-problems';
import { showProblem } from './show-problem';

export async function listUnsettledProblems(call: Call<typeof problemsApi.list>): Promise<Page<Problem>> {
  const { db, caller, query, now } = call;
  const unsettled = selectProblemsOf(db, caller).where('unsettled', '=', true);
  const { items, nextCursor } = await pageBySeq(unsettled, 'desc', query, (row) => row);
  const jobIds = items.map(({ jobId }) => jobId);
  const jobs = await loadJobs(db, jobIds, now);
  return {
    items: items.flatMap((problem) => {
      const job = jobs.find(({ jobId }) => jobId === problem.jobId);
      return job ? showProblem(problem, job, caller.role, now) : [];
    }),
    nextCursor,
  };
}

export async function listProblemsOfJob(call: Call<typeof problemsApi.ofJob>): Promise<JobsProblems> {
  const { db, caller, params, now } = call;
  const job = await loadJobOf(db, params.id, caller, now);
  const problems = await selectProblemsOf(db, caller)
    .where('jobId', '=', job.jobId)
    .orderBy('seq', 'desc')
    .execute();
  return {
    items: problems.map((problem) => showProblem(problem, job, caller.role, now)),
    canRaise: caller.role === 'customer' && !job.customer.suspended && !refusalOfProblem(job, now),
  };
}
