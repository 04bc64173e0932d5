import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync, watchFile } from 'node:fs';
import type { SecureContextOptions, Server } from 'node:tls';
import type { Logger } from 'pino';

export interface CertificateFiles {
  cert: string;
  key: string;
}

export function readCertificate(files: CertificateFiles): SecureContextOptions {
  const cert = readFileSync(files.cert);
  const key = readFileSync(files.key);
  if (!new X509Certificate(cert).checkPrivateKey(createPrivateKey(key))) {
    throw new Error('The key is not the certificate’s.');
  }
  return { cert, key, minVersion: 'TLSv1.2' };
}

/** Serves a renewed certificate to new connections. It polls, which also notices a link that now leads elsewhere. */
export function followRenewals(server: Server, files: CertificateFiles, log: Logger): void {
  function reload(): void {
    try {
      server.setSecureContext(readCertificate(files));
      log.info('loaded the renewed certificate');
    } catch (err) {
      log.warn({ err }, 'the certificate’s files are unreadable or not a pair, so the old one stays');
    }
  }
  for (const path of [files.cert, files.key]) watchFile(path, { persistent: false, interval: 2000 }, reload);
}
