import { resolve } from 'node:path';
import { migrate } from './db/migrate';
import { loadBundledTowns } from './modules/places/bundled-towns';
import { importFiles } from './modules/places/import/import-files';
import type { Report } from './modules/places/import/read-rows';
import { readDatabaseUrl } from './settings/read-variables';

const PROGRESS_EVERY_ROWS = 50_000;

function onProgress({ name, taken }: Report): void {
  if (taken % PROGRESS_EVERY_ROWS === 0) console.log(`${name}: ${taken} rows so far`);
}

function onRead({ name, format, taken, skipped, reasons }: Report): void {
  console.log(`${name}: ${format?.title}, ${taken} taken, ${skipped} skipped`);
  for (const [reason, { count, lines }] of reasons) {
    for (const line of lines) console.log(`  line ${line}: ${reason}`);
    if (count > lines.length) console.log(`  and ${count - lines.length} more: ${reason}`);
  }
}

// npm runs scripts from the project's root, and says in INIT_CWD where it was called from.
const paths = process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? '', path));
if (paths.length === 0) {
  console.error('Usage: npm run places:import -- FILE… (see docs/addresses.md)');
  process.exit(2);
}

try {
  const databaseUrl = readDatabaseUrl(process.env);
  await migrate(databaseUrl);
  // Streets take their country, region and importance from their town.
  await loadBundledTowns(databaseUrl);
  await importFiles(databaseUrl, paths, { onProgress, onRead });
  console.log('Imported.');
} catch (error) {
  console.error(`${(error as Error).message}\nNothing was imported.`);
  process.exit(1);
}
