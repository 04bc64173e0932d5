import type { Job, jobsApi } from '@tradesman/contract/api/jobs';
import { DIARY_STATUSES } from '@tradesman/contract/rules/job-days';
import type { Role } from '@tradesman/contract/rules/roles';
import { otherParty, TRANSITIONS, transitionsOf } from '@tradesman/contract/rules/transitions';
import type { Trx } from '../../db/schema';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';
import { applyTransition } from './bookings/apply-transition';
import { notifyParty, type PartyNotification } from './bookings/notify-party';
import { changeJob } from './change-job';
import { CLOSED, DECLINED, OFFER_CLOSED } from './enquiries/enquiry-notifications';
import { settleEnquiry } from './enquiries/write-enquiries';
import { awaitsDates, cancellationOf, endingsOpenTo, isUnsettled } from './job-state';
import type { LoadedJob } from './load-jobs';
import { closeQuotes, stopAwaitingDates } from './quotes/write-quotes';
import { readWholeJob } from './read-whole-job';
import { recordAnswer } from './record-answer';

interface Cancelling {
  by: Role;
  reason: string | null;
}

export function endJob(call: Call<typeof jobsApi.end>): Promise<Job> {
  const { caller, params, body, now } = call;
  const by = caller.role;
  return changeJob(call, { jobId: params.id, partyId: caller.id }, async (trx, job) => {
    if (by === 'customer' && body.status !== 'cancelled') throw new ApiError('forbidden');
    if (!endingsOpenTo(by, job, now).includes(body.status)) throw new ApiError('wrong_status');
    if (body.status === 'completed') {
      await finishEarly(trx, job, now);
    } else {
      const needsReason = job.bookings.some((booking) =>
        cancellationOf(booking, by, now)?.needsReason?.(booking, now),
      );
      if (needsReason && !body.reason) throw new ApiError('reason_required');
      // After a block, a reason would be a way to write to the other party.
      await cancelJob(trx, job, { by, reason: (!job.frozen && body.reason) || null }, now);
    }
    return readWholeJob(trx, job.jobId, caller, now);
  });
}

/** Cancels each visit that the party could cancel on its own, and closes the rest. */
export async function cancelJob(
  trx: Trx,
  job: LoadedJob,
  { by, reason }: Cancelling,
  now: Date,
): Promise<void> {
  for (const transition of transitionsOf(by)) {
    const bookings = job.bookings.filter((booking) => cancellationOf(booking, by, now) === transition);
    await applyTransition(trx, bookings, { transition, by: job[by].id, reason }, now);
  }
  const declines = by === 'tradesperson' && job.enquiry?.status === 'open';
  if (declines) await recordAnswer(trx, [job.jobId], 'declined', now);
  await closeJob(trx, job, { status: declines ? 'declined' : 'closed', reason, tell: otherParty(by) }, now);
}

/** Ends its enquiry and its quotes, and leaves its bookings alone. */
export async function closeJob(
  trx: Trx,
  job: LoadedJob,
  { tell, ...outcome }: { status: 'declined' | 'closed'; reason: string | null; tell: Role },
  now: Date,
): Promise<void> {
  await settleEnquiry(trx, job.jobId, { ...outcome, reasonBy: otherParty(tell) }, now);
  await closeQuotes(trx, job.jobId, now);
  if (isUnsettled(job))
    await notifyParty(trx, job, tell, outcome.status === 'declined' ? DECLINED : newsOfClosing(job), now);
}

/** A job with a visit may still have a bill or a problem to settle, so the end of an offer is not the end of the job. */
function newsOfClosing(job: LoadedJob): PartyNotification {
  const wasOnlyAnOffer = job.enquiry?.status !== 'open' && !awaitsDates(job);
  const hasVisit = job.bookings.some(({ status }) => DIARY_STATUSES.includes(status));
  return wasOnlyAnOffer && hasVisit ? OFFER_CLOSED : CLOSED;
}

async function finishEarly(trx: Trx, job: LoadedJob, now: Date): Promise<void> {
  // In this order, so that the news of the completion promises no more visits.
  for (const transition of [TRANSITIONS.notNeeded, TRANSITIONS.complete]) {
    const bookings = job.bookings.filter(({ status }) => status === transition.from[0]);
    await applyTransition(trx, bookings, { transition, by: job.tradesperson.id }, now);
  }
  await stopAwaitingDates(trx, job.jobId);
}
