import { expect, onTestFinished, test } from 'vitest';
import { newCertificate } from '../support/certificate';
import { mailerFor, startSmtpInbox } from '../support/smtp-inbox';

const FROM = 'Tradesman Booking <hello@example.com>';
const MAIL = { to: "o'hare@example.com", subject: 'Réservation confirmée', text: 'À demain.' };
const certificate = await newCertificate('inbox');

async function openInbox(options: object) {
  const inbox = await startSmtpInbox({ ...certificate, ...options });
  onTestFinished(inbox.stop);
  // The same inbox, under a spelling of its address that the mailer takes for another host.
  return { ...inbox, farUrl: inbox.url.replace('127.0.0.1', '0x7f000001') };
}

test('mail arrives with a way to unsubscribe, and a subject cannot add a header', async () => {
  const inbox = await openInbox({ disabledCommands: [] });
  const subject = `${MAIL.subject}\r\nBcc: other@example.com`;
  await mailerFor(inbox.url, { from: FROM }).send({
    ...MAIL,
    subject,
    unsubscribeUrl: 'https://example.com/stop',
  });

  expect(inbox.items).toMatchObject([
    {
      to: MAIL.to,
      subject: `${MAIL.subject} Bcc: other@example.com`,
      text: expect.stringContaining(MAIL.text),
      headers: {
        from: FROM,
        'list-unsubscribe': '<https://example.com/stop>',
        'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
      },
    },
  ]);
});

test.each([
  {
    host: 'has no TLS',
    options: { disabledCommands: ['STARTTLS'] },
    fault: /STARTTLS/,
    waiver: 'requireTLS=false',
  },
  {
    host: 'has an untrusted certificate',
    options: { disabledCommands: [] },
    fault: /certificate/,
    waiver: 'tls.rejectUnauthorized=false',
  },
])('another host that $host gets no mail, unless the URL has $waiver', async ({ options, fault, waiver }) => {
  const inbox = await openInbox(options);
  await expect(mailerFor(inbox.farUrl).send(MAIL)).rejects.toThrow(fault);
  expect(inbox.items).toEqual([]);
  await mailerFor(`${inbox.farUrl}?${waiver}`).send(MAIL);
  expect(inbox.items).toHaveLength(1);
});

test.each([
  ['https://booking.example.org:8443', '', 'booking.example.org'],
  ['https://192.0.2.7', '', '[192.0.2.7]'],
  ['https://[2001:db8::7]', '', '[ipv6:2001:db8::7]'],
  ['https://booking.example.org', '?name=out.example.org', 'out.example.org'],
])('at %s, with “%s” on its URL, the mailer greets as %s', async (publicUrl, query, name) => {
  const greetings: string[] = [];
  const inbox = await openInbox({
    onMailFrom(_sender, { hostNameAppearsAs }, done) {
      greetings.push(hostNameAppearsAs);
      done();
    },
  });
  await mailerFor(inbox.url + query, { publicUrl }).send(MAIL);
  expect(greetings).toEqual([name]);
});

test.each([
  ['onRcptTo', 550, '5.1.1 Recipient address rejected: User unknown', 'dropped'],
  ['onRcptTo', 556, '5.1.10 This domain does not accept mail', 'dropped'],
  ['onRcptTo', 552, '5.2.2 Mailbox full', 'dropped'],
  ['onRcptTo', 550, 'Unrouteable address', 'dropped'],
  ['onRcptTo', 554, '5.7.1 Relay access denied', 'kept'],
  ['onRcptTo', 550, 'relay not permitted', 'kept'],
  ['onRcptTo', 530, '5.7.0 Authentication required', 'kept'],
  ['onRcptTo', 550, '5.1.0 Sender address rejected: User unknown', 'kept'],
  ['onRcptTo', 550, 'Sender verify failed: Unrouteable address', 'kept'],
  ['onRcptTo', 450, '4.1.1 User unknown, try later', 'kept'],
  ['onMailFrom', 550, '5.1.1 No such user', 'kept'],
])('a mail refused in %s with %d %s is %s', async (step, responseCode, text, fate) => {
  const inbox = await openInbox({
    [step]: (_address, _session, done) => done(Object.assign(new Error(text), { responseCode })),
  });
  const sending = mailerFor(inbox.url).send(MAIL);
  if (fate === 'kept') await expect(sending).rejects.toThrow(`${responseCode} ${text}`);
  else await expect(sending).resolves.toBeUndefined();
});

test('a server that takes 11 seconds to accept a mail is waited for', async () => {
  const inbox = await openInbox({
    onData: (mail, _session, done) => mail.resume().once('end', () => setTimeout(() => done(), 11_000)),
  });
  await expect(mailerFor(inbox.url).send(MAIL)).resolves.toBeUndefined();
});
