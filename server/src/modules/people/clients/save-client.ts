import { MAX_CLIENTS, type Client, type clientsApi } from '@tradesman/contract/api/clients';
import type { Translated } from '@tradesman/contract/text/language';
import type { Db, Trx } from '../../../db/schema';
import { invalidField } from '../../../http/api-error';
import { createOnce } from '../../../http/create-once';
import { lockCaller } from '../../../http/lock-caller';
import type { Call } from '../../../http/route';
import { readHomeCountry, tidyPhone } from './client-phone';
import { requireClient } from './clients';
import { isListedBy, readClient, readClients } from './read-clients';

type Api = typeof clientsApi;
type Changes = Call<Api['edit']>['body'];

export const NOTHING_NOTED = { phone: null, email: null, addressLine: null, note: null, trusted: false };

const TOO_MANY: Translated = {
  en: `You can keep ${MAX_CLIENTS} clients. Remove some first.`,
  fr: `Vous pouvez garder ${MAX_CLIENTS} clients. Retirez-en d’abord.`,
};

export const addClient = createOnce(
  insertClient,
  async ({ db, newId }) => (await readClients(db, [newId]))[0],
);

async function insertClient({ db, caller, body, newId: id, now }: Call<Api['add']>): Promise<Client> {
  const details = await asStored(db, caller.id, body);
  return db.transaction().execute(async (trx) => {
    await lockCaller(trx, caller);
    await requireRoom(trx, caller.id, 1);
    await trx
      .insertInto('clients')
      .values({ ...details, id, tradespersonId: caller.id, createdAt: now })
      .execute();
    return readClient(trx, id);
  });
}

export async function editClient({ db, caller, params: { id }, body }: Call<Api['edit']>): Promise<Client> {
  await requireClient(db, caller.id, id);
  await db
    .updateTable('clients')
    .set({ ...(await asStored(db, caller.id, body)), id })
    .where('id', '=', id)
    .execute();
  return readClient(db, id);
}

/** Only the record: `jobs/clients/remove-client.ts` does the rest. Its jobs still need a name for it. */
export async function removeRecord(trx: Trx, id: string, newName: string | undefined): Promise<void> {
  const { userId, latestJob } = await trx
    .selectFrom('clients')
    .select([
      'userId',
      trx
        .selectFrom('jobs')
        .select('seq')
        .where('clientId', '=', id)
        .orderBy('seq', 'desc')
        .limit(1)
        .as('latestJob'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const emptied = { ...NOTHING_NOTED, name: userId ? null : newName, removedAfterJob: latestJob ?? 0 };
  if (userId || latestJob) await trx.updateTable('clients').set(emptied).where('id', '=', id).execute();
  else await trx.deleteFrom('clients').where('id', '=', id).execute();
}

export async function requireRoom(trx: Trx, tradespersonId: string, more: number): Promise<void> {
  const { count } = await trx
    .selectFrom('clients')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(isListedBy(tradespersonId))
    .executeTakeFirstOrThrow();
  if (count + more > MAX_CLIENTS) throw invalidField('body', TOO_MANY);
}

async function asStored(db: Db, tradespersonId: string, changes: Changes): Promise<Changes> {
  const stored = { ...changes };
  for (const field of ['phone', 'addressLine', 'note'] as const)
    if (stored[field] === '') stored[field] = null;
  if (stored.phone) stored.phone = tidyPhone(stored.phone, await readHomeCountry(db, tradespersonId));
  return stored;
}
