// Builds the browser app into dist/, with its first paint, a service worker and compressed copies of its files.
// Its arguments go to `expo export`.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import appJson from './app.json' with { type: 'json' };
import { copyMapFiles } from './copy-map-files.mjs';
import { minifyScripts } from './minify-scripts.mjs';
import { firstPaint } from './web-page/first-paint.mjs';
import { HOME_SCREEN_TAGS, manifestOf } from './web-page/home-screen.mjs';

execSync(`expo export --platform web --no-minify --source-maps ${process.argv.slice(2).join(' ')}`, {
  stdio: 'inherit',
  // The built app talks to the server that serves it, whatever address is set for phones.
  env: {
    NODE_OPTIONS: '--max-semi-space-size=128',
    ...process.env,
    EXPO_PUBLIC_API_URL: '',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  },
});

await minifyScripts('dist/_expo/static/js/web', 'source-maps');

// The export has taken along the development server's copy, from public/.
await rm('dist/app', { recursive: true, force: true });
copyMapFiles('dist');

const page = await readFile('dist/index.html', 'utf8');
const entryFiles = [...page.matchAll(/<script src="\/app\/(.+?)"/g)].map(([, file]) => `dist/${file}`);
const scriptsAndStyles = (await readdir('dist', { recursive: true })).filter((file) =>
  /\.(m?js|css|ico)$/.test(file),
);
// On other threads, while this one draws the first paint.
const compressing = Promise.all(scriptsAndStyles.map(compress));

const { name } = appJson.expo;
const cover = await firstPaint(name, entryFiles);
await writeFile('dist/manifest.webmanifest', JSON.stringify(manifestOf(name)));
await writeFile(
  'dist/index.html',
  page
    .replace('</head>', (end) => HOME_SCREEN_TAGS + cover.head + end)
    .replace('</body>', (end) => cover.body + end),
);

await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,mjs,css,ico,webmanifest}', 'icons/badge-192.png'],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /^_expo\//,
  swDest: 'dist/sw.js',
  navigateFallback: 'index.html',
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  skipWaiting: true,
  sourcemap: false,
});

await Promise.all([compressing, compress('index.html'), compress('sw.js')]);

async function compress(file: string): Promise<void> {
  const path = join('dist', file);
  const bytes = readFileSync(path);
  // 10 saves a tenth over 9 at five times the work, so it is for what a first visit waits for. 11 would add little.
  const quality = /\bmap\b|^sw\./.test(file) ? 9 : 10;
  const [gzipped, brotli] = await Promise.all([
    promisify(gzip)(bytes, { level: 9 }),
    // With room for the whole answer, it never has to wait for this thread.
    promisify(brotliCompress)(bytes, {
      chunkSize: 2 ** 20,
      params: { [constants.BROTLI_PARAM_QUALITY]: quality },
    }),
  ]);
  await Promise.all([writeFile(`${path}.gz`, gzipped), writeFile(`${path}.br`, brotli)]);
}
