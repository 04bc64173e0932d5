import type { Page } from '@tradesman/contract/api/paging';
import type { qualificationsApi, QualificationToCheck } from '@tradesman/contract/api/qualifications';
import * as z from 'zod';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { toQualification } from './read-qualifications';

export async function listToCheck({
  db,
  caller,
  query,
  now,
}: Call<typeof qualificationsApi.listToCheck>): Promise<Page<QualificationToCheck>> {
  const rows = await db
    .selectFrom('qualifications')
    .innerJoin('users', 'users.id', 'tradespersonId')
    .selectAll('qualifications')
    .select('displayName')
    .where('checkedOn', 'is', null)
    .where('rejectionReason', 'is', null)
    .where('lapsesAt', '>', now)
    .where('deletionRequestedAt', 'is', null)
    .where('tradespersonId', '!=', caller.id)
    .where('seq', '>', readCursor(query.cursor, z.int()) ?? 0)
    .orderBy('seq')
    .limit(query.limit + 1)
    .execute();
  return toPage(
    rows,
    query.limit,
    (row) => row.seq,
    (row) => ({ ...toQualification(row, now), tradespersonName: row.displayName }),
  );
}
