import type { BlockedPerson, blocksApi } from '@tradesman/contract/api/blocks';
import type { Page } from '@tradesman/contract/api/paging';
import { UNNAMED } from '@tradesman/contract/text/account-names';
import { pageBySeq } from '../../../http/page-by-seq';
import type { Call } from '../../../http/route';
import { isKnownTo } from '../clients/clients';

export async function listBlocks(call: Call<typeof blocksApi.list>): Promise<Page<BlockedPerson>> {
  const { db, caller, query, language } = call;
  const blocked = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['id', 'role', 'displayName', 'seq', 'blocks.createdAt', isKnownTo(caller.id).as('known')])
    .where('blockerId', '=', caller.id)
    .where('deletionRequestedAt', 'is', null);
  return pageBySeq(blocked, 'desc', query, ({ id, role, displayName, known, createdAt }) => ({
    id,
    displayName: known ? displayName : UNNAMED[role][language],
    blockedAt: createdAt.toISOString(),
  }));
}
