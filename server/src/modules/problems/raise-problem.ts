import type { Problem, problemsApi } from '@tradesman/contract/api/problems';
import { canMeet } from '@tradesman/contract/rules/disagreements';
import {
  canRaiseProblemFrom,
  isUnsettledProblem,
  MAX_PROBLEMS_OF_A_JOB,
} from '@tradesman/contract/rules/problems';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../db/schema';
import { ApiError } from '../../http/api-error';
import { lockCaller } from '../../http/lock-caller';
import type { Call } from '../../http/route';
import { changeJob } from '../jobs/change-job';
import { jobIdOfBooking, loadJob, type LoadedJob } from '../jobs/load-jobs';
import { claimPhotos } from '../photos/claim-photos';
import { PROBLEM_COLUMNS, readProblem, type StoredProblem } from './read-problems';
import { showProblem } from './show-problem';
import { takeStep } from './take-step';

type Raising = Call<typeof problemsApi.raise>;

const MAX_OF_AN_ACCOUNT = 500;

const NOT_WITHIN_A_YEAR: Translated = {
  en: 'A problem can be raised for a year after a job is completed.',
  fr: 'Un problème peut être déclaré pendant un an après la fin d’une intervention.',
};
const ONE_AT_A_TIME: Translated = {
  en: 'This job already has a problem that is not settled.',
  fr: 'Cette intervention a déjà un problème en cours.',
};
const JOB_IS_FULL: Translated = {
  en: `You can raise ${MAX_PROBLEMS_OF_A_JOB} problems at most with one job.`,
  fr: `Vous pouvez déclarer ${MAX_PROBLEMS_OF_A_JOB} problèmes au plus pour une même intervention.`,
};
const ACCOUNT_IS_FULL: Translated = {
  en: `Your account has reached its limit of ${MAX_OF_AN_ACCOUNT} problems.`,
  fr: `Votre compte a atteint sa limite de ${MAX_OF_AN_ACCOUNT} problèmes.`,
};

export async function raiseProblem(call: Raising): Promise<Problem> {
  const { db, caller, body, newId, now } = call;
  const jobId = await jobIdOfBooking(db, body.bookingId);
  return changeJob(call, { jobId, partyId: caller.id }, async (trx, job) => {
    const isRepeat = job.problems.some(({ id }) => id === newId);
    const problem = await (isRepeat ? readProblem(trx, newId) : addProblem(trx, call, job));
    return showProblem(problem, await loadJob(trx, jobId, now), caller.role, now);
  });
}

export function refusalOfProblem({ bookings, problems }: LoadedJob, now: Date): Translated | undefined {
  if (!bookings.some((booking) => canRaiseProblemFrom(booking, now))) return NOT_WITHIN_A_YEAR;
  if (problems.some(({ status }) => isUnsettledProblem(status))) return ONE_AT_A_TIME;
  return problems.length >= MAX_PROBLEMS_OF_A_JOB ? JOB_IS_FULL : undefined;
}

async function addProblem(trx: Trx, call: Raising, job: LoadedJob): Promise<StoredProblem> {
  const { caller, body, now } = call;
  await lockCaller(trx, caller);
  const message = refusalOfProblem(job, now);
  if (message) throw new ApiError('wrong_status', { message });
  await requireRoom(trx, caller.id);

  const photos = {
    ownerId: caller.id,
    urls: body.photoUrls ?? [],
    use: 'message',
    field: 'photoUrls',
  } as const;
  const problem = await trx
    .insertInto('problems')
    .values({
      id: call.newId,
      jobId: job.jobId,
      customerId: caller.id,
      tradespersonId: job.tradesperson.id,
      description: body.description,
      photoIds: await claimPhotos(trx, photos, now),
      shared: canMeet(job),
      status: 'open',
      steps: '[]',
      updatedAt: now,
      createdAt: now,
    })
    .returning(PROBLEM_COLUMNS)
    .executeTakeFirstOrThrow();
  return takeStep(trx, call, { problem, job, kind: 'raised', by: 'customer' });
}

async function requireRoom(trx: Trx, customerId: string): Promise<void> {
  const { count } = await trx
    .selectFrom('problems')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('customerId', '=', customerId)
    .executeTakeFirstOrThrow();
  if (count >= MAX_OF_AN_ACCOUNT) throw new ApiError('too_large', { message: ACCOUNT_IS_FULL });
}
