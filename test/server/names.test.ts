import { toOneLine } from '@tradesman/contract/text/one-line';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bookingRequest,
  newBooking,
  newCustomer,
  newParties,
  newTradesperson,
  PASSWORD,
} from '../support/people';
import { useServer } from './use-server';

const server = useServer();

test('a name with a break or a direction control, or with nothing to see, is refused with the cause', async () => {
  const customer = await newCustomer(server);
  const broken = ['Ann\nSmith', 'Ann\u2028Smith', 'Ann\u001b[0m', 'Ann\u202ehtimS', '\u2067Ann'];
  const invisible = ['\u200b', '\u200d', '\u3164', '\u2800 \ufe0f', '\u0301'];
  const blank = ['\u{1d159}', '\ufffc \u{13441}', '\u{e0002}', '\ufff0\ue000'];
  for (const displayName of [...broken, ...invisible, ...blank]) {
    const signUp = { email: 'ann@example.com', password: PASSWORD, role: 'customer', displayName };
    for (const { body } of [
      await customer.send('PATCH', '/me', { displayName }),
      await server.anonymous.send('POST', '/auth/signup', signUp),
    ])
      expect(body.error?.fields.displayName, JSON.stringify(displayName)).toMatch(/hidden character/);
  }
});

test('a service’s name is held to the same rule', async () => {
  const { send, serviceId } = await newTradesperson(server);
  const { body } = await send('PATCH', `/me/services/${serviceId}`, { name: 'Fix\na leak' });
  expect(body.error.fields.name).toMatch(/line break/);
});

test('real names stay exactly as they are spelt', async () => {
  const customer = await newCustomer(server);
  for (const displayName of [
    'علی\u200cرضا',
    'ශ්\u200dරී',
    'മോഹന്\u200d',
    '葛\u{e0100}城',
    'Nguye\u0302\u0303n O’Hare',
    'Zoé 👩🏽\u200d🔧 ❤\ufe0f',
    '🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}',
  ])
    expect((await customer.patch('/me', { displayName })).displayName).toBe(displayName);
  expect((await customer.patch('/me', { displayName: '\u200fדוד\u200b \n' })).displayName).toBe('דוד');
});

test('other short texts are put on one line for whoever reads them', async () => {
  const [customer, pro] = await newParties(server, { profile: { skills: ['Gas\u202e\tboilers'] } });
  const { id } = await newBooking(customer, pro, {
    status: 'confirmed',
    addressLine: '12 Rue Exemple\r\n75004 Paris',
    flat: '\u202e3B',
  });
  expect(await pro.get(`/bookings/${id}`)).toMatchObject({
    addressLine: '12 Rue Exemple 75004 Paris',
    flat: '3B',
  });
  const cancelled = await pro.patch(`/bookings/${id}/status`, {
    status: 'cancelled',
    reason: 'Ill.\n\nSorry',
  });
  expect(cancelled.cancelReason).toBe('Ill. Sorry');
  expect((await customer.get(`/tradespeople/${pro.id}`)).skills).toEqual(['Gas boilers']);
});

test('any text becomes a line without control or direction characters, and keeps its letters', () => {
  const unit = fc.oneof(
    fc.constantFrom('a', 'é', 'ب', ' ', '\u061c', '\ufeff'),
    fc.oneof(fc.nat(0x20), fc.integer({ min: 0x2000, max: 0x206f })).map((code) => String.fromCharCode(code)),
  );
  const property = fc.property(fc.string({ unit }), (text) => {
    const line = toOneLine(text);
    expect(line).not.toMatch(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/u);
    expect(line.match(/\p{L}/gu)).toEqual(text.match(/\p{L}/gu));
    expect(toOneLine(line)).toBe(line);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('whatever Unicode says may draw nothing is not a line of text, nor a description', async () => {
  const ignorable = Array.from({ length: 0x110000 }, (_, code) => String.fromCodePoint(code)).filter((each) =>
    /\p{Default_Ignorable_Code_Point}/u.test(each),
  );
  expect(ignorable.filter(toOneLine)).toEqual([]);

  const [customer, pro] = await newParties(server);
  const request = bookingRequest(pro, { description: '\u{1d159}\u200b'.repeat(10) });
  expect((await customer.send('POST', '/bookings', request)).body.error.fields).toHaveProperty('description');
});
