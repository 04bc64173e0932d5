import { expressionBuilder, type AliasableExpression, type SqlBool } from 'kysely';
import type { Tables, Trx } from '../../../db/schema';

/** A customer becomes a tradesperson's client with their first job. Gives the client's id. */
export async function addClient(
  trx: Trx,
  { customerId, tradespersonId }: { customerId: string; tradespersonId: string },
  now: Date,
): Promise<string> {
  const { id } = await trx
    .insertInto('clients')
    .values({ userId: customerId, tradespersonId, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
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
