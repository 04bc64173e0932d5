import { importFiles } from '@tradesman/server/modules/places/import/import-files';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { newCustomer, type Person } from '../support/people';
import { placesFile } from '../support/places';
import { useOwnServer } from './use-server';

const server = useOwnServer();
let customer: Person;
beforeAll(async () => {
  customer = await newCustomer(server);
  await importFiles(server.databaseUrl, ['towns-abroad.txt', 'addresses-abroad.csv'].map(placesFile));
});

async function first(q: string, country = '', language = 'en') {
  const path = `/geocode?${new URLSearchParams({ q, country }).toString()}`;
  return (await customer.get(path, undefined, { 'accept-language': language })).features[0]?.properties;
}

describe('house numbers', () => {
  test.each([
    // Halves
    ['118½ Sample Ln, Austin', '118 1/2 Sample Ln'],
    ['118-1/2 sample lane', '118 1/2 Sample Ln'],
    ['118 Sample Ln', '118 Sample Ln'],
    ['806 W 31½ St Austin', '806 W 31st 1/2 St'],
    // Flats
    ['206-244 E Sample St, Vancouver', '244 E Sample St', '206'],
    ['unit206 244 E Sample St Vancouver', '244 E Sample St', '206'],
    ['206 244 Sample St E Room 206, Vancouver, BC', '244 E Sample St', '206'],
    ['#7-244 W Sample St, Vancouver, British Columbia V6B 9Z9', '244 W Sample St', '7'],
    ['4/52 Sample Pde, Surry Hills NSW 2010', '52 Sample Parade', '4'],
    ['Unit 4/52-54 Sample Parade', '52 Sample Parade', '4'],
    ['Flat 3, 14 St Johns Example Rd, Leeds', "14 St John's Example Road", '3'],
    ['3, 14 St Johns Example Rd', "14 St John's Example Road", '3'],
    ['Flat 2/1, 14 St Johns Example Rd', "14 St John's Example Road", '2/1'],
    ['Flat 3, Rose House, 14 St Johns Example Rd', "14 St John's Example Road", 'Flat 3, Rose House'],
    ['2210 Model Ave Apt A30', '2210 Model Ave', 'A30'],
    ['2210 model ave 30 cincinnati', '2210 Model Ave', '30'],
    ['#30 Model Ave', '30 Model Ave'],
    ['12 rue exemple, bât. B, 3e étage gauche', '12 Rue Exemple', 'Bât. B, 3e étage gauche'],
    // Ordinals, initials and a town's other names
    ['412 east ninth street nyc', '412 E 9th St'],
    ['412 ninth avenue', '412 9th Ave'],
    ['806 west thirty-first street austin', '806 W 31st St'],
    ['900 MLK Blvd Cincinnati', '900 Dr Martin Luther King Jr Blvd'],
    ['hauptstrasse 8 munich', 'Hauptstraße 8'],
    // Two-part numbers and ranges
    ['3718 81 st jackson heights', '37-18 81st St'],
    ['37 20 81st street', '37-20 81st St'],
    ['16 St Johns Example Road Leeds', "16-18 St John's Example Road"],
    ['18 St Johns Example Road', "16-18 St John's Example Road"],
    ['16–18 St John’s Example Road', "16-18 St John's Example Road"],
  ])('“%s” is %s', async (text, name, flat?: string) => {
    const found = await first(text);
    expect([found.type, found.name, found.flat]).toEqual(['house', name, flat]);
  });

  test.each([
    '2½ Sample Ln Austin',
    '7-245 E Sample St Vancouver',
    '244 N Sample St Vancouver',
    'E Sample St Vancouver V6A 7Z7',
    '4/53 Sample Pde',
    '412 E 10th St',
    '412 E 10 St',
    '37 81st St',
    '37-19 81st St',
    '17 St Johns Example Road',
    '3-14 St Johns Example Road',
    '14e St Johns Example Road',
    'St Johns Example Road, Leeds LS6 3AB',
    '2211 Model Ave 30',
    '12 rue exemple 93500',
  ])('“%s” is not given a neighbour’s house', async (text) => {
    expect((await first(text))?.housenumber).toBeUndefined();
  });

  test('whichever way a flat is written, the house is the one typed or none', async () => {
    const onFile = [7, 206, 244];
    const number = fc.constantFrom(...onFile, 9, 245);
    const form = fc.constantFrom(
      'F-H S',
      'F/H S',
      '#F H S',
      'Apt. F, H S',
      'suiteF H S',
      'H S #F',
      'H S, Unit F',
    );
    await fc.assert(
      fc.asyncProperty(
        number,
        number,
        form,
        fc.constantFrom('', ', Vancouver BC V6A 9Z9'),
        async (flat, house, written, town) => {
          const found = await first(
            written.replace('F', `${flat}`).replace('H S', `${house} E Sample St`) + town,
          );
          expect(found.street).toBe('E Sample St');
          if (onFile.includes(house))
            expect(found).toMatchObject({ housenumber: `${house}`, flat: `${flat}` });
          else expect(found.housenumber).toBeUndefined();
        },
      ),
      { seed: 12, numRuns: 100 },
    );
  });
});

test.each([
  ['5 Mill Street, Ludlow SY8 1AZ', 'US', 'Ludlow, England'],
  ['5 mill street ludlow sy81az', 'IE', 'Ludlow, England'],
  ['5 Mill Street, Ludlow SY8 1', '', 'Ludlow, England'],
  ['5 Mill Street, Ludlow', 'GB', 'Ludlow, England'],
  ['5 Mill Street, Ludl', 'gb', 'Ludlow, England'],
  ['Rose Cottage, Ludlow', 'GB', 'Ludlow, England'],
  ['5 Mill Street, Ludlow', '419', 'Ludlow, Massachusetts'],
  ['5 Mill Street, Ludlow 01056', 'GB', 'Ludlow, Massachusetts'],
  ['5 Mill Street, Ludlow, MA', 'GB', 'Ludlow, Massachusetts'],
  ['9 King St, London N6A 1G6', 'GB', 'London, Ontario'],
  ['9 King St, London, ON', 'GB', 'London, Ontario'],
  ['4/52 Crown St, Richmond NSW 2753', 'US', 'Richmond, New South Wales'],
  ['14 Victoria Road, Richmond', 'US', 'Richmond, Virginia'],
  ['1600 Broadway, Richmond', 'US', 'Richmond, Virginia'],
  ['Kerkstraat 5, 1861 AB Bergen', 'NO', 'Bergen, North Holland'],
  ['1 High St, St Albans', 'GB', 'St Albans, England'],
  ['3 oxford road oxford', 'GB', 'Oxford, England'],
])('“%s” on a device in “%s” is in %s', async (text, country, town) => {
  const { name, state } = await first(text, country);
  expect(`${name}, ${state}`).toBe(town);
});

test.each([
  ['Rose Cottage, Church Lane, Bibury', 'GB'],
  ['Richmond House, 3 Church Lane, Bibury', 'GB'],
  ['5 Mill Street', 'GB'],
  ['2010 Mill Road, Bibury', 'GB'],
  ['12 avenue Jean Jaurès 93500', 'FR'],
  ['12 rue Victor Hugo', 'FR'],
])('“%s” names no town that we hold, and is given none', async (text, country) => {
  expect(await first(text, country)).toBeUndefined();
});

test.each([
  ['999 bis rue exe', '999 bis Rue Exemple'],
  ['999 avenue exemple 75004', '999 Rue Exemple'],
  ['75004 rue exemple', 'Rue Exemple'],
  ['hauptstr 99a 80331', 'Hauptstraße 99a'],
  ['119½ sample lane austin', '119½ Sample Ln'],
  ['Rose Cottage, example rd, London', 'Rose Cottage, Example Road'],
  ['Flat 2, 99 example rd', '99 Example Road', 'Flat 2'],
  ['3 Mill Lane, suite 4, Bath BA1 1AA', '3 Mill Lane, Bath BA1 1AA', 'Suite 4'],
  ['10 Downing Street, Lond', '10 Downing Street, London'],
  ['10 Downing Street londn', '10 Downing Street, London'],
  ['bath eng', undefined],
  ['prais', undefined],
])('“%s” keeps the line “%s”', async (text, line, flatLabel?: string) => {
  const found = await first(text);
  expect([found.line, found.flatLabel]).toEqual([line, flatLabel]);
});

describe('in French', () => {
  test.each([
    ['Londres', 'Londres, Angleterre, Royaume-Uni'],
    ['london ontario', 'London, Ontario, Canada'],
    ['rennes bretagne', 'Rennes, Bretagne, France'],
    ['warszawa', 'Varsovie, Mazovie, Pologne'],
    // Its region has only an English name.
    ['tamale', 'Tamale, Ghana'],
  ])('“%s” is %s', async (text, label) => {
    expect((await first(text, 'FR', 'fr')).label).toBe(label);
  });

  test('an address keeps its town as it was typed, for the map app that must find it', async () => {
    expect(await first('Calle Mayor 3, Valencia', 'FR', 'fr')).toMatchObject({
      name: 'Valence',
      city: 'Valencia',
      line: 'Calle Mayor 3, Valencia',
    });
  });
});
