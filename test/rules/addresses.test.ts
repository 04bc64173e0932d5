import { withDeJoined, zoneNameParts } from '@tradesman/contract/text/zone-names';
import { inOrdinaryCapitals } from '@tradesman/server/modules/places/text/capitals';
import { earlyTyposOf, isWithinTypos } from '@tradesman/server/modules/places/text/typos';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addressText } from '../../app/src/modules/places/address';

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
  ['3 mill lane bath BA1 1AA', null, 'Bath', '3 mill lane bath BA1 1AA'],
  ['Flat 2, 3 Bath Rd', null, 'Bath', 'Flat 2, 3 Bath Rd, Bath'],
  ['12 rue de Lyon', null, 'Lyon', '12 rue de Lyon, Lyon'],
  ['2 rue Neuve, saint etienne', null, 'Saint-Étienne', '2 rue Neuve, saint etienne'],
  ['5 rue Neuve 75004 Paris', '75004', 'Paris', '5 rue Neuve 75004 Paris'],
  ['Paris', '75004', 'Paris', '75004 Paris'],
  ['3 Mill Lane', null, '', '3 Mill Lane'],
])('%s in %s %s reads “%s”', (line, postcode, city, text) => {
  expect(addressText({ line, postcode, city })).toBe(text);
});

test.each([
  ['E 9TH ST', 'US', 'E 9th St'],
  ['NW MCDONALD DR', 'US', 'NW McDonald Dr'],
  ['S LA BREA AVE', 'US', 'S La Brea Ave'],
  ['AVENUE OF THE AMERICAS', 'US', 'Avenue of the Americas'],
  ['US HIGHWAY 12A', 'US', 'US Highway 12A'],
  ["ST JOHN'S ROAD", 'GB', "St John's Road"],
  ["o'connell street", 'IE', "O'Connell Street"],
  ["RUE DE L'ÉGLISE", 'CA', "Rue de l'Église"],
  ['BOULEVARD HENRI IV', 'FR', 'Boulevard Henri IV'],
  ['AIX-EN-PROVENCE', 'FR', 'Aix-en-Provence'],
  ['Rue DuPont de la RATP', 'FR', 'Rue DuPont de la RATP'],
])('%s in %s is shown as %s', (stored, country, shown) => {
  expect(inOrdinaryCapitals(stored, country)).toBe(shown);
});

test.each([
  ['Europe/London', 'heure de Londres'],
  ['Europe/Athens', 'heure d’Athènes'],
  ['Africa/Cairo', 'heure du Caire'],
  ['Atlantic/Azores', 'heure des Açores'],
  ['America/New_York', 'heure de New York'],
])('%s is “%s” in French', (zone, said) => {
  expect(withDeJoined(`heure de ${zoneNameParts(zone, 'fr').at(-1)}`)).toBe(said);
});
