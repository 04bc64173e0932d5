import { DAY } from '@tradesman/contract/rules/durations';
import { describe, expect, test } from 'vitest';
import { linkOf, openPage } from '../support/open-page';
import {
  afterNoon,
  inboxOf,
  newBooking,
  newOperator,
  newOwnJob,
  newParties,
  newTradesperson,
  PASSWORD,
  visitAt,
} from '../support/people';
import { enquiryTo, quoteOf, THREE_DAYS } from '../support/quotes';
import { useServer } from './use-server';

const server = useServer();

const textAt = async (url, language?) => (await openPage(url, language)).text;
const statusesOf = (...urls) => Promise.all(urls.map(async (url) => (await openPage(url)).status));
const answer = (url, { id }, given) => openPage(`${url}/quotes/${id}/${given}`, 'en-GB', 'POST');
const setClock = (instant) => server.clock.stopAt(new Date(instant));

async function followedBooking(changes = {}) {
  const [customer, pro] = await newParties(server);
  const booking = await newBooking(customer, pro, changes);
  return { customer, pro, booking, url: await linkOf(customer, booking.jobId) };
}

test('the page follows a visit from its request to its end', async () => {
  const { customer, pro, booking, url } = await followedBooking();
  const path = `/bookings/${booking.id}` as const;
  const reloadsIn = async (address = url) => (await openPage(address)).headers.get('refresh');
  expect(await textAt(url)).toContain('Marais Plumbing Fix a leak Requested Mon 11 Jan 10:00–11:00');
  await pro.patch(`${path}/status`, { status: 'confirmed' });
  expect(await textAt(url, 'fr-FR')).toContain('Confirmé Lun. 11 janv. 10:00–11:00');
  expect(await reloadsIn()).toBe('3600');

  const proposal = await pro.post(`${path}/proposals`, { slotStart: '2027-01-12T13:00:00Z' });
  expect(await textAt(url)).toContain('Confirmed Mon 11 Jan');
  await customer.patch(`${path}/proposals/${proposal.id}`, { status: 'accepted' });
  expect(await textAt(url)).toContain('Confirmed Moved Tue 12 Jan 14:00–15:00');

  setClock('2027-01-12T12:40:00Z');
  await pro.put(`${path}/delay`, { minutes: 20 });
  expect(await textAt(url)).toContain('Running late Today Expected at 14:20 It was booked for 14:00.');
  await pro.post(`${path}/on-my-way`);
  await pro.put(`${path}/delay`, { minutes: 0 });
  expect(await textAt(url)).toContain('On the way Today 14:00–15:00 Set off at 13:40.');
  expect([await reloadsIn(), await reloadsIn(`${url}?still=true`)]).toEqual(['60', null]);

  await pro.patch(`${path}/status`, { status: 'in_progress' });
  expect(await textAt(url)).toContain('Started Today');
  await pro.patch(`${path}/status`, { status: 'completed' });
  expect(await textAt(url)).toContain('Done Today');
  expect(await reloadsIn()).toBeNull();
});

test('a new password ends its owner’s links and no others, and tells them once', async () => {
  const { pro, booking, url } = await followedBooking();
  const shared = await linkOf(pro, booking.jobId);
  const password = 'a spanner in the works';
  await pro.put('/me/password', { currentPassword: PASSWORD, password });
  await pro.put('/me/password', { currentPassword: password, password: PASSWORD });
  expect(await statusesOf(shared, url, await linkOf(pro, booking.jobId))).toEqual([404, 200, 200]);
  expect((await inboxOf(pro)).filter(({ kind }) => kind === 'account')).toMatchObject([
    { title: 'Your links to jobs have ended' },
  ]);
});

test('either party’s page holds nothing private, runs nothing, and is not cached, indexed or referred', async () => {
  const door = {
    flat: 'Flat 9Z',
    accessNotes: 'Code 4721',
    contactName: 'Arthur',
    contactPhone: '0639980077',
  };
  const { customer, pro, booking, url } = await followedBooking({ ...door, status: 'confirmed' });
  await pro.patch('/me', { displayName: '<script>Marais</script>', phone: '+33639980001' });
  await customer.post(`/bookings/${booking.id}/messages`, { text: 'The key is under the mat.' });
  const quote = await pro.post(`/jobs/${booking.jobId}/quotes`, quoteOf(987));
  expect(url).toMatch(new RegExp(`^${server.url}/j/[\\da-f]{32}$`));

  for (const address of [url, await linkOf(pro, booking.jobId)]) {
    const { source, headers } = await answer(address, quote, 'accept');
    expect(source).toContain('&lt;script&gt;Marais');
    expect(source).not.toMatch(
      /<script|Exemple|9Z|Code 4721|Arthur|6399800|Camille|kitchen|the mat|€|Labour/,
    );
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex',
    });
  }
  expect((await customer.get(`/jobs/${booking.jobId}`)).quotes).toMatchObject([{ status: 'open' }]);
  const exported = await customer.get('/me/export');
  expect(exported.jobLinks).toMatchObject([{ jobId: booking.jobId }]);
  expect(JSON.stringify(exported)).not.toContain(url.slice(-32));
});

test('sharing again keeps a link, replacing ends only the caller’s, and a late repeat replaces nothing', async () => {
  const { customer, pro, booking, url } = await followedBooking();
  const replace = async (key) =>
    (await customer.post(`/jobs/${booking.jobId}/link`, undefined, { 'idempotency-key': key })).url;
  const [pros, again] = await Promise.all([linkOf(pro, booking.jobId), linkOf(pro, booking.jobId)]);
  expect([again, await linkOf(customer, booking.jobId)]).toEqual([pros, url]);

  const [second, third] = [await replace('a'), await replace('b')];
  expect(await replace('a')).toBe(third);
  expect(await statusesOf(url, second, third, `${third}).`, pros)).toEqual([404, 404, 200, 200, 200]);
  expect(await textAt(url)).toContain('This link no longer works');
});

test('a job with no booking says whether one may still come', async () => {
  const [customer, pro] = await newParties(server);
  const [{ id }] = (await customer.post('/enquiries', enquiryTo([pro]))).jobs;
  const url = await linkOf(customer, id);
  expect(await textAt(url)).toContain('No visit is booked yet.');
  await pro.patch(`/jobs/${id}/status`, { status: 'declined' });
  expect(await textAt(url)).toContain('This job is not going ahead.');
});

test('a link ends for good 90 days after the last activity, and never before a visit that is to come', async () => {
  const pro = await newTradesperson(server);
  const inDays = (days) => visitAt(afterNoon(days * DAY).toISOString());
  const [dropped, distant] = [await newOwnJob(pro), await newOwnJob(pro, { visits: [inDays(200)] })];
  const urls = [await linkOf(pro, dropped.id), await linkOf(pro, distant.id)];
  setClock(afterNoon(DAY));
  await pro.patch(`/jobs/${dropped.id}/status`, { status: 'cancelled' });

  await server.travelTo(afterNoon(91 * DAY - 1));
  expect(await linkOf(pro, dropped.id)).toBe(urls[0]);
  expect(await statusesOf(...urls)).toEqual([200, 200]);
  setClock(afterNoon(91 * DAY));
  expect(await statusesOf(...urls)).toEqual([404, 200]);
  expect((await pro.send('POST', `/jobs/${dropped.id}/link`)).code).toBe('wrong_status');

  await server.travelTo(afterNoon(91 * DAY));
  await pro.post(`/me/jobs/${dropped.id}/visits`, inDays(100));
  expect(await statusesOf(...urls, await linkOf(pro, dropped.id))).toEqual([404, 200, 200]);
});

test('after a block, a suspension or a deletion, the door learns that nobody is coming, unless the link went too', async () => {
  const operator = await newOperator(server);
  const suspend = ({ id }) => operator.put(`/operator/accounts/${id}/suspension`, { reason: 'Abuse' });
  for (const [happen, statuses] of [
    [({ customer, pro }) => customer.put(`/me/blocks/${pro.id}`), [200, 200]],
    [({ pro }) => suspend(pro), [200, 404]],
    [({ customer }) => suspend(customer), [404, 200]],
    [({ pro }) => pro.delete('/me'), [200, 404]],
    [({ customer }) => customer.delete('/me'), [404, 404]],
  ] as const) {
    const scene = await followedBooking({ status: 'confirmed' });
    const urls = [scene.url, await linkOf(scene.pro, scene.booking.jobId)];
    await happen(scene);
    expect(await statusesOf(...urls), String(happen)).toEqual(statuses);
    for (const url of urls)
      expect(await textAt(url)).toMatch(/Cancelled .* Nobody is coming|no longer works/);
  }
});

describe('an own client', () => {
  async function quotedJob(changes = {}) {
    const pro = await newTradesperson(server);
    const job = await newOwnJob(pro, { addressLine: '4 Model Lane', description: 'Pays late' });
    const send = (price) =>
      pro.post(`/jobs/${job.id}/quotes`, quoteOf(price, { visits: THREE_DAYS, ...changes }));
    const titles = async () => (await inboxOf(pro)).map(({ title }) => title);
    const read = () => pro.get(`/jobs/${job.id}`);
    return { pro, job, send, titles, read, quote: await send(2850), url: await linkOf(pro, job.id) };
  }

  test('reads the quote, and accepts it once however often they tap', async () => {
    const lines = [
      { description: 'Labour', quantity: 2.5, unitPrice: 450, taxRate: 5.5 },
      { description: 'Bricks', quantity: 1, unitPrice: 1000, taxRate: 20 },
    ];
    const { pro, quote, url, read } = await quotedJob({
      lines,
      pricesIncludeTax: false,
      note: 'Skip included.',
    });
    const { text, source } = await openPage(url);
    expect(text).toContain(
      'Labour 2.5 × €450 · 5.5% VAT €1,125.00 Bricks 20% VAT €1,000.00 ' +
        'Subtotal €2,125.00 5.5% VAT €61.88 20% VAT €200.00 Total €2,386.88 ' +
        'Mon 8 Mar 08:00–16:00 Tue 9 Mar 08:00–16:00 Wed 10 Mar 08:00–16:00 Skip included. Valid until 6 Feb 2027',
    );
    expect(source).toContain(`href="${(await pro.get('/me/profile')).pageUrl}"`);
    expect(source).not.toMatch(/Model Lane|Pays late|Patel/);
    const before = await read();
    expect(await textAt(`${url}/quotes/${quote.id}/accept`)).toContain('This books all 3 visits.');
    expect(await read()).toEqual(before);

    const taps = await Promise.all([1, 2, 3].map(() => answer(url, quote, 'accept')));
    for (const page of [...taps, await answer(url, quote, 'decline')])
      expect(page.text).toMatch(/The quote is accepted\..*Wed 10 Mar 08:00–16:00 Confirmed/);
    expect(await read()).toMatchObject({ agreedPrice: 2386.88, bookings: { length: 4 } });
    expect(await inboxOf(pro)).toMatchObject([{ title: 'Mrs Patel accepted your quote' }]);
  });

  test('reads of tax, and not VAT, on a quote in dollars', async () => {
    const { url } = await quotedJob({ currency: 'USD' });
    expect(await textAt(url)).toContain('Includes US$475.00 tax');
  });

  test('agrees to nothing by answering a replaced quote, and can decline the new one', async () => {
    const { quote, url, send, read, titles } = await quotedJob();
    const dearer = await send(3300);
    const { text } = await answer(url, quote, 'accept');
    expect(text).toMatch(/has been replaced.*Includes €550.00 VAT €3,300.00/);
    expect(text).not.toContain('2,850');
    expect((await answer(url, dearer, 'decline')).text).toContain('The quote is declined.');
    expect(await read()).toMatchObject({ agreedPrice: null, bookings: { length: 1 } });
    expect(await titles()).toEqual(['Mrs Patel declined your quote']);
  });

  test('sees what extra work brings the job to', async () => {
    const { quote, url, send } = await quotedJob({ visits: [] });
    await answer(url, quote, 'accept');
    await send(150);
    expect(await textAt(url)).toContain('the job comes to €3,000.00.');
  });

  test.each([
    ['been taken', (pro) => newOwnJob(pro, { visits: THREE_DAYS.slice(2) })],
    ['begun', () => setClock(THREE_DAYS[0].start)],
  ])('books nothing when a day has %s, and asks for other dates', async (_how, loseDay) => {
    const { pro, quote, url, read, titles } = await quotedJob({ validUntil: '2027-04-01' });
    await loseDay(pro);
    const { text, source } = await answer(url, quote, 'accept');
    expect(text).toContain('These dates are no longer free');
    expect(source).not.toContain('/accept"');
    await answer(url, quote, 'other-dates');
    expect((await answer(url, quote, 'other-dates')).text).toContain('You have asked for other dates.');
    expect(await read()).toMatchObject({ quotes: [{ status: 'open' }], bookings: { length: 1 } });
    expect(await titles()).toEqual(['Mrs Patel asked for other dates']);
  });

  test('can answer neither an expired quote nor another job’s', async () => {
    const { pro, quote, url, read } = await quotedJob({ validUntil: '2027-01-07' });
    const other = await newOwnJob(pro, { visits: [visitAt('2027-01-20T09:00Z')] });
    await answer(await linkOf(pro, other.id), quote, 'accept');
    setClock(afterNoon(DAY));
    expect((await answer(url, quote, 'accept')).text).toContain('That quote has expired');
    expect((await read()).agreedPrice).toBeNull();
  });
});
