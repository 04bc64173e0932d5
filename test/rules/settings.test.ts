import { productionVariables } from '@tradesman/server/settings/production-variables';
import { readDatabaseUrl, readVariables } from '@tradesman/server/settings/read-variables';
import pg from 'pg';
import { expect, test } from 'vitest';

const enough = {
  DATABASE_URL: 'postgres://app@localhost/app',
  PUBLIC_URL: 'https://Booking.example/',
  TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8,::1',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@example.com',
};
const read = (changes = {}) => readVariables(productionVariables, { ...enough, ...changes });

test('tidies settings as people write them', () => {
  expect(read({ PORT: ' 443\r', TERMS_URL: '' })).toMatchObject({
    PUBLIC_URL: 'https://booking.example',
    TRUSTED_PROXIES: ['127.0.0.1', '10.0.0.0/8', '::1'],
    PORT: 443,
    TERMS_URL: undefined,
    METRICS_PORT: undefined,
  });
});

test.each([
  ['PUBLIC_URL', 'booking.example'],
  ['PUBLIC_URL', 'http://booking.example'],
  ['PUBLIC_URL', 'https://example.com/booking'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', ','],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TLS_KEY_FILE', 'no-such-file.pem'],
  ['SMTP_URL', 'mail.example:25'],
  ['MAIL_FROM', 'Bookings'],
  ['MAP_ORIGINS', 'https://tiles.example;script-src'],
  ['APPLE_APP_ID', 'org.example.booking'],
  ['ANDROID_PACKAGE', 'booking'],
  ['ANDROID_CERT_SHA256', 'ab'.repeat(20)],
])('refuses %s=%s', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(`${name} must be`);
});

test('takes a fingerprint as keytool or apksigner prints it, and only with its package', () => {
  const proper = Array(32).fill('E9').join(':');
  const ANDROID_CERT_SHA256 = `${proper}, ${'e9'.repeat(32)}`;
  expect(read({ ANDROID_PACKAGE: 'org.example.booking', ANDROID_CERT_SHA256 }).ANDROID_CERT_SHA256).toEqual([
    proper,
    proper,
  ]);
  expect(() => read({ ANDROID_CERT_SHA256 })).toThrow('must be set together');
});

// `{}` has Node verify the certificate and the host's name. No connection is made.
test.each([
  ['postgres://app:pw@db.example/app', {}],
  ['postgresql://app@db.example:6432/app?application_name=a', {}],
  ['postgres://app@localhost/app?host=db.example', {}],
  ['postgres://app@localhost.example/app', {}],
  ['postgres://app@db.example/app?sslmode=disable', false],
  ['postgres://app@127.0.0.1/app', false],
  ['postgres://app@[::1]/app', false],
  ['postgres://app@/app?host=/var/run/postgresql', false],
  ['postgres:///app', false],
])('TLS to PostgreSQL at %s is %j', (DATABASE_URL, ssl) => {
  expect(new pg.Client(readDatabaseUrl({ DATABASE_URL })).ssl).toEqual(ssl);
});
