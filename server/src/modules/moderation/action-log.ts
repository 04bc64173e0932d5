import type { LogEntry, moderationApi } from '@tradesman/contract/api/moderation';
import type { Page } from '@tradesman/contract/api/paging';
import type { Insertable } from 'kysely';
import type { Tables, Trx } from '../../db/schema';
import { pageBySeq } from '../../http/page-by-seq';
import type { Call } from '../../http/route';
import { accountIn, showAccount } from './moderated-account';

type Action = Omit<Insertable<Tables['operatorActions']>, 'operatorId' | 'createdAt'>;

/** Goes in the action's own transaction, so that neither stands without the other. */
export async function recordAction(
  trx: Trx,
  { caller, now }: { caller?: { id: string }; now: Date },
  action: Action,
): Promise<void> {
  // The purge may have passed already, and the detail would then name a deleted person for good.
  const deleted = await trx
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [action.subjectId, action.otherPartyId ?? null])
    .where('deletionRequestedAt', 'is not', null)
    .executeTakeFirst();
  await trx
    .insertInto('operatorActions')
    .values({ ...action, detail: deleted ? null : action.detail, operatorId: caller?.id, createdAt: now })
    .execute();
}

export async function listActions(call: Call<typeof moderationApi.log>): Promise<Page<LogEntry>> {
  const { db, query, language } = call;
  const entries = db
    .selectFrom('operatorActions as entry')
    .selectAll()
    .select([accountIn('entry.operatorId').as('operator'), accountIn('entry.subjectId').as('subject')]);
  return pageBySeq(entries, 'desc', query, (row) => ({
    ...row,
    operator: row.operatorId ? showAccount(row.operator, language) : null,
    subject: showAccount(row.subject, language),
    createdAt: row.createdAt.toISOString(),
  }));
}
