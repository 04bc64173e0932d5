import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { APP_FOLDER, expo, hermesBytecodeOf } from './expo';

const SERVER_URL = 'https://booking.example';
const HERMES_MAGIC = 'c61fbc03c103191f';

let folder: string;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'tradesman-'));
  // As in a build by Xcode or Gradle, Metro's script is not minified, and Hermes compiles it afterwards.
  const asForHermes = ['-p', 'ios', '-p', 'android', '--no-minify', '--no-bytecode', '--source-maps'];
  // Other tests keep the cores busy, and each further worker would have to warm up a Babel of its own.
  await expo(APP_FOLDER, ['export', ...asForHermes, '--max-workers', '1', '--output-dir', folder], {
    EXPO_PUBLIC_API_URL: SERVER_URL,
  });
}, 900_000);
afterAll(() => rm(folder, { recursive: true }));

async function pathsOf(platform: string, extension: string) {
  const scripts =
    platform === 'web' ? join(APP_FOLDER, 'source-maps') : join(folder, '_expo/static/js', platform);
  const names = (await readdir(scripts)).filter((name) => name.endsWith(extension));
  return names.map((name) => join(scripts, name));
}

async function mapsOf(platform: string) {
  const paths = await pathsOf(platform, '.map');
  return Promise.all(paths.map(async (path) => JSON.parse(await readFile(path, 'utf8'))));
}

async function sourcesOf(platform: string): Promise<string[]> {
  return (await mapsOf(platform)).flatMap((map) => map.sources);
}

test.each(['ios', 'android'])(
  'the %s bundle compiles to Hermes bytecode, with the server’s address',
  async (platform) => {
    const [script] = await pathsOf(platform, '.js');
    const bundle = await hermesBytecodeOf(script);
    expect(bundle.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC);
    expect(bundle.includes(SERVER_URL)).toBe(true);
  },
);

test.each([
  ['ios', 'phone', 'browser'],
  ['android', 'phone', 'browser'],
  ['web', 'browser', 'phone'],
])(
  'the %s bundle holds the app, the contract and the %s’s adapters, and nothing else of ours',
  async (platform, own, other) => {
    const ours = (await sourcesOf(platform)).filter(
      (path) => path.startsWith('/') && !path.includes('/node_modules/'),
    );
    expect(ours).toContain(`/app/src/device/${own}/network.ts`);
    expect(ours.filter((path) => !/^\/(app\/index|app\/src\/|contract\/src\/)/.test(path))).toEqual([]);
    expect(ours.filter((path) => path.includes(`/device/${other}/`))).toEqual([]);
  },
);

test('only the phones’ bundles hold the keyboard controller and Reanimated', async () => {
  const LIBRARY = /node_modules\/(react-native-(?:keyboard-controller|reanimated))\//;
  async function librariesIn(platform: string) {
    const sources = await sourcesOf(platform);
    return new Set(sources.flatMap((path) => LIBRARY.exec(path)?.[1] ?? [])).size;
  }
  expect(await Promise.all(['ios', 'android', 'web'].map(librariesIn))).toEqual([2, 2, 0]);
});

test('the web app’s entry holds no screen but Welcome, no schema, and every sentence that it asks for', async () => {
  const maps = await mapsOf('web');
  const entry = maps.find(({ sources }) => sources.includes('/app/index.web.ts'));
  const found = (pattern: RegExp, texts: string[] = entry.sources) =>
    [...new Set(texts.flatMap((text) => text.match(pattern) ?? []))].sort();

  expect(found(/[\w-]+(?=-screen\.tsx$)/)).toEqual(['crashed', 'not-found', 'welcome']);
  expect(found(/node_modules\/zod|contract\/src\/api\/.*/)).toEqual(['contract/src/api/endpoint.ts']);
  const ours = entry.sourcesContent.filter((_, index) => entry.sources[index].startsWith('/app/src/'));
  const askedFor = found(/\w+/g, found(/(?<=useTranslation\()[^){]+/g, ours));
  expect(askedFor).toEqual(found(/(?<=text\/en\/)\w+/));
});
