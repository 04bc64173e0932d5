import type { clientsApi } from '@tradesman/contract/api/clients';
import type { Answer } from '@tradesman/contract/api/endpoint';
import { paragraph } from '@tradesman/contract/api/fields';
import { withoutInvisibles } from '@tradesman/contract/text/one-line';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../../../http/paging';
import type { Call } from '../../../http/route';
import { tellingDigits, type SharedPhones } from './client-phone';
import { isListedBy, readClients } from './read-clients';

type Api = typeof clientsApi;

const SORT_KEY = z.tuple([paragraph(0, 100), z.int()]);
const LOOKS_LIKE_A_NUMBER = /^(?=.*\d)[\d\s+()./\p{Pd}]+$/u;
const MOST_OF_A_NUMBER = 6;
const MAX_ALIKE = 3;

const NAME_WORDS = sql<string>`coalesce(name_words, (select plain_name from users where id = clients.user_id))`;

export async function listClients(call: Call<Api['list']> & SharedPhones): Promise<Answer<Api['list']>> {
  const { db, caller, query } = call;
  const q = withoutInvisibles(query.q ?? '');
  const hasNumber = LOOKS_LIKE_A_NUMBER.test(q) ? await withNumber(call, tellingDigits(q)) : [];
  const matches = q
    ? [
        hasWords(NAME_WORDS, q, '%'),
        hasWords(sql`${NAME_WORDS} || ' ' || other_words`, q, '% '),
        ...hasNumber,
      ]
    : [sql`true`];
  // "Pa" lists Mrs Patel before everyone who lives in Paris.
  const rank = q ? sql`(not ${hasWords(NAME_WORDS, q, '% ')})::int` : sql`0`;
  const found = db
    .selectFrom('clients')
    .select(['id', 'seq', sql<string>`${rank} || left(${NAME_WORDS}, 60)`.as('place')])
    .select(sql<number>`count(*) over ()`.as('total'))
    .where(isListedBy(caller.id))
    .where(sql<boolean>`(${sql.join(matches, sql` or `)})`);

  const [place, seq] = readCursor(query.cursor, SORT_KEY) ?? ['', 0];
  const rows = await db
    .selectFrom(found.as('found'))
    .select(['id', 'seq', 'place', 'total'])
    .where(sql<boolean>`(place, seq) > (${place}, ${seq})`)
    .orderBy('place')
    .orderBy('seq')
    .limit(query.limit + 1)
    .execute();
  const page = toPage(
    rows,
    query.limit,
    (row) => [row.place, row.seq],
    ({ id }) => id,
  );
  return { ...page, items: await readClients(db, page.items), total: rows[0]?.total ?? 0 };
}

/** Wider than what an import takes for one person, since here the tradesperson decides. */
export async function listAlike(call: Call<Api['alike']> & SharedPhones): Promise<Answer<Api['alike']>> {
  const { db, caller, query } = call;
  const digits = tellingDigits(query.phone ?? '');
  const sameDetail = sql.join(
    [
      sql`email = ${query.email ?? null}`,
      ...(digits.length < MOST_OF_A_NUMBER ? [] : await withNumber(call, digits)),
    ],
    sql` or `,
  );
  const theirs = sql`string_to_array(nullif(${NAME_WORDS}, ''), ' ')`;
  const typed = sql`(select string_to_array(nullif(plain_words(${query.name}), ''), ' '))`;
  const alike = await db
    .selectFrom('clients')
    .select('id')
    .where(isListedBy(caller.id))
    .where(sql<boolean>`(${sameDetail} or ${theirs} @> ${typed} or ${theirs} <@ ${typed})`)
    .orderBy(sql`(${sameDetail}) is true`, 'desc')
    .orderBy(sql`${theirs} = ${typed}`, 'desc')
    .orderBy('seq', 'desc')
    .limit(MAX_ALIKE)
    .execute();
  const ids = alike.map(({ id }) => id);
  return { clients: await readClients(db, ids) };
}

/** Whether each typed word is anywhere in the text (`%`), or begins one of its words (`% `). */
function hasWords(text: RawBuilder<unknown>, typed: string, before: '%' | '% '): RawBuilder<boolean> {
  return sql`((' ' || ${text} like all((
    select array_agg(${sql.lit(before)} || word || '%') from string_to_table(plain_words(${typed}), ' ') as word
  )::text[])) is true)`;
}

/** The ways to have a number. An account's counts only while it is shown, or searching would give it away. */
async function withNumber(
  { db, caller, findSharedPhones }: Pick<Call<Api['list']>, 'db' | 'caller'> & SharedPhones,
  digits: string,
): Promise<RawBuilder<boolean>[]> {
  const noted = sql<boolean>`strpos(numbers, ${digits}) > 0`;
  if (digits.length < MOST_OF_A_NUMBER) return [noted];
  const customers = await db
    .selectFrom('clients')
    .select('id')
    .where('tradespersonId', '=', caller.id)
    .where('userId', 'is not', null)
    .where(sql<boolean>`(select strpos(phone, ${digits}) > 0 from users where id = clients.user_id)`)
    .execute();
  const ids = customers.map(({ id }) => id);
  const shared = await findSharedPhones(db, ids);
  return [noted, sql`id = any(${[...shared.keys()]})`];
}
