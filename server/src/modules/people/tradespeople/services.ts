import {
  MAX_SERVICES,
  servicePriceFaults,
  type Service,
  type tradespeopleApi,
} from '@tradesman/contract/api/tradespeople';
import type { Translated } from '@tradesman/contract/text/language';
import { changeDiary } from '../../../db/change-diary';
import type { Db } from '../../../db/schema';
import { invalidField, notFound, refuseFaults } from '../../../http/api-error';
import { createOnce } from '../../../http/create-once';
import type { Call } from '../../../http/route';
import { slotMinutesOf } from './own-profile';

type Api = typeof tradespeopleApi;

const COLUMNS = ['id', 'tradespersonId', 'name', 'priceFrom', 'currency', 'durationMinutes'] as const;

const TOO_MANY: Translated = {
  en: `You can offer ${MAX_SERVICES} services. Remove one first.`,
  fr: `Vous pouvez proposer ${MAX_SERVICES} prestations. Retirez-en une d’abord.`,
};

export function listServices(db: Db, tradespersonId: string): Promise<Service[]> {
  return db
    .selectFrom('services')
    .select(COLUMNS)
    .where('tradespersonId', '=', tradespersonId)
    .orderBy('seq')
    .execute();
}

export const addService = createOnce(insertService, async ({ db, caller, newId }) =>
  (await listServices(db, caller.id)).find(({ id }) => id === newId),
);

function insertService(call: Call<Api['addService']>): Promise<Service> {
  const { caller, body } = call;
  return changeDiary(call, caller.id, async (trx) => {
    if ((await listServices(trx, caller.id)).length >= MAX_SERVICES) throw invalidField('name', TOO_MANY);
    const durationMinutes = body.durationMinutes ?? slotMinutesOf(caller.id);
    return trx
      .insertInto('services')
      .values({ ...body, id: call.newId, durationMinutes, tradespersonId: caller.id })
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export function editService(call: Call<Api['editService']>): Promise<Service> {
  const { caller, params, body } = call;
  return changeDiary(call, caller.id, async (trx) => {
    const saved = (await listServices(trx, caller.id)).find(({ id }) => id === params.id);
    if (!saved) throw notFound();
    const edited = { ...saved, ...body };
    refuseFaults(servicePriceFaults(edited, saved));

    return trx
      .updateTable('services')
      .set(edited)
      .where('id', '=', saved.id)
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export async function removeService(call: Call<Api['removeService']>): Promise<void> {
  const { caller, params } = call;
  await changeDiary(call, caller.id, (trx) =>
    trx
      .deleteFrom('services')
      .where('id', '=', params.id)
      .where('tradespersonId', '=', caller.id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound),
  );
}
