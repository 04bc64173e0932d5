import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import * as z from 'zod';
import { readCertificate } from './certificate';
import { databaseUrl } from './database-url';
import { isLoopback } from './is-loopback';

const DEFAULT_MAP_STYLE = 'https://tiles.openfreemap.org/styles/liberty';

const port = z.coerce.number().int().min(0).max(65_535);
const host = z.union([z.ipv4(), z.ipv6(), z.hostname()]);
const commaSeparated = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));

const secureAddress = z
  .url({ protocol: /^https?$/, hostname: /^[\w.:[\]-]+$/ })
  .transform((url) => new URL(url))
  .refine(({ protocol, hostname }) => protocol === 'https:' || isLoopback(hostname));
const secureUrl = secureAddress.transform(({ href }) => href);
const secureOrigin = secureAddress
  .refine(({ href, origin }) => href === `${origin}/`)
  .transform(({ origin }) => origin);

const proxy = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])])
  // Trusting everyone would let any caller choose the address that limits count.
  .refine((range) => !range.endsWith('/0'));

const sender = z.string().refine((from) => z.email().safeParse(/^.*<(.*)>$/.exec(from)?.[1] ?? from).success);

// keytool prints one with colons, and apksigner in lower case without. Android takes only the first form.
const fingerprint = z
  .string()
  .regex(/^[\da-f]{2}(:?[\da-f]{2}){31}$/i)
  .transform((typed) => typed.toUpperCase().replaceAll(/(\w\w):?(?!$)/g, '$1:'));

function succeeds(attempt: () => unknown): boolean {
  try {
    attempt();
    return true;
  } catch {
    return false;
  }
}

const holds = (kind: 'cert' | 'key', path: string | undefined): path is string =>
  path !== undefined && succeeds(() => createSecureContext({ [kind]: readFileSync(path) }));

const pemFile = (kind: 'cert' | 'key'): z.ZodString => z.string().refine((path) => holds(kind, path));

const despiteOtherFaults = { when: (): boolean => true };

export const productionVariables = z
  .object({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: z.coerce
      .number()
      .int()
      .min(2)
      .max(500)
      .default(10)
      .describe('a number from 2 to 500'),
    HOST: host.optional().describe('an address to listen on, such as 0.0.0.0'),
    PORT: port.optional().describe('a port number'),
    PUBLIC_URL: secureOrigin.describe('an https: address with no path, such as https://booking.example.org'),
    TLS_CERT_FILE: pemFile('cert').optional().describe('a readable file with a PEM certificate chain'),
    TLS_KEY_FILE: pemFile('key').optional().describe('a readable file with an unencrypted PEM private key'),
    TRUSTED_PROXIES: commaSeparated
      .pipe(z.array(proxy).min(1))
      .optional()
      .describe('IP addresses or ranges separated by commas, such as 127.0.0.1,10.0.0.0/8'),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./ })
      .describe('a URL such as smtps://user:password@host'),
    MAIL_FROM: sender.describe('an e-mail address, with or without a name: Bookings <hello@example.org>'),
    MAP_STYLE_URL: secureUrl.default(DEFAULT_MAP_STYLE).describe('the https: address of a MapLibre style'),
    MAP_ORIGINS: commaSeparated
      .pipe(z.array(secureOrigin))
      .default([])
      .describe('https: origins separated by commas'),
    TERMS_URL: secureUrl.optional().describe('an https: address'),
    PRIVACY_URL: secureUrl.optional().describe('an https: address'),
    CONTACT_EMAIL: z.email().optional().describe('an e-mail address'),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    APPLE_APP_ID: z
      .string()
      .regex(/^[A-Z\d]{10}(\.[A-Za-z\d-]+)+$/)
      .optional()
      .describe('the team id, a dot and the bundle identifier, such as ABCDE12345.org.example.booking'),
    ANDROID_PACKAGE: z
      .string()
      .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i)
      .optional()
      .describe('a package name, such as org.example.booking'),
    ANDROID_CERT_SHA256: commaSeparated
      .pipe(z.array(fingerprint).min(1))
      .optional()
      .describe('SHA-256 fingerprints separated by commas, each of 32 pairs such as 14:6D:E9'),
    METRICS_HOST: host.default('127.0.0.1').describe('an address to listen on, such as 127.0.0.1'),
    METRICS_PORT: port.optional().describe('a port number'),
    LOG_LEVEL: z.enum(['info', 'warn', 'error']).default('info').describe('info, warn or error'),
  })
  .refine(
    ({ TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES }) => TLS_CERT_FILE ?? TLS_KEY_FILE ?? TRUSTED_PROXIES,
    {
      error: 'Set TLS_CERT_FILE and TLS_KEY_FILE to serve TLS, or TRUSTED_PROXIES if a proxy does.',
      ...despiteOtherFaults,
    },
  )
  .refine(({ TLS_CERT_FILE, TLS_KEY_FILE }) => !TLS_CERT_FILE === !TLS_KEY_FILE, {
    error: 'TLS_CERT_FILE and TLS_KEY_FILE must be set together.',
    ...despiteOtherFaults,
  })
  .refine(({ ANDROID_PACKAGE, ANDROID_CERT_SHA256 }) => !ANDROID_PACKAGE === !ANDROID_CERT_SHA256, {
    error: 'ANDROID_PACKAGE and ANDROID_CERT_SHA256 must be set together.',
    ...despiteOtherFaults,
  })
  .refine(
    ({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key }) =>
      !holds('cert', cert) || !holds('key', key) || succeeds(() => readCertificate({ cert, key })),
    { error: 'TLS_KEY_FILE is not the key of TLS_CERT_FILE.', ...despiteOtherFaults },
  );
