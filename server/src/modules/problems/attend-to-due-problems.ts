import { canMeet } from '@tradesman/contract/rules/disagreements';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import type { ProblemStepKind } from '@tradesman/contract/rules/problems';
import { sql, type RawBuilder } from 'kysely';
import { inBatches } from '../../background/in-batches';
import type { Context } from '../../context';
import { changeJob } from '../jobs/change-job';
import type { LoadedJob } from '../jobs/load-jobs';
import { blockedBetween } from '../people/blocks/blocks';
import { isWarned, referralAt } from './problem-state';
import { selectProblems, type StoredProblem } from './read-problems';
import { takeStep } from './take-step';

const BATCH_SIZE = 100;

const CANNOT_TALK = sql`(
  ${blockedBetween(sql.ref('problems.customerId'), sql.ref('problems.tradespersonId'))}
  or exists (
    select from users where users.id in (customer_id, tradesperson_id)
      and (suspension_reason is not null or deletion_requested_at is not null)))`;

// An open report is dropped 30 days after a party's deletion.
const HAS_LOST_ITS_REPORT = sql`not exists (select from reports where kind = 'problem' and target_id = problems.id)`;

const isDue = (now: Date): RawBuilder<boolean> =>
  sql`unsettled and case status when 'open' then due_at <= ${now} or ${CANNOT_TALK} else ${HAS_LOST_ITS_REPORT} end`;

/** Servers that pick the same problem queue for its locks, and find it done. */
export function attendToDueProblems(context: Context, now: Date): Promise<void> {
  return inBatches(BATCH_SIZE, async () => {
    const due = await selectProblems(context.db).where(isDue(now)).limit(BATCH_SIZE).execute();
    for (const problem of due) await attendTo({ ...context, now }, problem);
    return due.length;
  });
}

function attendTo(
  context: Context & { now: Date },
  { id, jobId, tradespersonId }: StoredProblem,
): Promise<void> {
  const { now } = context;
  return changeJob(context, { jobId, partyId: tradespersonId }, async (trx, job) => {
    const problem = await selectProblems(trx).where('id', '=', id).where(isDue(now)).executeTakeFirst();
    if (!problem) return;
    const kind = dueStepOf(problem, job, now);
    if (kind) await takeStep(trx, context, { problem, job, kind, by: null });
    else
      await trx
        .updateTable('problems')
        .set({ dueAt: shift(now, DAY) })
        .where('id', '=', id)
        .execute();
  });
}

/** There is none while a return visit is on offer or still to come. */
function dueStepOf(problem: StoredProblem, job: LoadedJob, now: Date): ProblemStepKind | undefined {
  if (problem.status === 'referred' || job.customer.deleted) return 'lapsed';
  if (!canMeet(job)) return 'referred';
  if (!referralAt(problem, job, now)) return undefined;
  return isWarned(problem, job) ? 'referred' : 'warned';
}
