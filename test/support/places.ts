import { fileURLToPath } from 'node:url';
import { loadBundledTowns } from '@tradesman/server/modules/places/bundled-towns';
import { importFiles } from '@tradesman/server/modules/places/import/import-files';

export const placesFile = (name: string) => fileURLToPath(new URL(`made-up-places/${name}`, import.meta.url));

/** A dozen towns in place of the world's, and made-up streets such as 12 Rue Exemple, 75004 Paris. */
export async function loadTestPlaces(databaseUrl: string) {
  await loadBundledTowns(databaseUrl, placesFile('towns.txt'));
  await importFiles(databaseUrl, [placesFile('addresses.csv')]);
}
