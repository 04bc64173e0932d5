import type { HiddenReview, moderationApi } from '@tradesman/contract/api/moderation';
import type { Page } from '@tradesman/contract/api/paging';
import * as z from 'zod';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { accountIn, showAccount } from './moderated-account';

export async function listHiddenReviews({
  db,
  query,
  language,
}: Call<typeof moderationApi.listHiddenReviews>): Promise<Page<HiddenReview>> {
  const rows = await db
    .selectFrom('reviews')
    .select(['id', 'seq', 'stars', 'comment'])
    .select(accountIn('reviews.customerId').as('author'))
    .select(accountIn('reviews.tradespersonId').as('tradesperson'))
    .where('hidden', 'is', true)
    .where('seq', '<', readCursor(query.cursor, z.int()) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('seq', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(
    rows,
    query.limit,
    (row) => row.seq,
    (row) => ({
      ...row,
      author: showAccount(row.author, language),
      tradesperson: showAccount(row.tradesperson, language),
    }),
  );
}
