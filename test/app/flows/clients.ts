import { Directory, File, Paths } from 'expo-file-system';
import { pickPhoneContact } from '../../../app/src/device/phone/contacts';
import { newTradesperson } from '../../support/people';
import { press, see } from '../controls';
import { isIos, permission } from '../native/stand-in';
import { contacts, documentPicker } from '../native/system-screens';
import { openApp } from '../phone';
import { server } from '../server';

/** Only Android's picker gives the whole `name`. */
const willPick = (name: string, card: object) =>
  contacts.presentContactPickerAsync.mockResolvedValueOnce({ ...card, ...(!isIos && { name }) });

function inCache(folder: string, name: string, text: string) {
  const file = new File(new Directory(Paths.cache, folder), name);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

test('a contact becomes a client, and only Android asks for the permission', async () => {
  const plumber = await newTradesperson(server);
  contacts.requestPermissionsAsync.mockResolvedValueOnce(permission('denied'));
  const photo = inCache('Contacts', 'ann-imageData.png', 'Her photo');
  willPick('Ann Cole', {
    firstName: 'Ann',
    lastName: 'Cole',
    company: 'Cole Lettings',
    phoneNumbers: [{ number: '01 99 00 00 01' }, { number: '06\u00a039\u00a098\u00a000\u00a001' }],
    addresses: [{ street: 'Bât. B\n12 Rue Exemple', city: 'Paris', region: '', postalCode: '75004' }],
  });
  openApp(plumber, '/pro/clients');
  await press('New client');
  if (!isIos) {
    await press('Choose from contacts');
    await see(/Allow access to your contacts/);
  }
  await press('Choose from contacts');
  await press(/^06\s39/, 'radio');
  await press('Add client');
  await see('Your own client');
  expect((await plumber.get('/me/clients')).items).toMatchObject([
    { name: 'Ann Cole', phone: '+33639980001', addressLine: 'Bât. B, 12 Rue Exemple, 75004 Paris' },
  ]);
  expect(contacts.requestPermissionsAsync).toHaveBeenCalledTimes(isIos ? 0 : 2);
  expect(photo.exists).toBe(false);
});

test.each([
  ['Mrs Patel', { namePrefix: 'Mrs', lastName: 'Patel' }],
  ['Cole Lettings', { company: 'Cole Lettings' }],
  ['Nan', { nickname: 'Nan' }],
])('a contact is named as the address book shows it: %s', async (name, card) => {
  willPick(name, card);
  expect(await pickPhoneContact()).toEqual({ name, phones: [], email: '', addressLine: '' });
});

test('a file’s clients are imported at the second try, and the picker’s copy goes', async () => {
  const copy = inCache('DocumentPicker', '1f0c.csv', 'Name,Phone\nZoé Cole,06 39 98 00 01\n');
  openApp(await newTradesperson(server), '/pro/import-clients');
  await press('Choose a file');
  const assets = [{ uri: copy.uri, name: 'clients.csv', mimeType: 'text/csv' }];
  documentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
  await press('Choose a file');
  await see('Zoé Cole');
  await press('Add 1 client');
  await see('1 client added');
  expect(copy.exists).toBe(false);
});
