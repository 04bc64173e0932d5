import { earlyTyposOf, isWithinTypos } from '@tradesman/server/features/places/text/typos';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addressText, lineToKeep } from '../../app/src/features/places/address';

test('a word is within one typo of exactly those that one typo makes of it', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(
      word,
      word,
      (one, other) => isWithinTypos(one, other, 1) === earlyTyposOf(one, Infinity).includes(other),
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['12 Rue Exemple', '75004', 'Paris', '12 Rue Exemple, 75004 Paris'],
  ['12 Rue de Lyon', '69001', 'Lyon', '12 Rue de Lyon, 69001 Lyon'],
  ['3 Bath Road', null, 'Bath', '3 Bath Road, Bath'],
  ['3 Mill Lane, bath, UK', null, 'Bath', '3 Mill Lane, bath, UK'],
  ['3 mill lane bath', null, 'Bath', '3 mill lane bath'],
  ['5 rue Neuve 75004 Paris', '75004', 'Paris', '5 rue Neuve 75004 Paris'],
  ['Paris', '75004', 'Paris', '75004 Paris'],
  ['3 Mill Lane', null, '', '3 Mill Lane'],
])('%s in %s %s reads “%s”', (line, postcode, city, text) => {
  expect(addressText({ line, postcode, city })).toBe(text);
});

test.each([
  ['999 bis rue exe', { street: 'Rue Exemple' }, '999 bis Rue Exemple'],
  ['Flat 2, 99 example rd', { street: 'Example Road' }, 'Flat 2, 99 Example Road'],
  ['hauptstr 99a 80331', { street: 'Hauptstraße' }, 'Hauptstraße 99a'],
  ['rue du 8 mai', { street: 'Rue du 8 Mai 1945' }, 'Rue du 8 Mai 1945'],
  ['75004 rue exemple', { street: 'Rue Exemple', postcode: '75004' }, 'Rue Exemple'],
  ['3 Mill Lane, Bath', { label: 'Bath, England' }, '3 Mill Lane, Bath'],
  ['bath eng', { label: 'Bath, England' }, ''],
  ['prais', { label: 'Paris, France' }, ''],
])('“%s” with the suggestion %j keeps “%s”', (typed, properties, line) => {
  expect(lineToKeep(typed, { properties } as never)).toBe(line);
});
