import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { canMeet } from '@tradesman/contract/rules/disagreements';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { expressionBuilder, sql, type Expression, type RawBuilder } from 'kysely';
import type { Db, Tables } from '../../db/schema';
import type { Caller } from '../../http/access';
import { notFound } from '../../http/api-error';
import { PARTY_COLUMN, selectJobs, type StoredJob } from '../jobs/read-jobs';
import { UNREAD_MESSAGES, unreadBy } from '../jobs/unread-messages';

const OPEN_AFTERWARDS = 30 * DAY;

/** A job has one conversation, which each of its bookings leads to as well. */
export type Via = { jobId: string; bookingId?: never } | { bookingId: string };

export interface Conversation {
  job: StoredJob;
  /** Whether the parties may still write to each other. */
  isOpen: boolean;
  unreadMessages: number;
}

// An open enquiry or quote ends in the future, so it needs no case of its own.
const hasGoneOnAfter = (since: Date): RawBuilder<boolean> => sql`(
  exists (select from bookings where job_id = jobs.id and active)
  or exists (select from job_events where job_id = jobs.id and at > ${since})
  or exists (select from invoices where job_id = jobs.id and (due > 0 or updated_at > ${since}))
  or exists (select from problems where job_id = jobs.id and shared and (unsettled or updated_at > ${since}))
  or exists (
    select from enquiries where job_id = jobs.id
      and case when status in ('open', 'lapsed') then lapses_at else updated_at end > ${since})
  or exists (
    select from quotes where job_id = jobs.id
      and (awaits_dates or case when status in ('open', 'expired') then expires_at else updated_at end > ${since})))`;

export function jobIdOf(via: Via): Expression<string> {
  const eb = expressionBuilder<Tables>();
  if ('jobId' in via) return eb.val(via.jobId);
  return eb.selectFrom('bookings').select('jobId').where('id', '=', via.bookingId).$asScalar();
}

export async function readConversation(db: Db, via: Via, caller: Caller, now: Date): Promise<Conversation> {
  const { isRecent, unread, ...job } = await selectJobs(db)
    .select([hasGoneOnAfter(shift(now, -OPEN_AFTERWARDS)).as('isRecent'), UNREAD_MESSAGES.as('unread')])
    .where('jobs.id', '=', jobIdOf(via))
    .where(PARTY_COLUMN[caller.role], '=', caller.id)
    .executeTakeFirstOrThrow(notFound);
  return {
    job,
    isOpen: isRecent && !isOwnJob(job) && canMeet(job),
    unreadMessages: unreadBy(caller.id, unread),
  };
}
