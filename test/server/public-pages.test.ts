import { ERROR_MESSAGES } from '@tradesman/contract/text/error-messages';
import { expect, test } from 'vitest';
import { openPage } from '../support/open-page';
import { newBooking, newCustomer, newOperator, newParties, newTradesperson } from '../support/people';
import { documentPhoto, judge, newQualification } from '../support/qualifications';
import { startTestServer } from '../support/test-server';
import { times } from '../support/times';
import { useServer } from './use-server';

const server = useServer();

const pageUrlOf = async ({ id }) => (await server.anonymous.get(`/tradespeople/${id}`)).pageUrl;
const read = async (path) => String(await server.anonymous.get(path));

async function open(url, languages?: string) {
  const page = await openPage(url, languages);
  const starts = [...page.source.matchAll(/start=(.*?)"/g)].map(([, start]) => decodeURIComponent(start));
  return { ...page, starts };
}

async function newReview(customer, pro, day, comment) {
  const { id: bookingId } = await newBooking(customer, pro, {
    status: 'in_progress',
    slotStart: `2027-01-${day}T09:00:00Z`,
  });
  server.clock.stopAt(new Date(`2027-01-${day}T10:00:00Z`));
  await pro.patch(`/bookings/${bookingId}/status`, { status: 'completed' });
  return customer.post('/reviews', { bookingId, stars: 4, comment });
}

async function addPastWork(pro) {
  const { url: photoUrl } = await pro.post('/photos', await documentPhoto());
  await pro.post('/me/past-work', { photoUrl });
  return photoUrl;
}

test('the page shows who they are, what was checked, prices, free times, past work and reviews, and nothing private', async () => {
  const [customer, pro] = await newParties(server);
  await pro.patch('/me', { phone: '+33 6 39 98 00 01' });
  const checked = await newQualification(pro);
  await judge(await newOperator(server), checked);
  await newQualification(pro, { title: 'Liability cover' });
  const photoUrl = await addPastWork(pro);
  for (const day of [11, 12, 13, 14, 15]) await newReview(customer, pro, day, 'Tidy work.');
  server.clock.stopAt(new Date('2027-01-18T12:30:00Z'));
  await newBooking(customer, pro, { slotStart: '2027-01-19T09:00:00Z' });

  const url = await pageUrlOf(pro);
  const { text, source, starts, headers } = await open(url);
  expect(url).toMatch(new RegExp(`^${server.url}/p/marais-plumbing-\\w{6}$`));
  for (const shown of [
    '4.0 5 reviews from 1 customer',
    'Gas certificate Checked on 7 Jan 2027',
    'Liability cover Self-declared',
    'Kept 5 of 5 appointments',
    'Fix a leak · Paris time Today 16:00 Tomorrow 09:00 Tomorrow 11:00',
    'Fix a leak 1 h from €70',
    'Leaks, boilers and bathrooms.',
    'Camille D. ★★★★ ☆ Fix a leak · January 2027 Tidy work.',
    'Mon–Fri 09:00–17:00',
    'Book Marais Plumbing',
  ])
    expect(text).toContain(shown);
  const { slots } = await customer.get(`/tradespeople/${pro.id}/slots?from=2027-01-18&to=2027-01-19&first=3`);
  expect(starts).toEqual(slots.map(({ start }) => start));
  expect(source).toContain(`<meta property="og:image" content="${server.url}${photoUrl}"`);
  expect(JSON.parse(/ld\+json">(.*?)</.exec(source)![1])).toMatchObject({
    '@type': 'Plumber',
    name: 'Marais Plumbing',
    url,
    aggregateRating: { ratingValue: 4, reviewCount: 5 },
  });
  for (const hidden of [
    pro.email,
    '+33',
    'Durand',
    'Rue Exemple',
    checked.number,
    checked.photoUrl,
    customer.id,
  ])
    expect(source).not.toContain(hidden);
  expect(headers.get('content-security-policy')).toContain("script-src 'none'");
});

test('it follows the visitor’s language and region, and else its owner’s language', async () => {
  const pro = await newTradesperson(server);
  const url = await pageUrlOf(pro);
  expect((await open(url, 'de-DE,fr-CH;q=0.8')).text).toContain('heure de Paris Aujourd’hui 14:00');
  expect((await open(url, 'en-US,en;q=0.9')).text).toContain('Today 02:00 PM');
  expect((await open(url, 'en-;;,x')).text).toContain('Today 14:00');
  await pro.patch('/me', { language: 'fr' });
  expect((await open(url, '*')).source).toContain('<html lang="fr">');
});

test('the fullest profile stays under 30 kB, and its text stays text', async () => {
  const typed = (length, start = '') => `${start}"></script><i>`.padEnd(length, ' très long');
  const customer = await newCustomer(server, typed(80));
  const pro = await newTradesperson(server, {
    displayName: typed(80),
    profile: { bio: typed(2000), skills: await times(30, (index) => typed(60, index)) },
    service: { name: typed(100) },
  });
  await times(49, () => pro.post('/me/services', { name: typed(100), priceFrom: 9999.99, currency: 'EUR' }));
  await times(20, () => newQualification(pro, { title: typed(100), issuer: typed(100) }));
  await times(12, () => addPastWork(pro));
  for (const day of [11, 12, 13, 14, 15, 18]) {
    const { id } = await newReview(customer, pro, day, typed(1000));
    await pro.put(`/reviews/${id}/reply`, { text: typed(1000) });
  }

  const url = await pageUrlOf(pro);
  const { source, text } = await open(url, 'fr');
  expect(Buffer.byteLength(source)).toBeLessThan(30_000);
  expect(text).toContain('Voir les 50 prestations');
  expect(source.match(/<\/script>|<i>/g)).toEqual(['</script>']);
  expect((await open(url.replace('/p/', '/cards/'))).source.match(/<\/script>|<i>/g)).toEqual(['</script>']);
});

test('a link still leads there after a change of name, in capitals, or with the full stop of its sentence', async () => {
  const pro = await newTradesperson(server);
  const slug = (await pageUrlOf(pro)).split('/').at(-1);
  await pro.patch('/me', { displayName: 'Υδραυλικός Νίκος' });
  const url = `${server.url}/p/ydraylikos-nikos-${slug.slice(-6)}`;
  expect(await pageUrlOf(pro)).toBe(url);
  for (const typed of [slug, slug.toUpperCase(), `${slug}.`, `${slug}_`, slug.slice(-6)]) {
    expect(await open(`${server.url}/p/${typed}`)).toMatchObject({ status: 200, url });
    expect(await server.anonymous.get(`/pages/${typed}`)).toEqual({ tradespersonId: pro.id });
  }
  expect(await open(`${url}/`)).toMatchObject({ status: 200, url });
  expect(await open(`${url}/?from=chat/`)).toMatchObject({ status: 200, url: `${url}?from=chat/` });
});

test('a browser is told of a broken link in a page that leads on, and a program in JSON', async () => {
  for (const path of ['/p', '/p/marais/x', '/p/marais%', `/p/${'a'.repeat(300)}`, '/nothing']) {
    expect(await open(server.url + path), path).toMatchObject({
      status: 404,
      text: expect.stringContaining('We could not find that. Open the app'),
    });
    expect((await server.anonymous.send('GET', path)).code, path).toBe('not_found');
  }
});

test.each([
  [{ profile: { active: false } }, 'Not taking bookings at the moment.'],
  [{ availability: { rules: [] } }, 'No free time in the next 60 days.'],
  [{ service: { durationMinutes: 600 } }, 'No free time in the next 60 days.'],
])('with %j it says so, and offers someone else', async (setUp, truth) => {
  const { text, starts } = await open(await pageUrlOf(await newTradesperson(server, setUp)));
  expect(text).toContain(truth);
  expect(text).toContain('Find another tradesperson');
  expect(starts).toEqual([]);
});

test('search engines are let in only on request, and all goes with a suspension or deletion', async () => {
  const [pro, operator] = await Promise.all([newTradesperson(server), newOperator(server)]);
  const url = await pageUrlOf(pro);
  const state = async () => {
    const pages = await Promise.all(
      ['/p/', '/cards/', '/pages/'].map((path) => open(url.replace('/p/', path))),
    );
    return {
      statuses: pages.map(({ status }) => status),
      robots: pages[0].headers.get('x-robots-tag'),
      named: pages[0].source.includes('Marais'),
      listed: (await read('/sitemap.xml')).includes(`<loc>${url}</loc>`),
    };
  };
  const unlisted = { statuses: [200, 200, 200], robots: 'noindex', named: true, listed: false };
  const listed = { ...unlisted, robots: null, listed: true };
  const gone = { ...unlisted, statuses: [404, 404, 404], named: false };
  expect(await state()).toEqual(unlisted);

  await pro.patch('/me/page', { indexable: true });
  await pro.put('/me/profile', await pro.patch('/me/page', {}));
  expect(await state()).toEqual(listed);
  expect(await read('/robots.txt')).toContain(`Disallow: /\nSitemap: ${server.url}/sitemap.xml\n`);

  await operator.put(`/operator/accounts/${pro.id}/suspension`, { reason: 'Threats' });
  expect(await state()).toEqual(gone);
  await operator.post(`/operator/accounts/${pro.id}/restoration`, { reason: 'A mistake' });
  expect(await state()).toEqual(listed);
  await pro.delete('/me');
  expect(await state()).toEqual(gone);
  expect((await open(url)).text).toContain('This profile is no longer available');
});

test('a browser past the rate limit is told so in a page', async () => {
  const limited = await startTestServer({
    settings: { databaseUrl: server.databaseUrl, limitRequestRates: true },
  });
  await open(`${limited.url}/p/nobody`);
  await server.db.updateTable('rateLimits').set({ hits: 3000 }).execute();
  const refused = await open(`${limited.url}/p/nobody`);
  await server.db.deleteFrom('rateLimits').execute();
  await limited.stop();
  expect(refused).toMatchObject({
    status: 429,
    source: expect.stringContaining(`<h1>${ERROR_MESSAGES.rate_limited.en}`),
  });
});

test('the files that open links in the installed apps are served once those are set', async () => {
  const [apple, android] = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'];
  for (const path of [apple, android]) expect((await server.anonymous.send('GET', path)).status).toBe(404);

  const androidApp = { packageName: 'org.example.booking', fingerprints: ['14:6D'] };
  const withApps = await startTestServer({
    settings: { databaseUrl: server.databaseUrl, appleAppId: 'ABCDE12345.org.example.booking', androidApp },
  });
  const files = await Promise.all([apple, android].map((path) => withApps.anonymous.get(path)));
  await withApps.stop();
  expect(files).toEqual([
    {
      applinks: {
        details: [
          { appIDs: ['ABCDE12345.org.example.booking'], components: [{ '/': '/p/*' }, { '/': '/app/*' }] },
        ],
      },
    },
    [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'org.example.booking',
          sha256_cert_fingerprints: ['14:6D'],
        },
      },
    ],
  ]);
});
