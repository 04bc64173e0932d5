import { withoutPersonalData } from '@tradesman/contract/rules/error-reports';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const clean = (details) => withoutPersonalData({ type: '', message: '', stack: '', screen: '', ...details });

test.each([
  ['    at save (https://example.com/app/_expo/index-0a1b.js:12:345)', 'at save (index-0a1b.js:12:345)'],
  ['    at https://example.com/app/index.js:1:2', 'at anonymous (index.js:1:2)'],
  ['save@https://example.com/app/index.js:1:2', 'at save (index.js:1:2)'],
  ['    at save (address at index.android.bundle:1:2345)', 'at save (index.android.bundle:1:2345)'],
  ['    at save (address at /var/containers/8F1C/App.app/main.jsbundle:1:9)', 'at save (main.jsbundle:1:9)'],
  ['    at save (http://localhost:8081/index.bundle//&platform=ios:7:8)', 'at save (index.bundle:7:8)'],
  ['Error: no job at 12 Rue Exemple:1:2', ''],
])('the frame %j is kept as %j', (stack, kept) => {
  expect(clean({ stack }).stack).toBe(kept);
  expect(clean({ stack: kept }).stack).toBe(kept);
});

test('a message that names only code is kept', () => {
  for (const message of ["Cannot read properties of null (reading 'map')", 'e.toSorted is not a function'])
    expect(clean({ message }).message).toBe(message);
});

test('no value that an error quotes is kept', () => {
  const personal = fc.oneof(
    fc.emailAddress(),
    fc.uuid(),
    fc.constantFrom('Camille', 'Camille Durand', '12 Rue Exemple', '48.8566', '+33612345678'),
  );
  const slips = [
    (value) => (undefined as any)[value],
    (value) => (value.name = 1),
    (value) => 'name' in value,
    (value) => [1].map(value),
    (value) => JSON.parse(`<${value}`),
    (value) => new Intl.DateTimeFormat('en', { timeZone: value }),
  ];
  fc.assert(
    fc.property(personal, fc.constantFrom(...slips), (value, slip) => {
      let report;
      try {
        slip(value);
      } catch ({ message, stack }: any) {
        report = clean({ type: value, message, stack, screen: `/search?q=${value}` });
      }
      expect(report.stack).toContain('error-reports.test.ts');
      expect(JSON.stringify(report)).not.toContain(value);
    }),
    { seed: 3 },
  );
});
