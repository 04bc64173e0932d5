import { fileURLToPath } from 'node:url';
import { changePlaces, importFile } from '@tradesman/server/modules/places/import/import-files';

/** A few made-up streets in Paris, London and New York. The towns must be loaded first. */
export async function loadDemoAddresses(databaseUrl: string): Promise<void> {
  await changePlaces(databaseUrl, async (trx) => {
    const sources = await trx.selectFrom('placeSources').select('name').execute();
    await importFile(trx, fileURLToPath(new URL('made-up-addresses.csv', import.meta.url)));
    // The file has the columns of OpenAddresses, but none of its data to credit.
    await trx
      .deleteFrom('placeSources')
      .where(
        'name',
        'not in',
        sources.map(({ name }) => name),
      )
      .execute();
  });
}
