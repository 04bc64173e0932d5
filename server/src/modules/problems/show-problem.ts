import type { Problem } from '@tradesman/contract/api/problems';
import type { Role } from '@tradesman/contract/rules/roles';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { zoneNamed } from '../../time/zone';
import type { LoadedJob } from '../jobs/load-jobs';
import { showJob } from '../jobs/show-job';
import { photoUrl } from '../photos/photo-url';
import { changesOpenTo, referableAt, referralAt, returnVisitOf } from './problem-state';
import type { StoredProblem } from './read-problems';

export function showProblem(problem: StoredProblem, job: LoadedJob, viewer: Role, now: Date): Problem {
  const { id, jobId, status, shared, operatorNote } = problem;
  const local = (instant: Date): string => zoneNamed(job.timezone).localTime(instant.getTime());
  const shown = showJob(job, [], viewer, now);
  const referral = referralAt(problem, job, now);
  return {
    id,
    jobId,
    jobTitle: shown.serviceName,
    otherName: shown[otherParty(viewer)].displayName,
    status,
    description: job.customer.deleted ? '' : problem.description,
    photoUrls: job.customer.deleted ? [] : problem.photoIds.map(photoUrl),
    steps: problem.steps.map((step) => ({ ...step, localAt: local(new Date(step.at)) })),
    shared,
    returnVisit: returnVisitOf(problem, job, now),
    changes: changesOpenTo(viewer, problem, job, now),
    localReferableAt: local(referableAt(problem)),
    localReferralAt: referral && local(referral),
    operatorNote,
  };
}
