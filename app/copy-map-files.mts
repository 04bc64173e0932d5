import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';

/** Puts maplibre-gl's worker and stylesheet in `map/`, under the folder that is served as `/app/`. */
export function copyMapFiles(servedFolder: string): void {
  for (const file of ['maplibre-gl-worker.mjs', 'maplibre-gl.css']) {
    const original = createRequire(import.meta.url).resolve(`maplibre-gl/dist/${file}`);
    cpSync(original, new URL(`${servedFolder}/map/${file}`, import.meta.url));
  }
}
