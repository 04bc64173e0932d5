import type { Page } from '@tradesman/contract/api/paging';
import type { Report, reportsApi } from '@tradesman/contract/api/reports';
import { DAY, HOUR, shift } from '@tradesman/contract/rules/durations';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { pageBySeq } from '../../http/page-by-seq';
import type { Call } from '../../http/route';
import { photoUrl } from '../photos/photo-url';
import { accountIn, showAccount, type StoredAccount } from './moderated-account';

// Just inside the 30 days that a deletion promises.
const KEPT_AFTER_DELETION = 30 * DAY - HOUR;

const REMOVABLE = sql<boolean>`coalesce((
  select not hidden and (kind = 'review' or kind = 'reply' and reply is not null)
  from reviews where reviews.id = target_id), false)`;

const MOST_REVIEWED = sql<StoredAccount | null>`
  case when kind = 'review_pattern' then ${accountIn('reports.otherPartyId')} end`;

/** Nobody judges a report about themselves, a run of reviews of their own work, or a problem that they raised. */
export function isForOperator(id: string): RawBuilder<boolean> {
  return sql`(subject_id <> ${id} and (kind not in ('review_pattern', 'problem') or other_party_id <> ${id}))`;
}

export async function listReports(call: Call<typeof reportsApi.list>): Promise<Page<Report>> {
  const { db, caller, query, language } = call;
  const open = db
    .selectFrom('reports')
    .selectAll()
    .select([accountIn('reports.reporterId').as('reporter'), accountIn('reports.subjectId').as('subject')])
    .select([MOST_REVIEWED.as('mostReviewed'), REMOVABLE.as('removable')])
    .where(isForOperator(caller.id));
  return pageBySeq(open, 'asc', query, (row) => ({
    ...row,
    photoUrls: row.photoIds.map((id) => photoUrl(id)),
    reporter: row.reporterId ? showAccount(row.reporter, language) : null,
    subject: showAccount(row.subject, language),
    mostReviewed: row.mostReviewed && showAccount(row.mostReviewed, language),
    createdAt: row.createdAt.toISOString(),
  }));
}

/**
 * The purge leaves open reports, or deleting one's account would be a way out of them. They go here if nobody has
 * settled them in time. One made after the purge, about a review that stayed, holds nothing of the person.
 */
export async function forgetOverdueReports({ db }: Context, now: Date): Promise<void> {
  await db
    .deleteFrom('reports')
    .using('users')
    .where(sql<boolean>`users.id = any(array[reporter_id, subject_id, other_party_id])`)
    .where('deletionRequestedAt', '<=', shift(now, -KEPT_AFTER_DELETION))
    .where((where) => where('purgedAt', 'is', null).or('purgedAt', '>', where.ref('reports.createdAt')))
    .execute();
}
