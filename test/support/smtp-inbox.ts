import { once } from 'node:events';
import { createLogger } from '@tradesman/server/adapters/logger';
import { createSmtpMailer } from '@tradesman/server/adapters/smtp-mailer';
import { simpleParser, type Attachment } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** Unfolded, by lower-case name. */
  headers: Record<string, string>;
  attachments: Attachment[];
}

/** A real SMTP server on loopback. After `stop`, `start` brings it back on the same port. */
export async function startSmtpInbox(options = {}) {
  const items: ReceivedMail[] = [];
  let port = 0;
  let smtp: any;

  async function keep(stream: any, { envelope }: any) {
    const { subject = '', text = '', headerLines, attachments } = await simpleParser(stream);
    const headers = headerLines.map(({ key, line }: any) => [
      key,
      line
        .slice(key.length + 1)
        .replaceAll('\r\n', '')
        .trim(),
    ]);
    const to = envelope.rcptTo.map(({ address }: any) => address).join(', ');
    items.push({ to, subject, text, attachments, headers: Object.fromEntries(headers) });
  }

  async function start() {
    smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData: (stream: any, session: any, done: any) => keep(stream, session).then(done, done),
      ...options,
    });
    // Senders that hang up half-way are part of what is tested.
    smtp.on('error', () => {});
    await once(smtp.listen(port, '127.0.0.1'), 'listening');
    port = smtp.server.address().port;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    items,
    start,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

/** The real mailer, sending to `smtpUrl`. */
export function mailerFor(smtpUrl: string, settings = {}) {
  const defaults = { from: 'bookings@example.com', publicUrl: 'https://booking.example.org' };
  return createSmtpMailer({ smtpUrl, ...defaults, ...settings }, createLogger('error'));
}
