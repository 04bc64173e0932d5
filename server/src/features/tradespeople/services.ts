import {
  MAX_SERVICES,
  servicePriceFaults,
  type Service,
  type tradespeopleApi,
} from '@tradesman/contract/api/tradespeople';
import type { Translated } from '@tradesman/contract/text/language';
import type { Db } from '../../db/schema';
import { invalidField, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { changeDiary } from '../availability/change-diary';
import { readHours } from '../availability/hours';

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

export function addService({ db, caller, body, now }: Call<Api['addService']>): Promise<Service> {
  return changeDiary(db, caller.id, now, async (trx) => {
    if ((await listServices(trx, caller.id)).length >= MAX_SERVICES) throw invalidField('name', TOO_MANY);
    const durationMinutes = body.durationMinutes ?? (await readHours(trx, caller.id)).slotMinutes;
    return trx
      .insertInto('services')
      .values({ ...body, durationMinutes, tradespersonId: caller.id })
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export function editService({ db, caller, params, body, now }: Call<Api['editService']>): Promise<Service> {
  return changeDiary(db, caller.id, now, async (trx) => {
    const saved = (await listServices(trx, caller.id)).find(({ id }) => id === params.id);
    if (!saved) throw notFound();
    const edited = { ...saved, ...body };
    for (const [field, message] of Object.entries(servicePriceFaults(edited, saved)))
      if (message) throw invalidField(field, message);

    return trx
      .updateTable('services')
      .set(edited)
      .where('id', '=', saved.id)
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export async function removeService({ db, caller, params, now }: Call<Api['removeService']>): Promise<void> {
  await changeDiary(db, caller.id, now, (trx) =>
    trx
      .deleteFrom('services')
      .where('id', '=', params.id)
      .where('tradespersonId', '=', caller.id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound),
  );
}
