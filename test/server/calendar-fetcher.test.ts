import { gzipSync } from 'node:zlib';
import { MAX_CALENDAR_BYTES } from '@tradesman/contract/rules/outside-calendars';
import { isPublicOrLoopback } from '@tradesman/dev/calendars';
import { createCalendarFetcher, isPublicHttps } from '@tradesman/server/adapters/calendar-fetcher';
import { expect, onTestFinished, test } from 'vitest';
import { calendarOf } from '../support/calendar';
import { fetchFromTestHosts, startCalendarHost } from '../support/calendar-host';

async function hostOf(answer) {
  const host = await startCalendarHost(answer);
  onTestFinished(host.stop);
  return host;
}

const redirectTo = (location: string) => (_request, response) => response.writeHead(302, { location }).end();
const compressed = (bytes: Buffer) => (_request, response) =>
  response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(bytes));

test('the rule allows public addresses over https alone, and development adds only loopback', () => {
  for (const address of ['93.184.215.14', '2a00:1450:4007::1']) {
    expect([isPublicHttps('https:', address), isPublicOrLoopback('http:', address)]).toEqual([true, false]);
  }
  for (const address of ['127.0.0.1', '127.8.9.10', '::1']) {
    expect([isPublicHttps('https:', address), isPublicOrLoopback('http:', address)]).toEqual([false, true]);
  }
  const others =
    `0.0.0.0 10.1.2.3 100.64.0.1 169.254.1.1 172.16.0.1 192.168.1.1 198.18.0.1 224.0.0.1 255.255.255.255
    :: ::a01:203 ::ffff:10.1.2.3 64:ff9b::a01:203 2002:a01:203:: fc00::1 fe80::1 ff02::1`.split(/\s+/);
  expect(others.filter((address) => isPublicOrLoopback('https:', address))).toEqual([]);
});

test('production refuses this machine, however it is written', async () => {
  const host = await hostOf(calendarOf());
  for (const name of ['127.0.0.1', 'localhost', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]']) {
    for (const protocol of ['http', 'https']) {
      const url = host.url.replace('http://127.0.0.1', `${protocol}://${name}`);
      await expect(createCalendarFetcher(isPublicHttps)(url)).rejects.toThrow('not_allowed');
    }
  }
  expect(host.requests).toBe(0);
});

test.each(['127.0.0.1', 'localhost'])('the rule is asked again after a redirect to %s', async (name) => {
  const target = await hostOf(compressed(calendarOf()));
  const { url } = await hostOf(redirectTo(target.url.replace('127.0.0.1', name)));
  let asked = 0;
  await expect(createCalendarFetcher(() => asked++ === 0)(url)).rejects.toThrow('not_allowed');
  expect(target.requests).toBe(0);
  expect(await createCalendarFetcher((_protocol, address) => address === '127.0.0.1')(url)).toEqual(
    calendarOf(),
  );
});

test.each([
  ['redirects', redirectTo('/again')],
  ['not_allowed', redirectTo('data:text/calendar,BEGIN:VCALENDAR')],
  ['refused', (_request, response) => response.writeHead(404).end(calendarOf())],
  ['unreachable', (_request, response) => response.writeHead(503).end(calendarOf())],
  ['unreachable', (_request, response) => response.write('BEGIN:', () => response.destroy())],
  ['too_large', compressed(Buffer.alloc(MAX_CALENDAR_BYTES + 1))],
])('a host that misbehaves gives %s', async (problem, answer) => {
  await expect(fetchFromTestHosts((await hostOf(answer)).url)).rejects.toThrow(problem);
});

test.each([
  ['never answers', () => {}],
  ['never finishes', (_request, response) => response.write('BEGIN:VCALENDAR')],
])('a host that %s is given up on', async (_how, answer) => {
  const impatient = createCalendarFetcher(isPublicOrLoopback, 100);
  await expect(impatient((await hostOf(answer)).url)).rejects.toThrow('unreachable');
});
