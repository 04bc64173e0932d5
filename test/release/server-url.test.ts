import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { checkServerUrl } from '../../app/src/device/phone/server-url';

test('a release app refuses a server that is not https:', async () => {
  for (const url of ['http://booking.example', 'http://localhost:3000', 'booking.example', '', undefined])
    expect(() => checkServerUrl(url, { allowHttp: false })).toThrow('EXPO_PUBLIC_API_URL');
  expect(checkServerUrl('https://booking.example/', { allowHttp: false })).toBe('https://booking.example');

  // Only a phone can run the entry, so it is read.
  const entry = await readFile(new URL('../../app/index.ts', import.meta.url), 'utf8');
  expect(entry).toContain('checkServerUrl(process.env.EXPO_PUBLIC_API_URL, { allowHttp: __DEV__ })');
});
