import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const BUILT_APP = fileURLToPath(new URL('../../app/dist', import.meta.url));

/** Well under the 400 kB that a first visit may take, so that zod or a screen that strays into the entry is noticed. */
export const MAX_ENTRY_KILOBYTES = 360;

/** The page and every script that it names, as Brotli. */
export function entryKilobytes() {
  const page = readFileSync(join(BUILT_APP, 'index.html'), 'utf8');
  return ['index.html', ...page.match(/(?<=<script src="\/app\/)[^"]+/g)!]
    .map((file) => statSync(join(BUILT_APP, `${file}.br`)).size / 1000)
    .reduce((sum, size) => sum + size);
}
