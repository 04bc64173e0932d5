import { hash } from 'node:crypto';
import type { ReportedItem, reportsApi } from '@tradesman/contract/api/reports';
import type { ContentKind } from '@tradesman/contract/text/content-kinds';
import type { Translated } from '@tradesman/contract/text/language';
import type { Selectable } from 'kysely';
import { changeDiary, type AlsoChange } from '../../db/change-diary';
import type { Db, Tables, Trx } from '../../db/schema';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';
import type { Item, Removal } from '../../user-content';
import { photoUrl } from '../photos/photo-url';
import { decideProblem } from '../problems/change-problem';
import { recordAction } from './action-log';
import { tellDecision } from './decision-notifications';
import { KINDS, READERS } from './kinds';
import { requireImpartial } from './moderate-review';
import { isForOperator } from './open-reports';

type OnReport = Call<typeof reportsApi.items>;
type Settling = Call<typeof reportsApi.settle>;
type OpenReport = Selectable<Tables['reports']> & { author: Removal['author'] };

const OF_REVIEWS: ContentKind[] = ['review', 'all_reviews', 'reply'];

const NOT_OPEN: Translated = {
  en: 'This report is no longer open.',
  fr: 'Ce signalement a déjà été traité.',
};
const CHANGED_SINCE: Translated = {
  en: 'Something that you chose has changed since you opened it. Look at it again.',
  fr: 'Un élément choisi a changé depuis que vous l’avez ouvert. Examinez-le de nouveau.',
};

const notOpen = (): ApiError => new ApiError('not_found', { message: NOT_OPEN });

/** It changes with the text, so an operator removes nothing that they have not read. */
const keyOf = ({ kind, id, text }: Item): string => hash('sha256', `${kind} ${id} ${text}`, 'base64url');

export async function listReportedItems(call: OnReport): Promise<{ items: ReportedItem[] }> {
  const items = await itemsOnShow(call.db, await readOpenReport(call.db, call), call);
  return {
    items: items.map((item) => ({
      ...item,
      key: keyOf(item),
      photoUrl: item.text === null ? photoUrl(item.id) : null,
    })),
  };
}

export async function settleReport(call: Settling): Promise<void> {
  const { db, body, now } = call;
  const report = await readOpenReport(db, call);
  const { id, author, reporterId, subjectId, otherPartyId, targetId, excerpt } = report;
  return changeDiary(call, author.id, async (trx, alsoChange) => {
    if (author.role === 'customer' && otherPartyId) await alsoChange([otherPartyId]);
    await trx.deleteFrom('reports').where('id', '=', id).returning('id').executeTakeFirstOrThrow(notOpen);

    const action = `report_${body.outcome}` as const;
    const isProblem = report.kind === 'problem';
    const detail =
      [body.outcome === 'upheld' && excerpt, isProblem && body.reason].filter(Boolean).join('\n') || null;
    await recordAction(trx, call, { action, reporterId, subjectId, otherPartyId, targetId, detail });
    if (body.outcome === 'upheld' && body.remove.length > 0)
      await removeChosen(trx, report, call, alsoChange);
    if (isProblem)
      await decideProblem(trx, call, { problemId: targetId, outcome: body.outcome, note: body.reason });
    else if (reporterId) await tellDecision(trx, reporterId, { action }, now);
  });
}

async function readOpenReport(db: Db, { caller, params }: OnReport): Promise<OpenReport> {
  const { role, language, ...report } = await db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'subjectId')
    .selectAll('reports')
    .select(['role', 'language'])
    .where('reports.id', '=', params.id)
    .where(isForOperator(caller.id))
    .executeTakeFirstOrThrow(notOpen);
  return { ...report, author: { id: report.subjectId, role, language } };
}

/** What the reporter would see now. */
async function itemsOnShow(db: Db, report: OpenReport, { caller, now }: OnReport): Promise<Item[]> {
  const { kind, targetId, reporterId } = report;
  const content = await READERS[kind](db, { targetId, viewerId: reporterId ?? caller.id }, now);
  return content?.items ?? [];
}

async function chosenItems(trx: Trx, report: OpenReport, call: Settling): Promise<Item[]> {
  const items = await itemsOnShow(trx, report, call);
  const keys = new Set(call.body.remove);
  const chosen = items.filter((item) => keys.has(keyOf(item)));
  if (chosen.length < keys.size) throw new ApiError('wrong_status', { message: CHANGED_SINCE });
  return chosen;
}

async function removeChosen(
  trx: Trx,
  report: OpenReport,
  call: Settling,
  alsoChange: AlsoChange,
): Promise<void> {
  const items = await chosenItems(trx, report, call);
  const { caller, now } = call;
  const { author, otherPartyId } = report;
  const reason = call.body.reason || undefined;
  const removed = [...new Set(items.map(({ kind }) => kind))];
  if (removed.some((kind) => OF_REVIEWS.includes(kind))) await requireImpartial(trx, caller, author.id);

  for (const item of items) {
    const { removal, loggedAs: action = 'content_removed' } = KINDS[item.kind];
    for (const step of removal) await step(trx, { ...item, author, reason, alsoChange }, now);
    const entry = { action, subjectId: author.id, otherPartyId, targetId: item.id, detail: item.text };
    await recordAction(trx, call, entry);
  }
  await tellDecision(trx, author.id, { action: 'content_removed', removed, reason }, now);
}
