import { blocksApi } from '@tradesman/contract/api/blocks';
import { deleteRows } from '../../../db/erase-rows';
import { rowsInPages } from '../../../db/in-pages';
import type { Feature } from '../../../feature';
import { route } from '../../../http/route';
import { hasBlocked, liftBlock } from './blocks';
import { listBlocks } from './list-blocks';

// Nothing here, the export included, tells anyone who has blocked them.
export const blocks: Feature = {
  routes: [
    route(blocksApi.list, listBlocks),
    route(blocksApi.get, async ({ db, caller, params }) => ({
      blocked: await hasBlocked(db, caller.id, params.userId),
    })),
    route(blocksApi.unblock, ({ db, caller, params }) => liftBlock(db, caller.id, params.userId)),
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
