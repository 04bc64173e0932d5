import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { changePlaces, importFile, importFiles } from '@tradesman/server/modules/places/import/import-files';
import { zipSync } from 'fflate';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { newCustomer, type Person } from '../support/people';
import { loadTestPlaces } from '../support/places';
import { useOwnServer } from './use-server';

const server = useOwnServer();
let customer: Person;
let folder: string;
beforeAll(async () => {
  customer = await newCustomer(server);
  folder = await mkdtemp(join(tmpdir(), 'places-'));
});
afterAll(() => rm(folder, { recursive: true }));

async function saved(name: string, content: string | Uint8Array) {
  await writeFile(join(folder, name), content);
  return join(folder, name);
}

const load = async (name: string, content: string | Uint8Array) =>
  importFiles(server.databaseUrl, [await saved(name, content)]);
const first = async (text: string) =>
  (await customer.get(`/geocode?q=${encodeURIComponent(text)}`)).features[0];

async function everything() {
  const { rows } = await sql`
    select places::text from places union all select houses::text from houses
    union all select word from place_words union all select name from place_sources order by 1`.execute(
    server.db,
  );
  return rows;
}

// All made up.
const BAN = `id;numero;rep;nom_voie;code_postal;nom_commune;lon;lat
a;7;t;Rue Fictive;75004;Paris 4e Arrondissement;2.361;48.851
b;35;p1;35P1 Rue Fictive;75004;Paris 4e Arrondissement;2.362;48.852
c;2;;Allée des Écrous;01400;Boulonville;4.95;46.12
d;99999;;Le Clos Perdu;01400;Boulonville;4.96;46.13
`;
const OPEN_ADDRESSES =
  'LON,LAT,NUMBER,STREET,UNIT,CITY,POSTCODE\n-89.6,39.8,40,N GASKET AVE,1,,\n-89.6,39.8,40,N GASKET AVE,2,,\n';
const GEOJSON = JSON.stringify({
  type: 'Feature',
  properties: { number: '3', street: 'Dübelweg', city: 'München', postcode: '80999' },
  geometry: { type: 'Point', coordinates: [11.5, 48.2] },
});
const TOWN =
  '99\t"Old" Spanner\tOld Spanner\tVieille Clé\t51.7\t-1.2\tP\tPPL\tGB\t\tENG\tK2\t\t\t800\t\t9\tEurope/London\t2026-01-01\n';
const POSTCODE = 'BE\t9876\tMoerdorp\tVlaanderen\tVLG\t\t\t\t\t51.05\t3.7\t4\n';

test.each([
  ['ban.csv.gz', gzipSync(BAN), '7 ter rue fictive', '7T Rue Fictive, 75004 Paris, France'],
  ['ban.csv', BAN, '35p1 rue fictive', '35P1 Rue Fictive, 75004 Paris, France'],
  ['ban.csv', BAN, 'clos perdu boulonville', 'Le Clos Perdu, 01400 Boulonville, France'],
  [
    'county.csv',
    OPEN_ADDRESSES,
    '40 north gasket avenue',
    '40 N Gasket Ave, Springfield, Illinois, United States',
  ],
  ['city.geojson', GEOJSON, 'duebelweg 3', 'Dübelweg 3, 80999 München, Germany'],
  [
    'collection.geojson',
    `{"type": "FeatureCollection", "features": [\n${GEOJSON.replace('Dübel', 'Nagel')},\n${GEOJSON}\n]}`,
    'nagelweg 3',
    'Nagelweg 3, 80999 München, Germany',
  ],
  [
    'GB.zip',
    zipSync({ 'readme.txt': Buffer.from('Notes'), 'GB.txt': Buffer.from(TOWN) }),
    'vieille cle',
    '"Old" Spanner, England, United Kingdom',
  ],
  ['BE.txt', POSTCODE, '9876', 'Moerdorp, 9876, Belgium'],
])(
  '%s is found by a running server, and adds nothing the second time',
  async (name, content, text, label) => {
    await load(name, content);
    expect((await first(text)).properties.label).toBe(label);
    const before = await everything();
    await load(name, content);
    expect(await everything()).toEqual(before);
  },
);

test('servers that start together load the towns once', async () => {
  const before = await everything();
  await sql`delete from place_sources where name = 'bundled towns'; delete from places where name = 'Rennes'`.execute(
    server.db,
  );
  await Promise.all([loadTestPlaces(server.databaseUrl), loadTestPlaces(server.databaseUrl)]);
  expect(await everything()).toEqual(before);
});

test('a newer file moves its houses, keeps all others, and is credited', async () => {
  const header = 'numero;rep;nom_voie;code_postal;nom_commune;lon;lat';
  await load('old.csv', `${header}\n1;;Rue Mobile;69001;Lyon;4.8;45.7\n2;;Rue Mobile;69001;Lyon;4.81;45.7`);
  await load('new.csv', `${header}\n1;;Rue Mobile;69001;Lyon;4.82;45.72`);
  expect((await first('1 rue mobile')).geometry.coordinates).toEqual([4.82, 45.72]);
  expect((await first('2 rue mobile')).geometry.coordinates).toEqual([4.81, 45.7]);
  expect((await customer.get('/geocode/sources')).sources.map(({ name }) => name)).toEqual([
    'GeoNames',
    'Base Adresse Nationale',
    'OpenAddresses',
  ]);
});

test.each(
  Object.entries({
    commas: BAN.replaceAll(';', ','),
    tabs: BAN.replaceAll(';', '\t'),
    'decimal commas': BAN.replaceAll('.', ','),
    'quotes and decimal commas': BAN.replaceAll('.', ',')
      .replace(/[^;\n]+/g, '"$&"')
      .replaceAll(';', ','),
    'a byte-order mark and Windows line ends': `\ufeff${BAN.replace(/^\w+;/gm, '').replaceAll('\n', '\r\n')}`,
    'a header in capitals': BAN.replace(/.*/, (header) => header.toUpperCase()),
    'a title and empty rows': `Adresses de Paris;;;\n\n${BAN.replaceAll('\n', '\n;;;;;;;\n')}`,
    'no leading zeros': BAN.replaceAll('01400', '1400'),
    'accents apart from their letters': BAN.normalize('NFD'),
  }),
)('a file saved again with %s gives the same rows', async (_, content) => {
  await load('clean.csv', BAN);
  const clean = await everything();
  await sql`delete from houses where label in ('7T', '35P1'); delete from places where postcode = '01400'`.execute(
    server.db,
  );
  await load('saved-again.csv', content);
  expect(await everything()).toEqual(clean);
});

const SPREADSHEET_HABITS = {
  'drops leading zeros': (digits) => String(Number(digits)),
  'adds a decimal': (digits) => `${Number(digits)}.0`,
  'groups thousands in English': (digits) => Number(digits).toLocaleString('en'),
  'groups thousands in French': (digits) => Number(digits).toLocaleString('fr', { minimumFractionDigits: 2 }),
};
const TABLES_WITH_CODES = [
  'numero;rep;nom_voie;code_postal;nom_commune;lon;lat\n1204;;Route du Tableur;01500;Tabulon;5.35;45.95',
  'LON;LAT;NUMBER;STREET;CITY;POSTCODE\n-72.58;42.11;1204;Ledger Road;Tabulon;01103',
  '1234567;Tabulon;Tabulon;;48.3;11.7;P;PPL;DE;;02;091;;;1200;;9;Europe/Berlin;2026-01-01',
  'DE;01999;Tabulon;Sachsen;SN;;;;;51.05;13.7;4',
];

test.each(Object.entries(SPREADSHEET_HABITS))(
  'numbers, postcodes, ids and regions survive a spreadsheet that %s',
  async (_, format) => {
    const loadAll = async (tables: string[]) =>
      importFiles(server.databaseUrl, await Promise.all(tables.map((table, n) => saved(`${n}.csv`, table))));
    const forget = () =>
      sql`delete from houses where number = 1204; delete from places where city = 'Tabulon'`.execute(
        server.db,
      );
    await loadAll(TABLES_WITH_CODES);
    const clean = await everything();
    await forget();
    await loadAll(TABLES_WITH_CODES.map((table) => table.replace(/(?<=^|;)\d+(?=;|$)/gm, format)));
    expect(await everything()).toEqual(clean);
    await forget();
  },
);

test('villages with two spellings do not crowd out the city of that name', async () => {
  const town = (id: number, names: string, population: number) =>
    `${id};${names};${id / 10};9.5;P;PPL;GB;;ENG;C${id};;;${population}`;
  const villages = Array.from({ length: 20 }, (_, n) => town(500 + n, 'Old Bridge;;Oldbridge', 900));
  await load('towns.csv', [...villages, town(540, 'Oldbridge upon Wrench;;', 200_000)].join('\n'));
  expect((await first('12 grey street oldbridge')).properties.name).toBe('Oldbridge upon Wrench');
});

describe('a failed import names its cause and changes nothing', () => {
  const long = `LON,LAT,NUMBER,STREET\n${Array.from({ length: 12_000 }, (_, n) => `2.3,48.8,${n},Rue Longue\n`).join('')}`;
  test.each([
    ['cut-short.csv.gz', /cut short/, gzipSync(long).subarray(0, -100)],
    ['latin.csv', /not UTF-8/, Buffer.from(BAN, 'latin1')],
    ['prices.csv', /format is not recognised/, 'item,price\ntap,20\n'],
    ['ambiguous.csv', /no row that can be used/, BAN.replace(/[.;]/g, ',')],
    ['one-line.geojson', /a line is too long/, 'x'.repeat(1_100_000)],
  ])('%s', async (name, cause, content) => {
    const before = await everything();
    const good = await saved('good.csv', 'LON,LAT,NUMBER,STREET\n2.3,48.8,1,Rue Annulée');
    await expect(importFiles(server.databaseUrl, [good, await saved(name, content)])).rejects.toThrow(cause);
    expect(await everything()).toEqual(before);
  });
});

test('among hundreds of namesakes, the nearest or the one in the typed postcode comes first', async () => {
  const rows = Array.from(
    { length: 600 },
    (_, n) => `${(n % 30) / 10},${44 + Math.floor(n / 30) / 10},1,Rue de la Gare,Ville,${20_000 + n}`,
  );
  await load('many.csv', ['LON,LAT,NUMBER,STREET,CITY,POSTCODE', ...rows].join('\n'));
  for (const text of ['1 rue de la gare', '1 rue de la ga', 'rue de la g']) {
    const { features } = await customer.get(`/geocode?q=${text}&lat=45.9&lon=2.9`);
    expect(features[0].properties.postcode).toBe('20599');
  }
  expect((await first('1 rue de la gare 20345')).properties.postcode).toBe('20345');
});

test('while an import runs, a server answers from what it had', async () => {
  const path = await saved('slow.csv', 'LON,LAT,NUMBER,STREET\n4.8,45.7,1,Rue Tardive');
  await changePlaces(server.databaseUrl, async (trx) => {
    await importFile(trx, path);
    expect((await first('1 rue tardive lyon')).properties.name).toBe('Lyon');
  });
  expect((await first('1 rue tardive lyon')).properties.name).toBe('1 Rue Tardive');
});

test('the command reports the rows that it took and skipped, with line and reason', async () => {
  const path = await saved(
    'mixed.csv',
    'LON,LAT,NUMBER,STREET\n2.3,48.8,1,Rue Mixte\n\n2.3,98.8,2,Rue Mixte\n2.3,48.8,3,\n2.3,48.8,4,"Rue Mixte\n',
  );
  const command = fileURLToPath(new URL('../../server/src/import-places.ts', import.meta.url));
  const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', command, path], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
  expect(stdout.trim().split('\n')).toEqual([
    `${path}: OpenAddresses CSV, 1 taken, 3 skipped`,
    '  line 4: the latitude "98.8" is not a number from -90 to 90',
    '  line 5: the street is missing',
    '  line 6: a quotation mark is not closed',
    'Imported.',
  ]);
});
