import { FORMER_NAME } from '@tradesman/contract/text/account-names';
import { expressionBuilder, sql, type AliasableExpression, type RawBuilder, type SqlBool } from 'kysely';
import type { Db, Tables, Trx } from '../../../db/schema';
import { notFound } from '../../../http/api-error';

/** Of the query's row of `clients`: the name that the tradesperson gave, or else the account's. */
export const CLIENT_NAME: RawBuilder<string> = sql`coalesce(
  clients.name,
  (select display_name from users where id = clients.user_id and deletion_requested_at is null),
  (select ${sql.lit(JSON.stringify(FORMER_NAME.customer))}::json ->> language from users where id = clients.tradesperson_id))`;

/** A customer becomes a tradesperson's client with their first job. Gives the client's id. */
export async function addCustomerAsClient(
  trx: Trx,
  userId: string,
  tradespersonId: string,
  now: Date,
): Promise<string> {
  const { id } = await trx
    .insertInto('clients')
    .values({ userId, tradespersonId, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Nothing more can be noted of a client who has deleted their account, since the purge would miss it. */
export async function requireClient(db: Db, tradespersonId: string, clientId: string): Promise<void> {
  await db
    .selectFrom('clients')
    .leftJoin('users', 'users.id', 'userId')
    .select('clients.id')
    .where((is) => is.and({ 'clients.id': clientId, tradespersonId, deletionRequestedAt: null }))
    .executeTakeFirstOrThrow(notFound);
}

/** Whether the viewer may see the name in the query's row of `users`: a customer's only if they are a client. */
export function isKnownTo(viewerId: string): AliasableExpression<SqlBool> {
  const user = expressionBuilder<Tables, 'users'>();
  const client = user
    .selectFrom('clients')
    .select('clients.id')
    .whereRef('userId', '=', 'users.id')
    .where('tradespersonId', '=', viewerId);
  return user.or([user('users.role', '=', 'tradesperson'), user.exists(client)]);
}
