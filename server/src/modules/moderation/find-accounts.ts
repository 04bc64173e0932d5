import { id } from '@tradesman/contract/api/fields';
import type { FoundAccount, moderationApi } from '@tradesman/contract/api/moderation';
import type { Page } from '@tradesman/contract/api/paging';
import { sql, type RawBuilder } from 'kysely';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { accountIn, showAccount } from './moderated-account';

export async function findAccounts({
  db,
  query,
  language,
}: Call<typeof moderationApi.findAccounts>): Promise<Page<FoundAccount>> {
  const lastId = readCursor(query.cursor, id);
  const rows = await db
    .selectFrom('users')
    .select(accountIn('users.id').as('account'))
    .select((eb) =>
      eb
        .selectFrom('reviews')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('customerId', '=', 'users.id')
        .where('hidden', '=', false)
        .as('reviews'),
    )
    .where('deletionRequestedAt', 'is', null)
    .where(matching(query.q))
    .$if(!!lastId, (users) =>
      users.where(
        sql<boolean>`(display_name, id) > (select display_name, id from users where id = ${lastId})`,
      ),
    )
    .orderBy('displayName')
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  return toPage(
    rows,
    query.limit,
    ({ account }) => account.id,
    ({ account, reviews }) => ({ ...showAccount(account, language), reviewsOnShow: reviews ?? 0 }),
  );
}

function matching(text: string | undefined): RawBuilder<boolean> {
  if (!text) return sql`suspension_reason is not null`;
  // PostgreSQL splits and quotes the words. A `:*` after each closing quote makes them prefixes.
  const prefixes = sql`regexp_replace(plainto_tsquery('names', ${text})::text, '''(?= |$)', ''':*', 'g')::tsquery`;
  return sql`(email = ${text.toLowerCase()} or to_tsvector('names', display_name) @@ (select ${prefixes}))`;
}
