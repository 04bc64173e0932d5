import type { HiddenReview, moderationApi } from '@tradesman/contract/api/moderation';
import type { Page } from '@tradesman/contract/api/paging';
import { pageBySeq } from '../../http/page-by-seq';
import type { Call } from '../../http/route';
import { accountIn, showAccount } from './moderated-account';

export async function listHiddenReviews({
  db,
  query,
  language,
}: Call<typeof moderationApi.listHiddenReviews>): Promise<Page<HiddenReview>> {
  const hidden = db
    .selectFrom('reviews')
    .select(['id', 'seq', 'stars', 'comment'])
    .select(accountIn('reviews.customerId').as('author'))
    .select(accountIn('reviews.tradespersonId').as('tradesperson'))
    .where('hidden', 'is', true);
  return pageBySeq(hidden, 'desc', query, (row) => ({
    ...row,
    author: showAccount(row.author, language),
    tradesperson: showAccount(row.tradesperson, language),
  }));
}
