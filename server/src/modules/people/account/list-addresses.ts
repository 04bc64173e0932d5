import type { SavedAddress } from '@tradesman/contract/api/saved-addresses';
import type { Db } from '../../../db/schema';

export async function listAddresses(db: Db, userId: string): Promise<SavedAddress[]> {
  const addresses = await db
    .selectFrom('savedAddresses')
    .select(['id', 'label', 'line', 'city', 'postcode', 'lat', 'lon', 'exactPosition', 'flat', 'accessNotes'])
    .select(['contactName', 'contactPhone'])
    .where('userId', '=', userId)
    .orderBy('preferred', 'desc')
    .orderBy('seq')
    .execute();
  return addresses.map((address, index) => ({ ...address, isDefault: index === 0 }));
}
