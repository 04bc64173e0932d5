import { id } from '@tradesman/contract/api/fields';
import type { AccountList, FoundAccount, moderationApi } from '@tradesman/contract/api/moderation';
import type { Page } from '@tradesman/contract/api/paging';
import { sql, type RawBuilder } from 'kysely';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { accountIn, showAccount } from './moderated-account';
import { showSetup, STORED_SETUP } from './setup-progress';

const BY_NAME = { column: sql.ref('display_name'), order: 'asc', follows: '>' } as const;
const NEWEST_FIRST = { column: sql.ref('created_at'), order: 'desc', follows: '<' } as const;

const IS_LISTED: Record<AccountList, RawBuilder<boolean>> = {
  everyone: sql`true`,
  tradespeople: sql`role = 'tradesperson'`,
  suspended: sql`suspension_reason is not null`,
};

export async function findAccounts({
  db,
  query,
  language,
  now,
}: Call<typeof moderationApi.findAccounts>): Promise<Page<FoundAccount>> {
  const lastId = readCursor(query.cursor, id);
  const { column, order, follows } = query.q || query.list === 'suspended' ? BY_NAME : NEWEST_FIRST;
  const rows = await db
    .selectFrom('users')
    .select([accountIn('users.id').as('account'), 'createdAt', STORED_SETUP.as('setup')])
    .select((eb) =>
      eb
        .selectFrom('reviews')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('customerId', '=', 'users.id')
        .where('hidden', '=', false)
        .as('reviews'),
    )
    .where('deletionRequestedAt', 'is', null)
    .where(query.q ? matching(query.q) : IS_LISTED[query.list])
    .$if(!!lastId, (users) =>
      users.where(sql`(${column}, id)`, follows, sql`(select ${column}, id from users where id = ${lastId})`),
    )
    .orderBy(column, order)
    .orderBy('id', order)
    .limit(query.limit + 1)
    .execute();
  return toPage(
    rows,
    query.limit,
    ({ account }) => account.id,
    ({ account, createdAt, setup, reviews }) => ({
      ...showAccount(account, language),
      joinedAt: createdAt.toISOString(),
      setup: setup && showSetup(setup, now),
      reviewsOnShow: reviews ?? 0,
    }),
  );
}

function matching(text: string): RawBuilder<boolean> {
  // PostgreSQL splits and quotes the words. A `:*` after each closing quote makes them prefixes.
  const prefixes = sql`regexp_replace(plainto_tsquery('names', ${text})::text, '''(?= |$)', ''':*', 'g')::tsquery`;
  return sql`(email = ${text.toLowerCase()} or to_tsvector('names', display_name) @@ (select ${prefixes}))`;
}
