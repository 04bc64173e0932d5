import { once } from 'node:events';
import { copyFile, readdir, readFile } from 'node:fs/promises';
import { request as httpsRequest } from 'node:https';
import { join } from 'node:path';
import { connect } from 'node:tls';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { freePort } from '@tradesman/dev/ports';
import { requireWebApp } from '@tradesman/server/http/web-app';
import { Agent, fetch } from 'undici';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { AS_CALENDAR, calendarOf, eventAt } from '../support/calendar';
import { startCalendarHost } from '../support/calendar-host';
import { newInvoice } from '../support/invoices';
import { invoicePdf } from '../support/pdf';
import { newOwnJob, newTradesperson, PASSWORD, visitAt } from '../support/people';
import {
  prepareSite,
  runProductionServer,
  SERVER_FOLDER,
  writeCertificate,
  type Site,
} from '../support/production-server';

let site: Site;
beforeAll(async () => void (site = await prepareSite()));
afterAll(() => site.remove());

const account = (email: string) => JSON.stringify({ email, password: PASSWORD, role: 'customer' });

test('the bundle holds the server and the contract, and nothing from dev/ or test/', async () => {
  const read = (file: string) => readFile(join(SERVER_FOLDER, 'dist', file), 'utf8');
  const { sources } = JSON.parse(await read('main.js.map'));
  expect(sources.filter((path) => !/^\.\.\/(\.\.\/contract\/)?src\//.test(path))).toEqual([]);
  expect(await read('main.js')).not.toMatch(/@tradesman\/|\/dev\/(clock|mail|map)/);
  expect(await readdir(join(SERVER_FOLDER, 'dist'))).toEqual([
    'calendar-thread.js',
    'calendar-thread.js.map',
    'main.js',
    'main.js.map',
    'migrations',
  ]);
});

test('the guide names every extension that the migrations create', async () => {
  const guide = await readFile(join(SERVER_FOLDER, '../docs/running.md'), 'utf8');
  const folder = join(SERVER_FOLDER, 'dist/migrations');
  const scripts = await Promise.all(
    (await readdir(folder)).map((file) => readFile(join(folder, file), 'utf8')),
  );
  const extensions = scripts.join().match(/(?<=create extension if not exists )\w+/g)!;
  expect(extensions.filter((name) => !guide.includes(`\`${name}\``))).toEqual([]);
});

describe('refuses to start', () => {
  async function refusal(settings) {
    const server = runProductionServer(settings);
    expect(await server.exitCode).toBe(1);
    return server.output();
  }

  test('naming every faulty setting at once, and quoting none', async () => {
    const output = await refusal({
      DATABASE_URL: 'mysql://user:secret@localhost/db',
      PORT: 'eighty',
      PUBLIC_URL: 'http://booking.example',
    });
    expect(output.match(/^(Set )?[A-Z_]{4,}/gm)).toEqual([
      'DATABASE_URL',
      'PORT',
      'PUBLIC_URL',
      'SMTP_URL',
      'MAIL_FROM',
      'Set TLS_CERT_FILE',
    ]);
    expect(output).not.toContain('secret');
  });

  test('with the key of another certificate', async () => {
    const { TLS_KEY_FILE } = (await writeCertificate(site.folder, 'other')).settings;
    expect(await refusal({ ...site.settings, TLS_KEY_FILE })).toContain(
      'TLS_KEY_FILE is not the key of TLS_CERT_FILE',
    );
  });

  test('without the web app’s build, saying how to make it', () => {
    expect(() => requireWebApp(join(site.folder, 'dist'))).toThrow(/not built.*npm run build/);
  });

  test('without its database', async () => {
    const DATABASE_URL = `postgres://user@127.0.0.1:${await freePort('127.0.0.1')}/db`;
    expect(await refusal({ ...site.settings, DATABASE_URL })).toMatch(/Check DATABASE_URL.*ECONNREFUSED/);
  });
});

describe('two servers started together on an empty database, one with TLS and one behind a proxy', () => {
  let direct, proxied, proxiedUrl, metricsUrl, dispatcher;
  const get = (path, headers = {}) => fetch(site.url + path, { dispatcher, headers, redirect: 'manual' });
  const post = (path, body) =>
    fetch(site.url + path, {
      dispatcher,
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });
  const signUp = async (email) => ({
    authorization: `Bearer ${(await (await post('/auth/signup', account(email))).json()).token}`,
  });

  beforeAll(async () => {
    const [PORT, METRICS_PORT] = (await Promise.all([freePort('127.0.0.1'), freePort('127.0.0.1')])).map(
      String,
    );
    const { TLS_CERT_FILE, TLS_KEY_FILE, ...plain } = site.settings;
    direct = runProductionServer({ ...site.settings, METRICS_PORT });
    proxied = runProductionServer({ ...plain, PORT, TRUSTED_PROXIES: '127.0.0.1' });
    proxiedUrl = `http://127.0.0.1:${PORT}`;
    metricsUrl = `http://127.0.0.1:${METRICS_PORT}/metrics`;
    dispatcher = new Agent({ connect: { ca: site.certificate } });
    await Promise.all([direct.ready(), proxied.ready()]);
  }, 300_000);
  afterAll(() => Promise.all([direct.stop(), proxied.stop()]));

  test('both answer with HSTS', async () => {
    for (const { status, headers } of [await get('/health'), await fetch(`${proxiedUrl}/health`)])
      expect([status, headers.get('strict-transport-security')]).toEqual([
        200,
        'max-age=31536000; includeSubDomains',
      ]);
  });

  test('TLS 1.1 is refused', async () => {
    const socket = connect({
      host: '127.0.0.1',
      port: Number(site.settings.PORT),
      minVersion: 'TLSv1',
      maxVersion: 'TLSv1.1',
      ciphers: 'DEFAULT@SECLEVEL=0',
    });
    expect((await once(socket, 'error'))[0].code).toBe('ERR_SSL_TLSV1_ALERT_PROTOCOL_VERSION');
  });

  test('the towns are loaded once, and mail goes out by SMTP', async () => {
    const { features } = await (
      await get('/geocode?q=Ouagadougou', await signUp('first@example.com'))
    ).json();
    expect(features.filter(({ properties }) => properties.name === 'Ouagadougou')).toHaveLength(1);

    await post('/auth/reset', JSON.stringify({ email: 'first@example.com' }));
    await expect
      .poll(() => site.smtp.items)
      .toContainEqual(
        expect.objectContaining({ to: 'first@example.com', text: expect.stringMatching(/\d{8}/) }),
      );
  });

  test('an invoice is drawn with the fonts that are installed', async () => {
    const pro = await newTradesperson({ url: proxiedUrl }, { displayName: 'Юрий Ёлкин' });
    const job = await newOwnJob(pro, { visits: [visitAt(shift(new Date(), DAY).toISOString())] });
    expect((await invoicePdf(pro, await newInvoice(pro, job.id))).text).toContain('Юрий Ёлкин Invoice');
  });

  test('a calendar file is read, and no calendar is fetched from this machine', async () => {
    const plumber = JSON.stringify({
      email: 'plumber@example.com',
      password: PASSWORD,
      role: 'tradesperson',
    });
    const { token } = await (await post('/auth/signup', plumber)).json();
    const add = (body, type) =>
      fetch(`${site.url}/me/calendars`, {
        dispatcher,
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, ...type },
        body,
      });
    const file = calendarOf(eventAt(Date.now()));
    expect(await (await add(file, AS_CALENDAR)).json()).toMatchObject({ busyTimes: 1 });

    const host = await startCalendarHost(file);
    const { status } = await add(JSON.stringify({ url: host.url }), { 'content-type': 'application/json' });
    host.stop();
    expect([status, host.requests]).toEqual([422, 0]);
  });

  test('every path of the web app is its page, under a strict policy', async () => {
    expect((await get('/')).headers.get('location')).toBe('/app/');
    const page = await get('/app/booking/123');
    expect(await page.text()).toBe(await (await get('/app/')).text());
    expect(page.headers.get('content-security-policy')).toMatch(
      /^default-src 'none'; script-src 'self' 'sha256-[\w+/=]+';/,
    );
    expect(page.headers.get('cache-control')).toBe('no-cache');
    expect(
      (await get('/app/', { 'if-none-match': page.headers.get('etag'), 'cache-control': 'max-age=0' }))
        .status,
    ).toBe(304);
    expect((await get('/app/sw.js')).headers.get('cache-control')).toBe('no-cache');
  });

  test.each(['br', 'gzip'])('its script comes as %s, to be kept for a year', async (encoding) => {
    const [, script] = /<script src="(.+?)"/.exec(await (await get('/app/')).text())!;
    const reply = await get(script, { 'accept-encoding': encoding });
    expect(await reply.text()).toContain('function');
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'content-encoding': encoding,
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  test.each(['/dev/mail', '/metrics', '/app/gone.js', '/app/..%2fpackage.json'])(
    '%s is not served',
    async (path) => {
      expect((await get(path)).status).toBe(404);
    },
  );

  test('metrics are on their own port', async () => {
    const metrics = await (await fetch(metricsUrl)).text();
    expect(metrics).toContain(
      'http_request_duration_seconds_count{method="GET",route="/health",status="200"} 1',
    );
    expect(metrics).toMatch(/^tasks_queued \d+$/m);
  });

  test('a renewed certificate is served without a restart, once its key is there too', async () => {
    const { TLS_CERT_FILE, TLS_KEY_FILE } = site.settings;
    const renewed = await writeCertificate(site.folder, 'renewed');
    async function servedName() {
      const ca = [site.certificate, renewed.pem];
      const socket = connect({ host: '127.0.0.1', port: Number(site.settings.PORT), ca });
      await once(socket, 'secureConnect');
      const name = socket.getPeerCertificate().subject.CN;
      socket.destroy();
      return name;
    }

    await copyFile(renewed.settings.TLS_CERT_FILE, TLS_CERT_FILE);
    await expect.poll(direct.output).toContain('the old one stays');
    expect(await servedName()).toBe('site');
    await copyFile(renewed.settings.TLS_KEY_FILE, TLS_KEY_FILE);
    await expect.poll(servedName).toBe('renewed');

    site.certificate = renewed.pem;
    dispatcher = new Agent({ connect: { ca: renewed.pem } });
  });

  test('SIGTERM ends streams, finishes an open request, and exits cleanly', async () => {
    const stream = await get('/notifications/stream', await signUp('second@example.com'));
    const open = httpsRequest(`${site.url}/auth/signup`, {
      method: 'POST',
      ca: site.certificate,
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(open, 'continue');

    const exitCode = direct.stop();
    await stream.text();
    const [reply] = await once(open.end(account('last@example.com')), 'response');
    expect(reply.resume().statusCode).toBe(201);
    expect(await exitCode).toBe(0);
    expect(direct.output()).not.toMatch(/@example\.com|Ouagadougou/);
  });
});
