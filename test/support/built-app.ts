import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const BUILT_APP = fileURLToPath(new URL('../../app/dist', import.meta.url));

export const MAX_ENTRY_KILOBYTES = 600;

/** The gzipped size of every script that the page names. */
export function entryKilobytes() {
  const page = readFileSync(join(BUILT_APP, 'index.html'), 'utf8');
  return [...page.matchAll(/<script src="\/app\/([^"]+)"/g)]
    .map(([, script]) => statSync(join(BUILT_APP, `${script}.gz`)).size / 1000)
    .reduce((sum, size) => sum + size);
}
