import type { Client, ClientRecord, clientsApi } from '@tradesman/contract/api/clients';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../../db/expressions';
import type { Db } from '../../../db/schema';
import { notFound } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { photoUrl } from '../../photos/photo-url';
import type { SharedPhones } from './client-phone';
import { CLIENT_NAME, requireClient } from './clients';

const IS_REMOVED = sql<boolean>`(removed_after_job is not null
  and removed_after_job >= (select coalesce(max(seq), 0) from jobs where client_id = clients.id))`;

/** Of the query's row of `clients`. */
export function isListedBy(tradespersonId: string): RawBuilder<boolean> {
  return sql`clients.tradesperson_id = ${tradespersonId} and not ${IS_REMOVED} and (
    user_id is null or (select deletion_requested_at is null from users where id = clients.user_id))`;
}

/** In the order of the ids. */
export async function readClients(db: Db, ids: string[]): Promise<(Client & { removed: boolean })[]> {
  const clients = await db
    .selectFrom('clients')
    .select(['id', 'userId', CLIENT_NAME.as('name'), 'phone', 'email', 'addressLine', 'note', 'trusted'])
    .select((eb) => [
      IS_REMOVED.as('removed'),
      eb.selectFrom('users').select('photoId').whereRef('users.id', '=', 'userId').as('photoId'),
    ])
    .where('id', '=', anyOf(ids))
    .orderBy(sql`array_position(${ids}, id)`)
    .execute();
  return clients.map(({ photoId, ...client }) => ({ ...client, photoUrl: photoId && photoUrl(photoId) }));
}

export async function readClient(db: Db, id: string): Promise<Client & { removed: boolean }> {
  const [client] = await readClients(db, [id]);
  if (!client) throw notFound();
  return client;
}

export async function readClientRecord(
  call: Call<typeof clientsApi.get> & SharedPhones,
): Promise<ClientRecord> {
  const { db, caller, params } = call;
  await requireClient(db, caller.id, params.id);
  const client = await readClient(db, params.id);
  const shared = await call.findSharedPhones(db, client.userId ? [client.id] : []);
  return { ...client, sharedPhone: shared.get(client.id) ?? null };
}
