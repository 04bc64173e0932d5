import { expect, test } from 'vitest';
import { readRelease } from '../releases/open-release';
import { client } from '../support/client';
import { plainScan } from './search-plain-scan';
import { upgradedServer } from './upgraded';

test('the listings of database 1 answer as the plain scan does, before the minute job and after', async () => {
  const release = readRelease(1);
  const { people, now } = release;
  const server = await upgradedServer(release);

  async function expectRightAnswers() {
    for (const [filters, who, service] of [
      [{ q: 'my tap drips', availableThisWeek: true }, 'plumber', 'Fix a leak'],
      [{ q: 'new shower', sort: 'earliest' }, 'plumber', 'Bathroom refit'],
      [{ q: 'repeindre le salon' }, 'mason', 'Paint a room'],
      [{ q: 'Marais Plumbing' }, 'plumber', 'Fix a leak'],
      [{ trade: 'painter' }, 'mason', 'Repoint a wall'],
    ] as const) {
      const query: any = { lat: 48.86, lon: 2.35, radiusKm: 10, ...filters };
      const { items, readAs } = await client(server.url, people.customer.token).get(
        `/tradespeople?${new URLSearchParams(query)}`,
      );
      expect(items).toMatchObject([{ id: people[who].id, service: { name: service } }]);
      expect(items).toMatchObject(await plainScan(server.db, query, new Date(now)));
      expect(readAs === 'name').toBe(query.q === 'Marais Plumbing');
    }
  }
  const asReleased = server.db.selectFrom('listings').select('band').where('refreshFrom', '=', 0);

  await expectRightAnswers();
  expect(await asReleased.execute()).toHaveLength(2);
  await server.travelTo(now);
  expect(await asReleased.execute()).toHaveLength(0);
  await expectRightAnswers();
});
