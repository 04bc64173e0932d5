import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@tradesman/contract/rules/durations';
import { describe, expect, test, vi } from 'vitest';
import { findInDatabase } from '../support/dump';
import { confirmEmail, mailedLink, mailTo, tokenIn } from '../support/mail';
import { afterNoon, inboxOf, newBooking, newCustomer, newParties, PASSWORD } from '../support/people';
import { passQueueTime } from '../support/queue';
import { signInAgain } from '../support/sign-in';
import { useOwnServer } from './use-server';

const server = useOwnServer({ settings: { contactEmail: 'help@example.com' } });

const anotherAddress = () => `${randomUUID()}@example.com`;
const moveTo = (person, email: string) => person.put('/me/email', { email, currentPassword: PASSWORD });
const subjectsTo = async (email: string) => (await mailTo(server, email)).map(({ subject }) => subject);
const pressButton = (link: string) => fetch(link, { method: 'POST', body: new URLSearchParams() });
const tryLink = (person, link: string) =>
  person.send('POST', '/auth/email/confirm', { token: tokenIn(link) });

describe('confirming', () => {
  test('takes the mailed link and that very account, on any device', async () => {
    const [customer, stranger] = await Promise.all([newCustomer(server), newCustomer(server)]);
    const link = await mailedLink(server, customer.email, '?token=');
    expect((await tryLink(server.anonymous, link)).status).toBe(401);
    expect((await tryLink(stranger, link)).code).toBe('bad_code');
    expect((await customer.get('/me')).emailConfirmed).toBe(false);

    await customer.post('/auth/email/resend');
    expect(await mailTo(server, customer.email)).toHaveLength(2);
    for (const device of [await signInAgain(server, customer), customer])
      expect((await tryLink(device, link)).status).toBe(200);
    expect((await customer.get('/me')).emailConfirmed).toBe(true);
  });

  test('needs the mailbox: the export holds no secret of its links', async () => {
    const customer = await newCustomer(server);
    const key = (await mailedLink(server, customer.email, '/not-me/')).split('/').pop();
    expect(JSON.stringify(await customer.get('/me/export'))).not.toContain(key);
  });

  test('brings alerts in full, and ends “This is not me”', async () => {
    const [customer, plumber] = await newParties(server);
    const notMe = await mailedLink(server, plumber.email, '/not-me/');
    await confirmEmail(server, plumber);
    expect((await pressButton(notMe)).status).toBe(404);
    await newBooking(customer, plumber);
    const { subject, text } = (await mailTo(server, plumber.email)).at(-1)!;
    expect(subject).toBe('Camille Durand sent you a request');
    expect(text).toMatch(/^Confirm or decline “Fix a leak” on Monday/);
    expect(text).not.toContain('This is not me');
  });
});

describe('an unconfirmed address', () => {
  async function requestAndCancel(customer, plumber, rounds: number) {
    for (let round = 0; round < rounds; round++) {
      const { id } = await newBooking(customer, plumber);
      await mailTo(server, plumber.email);
      await customer.patch(`/bookings/${id}/status`, { status: 'cancelled' });
    }
    return mailTo(server, plumber.email);
  }

  test('gets 10 nameless mails a day besides reset codes, with room kept for its link', async () => {
    const [customer, plumber] = await newParties(server);
    expect(await requestAndCancel(customer, plumber, 6)).toHaveLength(8);
    for (const status of [202, 202, 429]) {
      expect((await plumber.send('POST', '/auth/email/resend')).status).toBe(status);
      await mailTo(server, plumber.email);
    }
    await server.anonymous.post('/auth/reset', { email: plumber.email });

    const mails = await mailTo(server, plumber.email);
    expect(mails).toHaveLength(11);
    for (const { subject, text } of mails) {
      expect(text).toMatch(/This is not me:\nhttp/);
      expect(subject + text).not.toMatch(/Camille|Marais|a leak|Exemple/);
    }

    server.clock.stopAt(afterNoon(DAY));
    expect(await requestAndCancel(customer, plumber, 5)).toHaveLength(11 + 8);
    await confirmEmail(server, plumber);
    expect(await requestAndCancel(customer, plumber, 2)).toHaveLength(11 + 8 + 4);
  });

  test('has one allowance, however many accounts give it', async () => {
    const email = anotherAddress();
    for (let count = 0; count < 6; count++) {
      const pest = await newCustomer(server);
      await moveTo(pest, email);
      await mailTo(server, email);
      await moveTo(pest, anotherAddress());
    }
    expect(await mailTo(server, email)).toHaveLength(10);
  });

  test('loses none of its allowance to a mail server that is down, and then gets no stale reset code', async () => {
    const send = vi.spyOn(server.mailbox, 'send').mockRejectedValue(new Error('Down'));
    const { email } = await newCustomer(server);
    await server.anonymous.post('/auth/reset', { email });
    server.clock.stopAt(afterNoon(HOUR));
    for (let retry = 0; retry <= 10; retry++) {
      expect(await mailTo(server, email)).toEqual([]);
      if (retry === 10) send.mockRestore();
      await passQueueTime(server, DAY);
    }
    expect(await subjectsTo(email)).toEqual(['Confirm your e-mail address']);
  });
});

describe('“This is not me”', () => {
  test('asks first, then stops all mail and tells the owner once, who can still sign in', async () => {
    const [customer, plumber] = await newParties(server);
    const { email } = customer;
    const link = await mailedLink(server, email, '/not-me/');
    expect(await (await fetch(link)).text()).toContain('<button>This is not me</button>');
    expect((await customer.get('/me')).emailDisowned).toBe(false);

    await Promise.all([pressButton(link), pressButton(link)]);
    expect(await inboxOf(customer)).toMatchObject([{ title: 'Check your e-mail address' }]);
    expect((await (await signInAgain(server, customer)).get('/me')).emailDisowned).toBe(true);

    await newBooking(customer, plumber, { status: 'confirmed' });
    await server.anonymous.post('/auth/reset', { email });
    expect((await customer.send('POST', '/auth/email/resend')).code).toBe('wrong_status');
    expect(await mailTo(server, email)).toHaveLength(1);
    expect((await moveTo(customer, anotherAddress())).emailDisowned).toBe(false);
    expect((await moveTo(customer, email)).emailDisowned).toBe(true);
    expect(await mailTo(server, email)).toHaveLength(1);
  });

  test('leaves the address usable for an account of its reader’s own', async () => {
    const mistyper = await newCustomer(server);
    const { email } = mistyper;
    await pressButton(await mailedLink(server, email, '/not-me/'));
    await moveTo(mistyper, anotherAddress());
    await server.anonymous.post('/auth/signup', { email, password: PASSWORD, role: 'customer' });
    expect(await mailTo(server, email)).toHaveLength(2);
  });

  test('can be undone by an owner who pressed it by mistake', async () => {
    const customer = await newCustomer(server);
    const page = await (await pressButton(await mailedLink(server, customer.email, '/not-me/'))).text();
    const { body } = await tryLink(customer, /<a [^>]*href="(.*?)"/.exec(page)![1]!);
    expect(body).toMatchObject({ emailConfirmed: true, emailDisowned: false });
  });
});

describe('a change', () => {
  test('of address ends every link that went to the old one, even after changing back', async () => {
    const [customer, plumber] = await newParties(server);
    await newBooking(customer, plumber);
    const [confirm, ...pages] = await Promise.all(
      ['?token=', '/unsubscribe/', '/not-me/'].map((part) => mailedLink(server, plumber.email, part)),
    );
    for (const email of [anotherAddress(), plumber.email]) {
      await moveTo(plumber, email);
      expect((await tryLink(plumber, confirm!)).code).toBe('bad_code');
      for (const link of pages) expect((await pressButton(link)).status).toBe(404);
    }
    const inBrowser = await fetch(pages[0]!, { headers: { accept: 'text/html' } });
    expect(await inBrowser.text()).toContain('<h1>This link no longer works</h1>');
    expect(await plumber.get('/me')).toMatchObject({ notificationsOn: true, emailDisowned: false });
  });

  test('of address tells the old one, which is then forgotten, and asks the new one to confirm', async () => {
    const customer = await newCustomer(server);
    await confirmEmail(server, customer);
    expect((await moveTo(customer, customer.email)).emailConfirmed).toBe(true);

    const email = anotherAddress();
    expect((await moveTo(customer, email)).emailConfirmed).toBe(false);
    expect(await subjectsTo(email)).toEqual(['Confirm your e-mail address']);
    expect((await mailTo(server, customer.email)).slice(1)).toMatchObject([
      { subject: 'Your e-mail address was changed', text: expect.stringContaining('help@example.com') },
    ]);
    await server.travelTo(afterNoon(30 * DAY));
    expect(await findInDatabase(server.db, [customer.email])).toEqual([]);
  });

  test('of password tells the address', async () => {
    const customer = await newCustomer(server);
    await customer.put('/me/password', { currentPassword: PASSWORD, password: 'brass tap in the yard' });
    expect(await subjectsTo(customer.email)).toContain('Your password was changed');
  });
});
