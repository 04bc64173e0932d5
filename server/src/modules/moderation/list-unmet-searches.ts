import type { demandApi, UnmetTown } from '@tradesman/contract/api/demand';
import type { Page } from '@tradesman/contract/api/paging';
import { sql } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';

const cursorKey = z.tuple([z.int32(), z.string().regex(/^-?\d+$/)]);

export async function listUnmetSearches({
  db,
  query,
}: Call<typeof demandApi.listUnmetSearches>): Promise<Page<UnmetTown>> {
  const last = readCursor(query.cursor, cursorKey);
  const { rows } = await sql<UnmetTown>`
    select town_id::text as id, name, county, country_code, searches,
      (select json_agg(sought order by sought.searches desc, trade) from (
        select trade, sum(count) as searches from unmet_searches where town_id = places.id group by trade) sought
      ) as trades
    from (
      select town_id, sum(count) as searches from unmet_searches group by town_id
      having ${last ? sql`(sum(count), town_id::text) < (${sql.join(last)})` : sql`true`}
      order by searches desc, town_id::text desc limit ${query.limit + 1}
    ) towns join places on places.id = town_id
    order by searches desc, town_id::text desc`.execute(db);
  return toPage(
    rows,
    query.limit,
    (town) => [town.searches, town.id],
    (town) => town,
  );
}
