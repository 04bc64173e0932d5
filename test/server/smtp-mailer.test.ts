import { createSmtpMailer } from '@tradesman/server/adapters/smtp-mailer';
import { expect, onTestFinished, test } from 'vitest';
import { startSmtpInbox } from '../support/smtp-inbox';

const FROM = 'Tradesman Booking <hello@example.com>';
const MAIL = { to: "o'hare@example.com", subject: 'Réservation confirmée', text: 'À demain.' };

async function openInbox(options: object) {
  const inbox = await startSmtpInbox(options);
  onTestFinished(inbox.stop);
  // The same inbox, under a spelling of its address that the mailer takes for another host.
  return { ...inbox, farUrl: inbox.url.replace('127.0.0.1', '0x7f000001') };
}

test('mail arrives with a way to unsubscribe, and a subject cannot add a header', async () => {
  const inbox = await openInbox({ disabledCommands: [] });
  const subject = `${MAIL.subject}\r\nBcc: other@example.com`;
  await createSmtpMailer(inbox.url, FROM).send({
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
  await expect(createSmtpMailer(inbox.farUrl, FROM).send(MAIL)).rejects.toThrow(fault);
  expect(inbox.items).toEqual([]);
  await createSmtpMailer(`${inbox.farUrl}?${waiver}`, FROM).send(MAIL);
  expect(inbox.items).toHaveLength(1);
});
