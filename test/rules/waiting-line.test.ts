import { inTurn } from '@tradesman/server/db/in-turn';
import { DatabaseUnavailable } from '@tradesman/server/db/unavailable';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const take = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

async function outcomesOf(work: Promise<unknown>[]) {
  const [outcomes] = await Promise.all([Promise.allSettled(work), vi.runAllTimersAsync()]);
  return outcomes.map(({ status }) => status);
}

test('work for one key runs alone and in order, whatever is refused along the way', async () => {
  const job = fc.record({ key: fc.constantFrom('a', 'b'), ms: fc.nat(300), refused: fc.boolean() });
  const property = fc.asyncProperty(fc.array(job, { maxLength: 64, size: 'max' }), async (jobs) => {
    const seen = { a: [], b: [] };
    const outcomes = await outcomesOf(
      jobs.map(({ key, ms, refused }, index) =>
        inTurn(key, async () => {
          seen[key].push(index);
          await take(ms);
          seen[key].push(index);
          if (refused) throw new Error('slot_taken');
        }),
      ),
    );
    expect(outcomes).toEqual(jobs.map(({ refused }) => (refused ? 'rejected' : 'fulfilled')));
    expect(seen.a).toEqual(jobs.flatMap(({ key }, index) => (key === 'a' ? [index, index] : [])));
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('when the database fails the first, the crowd behind is refused without trying', async () => {
  const stalled = vi.fn(() => take(2300).then(() => Promise.reject(new DatabaseUnavailable())));
  expect(await outcomesOf(Array.from({ length: 64 }, () => inTurn('a', stalled)))).not.toContain('fulfilled');
  expect(stalled).toHaveBeenCalledOnce();
  expect(await inTurn('a', async () => 'served')).toBe('served');
});
