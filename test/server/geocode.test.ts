import { areaOf } from '@tradesman/server/modules/places/nearest';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { newCustomer, type Person } from '../support/people';

import { useServer } from './use-server';

const server = useServer();
let customer: Person;
beforeAll(async () => {
  customer = await newCustomer(server);
});

const labelsOf = ({ features }) => features.map(({ properties }) => properties.label);
const suggest = async (text: string, more = '') =>
  labelsOf(await customer.get(`/geocode?q=${encodeURIComponent(text)}${more}`));

const PARIS = 'Paris, Île-de-France, France';
const LYON = 'Lyon, Auvergne-Rhône-Alpes, France';

const TYPED = {
  '12 Rue Exemple, 75004 Paris, France': [
    '12 Rue Exemple, 75004 Paris',
    'paris exemple rue 12',
    '12 rue ex',
    '12 r. exemple pa',
    '12 rue exemple 750',
    '12 rue exemple paris fran',
    '12 rue exmple',
    '12 reu exemple prais',
    '12 rueexemple',
    '12rue exempleparis',
    '12 rue exemple75004',
    '12 rue exem ple',
    '12-14 rue exemple',
    'Appt 14, 12 rue exemple',
    '12 rue exemple, 16e étage, Paris cedex 14, FR',
    'chez Mme Durand 12 rue exemple paris',
    '12 avenue exemple 75004',
    'appartement n°14, 12 rue exemple',
    'porte 14, 12 rue exemple',
    '12 rue exemple chez Bath',
    'rue exemple 12 c/o Oxford',
  ],
  '5 Rue Jean-Pierre Modèle, 75017 Paris, France': [
    '5 rue jp modele',
    '5 rue J.-P. Modèle Paris',
    '5 r j modele',
  ],
  '5 Rue des Saints-Témoins, 75017 Paris, France': ['5 rue des sts temoins'],
  '5 Rue Gaspard Ier, 75017 Paris, France': ['5 rue gaspard 1er', '5 rue gaspard premier'],
  '3 Rue de Lyon, 75017 Paris, France': ['rue de lyon 3'],
  "Rue de l'Église, 75015 Paris, France": [
    'rue de l eglise',
    'rue de l’eglise',
    'rue de leglise',
    "RUE DE L'ÉGLISE",
  ],
  "1 Rue de l'Église, 78000 Versailles, France": ['1 rue eglise versailles', '1 rue de l eglise 78000'],
  'Rue du Bœuf, 69005 Lyon, France': ['rue du boeuf'],
  'Hauptstraße, 80331 München, Germany': ['hauptstrasse', 'hauptstr.', 'haupt strasse'],
  'Hauptstraße 8A, 80331 München, Germany': [
    'Hauptstr. 8a',
    'haupt str 8 A muenchen',
    'hauptstraße 8a, Deutschland',
  ],
  '8 bis Avenue Saint-Exemple, 75011 Paris, France': [
    '8 BIS avenue saint-exemple',
    '8bis av. st exemple',
    '8b av st exemple',
  ],
  '8 Avenue Saint-Exemple, 75011 Paris, France': ['8 avenue saint-exemple'],
  '8 Example Road, ZZ1 2AB London, United Kingdom': [
    '8 example rd',
    'Flat 10, 8 Example Road, London, UK',
    '8 zz1 2ab',
    'zz12ab',
    'ZZ1 2AB',
  ],
  '350 West 4th Sample Street, 10001 New York, United States': [
    '350 w fourth sample st, new york, ny 10001-1234',
  ],
  'West 4th Sample Street, 10001 New York, United States': ['w 4 sample st'],
  '2 North Street, ZZ9 9ZZ Bath, United Kingdom': ['2 north street', '2 north st bath'],
  '2 Rue Neuve, 79000 Niort, France': ['2 rue neuve niort', '2 rue neuve deux-sèvres'],
  // An unknown number gives its street.
  'Rue Exemple, 75004 Paris, France': [
    '999 rue exemple',
    '999 rue exemple paris 12',
    '12 ter rue exemple',
    'rue exemple 12 ter',
  ],
  // An unknown street gives its town.
  [PARIS]: ['paris', 'pari', 'prais', 'parigi', '5 rue inconnue paris', '5 rue de rennes, paris'],
  [LYON]: ['12 rue exemple, lyon', 'lyon 12 rue exemple', 'lyon 3e'],
  'Rennes, Brittany, France': ['27 grande rue rennes', '2 vieux chemin, Rennes'],
  'Bath, England, United Kingdom': ['12 Oxford Street, Bath', 'london road bath'],
  'Paris, 75004, France': ['75004', '5 rue inconnue 75004 paris', 'F-75004', 'paris 4e'],
  'Frankfurt am Main, Hesse, Germany': ['frankfurt', 'Zeil 5 Frankfurt', 'frankfurt a.M.'],
  'Frankfurt (Oder), Brandenburg, Germany': ['frankfurt oder'],
  'Paris, Texas, United States': ['paris tx', 'paris texas', 'paris usa'],
  'Munich, Bavaria, Germany': ['München', 'Мюнхен', 'munich allemagne'],
  'New York, New York, United States': ['new york', 'newyork', 'nyc', '350 5th avenue new york'],
};

describe('suggestions', () => {
  test.each(Object.entries(TYPED).flatMap(([label, texts]) => texts.map((text) => [text, label])))(
    '“%s” is %s',
    async (text, label) => {
      expect((await suggest(text))[0]).toBe(label);
    },
  );

  test.each([
    'xqzt wvvkj',
    'zzzzzz',
    '999999999999',
    'rue de rennes',
    'my bath keeps leaking',
    '(',
    '&',
    "':*|!",
  ])('“%s” is nothing', async (text) => {
    expect(await suggest(text)).toEqual([]);
  });

  test('a house is a GeoJSON point, in the caller’s language', async () => {
    expect(
      await customer.get('/geocode?q=8+example+road&limit=1', undefined, { 'accept-language': 'fr' }),
    ).toMatchObject({
      type: 'FeatureCollection',
      features: [
        {
          type: 'Feature',
          geometry: { type: 'Point', coordinates: [-0.1278, 51.5074] },
          properties: {
            type: 'house',
            name: '8 Example Road',
            housenumber: '8',
            street: 'Example Road',
            postcode: 'ZZ1 2AB',
            city: 'Londres',
            country: 'Royaume-Uni',
          },
        },
      ],
    });
  });

  test('namesakes are told apart, the nearer first, or else the larger', async () => {
    const [larger, smaller] = ['Massachusetts', 'Illinois'].map(
      (state) => `Springfield, ${state}, United States`,
    );
    expect(await suggest('springfield')).toEqual([larger, smaller]);
    expect(await suggest('springfield', '&lat=41.9&lon=-87.6')).toEqual([smaller, larger]);
    expect((await suggest('rue de l eg', '&lat=48.8&lon=2.13'))[0]).toContain('Versailles');
  });

  test('no text is an error', async () => {
    const word = fc.oneof(
      fc.constantFrom(...Object.values(TYPED).flat().join(' ').split(' ')),
      fc.string(),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(word, { maxLength: 12 }),
        fc.constantFrom('', '&lat=-90&lon=180'),
        async (words, near) => {
          expect((await suggest(`${words.join(' ')}.`, near)).length).toBeLessThanOrEqual(5);
        },
      ),
      { seed: 4, numRuns: 150 },
    );
  });

  test('half a position is refused', async () => {
    expect((await customer.send('GET', '/geocode?q=paris&lat=48')).body.error.fields).toHaveProperty('lon');
  });
});

test.each([
  [48.85661, 2.35241, '14 Rue Exemple, 75004 Paris, France', '75004 Paris'],
  [48.87, 2.33, PARIS, 'Paris'],
  [45, 5, LYON, 'Lyon'],
  // The whole of a British postcode would give the street away.
  [51.5074, -0.1278, '8 Example Road, ZZ1 2AB London, United Kingdom', 'ZZ1 London'],
])('%d, %d reads as %s, in the area %s', async (lat, lon, label, area) => {
  expect(labelsOf(await customer.get(`/geocode/reverse?lat=${lat}&lon=${lon}`))).toEqual([label]);
  expect(await server.db.selectNoFrom(areaOf({ lat, lon }).as('area')).execute()).toEqual([{ area }]);
});
