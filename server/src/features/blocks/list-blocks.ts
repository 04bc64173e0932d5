import type { BlockedPerson, blocksApi } from '@tradesman/contract/api/blocks';
import type { Page } from '@tradesman/contract/api/paging';
import { UNNAMED } from '@tradesman/contract/text/account-names';
import * as z from 'zod';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { isKnownTo } from '../account/is-known-to';

export async function listBlocks(call: Call<typeof blocksApi.list>): Promise<Page<BlockedPerson>> {
  const { db, caller, query, language } = call;
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['id', 'role', 'displayName', 'seq', 'blocks.createdAt', isKnownTo(caller.id).as('known')])
    .where('blockerId', '=', caller.id)
    .where('deletionRequestedAt', 'is', null)
    .where('seq', '<', readCursor(query.cursor, z.int()) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('seq', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(
    rows,
    query.limit,
    (row) => row.seq,
    ({ id, role, displayName, known, createdAt }) => ({
      id,
      displayName: (known && displayName) || UNNAMED[role][language],
      blockedAt: createdAt.toISOString(),
    }),
  );
}
