import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import type { Db } from '../../../db/schema';
import { loadJob, type LoadedJob } from '../load-jobs';
import { linkWorks } from './link-life';
import { linkPath } from './make-link';

export interface OpenLink {
  path: string;
  job: LoadedJob;
  /** It was sent to an own client, who has no other way to see quotes and answer them. */
  isForClient: boolean;
}

/** Ignores capitals, and the punctuation that ended a sentence. */
export async function openLink(db: Db, written: string, now: Date): Promise<OpenLink | undefined> {
  const token = /^(\w+)\W*$/.exec(written.toLowerCase())?.[1] ?? '';
  const link = await db
    .selectFrom('jobLinks')
    .select(['jobId', 'ownerId'])
    .where('token', '=', token)
    .executeTakeFirst();
  if (!link) return undefined;
  const job = await loadJob(db, link.jobId, now);
  if (!linkWorks(job, link.ownerId, now)) return undefined;
  return { path: linkPath(token), job, isForClient: isOwnJob(job) };
}
