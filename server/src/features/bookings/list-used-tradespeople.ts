import type { bookingsApi, UsedTradesperson } from '@tradesman/contract/api/bookings';
import type { Page } from '@tradesman/contract/api/paging';
import { sql } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { blockedBetween } from '../blocks/blocked-between';
import { photoUrl } from '../photos/photo-url';
import { isVisible } from '../tradespeople/is-visible';

type Row = Omit<UsedTradesperson, 'photoUrl'> & { photoId: string | null; lastSeq: number };

export async function listUsedTradespeople({
  db,
  caller,
  query,
}: Call<typeof bookingsApi.usedTradespeople>): Promise<Page<UsedTradesperson>> {
  const before = readCursor(query.cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const { rows } = await sql<Row>`
    select users.id, users.display_name, users.photo_id, profiles.trades, used.completed_jobs, used.last_seq
    from (
      select tradesperson_id, count(*) as completed_jobs, max(seq) as last_seq
      from bookings
      where customer_id = ${caller.id} and not active and status = 'completed'
        ${query.trade ? sql`and ${query.trade} = any(trades)` : sql``}
      group by tradesperson_id
    ) used
    join users on users.id = used.tradesperson_id
    join profiles on profiles.user_id = users.id
    where used.last_seq < ${before}
      and ${isVisible(sql.ref('users.id'))} and not ${blockedBetween(caller.id, sql.ref('users.id'))}
    order by used.last_seq desc
    limit ${query.limit + 1}`.execute(db);
  return toPage(
    rows,
    query.limit,
    (row) => row.lastSeq,
    ({ photoId, ...row }) => ({
      ...row,
      photoUrl: photoId && photoUrl(photoId),
    }),
  );
}
