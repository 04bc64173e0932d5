import { DAY, shift } from '@tradesman/contract/rules/durations';
import {
  AN_ENQUIRY_WAITS,
  AN_URGENT_ENQUIRY_WAITS,
  type EnquiryStatus,
} from '@tradesman/contract/rules/enquiries';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Trx } from '../../../db/schema';
import type { LoadedJob, StoredEnquiry } from '../load-jobs';
import type { StoredJob } from '../read-jobs';

// The tradesperson is reminded of an unanswered enquiry, and the customer of a quote that is about to end.
const UNANSWERED_FOR = DAY;
const WARNING_BEFORE_LAPSE = 2 * DAY;

export async function openEnquiry(
  trx: Trx,
  { jobId, tradesperson }: StoredJob,
  enquiry: { id: string; customerId: string; urgent: boolean },
  now: Date,
): Promise<StoredEnquiry> {
  const lapsesAt = shift(now, enquiry.urgent ? AN_URGENT_ENQUIRY_WAITS : AN_ENQUIRY_WAITS);
  const dueAt = enquiry.urgent ? lapsesAt : shift(now, UNANSWERED_FOR);
  const opened = {
    ...enquiry,
    jobId,
    status: 'open',
    reason: null,
    reasonBy: null,
    lapsesAt,
    dueAt,
    updatedAt: now,
  } as const;
  await trx
    .insertInto('enquiries')
    .values({ ...opened, tradespersonId: tradesperson.id })
    .execute();
  return opened;
}

/** For a job whose enquiry is open. Any other is left as it is. */
export async function setLapse(
  trx: Trx,
  { jobId, enquiry }: LoadedJob,
  lapsesAt: Date,
  now: Date,
): Promise<void> {
  if (enquiry?.status !== 'open') return;
  const warning = shift(lapsesAt, -WARNING_BEFORE_LAPSE);
  await trx
    .updateTable('enquiries')
    .set({ lapsesAt, dueAt: warning > now ? warning : lapsesAt })
    .where('jobId', '=', jobId)
    .execute();
}

/** An enquiry that a quote has left open waits for the next one. */
export async function restartWait(trx: Trx, job: LoadedJob, now: Date): Promise<void> {
  const ends = [
    ...endsOfWait(job, now),
    ...job.quotes.filter(({ status }) => status === 'open').map(({ expiresAt }) => expiresAt),
  ];
  await setLapse(trx, job, new Date(Math.max(...ends.map(Number))), now);
}

/** It runs from now, or from after a visit to look. An urgent one keeps to its first hour. */
function endsOfWait({ enquiry, createdAt, bookings }: LoadedJob, now: Date): Date[] {
  if (enquiry?.urgent) return [shift(createdAt, AN_URGENT_ENQUIRY_WAITS)];
  const waitsFrom = [now, ...bookings.filter(({ active }) => active).map(({ slotEnd }) => slotEnd)];
  return waitsFrom.map((from) => shift(from, AN_ENQUIRY_WAITS));
}

export async function settleEnquiry(
  trx: Trx,
  jobId: string,
  outcome: { status: Exclude<EnquiryStatus, 'open'>; reason?: string | null; reasonBy?: Role },
  now: Date,
): Promise<void> {
  await trx
    .updateTable('enquiries')
    .set({ ...outcome, dueAt: null, updatedAt: now })
    .where('jobId', '=', jobId)
    .execute();
}
