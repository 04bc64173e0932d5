import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { transform, type JsMinifyOptions } from '@swc/core';

/** Metro's own. The comments that stay are the licences. */
const SETTINGS: JsMinifyOptions = {
  compress: { reduce_funcs: false },
  mangle: true,
  format: { asciiOnly: true, comments: 'some' },
};

/**
 * Minifies the exported scripts, and moves their source maps out of what is served. Taking each script whole, SWC is
 * ten times as quick as Metro's minifier, and its result compresses better.
 */
export async function minifyScripts(scriptsFolder: string, mapsFolder: string): Promise<void> {
  await rm(mapsFolder, { recursive: true, force: true });
  await mkdir(mapsFolder);
  const names = (await readdir(scriptsFolder)).filter((name) => name.endsWith('.js'));
  await Promise.all(names.map((name) => minify(join(scriptsFolder, name), join(mapsFolder, `${name}.map`))));
}

async function minify(script: string, keptMap: string): Promise<void> {
  const exportedMap = JSON.parse(await readFile(`${script}.map`, 'utf8')) as object;
  const { code, map = '' } = await transform(await readFile(script, 'utf8'), {
    swcrc: false,
    isModule: false,
    minify: true,
    jsc: { target: 'esnext', minify: SETTINGS },
    sourceMaps: true,
    // SWC refuses a map with this extension of Metro's.
    inputSourceMap: JSON.stringify({ ...exportedMap, x_facebook_sources: undefined }),
  });
  await Promise.all([writeFile(script, code), writeFile(keptMap, map), rm(`${script}.map`)]);
}
