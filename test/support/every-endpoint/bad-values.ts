import fc from 'fast-check';
import { JPEG } from './valid-request';

const cursor = (key: unknown) => Buffer.from(JSON.stringify(key) ?? '').toString('base64url');

// prettier-ignore
const oddText = fc.constantFrom(
  '', ' ', '\0', 'a long text with \0 in it', 'half a pair: \ud83d', '\u202e\u200d\ufeff', 'e' + '\u0301'.repeat(70), '\ufdfa'.repeat(60),
  '👨‍👩‍👧‍👦'.repeat(8), 'İıſẞ', '%_\\', "'; drop table users; --", "a:* & !(b | '", '{"a",NULL}', '<script>alert(1)</script>',
  'x\r\nBcc: someone@example.com', '__proto__', 'constructor', '../../..', '%zz', '9'.repeat(30), 'ab '.repeat(60),
  'x'.repeat(499), '🔧'.repeat(499), 'x'.repeat(5000), 'x'.repeat(20_000),
  '00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', 'Mars/Olympus', '+01:00', '24:01',
);
// prettier-ignore
const oddDate = fc.constantFrom(
  '2027-02-29', '2027-13-01', '0000-01-01', '2000-01-01', '2099-12-31', '9999-12-31', '2027-02-30T10:00:00Z', '2027-01-11T24:00:00Z',
  '2027-06-30T23:59:60Z', '2027-01-11T09:00:00+23:59', '2027-01-11T09:00:00.1234567890123Z', '2027-01-11T09:00:00',
  '2000-01-01T00:00:00Z', '2099-12-31T23:59:59-23:59', '+275760-09-13T00:00:00Z', '0000-01-01T00:00:00Z', 'infinity',
);
// prettier-ignore
const oddNumber = fc.constantFrom<unknown>(
  0, -1, 0.5, 0.001, 90, -90, 180, -180, 100, 2 ** 31, 2 ** 53 - 1, -(2 ** 53 - 1), 1e21, 1e308, -1e308, 5e-324, 1e-200, 'NaN', 'Infinity', '1e999', '0x10',
);
const scalar = fc.oneof(oddText, oddDate, oddNumber, fc.constantFrom(null, undefined, true));

export const badValue = fc.oneof(
  { arbitrary: scalar, weight: 5 },
  fc.string({ unit: 'binary' }),
  fc.jsonValue(),
  fc.array(scalar, { maxLength: 3 }),
  scalar.map((item) => Array(400).fill(String(item).slice(0, 20))),
);

/** Of the right type, so that more of them get past the schema and reach the SQL. */
export function badValueLike(name: string, good: unknown) {
  if (name === 'cursor') return fc.oneof(scalar, fc.array(scalar, { maxLength: 4 })).map(cursor);
  if (typeof good === 'number') return oddNumber;
  return /^\d{4}-\d\d-/.test(String(good)) ? oddDate : oddText;
}

export const badJson = fc
  .oneof(
    fc.constantFrom(
      '',
      '{',
      'null',
      '[]',
      '"text"',
      '{"a":1e999}',
      '{"__proto__":{"isOperator":true}}',
      '\ufeff{}',
    ),
    fc.constantFrom(
      '['.repeat(30_000) + ']'.repeat(30_000),
      '{"a":'.repeat(10_000) + '1' + '}'.repeat(10_000),
    ),
    fc.constant(JSON.stringify({ text: 'x'.repeat(200_000) })),
    fc.uint8Array(),
  )
  .map((content) => Buffer.from(content));

function claimingSize([width, height]: [number, number]) {
  const bytes = Buffer.from(JPEG);
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(height, frame + 5);
  bytes.writeUInt16BE(width, frame + 7);
  return bytes;
}

const side = fc.constantFrom(0, 1, 6000, 30_000, 65_535);
const offset = fc.nat(JPEG.length - 1);

export const badImage = fc.oneof(
  offset.map((length) => JPEG.subarray(0, length)),
  fc.tuple(offset, fc.nat(255)).map(([at, byte]) => Buffer.from(JPEG).fill(byte, at, at + 1)),
  fc.tuple(side, side).map(claimingSize),
  fc.constant(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99999" height="99999"/>')),
  badJson,
);
