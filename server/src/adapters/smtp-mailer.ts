import { isIPv4 } from 'node:net';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import * as z from 'zod';
import { isLoopback } from '../settings/is-loopback';
import type { Mailer } from './mailer';

interface SmtpSettings {
  smtpUrl: string;
  from: string;
  publicUrl: string;
}

/**
 * Mail to another host goes over verified TLS, unless the URL has `requireTLS=false` or `ignoreTLS=true`.
 * It keeps nodemailer's 10 minutes for a reply: a slow server has often taken the mail, so a retry would double it.
 */
export function createSmtpMailer({ smtpUrl, from, publicUrl }: SmtpSettings, log: Logger): Mailer {
  const { hostname, searchParams } = new URL(smtpUrl);
  const isLocal = isLoopback(hostname);
  const allowsPlain = searchParams.get('requireTLS') === 'false' || searchParams.get('ignoreTLS') === 'true';

  const transport = createTransport({
    url: smtpUrl,
    name: searchParams.get('name') ?? greetingName(publicUrl),
    requireTLS: !isLocal && !allowsPlain,
    // A relay on this machine usually offers a self-signed certificate, and nobody can come between us and it.
    ...(isLocal && { tls: { rejectUnauthorized: false } }),
  });

  return {
    async send({ to, subject, text, unsubscribeUrl, attachments }) {
      try {
        await transport.sendMail({
          from,
          to: { name: '', address: to },
          subject,
          text,
          attachments,
          headers: { 'Auto-Submitted': 'auto-generated' },
          ...(unsubscribeUrl && { list: { unsubscribe: unsubscribeUrl, unsubscribePost: true } }),
        });
      } catch (err) {
        if (!isRecipientsFault(err)) throw err;
        log.warn({ err }, 'dropped a mail whose address cannot get it');
      }
    },
  };
}

/** A domain, or an address written as RFC 5321 asks. Relays refuse a machine's own short name or 127.0.0.1. */
function greetingName(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  return isIPv4(hostname) ? `[${hostname}]` : hostname.replace('[', '[IPv6:');
}

const refusedRecipient = z.object({ command: z.literal('RCPT TO'), response: z.string().startsWith('5') });

// RFC 3463's codes for a bad, moved, disabled or full mailbox, and RFC 7505's for a domain that takes no mail.
const RECIPIENTS_FAULTS = ['5.1.1', '5.1.2', '5.1.3', '5.1.4', '5.1.6', '5.1.10', '5.2.1', '5.2.2'];
// For servers that give no such code, as Exim does not.
const NO_SUCH_MAILBOX =
  /(unknown|no such|invalid) (user|mailbox|recipient)|user unknown|unrouteable address/i;

/** A server refuses the recipient for our faults too, such as a missing password, and those can be mended. */
function isRecipientsFault(error: unknown): boolean {
  const response = refusedRecipient.safeParse(error).data?.response ?? '';
  const code = /^5\d\d[ -](5\.\d+\.\d+)/.exec(response)?.[1];
  if (code) return RECIPIENTS_FAULTS.includes(code);
  return NO_SUCH_MAILBOX.test(response) && !/sender/i.test(response);
}
