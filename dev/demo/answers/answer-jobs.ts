import { jobsApi } from '@tradesman/contract/api/jobs';
import { messagesApi } from '@tradesman/contract/api/messages';
import type { Language } from '@tradesman/contract/text/language';
import type { Db } from '@tradesman/server/db/schema';
import { ApiError } from '@tradesman/server/http/api-error';
import { sql } from 'kysely';
import { actor, keepRefusal } from '../actor';
import { madeUpPeople } from '../people';
import { ANSWERS } from './answers';
import { WORDING } from './wording';

export interface LiveJob {
  id: string;
  tradespersonId: string;
  language: Language;
}

const IS_LIVE = sql<boolean>`(
  exists (select from bookings where job_id = jobs.id and active)
  or exists (select from enquiries where job_id = jobs.id and status = 'open')
  or exists (select from messages where job_id = jobs.id and recipient_id = jobs.tradesperson_id and not read)
  or exists (select from invoices where job_id = jobs.id and said_paid_at is not null)
  or exists (select from problems where job_id = jobs.id and unsettled))`;

/** The jobs in which someone who can sign in may be waiting for a made-up tradesperson. */
export function findLiveJobs(db: Db): Promise<LiveJob[]> {
  return db
    .selectFrom('jobs')
    .innerJoin('users as customer', 'customer.id', 'customerId')
    .select(['jobs.id', 'tradespersonId', 'language'])
    .where('customer.email', 'is not', null)
    .where('tradespersonId', 'in', madeUpPeople(db))
    .where(IS_LIVE)
    .execute();
}

/** Takes one step in each job that calls for one. */
export async function answerJobs(db: Db, jobs: LiveJob[], now: Date): Promise<void> {
  for (const job of jobs) await answerJob(db, job, now).catch(keepRefusal);
}

async function answerJob(db: Db, { id, tradespersonId, language }: LiveJob, now: Date): Promise<void> {
  const me = actor(db, tradespersonId, { now: () => now });
  const job = await me.send(jobsApi.get, { params: { id } });
  const { items: messages } = await me.send(messagesApi.list, { params: job, query: {} });
  for (const answer of ANSWERS) {
    const outcome = await answer({ me, job, messages, language, words: WORDING[language], now }).catch(
      keepRefusal,
    );
    if (outcome && !(outcome instanceof ApiError)) return;
  }
}
