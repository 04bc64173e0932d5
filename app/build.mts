// Builds the browser app into dist/, with a service worker and compressed copies of its files.
import { execSync } from 'node:child_process';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { copyMapFiles } from './copy-map-files.mjs';

execSync('expo export --platform web', {
  stdio: 'inherit',
  // The built app talks to the server that serves it, whatever address is set for phones.
  env: {
    ...process.env,
    EXPO_PUBLIC_API_URL: '',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  },
});

// The export has taken along the development server's copy, from public/.
await rm('dist/app', { recursive: true, force: true });
copyMapFiles('dist');

await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,mjs,css,ico}'],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /^_expo\//,
  swDest: 'dist/sw.js',
  navigateFallback: 'index.html',
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  skipWaiting: true,
  sourcemap: false,
});

const textFiles = (await readdir('dist', { recursive: true })).filter((file) =>
  /\.(html|m?js|css)$/.test(file),
);
await Promise.all(textFiles.map((file) => compress(join('dist', file))));

async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}
