import type { Page } from '@tradesman/contract/api/paging';
import type { qualificationsApi, QualificationToCheck } from '@tradesman/contract/api/qualifications';
import { pageBySeq } from '../../../http/page-by-seq';
import type { Call } from '../../../http/route';
import { toQualification } from './read-qualifications';

export async function listToCheck({
  db,
  caller,
  query,
  now,
}: Call<typeof qualificationsApi.listToCheck>): Promise<Page<QualificationToCheck>> {
  const waiting = db
    .selectFrom('qualifications')
    .innerJoin('users', 'users.id', 'tradespersonId')
    .selectAll('qualifications')
    .select('displayName')
    .where('checkedOn', 'is', null)
    .where('rejectionReason', 'is', null)
    .where('lapsesAt', '>', now)
    .where('deletionRequestedAt', 'is', null)
    .where('tradespersonId', '!=', caller.id);
  return pageBySeq(waiting, 'asc', query, (row) => ({
    ...toQualification(row, now),
    tradespersonName: row.displayName,
  }));
}
