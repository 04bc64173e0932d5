import { MAX_CLIENTS } from '@tradesman/contract/api/clients';
import { readRowRanges, writeRowRanges } from '@tradesman/contract/rules/client-files';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CLIENT_FILES, inUtf16, inWindows1252, TWO_CLIENTS } from '../support/client-files';
import { newBooking, newParties, newTradesperson } from '../support/people';
import { useServer } from './use-server';

const server = useServer();
const seed = 20270107;
const CSV = { 'content-type': 'text/csv' };

const bring = (pro, file, query = '', headers = {}) =>
  pro.post(`/me/clients/import${query}`, Buffer.from(file), { ...CSV, ...headers });
const preview = (pro, file) => pro.post('/me/clients/preview-import', Buffer.from(file), CSV);
const clientsOf = async (pro) => (await pro.get('/me/clients?limit=100')).items;
const causes = (remarks) => remarks.map(({ row, cause }) => `${row} ${cause}`);
const empty = (pro) => server.db.deleteFrom('clients').where('tradespersonId', '=', pro.id).execute();

test.each(Object.entries(CLIENT_FILES))('%s gives the same clients', async (name, file) => {
  const pro = await newTradesperson(server);
  const type = { 'content-type': name.includes('vCard') ? 'text/vcard' : 'text/csv; charset=utf-8' };
  expect(await bring(pro, file, '', type)).toMatchObject({ added: 2, skipped: 0, warnings: [] });
  expect(await clientsOf(pro)).toMatchObject(TWO_CLIENTS);
  expect(await bring(pro, CLIENT_FILES['iCloud, vCard 3.0'])).toMatchObject({ added: 0, skipped: 2 });
});

test.each([
  ['Mac Roman', 'Ren\x8Ee M\x9Fller', 'Renée Müller'],
  ['Mac Roman', 'Fran\x8Dois d\xD5Arc', 'François d’Arc'],
  ['Windows-1252', 'Ren\xE9e O\x92Hare\x92s', 'Renée O’Hare’s'],
  ['Windows-1252', 'MILO\x8A NOV\xC1K', 'MILOŠ NOVÁK'],
])('%s is recognised in %j', async (_charset, bytes, name) => {
  const { clients } = await preview(await newTradesperson(server), Buffer.from(`Name\r${bytes}`, 'latin1'));
  expect(clients).toMatchObject([{ name }]);
});

test('a preview stores nothing, and the report gives each row’s cause', async () => {
  const pro = await newTradesperson(server);
  const file = [
    'Name,Phone,E-mail,Boiler,Company',
    'Ann Cole,3.364E+10,ann@example,Model 9',
    '',
    ',0639980002',
    'Cole, Ben,0639980003,ben@example.com,Model 7,Cole & Co',
    `${'é'.repeat(121)},ask her son,a@example.com; b@example.com`,
    ',,,,Hôtel Exemple',
    'Total,,,4',
  ].join('\r');
  const { clients, completed, ...expected } = await preview(pro, file);
  expect([clients.map(({ row }) => row), completed, await clientsOf(pro)]).toEqual([[2, 6, 7], 0, []]);

  const report = await bring(pro, file);
  expect(report).toEqual(expected);
  expect(report).toMatchObject({ added: 3, skipped: 3, unusedColumns: ['Boiler'] });
  expect(causes(report.skippedRows)).toEqual(['4 no_name', '5 extra_cells', '8 not_a_person']);
  expect(causes(report.warnings)).toEqual(['2 rounded_phone', '2 bad_email', '6 bad_phone', '6 shortened']);
  expect(await clientsOf(pro)).toMatchObject([
    { name: 'Ann Cole', phone: null, email: null, note: 'ann@example' },
    { name: 'é'.repeat(120), email: 'a@example.com', note: 'b@example.com\nask her son' },
    { name: 'Hôtel Exemple', note: null },
  ]);
});

test('a group, a nameless card and one that is cut off lose no others', async () => {
  const cards = [
    'FN:Family\nKIND:group\nEND:VCARD',
    'FN:Ben',
    'ORG:Mill;\nEND:VCARD',
    'TEL:112\nEND:VCARD',
    'FN:Cy\nTEL:06',
  ];
  const report = await bring(
    await newTradesperson(server),
    cards.map((card) => `BEGIN:VCARD\n${card}`).join('\n'),
  );
  expect(report).toMatchObject({ added: 1, format: 'vcard' });
  expect(causes(report.skippedRows)).toEqual(['1 not_a_person', '2 cut_off', '4 no_name', '5 cut_off']);
});

test('a file that cannot be read is refused whole, with its cause', async () => {
  const pro = await newTradesperson(server);
  for (const [file, cause] of [
    ['', 'empty'],
    ['PK\u0003\u0004\u0014\0', 'CSV UTF-8'],
    ['Clients\nAnn Cole,0639980001', 'headed “Name”'],
    ['Name,Phone\nAnn,1\n"Ben,2\nCy,3', 'Row 3 has a quotation mark'],
    ['Name,Phone\n"Annie" Cole,1\n"Ben",2', 'Row 2 has a quotation mark'],
    [`Name${'\nAnn'.repeat(MAX_CLIENTS + 1)}`, `over ${MAX_CLIENTS}`],
  ]) {
    const { status, body } = await pro.send('POST', '/me/clients/import', Buffer.from(file!), CSV);
    expect([status, body.error]).toEqual([
      422,
      { code: 'unreadable', message: expect.stringContaining(cause!) },
    ]);
  }
  expect(await clientsOf(pro)).toEqual([]);
});

test('nobody is added twice, and nobody is lost, in one file or across two', async () => {
  const pro = await newTradesperson(server);
  const header = 'Name;Phone;E-mail;Address';
  for (const [one, other, people] of [
    ['Zoé Cole;06 39 98 00 01', 'COLE, Zoe;+33639980001', 1],
    ['Ann Cole;0639980001', 'Mrs Ann Cole;639980001', 1],
    ['Ann Cole;0639980001;ann@example.com', 'Ann Cole;0639980002;ANN@example.com', 1],
    ['Ann Cole;0639980001 / 0199000001', 'Ann Cole;0199000001', 1],
    ['Ann Cole;;;4 Model Lane', 'Ann Cole;0639980001;;4, model lane', 1],
    ['Ann Cole', 'Ann Cole;0639980001', 1],
    ['Ann Cole;0639980001', 'Ann Cole', 1],
    ['Ann Cole;0639980001', 'Ann Cole;0739980001', 2],
    ['Ann Cole;0639980001', 'Ann Cole;;ann@example.com', 2],
    ['Ann Cole;;;4 Model Lane', 'Ann Cole;;;9 Mill Row', 2],
    ['Ben Cole;0639980001;;4 Model Lane', 'Ben Cole;0639980002;;4 Model Lane', 2],
    ['Ann Cole;0199000001;home@example.com', 'Ben Cole;0199000001;home@example.com', 2],
    ['Mr Patel;0199000001', 'Mrs Patel;0199000001', 2],
  ]) {
    const together = await preview(pro, `${header}\n${one}\n${other}`);
    for (const row of [one, other]) await bring(pro, `${header}\n${row}`);
    expect([together.added, (await clientsOf(pro)).length], `${one} | ${other}`).toEqual([people, people]);
    await empty(pro);
  }
});

test('a known client gains what they lack, and keeps what they have', async () => {
  const pro = await newTradesperson(server);
  await pro.post('/me/clients', { name: 'Ann Cole', phone: '06 39 98 00 01', note: 'Mine' });
  const file = 'Name,Phone,E-mail,Notes\nANN COLE,0639980001,ann@example.com,Theirs';
  expect(await preview(pro, file)).toMatchObject({ added: 0, completed: 1 });
  expect(causes((await preview(pro, 'Name,Phone\nAnnie,0639980001')).warnings)).toEqual(['2 same_phone']);
  expect(causes((await bring(pro, file)).skippedRows)).toEqual(['2 known']);
  expect(await clientsOf(pro)).toMatchObject([{ name: 'Ann Cole', email: 'ann@example.com', note: 'Mine' }]);
});

test('a customer is told from a namesake by their phone number only while a booking shows it', async () => {
  const [customer, pro] = await newParties(server);
  await customer.patch('/me', { phone: '+33639980001' });
  const { id } = await newBooking(customer, pro);
  const addedWith = (...phones) =>
    Promise.all(
      phones.map(async (phone) => (await preview(pro, `Name,Phone\nCamille Durand,${phone}`)).added),
    );
  expect(await addedWith('0639980001', '0639980002')).toEqual([0, 0]);
  await pro.patch(`/bookings/${id}/status`, { status: 'confirmed' });
  expect(await addedWith('0639980001', '0639980002')).toEqual([0, 1]);
});

test('rows can be left out, and a repeat with the same key gives the same report', async () => {
  const pro = await newTradesperson(server);
  const send = () =>
    bring(pro, 'Name\nAnn\nMum\nDentist\nBen\nMum', '?leaveOut=3-4', { 'idempotency-key': 'once' });
  const report = await send();
  expect(causes(report.skippedRows)).toEqual(['3 left_out', '4 left_out', '6 repeated']);
  expect(await send()).toEqual(report);
  expect(await clientsOf(pro)).toMatchObject([{ name: 'Ann' }, { name: 'Ben' }]);
});

test('any choice of rows is read back from its ranges', () => {
  const rows = [1, 2, 3, 7, 8, 20, 21, 300];
  fc.assert(
    fc.property(fc.subarray(rows), (chosen) => {
      expect(rows.filter(readRowRanges(writeRowRanges(rows, new Set(chosen))))).toEqual(chosen);
    }),
    { seed },
  );
});

test('a long sheet gives the same people however it is saved', async () => {
  const pro = await newTradesperson(server);
  const text = fc.string({ unit: fc.constantFrom(...'aé œ€,;"\t\n'.split('')), size: 'medium' });
  const saved = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r', '\r\r\n'),
    encode: fc.constantFrom(inUtf16, inWindows1252, (file: string) => Buffer.from(file)),
    notes: fc.array(text, { minLength: 600, maxLength: 600 }),
  });
  await fc.assert(
    fc.asyncProperty(saved, async ({ delimiter, lineEnd, encode, notes }) => {
      const rows = notes.flatMap((note, n) => [[`"${note.replaceAll('"', '""')}"`, `Zoé ${n}`], []]);
      const file = [['Notes', 'Name'], ...rows].map((cells) => cells.join(delimiter)).join(lineEnd);
      const { clients } = await preview(pro, encode(file));
      expect(clients.map(({ row, name }) => [row, name])).toEqual(
        notes.map((_, n) => [2 + 2 * n, `Zoé ${n}`]),
      );
    }),
    { seed, numRuns: 12, endOnFailure: true },
  );
});

test('importing any file a second time adds nobody', async () => {
  const pro = await newTradesperson(server);
  const row = fc.tuple(
    fc.constantFrom('Ann Cole', 'Mrs Ann Cole', 'Dr Ann Cole'),
    fc.constantFrom('', '0639980001', '0639980002', '0639980002 / 0639980003'),
    fc.constantFrom('', 'a@example.com', 'b@example.com'),
    fc.constantFrom('', '4 Model Lane', '9 Mill Row'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 2 }), async (rows) => {
      await empty(pro);
      const file = ['Name,Phone,E-mail,Address', ...rows].join('\n');
      await bring(pro, file);
      expect((await bring(pro, file)).added).toBe(0);
    }),
    { seed, numRuns: 25 },
  );
});

test('a damaged file is read or refused, and never breaks the server', async () => {
  const pro = await newTradesperson(server);
  const damage = fc.array(fc.tuple(fc.nat(1500), fc.nat(255)), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.values(CLIENT_FILES)), damage, async (whole, changes) => {
      const file = Buffer.from(whole);
      for (const [place, byte] of changes) file[place % file.length] = byte;
      expect([201, 422]).toContain((await pro.send('POST', '/me/clients/import', file, CSV)).status);
    }),
    { seed, numRuns: 30 },
  );
});
