import { fileURLToPath } from 'node:url';
import { loadBundledTowns } from '@tradesman/server/features/places/bundled-towns';
import { importFiles } from '@tradesman/server/features/places/import/import-files';

const fixture = (name: string) => fileURLToPath(new URL(`made-up-places/${name}`, import.meta.url));

/** A dozen towns in place of the world's, and made-up streets such as 12 Rue Exemple, 75004 Paris. */
export async function loadTestPlaces(databaseUrl: string) {
  await loadBundledTowns(databaseUrl, fixture('towns.txt'));
  await importFiles(databaseUrl, [fixture('addresses.csv')]);
}
