import { MAX_CLIENTS, type Client, type clientsApi } from '@tradesman/contract/api/clients';
import type { Translated } from '@tradesman/contract/text/language';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../../db/schema';
import { invalidField } from '../../../http/api-error';
import { createOnce } from '../../../http/create-once';
import { lockCaller } from '../../../http/lock-caller';
import type { Call } from '../../../http/route';
import { CLIENT_NAME, requireClient } from './clients';

const TOO_MANY: Translated = {
  en: `You can keep ${MAX_CLIENTS} clients. Remove one first.`,
  fr: `Vous pouvez garder ${MAX_CLIENTS} clients. Retirez-en un d’abord.`,
};

export const addClient = createOnce(insertClient, ({ db, newId }) =>
  selectClient(db, newId).executeTakeFirst(),
);

function insertClient({ db, caller, body, newId: id, now }: Call<typeof clientsApi.add>): Promise<Client> {
  return db.transaction().execute(async (trx) => {
    await lockCaller(trx, caller);
    const { count } = await trx
      .selectFrom('clients')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('tradespersonId', '=', caller.id)
      .executeTakeFirstOrThrow();
    if (count >= MAX_CLIENTS) throw invalidField('name', TOO_MANY);
    await trx
      .insertInto('clients')
      .values({ ...body, id, tradespersonId: caller.id, createdAt: now })
      .execute();
    return selectClient(trx, id).executeTakeFirstOrThrow();
  });
}

export async function editClient({
  db,
  caller,
  params: { id },
  body,
}: Call<typeof clientsApi.edit>): Promise<Client> {
  await requireClient(db, caller.id, id);
  await db
    .updateTable('clients')
    .set({ ...body, id })
    .where('id', '=', id)
    .execute();
  return selectClient(db, id).executeTakeFirstOrThrow();
}

function selectClient(db: Db, id: string): SelectQueryBuilder<Tables, 'clients', Client> {
  return db
    .selectFrom('clients')
    .select(['id', 'userId', CLIENT_NAME.as('name'), 'phone', 'email', 'addressLine', 'note', 'trusted'])
    .where('id', '=', id);
}
