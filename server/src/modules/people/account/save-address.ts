import {
  MAX_SAVED_ADDRESSES,
  type SavedAddress,
  type savedAddressesApi,
} from '@tradesman/contract/api/saved-addresses';
import type { Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import { invalidField, notFound } from '../../../http/api-error';
import { createOnce } from '../../../http/create-once';
import { lockCaller } from '../../../http/lock-caller';
import type { Call } from '../../../http/route';
import { listAddresses } from './list-addresses';

type Api = typeof savedAddressesApi;

const AS_STORED = ['id', 'contactName', 'contactPhone'] as const;

const TOO_MANY: Translated = {
  en: `You can save ${MAX_SAVED_ADDRESSES} addresses. Remove one first.`,
  fr: `Vous pouvez enregistrer ${MAX_SAVED_ADDRESSES} adresses. Supprimez-en d’abord une.`,
};

export const addAddress = createOnce<Call<Api['add']>, SavedAddress>(
  saveAddress,
  async ({ db, caller, newId }) => (await listAddresses(db, caller.id)).find(({ id }) => id === newId),
);

/** Adds an address, or replaces the one named. */
export function saveAddress(call: Call<Api['add']> | Call<Api['replace']>): Promise<SavedAddress> {
  const { db, caller, body } = call;
  const { isDefault, label, postcode, flat, accessNotes, contactName, contactPhone, ...place } = body;
  const row = {
    ...place,
    userId: caller.id,
    label: label ?? '',
    postcode: postcode || null,
    exactPosition: place.exactPosition ?? false,
    flat: flat || null,
    accessNotes: accessNotes || null,
    // Left out, they stay: a program that does not know of them must not erase them.
    contactName: contactName === '' ? null : contactName,
    contactPhone: contactPhone === '' ? null : contactPhone,
  };

  return db.transaction().execute(async (trx) => {
    // One change at a time for each person, so that the cap holds and only one address is preferred.
    await lockCaller(trx, caller);

    const updateOwn = trx.updateTable('savedAddresses').where('userId', '=', caller.id);
    const write =
      'params' in call
        ? updateOwn.set(row).where('id', '=', call.params.id).returning(AS_STORED)
        : trx
            .insertInto('savedAddresses')
            .values({ ...row, id: call.newId })
            .returning(AS_STORED);
    const { id, ...contact } = await write.executeTakeFirstOrThrow(notFound);
    if (isDefault) await updateOwn.set({ preferred: sql`id = ${id}` }).execute();

    const addresses = await listAddresses(trx, caller.id);
    if (addresses.length > MAX_SAVED_ADDRESSES) throw invalidField('line', TOO_MANY);
    return { ...row, ...contact, id, isDefault: addresses[0]?.id === id };
  });
}
