import type { PlaceSource } from '@tradesman/contract/api/places';
import type { Db } from '../../db/schema';

const CREDITS = {
  geonames: { name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  ban: {
    name: 'Base Adresse Nationale',
    licence: 'Licence Ouverte 2.0',
    url: 'https://adresse.data.gouv.fr',
  },
  // Each of its files keeps the licence of whoever first published it.
  openaddresses: { name: 'OpenAddresses', licence: null, url: 'https://openaddresses.io' },
} satisfies Record<string, PlaceSource>;

export type SourceName = keyof typeof CREDITS;

export async function listSources(db: Db): Promise<PlaceSource[]> {
  const imported = await db.selectFrom('placeSources').select('name').execute();
  return Object.entries(CREDITS)
    .filter(([source]) => imported.some(({ name }) => name === source))
    .map(([, credit]) => credit);
}
