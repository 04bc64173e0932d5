import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import contract from '../contract/package.json';
import server from './package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/calendar-thread.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  sourcemap: true,
  // Libraries stay in node_modules, beside their native code and data. The contract is TypeScript, so it comes along.
  external: Object.keys({ ...server.dependencies, ...contract.dependencies }).filter(
    (name) => name !== contract.name,
  ),
});
await cp('src/db/migrations', 'dist/migrations', { recursive: true });
