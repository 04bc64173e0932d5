import type { bookingsApi, UsedTradesperson } from '@tradesman/contract/api/bookings';
import type { Page } from '@tradesman/contract/api/paging';
import { pageBySeq } from '../../../http/page-by-seq';
import type { Call } from '../../../http/route';
import { isBookableBy } from '../../people/tradespeople/is-visible';
import { photoUrl } from '../../photos/photo-url';

export function listUsedTradespeople({
  db,
  caller,
  query,
}: Call<typeof bookingsApi.usedTradespeople>): Promise<Page<UsedTradesperson>> {
  const used = db
    .selectFrom('jobs')
    .innerJoin('bookings', 'jobId', 'jobs.id')
    .select(({ fn }) => [
      'jobs.tradespersonId',
      fn.count<number>('jobs.id').distinct().as('completedJobs'),
      fn.max('jobs.seq').as('seq'),
    ])
    .where('jobs.customerId', '=', caller.id)
    .where('status', '=', 'completed')
    .where((is) => is('trades', '@>', is.val(query.trade ? [query.trade] : [])))
    .groupBy('jobs.tradespersonId');
  const bookable = db
    .selectFrom(used.as('used'))
    .innerJoin('users', 'users.id', 'used.tradespersonId')
    .innerJoin('profiles', 'userId', 'users.id')
    .select(['id', 'displayName', 'photoId', 'trades', 'completedJobs', 'seq'])
    .where((eb) => isBookableBy(eb.ref('used.tradespersonId'), caller.id));
  return pageBySeq(bookable, 'desc', query, (row) => ({
    ...row,
    photoUrl: row.photoId && photoUrl(row.photoId),
  }));
}
