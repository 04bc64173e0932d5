import { createTransport } from 'nodemailer';
import { isLoopback } from '../settings/is-loopback';
import type { Mailer } from './mailer';

/** Mail to another host goes over verified TLS, unless the URL has `requireTLS=false` or `ignoreTLS=true`. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const { hostname, searchParams } = new URL(smtpUrl);
  const isLocal = isLoopback(hostname);
  const allowsPlain = searchParams.get('requireTLS') === 'false' || searchParams.get('ignoreTLS') === 'true';

  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLocal && !allowsPlain,
    // A relay on this machine usually offers a self-signed certificate, and nobody can come between us and it.
    ...(isLocal && { tls: { rejectUnauthorized: false } }),
    // The queue tries again, so a stalled mail server need not hold up its other work.
    dnsTimeout: 5000,
    connectionTimeout: 5000,
    greetingTimeout: 10_000,
    socketTimeout: 10_000,
  });

  return {
    async send({ to, subject, text, unsubscribeUrl }) {
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        subject,
        text,
        headers: { 'Auto-Submitted': 'auto-generated' },
        ...(unsubscribeUrl && { list: { unsubscribe: unsubscribeUrl, unsubscribePost: true } }),
      });
    },
  };
}
