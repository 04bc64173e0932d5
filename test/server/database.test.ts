import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useServer } from './use-server';

const server = useServer();

test('columns come in camel case, and the keys inside JSON as they were stored', async () => {
  const { rows } = await sql`
    select '{"reminder_24h": 1}'::jsonb as by_kind, '[{"gas_engineer": 2}]'::json as by_trade`.execute(
    server.db,
  );
  expect(rows).toEqual([{ byKind: { reminder_24h: 1 }, byTrade: [{ gas_engineer: 2 }] }]);
});
