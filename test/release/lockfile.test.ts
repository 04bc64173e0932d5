import { readFile } from 'node:fs/promises';
import { minVersion, satisfies } from 'semver';
import { expect, test } from 'vitest';

const lockfile = JSON.parse(await readFile(new URL('../../package-lock.json', import.meta.url), 'utf8'));
const packages = Object.entries<any>(lockfile.packages).map(([path, entry]) => ({
  ...entry,
  name: path.split('node_modules/').at(-1),
}));

// npm silently leaves out an optional package that it cannot fetch, and `npm ci` then never installs it anywhere.
test('the lockfile lists each native package’s builds for macOS, Windows and Linux', () => {
  const builds = packages
    .flatMap(({ optionalDependencies = {} }) => Object.entries<string>(optionalDependencies))
    .filter(([name]) => /(darwin|win32|linux)-(x64|arm64)/.test(name));
  const missing = builds.filter(
    ([build, range]) => !packages.some(({ name, version }) => name === build && range.endsWith(version)),
  );
  expect(builds.map(([name]) => name)).toEqual(
    expect.arrayContaining(['@img/sharp-darwin-arm64', '@img/sharp-win32-x64']),
  );
  expect(missing.map((build) => build.join('@'))).toEqual([]);
});

// The overrides of light-my-request and jsonlint-lines-primitives are for this: their later releases need Node 22.
test('every package runs on the oldest Node that we do, so npm warns of no engine', () => {
  const oldest = minVersion(lockfile.packages[''].engines.node);
  const tooNew = packages.filter(({ engines }) => engines?.node && !satisfies(oldest, engines.node));
  expect(tooNew.map(({ name, engines }) => `${name} needs ${engines.node}`)).toEqual([]);
});
