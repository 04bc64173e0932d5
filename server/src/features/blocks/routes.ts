import { blocksApi } from '@tradesman/contract/api/blocks';
import { deleteRows } from '../../db/erase-rows';
import { rowsInPages } from '../../db/in-pages';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { blockUser } from './block-user';
import { listBlocks } from './list-blocks';
import { unblockUser } from './unblock-user';

// Nothing here, the export included, tells anyone who has blocked them.
export const blocks: Feature = {
  routes: [
    route(blocksApi.list, listBlocks),
    route(blocksApi.get, async ({ db, caller, params }) => {
      const block = await db
        .selectFrom('blocks')
        .select('seq')
        .where((where) => where.and({ blockerId: caller.id, blockedId: params.userId }))
        .executeTakeFirst();
      return { blocked: !!block };
    }),
    route(blocksApi.block, blockUser),
    route(blocksApi.unblock, unblockUser),
  ],
  personalData: {
    blocks: {
      export: (db, userId) =>
        rowsInPages([
          db.selectFrom('blocks').select(['blockedId', 'createdAt']).where('blockerId', '=', userId),
        ]),
      erase: [deleteRows('blocks', ['blockerId', 'blockedId'])],
    },
  },
};
