import { readFileSync } from 'node:fs';
import { generateTableTypes, TABLE_TYPES_FILE } from '@tradesman/dev/table-types';
import { expect, test } from 'vitest';
import { useServer } from './use-server';

const server = useServer();

test('the table types are those of the schema: `npm run db:types` writes them again', async () => {
  expect(readFileSync(TABLE_TYPES_FILE, 'utf8').replaceAll('\r', '')).toBe(
    await generateTableTypes(server.databaseUrl),
  );
});

const SOURCES = import.meta.glob('../../server/src/modules/*/**/*.ts', {
  query: '?raw',
  import: 'default',
  eager: true,
});
const ROUTES = import.meta.glob('../../server/src/modules/**/routes.ts', { eager: true });
const WRITE =
  /(?:insertInto|updateTable|deleteFrom|deleteRows|emptyRows|erasePhotosIn)\(\s*'(\w+)|(?:insert into|delete from) (\w+)|update (\w+)(?: \w+)?\s+set/g;

const moduleOf = (path: string) => path.split('/modules/')[1]!.split('/')[0];
const camelCase = (name: string) => name.replaceAll(/_(.)/g, (_, letter) => letter.toUpperCase());

test('a table is written only by the module that declares its personal data', () => {
  const owners = new Map();
  for (const [path, exported] of Object.entries<any>(ROUTES))
    for (const feature of Object.values<any>(exported))
      for (const table of Object.keys(feature.personalData ?? {})) owners.set(table, moduleOf(path));

  const writes = Object.entries<any>(SOURCES)
    .flatMap(([path, text]) =>
      [...text.matchAll(WRITE)].map(([, ...names]) => ({ path, table: camelCase(names.join('')) })),
    )
    .filter(({ table }) => owners.has(table));
  expect(writes.length).toBeGreaterThan(50);
  expect(writes.filter(({ path, table }) => owners.get(table) !== moduleOf(path))).toEqual([]);
});
