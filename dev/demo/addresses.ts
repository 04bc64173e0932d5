import { fileURLToPath } from 'node:url';
import { importFiles } from '@tradesman/server/features/places/import/import-files';

/** A few made-up streets in Paris, London and New York. The towns must be loaded first. */
export async function loadDemoAddresses(databaseUrl: string): Promise<void> {
  await importFiles(databaseUrl, [fileURLToPath(new URL('made-up-addresses.csv', import.meta.url))]);
}
