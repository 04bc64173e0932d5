import type { Client, clientsApi } from '@tradesman/contract/api/clients';
import type { Page } from '@tradesman/contract/api/paging';
import { sql } from 'kysely';
import { pageBySeq } from '../../../http/page-by-seq';
import type { Call } from '../../../http/route';
import { CLIENT_NAME } from './clients';

export function listClients({ db, caller, query }: Call<typeof clientsApi.list>): Promise<Page<Client>> {
  const clients = db
    .selectFrom('clients')
    .select([
      'id',
      'seq',
      'userId',
      CLIENT_NAME.as('name'),
      'phone',
      'email',
      'addressLine',
      'note',
      'trusted',
    ])
    .where('tradespersonId', '=', caller.id)
    .where(
      sql<boolean>`not exists (select from users where id = user_id and deletion_requested_at is not null)`,
    )
    .where(sql<boolean>`strpos(lower(concat_ws(' ', ${CLIENT_NAME}, phone)), lower(${query.q ?? ''})) > 0`);
  return pageBySeq(clients, 'desc', query, (client) => client);
}
