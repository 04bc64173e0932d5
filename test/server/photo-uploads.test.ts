import { createHash } from 'node:crypto';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { claimPhotos } from '@tradesman/server/modules/photos/claim-photos';
import { reEncode } from '@tradesman/server/modules/photos/re-encode';
import fc from 'fast-check';
import { sql } from 'kysely';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { newBooking, newCustomer, newTradesperson, THURSDAY_NOON, type Person } from '../support/people';
import { picture, uploadPhoto } from '../support/photos';
import { useOwnServer } from './use-server';

const server = useOwnServer();
let customer: Person;
beforeAll(async () => void (customer = await newCustomer(server)));

const jpeg = await picture().jpeg().toBuffer();

/** The same bytes at each run. */
const noise = (outputLength: number) => createHash('shake256', { outputLength }).update('noise').digest();

async function served(upload: Buffer, query = '') {
  const { url } = await customer.post('/photos', upload);
  return sharp(await customer.get(url + query));
}

/** A small file whose header claims a large picture. */
async function claiming(side: number, progressive: boolean, chromaSubsampling = '4:2:0') {
  const bytes = await picture().jpeg({ progressive, chromaSubsampling }).toBuffer();
  const frame = bytes.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  bytes.writeUInt16BE(side, frame + 5);
  bytes.writeUInt16BE(side, frame + 7);
  return bytes;
}

test('a photo stored 400×300 with orientation 6 and a GPS tag is served upright at 300×400, with no tag', async () => {
  const upload = await picture(400, 300)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 24/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await sharp(upload).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

  const photo = await served(upload);
  const { width, height, exif, xmp, icc, orientation } = await photo.metadata();
  expect({ width, height, exif, xmp, icc, orientation }).toEqual({ width: 300, height: 400 });
  const [red] = await photo.extract({ left: 290, top: 10, width: 1, height: 1 }).raw().toBuffer();
  expect(red).toBeGreaterThan(200);
});

test('a large progressive CMYK photo is served smaller and in sRGB, and has a square thumbnail', async () => {
  const upload = await picture(2100, 340).toColourspace('cmyk').jpeg({ progressive: true }).toBuffer();
  expect(await (await served(upload)).metadata()).toMatchObject({ width: 2048, space: 'srgb' });
  expect(await (await served(upload, '?size=thumbnail')).metadata()).toMatchObject({
    width: 320,
    height: 320,
  });
});

test('a photo of many kilobytes is served byte for byte as it was stored', async () => {
  const raw = { width: 600, height: 600, channels: 3 } as const;
  const upload = await sharp(noise(600 * 600 * 3), { raw })
    .jpeg()
    .toBuffer();
  const { image } = await reEncode(upload);
  expect(image.length).toBeGreaterThan(100_000);

  const { url } = await customer.post('/photos', upload);
  expect(image.equals(await customer.get(url))).toBe(true);
});

test('a photo of noise, which re-encoding would double, is stored in at most 500 kB', async () => {
  const raw = { width: 2048, height: 1536, channels: 3 } as const;
  const upload = await sharp(noise(2048 * 1536 * 3), { raw })
    .jpeg({ quality: 30 })
    .toBuffer();
  const { size, width, height } = await (await served(upload)).metadata();
  expect(size).toBeLessThanOrEqual(500 * 1024);
  expect([width, height]).toEqual([1040, 780]);
});

test.each([
  ['a PNG', await picture().png().toBuffer(), 'unsupported_type', 'not a JPEG'],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'unsupported_type', 'not a JPEG'],
  ['an empty file', Buffer.alloc(0), 'unsupported_type', 'not a JPEG'],
  ['a JPEG cut in its header', jpeg.subarray(0, 40), 'invalid', 'cut short'],
  ['a JPEG cut in its pixels', jpeg.subarray(0, -300), 'invalid', 'cut short'],
  ['a picture of 900 megapixels', await claiming(30_000, false), 'too_large', '64 megapixels'],
  ['a progressive one of 36', await claiming(6000, true), 'too_large', '25 megapixels'],
  ['one of 16 in full colour', await claiming(4000, true, '4:4:4'), 'too_large', '13 megapixels'],
])('%s is refused with its cause', async (_name, upload, code, cause) => {
  const { body } = await customer.send('POST', '/photos', upload);
  expect(body.error).toMatchObject({ code, message: expect.stringContaining(cause) });
});

test('5 MB is accepted, and one byte more is not', async () => {
  const padded = (length: number) => Buffer.concat([jpeg], length);
  expect((await customer.send('POST', '/photos', padded(5 * 1024 * 1024))).status).toBe(201);
  expect((await customer.send('POST', '/photos', padded(5 * 1024 * 1024 + 1))).code).toBe('too_large');
});

test('a JPEG with any byte changed is stored or refused, and never fails the server', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(400), fc.nat(255), async (at, byte) => {
      const { status } = await customer.send('POST', '/photos', jpeg.with(at, byte));
      expect([201, 400, 413, 415]).toContain(status);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('photos that were never attached go after a day', async () => {
  const [loose, attached, ofFailedBooking] = [
    await uploadPhoto(customer),
    await uploadPhoto(customer),
    await uploadPhoto(customer),
  ];
  const now = new Date(THURSDAY_NOON);
  await newBooking(customer, await newTradesperson(server), { photoUrls: [attached] });
  await claimPhotos(server.db, { ownerId: customer.id, urls: [ofFailedBooking], use: 'job', field: '' }, now);
  const statuses = () =>
    Promise.all(
      [loose, attached, ofFailedBooking].map(async (url) => (await customer.send('GET', url)).status),
    );

  await server.travelTo(shift(now, DAY - 1));
  expect(await statuses()).toEqual([200, 200, 200]);
  await server.travelTo(shift(now, DAY));
  expect(await statuses()).toEqual([404, 200, 404]);
});

test('an account holds at most 100 unused uploads, even when they arrive together', async () => {
  const hoarder = await newCustomer(server);
  const createdAt = new Date(THURSDAY_NOON);
  const row = {
    ownerId: hoarder.id,
    image: jpeg,
    thumbnail: jpeg,
    createdAt,
    expiresAt: shift(createdAt, DAY),
  };
  await server.db.insertInto('photos').values(Array(98).fill(row)).execute();

  const replies = await Promise.all([1, 2, 3, 4].map(() => hoarder.send('POST', '/photos', jpeg)));
  expect(replies.filter((reply) => reply.status === 201)).toHaveLength(2);
  expect(replies.find((reply) => reply.code === 'rate_limited')?.headers.get('retry-after')).toBe('86400');
});

test('an account holds at most 200 MB of photos, even when they arrive together', async () => {
  const hoarder = await newCustomer(server);
  const { image, thumbnail } = await reEncode(jpeg);
  const filled = 200 * 2 ** 20 - 2 * (image.length + thumbnail.length);
  // Compressed, the filler takes next to no room on the disk.
  await sql`alter table photos alter image set storage extended`.execute(server.db);
  for (let left = filled; left > 0; left -= 10e6) {
    const filler = sql<Buffer>`convert_to(repeat('x', ${Math.min(left, 10e6)}), 'UTF8')`;
    const row = {
      ownerId: hoarder.id,
      use: 'job',
      thumbnail: Buffer.alloc(0),
      createdAt: server.clock.now(),
    } as const;
    await server.db
      .insertInto('photos')
      .values({ ...row, image: filler })
      .execute();
  }

  const replies = await Promise.all([1, 2, 3, 4].map(() => hoarder.send('POST', '/photos', jpeg)));
  expect(replies.map(({ status }) => status).sort((a, b) => a - b)).toEqual([201, 201, 413, 413]);
  expect(replies.find(({ code }) => code)?.body.error.message).toContain('200 MB');
  expect((await customer.send('POST', '/photos', jpeg)).status).toBe(201);
});
