import { spawn } from 'node:child_process';
import { createHash, randomBytes, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { freePort } from '@tradesman/dev/ports';
import { databaseName, dropDatabase, withDatabaseName } from '@tradesman/dev/postgres';
import { withPatientDatabase } from '@tradesman/server/db/database';
import { sql } from 'kysely';
import { newCertificate } from './certificate';
import { createEmptyDatabase } from './empty-database';
import { startSmtpInbox } from './smtp-inbox';

export type Site = Awaited<ReturnType<typeof prepareSite>>;

export const SERVER_FOLDER = fileURLToPath(new URL('../../server', import.meta.url));

/** What an operator has ready: a certificate, a mail server, and an empty database with its owner. */
export async function prepareSite() {
  const folder = await mkdtemp(join(tmpdir(), 'tradesman-'));
  const [certificate, database, smtp, port] = await Promise.all([
    writeCertificate(folder, 'site'),
    createOwnedDatabase(),
    startSmtpInbox(),
    freePort('127.0.0.1'),
  ]);
  const url = `https://127.0.0.1:${port}`;
  const publicKey = new X509Certificate(certificate.pem).publicKey.export({ type: 'spki', format: 'der' });

  return {
    url,
    folder,
    smtp,
    certificate: certificate.pem,
    /** Has Chromium trust this certificate alone, as its service workers need. */
    chromiumArgument: `--ignore-certificate-errors-spki-list=${createHash('sha256').update(publicKey).digest('base64')}`,
    settings: {
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      ...certificate.settings,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Bookings <bookings@example.com>',
      // There is none, but the default would send the browser to an outside host.
      MAP_STYLE_URL: `${url}/no-map.json`,
    },
    remove: () => Promise.all([database.drop(), smtp.stop(), rm(folder, { recursive: true })]),
  };
}

/** Runs what `npm start` runs, with these settings and no others. `npm run build` comes first. */
export function runProductionServer(settings: Record<string, string | undefined>) {
  const child = spawn(process.execPath, [join(SERVER_FOLDER, 'dist/main.js')], { env: settings });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';

  const listening = new Promise<boolean>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        if (output.includes('Server listening')) resolve(true);
      });
    }
    void exitCode.then(() => resolve(false));
  });

  return {
    exitCode,
    output: () => output,
    async ready() {
      if (!(await listening)) throw new Error(output);
    },
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}

export async function writeCertificate(folder: string, name: string) {
  const { cert, key } = await newCertificate(name);
  const settings = { TLS_CERT_FILE: join(folder, `${name}.crt`), TLS_KEY_FILE: join(folder, `${name}.key`) };
  await Promise.all([writeFile(settings.TLS_CERT_FILE, cert), writeFile(settings.TLS_KEY_FILE, key)]);
  return { pem: cert, settings };
}

async function createOwnedDatabase() {
  const ours = await createEmptyDatabase();
  const administer = (statement: string) =>
    withPatientDatabase(withDatabaseName(ours, 'postgres'), (db) => sql.raw(statement).execute(db));
  const { rows } = await administer(`select where current_setting('is_superuser') = 'on'`);
  if (rows.length === 0) return { url: ours, drop: () => dropDatabase(ours) };

  const name = databaseName(ours);
  const url = Object.assign(new URL(ours), { username: name, password: randomBytes(12).toString('hex') });
  // Over a Unix socket, PostgreSQL usually lets in only the role named after the system's user.
  url.searchParams.delete('host');
  await administer(
    `create role ${name} login password '${url.password}'; alter database ${name} owner to ${name}`,
  );
  return { url: url.href, drop: () => dropDatabase(ours).then(() => administer(`drop role ${name}`)) };
}
