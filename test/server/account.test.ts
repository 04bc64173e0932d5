import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { newCustomer, PARIS } from '../support/people';
import { useServer } from './use-server';

const server = useServer();

describe('PATCH /me', () => {
  test('changes only what is sent, and never the role, address or standing', async () => {
    const customer = await newCustomer(server);
    const forbidden = { role: 'tradesperson', isOperator: true, email: 'other@example.com' };
    expect((await customer.send('PATCH', '/me', forbidden)).body).toEqual(customer.user);

    const changes = { displayName: 'Zoé 🔧', notificationsOn: false, language: 'fr' } as const;
    await customer.patch('/me', { ...forbidden, ...changes });
    expect(await customer.get('/me')).toEqual({ ...customer.user, ...changes });
  });

  test('reads a phone number as people type it', async () => {
    const customer = await newCustomer(server);
    for (const [phone, region, stored] of [
      ['020 7946 0123', 'GB', '+442079460123'],
      ['+44 (0)20 7946 0123', 'GB', '+442079460123'],
      ['06 39 98 12 34', 'FR', '+33639981234'],
      ['06.39.98.12.34', 'fr', '+33639981234'],
      ['0033639981234', 'FR', '+33639981234'],
      [' ', 'FR', null],
      ['0033639981234', 'US', '+33639981234'],
      ['2025550143', 'US', '+12025550143'],
      ['(202) 555-0143', 'US', '+12025550143'],
      ['+44 7700 900123', undefined, '+447700900123'],
      ['+33 6 39 98 12 34', '419', '+33639981234'],
      ['020 7946\ufe0d 0123', 'GB', '+442079460123'],
      ['\u202a+33\u202f6\u00a039\u201198\u200b12 34\u202c', 'GB', '+33639981234'],
      ['tel:+1-202-555-0143', 'GB', '+12025550143'],
      [null, undefined, null],
    ]) {
      expect((await customer.patch('/me', { phone, region })).phone, `${phone} in ${region}`).toBe(stored);
    }
  });

  test('asks for the country code rather than guess, and saves nothing else meanwhile', async () => {
    const customer = await newCustomer(server);
    for (const [phone, region] of [
      ['06 39 98 12 34'],
      ['06 39 98 12 34', 'GB'],
      ['06 39 98 12 34', 'US'],
      ['+33 6 39'],
      ['call me', 'FR'],
    ]) {
      const { body } = await customer.send('PATCH', '/me', { displayName: 'Changed', phone, region });
      expect(body.error.fields.phone).toMatch(/country code/);
    }
    expect(await customer.get('/me')).toEqual(customer.user);
  });
});

describe('saved addresses', () => {
  const HOME = { label: 'Home', line: '12 Rue Exemple', city: 'Paris', postcode: '75004', ...PARIS };

  test('keep a flat number and access notes, for their owner alone', async () => {
    const [owner, stranger] = await Promise.all([newCustomer(server), newCustomer(server)]);
    const details = { flat: '3B', accessNotes: 'Door code 4721, then left.' };
    const saved = await owner.post('/me/addresses', { ...HOME, ...details });
    const defaults = { exactPosition: false, isDefault: true, contactName: null, contactPhone: null };
    expect(saved).toEqual({ id: saved.id, ...HOME, ...details, ...defaults });

    expect((await stranger.send('PUT', `/me/addresses/${saved.id}`, HOME)).status).toBe(404);
    expect((await stranger.send('DELETE', `/me/addresses/${saved.id}`)).status).toBe(404);
    expect((await stranger.get('/me/addresses')).items).toEqual([]);
    expect((await owner.get('/me/addresses')).items).toEqual([saved]);
  });

  test('stop at 20, even when sent together', async () => {
    const customer = await newCustomer(server);
    await Promise.all(Array.from({ length: 23 }, () => customer.send('POST', '/me/addresses', HOME)));
    expect((await customer.get('/me/addresses')).items).toHaveLength(20);
    expect((await customer.send('POST', '/me/addresses', HOME)).body.error.message).toMatch(/Remove one/);
  });

  test('the default is the one last chosen or, once that is gone, the oldest', async () => {
    const step = fc.record({
      action: fc.constantFrom('add', 'edit', 'remove'),
      at: fc.nat(),
      isDefault: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(step, { minLength: 8 }), async (steps) => {
      const customer = await newCustomer(server);
      let ids: string[] = [];
      let chosen: string | undefined;
      for (const { action, at, isDefault } of steps) {
        let id = ids[at % ids.length];
        if (action === 'add' || !id) {
          id = (await customer.post('/me/addresses', { ...HOME, isDefault })).id as string;
          ids.push(id);
        } else if (action === 'edit') {
          await customer.put(`/me/addresses/${id}`, { ...HOME, isDefault });
        } else {
          await customer.delete(`/me/addresses/${id}`);
          ids = ids.filter((kept) => kept !== id);
        }
        if (isDefault && ids.includes(id)) chosen = id;

        const { items } = await customer.get('/me/addresses');
        const expected = chosen && ids.includes(chosen) ? [chosen] : ids.slice(0, 1);
        expect(items.filter((item) => item.isDefault).map((item) => item.id)).toEqual(expected);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 6 });
  });
});
