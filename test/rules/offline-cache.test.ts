import { expect, test } from 'vitest';
import { offlineCacheOf } from '../../app/src/data/offline-cache';

function newDevice() {
  const writes: any[] = [];
  const storage = { setItem: async (_key: string, text: string) => void writes.push(JSON.parse(text)) };
  const { persister } = offlineCacheOf({ storage, user: { id: 'someone' } } as any);
  return {
    writes,
    offer: (...queries: object[]) => persister.persistClient({ clientState: { queries } } as any),
  };
}

test('the cache is written when an answer arrives, and not when a fetch starts', async () => {
  const { writes, offer } = newDevice();
  await offer({ queryHash: 'a', state: { data: 'old', dataUpdateCount: 1 } });
  await offer({ queryHash: 'a', state: { data: 'old', dataUpdateCount: 1, fetchStatus: 'fetching' } });
  await offer({ queryHash: 'a', state: { data: 'new', dataUpdateCount: 2 } });
  await offer();
  expect(writes.map(({ clientState }) => clientState.queries[0]?.state.data)).toEqual([
    'old',
    'new',
    undefined,
  ]);
});

test('a list is stored whole, unless it asks for its first pages only', async () => {
  const { writes, offer } = newDevice();
  const data = { pages: ['a', 'b', 'c'], pageParams: [null, 'after a', 'after b'] };
  await offer({ state: { data } }, { state: { data }, meta: { keptPages: 2 } });
  expect(writes[0].clientState.queries.map(({ state }: any) => state.data)).toEqual([
    data,
    { pages: ['a', 'b'], pageParams: [null, 'after a'] },
  ]);
});
