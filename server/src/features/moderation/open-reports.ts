import type { Page } from '@tradesman/contract/api/paging';
import type { Report, reportsApi } from '@tradesman/contract/api/reports';
import type { Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import { ApiError } from '../../http/api-error';
import { pageBySeq } from '../../http/page-by-seq';
import type { Call } from '../../http/route';
import { recordAction } from './action-log';
import { tellDecision } from './decision-news';
import { accountIn, showAccount } from './moderated-account';

const NOT_OPEN: Translated = {
  en: 'This report is no longer open.',
  fr: 'Ce signalement a déjà été traité.',
};

const REMOVABLE = sql<boolean>`coalesce((
  select not hidden and (kind = 'review' or kind = 'reply' and reply is not null)
  from reviews where reviews.id = target_id), false)`;

export async function listReports(call: Call<typeof reportsApi.list>): Promise<Page<Report>> {
  const { db, caller, query, language } = call;
  const open = db
    .selectFrom('reports')
    .selectAll()
    .select([accountIn('reports.reporterId').as('reporter'), accountIn('reports.subjectId').as('subject')])
    .select(REMOVABLE.as('removable'))
    .where('subjectId', '!=', caller.id);
  return pageBySeq(open, 'asc', query, (row) => ({
    ...row,
    reporter: showAccount(row.reporter, language),
    subject: showAccount(row.subject, language),
    createdAt: row.createdAt.toISOString(),
  }));
}

export function settleReport(call: Call<typeof reportsApi.settle>): Promise<void> {
  const { db, caller, params, body, now } = call;
  return db.transaction().execute(async (trx) => {
    const { reporterId, subjectId, otherPartyId, targetId, excerpt } = await trx
      .deleteFrom('reports')
      .where('id', '=', params.id)
      .where('subjectId', '!=', caller.id)
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('not_found', { message: NOT_OPEN }));
    const action = `report_${body.outcome}` as const;
    const detail = body.outcome === 'upheld' ? excerpt : null;
    await recordAction(trx, call, { action, subjectId, otherPartyId, targetId, detail });
    await tellDecision(trx, reporterId, { action }, now);
  });
}
